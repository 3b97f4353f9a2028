import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlanScreen } from "../../../src/features/plans/index.ts";

export default function PlanRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return <PlanScreen planId={planId} />;
}
