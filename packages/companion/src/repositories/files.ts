import { type FileType, getParentPath } from "@homebay/shared";
import { uniq } from "es-toolkit";
import { type SelectQueryBuilder, sql } from "kysely";
import { queryJson, toSqlList } from "./database.ts";
import type { IndexDatabase, IndexTables } from "./indexDatabase.ts";

export interface IndexedFile {
  id: number;
  path: string;
  name: string;
  type: FileType;
  size: number;
  /** Epoch seconds. */
  mtime: number;
}

const FILE_PATH = sql<string>`directories.path || '/' || files.name`;

function selectFiles(
  index: IndexDatabase,
): SelectQueryBuilder<IndexTables, "files" | "directories", IndexedFile> {
  return index
    .selectFrom("files")
    .innerJoin("directories", "directories.id", "files.directoryId")
    .select(["files.id", FILE_PATH.as("path"), "name", "type", "size", "mtime"]);
}

/** Keeps the order of `ids`, and omits files that have left the index. */
export async function getFilesByIds(index: IndexDatabase, ids: number[]): Promise<IndexedFile[]> {
  const rows = await queryJson<[number, string, string, FileType, number, number][]>(
    index,
    sql`SELECT json_group_array(json_array(files.id, directories.path, name, files.type, size, mtime))
        FROM json_each(${JSON.stringify(ids)})
        CROSS JOIN files ON files.id = value
        CROSS JOIN directories ON directories.id = directoryId`,
  );
  return rows.map(([id, directoryPath, name, type, size, mtime]) => {
    return { id, path: `${directoryPath}/${name}`, name, type, size, mtime };
  });
}

/** Keeps the order of `paths`, and omits files that have left the index. */
export async function getFilesByPaths(
  index: IndexDatabase,
  paths: string[],
): Promise<IndexedFile[]> {
  const files = await selectFiles(index)
    .where("directories.path", "in", toSqlList(uniq(paths.map(getParentPath))))
    .where(FILE_PATH, "in", toSqlList(paths))
    .execute();
  const filesByPath = new Map(files.map((file) => [file.path, file]));
  return paths.flatMap((path) => filesByPath.get(path) ?? []);
}

export function listFilesInDirectory(index: IndexDatabase, path: string): Promise<IndexedFile[]> {
  return selectFiles(index).where("directories.path", "=", path).orderBy("name").execute();
}

/** A year is that of the modification time, `utcOffsetSeconds` east of UTC. */
export function sumFileSizes(
  index: IndexDatabase,
  directoryIds: number[],
  groupBy: "type" | "year",
  utcOffsetSeconds: number,
): Promise<{ groupName: string; bytes: number }[]> {
  const groupName =
    groupBy === "type"
      ? sql<string>`type`
      : sql<string>`strftime('%Y', mtime + ${utcOffsetSeconds}, 'unixepoch')`;
  return index
    .selectFrom("files")
    .select([groupName.as("groupName"), sql<number>`sum(size)`.as("bytes")])
    .where("directoryId", "in", toSqlList(directoryIds))
    .groupBy("groupName")
    .execute();
}
