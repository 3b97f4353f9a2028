import { createHash } from "node:crypto";
import { ignoreUnreadableFile } from "../errors.ts";
import { getAttributes, saveAttributes } from "../repositories/fileAttributes.ts";
import type { IndexedFile } from "../repositories/files.ts";
import type { IndexDatabase } from "../repositories/indexDatabase.ts";
import type { Mounts } from "./mounts.ts";

const PARTIAL_HASH_BYTES = 64 * 1024;
const READ_CHUNK_BYTES = 1024 * 1024;

export type HashName = "partialHash" | "fullHash";

/** A hash outlives the ask that started it, because a large video takes longer than an ask may. */
export class FileHasher {
  private readonly index: IndexDatabase;
  private readonly mounts: Mounts;
  private readonly pendingHashes = new Map<string, Promise<string | null>>();
  private isClosed = false;

  constructor(index: IndexDatabase, mounts: Mounts) {
    this.index = index;
    this.mounts = mounts;
  }

  /** Returns null for an unreadable file. */
  getHash(file: IndexedFile, name: HashName): Promise<string | null> {
    const key = [name, file.id, file.size, file.mtime].join();
    let hash = this.pendingHashes.get(key);
    if (!hash) {
      hash = this.loadHash(file, name).finally(() => this.pendingHashes.delete(key));
      this.pendingHashes.set(key, hash);
    }
    return hash;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled(this.pendingHashes.values());
  }

  private async loadHash(file: IndexedFile, name: HashName): Promise<string | null> {
    const cachedHash = (await getAttributes(this.index, name, [file])).get(file.id);
    if (cachedHash) return cachedHash;
    const value = await this.computeHash(file, name).catch(ignoreUnreadableFile);
    if (value) await saveAttributes(this.index, name, [{ file, value }]);
    return value;
  }

  private computeHash({ path }: IndexedFile, name: HashName): Promise<string | null> {
    return this.mounts.readFile(path, async (file) => {
      const hash = createHash("sha256");
      const buffer = Buffer.allocUnsafe(
        name === "fullHash" ? READ_CHUNK_BYTES : PARTIAL_HASH_BYTES,
      );
      while (!this.isClosed) {
        const { bytesRead } = await file.read(buffer);
        hash.update(buffer.subarray(0, bytesRead));
        if (bytesRead === 0 || name === "partialHash") return hash.digest("hex");
      }
      return null;
    });
  }
}
