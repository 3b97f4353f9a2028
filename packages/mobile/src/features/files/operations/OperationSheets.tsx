import type { ItemOutcome } from "@homebay/dsm/file-station";
import { getBaseName } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AlertLine from "react-native-remix-icon/src/icons/AlertLine";
import DeleteBin6Line from "react-native-remix-icon/src/icons/DeleteBin6Line";
import ErrorWarningLine from "react-native-remix-icon/src/icons/ErrorWarningLine";
import FileCopyLine from "react-native-remix-icon/src/icons/FileCopyLine";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ConfirmationCard } from "../../../components/ui/ConfirmationCard.tsx";
import { ConfirmationSheet } from "../../../components/ui/ConfirmationSheet.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import {
  deleteOperation,
  type OperationResult,
  type Question,
  useOperations,
} from "./operationStore.ts";
import { formatResultSummary, getProblemText, isProblem } from "./resultSummary.ts";

const MAX_QUESTION_NAMES = 8;
const MAX_REPORTED_PROBLEMS = 50;

const QUESTION_STYLES = {
  conflicts: { icon: FileCopyLine, tone: "warning" },
  recycle: { icon: DeleteBin6Line, tone: "accent-content" },
  binDisabled: { icon: AlertLine, tone: "danger" },
  binUnconfirmed: { icon: AlertLine, tone: "danger" },
  insideBin: { icon: AlertLine, tone: "danger" },
} as const;

function EntryName({ path }: { path: string }): ReactNode {
  return (
    <AppText variant="data" numberOfLines={1} ellipsizeMode="middle">
      {getBaseName(path)}
    </AppText>
  );
}

function OmittedCount({ amount }: { amount: number }): ReactNode {
  const { t } = useTranslation();
  if (amount <= 0) return null;
  return (
    <AppText variant="caption" tone="content-secondary">
      {t("files.operations.moreItems", { amount })}
    </AppText>
  );
}

function QuestionSheet({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const { kind, paths, onAnswer } = question;
  const style = QUESTION_STYLES[kind];

  return (
    <ConfirmationSheet
      {...style}
      title={t(`files.questions.${kind}.title`, { amount: paths.length })}
      description={t(`files.questions.${kind}.description`)}
      action={{
        label: t(`files.questions.${kind}.confirm`),
        variant: style.tone === "danger" ? "danger" : "accent",
        requiresConnection: true,
        onPress: () => onAnswer(true),
      }}
      onCancel={() => onAnswer(false)}
    >
      <View className="gap-0.5">
        {paths.slice(0, MAX_QUESTION_NAMES).map((path) => (
          <EntryName key={path} path={path} />
        ))}
        <OmittedCount amount={paths.length - MAX_QUESTION_NAMES} />
      </View>
    </ConfirmationSheet>
  );
}

function ProblemRow({ outcome }: { outcome: ItemOutcome }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <EntryName path={outcome.path} />
      <AppText variant="caption" tone={outcome.status === "failed" ? "danger" : "warning"}>
        {getProblemText(outcome)}
      </AppText>
      {outcome.hasPartialTarget && (
        <AppText variant="caption">{t("files.operations.partialTarget")}</AppText>
      )}
    </View>
  );
}

interface ReportSheetProps {
  result: OperationResult;
  onClose: () => void;
}

function ReportSheet({ result, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const problems = result.outcomes.filter(isProblem);

  return (
    <ModalSheet onClose={onClose}>
      <View className="px-4 pt-1">
        <ConfirmationCard
          icon={ErrorWarningLine}
          tone="danger"
          title={t("files.operations.reportTitle")}
          description={formatResultSummary(result)}
          actions={[
            { label: t("files.operations.acknowledge"), variant: "outline", onPress: onClose },
          ]}
        >
          {problems.slice(0, MAX_REPORTED_PROBLEMS).map((outcome) => (
            <ProblemRow key={outcome.path} outcome={outcome} />
          ))}
          <OmittedCount amount={problems.length - MAX_REPORTED_PROBLEMS} />
        </ConfirmationCard>
      </View>
    </ModalSheet>
  );
}

/** The question or the failure report of the oldest operation that has one. */
export function OperationSheets(): ReactNode {
  const operations = useOperations(useNasSession());

  for (const { id, stage } of operations) {
    if (stage.name === "asking") {
      return <QuestionSheet key={id + stage.question.kind} question={stage.question} />;
    }
    if (stage.name === "reporting") {
      return <ReportSheet key={id} result={stage.result} onClose={() => deleteOperation(id)} />;
    }
  }
  return null;
}
