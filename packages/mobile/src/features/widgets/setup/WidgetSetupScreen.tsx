import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StackScreen } from "../../../components/layout/StackScreen.tsx";
import { FilterChip } from "../../../components/ui/FilterChip.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { getServices } from "../../../services/services.ts";
import type { WidgetTarget } from "../../../services/widgets.ts";
import { WidgetEditor } from "./WidgetEditor.tsx";

const NEW_WIDGET_ID = "new";
/** The launcher adds a widget without telling the screen that asked for it. */
const TARGET_POLL_INTERVAL_MS = 2_000;

interface WidgetSetupProps {
  /** The widget to edit. Defaults to the first one. */
  widgetId: string | undefined;
}

function WidgetPicker({
  targets,
  widgetId,
}: WidgetSetupProps & { targets: WidgetTarget[] }): ReactNode {
  const { t } = useTranslation();
  const canAdd = getServices().widgetHost.requestPlacement !== null;
  const selectedTarget =
    canAdd && widgetId === NEW_WIDGET_ID
      ? undefined
      : (targets.find((target) => target.widgetId === widgetId) ?? targets[0]);

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 px-4 pt-2">
        {targets.map((target, index) => (
          <FilterChip
            key={target.widgetId}
            label={t("widgets.setup.name", { number: index + 1 })}
            isSelected={target === selectedTarget}
            onPress={() => router.setParams({ widgetId: target.widgetId })}
          />
        ))}
        {canAdd && targets.length > 0 && (
          <FilterChip
            label={t("widgets.setup.newWidget")}
            isSelected={!selectedTarget}
            onPress={() => router.setParams({ widgetId: NEW_WIDGET_ID })}
          />
        )}
      </View>
      <WidgetEditor key={selectedTarget?.widgetId} target={selectedTarget} />
    </>
  );
}

export function WidgetSetupScreen({ widgetId }: WidgetSetupProps): ReactNode {
  const { t } = useTranslation();
  const {
    data: targets,
    error,
    refetch,
  } = useQuery({
    queryKey: ["widgetTargets"],
    queryFn: () => getServices().widgetHost.listTargets(),
    refetchInterval: TARGET_POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return (
    <StackScreen title={t("widgets.setup.title")}>
      {targets ? (
        <WidgetPicker targets={targets} widgetId={widgetId} />
      ) : (
        <QueryFallback error={error} onRetry={refetch} />
      )}
    </StackScreen>
  );
}
