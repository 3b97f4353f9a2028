import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { Option, program } from "commander";
import type { Page } from "playwright-core";
import {
  type BrowserPhone,
  type BrowserSession,
  startBrowserSession,
} from "../support/browser/session.ts";

const SCENE_DIRECTORY = path.join(__dirname, "scenes");
const SCENE_NAMES = readdirSync(SCENE_DIRECTORY).map((name) => path.basename(name, ".ts"));
const ANIMATION_DELAY_MS = 500;

async function runScene(sceneName: string, session: BrowserSession, outputDirectory: string) {
  const phones: BrowserPhone[] = [];

  async function openPhone(simulatorOptions) {
    phones.push(await session.openPhone(simulatorOptions));
    return phones.at(-1);
  }

  async function saveScreenshots(page: Page, name: string) {
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
    }
    console.log(name);
  }

  try {
    await createRequire(__filename)(path.join(SCENE_DIRECTORY, `${sceneName}.ts`)).default({
      openPhone,
      saveScreenshots,
    });
  } catch (error) {
    await phones
      .at(-1)
      ?.page.screenshot({ path: path.join(outputDirectory, `failed-${sceneName}.png`) });
    console.error(`Scene ${sceneName} failed:`, error);
    process.exitCode = 1;
  }
  for (const pageError of phones.flatMap(({ pageErrors }) => pageErrors)) {
    console.error(`Uncaught error in scene ${sceneName}: ${pageError}`);
    process.exitCode = 1;
  }
  await Promise.all(phones.map(({ page }) => page.close()));
}

async function saveAllScreenshots(directory: string, options: { scene?: string[]; width: number }) {
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? ".", directory);
  const session = await startBrowserSession({ width: options.width });
  try {
    for (const sceneName of options.scene ?? SCENE_NAMES)
      await runScene(sceneName, session, outputDirectory);
  } finally {
    await session.close();
  }
}

void program
  .name("npm run screenshots --")
  .description("Saves every screen of the browser preview, in light and dark.")
  .argument("<directory>", "output directory")
  .addOption(new Option("--scene <names...>", "run only these scenes").choices(SCENE_NAMES))
  .option("--width <points>", "screen width", Number, 390)
  .action(saveAllScreenshots)
  .parseAsync();
