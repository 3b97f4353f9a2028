import type { NasProxy, RouteFailure } from "@homebay/mobile/modules/nas-proxy/src/types.ts";

import {
  CALL_PATH,
  type ControlCall,
  type ControlReply,
  FAILURES_PATH,
} from "./controlProtocol.ts";

/** The preview's `NasProxy`: a client of the control server at `controlUrl`. Runs in a browser. */
export function createBrowserProxy(controlUrl: string): NasProxy {
  // Shared by all listeners, because a browser opens at most six connections to one origin.
  let failureEvents: EventSource | undefined;

  async function sendCall<Result>(call: ControlCall): Promise<Result> {
    const response = await fetch(controlUrl + CALL_PATH, {
      method: "POST",
      body: JSON.stringify(call),
    });
    const reply = (await response.json()) as ControlReply<Result>;
    if ("error" in reply) {
      throw Object.assign(new Error(reply.error.message), { code: reply.error.code });
    }
    return reply.result;
  }

  return {
    probeCertificate: (host, port) => sendCall({ method: "probeCertificate", host, port }),
    setRoute: (route) => sendCall({ method: "setRoute", route }),
    removeRoute: (token) => sendCall({ method: "removeRoute", token }),
    restartListeners: () => sendCall({ method: "restartListeners" }),
    addFailureListener(listener) {
      const subscription = new AbortController();
      failureEvents ??= new EventSource(controlUrl + FAILURES_PATH);
      failureEvents.addEventListener(
        "message",
        (event: MessageEvent<string>) => listener(JSON.parse(event.data) as RouteFailure),
        { signal: subscription.signal },
      );
      return { remove: () => subscription.abort() };
    },
  };
}
