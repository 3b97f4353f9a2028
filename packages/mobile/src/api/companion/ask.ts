import { type AskRequest, type AskResponse, askResponseSchema } from "@homebay/shared/companion";
import type { NasSession } from "../../stores/sessions.ts";
import { sendCompanionRequest } from "./request.ts";

/** Resolves with a pending response when the answer takes more than 10 seconds. */
export function submitAsk(session: NasSession, data: AskRequest): Promise<AskResponse> {
  return sendCompanionRequest(session, { method: "POST", url: "/ask", data }, askResponseSchema);
}

export function getAsk(session: NasSession, askId: string): Promise<AskResponse> {
  return sendCompanionRequest(session, { url: `/ask/${askId}` }, askResponseSchema);
}

/** An ask that has already ended keeps its outcome. */
export function cancelAsk(session: NasSession, askId: string): Promise<AskResponse> {
  const url = `/ask/${askId}/cancel`;
  return sendCompanionRequest(session, { method: "POST", url, data: {} }, askResponseSchema);
}
