import type { ProxyRoute } from "@homebay/mobile/modules/nas-proxy/src/types.ts";

/** Accepts a POST of a `ControlCall` and answers with a `ControlReply`. */
export const CALL_PATH = "/call";
/** Streams each `RouteFailure` as a server-sent event. */
export const FAILURES_PATH = "/failures";

export type ControlCall =
  | { method: "probeCertificate"; host: string; port: number }
  | { method: "setRoute"; route: ProxyRoute }
  | { method: "removeRoute"; token: string }
  | { method: "restartListeners" };

export type ControlReply<Result = unknown> =
  { result: Result } | { error: { message: string; code?: string } };
