import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { startFakeRenderer } from "../fake-renderer/index.ts";
import { startProxyControlServer } from "../proxy/index.ts";

const POLL_INTERVAL_MS = 200;
/** Without all three, Expo's CLI contacts its own servers or downloads developer tools. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

interface PreviewOptions {
  port: number;
  /** Hides Metro's progress. Its errors still print. */
  isQuiet?: boolean;
}

export interface Preview {
  url: string;
  close(): Promise<void>;
}

async function waitUntilServing(url: string, metro: ChildProcess): Promise<void> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro exited before it served ${url}`);
}

/** Serves the dev entry to a browser, with a Node proxy in place of the native one and a fake TV. */
export async function startPreview({ port, isQuiet = false }: PreviewOptions): Promise<Preview> {
  const url = `http://localhost:${port}`;
  const proxy = await startProxyControlServer({
    port: 0,
    allowedOrigins: [url, `http://127.0.0.1:${port}`],
  });
  const renderer = await startFakeRenderer();
  const expoArguments = [
    require.resolve("expo/bin/cli"),
    "start",
    "--localhost",
    "--port",
    String(port),
  ];
  const metro = spawn(process.execPath, ["--dns-result-order=ipv4first", ...expoArguments], {
    cwd: path.dirname(__dirname),
    env: {
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      EXPO_PUBLIC_SSDP_REPLIES: JSON.stringify([renderer.ssdpReply]),
      EXPO_PUBLIC_PROXY_CONTROL_URL: proxy.url,
    },
    stdio: ["ignore", isQuiet ? "ignore" : "inherit", "inherit"],
  });
  const metroExit = once(metro, "exit");

  async function closePreview(): Promise<void> {
    metro.kill();
    await Promise.all([metroExit, proxy.close(), renderer.close()]);
  }

  try {
    await waitUntilServing(url, metro);
    return { url, close: closePreview };
  } catch (error) {
    await closePreview();
    throw error;
  }
}
