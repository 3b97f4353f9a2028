import { isFileStationManager } from "@homebay/dsm";
import { COMPANION_API_VERSION, type Health, type HealthDetails } from "@homebay/shared/companion";
import { partition } from "es-toolkit";
import { getIndexTotals } from "../repositories/directories.ts";
import type { AppContext, RequestContext } from "./context.ts";

export async function getHealth({ indexer }: AppContext): Promise<Health> {
  const { isComplete } = await indexer.getStatus();
  return { apiVersion: COMPANION_API_VERSION, state: isComplete ? "ready" : "indexing" };
}

export async function getHealthDetails(context: RequestContext): Promise<HealthDetails> {
  const { config, index, indexer, client, shares } = context;
  const { indexedAt, getPathState } = await indexer.getStatus();
  const [unmounted, mounted] = partition(
    shares.all,
    (share) => getPathState(share.realPath) === "unmounted",
  );
  const indexed = mounted.filter((share) => getPathState(share.realPath) === "indexed");
  const totals = (await isFileStationManager(client))
    ? await getIndexTotals(index)
    : { fileCount: null, skippedNameCount: null };
  return {
    index: { indexedShareCount: indexed.length, shareCount: mounted.length, indexedAt, ...totals },
    unmountedShares: unmounted.map((share) => share.name).sort(),
    provider: { host: new URL(config.model.baseUrl).host, modelName: config.model.name },
    supportsVision: config.visionModel !== null,
  };
}
