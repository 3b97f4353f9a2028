import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

/** Describes a copy into a picked directory, and exists for as long as that copy runs. */
interface CopyRecord {
  documentUri: string;
  sizeBytes: number;
}

/** In lower case, because shared storage ignores case. */
const namesInProgress = new Set<string>();

export function hasErrorCode(error: unknown, code: string): boolean {
  return (error as { code?: unknown }).code === code;
}

function getRecordDirectory(): Directory {
  return new Directory(Paths.document, ".copies");
}

function deleteIfPartial({ documentUri, sizeBytes }: CopyRecord): void {
  const document = new File(documentUri);
  if (document.exists && document.size < sizeBytes) document.delete();
}

async function moveWithRecord(file: File, directory: Directory): Promise<string | null> {
  // `move` tells the document's URI only at its end. An empty document of that name has the same.
  const placeholder = directory.createFile(file.name.replaceAll("\\", "_"), "*/*");
  // `delete` is recursive, so it must never get a directory or an earlier document from a provider.
  if (!placeholder.exists) throw new Error(`Document ${placeholder.uri} is not a file`);
  if (placeholder.size > 0) return null;
  placeholder.delete();

  const record: CopyRecord = { documentUri: placeholder.uri, sizeBytes: file.size };
  const recordFile = new File(getRecordDirectory(), randomUUID());
  recordFile.create({ intermediates: true });
  try {
    recordFile.write(JSON.stringify(record));
    await file.move(directory);
    return file.uri;
  } catch (error) {
    if (hasErrorCode(error, "ERR_DESTINATION_ALREADY_EXISTS")) return null;
    deleteIfPartial(record);
    throw error;
  } finally {
    recordFile.delete();
  }
}

/**
 * Returns the new URI, or null when the name is taken. Android's picked directories receive a copy,
 * and the library cannot rename a document, so the copy has its final name from the first byte.
 */
export async function moveToPickedDirectory(
  file: File,
  directory: Directory,
): Promise<string | null> {
  const name = file.name.toLowerCase();
  if (namesInProgress.has(name)) return null;
  namesInProgress.add(name);
  return moveWithRecord(file, directory).finally(() => namesInProgress.delete(name));
}

async function deleteInterruptedCopy(recordFile: File): Promise<void> {
  try {
    deleteIfPartial((await recordFile.json()) as CopyRecord);
  } finally {
    recordFile.delete();
  }
}

/** Call once per process, before any move. The queue repeats the downloads of these copies. */
export async function deleteInterruptedCopies(): Promise<void> {
  const directory = getRecordDirectory();
  if (!directory.exists) return;
  await Promise.allSettled(directory.list().map(({ uri }) => deleteInterruptedCopy(new File(uri))));
}
