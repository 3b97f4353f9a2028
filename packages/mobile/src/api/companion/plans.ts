import {
  MAX_PAGE_SIZE,
  type PageQuery,
  type Plan,
  type PlanList,
  planListSchema,
  type PlanOverlaps,
  planOverlapsSchema,
  type PlanQuery,
  planSchema,
  type PlanSummary,
  planSummarySchema,
  type RunPlanRequest,
} from "@homebay/shared/companion";
import { chunk } from "es-toolkit";
import type { NasSession } from "../../stores/sessions.ts";
import { sendCompanionRequest } from "./request.ts";

export type PlanCommand =
  ({ action: "run" } & RunPlanRequest) | { action: "undo" | "cancel" | "discard" };

/** `planId` can come from a link. */
function getPlanUrl(planId: string): string {
  return `/plans/${encodeURIComponent(planId)}`;
}

export function listPlans(
  session: NasSession,
  params: PageQuery,
  signal: AbortSignal,
): Promise<PlanList> {
  return sendCompanionRequest(session, { url: "/plans", params, signal }, planListSchema);
}

export function getPlan(
  session: NasSession,
  planId: string,
  params: PlanQuery,
  signal?: AbortSignal,
): Promise<Plan> {
  return sendCompanionRequest(session, { url: getPlanUrl(planId), params, signal }, planSchema);
}

export function sendPlanCommand(
  session: NasSession,
  planId: string,
  { action, ...data }: PlanCommand,
): Promise<PlanSummary> {
  const url = `${getPlanUrl(planId)}/${action}`;
  return sendCompanionRequest(session, { method: "POST", url, data }, planSummarySchema);
}

/** Returns those of `paths` at or below which the plan still has files to move. */
export async function findPlanOverlaps(
  session: NasSession,
  planId: string,
  paths: string[],
  signal: AbortSignal,
): Promise<PlanOverlaps["items"]> {
  const request = { method: "POST", url: `${getPlanUrl(planId)}/overlaps`, signal } as const;
  const responses = await Promise.all(
    chunk(paths, MAX_PAGE_SIZE).map((batch) =>
      sendCompanionRequest(session, { ...request, data: { paths: batch } }, planOverlapsSchema),
    ),
  );
  return responses.flatMap(({ items }) => items);
}
