import type { PlanSummary } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ArrowGoBackLine from "react-native-remix-icon/src/icons/ArrowGoBackLine";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";
import { usePlanCommand } from "./usePlanCommand.ts";

interface UndoPlanSheetProps {
  plan: PlanSummary;
  onClose: () => void;
}

export function UndoPlanSheet({ plan, onClose }: UndoPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = usePlanCommand(plan.id, onClose);

  return (
    <ConfirmationSheet
      icon={ArrowGoBackLine}
      tone="accent-content"
      title={t("plans.undo.title", { title: plan.title })}
      description={t("plans.undo.description")}
      action={{
        label: t("plans.undo.confirm"),
        isPending,
        requiresConnection: true,
        onPress: () => mutate({ action: "undo" }),
      }}
      onCancel={onClose}
    />
  );
}
