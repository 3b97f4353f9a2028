/** Entry point of the bundle, which has `indexWorker.js` beside it. */
import { Worker } from "node:worker_threads";
import { runCompanionProcess } from "./companionProcess.ts";
import { systemMediaTools } from "./media/mediaTools.ts";

await runCompanionProcess({
  mediaTools: systemMediaTools,
  createIndexWorker: (options) => new Worker(new URL("indexWorker.js", import.meta.url), options),
});
