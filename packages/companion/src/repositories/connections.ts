import { join } from "node:path";
import Sqlite, { type Database } from "better-sqlite3";

/** The scanner can hold the write lock for a long time when a large directory tree was deleted. */
const INDEX_BUSY_TIMEOUT_MS = 60_000;

/** The index can be rebuilt from the disks, so a power cut may cost it the last transactions. */
export function connectToIndex(dataDirectory: string): Database {
  const database = new Sqlite(join(dataDirectory, "index.db"), { timeout: INDEX_BUSY_TIMEOUT_MS });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = NORMAL");
  // A scan rewrites the same pages in each batch, so frequent checkpoints would copy them again.
  database.pragma("wal_autocheckpoint = 8000");
  return database;
}

/** Holds the plan journal and the transfer log, so each commit must reach the disk. */
export function connectToState(dataDirectory: string): Database {
  const database = new Sqlite(join(dataDirectory, "state.db"));
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  return database;
}
