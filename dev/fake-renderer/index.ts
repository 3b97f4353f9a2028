export { startFakeRenderer } from "./server.ts";
