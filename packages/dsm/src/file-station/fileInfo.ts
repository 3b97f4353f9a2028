import type { FileEntry } from "@homebay/shared";
import { chunk, flatMapAsync, uniq } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { DsmError, hasDsmErrorCode } from "../errors.ts";
import { hasErrorNumber } from "../refusal.ts";
import {
  type AccessRights,
  aclSchema,
  additionalSchema,
  ENTRY_FIELDS,
  fileEntrySchema,
  LIST_API,
  rawEntrySchema,
  toFileEntry,
} from "./entry.ts";
import { createFileError } from "./fileErrors.ts";
import { assertValidPath } from "./validation.ts";

const PATHS_PER_REQUEST = 100;
const SINGLE_PATH_CONCURRENCY = 4;

export type PathLookup<Entry = FileEntry> =
  | { status: "found"; entry: Entry }
  /** `unreadable` leaves open whether the path exists. */
  | { status: "missing" | "unreadable"; error: DsmError };

export interface FileDetails extends FileEntry {
  /** Path on the NAS, such as `/volume1/photo/a.jpg`. */
  realPath: string | null;
  owner: { user: string; group: string } | null;
  /** The octal digits as a decimal number, such as 755. */
  posixMode: number | null;
  rights: AccessRights | null;
  /** True for a directory where a remote share or a disc image is mounted. */
  isMountPoint: boolean;
}

const fileDetailsSchema = rawEntrySchema
  .extend({
    additional: additionalSchema
      .extend({
        real_path: z.string().optional(),
        mount_point_type: z.string().optional(),
        owner: z.object({ user: z.string(), group: z.string() }).optional(),
        perm: z.object({ posix: z.number().optional(), acl: aclSchema.optional() }).optional(),
      })
      .default({}),
  })
  .transform((rawEntry): FileDetails => {
    const { real_path: realPath = null, owner = null, perm } = rawEntry.additional;
    const permissions = { posixMode: perm?.posix ?? null, rights: perm?.acl ?? null };
    const isMountPoint = Boolean(rawEntry.additional.mount_point_type);
    return { ...toFileEntry(rawEntry), realPath, owner, ...permissions, isMountPoint };
  });

const failedEntrySchema = z.object({ path: z.string(), code: z.number() });

interface InfoFormat<Entry> {
  fields: string[];
  schema: z.ZodType<{ files: (z.infer<typeof failedEntrySchema> | Entry)[] }>;
}

const ENTRY_FORMAT: InfoFormat<FileEntry> = {
  fields: ENTRY_FIELDS,
  schema: z.object({ files: z.array(z.union([failedEntrySchema, fileEntrySchema])) }),
};

const DETAILS_FORMAT: InfoFormat<FileDetails> = {
  fields: [...ENTRY_FIELDS, "real_path", "owner", "perm", "mount_point_type"],
  schema: z.object({ files: z.array(z.union([failedEntrySchema, fileDetailsSchema])) }),
};

function toFailedLookup(error: DsmError): PathLookup<never> {
  return { status: error.code === "not_found" ? "missing" : "unreadable", error };
}

/** The answers for a set of paths. */
export class PathLookups<Entry = FileEntry> {
  private readonly lookupByPath: Map<string, PathLookup<Entry>>;

  constructor(lookups: [string, PathLookup<Entry>][]) {
    this.lookupByPath = new Map(lookups);
  }

  /** A path that DSM left out of its response is `unreadable`, never `missing`. */
  get(path: string): PathLookup<Entry> {
    return (
      this.lookupByPath.get(path) ??
      toFailedLookup(new DsmError("invalid_response", `${LIST_API.api} getinfo omitted a path`))
    );
  }
}

async function lookUpBatch<Entry extends FileEntry>(
  client: DsmClient,
  paths: string[],
  format: InfoFormat<Entry>,
  signal?: AbortSignal,
): Promise<[string, PathLookup<Entry>][]> {
  try {
    const parameters = { path: paths, additional: format.fields };
    const request = { ...LIST_API, method: "getinfo", parameters, signal };
    const { files } = await client.sendReadRequest(request, format.schema);
    return files.map((file) => [
      file.path,
      "code" in file
        ? toFailedLookup(createFileError(LIST_API.api, file.code))
        : { status: "found", entry: file },
    ]);
  } catch (error) {
    // DSM can fail the whole call because of one path, without naming it.
    const isPathError = hasDsmErrorCode(
      error,
      "illegal_name",
      "name_too_long",
      "not_found",
      "permission_denied",
    );
    if (!hasErrorNumber(error) || !isPathError) throw error;
    if (paths.length === 1) return paths.map((path) => [path, toFailedLookup(error)]);
    return flatMapAsync(paths, (path) => lookUpBatch(client, [path], format, signal), {
      concurrency: SINGLE_PATH_CONCURRENCY,
    });
  }
}

async function lookUpInBatches<Entry extends FileEntry>(
  client: DsmClient,
  paths: readonly string[],
  format: InfoFormat<Entry>,
  signal?: AbortSignal,
): Promise<PathLookups<Entry>> {
  paths.forEach(assertValidPath);
  const lookups = [];
  for (const batch of chunk(uniq(paths), PATHS_PER_REQUEST)) {
    lookups.push(...(await lookUpBatch(client, batch, format, signal)));
  }
  return new PathLookups(lookups);
}

/** Tells which of `paths` exist. */
export function lookUpEntries(
  client: DsmClient,
  paths: readonly string[],
  signal?: AbortSignal,
): Promise<PathLookups> {
  return lookUpInBatches(client, paths, ENTRY_FORMAT, signal);
}

/** Like `lookUpEntries`, with the real path, the owner and the account's rights. */
export function lookUpDetails(
  client: DsmClient,
  paths: readonly string[],
  signal?: AbortSignal,
): Promise<PathLookups<FileDetails>> {
  return lookUpInBatches(client, paths, DETAILS_FORMAT, signal);
}

function requireEntry<Entry>(lookup: PathLookup<Entry>): Entry {
  if (lookup.status !== "found") throw lookup.error;
  return lookup.entry;
}

/** Throws `not_found` for a missing path. */
export async function getFileEntry(
  client: DsmClient,
  path: string,
  signal?: AbortSignal,
): Promise<FileEntry> {
  return requireEntry((await lookUpEntries(client, [path], signal)).get(path));
}

/** Throws `not_found` for a missing path. */
export async function getFileDetails(
  client: DsmClient,
  path: string,
  signal?: AbortSignal,
): Promise<FileDetails> {
  return requireEntry((await lookUpDetails(client, [path], signal)).get(path));
}
