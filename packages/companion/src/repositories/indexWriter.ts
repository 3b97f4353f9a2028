import { getFileType } from "@homebay/shared";
import type { Database, Statement } from "better-sqlite3";
import type {
  DirectoryListing,
  IndexedDirectory,
  ListedFile,
} from "../file-index/directoryListing.ts";
import { getDescendantRange } from "../file-index/paths.ts";
import { toSearchTokens } from "../file-index/searchTokens.ts";

interface StoredFile extends ListedFile {
  id: number;
}

/** Leaves out the volume and the owner of a home, which are not part of what a user searches. */
function toPathTokens(directoryPath: string): string {
  return toSearchTokens(directoryPath.replace(/^\/[^/]+(\/homes\/[^/]+)?/, ""));
}

/**
 * The scanner's side of the index database. It reuses prepared statements, where Kysely would
 * compile one for each of a million rows.
 */
export class IndexWriter {
  private readonly database: Database;
  private readonly statements = new Map<string, Statement>();

  constructor(database: Database) {
    this.database = database;
  }

  /** Returns the directory and all below it, each after its parent. */
  listDirectoryTree(path: string): IndexedDirectory[] {
    return this.prepare<IndexedDirectory>(
      `SELECT id, path, mtimeMs FROM directories
       WHERE path = :path OR (path >= :start AND path < :end) ORDER BY id`,
    ).all({ path, ...getDescendantRange(path) });
  }

  addShare(path: string): void {
    if (this.listChildren(null).some((share) => share.path === path)) return;
    this.transact(() => this.addDirectory(null, path));
  }

  removeSharesExcept(sharePaths: string[]): void {
    this.transact(() => {
      for (const { path } of this.listChildren(null)) {
        if (sharePaths.includes(path)) continue;
        this.removeDirectoryTree(path);
        this.prepare("DELETE FROM scannedShares WHERE path = ?").run(path);
      }
    });
  }

  /** A share's first scan reads every directory, so it counts as a full scan. */
  markShareScanned(path: string, isFullScan: boolean): void {
    this.prepare(
      `INSERT INTO scannedShares (path, scannedAt, fullyScannedAt) VALUES (:path, :now, :now)
       ON CONFLICT DO UPDATE
       SET scannedAt = :now, fullyScannedAt = iif(:isFullScan, :now, fullyScannedAt)`,
    ).run({ path, now: Date.now(), isFullScan: Number(isFullScan) });
  }

  /** Returns the directories that are new to the index. */
  saveListings(listings: DirectoryListing[]): IndexedDirectory[] {
    return this.transact(() => listings.flatMap((listing) => this.saveListing(listing)));
  }

  private saveListing(listing: DirectoryListing): IndexedDirectory[] {
    const { id, mtimeMs, files, skippedNameCount } = listing;
    const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
    const update = this.prepare(
      `UPDATE directories SET mtimeMs = ?, fileCount = ?, totalBytes = ?, skippedNameCount = ?
       WHERE id = ?`,
    ).run(mtimeMs, files.length, totalBytes, skippedNameCount, id);
    // The parent's listing has removed this directory.
    if (update.changes === 0) return [];
    this.saveFiles(listing);
    return this.saveSubdirectories(listing);
  }

  /** A changed file gets a new ID, which drops everything cached about its content. */
  private saveFiles({ id: directoryId, files }: DirectoryListing): void {
    const newFiles = new Map(files.map((file) => [file.name, file]));
    for (const stored of this.listFiles(directoryId)) {
      const listed = newFiles.get(stored.name);
      if (listed?.size === stored.size && listed.mtime === stored.mtime) {
        newFiles.delete(stored.name);
      } else {
        this.removeFile(stored);
      }
    }
    for (const file of newFiles.values()) this.addFile(directoryId, file);
  }

  private saveSubdirectories({ id, subdirectoryPaths }: DirectoryListing): IndexedDirectory[] {
    const newPaths = new Set(subdirectoryPaths);
    for (const { path } of this.listChildren(id)) {
      if (!newPaths.delete(path)) this.removeDirectoryTree(path);
    }
    return Array.from(newPaths, (path) => this.addDirectory(id, path));
  }

  private listFiles(directoryId: number): StoredFile[] {
    return this.prepare<StoredFile>(
      "SELECT id, name, size, mtime FROM files WHERE directoryId = ?",
    ).all(directoryId);
  }

  private listChildren(parentId: number | null): IndexedDirectory[] {
    return this.prepare<IndexedDirectory>(
      "SELECT id, path, mtimeMs FROM directories WHERE parentId IS ?",
    ).all(parentId);
  }

  private addFile(directoryId: number, { name, size, mtime }: ListedFile): void {
    const { lastInsertRowid } = this.prepare(
      "INSERT INTO files (directoryId, name, type, size, mtime) VALUES (?, ?, ?, ?, ?)",
    ).run(directoryId, name, getFileType(name), size, mtime);
    this.prepare("INSERT INTO fileSearch (rowid, tokens) VALUES (?, ?)").run(
      lastInsertRowid,
      toSearchTokens(name),
    );
  }

  private addDirectory(parentId: number | null, path: string): IndexedDirectory {
    const insert = this.prepare("INSERT INTO directories (parentId, path) VALUES (?, ?)");
    const id = Number(insert.run(parentId, path).lastInsertRowid);
    this.prepare("INSERT INTO directorySearch (rowid, tokens) VALUES (?, ?)").run(
      id,
      toPathTokens(path),
    );
    return { id, path, mtimeMs: null };
  }

  private removeFile({ id, name }: StoredFile): void {
    this.prepare("DELETE FROM files WHERE id = ?").run(id);
    this.prepare("DELETE FROM fileAttributes WHERE fileId = ?").run(id);
    this.prepare("INSERT INTO fileSearch (fileSearch, rowid, tokens) VALUES ('delete', ?, ?)").run(
      BigInt(id),
      toSearchTokens(name),
    );
  }

  private removeDirectoryTree(rootPath: string): void {
    for (const { id, path } of this.listDirectoryTree(rootPath)) {
      for (const file of this.listFiles(id)) this.removeFile(file);
      this.prepare("DELETE FROM directories WHERE id = ?").run(id);
      this.prepare(
        "INSERT INTO directorySearch (directorySearch, rowid, tokens) VALUES ('delete', ?, ?)",
      ).run(BigInt(id), toPathTokens(path));
    }
  }

  private transact<Result>(write: () => Result): Result {
    return this.database.transaction(write).immediate();
  }

  private prepare<Row>(sql: string): Statement<unknown[], Row> {
    let statement = this.statements.get(sql);
    if (!statement) {
      statement = this.database.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement as Statement<unknown[], Row>;
  }
}
