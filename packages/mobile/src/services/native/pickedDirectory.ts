import { isEqual } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { readBytes } from "./localFiles.ts";

const RECORD_VERSION = 1;
const HEADER_BYTES = 4_096;

/** Describes a copy into a picked directory, and exists for as long as that copy runs. */
interface CopyRecord {
  version: number;
  documentUri: string;
  sizeBytes: number;
  /** The first bytes, which tell the copy from a file that the user saved under its name later. */
  header: number[];
}

/** In lower case, because shared storage ignores case. */
const namesInProgress = new Set<string>();

export function hasErrorCode(error: unknown, code: string): boolean {
  return (error as { code?: unknown }).code === code;
}

function getRecordDirectory(): Directory {
  return new Directory(Paths.document, ".copies");
}

function readHeader(uri: string): number[] {
  return Array.from(readBytes(uri, HEADER_BYTES));
}

function deleteIfPartial({ documentUri, sizeBytes, header }: CopyRecord): void {
  const document = new File(documentUri);
  if (!document.exists || document.size >= sizeBytes) return;
  if (isEqual(readHeader(documentUri), header.slice(0, document.size))) document.delete();
}

async function moveWithRecord(file: File, directory: Directory): Promise<string | null> {
  // `move` tells the document's URI only at its end. An empty document of that name has the same.
  const placeholder = directory.createFile(file.name.replaceAll("\\", "_"), "*/*");
  // `delete` is recursive, so it must never get a directory or an earlier document from a provider.
  if (!placeholder.exists) throw new Error(`Document ${placeholder.uri} is not a file`);
  if (placeholder.size > 0) return null;
  placeholder.delete();

  const record: CopyRecord = {
    version: RECORD_VERSION,
    documentUri: placeholder.uri,
    sizeBytes: file.size,
    header: readHeader(file.uri),
  };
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
    const record = (await recordFile.json()) as CopyRecord;
    if (record.version === RECORD_VERSION) deleteIfPartial(record);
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
