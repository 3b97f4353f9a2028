export { type Runtime, startCompanion } from "./companion.ts";
export { runCompanionProcess } from "./companionProcess.ts";
export { loadConfig } from "./config.ts";
export { UnreadableFileError } from "./errors.ts";
export type { MediaTools } from "./media/mediaTools.ts";
