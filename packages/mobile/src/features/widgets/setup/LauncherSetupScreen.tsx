import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import HardDrive2Line from "react-native-remix-icon/src/icons/HardDrive2Line";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar } from "../../../components/layout/BottomBar.tsx";
import { ScrollContent } from "../../../components/layout/ScrollContent.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import type { WidgetTarget } from "../../../services/widgets.ts";
import { useServers } from "../../../stores/servers.ts";
import { configureWidget } from "./setupActions.ts";
import { useWidgetDraft } from "./useWidgetDraft.ts";
import { WidgetFields } from "./WidgetFields.tsx";

interface LauncherSetupProps {
  target: WidgetTarget;
  onFinish: (result: "ok" | "cancel") => void;
}

/** Android's launcher opens it for one widget, in its own activity: no router and no session. */
export function LauncherSetupScreen({ target, onFinish }: LauncherSetupProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasServer = useServers().length > 0;
  const draft = useWidgetDraft(target);
  const { mutate, isPending, error } = useSingleMutation({
    mutationFn: () => configureWidget(target.widgetId, draft.config),
    onSuccess: () => onFinish("ok"),
    meta: { showsOwnError: true },
  });

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      <View className="min-h-13 items-center justify-center border-b border-divider">
        <AppText role="heading" variant="heading">
          {t("widgets.setup.title")}
        </AppText>
      </View>
      <ScrollContent>
        {hasServer ? (
          <WidgetFields draft={draft} isSizeFixed />
        ) : (
          <EmptyPlaceholder
            icon={HardDrive2Line}
            title={t("widgets.setup.noServerTitle")}
            description={t("widgets.setup.noServerDescription")}
          />
        )}
      </ScrollContent>
      <ErrorStrip isBanner error={error} />
      <BottomBar>
        <ActionButton
          variant="outline"
          className="flex-1"
          label={t("common.cancel")}
          onPress={() => onFinish("cancel")}
        />
        <ActionButton
          className="flex-1"
          label={t("common.save")}
          disabled={!draft.isValid}
          isPending={isPending}
          onPress={mutate}
        />
      </BottomBar>
    </View>
  );
}
