import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowGoBackLine from "react-native-remix-icon/src/icons/ArrowGoBackLine";
import CheckLine from "react-native-remix-icon/src/icons/CheckLine";
import CloseLine from "react-native-remix-icon/src/icons/CloseLine";
import SkipForwardLine from "react-native-remix-icon/src/icons/SkipForwardLine";
import { AppText } from "../../../components/ui/AppText.tsx";
import { Spinner } from "../../../components/ui/Spinner.tsx";
import { type IconComponent, ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TINT_CLASSES, type TintTone } from "../../../theme/colors.ts";
import type { StepStatus } from "./stepStatus.ts";

const STATUS_STYLES: Record<StepStatus, { tone: TintTone; icon?: IconComponent }> = {
  pending: { tone: "content-secondary" },
  active: { tone: "accent-content" },
  done: { tone: "success", icon: CheckLine },
  failed: { tone: "danger", icon: CloseLine },
  skipped: { tone: "warning", icon: SkipForwardLine },
  undone: { tone: "content-secondary", icon: ArrowGoBackLine },
};

/** The step's number, which turns into a spinner and then into its outcome. */
export function StepMarker({ number, status }: { number: number; status: StepStatus }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_STYLES[status];

  return (
    <View
      accessible
      role="img"
      aria-label={t("plans.steps.marker", { number, status: t(`plans.steps.statuses.${status}`) })}
      className={`min-h-7 min-w-7 items-center justify-center rounded-full px-1 ${TINT_CLASSES[tone]}`}
    >
      {icon && <ThemedIcon icon={icon} color={tone} size={16} />}
      {status === "active" && <Spinner />}
      {status === "pending" && (
        <AppText variant="data" tone={tone}>
          {number}
        </AppText>
      )}
    </View>
  );
}
