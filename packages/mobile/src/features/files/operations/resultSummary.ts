import type { ItemOutcome } from "@homebay/dsm/file-station";
import { compact, countBy } from "es-toolkit";
import { getErrorMessage } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { OperationResult } from "./operationStore.ts";

export function isProblem({ status, hasPartialTarget = false }: ItemOutcome): boolean {
  return status === "failed" || status === "unknown" || hasPartialTarget;
}

export function getProblemText(outcome: ItemOutcome): string {
  if (outcome.status === "failed") return getErrorMessage(outcome.error);
  if (outcome.status === "unknown") return i18n.t("files.operations.unknownItem");
  return i18n.t("errors.dsm.cancelled");
}

/** Accounts for every entry, such as `已移动 3 项，跳过 1 项，2 项失败`. */
export function formatResultSummary({ kind, outcomes, skippedCount }: OperationResult): string {
  const counts: Partial<Record<ItemOutcome["status"], number>> = countBy(
    outcomes,
    ({ status }) => status,
  );
  const incompleteParts = (["cancelled", "failed", "unknown"] as const).map((status) => {
    const amount = counts[status];
    return amount !== undefined && i18n.t(`files.operations.${status}`, { amount });
  });

  return compact([
    i18n.t(`files.operations.${kind}.done`, { amount: counts.done ?? 0 }),
    skippedCount > 0 && i18n.t("files.operations.skipped", { amount: skippedCount }),
    ...incompleteParts,
    counts.cancelled !== undefined && i18n.t("files.operations.partialWork"),
  ]).join(i18n.t("files.operations.separator"));
}
