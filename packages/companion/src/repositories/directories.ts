import { type RawBuilder, sql, type SqlBool } from "kysely";
import { getDescendantRange } from "../file-index/paths.ts";
import { queryJson } from "./database.ts";
import type { IndexDatabase, IndexTables } from "./indexDatabase.ts";

export interface DirectorySize {
  id: number;
  path: string;
  /** Of its own files. */
  totalBytes: number;
}

/** The SQL condition that `directories.path` is one of `rootPaths` or lies below one. */
export function isWithinRoots(rootPaths: readonly string[]): RawBuilder<SqlBool> {
  const conditions = rootPaths.map((rootPath) => {
    const { start, end } = getDescendantRange(rootPath);
    return sql`path = ${rootPath} OR (path >= ${start} AND path < ${end})`;
  });
  return conditions.length === 0 ? sql`FALSE` : sql`(${sql.join(conditions, sql` OR `)})`;
}

/** Leaves out directories without any bytes of their own. */
export async function listDirectorySizes(
  index: IndexDatabase,
  rootPaths: readonly string[],
): Promise<DirectorySize[]> {
  const rows = await queryJson<[number, string, number][]>(
    index,
    sql`SELECT json_group_array(json_array(id, path, totalBytes)) FROM directories
        WHERE ${isWithinRoots(rootPaths)} AND totalBytes > 0`,
  );
  return rows.map(([id, path, totalBytes]) => ({ id, path, totalBytes }));
}

export async function listSubdirectoryPaths(index: IndexDatabase, path: string): Promise<string[]> {
  const rows = await index
    .selectFrom("directories as parent")
    .innerJoin("directories as child", "child.parentId", "parent.id")
    .select("child.path")
    .where("parent.path", "=", path)
    .orderBy("child.path")
    .execute();
  return rows.map((row) => row.path);
}

export function listScannedShares(index: IndexDatabase): Promise<IndexTables["scannedShares"][]> {
  return index.selectFrom("scannedShares").selectAll().execute();
}

export function getIndexTotals(
  index: IndexDatabase,
): Promise<{ fileCount: number; skippedNameCount: number }> {
  return index
    .selectFrom("directories")
    .select([
      sql<number>`total(fileCount)`.as("fileCount"),
      sql<number>`total(skippedNameCount)`.as("skippedNameCount"),
    ])
    .executeTakeFirstOrThrow();
}
