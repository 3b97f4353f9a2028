import type { FileType } from "@homebay/shared";
import { uniq } from "es-toolkit";
import { type RawBuilder, sql } from "kysely";
import { toMatchQuery } from "../file-index/searchTokens.ts";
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

const SORT_KEYS: Record<FileOrder, RawBuilder<unknown>> = {
  newest: sql`-mtime`,
  oldest: sql`mtime`,
  largest: sql`-size`,
  smallest: sql`size`,
  path: sql`path || '/' || name`,
};

/** Every source has the columns of `files` and `directories`, and the file's ID as `fileId`. */
const FILES_JOIN = sql`CROSS JOIN (SELECT id AS fileId, * FROM files) ON directoryId = directories.id`;
const ALL_FILES_SOURCE = sql`directories ${FILES_JOIN}`;
/** A subquery for the `value` that is cached for the source's `fileId`. */
const CACHED_CAPTURE_DATE = sql`
  SELECT value FROM (SELECT fileId AS datedId, value FROM fileAttributes WHERE name = 'captureDate')
  WHERE datedId = fileId`;

function joinWithOr(conditions: RawBuilder<unknown>[]): RawBuilder<unknown> {
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/**
 * Returns a FROM clause for each way that a file can contain a term: in its name, in its directory
 * path or in its tags. Each starts at its few matches, and SQLite skips a LEFT JOIN whose columns
 * no criterion uses.
 */
function listTermSources(terms: string[]): RawBuilder<unknown>[] {
  const matchQuery = toMatchQuery(terms);
  const hasTag = joinWithOr(terms.map((term) => sql`instr(value, ${term.toLowerCase()})`));
  const joinFiles = (ids: RawBuilder<unknown>): RawBuilder<unknown> => sql`(${ids})
    LEFT JOIN files ON files.id = fileId LEFT JOIN directories ON directories.id = directoryId`;
  return [
    joinFiles(sql`SELECT rowid AS fileId FROM fileSearch(${matchQuery})`),
    joinFiles(sql`SELECT fileId FROM fileAttributes WHERE name = 'tags' AND ${hasTag}`),
    sql`directorySearch(${matchQuery})
      CROSS JOIN directories ON directories.id = directorySearch.rowid
      ${FILES_JOIN}`,
  ];
}

function joinWithUnion(queries: RawBuilder<unknown>[]): RawBuilder<unknown> {
  return sql.join(queries, sql` UNION ALL `);
}

function lacksTerms(terms: string[]): RawBuilder<unknown> {
  const queries = listTermSources(terms).map((source) => sql`SELECT fileId FROM ${source}`);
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
  extraConditions: RawBuilder<unknown>[] = [],
): Promise<number[]> {
  const sources = filter.anyTerms?.length ? listTermSources(filter.anyTerms) : [ALL_FILES_SOURCE];
  const condition = sql.join([...listConditions(filter), ...extraConditions], sql` AND `);
  const columns = sql`fileId, ${sortKey ?? sql`NULL`} AS sortKey`;
  const matches = joinWithUnion(
    sources.map((source) => sql`SELECT ${columns} FROM ${source} WHERE ${condition}`),
  );
  const rows = sortKey ? sql`${matches} ORDER BY sortKey, fileId` : matches;
  const ids = await queryJson<number[]>(index, sql`SELECT json_group_array(fileId) FROM (${rows})`);
  // A file has a row for each source that it matches.
  return sources.length > 1 ? uniq(ids) : ids;
}

/** Knows nothing of permissions. Sorting takes most of the time, so `order` is optional. */
export function findFileIds(
  index: IndexDatabase,
  filter: FileFilter,
  order?: FileOrder,
): Promise<number[]> {
  return queryIds(index, filter, order && SORT_KEYS[order]);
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
