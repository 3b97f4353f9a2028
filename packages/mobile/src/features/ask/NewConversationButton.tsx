import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import ChatNewLine from "react-native-remix-icon/src/icons/ChatNewLine";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";
import { IconAction } from "../../components/ui/IconAction.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { writeRecord } from "../../stores/storedRecord.ts";
import { getConversationRecord } from "./conversation.ts";

export function NewConversationButton({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearConversation(): void {
    void writeRecord(getConversationRecord(session), []);
    setIsConfirming(false);
  }

  return (
    <>
      <IconAction
        icon={ChatNewLine}
        label={t("ask.newConversation.action")}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={ChatNewLine}
          tone="accent-content"
          title={t("ask.newConversation.title")}
          description={t("ask.newConversation.description")}
          action={{ label: t("ask.newConversation.confirm"), onPress: clearConversation }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
