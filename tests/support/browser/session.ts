import { startPreview } from "@homebay/dev/launcher/preview.ts";
import { startSimulator } from "@homebay/dev/simulator/index.ts";
import { chromium } from "playwright-core";
import { findFreePort, findProgram } from "../host.ts";

/** The first request makes Metro build the bundle. */
const BUNDLE_TIMEOUT_MS = 400_000;
const ACTION_TIMEOUT_MS = 20_000;

/** Starts the browser preview and Chromium. `close` also stops every phone and simulator. */
export async function startBrowserSession({ width = 390, height = 844 } = {}) {
  const executablePath = process.env.CHROMIUM_PATH ?? findProgram("chromium");
  const preview = await startPreview({ port: await findFreePort(), isQuiet: true });
  const browser = await chromium.launch({
    executablePath,
    args: ["--disable-quic", "--autoplay-policy=no-user-gesture-required"],
  });
  const simulators = [];

  /** A fresh installation of the app, and a simulator with the sample files. */
  async function openPhone(simulatorOptions = {}) {
    const simulator = await startSimulator({ withSamples: true, ...simulatorOptions });
    simulators.push(simulator);
    const page = await browser.newPage({
      baseURL: preview.url,
      viewport: { width, height },
      deviceScaleFactor: 2,
      locale: "zh-CN",
      timezoneId: "Asia/Shanghai",
    });
    const pageErrors: string[] = [];
    const requestUrls: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(String(error.stack)));
    page.on("request", (request) => requestUrls.push(request.url()));
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await page.goto("/", { timeout: BUNDLE_TIMEOUT_MS });
    return { page, simulator, pageErrors, requestUrls };
  }

  async function closeSession() {
    await browser.close();
    await Promise.all([preview, ...simulators].map((server) => server.close()));
  }

  return { openPhone, close: closeSession };
}

export type BrowserSession = Awaited<ReturnType<typeof startBrowserSession>>;
export type BrowserPhone = Awaited<ReturnType<BrowserSession["openPhone"]>>;
