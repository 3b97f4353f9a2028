import type { FileType } from "@homebay/shared";
import { uniq } from "es-toolkit";
import { type RawBuilder, sql } from "kysely";
import { normalizeSearchText, TOKEN_LENGTH } from "../file-index/searchText.ts";
import { queryJson } from "./database.ts";
import { isWithinRoots } from "./directories.ts";
import type { IndexDatabase } from "./indexDatabase.ts";

export type FileOrder = "newest" | "oldest" | "largest" | "smallest" | "path";

/** Inclusive `YYYY-MM-DD` bounds, of which at least one is set. */
export interface DateRange {
  from?: string;
  to?: string;
}

/** Every given criterion must hold. Bounds are inclusive, and an empty list is no criterion. */
export interface FileFilter {
  /** Unlike the other lists, an empty one matches nothing. */
  rootPaths?: string[];
  /** Substrings of the name, the directory path or the cached tags. */
  anyTerms?: string[];
  excludedTerms?: string[];
  types?: FileType[];
  /** Lower case, without the dot. */
  extensions?: string[];
  minSize?: number;
  maxSize?: number;
  minMtime?: number;
  maxMtime?: number;
}

const MAX_CHARACTER = "\u{10FFFF}";

const SORT_KEYS: Record<FileOrder, RawBuilder<unknown>> = {
  newest: sql`-mtime`,
  oldest: sql`mtime`,
  largest: sql`-size`,
  smallest: sql`size`,
  path: sql`path || '/' || name`,
};

/** A subquery for the `value` that is cached for the source's `fileId`. */
const CACHED_CAPTURE_DATE = sql`
  SELECT value FROM (SELECT fileId AS datedId, value FROM fileAttributes WHERE name = 'captureDate')
  WHERE datedId = fileId`;

