import { useNasSession } from "../../hooks/useNasSession.ts";
import { useRecord } from "../../stores/storedRecord.ts";
import { useCompanion } from "../companion/index.ts";
import { type AskTurn, getConversationRecord, isUnfinishedTurn } from "./conversation.ts";
import { startTurn } from "./turnLifecycle.ts";

interface PromptSender {
  canSend: boolean;
  sendPrompt: (text: string, replacedTurn?: AskTurn) => void;
}

export function usePromptSender(): PromptSender {
  const session = useNasSession();
  const { state } = useCompanion();
  const turns = useRecord(getConversationRecord(session));

  return {
    canSend: state === "connected" && !turns.some(isUnfinishedTurn),
    sendPrompt: (text, replacedTurn) => startTurn(session, text, replacedTurn),
  };
}
