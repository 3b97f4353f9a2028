/** The child process of `startDevelopmentCompanion`. It sends its URL to the parent. */
import { runCompanionProcess, startCompanion } from "@homebay/companion";
import { developmentRuntime } from "./runtime.ts";

// The parent can end without closing this process.
process.on("disconnect", () => process.kill(process.pid, "SIGTERM"));

void runCompanionProcess((config) => startCompanion(config, developmentRuntime)).then(({ url }) =>
  process.send?.(url),
);
