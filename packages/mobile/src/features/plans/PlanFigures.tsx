import { formatBytes } from "@homebay/shared";
import type { PlanSummary } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Reading } from "../../components/ui/Reading.tsx";

export type PlanTotals = Pick<PlanSummary, "moveCount" | "renameCount" | "totalBytes">;

export function PlanFigures({ totals }: { totals: PlanTotals }): ReactNode {
  const { t } = useTranslation();
  const [size = "", unit] = formatBytes(totals.totalBytes).split(" ");

  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      <Reading label={t("plans.figures.move")} value={totals.moveCount} />
      <Reading label={t("plans.figures.rename")} value={totals.renameCount} />
      <Reading label={t("plans.figures.size")} value={size} unit={unit} />
    </View>
  );
}
