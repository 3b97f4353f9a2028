import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PrivacyScreen } from "../../../src/features/privacy/index.ts";

export default function PrivacyRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <PrivacyScreen initialSection={section === "log" ? "log" : "rules"} />;
}
