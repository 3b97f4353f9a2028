/** Screen tests load this file under jest-expo, so it must not import the companion itself. */
import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { Listener } from "../simulator/http/listener.ts";
import type { Simulator } from "../simulator/index.ts";
import { createReverseProxy } from "./reverseProxy.ts";

export interface DevelopmentCompanionOptions {
  /** Must serve HTTPS. */
  simulator: Simulator;
  /** Default: 0, which selects a free port. */
  port?: number;
  /** The `MODEL_*` and `VISION_*` variables. Other companion settings can be added. */
  modelEnvironment: Record<string, string | undefined>;
}

export interface DevelopmentCompanion {
  /** An HTTPS origin with the simulator's certificate. */
  url: string;
  /** Another start on the same simulator continues with the same plans and policies. */
  close: (signal?: "SIGTERM" | "SIGKILL") => Promise<void>;
}

function forkCompanion({ simulator, modelEnvironment }: DevelopmentCompanionOptions): ChildProcess {
  return fork(path.join(__dirname, "main.ts"), {
    cwd: __dirname,
    execArgv: ["--require", "tsx/cjs"],
    env: {
      NODE_ENV: "development",
      NAS_URL: `https://${simulator.host}:${simulator.port}`,
      NAS_CERT_SHA256: simulator.certificateSha256,
      MOUNT_ROOT: simulator.rootDirectory,
      DATA_DIRECTORY: path.join(simulator.rootDirectory, "companion-data"),
      PORT: "0",
      LOG_LEVEL: "warn",
      ...modelEnvironment,
    },
  });
}

function waitForUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", (code) =>
      reject(new Error(`The companion exited with code ${String(code)}`)),
    );
  });
}

/** Returns the `MODEL_*` and `VISION_*` variables, or null when no `MODEL_*` variable is set. */
export function readModelEnvironment(): DevelopmentCompanionOptions["modelEnvironment"] | null {
  const entries = Object.entries(process.env).filter(([name]) =>
    /^(MODEL|VISION)_(PROVIDER|BASE_URL|API_KEY|NAME)$/.test(name),
  );
  return entries.some(([name]) => name.startsWith("MODEL_")) ? Object.fromEntries(entries) : null;
}

/** Runs the real companion on the simulator's files, behind a stand-in for DSM's reverse proxy. */
export async function startDevelopmentCompanion(
  options: DevelopmentCompanionOptions,
): Promise<DevelopmentCompanion> {
  const { simulator, port = 0 } = options;
  const child = forkCompanion(options);
  const exit = once(child, "exit");
  const reverseProxy = createReverseProxy(await waitForUrl(child));
  const listener = new Listener(
    { host: simulator.host, port },
    simulator.certificate,
    reverseProxy,
  );

  async function closeCompanion(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    child.kill(signal);
    await Promise.all([exit, listener.stop()]);
  }

  try {
    await listener.start();
  } catch (error) {
    await closeCompanion();
    throw error;
  }
  return { url: `https://${simulator.host}:${listener.port}`, close: closeCompanion };
}
