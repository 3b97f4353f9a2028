import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { WidgetLinkScreen } from "../src/features/widgets/index.ts";

export default function WidgetLinkRoute(): ReactNode {
  const { widgetId } = useLocalSearchParams<{ widgetId: string }>();
  return <WidgetLinkScreen widgetId={widgetId} />;
}
