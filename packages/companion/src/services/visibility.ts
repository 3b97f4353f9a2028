import type { DsmClient } from "@homebay/dsm";
import { type FileDetails, lookUpDetails, type PathLookup } from "@homebay/dsm/file-station";
import { splitPath } from "@homebay/shared";
import { chunk, groupBy, uniq } from "es-toolkit";
import { isCallFailure } from "../nas/failures.ts";
import type { IndexedFile } from "../repositories/files.ts";
import type { ShareMap } from "./shareMap.ts";

const PATHS_PER_CALL = 100;
const CONCURRENT_CALL_COUNT = 4;

type Verdict =
  | { status: "hidden" | "missing" }
  | { status: "visible"; isDir: boolean; size: number; mtime: number; permissions: string };

const HIDDEN: Verdict = { status: "hidden" };

function toVerdict(lookup: PathLookup<FileDetails>): Verdict {
  if (lookup.status !== "found")
    return lookup.status === "missing" ? { status: "missing" } : HIDDEN;
  const { isDir, sizeBytes, mtime, owner, posixMode, rights } = lookup.entry;
  if (!rights?.canRead || (isDir && !rights.canExecute)) return HIDDEN;
  return {
    status: "visible",
    isDir,
    size: sizeBytes,
    mtime: Date.parse(mtime) / 1000,
    permissions: [owner?.user, owner?.group, posixMode, rights.canWrite, rights.canDelete].join(),
  };
}

/**
 * The filter between the index, which holds every account's files, and each response or model
 * message. DSM decides: a path is visible when the caller can read it and can read and enter all
 * its ancestors. An instance remembers verdicts, so it must not outlive its request.
 */
export class Visibility {
  private readonly client: DsmClient;
  private readonly shares: ShareMap;
  private readonly signal: AbortSignal | undefined;
  /** Each about the entry alone, whatever its ancestors allow. */
  private readonly entryVerdicts = new Map<string, Verdict>();

  constructor(client: DsmClient, shares: ShareMap, signal?: AbortSignal) {
    this.client = client;
    this.shares = shares;
    this.signal = signal;
  }

  async findVisiblePaths(paths: readonly string[]): Promise<Set<string>> {
    await this.loadVerdicts(paths);
    return new Set(paths.filter((path) => this.getVerdict(path).status === "visible"));
  }

  /** Also passes a path that is absent from a visible directory, such as a plan's target. */
  async findAccessiblePaths(paths: readonly string[]): Promise<Set<string>> {
    await this.loadVerdicts(paths);
    return new Set(paths.filter((path) => this.getVerdict(path).status !== "hidden"));
  }

  async hasHiddenPath(paths: readonly string[]): Promise<boolean> {
    await this.loadVerdicts(paths);
    return paths.some((path) => this.getVerdict(path).status === "hidden");
  }

  /** Returns the visible files with their present size and mtime, which the index can lag. */
  async filterFiles(files: readonly IndexedFile[]): Promise<IndexedFile[]> {
    await this.loadVerdicts(files.map((file) => file.path));
    return files.flatMap((file) => {
      const verdict = this.getVerdict(file.path);
      if (verdict.status !== "visible" || verdict.isDir) return [];
      return { ...file, size: verdict.size, mtime: verdict.mtime };
    });
  }

  async isVisibleDirectory(path: string): Promise<boolean> {
    await this.loadVerdicts([path]);
    const verdict = this.getVerdict(path);
    return verdict.status === "visible" && verdict.isDir;
  }

  /**
   * Returns comparable text for the owner and permissions of a path that was already checked. A
   * directory that does not exist yet inherits those of its nearest ancestor.
   */
  getPermissions(path: string): string | undefined {
    return this.shares
      .listPathChain(path)
      .map((chainPath) => this.getVerdict(chainPath))
      .findLast((verdict) => verdict.status === "visible")?.permissions;
  }

  private getVerdict(path: string): Verdict {
    let verdict = HIDDEN;
    for (const chainPath of this.shares.listPathChain(path)) {
      verdict = this.entryVerdicts.get(chainPath) ?? HIDDEN;
      if (verdict.status !== "visible") break;
    }
    return verdict;
  }

  /** True once an ancestor is known to be hidden or missing, which decides for `path` too. */
  private hasUnavailableAncestor(path: string): boolean {
    return this.shares.listPathChain(path).some((chainPath) => {
      const status = this.entryVerdicts.get(chainPath)?.status;
      return status === "hidden" || status === "missing";
    });
  }

  /** Shallow paths go first, which saves most calls for the content of hidden directories. */
  private async loadVerdicts(paths: readonly string[]): Promise<void> {
    const unknownPaths = uniq(paths.flatMap((path) => this.shares.listPathChain(path))).filter(
      (path) => !this.entryVerdicts.has(path),
    );
    const pathsByDepth = groupBy(unknownPaths, (path) => splitPath(path).length);
    const batches = chunk(Object.values(pathsByDepth).flat(), PATHS_PER_CALL);
    const fetchBatches = async (): Promise<void> => {
      for (let batch = batches.shift(); batch; batch = batches.shift()) {
        await this.fetchBatch(batch.filter((path) => !this.hasUnavailableAncestor(path)));
      }
    };
    await Promise.all(Array.from({ length: CONCURRENT_CALL_COUNT }, fetchBatches));
  }

  private async fetchBatch(paths: string[]): Promise<void> {
    const nasPaths = new Map(paths.map((path) => [path, this.shares.toNasPath(path)]));
    try {
      const lookups = await lookUpDetails(this.client, [...nasPaths.values()], this.signal);
      for (const [path, nasPath] of nasPaths) {
        this.entryVerdicts.set(path, toVerdict(lookups.get(nasPath)));
      }
    } catch (error) {
      this.signal?.throwIfAborted();
      if (!isCallFailure(error)) throw error;
      for (const path of paths) this.entryVerdicts.set(path, HIDDEN);
    }
  }
}
