import { getFileType } from "@homebay/shared";
import type { Database, Statement } from "better-sqlite3";
import { chunk } from "es-toolkit/array";
import type {
  DirectoryListing,
  IndexedDirectory,
  ListedFile,
} from "../file-index/directoryListing.ts";
import { getDescendantRange } from "../file-index/paths.ts";
import { toIndexedText } from "../file-index/searchText.ts";

const ROWS_PER_INSERT = 50;

interface StoredFile extends ListedFile {
  id: number;
}

interface NewFile {
  directoryId: number;
  file: ListedFile;
}

/** Leaves out the volume and the owner of a home, which are not part of what a user searches. */
function toIndexedPath(directoryPath: string): string {
  return toIndexedText(directoryPath.replace(/^\/[^/]+(\/homes\/[^/]+)?/, ""));
}

function toFileColumns({ directoryId, file }: NewFile): unknown[] {
  return [directoryId, file.name, getFileType(file.name), file.size, file.mtime];
}

/**
 * The scanner's side of the index database. It reuses prepared statements, where Kysely would
 * compile one for each of a million rows.
 */
export class IndexWriter {
  private readonly database: Database;
  private readonly statements = new Map<string, Statement>();

  constructor(database: Database) {
    this.database = database.function("toIndexedText", toIndexedText);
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
    return this.transact(() => {
      const newFiles: NewFile[][] = [];
      const newDirectories: IndexedDirectory[][] = [];
      for (const listing of listings) {
        if (!this.updateDirectory(listing)) continue;
        newFiles.push(this.removeOutdatedFiles(listing));
        newDirectories.push(this.saveSubdirectories(listing));
      }
      this.addFiles(newFiles.flat());
      return newDirectories.flat();
    });
  }

  /** Returns false for a directory that its parent's listing has removed. */
  private updateDirectory({ id, mtimeMs, files, skippedNameCount }: DirectoryListing): boolean {
    const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
    const { changes } = this.prepare(
      `UPDATE directories SET mtimeMs = ?, fileCount = ?, totalBytes = ?, skippedNameCount = ?
       WHERE id = ?`,
    ).run(mtimeMs, files.length, totalBytes, skippedNameCount, id);
    return changes > 0;
  }

  /**
   * Returns the listed files that the index lacks afterwards. A changed file gets a new ID, which
   * drops everything cached about its content.
   */
  private removeOutdatedFiles({ id: directoryId, files }: DirectoryListing): NewFile[] {
    const newFiles = new Map(files.map((file) => [file.name, file]));
    for (const stored of this.listFiles(directoryId)) {
      const listed = newFiles.get(stored.name);
      if (listed?.size === stored.size && listed.mtime === stored.mtime) {
        newFiles.delete(stored.name);
      } else {
        this.removeFile(stored);
      }
    }
    return Array.from(newFiles.values(), (file) => ({ directoryId, file }));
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

  /** Inserts many rows with each statement, which takes a third less time. IDs only grow. */
  private addFiles(newFiles: NewFile[]): void {
    const previous = this.prepare("SELECT ifnull(max(id), 0) AS maxId FROM files").get();
    for (const rows of chunk(newFiles, ROWS_PER_INSERT)) {
      this.prepare(
        `INSERT INTO files (directoryId, name, type, size, mtime)
         VALUES ${rows.map(() => "(?, ?, ?, ?, ?)").join()}`,
      ).run(...rows.map(toFileColumns));
    }
    this.prepare(
      `INSERT INTO fileSearch (rowid, text)
       SELECT id, toIndexedText(name) FROM files WHERE id > :maxId`,
    ).run(previous);
  }

  private addDirectory(parentId: number | null, path: string): IndexedDirectory {
    const insert = this.prepare("INSERT INTO directories (parentId, path) VALUES (?, ?)");
    const id = Number(insert.run(parentId, path).lastInsertRowid);
    this.prepare("INSERT INTO directorySearch (rowid, text) VALUES (?, ?)").run(
      id,
      toIndexedPath(path),
    );
    return { id, path, mtimeMs: null };
  }

  private removeFile({ id, name }: StoredFile): void {
    this.prepare("DELETE FROM files WHERE id = ?").run(id);
    this.prepare("DELETE FROM fileAttributes WHERE fileId = ?").run(id);
    this.prepare("INSERT INTO fileSearch (fileSearch, rowid, text) VALUES ('delete', ?, ?)").run(
      BigInt(id),
      toIndexedText(name),
    );
  }

  private removeDirectoryTree(rootPath: string): void {
    for (const { id, path } of this.listDirectoryTree(rootPath)) {
      for (const file of this.listFiles(id)) this.removeFile(file);
      this.prepare("DELETE FROM directories WHERE id = ?").run(id);
      this.prepare(
        "INSERT INTO directorySearch (directorySearch, rowid, text) VALUES ('delete', ?, ?)",
      ).run(BigInt(id), toIndexedPath(path));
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
