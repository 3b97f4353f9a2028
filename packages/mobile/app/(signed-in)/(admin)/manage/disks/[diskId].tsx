import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DiskScreen } from "../../../../../src/features/manage/index.ts";

export default function DiskRoute(): ReactNode {
  const { diskId } = useLocalSearchParams<{ diskId: string }>();
  return <DiskScreen diskId={diskId} />;
}
