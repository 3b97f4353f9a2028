import type { IsoDateTime } from "@homebay/shared";
import type { AskResponse } from "@homebay/shared/companion";
import type { CompanionFailureCode } from "../../api/companion/errors.ts";
import { type AccountScope, defineAccountRecord, updateRecord } from "../../stores/storedRecord.ts";

const MAX_TURN_COUNT = 50;

export type TurnStatus =
  /** The companion has not reported an outcome yet. */
  | { state: "pending" | "cancelling" }
  | { state: "answered"; response: AskResponse }
  /** The companion refused the request or has no record of it. */
  | { state: "rejected"; code: CompanionFailureCode };

/** One request and its outcome. */
export interface AskTurn {
  id: string;
  conversationId: string;
  text: string;
  createdAt: IsoDateTime;
  status: TurnStatus;
}

/** Oldest first. Only the last turn can be unfinished. */
export const getConversationRecord = defineAccountRecord<AskTurn[]>({
  key: "conversation",
  version: 1,
  defaultValue: [],
});

export function isUnfinishedTurn({ status }: AskTurn): boolean {
  return status.state === "pending" || status.state === "cancelling";
}

/** `replacedTurnId` names a failed turn that the new one repeats. */
export function appendTurn(scope: AccountScope, turn: AskTurn, replacedTurnId?: string): void {
  void updateRecord(getConversationRecord(scope), (turns) =>
    [...turns.filter(({ id }) => id !== replacedTurnId), turn].slice(-MAX_TURN_COUNT),
  );
}

/** The first outcome stays: the submission and the poll can both report one. */
export function setTurnStatus(scope: AccountScope, turnId: string, status: TurnStatus): void {
  void updateRecord(getConversationRecord(scope), (turns) =>
    turns.map((turn) =>
      turn.id === turnId && isUnfinishedTurn(turn) ? { ...turn, status } : turn,
    ),
  );
}
