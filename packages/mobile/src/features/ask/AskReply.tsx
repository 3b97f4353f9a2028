import type { AskResponse } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import RefreshLine from "react-native-remix-icon/src/icons/RefreshLine";
import type { CompanionFailureCode } from "../../api/companion/errors.ts";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { i18n } from "../../locales/i18n.ts";
import type { AskTurn } from "./conversation.ts";
import { CoverageSummary } from "./CoverageSummary.tsx";
import { ReplyNotices } from "./ReplyNotices.tsx";
import { AskResultCard } from "./results/AskResultCard.tsx";
import { usePromptSender } from "./usePromptSender.ts";

/** After these notices, the same request can give more later. */
const REPEATABLE_NOTICE_CODES = ["content_blocked", "index_incomplete", "search_incomplete"];

interface ReplyProps {
  turn: AskTurn;
  isLatest: boolean;
}

function getRejectionMessage(code: CompanionFailureCode): string {
  if (code === "busy") return i18n.t("ask.reply.busy");
  if (code === "not_found") return i18n.t("ask.reply.undelivered");
  return i18n.t(`ask.companion.errors.${code}`);
}

function MissingAnswer({
  turn,
  isLatest,
  tone,
  message,
}: ReplyProps & { tone: "danger" | "info"; message: string }): ReactNode {
  const { t } = useTranslation();
  const { canSend, sendPrompt } = usePromptSender();
  const action = { label: t("common.retry"), onPress: () => sendPrompt(turn.text, turn) };
  return (
    <MessageStrip tone={tone} message={message} action={isLatest && canSend ? action : undefined} />
  );
}

function AskAgainButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { canSend, sendPrompt } = usePromptSender();

  return (
    <ActionButton
      variant="plain"
      icon={RefreshLine}
      className="self-start px-0"
      label={t("ask.reply.askAgain")}
      disabled={!canSend}
      onPress={() => sendPrompt(text)}
    />
  );
}

/** The model's text is untrusted, so it is plain text: no links, images or markup. */
function Answer({ turn, isLatest, response }: ReplyProps & { response: AskResponse }): ReactNode {
  const { text, resultRef, summary, coverage, notices } = response;
  const isRepeatable = notices.some(({ code }) => REPEATABLE_NOTICE_CODES.includes(code));

  return (
    <>
      <AppText selectable>{text}</AppText>
      {resultRef && summary && (
        <AskResultCard
          resultId={resultRef.ids[0]}
          summary={summary}
          requestText={turn.text}
          isInitiallyExpanded={isLatest}
        />
      )}
      {coverage && <CoverageSummary coverage={coverage} notices={notices} isLatest={isLatest} />}
      <ReplyNotices notices={notices} />
      {isLatest && isRepeatable && <AskAgainButton text={turn.text} />}
    </>
  );
}

/** The outcome of a finished turn. */
export function AskReply(props: ReplyProps): ReactNode {
  const { t } = useTranslation();
  const { status } = props.turn;

  if (status.state === "rejected") {
    return <MissingAnswer {...props} tone="danger" message={getRejectionMessage(status.code)} />;
  }
  if (status.state !== "answered") return null;

  const { state, errorCode, notices } = status.response;
  if (state === "done") return <Answer {...props} response={status.response} />;
  return (
    <>
      <MissingAnswer
        {...props}
        tone={errorCode ? "danger" : "info"}
        message={errorCode ? t(`ask.errors.${errorCode}`) : t("ask.reply.cancelled")}
      />
      <ReplyNotices notices={notices} />
    </>
  );
}
