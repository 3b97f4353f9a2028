/** The app's private files. */
export interface LocalFiles {
  /** A location that the system never purges. It can change with an update: do not persist it. */
  getStorageUri(...names: string[]): string;
  getCacheUri(...names: string[]): string;
  getFreeBytes(): Promise<number>;
  /** Returns null for a missing file. */
  getSize(uri: string): Promise<number | null>;
  /** Returns no names for a missing directory. */
  listNames(directoryUri: string): Promise<string[]>;
  /** Returns at most `maxBytes`, starting at the byte `offset` (default 0). */
  readBytes(uri: string, maxBytes: number, offset?: number): Promise<Uint8Array>;
  /**
   * Creates the parents of `targetUri` and replaces it; it never holds part of a file. Another
   * app's document is copied.
   */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Ignores a missing file, and never deletes another app's document. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively, and ignores a missing directory. */
  deleteDirectory(uri: string): Promise<void>;
}

/** True for a document of another Android app, which this app can only read. */
export function isForeignDocument(uri: string): boolean {
  return uri.startsWith("content:");
}
