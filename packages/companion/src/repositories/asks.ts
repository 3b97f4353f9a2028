import type { AskResponse, AskState } from "@homebay/shared/companion";
import type { Selectable } from "kysely";
import type { StateDatabase, StateTables } from "./stateDatabase.ts";

export interface AskOutcome {
  response: Pick<
    AskResponse,
    "text" | "errorCode" | "resultRef" | "summary" | "coverage" | "notices"
  >;
  /** The paths whose names occur in the text. */
  mentionedPaths: string[];
  resultNotes: string[];
}

type AskRow = Selectable<StateTables["asks"]>;
export type NewAsk = Omit<AskRow, "sequence" | "state" | "outcome">;
export type StoredAsk = NewAsk & { state: AskState; outcome: AskOutcome | null };

function parseAskRow(row: AskRow): StoredAsk {
  return { ...row, outcome: row.outcome === null ? null : (JSON.parse(row.outcome) as AskOutcome) };
}

export async function insertAsk(state: StateDatabase, ask: NewAsk): Promise<void> {
  await state
    .insertInto("asks")
    .values({ ...ask, state: "pending" })
    .execute();
}

export async function finishAsk(
  state: StateDatabase,
  { account, id }: NewAsk,
  askState: AskState,
  outcome: AskOutcome,
): Promise<void> {
  await state
    .updateTable("asks")
    .set({ state: askState, outcome: JSON.stringify(outcome) })
    .where((where) => where.and({ account, id }))
    .execute();
}

export async function findAsk(
  state: StateDatabase,
  account: string,
  id: string,
): Promise<StoredAsk | null> {
  const row = await state
    .selectFrom("asks")
    .selectAll()
    .where((where) => where.and({ account, id }))
    .executeTakeFirst();
  return row ? parseAskRow(row) : null;
}

/** Returns a conversation's last `limit` answered asks, oldest first. */
export async function listAnsweredAsks(
  state: StateDatabase,
  { account, conversationId }: Pick<AskRow, "account" | "conversationId">,
  limit: number,
): Promise<StoredAsk[]> {
  const rows = await state
    .selectFrom("asks")
    .selectAll()
    .where((where) => where.and({ account, conversationId, state: "done" }))
    .orderBy("sequence", "desc")
    .limit(limit)
    .execute();
  return rows.reverse().map(parseAskRow);
}

export async function deleteAsksBefore(state: StateDatabase, time: number): Promise<void> {
  await state.deleteFrom("asks").where("createdAt", "<", time).execute();
}
