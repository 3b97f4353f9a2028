import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ServerFormScreen } from "../../src/features/servers/index.ts";

export default function EditServerRoute(): ReactNode {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  return <ServerFormScreen serverId={serverId} />;
}
