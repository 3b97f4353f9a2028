/** Entry point of the bundle. The server runs in a worker, because only a worker takes heap limits. */
import { once } from "node:events";
import { runCompanionProcess } from "./companionProcess.ts";
import { startWorker } from "./startWorker.ts";

await runCompanionProcess((config) => {
  // An uncaught error in the worker ends the process, because nothing here listens for it.
  const worker = startWorker(import.meta.dirname, "serverWorker", config);

  async function closeWorker(): Promise<void> {
    worker.postMessage("close");
    await once(worker, "message");
  }
  return Promise.resolve({ close: closeWorker });
});
