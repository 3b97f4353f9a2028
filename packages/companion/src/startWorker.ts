import { join } from "node:path";
import { Worker } from "node:worker_threads";

/** With its default limits, V8 lets garbage grow close to the container's memory limit. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };

export function startWorker(
  workerDirectory: string,
  name: "serverWorker" | "indexWorker" | "listingWorker",
  workerData: unknown,
): Worker {
  return new Worker(join(workerDirectory, `${name}.js`), {
    workerData,
    resourceLimits: HEAP_LIMITS,
    execArgv: [],
  });
}
