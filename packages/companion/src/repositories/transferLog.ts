import { randomUUID } from "node:crypto";
import type { Selectable } from "kysely";
import type { StateDatabase, StateTables } from "./stateDatabase.ts";

type TransferRow = Selectable<StateTables["transferLog"]>;

export async function countTransfersSince(state: StateDatabase, time: number): Promise<number> {
  const { count } = await state
    .selectFrom("transferLog")
    .select((select) => select.fn.countAll<number>().as("count"))
    .where("createdAt", ">", time)
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertTransfers(
  state: StateDatabase,
  transfers: Pick<TransferRow, "account" | "path" | "kind" | "bytes">[],
): Promise<void> {
  if (transfers.length === 0) return;
  const createdAt = Date.now();
  const rows = transfers.map((transfer) => ({ ...transfer, id: randomUUID(), createdAt }));
  await state.insertInto("transferLog").values(rows).execute();
}

/** Newest first, from `maxSequence` down. A null `account` selects every account. */
export function listTransfers(
  state: StateDatabase,
  account: string | null,
  maxSequence: number,
  limit: number,
): Promise<TransferRow[]> {
  return state
    .selectFrom("transferLog")
    .selectAll()
    .where("sequence", "<=", maxSequence)
    .$if(account !== null, (query) => query.where("account", "=", account))
    .orderBy("sequence", "desc")
    .limit(limit)
    .execute();
}
