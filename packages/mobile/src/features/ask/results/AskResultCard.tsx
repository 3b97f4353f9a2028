import { formatBytes } from "@homebay/shared";
import type { ResultSummary } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import PieChart2Line from "react-native-remix-icon/src/icons/PieChart2Line";
import FileCopy2Line from "react-native-remix-icon/src/icons/FileCopy2Line";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import { CollapsibleSection } from "../../../components/CollapsibleSection.tsx";
import { PlanCard } from "../../plans/index.ts";
import { FileResult } from "./FileResult.tsx";
import { SizeChart } from "./SizeChart.tsx";
import { StaleResultNotice } from "./StaleResultNotice.tsx";

interface AskResultCardProps {
  /** Of a plan for the kind `plan`. */
  resultId: string;
  summary: ResultSummary;
  /** Sent again when the user wants to replace an expired result. */
  requestText: string;
  isInitiallyExpanded: boolean;
}

export function AskResultCard({
  resultId,
  summary,
  requestText,
  isInitiallyExpanded,
}: AskResultCardProps): ReactNode {
  const { t } = useTranslation();

  if (summary.kind === "plan") {
    const expiryNotice = <StaleResultNotice cause="expired" requestText={requestText} />;
    return <PlanCard planId={resultId} summary={summary} expiryNotice={expiryNotice} />;
  }
  if (summary.count === 0) return null;

  const sectionProps = { reading: formatBytes(summary.totalBytes), isInitiallyExpanded };
  const resultProps = { resultId, itemCount: summary.count, requestText };
  if (summary.kind === "sizes") {
    return (
      <CollapsibleSection {...sectionProps} icon={PieChart2Line} title={t("ask.results.sizes")}>
        <SizeChart {...resultProps} />
      </CollapsibleSection>
    );
  }

  const amount = summary.isCountExact ? String(summary.count) : `${summary.count}+`;
  return (
    <CollapsibleSection
      {...sectionProps}
      icon={summary.kind === "photos" ? ImageLine : FileCopy2Line}
      title={t(`ask.results.${summary.kind}`, { amount })}
    >
      <FileResult {...resultProps} kind={summary.kind} />
    </CollapsibleSection>
  );
}
