import type { DsmClient } from "@homebay/dsm";
import { listShares } from "@homebay/dsm/file-station";
import type { FastifyBaseLogger } from "fastify";
import type { Config } from "../config.ts";
import type { FileHasher } from "../file-index/fileHasher.ts";
import type { Indexer } from "../file-index/indexer.ts";
import type { Mounts } from "../file-index/mounts.ts";
import type { MediaTools } from "../media/mediaTools.ts";
import type { IndexDatabase } from "../repositories/indexDatabase.ts";
import type { StateDatabase } from "../repositories/stateDatabase.ts";
import type { AskReport } from "./askReport.ts";
import type { DiskWorkRunner } from "./diskWork.ts";
import { ShareMap } from "./shareMap.ts";
import { Visibility } from "./visibility.ts";

/** Lives as long as the process. */
export interface AppContext {
  config: Config;
  logger: FastifyBaseLogger;
  state: StateDatabase;
  index: IndexDatabase;
  indexer: Indexer;
  mounts: Mounts;
  hasher: FileHasher;
  diskWork: DiskWorkRunner;
  mediaTools: MediaTools;
}

export interface Caller {
  /** As DSM reported it for the sid. */
  account: string;
  /** The only holder of the sid. */
  client: DsmClient;
}

/** Lives as long as one request, or the ask or plan run that the request started. */
export interface RequestContext extends AppContext, Caller {
  shares: ShareMap;
  visibility: Visibility;
}

export interface AskContext extends RequestContext {
  conversationId: string;
  timeZone: string;
  signal: AbortSignal;
  /** Epoch milliseconds after which no tool starts slow work, leaving the model time to answer. */
  workDeadline: number;
  report: AskReport;
}

export async function createRequestContext(
  app: AppContext,
  caller: Caller,
  signal?: AbortSignal,
): Promise<RequestContext> {
  const shares = new ShareMap(await listShares(caller.client, signal));
  return { ...app, ...caller, shares, visibility: new Visibility(caller.client, shares, signal) };
}
