import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomBar } from "../../../components/layout/BottomBar.tsx";
import { ScrollContent } from "../../../components/layout/ScrollContent.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import type { WidgetTarget } from "../../../services/widgets.ts";
import { showToast } from "../../../stores/toast.ts";
import { useWidgetConfig, type WidgetConfig } from "../widgetConfigs.ts";
import { BackgroundRefreshGroup } from "./BackgroundRefreshGroup.tsx";
import { addWidget, clearWidget, configureWidget } from "./setupActions.ts";
import { useWidgetDraft } from "./useWidgetDraft.ts";
import { WidgetFields } from "./WidgetFields.tsx";

/** iOS does not report a removed widget, so its slot refreshes until the user clears it. */
function ClearSlotGroup({ widgetId }: { widgetId: string }): ReactNode {
  const { t } = useTranslation();
  const isConfigured = useWidgetConfig(widgetId) !== undefined;
  const { mutate } = useSingleMutation({ mutationFn: clearWidget });
  if (!isConfigured) return null;

  return (
    <ListGroup>
      <ListRow tone="danger" label={t("widgets.setup.clear")} onPress={() => mutate(widgetId)} />
    </ListGroup>
  );
}

/** Edits `target`, or without one a widget that the launcher is then asked to add. */
export function WidgetEditor({ target }: { target: WidgetTarget | undefined }): ReactNode {
  const { t } = useTranslation();
  const draft = useWidgetDraft(target);
  const isSlot = target?.size === null;
  const { mutate, isPending } = useSingleMutation({
    mutationFn: async (config: WidgetConfig) => {
      if (!target) return addWidget(config);
      await configureWidget(target.widgetId, config);
      showToast(t("widgets.setup.saved"), "success");
    },
  });

  return (
    <>
      <ScrollContent className="pt-2">
        <WidgetFields draft={draft} isSizeFixed={target !== undefined && !isSlot} />
        {draft.server && <BackgroundRefreshGroup server={draft.server} />}
        <AppText variant="caption" tone="content-secondary" className="px-4">
          {t(`widgets.setup.${isSlot ? "slotHelp" : "placementHelp"}`)}
        </AppText>
        {isSlot && <ClearSlotGroup widgetId={target.widgetId} />}
      </ScrollContent>
      <BottomBar>
        <ActionButton
          className="flex-1"
          label={target ? t("common.save") : t("widgets.setup.add")}
          disabled={!draft.isValid}
          isPending={isPending}
          onPress={() => mutate(draft.config)}
        />
      </BottomBar>
    </>
  );
}
