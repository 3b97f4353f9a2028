import { once } from "es-toolkit";
import type { Companion } from "./companion.ts";
import { type Config, ConfigError, loadConfig } from "./config.ts";

/** The databases name every account's files, so only their owner may read them. */
const OWNER_ONLY_UMASK = 0o077;

function loadConfigOrExit(): Config {
  try {
    return loadConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(`Invalid configuration:\n${error.message}`);
    return process.exit(1);
  }
}

/** Runs the companion as this process: configured by its environment and stopped by signals. */
export async function runCompanionProcess<Instance extends Pick<Companion, "close">>(
  startCompanion: (config: Config) => Promise<Instance>,
): Promise<Instance> {
  process.umask(OWNER_ONLY_UMASK);
  const companion = await startCompanion(loadConfigOrExit());
  const shutDown = once(() => void companion.close().then(() => process.exit(0)));
  process.on("SIGTERM", shutDown).on("SIGINT", shutDown);
  return companion;
}
