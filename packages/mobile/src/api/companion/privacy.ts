import {
  type PageQuery,
  type PolicyList,
  policyListSchema,
  type TransferLogPage,
  transferLogPageSchema,
} from "@homebay/shared/companion";
import type { NasSession } from "../../stores/sessions.ts";
import { sendCompanionRequest } from "./request.ts";

export function getPolicies(session: NasSession, signal?: AbortSignal): Promise<PolicyList> {
  return sendCompanionRequest(session, { url: "/policies", signal }, policyListSchema);
}

/** Rejects with `invalid_state` unless `data.revision` is the current one. */
export function replacePolicies(session: NasSession, data: PolicyList): Promise<PolicyList> {
  return sendCompanionRequest(session, { method: "PUT", url: "/policies", data }, policyListSchema);
}

export function getTransferLogPage(
  session: NasSession,
  params: PageQuery,
  signal: AbortSignal,
): Promise<TransferLogPage> {
  const request = { url: "/transfer-log", params, signal };
  return sendCompanionRequest(session, request, transferLogPageSchema);
}
