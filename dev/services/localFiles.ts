import type { LocalFiles } from "@homebay/mobile/src/services/localFiles.ts";
import { uniq } from "es-toolkit";

/** Each file is an entry of Cache Storage, which survives a reload. Its URI is never requested. */
function openFileCache(): Promise<Cache> {
  return caches.open("local-files");
}

function getUri(...names: string[]): string {
  return [location.origin, "local-files", ...names.map(encodeURIComponent)].join("/");
}

async function listDescendantUris(directoryUri: string): Promise<string[]> {
  const requests = await (await openFileCache()).keys();
  return requests.map(({ url }) => url).filter((uri) => uri.startsWith(`${directoryUri}/`));
}

async function findBlob(uri: string): Promise<Blob | undefined> {
  return (await (await openFileCache()).match(uri))?.blob();
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`No local file at ${uri}`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await openFileCache()).put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  await (await openFileCache()).delete(uri);
}

export const browserLocalFiles: LocalFiles = {
  getStorageUri: (...names) => getUri("storage", ...names),
  getCacheUri: (...names) => getUri("cache", ...names),
  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getSize: async (uri) => (await findBlob(uri))?.size ?? null,
  async listNames(directoryUri) {
    const uris = await listDescendantUris(directoryUri);
    const names = uris.flatMap((uri) => uri.slice(directoryUri.length + 1).split("/", 1));
    return uniq(names).map(decodeURIComponent);
  },
  async readBytes(uri, maxBytes, offset = 0) {
    const blob = (await readBlob(uri)).slice(offset, offset + maxBytes);
    return new Uint8Array(await blob.arrayBuffer());
  },
  async moveFile(sourceUri, targetUri) {
    await writeBlob(targetUri, await readBlob(sourceUri));
    await deleteFile(sourceUri);
  },
  deleteFile,
  async deleteDirectory(uri) {
    await Promise.all((await listDescendantUris(uri)).map(deleteFile));
  },
};
