import { mkdirSync } from "node:fs";
import type { FastifyLoggerOptions } from "fastify";
import { Assistant } from "./assistant/assistant.ts";
import type { Config } from "./config.ts";
import { FileHasher } from "./file-index/fileHasher.ts";
import { Indexer } from "./file-index/indexer.ts";
import { Mounts } from "./file-index/mounts.ts";
import type { MediaTools } from "./media/mediaTools.ts";
import { NasConnector } from "./nas/connector.ts";
import { openIndexDatabase } from "./repositories/indexDatabase.ts";
import { openStateDatabase } from "./repositories/stateDatabase.ts";
import { createServer, registerRoutes } from "./routes/server.ts";
import type { AppContext } from "./services/context.ts";
import { DiskWorkRunner } from "./services/diskWork.ts";
import { PlanRunner } from "./services/plans/planRunner.ts";
import { finalizeInterruptedPlans } from "./services/plans/reconciliation.ts";
import { purgeDisallowedTags } from "./services/policies.ts";

/** Only DSM's reverse proxy, which terminates TLS, may connect. */
const LISTEN_HOST = "127.0.0.1";
const OWNER_ONLY_MODE = 0o700;

/** What an entry point provides. */
export interface Runtime {
  mediaTools: MediaTools;
  /** Holds the workers' entry points, whose location depends on how the code was built. */
  workerDirectory: string;
  /** Defaults to the standard output. */
  logStream?: FastifyLoggerOptions["stream"];
}

export interface Companion {
  url: string;
  indexer: Indexer;
  /** Aborts pending asks and finishes the current plan step. */
  close: () => Promise<void>;
}

async function createAppContext(
  config: Config,
  { mediaTools, workerDirectory }: Runtime,
  logger: AppContext["logger"],
): Promise<AppContext> {
  const { mountRoot, dataDirectory } = config;
  const mountOptions = { mountRoot, dataDirectory };
  mkdirSync(dataDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  const state = await openStateDatabase(dataDirectory);
  const index = await openIndexDatabase(dataDirectory);
  const mounts = new Mounts(mountOptions);
  const indexer = new Indexer({ index, mountOptions, workerDirectory, logger });
  const hasher = new FileHasher(index, mounts);
  const diskWork = new DiskWorkRunner();
  return { config, logger, state, index, indexer, mounts, hasher, diskWork, mediaTools };
}

export async function startCompanion(config: Config, runtime: Runtime): Promise<Companion> {
  const server = createServer({ level: config.logLevel, stream: runtime.logStream });
  const app = await createAppContext(config, runtime, server.log);
  const { state, index, indexer, hasher, diskWork } = app;
  // Completes what a killed process left undone.
  await finalizeInterruptedPlans(state);
  await purgeDisallowedTags(app);

  const connector = new NasConnector(config.nas);
  const assistant = new Assistant(app);
  const planRunner = new PlanRunner(app);
  await registerRoutes(server, { app, connector, assistant, planRunner });
  const url = await server.listen({ host: LISTEN_HOST, port: config.port });
  void indexer.refresh();

  async function closeCompanion(): Promise<void> {
    await Promise.all([server.close(), assistant.close(), planRunner.close()]);
    // A request that was in flight can have started more work.
    await Promise.all([assistant.close(), planRunner.close()]);
    await Promise.all([indexer.close(), hasher.close(), diskWork.close()]);
    connector.close();
    await Promise.all([state.destroy(), index.destroy()]);
  }
  return { url, indexer, close: closeCompanion };
}
