import { Directory, File, FileMode, Paths } from "expo-file-system";
import { copyAsync, getFreeDiskStorageAsync } from "expo-file-system/legacy";
import { excludeFromBackup } from "../../../modules/nas-proxy/index.ts";
import { isForeignDocument, type LocalFiles } from "../localFiles.ts";

/** iOS Files shows the document directory, except for names that start with a dot. */
const STORAGE_DIRECTORY_NAME = ".transfers";

/**
 * `Paths.join` leaves brackets unescaped, which java.net.URI rejects. Android's MIME type lookup
 * also fails on the four characters that `encodeURIComponent` leaves.
 */
function encodeName(name: string): string {
  return encodeURIComponent(name).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function joinUri(directory: Directory, names: string[]): string {
  return directory.uri + names.map(encodeName).join("/");
}

function getStorageUri(...names: string[]): string {
  return joinUri(Paths.document, [STORAGE_DIRECTORY_NAME, ...names]);
}

/** Turns an exception of the library's synchronous calls into a rejection. */
function runAsync<Result>(action: () => Result): Promise<Result> {
  return Promise.resolve().then(action);
}

function listNames(directoryUri: string): string[] {
  const directory = new Directory(directoryUri);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export function readBytes(uri: string, maxBytes: number, offset = 0): Uint8Array {
  // `File.slice` would read the whole file first.
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(maxBytes);
  } finally {
    handle.close();
  }
}

async function copyDocument(sourceUri: string, targetUri: string): Promise<void> {
  const copy = new File(`${targetUri}.partial`);
  try {
    await new File(sourceUri).copy(copy, { overwrite: true });
    // `copy` reads nothing from the pipe of a cloud drive. `copyAsync` does, but it is not the first
    // choice because it occupies the one thread that most calls to Expo modules share.
    if (copy.size === 0) await copyAsync({ from: sourceUri, to: copy.uri });
  } catch (error) {
    deleteIfOwned(copy);
    throw error;
  }
  await copy.move(new File(targetUri), { overwrite: true });
}

async function moveFile(sourceUri: string, targetUri: string): Promise<void> {
  const parentUri = targetUri.slice(0, targetUri.lastIndexOf("/"));
  new Directory(parentUri).create({ intermediates: true, idempotent: true });
  await excludeFromBackup(parentUri);

  if (isForeignDocument(sourceUri)) await copyDocument(sourceUri, targetUri);
  else await new File(sourceUri).move(new File(targetUri), { overwrite: true });
}

function deleteIfOwned(path: File | Directory): void {
  if (!isForeignDocument(path.uri) && path.exists) path.delete();
}

function getSize(file: File): number | null {
  return file.exists ? file.size : null;
}

export const nativeLocalFiles: LocalFiles = {
  getStorageUri,
  getCacheUri: (...names) => joinUri(Paths.cache, names),
  // `Paths.availableDiskSpace` omits what iOS frees on demand, which can be most of the space.
  getFreeBytes: getFreeDiskStorageAsync,
  getSize: (uri) => runAsync(() => getSize(new File(uri))),
  listNames: (directoryUri) => runAsync(() => listNames(directoryUri)),
  readBytes: (uri, maxBytes, offset) => runAsync(() => readBytes(uri, maxBytes, offset)),
  moveFile,
  deleteFile: (uri) => runAsync(() => deleteIfOwned(new File(uri))),
  deleteDirectory: (uri) => runAsync(() => deleteIfOwned(new Directory(uri))),
};
