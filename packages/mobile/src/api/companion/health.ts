import { type Health, healthSchema } from "@homebay/shared/companion";
import type { NasSession } from "../../stores/sessions.ts";
import { resetCompanionVerification, sendCompanionRequest } from "./request.ts";

export type CompanionHealth = Required<Health>;

const detailedHealthSchema = healthSchema.required();

/** Also checks the API version, since the container can have been replaced. */
export function getCompanionHealth(
  session: NasSession,
  signal: AbortSignal,
): Promise<CompanionHealth> {
  resetCompanionVerification(session);
  return sendCompanionRequest(session, { url: "/health", signal }, detailedHealthSchema);
}
