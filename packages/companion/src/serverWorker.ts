/** Entry point of the worker thread that runs the server. */
import { parentPort, workerData } from "node:worker_threads";
import { startCompanion } from "./companion.ts";
import type { Config } from "./config.ts";
import { systemMediaTools } from "./media/mediaTools.ts";

const companion = await startCompanion(workerData as Config, {
  mediaTools: systemMediaTools,
  workerDirectory: import.meta.dirname,
});

parentPort?.once(
  "message",
  () => void companion.close().then(() => parentPort?.postMessage("closed")),
);
