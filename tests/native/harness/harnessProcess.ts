import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { createInterface } from "node:readline";

import type { ProxyRoute } from "@homebay/mobile/modules/nas-proxy/src/types.ts";

import type { ProxyUnderTest } from "../../proxy/contract/proxyUnderTest.ts";
import { type Command, REPOSITORY_ROOT } from "./compilation.ts";

export interface NativeProxy extends ProxyUnderTest {
  /** Closes the listening sockets without telling the core, as a suspension does on iOS. */
  invalidateListeners(): Promise<void>;
  /** For a method that only one harness has. */
  callMethod(method: string, ...methodArguments: string[]): Promise<unknown>;
}

/**
 * Drives a compiled core in a child process. Each input line is `<id> <method> <argument>...` in
 * percent-encoded words. Each output line is JSON: `{ id, result }`, `{ id, error, code }`, or a
 * `RouteFailure`, which has no `id`.
 */
export function startHarnessProcess(
  [program, ...programArguments]: Command,
  encodeRoute: (route: ProxyRoute) => string[],
): NativeProxy {
  const child = spawn(program, programArguments, {
    cwd: REPOSITORY_ROOT,
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exit = once(child, "close").then(([code, signal]) => [
    { error: `${program} exited with ${code ?? signal}` },
  ]);
  const messages = new EventEmitter();
  createInterface(child.stdout).on("line", (line) => {
    const message = JSON.parse(line);
    messages.emit(message.id ?? "failure", message);
  });

  async function callMethod(method: string, ...methodArguments: (string | number)[]) {
    const id = randomUUID();
    child.stdin.write(`${[id, method, ...methodArguments].map(encodeURIComponent).join(" ")}\n`);
    const [reply] = await Promise.race([once(messages, id), exit]);
    if (reply.error) throw Object.assign(new Error(reply.error), { code: reply.code });
    return reply.result;
  }

  return {
    callMethod,
    probeCertificate: (host, port) => callMethod("probeCertificate", host, port),
    setRoute: (route) => callMethod("setRoute", ...encodeRoute(route)),
    removeRoute: (token) => callMethod("removeRoute", token),
    restartListeners: () => callMethod("restartListeners"),
    addFailureListener(listener) {
      messages.on("failure", listener);
      return { remove: () => messages.off("failure", listener) };
    },
    searchSsdp: ({ host, port, timeoutMs, datagrams }) =>
      callMethod("searchSsdp", host, port, timeoutMs, ...datagrams),
    invalidateListeners: () => callMethod("invalidateListeners"),
    countResources: () => callMethod("countResources"),
    async close() {
      child.stdin.end();
      await exit;
    },
  };
}
