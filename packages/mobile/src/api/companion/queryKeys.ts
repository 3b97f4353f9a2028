import type { QueryKey } from "@tanstack/react-query";
import type { AccountScope } from "../../stores/storedRecord.ts";

type CompanionResource =
  "status" | "asks" | "results" | "plans" | "downloadWarnings" | "policies" | "transferLog";

export function getCompanionQueryKey(
  { serverId, account }: AccountScope,
  resource: CompanionResource,
  ...parts: unknown[]
): QueryKey {
  return [serverId, account, "companion", resource, ...parts];
}
