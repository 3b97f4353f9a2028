import { randomUUID } from "node:crypto";
import type { SizeGroup, SizeResultPage } from "@homebay/shared/companion";
import { sql } from "kysely";
import type { IndexedFile } from "./files.ts";
import type { DateRange, FileFilter, FileOrder } from "./fileSearch.ts";
import type { StateDatabase, StateTables } from "./stateDatabase.ts";

export interface FileQuery {
  filter: FileFilter;
  /** Decides which matches come first when not all are taken. */
  order?: FileOrder;
  captureRange?: DateRange;
}

/** How far the content of another result's files has been examined for a question. */
export interface Inspection {
  sourceNumber: number;
  question: string;
  checkedPaths: string[];
  unreadablePaths: string[];
}

/** A redundant copy and the identical file that stays, as they were when compared. */
export interface DuplicatePair {
  copy: IndexedFile;
  retained: IndexedFile;
}

export interface FileResultContent {
  kind: "files" | "photos";
  paths: string[];
  totalBytes: number;
  isCountExact: boolean;
  timeZone: string;
  /** Set when `paths` holds only the first matches: it yields the others. */
  truncatedQuery?: FileQuery;
  inspection?: Inspection;
  /** Set when the files come from `find_duplicates`. */
  duplicatePairs?: DuplicatePair[];
}

export interface SizeResultContent {
  kind: "sizes";
  /** Null for all shares. */
  directoryPath: string | null;
  groupBy: SizeResultPage["groupBy"];
  groups: SizeGroup[];
  totalBytes: number;
}

export type ResultContent = (FileResultContent | SizeResultContent) & { indexedAt: string | null };

export interface StoredResult {
  createdAt: number;
  content: ResultContent | null;
}

type ResultRow = StateTables["results"];
type ResultKey = Pick<ResultRow, "id"> | Pick<ResultRow, "conversationId" | "number">;

export function insertResult(
  state: StateDatabase,
  { account, conversationId }: Pick<ResultRow, "account" | "conversationId">,
  content: ResultContent,
): Promise<Pick<ResultRow, "id" | "number">> {
  const nextNumber = state
    .selectFrom("results")
    .select(sql<number>`count(*) + 1`.as("number"))
    .where((where) => where.and({ account, conversationId }));
  return state
    .insertInto("results")
    .values({
      id: randomUUID(),
      account,
      conversationId,
      number: nextNumber,
      createdAt: Date.now(),
      content: JSON.stringify(content),
    })
    .returning(["id", "number"])
    .executeTakeFirstOrThrow();
}

export async function findResult(
  state: StateDatabase,
  account: string,
  key: ResultKey,
): Promise<StoredResult | null> {
  const row = await state
    .selectFrom("results")
    .select(["createdAt", "content"])
    .where((where) => where.and({ account, ...key }))
    .executeTakeFirst();
  if (!row) return null;
  const content = row.content === null ? null : (JSON.parse(row.content) as ResultContent);
  return { createdAt: row.createdAt, content };
}

/** The rows stay, so that an expired ID can be told from an unknown one. */
export async function clearResultsBefore(state: StateDatabase, time: number): Promise<void> {
  await state
    .updateTable("results")
    .set({ content: null })
    .where("createdAt", "<", time)
    .where("content", "is not", null)
    .execute();
}
