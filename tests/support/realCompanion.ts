import { readdirSync } from "node:fs";
import { startDevelopmentCompanion } from "@homebay/dev/companion/index.ts";
import { startFakeModel } from "@homebay/dev/fake-model/index.ts";
import type { Simulator } from "@homebay/dev/simulator/index.ts";

/** Starts the real companion on the simulator's files, with the scripted model provider. */
export async function startRealCompanion(simulator: Simulator) {
  const model = await startFakeModel();
  const companion = await startDevelopmentCompanion({
    simulator,
    modelEnvironment: model.environment,
  });
  return {
    url: companion.url,
    model,
    close: () => Promise.all([companion.close(), model.close()]),
  };
}

/** The sample clips on the simulator's disk, relative to /video/素材. */
export function listFootagePaths(simulator: Simulator) {
  return readdirSync(simulator.getLocalPath("/video/素材"), { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".mp4"))
    .sort();
}
