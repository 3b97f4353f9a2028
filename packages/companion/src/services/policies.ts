import { isFileStationManager } from "@homebay/dsm";
import type { FileType } from "@homebay/shared";
import {
  type DirectorySharePolicy,
  findNearestPolicy,
  MAX_POLICY_COUNT,
  type PolicyList,
} from "@homebay/shared/companion";
import { memoize, uniqBy } from "es-toolkit";
import { RequestError } from "../errors.ts";
import { deleteTags, listTaggedFiles } from "../repositories/fileAttributes.ts";
import { getPolicyList, replacePolicyList } from "../repositories/policies.ts";
import type { StateDatabase } from "../repositories/stateDatabase.ts";
import type { AppContext, RequestContext } from "./context.ts";

export type ContentPermission = (directoryPath: string, type: FileType) => boolean;

/** Returns a test of whether content may be sent, under the policies of this moment. */
export async function loadContentPermission(state: StateDatabase): Promise<ContentPermission> {
  const { items } = await getPolicyList(state);
  const findPolicy = memoize((directoryPath: string) => findNearestPolicy(items, directoryPath));
  return (directoryPath, type) => {
    const policy = findPolicy(directoryPath);
    if (!policy) return false;
    const flags: Partial<Record<FileType, boolean>> = {
      image: policy.images,
      document: policy.documents,
      video: policy.videos,
    };
    return flags[type] ?? false;
  };
}

/** Tags describe content, so they go when the permission to send that content goes. */
export async function purgeDisallowedTags({ state, index }: AppContext): Promise<void> {
  const isAllowed = await loadContentPermission(state);
  const fileIds = (await listTaggedFiles(index))
    .filter(({ directoryPath, type }) => !isAllowed(directoryPath, type))
    .map(({ fileId }) => fileId);
  await deleteTags(index, fileIds);
}

/** A policy on a deleted directory is listed too, so that it can be removed. */
function findAccessibleDirectories(
  { visibility }: RequestContext,
  policies: DirectorySharePolicy[],
): Promise<Set<string>> {
  return visibility.findAccessiblePaths(policies.map((policy) => policy.directoryPath));
}

export async function getPolicies(context: RequestContext): Promise<PolicyList> {
  const { state, shares } = context;
  const { revision, items } = await getPolicyList(state);
  const accessiblePaths = await findAccessibleDirectories(context, items);
  return {
    revision,
    items: items
      .filter(({ directoryPath }) => accessiblePaths.has(directoryPath))
      .map((policy) => ({ ...policy, directoryPath: shares.toNasPath(policy.directoryPath) })),
  };
}

async function resolvePolicy(
  { shares, visibility }: RequestContext,
  policy: DirectorySharePolicy,
  listedPaths: Set<string>,
): Promise<DirectorySharePolicy> {
  const path = shares.toRealPath(policy.directoryPath);
  if (!path || !(listedPaths.has(path) || (await visibility.isVisibleDirectory(path)))) {
    throw new RequestError("invalid_request", `No directory at ${policy.directoryPath}`);
  }
  return { ...policy, directoryPath: path };
}

export async function replacePolicies(
  context: RequestContext,
  { revision, items }: PolicyList,
): Promise<PolicyList> {
  if (!(await isFileStationManager(context.client))) {
    throw new RequestError("forbidden", "Only an administrator can change policies");
  }
  const staleError = new RequestError("invalid_state", `revision ${revision} is stale`);
  const current = await getPolicyList(context.state);
  if (current.revision !== revision) throw staleError;

  const listedPaths = await findAccessibleDirectories(context, current.items);
  const policies = current.items.filter(({ directoryPath }) => !listedPaths.has(directoryPath));
  for (const policy of items) policies.push(await resolvePolicy(context, policy, listedPaths));
  if (uniqBy(policies, (policy) => policy.directoryPath).length < policies.length) {
    throw new RequestError("invalid_request", "items holds two policies for one directory");
  }
  if (policies.length > MAX_POLICY_COUNT) {
    throw new RequestError("invalid_request", `More than ${MAX_POLICY_COUNT} policies in total`);
  }

  if (!(await replacePolicyList(context.state, { revision, items: policies }))) throw staleError;
  await purgeDisallowedTags(context);
  return getPolicies(context);
}
