import type { AskProgress, AskResponse } from "@homebay/shared/companion";
import { randomUUID } from "expo-crypto";
import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand";
import { cancelAsk, getAsk, submitAsk } from "../../api/companion/ask.ts";
import {
  CompanionError,
  hasCompanionErrorCode,
  isExpiryError,
} from "../../api/companion/errors.ts";
import { playHaptic } from "../../lib/haptics.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { readRecord } from "../../stores/storedRecord.ts";
import {
  appendTurn,
  type AskTurn,
  getConversationRecord,
  isUnfinishedTurn,
  setTurnStatus,
} from "./conversation.ts";

/** By turn ID: true while its submission is in flight, when the companion may not know it yet. */
const submissionStore = createStore<Partial<Record<string, boolean>>>(() => ({}));

function findUnfinishedTurn(session: NasSession): AskTurn | undefined {
  return readRecord(getConversationRecord(session)).find(isUnfinishedTurn);
}

function applyResponse(session: NasSession, response: AskResponse): void {
  if (response.state === "pending" || findUnfinishedTurn(session)?.id !== response.id) return;
  setTurnStatus(session, response.id, { state: "answered", response });
  playHaptic(response.state === "failed" ? "error" : "success");
  if (response.state === "done") AccessibilityInfo.announceForAccessibility(response.text);
}

async function submitTurn(
  session: NasSession,
  { id, conversationId, text }: AskTurn,
): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  submissionStore.setState({ [id]: true });
  try {
    applyResponse(session, await submitAsk(session, { id, conversationId, text, timeZone }));
  } catch (error) {
    // A request that may have arrived stays pending, and `pollTurn` finds out.
    const mayHaveArrived = hasCompanionErrorCode(
      error,
      "connection_lost",
      "invalid_response",
      "not_running",
      "response_timeout",
    );
    if (error instanceof CompanionError && !mayHaveArrived) {
      setTurnStatus(session, id, { state: "rejected", code: error.code });
    }
  } finally {
    submissionStore.setState({ [id]: false });
  }
}

/** Does nothing while another turn is unfinished, so that a double tap sends one request. */
export function startTurn(session: NasSession, text: string, replacedTurn?: AskTurn): void {
  if (findUnfinishedTurn(session)) return;
  // The ID is the idempotency key: if the first request arrives late, the retry starts no second ask.
  const isUndelivered =
    replacedTurn?.status.state === "rejected" && replacedTurn.status.code !== "expired";
  const id = isUndelivered ? replacedTurn.id : randomUUID();
  const turn: AskTurn = {
    id,
    conversationId: readRecord(getConversationRecord(session))[0]?.conversationId ?? id,
    text,
    createdAt: new Date().toISOString(),
    status: { state: "pending" },
  };
  appendTurn(session, turn, replacedTurn?.id);
  void submitTurn(session, turn);
}

/** Stores the turn's outcome if it has one. A cancellation is repeated until it is confirmed. */
export async function pollTurn(
  session: NasSession,
  { id, status }: AskTurn,
): Promise<AskProgress | null> {
  const wasSubmitting = submissionStore.getState()[id];
  const sendRequest = status.state === "cancelling" ? cancelAsk : getAsk;
  try {
    const response = await sendRequest(session, id);
    applyResponse(session, response);
    return response.progress;
  } catch (error) {
    if (!(error instanceof CompanionError) || !isExpiryError(error)) throw error;
    if (!wasSubmitting) setTurnStatus(session, id, { state: "rejected", code: error.code });
    return null;
  }
}
