import type { FileType } from "@homebay/shared";
import { toSqlList } from "./database.ts";
import type { IndexedFile } from "./files.ts";
import type { AttributeName, IndexDatabase } from "./indexDatabase.ts";

/** Returns values by file ID, except those computed for another size or mtime. */
export async function getAttributes(
  index: IndexDatabase,
  name: AttributeName,
  files: IndexedFile[],
): Promise<Map<number, string>> {
  const filesById = new Map(files.map((file) => [file.id, file]));
  const rows = await index
    .selectFrom("fileAttributes")
    .select(["fileId", "size", "mtime", "value"])
    .where("fileId", "in", toSqlList([...filesById.keys()]))
    .where("name", "=", name)
    .execute();
  const currentRows = rows.filter((row) => {
    const file = filesById.get(row.fileId);
    return file?.size === row.size && file.mtime === row.mtime;
  });
  return new Map(currentRows.map((row) => [row.fileId, row.value]));
}

export async function saveAttributes(
  index: IndexDatabase,
  name: AttributeName,
  entries: { file: IndexedFile; value: string }[],
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(({ file: { id, size, mtime }, value }) => ({
    fileId: id,
    name,
    size,
    mtime,
    value,
  }));
  await index.replaceInto("fileAttributes").values(rows).execute();
}

export function listTaggedFiles(
  index: IndexDatabase,
): Promise<{ fileId: number; type: FileType; directoryPath: string }[]> {
  return index
    .selectFrom("fileAttributes")
    .innerJoin("files", "files.id", "fileId")
    .innerJoin("directories", "directories.id", "directoryId")
    .select(["fileId", "type", "path as directoryPath"])
    .where("fileAttributes.name", "=", "tags")
    .execute();
}

export async function deleteTags(index: IndexDatabase, fileIds: number[]): Promise<void> {
  if (fileIds.length === 0) return;
  await index
    .deleteFrom("fileAttributes")
    .where("fileId", "in", toSqlList(fileIds))
    .where("name", "=", "tags")
    .execute();
}
