export * from "./auth.ts";
export { DsmClient, encodeCredentials } from "./client.ts";
export type { DsmCredentials, DsmRequest } from "./client.ts";
export { type ApiCatalog, discoverApis, getInstalledPackages } from "./discovery.ts";
export * from "./errors.ts";
export { isReplyLost } from "./lostReply.ts";
export { REQUEST_TIMEOUT_MS, sendHttpRequest } from "./transport.ts";
