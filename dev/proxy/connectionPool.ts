import { Agent, type ClientRequestArgs } from "node:http";
import type { Duplex } from "node:stream";
import { callbackify } from "node:util";

import type { Upstream } from "@homebay/mobile/modules/nas-proxy/src/types.ts";

import type { UpstreamConnector } from "./upstreamConnector.ts";

const MAX_IDLE_CONNECTIONS = 6;

export interface ConnectionPool {
  /** Returns the keep-alive agent for this host, port and trust policy. */
  getAgent(upstream: Upstream): Agent;
  close(): void;
}

export function createConnectionPool(
  connector: UpstreamConnector,
  idleTimeoutMs: number,
): ConnectionPool {
  const agents = new Map<string, Agent>();

  function createAgent(upstream: Upstream): Agent {
    const agent = new Agent({
      keepAlive: true,
      maxFreeSockets: MAX_IDLE_CONNECTIONS,
      timeout: idleTimeoutMs,
    });
    const connect = callbackify(() => connector.connect(upstream));
    return Object.assign(agent, {
      createConnection: (
        _options: ClientRequestArgs,
        callback: (error: Error | null, socket: Duplex) => void,
      ) => connect(callback),
    });
  }

  return {
    getAgent(upstream) {
      const { host, port, trust } = upstream;
      const key = [host, port, trust.mode === "pinned" ? trust.sha256 : trust.mode].join(" ");
      const agent = agents.get(key) ?? createAgent(upstream);
      agents.set(key, agent);
      return agent;
    },
    close() {
      for (const agent of agents.values()) agent.destroy();
    },
  };
}
