export { createFailure, createSuccess } from "./http/response.ts";
export { type Simulator, startSimulator } from "./simulator.ts";
export { DEFAULT_SHARES } from "./volume/shares.ts";
