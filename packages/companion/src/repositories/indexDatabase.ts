import type { FileType } from "@homebay/shared";
import type { Kysely } from "kysely";
import { connectToIndex } from "./connections.ts";
import { migrateDatabase, type Migrations } from "./database.ts";

export type AttributeName = "captureDate" | "partialHash" | "fullHash" | "tags";

export interface IndexTables {
  /** Shares that were scanned to the end at least once. Times are epoch milliseconds. */
  scannedShares: { path: string; scannedAt: number; fullyScannedAt: number };
  /** The counts cover a directory's own files, not those of its subdirectories. */
  directories: {
    id: number;
    parentId: number | null;
    path: string;
    mtimeMs: number | null;
    fileCount: number;
    totalBytes: number;
    skippedNameCount: number;
  };
  files: {
    id: number;
    directoryId: number;
    name: string;
    type: FileType;
    size: number;
    mtime: number;
  };
  /** Values derived from a file's content, valid while it has this size and mtime. */
  fileAttributes: {
    fileId: number;
    name: AttributeName;
    size: number;
    mtime: number;
    value: string;
  };
}

export type IndexDatabase = Kysely<IndexTables>;

const FTS_DEFINITION =
  "fts5(text, content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1')";

const MIGRATIONS: Migrations = {
  "001-initial": [
    `CREATE TABLE scannedShares (
      path TEXT PRIMARY KEY,
      scannedAt INTEGER NOT NULL,
      fullyScannedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE directories (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      parentId INTEGER,
      path TEXT NOT NULL UNIQUE,
      mtimeMs REAL,
      fileCount INTEGER NOT NULL DEFAULT 0,
      totalBytes INTEGER NOT NULL DEFAULT 0,
      skippedNameCount INTEGER NOT NULL DEFAULT 0
    )`,
    "CREATE INDEX directoriesByParent ON directories (parentId)",
    `CREATE TABLE files (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      directoryId INTEGER NOT NULL,
      name TEXT NOT NULL,
      type TEXT NOT NULL,
      size INTEGER NOT NULL,
      mtime INTEGER NOT NULL
    )`,
    // Covers the filters and sort keys of a search that matches a directory's path.
    "CREATE INDEX filesByDirectory ON files (directoryId, type, size, mtime)",
    `CREATE TABLE fileAttributes (
      fileId INTEGER NOT NULL,
      name TEXT NOT NULL,
      size INTEGER NOT NULL,
      mtime INTEGER NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (fileId, name)
    ) WITHOUT ROWID`,
    "CREATE INDEX fileAttributesByName ON fileAttributes (name)",
    `CREATE VIRTUAL TABLE fileSearch USING ${FTS_DEFINITION}`,
    // Merging fewer, larger batches of segments shortens the first scan.
    "INSERT INTO fileSearch (fileSearch, rank) VALUES ('automerge', 64), ('crisismerge', 64)",
    `CREATE VIRTUAL TABLE directorySearch USING ${FTS_DEFINITION}`,
    "CREATE VIRTUAL TABLE fileSearchTokens USING fts5vocab(fileSearch, instance)",
    "CREATE VIRTUAL TABLE directorySearchTokens USING fts5vocab(directorySearch, instance)",
  ],
};

export function openIndexDatabase(dataDirectory: string): Promise<IndexDatabase> {
  return migrateDatabase(connectToIndex(dataDirectory), MIGRATIONS);
}
