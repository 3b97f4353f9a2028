import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { WidgetSetupScreen } from "../../src/features/widgets/index.ts";

export default function WidgetSetupRoute(): ReactNode {
  const { widgetId } = useLocalSearchParams<{ widgetId?: string }>();
  return <WidgetSetupScreen widgetId={widgetId} />;
}
