import {
  getParentPath,
  isInRecycleBin,
  isWithinDirectory,
  joinPath,
  RECYCLE_BIN_NAME,
  ROOT_PATH,
  splitPath,
} from "@homebay/shared";
import { memoize } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { hasDsmErrorCode } from "../errors.ts";
import { assertListable } from "./directoryListing.ts";
import { lookUpDetails } from "./fileInfo.ts";
import { mapPathChunks } from "./pathChunks.ts";
import { assertRemovablePaths } from "./validation.ts";

/**
 * - `enabled`: DSM's Delete call recycles.
 * - `listable`: the setting is unreadable but a bin exists, so entries are moved into it.
 * - `permanent`: the bin is disabled, or the path is already inside it.
 * - `unconfirmed`: a delete may be permanent.
 */
export type RecycleBinState = "enabled" | "listable" | "permanent" | "unconfirmed";

const flagSchema = z.object({ enable_recycle_bin: z.boolean().optional() });
const shareFlagsSchema = z.object({ shares: z.array(flagSchema.extend({ name: z.string() })) });

async function readHomeFlag(client: DsmClient): Promise<boolean | undefined> {
  const request = { api: "SYNO.Core.User.Home", version: 1, method: "get" };
  return (await client.sendReadRequest(request, flagSchema)).enable_recycle_bin;
}

async function readShareFlag(client: DsmClient, shareName: string): Promise<boolean | undefined> {
  const parameters = { shareType: "all", additional: ["recyclebin"] };
  const request = { api: "SYNO.Core.Share", version: 1, method: "list", parameters };
  const { shares } = await client.sendReadRequest(request, shareFlagsSchema);
  const share = shares.find(({ name }) => name.toLowerCase() === shareName.toLowerCase());
  return share?.enable_recycle_bin;
}

/** Returns undefined when DSM does not tell. Only an administrator may call it. */
async function readRecycleFlag(client: DsmClient, shareName: string): Promise<boolean | undefined> {
  try {
    if (shareName === "home") return await readHomeFlag(client);
    const shareFlag = await readShareFlag(client, shareName);
    if (shareName.toLowerCase() !== "homes") return shareFlag;
    // Two settings cover the directories in `homes`, and which one DSM applies is not known.
    return shareFlag === (await readHomeFlag(client)) ? shareFlag : undefined;
  } catch (error) {
    const isUnreadable = hasDsmErrorCode(
      error,
      "api_missing",
      "invalid_parameter",
      "invalid_response",
      "permission_denied",
      "unknown",
    );
    if (isUnreadable) return undefined;
    throw error;
  }
}

async function getShareState(
  client: DsmClient,
  shareName: string,
  isAdmin: boolean,
): Promise<RecycleBinState> {
  const isEnabled = isAdmin ? await readRecycleFlag(client, shareName) : undefined;
  if (isEnabled !== undefined) return isEnabled ? "enabled" : "permanent";
  try {
    await assertListable(client, joinPath(ROOT_PATH, shareName, RECYCLE_BIN_NAME));
    return "listable";
  } catch (error) {
    if (hasDsmErrorCode(error, "not_found", "permission_denied")) return "unconfirmed";
    throw error;
  }
}

/** Returns the mount points among `paths` and their ancestors, below their shares. */
async function findMountPoints(client: DsmClient, paths: string[]): Promise<string[]> {
  const candidatePaths = new Set<string>();
  for (const path of paths) {
    let candidatePath = path;
    while (!candidatePaths.has(candidatePath) && getParentPath(candidatePath) !== ROOT_PATH) {
      candidatePaths.add(candidatePath);
      candidatePath = getParentPath(candidatePath);
    }
  }
  const lookups = await lookUpDetails(client, [...candidatePaths]);
  return [...candidatePaths].filter((path) => {
    const lookup = lookups.get(path);
    return lookup.status === "found" && lookup.entry.isMountPoint;
  });
}

async function getPathStates(
  client: DsmClient,
  paths: string[],
  isAdmin: boolean,
): Promise<Map<string, RecycleBinState>> {
  const stateByPath = new Map<string, RecycleBinState>();
  const getCachedState = memoize((shareName: string) => getShareState(client, shareName, isAdmin));
  for (const path of paths) {
    const [shareName = ""] = splitPath(path);
    stateByPath.set(path, isInRecycleBin(path) ? "permanent" : await getCachedState(shareName));
  }

  // The bin of a share does not cover another server's files that are mounted inside it.
  const enabledPaths = paths.filter((path) => stateByPath.get(path) === "enabled");
  const mountPoints = await findMountPoints(client, enabledPaths);
  for (const path of enabledPaths) {
    const isMounted = mountPoints.some((mountPoint) => isWithinDirectory(path, mountPoint));
    if (isMounted) stateByPath.set(path, "unconfirmed");
  }
  return stateByPath;
}

/** Groups `paths` by what removing them would do now. Nothing is cached between calls. */
export async function groupByRecycleBinState(
  client: DsmClient,
  paths: readonly string[],
  isAdmin: boolean,
): Promise<Record<RecycleBinState, string[]>> {
  await assertRemovablePaths(paths);
  const groups: Record<RecycleBinState, string[]> = {
    enabled: [],
    listable: [],
    permanent: [],
    unconfirmed: [],
  };
  await mapPathChunks(paths, async (chunkPaths) => {
    const stateByPath = await getPathStates(client, chunkPaths, isAdmin);
    stateByPath.forEach((state, path) => groups[state].push(path));
  });
  return groups;
}
