import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import AlertLine from "react-native-remix-icon/src/icons/AlertLine";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";

/** While `hasChanges`, asks before the back button or gesture closes the screen. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;

  return (
    <ConfirmationSheet
      icon={AlertLine}
      tone="warning"
      title={t("servers.discard.title")}
      description={t("servers.discard.description")}
      action={{
        label: t("servers.discard.confirm"),
        variant: "danger",
        onPress: () => navigation.dispatch(pendingAction),
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
