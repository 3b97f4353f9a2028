import type { AskNotice } from "@homebay/shared/companion";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";

function ReplyNotice({ notice }: { notice: AskNotice }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useNasSession();
  const amount = notice.count;

  if (!("kind" in notice)) {
    return <MessageStrip tone="warning" message={t(`ask.notices.${notice.code}`, { amount })} />;
  }
  const isSent = notice.code === "content_sent";
  const action = isSent
    ? {
        label: t("ask.reply.openTransferLog"),
        onPress: () => router.navigate("/privacy?section=log"),
      }
    : { label: t("ask.reply.openPrivacyRules"), onPress: () => router.navigate("/privacy") };
  return (
    <MessageStrip
      tone={isSent ? "info" : "warning"}
      message={t(`ask.notices.${notice.code}`, { amount, kind: t(`files.types.${notice.kind}`) })}
      action={isAdmin ? action : undefined}
    />
  );
}

/** The companion's code writes the notices, so the model can neither add nor hide one. */
export function ReplyNotices({ notices }: { notices: AskNotice[] }): ReactNode {
  return notices.map((notice, index) => <ReplyNotice key={index} notice={notice} />);
}
