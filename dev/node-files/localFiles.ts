import { createReadStream, existsSync, statSync } from "node:fs";
import { mkdir, readdir, rename, rm, statfs } from "node:fs/promises";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import type { LocalFiles } from "@homebay/mobile/src/services/localFiles.ts";

/** A phone's storage below `rootDirectory`. Its URIs are plain paths. */
export function createNodeLocalFiles(rootDirectory: string): LocalFiles {
  return {
    getStorageUri: (...names) => path.join(rootDirectory, "storage", ...names),
    getCacheUri: (...names) => path.join(rootDirectory, "cache", ...names),
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(path.dirname(rootDirectory));
      return bavail * bsize;
    },
    getSize: (uri) => Promise.resolve(statSync(uri, { throwIfNoEntry: false })?.size ?? null),
    listNames: async (directoryUri) => (existsSync(directoryUri) ? readdir(directoryUri) : []),
    async readBytes(uri, maxBytes, offset = 0) {
      const stream = createReadStream(uri, { start: offset, end: offset + maxBytes - 1 });
      return new Uint8Array(await buffer(stream));
    },
    async moveFile(sourceUri, targetUri) {
      await mkdir(path.dirname(targetUri), { recursive: true });
      await rename(sourceUri, targetUri);
    },
    deleteFile: (uri) => rm(uri, { force: true }),
    deleteDirectory: (uri) => rm(uri, { force: true, recursive: true }),
  };
}