function joinWithOr(conditions: RawBuilder<unknown>[]): RawBuilder<unknown> {
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/**
 * A source is a FROM clause with `fileId` and the columns of `files` and `directories`. It starts
 * at `ids`, and SQLite skips a LEFT JOIN whose columns no criterion uses.
 */
function createFileSource(ids: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(${ids})
    LEFT JOIN files ON files.id = fileId
    LEFT JOIN directories ON directories.id = directoryId`;
}

function createDirectorySource(ids: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(${ids})
    LEFT JOIN directories ON directories.id = matchId
    CROSS JOIN (SELECT id AS fileId, * FROM files) ON directoryId = matchId`;
}

/** FTS5 cannot match a term shorter than a token, as most Chinese ones are, but lists its tokens. */
function selectMatchIds(
  table: "fileSearch" | "directorySearch",
  terms: string[],
): RawBuilder<unknown> {
  const queries = terms.map(normalizeSearchText).map((term) => {
    const phrase = `"${term.replaceAll('"', '""')}"`;
    return Array.from(term).length >= TOKEN_LENGTH
      ? sql`SELECT rowid AS matchId FROM ${sql.table(table)}(${phrase})`
      : sql`SELECT DISTINCT doc AS matchId FROM ${sql.table(`${table}Tokens`)}
            WHERE term >= ${term} AND term <= ${term + MAX_CHARACTER}`;
  });
  return sql.join(queries, sql` UNION `);
}

/** A file can contain a term in its name, in its tags or in its directory path. */
function listSources(terms: string[]): RawBuilder<unknown>[] {
  if (terms.length === 0)
    return [createDirectorySource(sql`SELECT id AS matchId FROM directories`)];
  const hasTag = joinWithOr(terms.map((term) => sql`instr(value, ${term.toLowerCase()})`));
  return [
    createFileSource(sql`SELECT matchId AS fileId FROM (${selectMatchIds("fileSearch", terms)})`),
    createFileSource(sql`SELECT fileId FROM fileAttributes WHERE name = 'tags' AND ${hasTag}`),
    createDirectorySource(selectMatchIds("directorySearch", terms)),
  ];
}

function joinWithUnion(queries: RawBuilder<unknown>[]): RawBuilder<unknown> {
  return sql.join(queries, sql` UNION ALL `);
}

function lacksTerms(terms: string[]): RawBuilder<unknown> {
  const queries = listSources(terms).map((source) => sql`SELECT fileId FROM ${source}`);
  return sql`fileId NOT IN (${joinWithUnion(queries)})`;
}

function hasExtension(extension: string): RawBuilder<unknown> {
  const suffix = `.${extension}`;
  return sql`lower(substr(name, -length(${suffix}))) = ${suffix}`;
}

function listConditions(filter: FileFilter): RawBuilder<unknown>[] {
  const { excludedTerms = [], types = [], extensions = [] } = filter;
  const { minSize, maxSize, minMtime, maxMtime } = filter;
  return [
    filter.rootPaths ? isWithinRoots(filter.rootPaths) : sql`TRUE`,
    excludedTerms.length > 0 && lacksTerms(excludedTerms),
    types.length > 0 && sql`type IN (${sql.join(types)})`,
    extensions.length > 0 && joinWithOr(extensions.map(hasExtension)),
    minSize !== undefined && sql`size >= ${minSize}`,
    maxSize !== undefined && sql`size <= ${maxSize}`,
    minMtime !== undefined && sql`mtime >= ${minMtime}`,
    maxMtime !== undefined && sql`mtime <= ${maxMtime}`,
  ].filter((condition) => condition !== false);
}

async function queryIds(
  index: IndexDatabase,
  filter: FileFilter,
  sortKey: RawBuilder<unknown> | undefined,
  extraConditions: RawBuilder<unknown>[],
  limit?: number,
): Promise<number[]> {
  const sources = listSources(filter.anyTerms ?? []);
  const condition = sql.join([...listConditions(filter), ...extraConditions], sql` AND `);
  const columns = sql`fileId, ${sortKey ?? sql`NULL`} AS sortKey`;
  const ordering = sortKey ? sql`ORDER BY sortKey, fileId` : sql``;
  const selectMatches = (source: RawBuilder<unknown>): RawBuilder<unknown> => {
    const matches = sql`SELECT ${columns} FROM ${source} WHERE ${condition}`;
    return limit ? sql`SELECT * FROM (${matches} ${ordering} LIMIT ${limit})` : matches;
  };
  const rows = sql`${joinWithUnion(sources.map(selectMatches))} ${ordering}`;
  const ids = await queryJson<number[]>(index, sql`SELECT json_group_array(fileId) FROM (${rows})`);
  // A file has a row for each source that it matches.
  return sources.length > 1 ? uniq(ids).slice(0, limit) : ids;
}

/** Knows nothing of permissions. */
export function findFileIds(
  index: IndexDatabase,
  filter: FileFilter,
  order?: FileOrder,
  limit?: number,
): Promise<number[]> {
  return queryIds(index, filter, order && SORT_KEYS[order], [], limit);
}

/**
 * Leaves out the files whose cached capture date is outside the range in every time zone. The rest
 * still need an exact comparison.
 */
export function findFileIdsNearDates(
  index: IndexDatabase,
  filter: FileFilter,
  order: FileOrder | undefined,
  { from, to }: DateRange,
): Promise<number[]> {
  return queryIds(index, filter, order && SORT_KEYS[order], [
    sql`NOT EXISTS (${CACHED_CAPTURE_DATE} AND (
      date(value) < date(${from ?? null}, '-1 day') OR date(value) > date(${to ?? null}, '+1 day')
    ))`,
  ]);
}

/** Images and videos without a cached capture date; those modified nearest to `time` come first. */
export function findUndatedFileIds(
  index: IndexDatabase,
  filter: FileFilter,
  time: number,
): Promise<number[]> {
  return queryIds(index, filter, sql`abs(mtime - ${time})`, [
    sql`type IN ('image', 'video')`,
    sql`NOT EXISTS (${CACHED_CAPTURE_DATE})`,
  ]);
}

/** Groups of two or more files with the same size, smallest first. Empty files are left out. */
export async function findEqualSizeGroups(
  index: IndexDatabase,
  fileIds: number[],
): Promise<number[][]> {
  const { rows } = await sql<{ ids: string }>`
    SELECT json_group_array(files.id) AS ids
    FROM json_each(${JSON.stringify(fileIds)}) CROSS JOIN files ON files.id = value
    WHERE size > 0 GROUP BY size HAVING count(*) > 1 ORDER BY size
  `.execute(index);
  return rows.map((row) => JSON.parse(row.ids) as number[]);
}
