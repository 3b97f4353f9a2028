import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ActionButtonProps } from "./ActionButton.tsx";
import { ConfirmationCard, type ConfirmationCardProps } from "./ConfirmationCard.tsx";
import { ModalSheet } from "./ModalSheet.tsx";

interface ConfirmationSheetProps extends Omit<ConfirmationCardProps, "actions"> {
  action: ActionButtonProps;
  onCancel: () => void;
}

/** A sheet that asks to confirm or cancel one action. */
export function ConfirmationSheet({
  action,
  onCancel,
  ...cardProps
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const cancelAction: ActionButtonProps = {
    label: t("common.cancel"),
    variant: "outline",
    disabled: action.isPending,
    onPress: onCancel,
  };

  return (
    <ModalSheet onClose={onCancel} isDismissible={!action.isPending}>
      <View className="px-4 pt-1">
        <ConfirmationCard {...cardProps} actions={[cancelAction, action]} />
      </View>
    </ModalSheet>
  );
}
