import type { DsmClient } from "@homebay/dsm";
import {
  assertValidUploadName,
  listDirectory,
  lookUpEntries,
  type PathLookup,
} from "@homebay/dsm/file-station";
import { createFileNameAllocator } from "@homebay/shared";
import { groupBy, isEqual, partition, pick } from "es-toolkit";
import { withFailure } from "./errors.ts";
import {
  canOverwrite,
  type ConflictChoice,
  getRemotePath,
  isOnlyCopy,
  type Upload,
  withState,
} from "./transfer.ts";

function validateName(upload: Upload): Upload {
  try {
    assertValidUploadName(upload.name);
    return upload;
  } catch (error) {
    return withFailure(upload, error);
  }
}

function applyLookup(upload: Upload, lookup: PathLookup): Upload {
  // A write-only directory is unreadable. DSM still refuses to replace a file there.
  if (lookup.status !== "found") return withState(upload, "queued");
  const existingEntry = pick(lookup.entry, ["isDir", "sizeBytes", "mtime"]);
  return { ...withState(upload, "conflict"), existingEntry };
}

async function findConflicts(
  client: DsmClient,
  uploads: Upload[],
  nameOwners: Upload[],
): Promise<Upload[]> {
  const lookups = await lookUpEntries(client, uploads.map(getRemotePath));
  const claimedPaths = new Set(nameOwners.map(getRemotePath));
  return uploads.map((upload) => {
    const path = getRemotePath(upload);
    if (claimedPaths.has(path)) return { ...withState(upload, "conflict"), existingEntry: null };
    claimedPaths.add(path);
    return applyLookup(upload, lookups.get(path));
  });
}

async function assignFreeNames(
  client: DsmClient,
  uploads: Upload[],
  nameOwners: Upload[],
): Promise<Upload[]> {
  const renamedUploads = [];
  const uploadsByDirectory = groupBy(uploads, ({ directoryPath }) => directoryPath);
  for (const [path, directoryUploads] of Object.entries(uploadsByDirectory)) {
    const entries = await listDirectory(client, { path });
    const owners = nameOwners.filter(({ directoryPath }) => directoryPath === path);
    const allocateName = createFileNameAllocator([...entries, ...owners].map(({ name }) => name));
    for (const upload of directoryUploads) {
      const name = allocateName(upload.name);
      renamedUploads.push({ ...withState(upload, "queued"), name, conflictChoice: null });
    }
  }
  return renamedUploads;
}

/**
 * Returns each upload as queued, in conflict or failed. `checkedUploads` passed this step earlier
 * and are not on the NAS yet; no other upload gets a name that one of them may write to.
 */
export async function checkUploadNames(
  client: DsmClient,
  uploads: Upload[],
  checkedUploads: Upload[],
): Promise<Upload[]> {
  const nameOwners = checkedUploads.filter(
    (item) => item.state !== "conflict" || canOverwrite(item),
  );
  const [invalid, valid] = partition(uploads.map(validateName), ({ state }) => state === "failed");
  const [toRename, toCheck] = partition(valid, ({ conflictChoice }) => conflictChoice === "rename");
  const checked = await findConflicts(client, toCheck, nameOwners);
  const renamed = await assignFreeNames(client, toRename, [...nameOwners, ...checked]);
  return [...invalid, ...checked, ...renamed];
}

/**
 * An upload can wait for days after the choice to overwrite. Returns it as a new conflict when the
 * NAS now holds another file than the one that the user agreed to replace, and null otherwise.
 */
export async function findOverwriteConflict(
  client: DsmClient,
  upload: Upload,
  signal: AbortSignal,
): Promise<Upload | null> {
  if (upload.conflictChoice !== "overwrite") return null;
  const path = getRemotePath(upload);
  const checked = applyLookup(upload, (await lookUpEntries(client, [path], signal)).get(path));
  if (isEqual(checked.existingEntry, upload.existingEntry)) return null;
  return { ...checked, conflictChoice: null };
}

/** Neither a directory nor another upload is ever overwritten: the upload is renamed instead. */
export function applyConflictChoice(upload: Upload, choice: ConflictChoice): Upload {
  if (choice === "skip") return withState(upload, isOnlyCopy(upload) ? "cancelled" : "skipped");
  if (choice === "overwrite" && canOverwrite(upload)) {
    return { ...withState(upload, "queued"), conflictChoice: "overwrite" };
  }
  return { ...withState(upload, "checking"), conflictChoice: "rename" };
}
