import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MessageStrip } from "../../../components/ui/MessageStrip.tsx";
import { usePromptSender } from "../usePromptSender.ts";

interface StaleResultNoticeProps {
  cause: "expired" | "moved";
  requestText: string;
}

export function StaleResultNotice({ cause, requestText }: StaleResultNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { canSend, sendPrompt } = usePromptSender();
  const action = { label: t("ask.reply.askAgain"), onPress: () => sendPrompt(requestText) };
  return (
    <MessageStrip
      tone="info"
      message={t(`ask.results.${cause}`)}
      action={canSend ? action : undefined}
    />
  );
}
