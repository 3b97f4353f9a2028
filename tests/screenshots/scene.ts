import type { Page } from "playwright-core";
import type { BrowserSession } from "../support/browser/session.ts";

/** What the default export of each file in `scenes/` receives. */
export interface SceneContext {
  openPhone: BrowserSession["openPhone"];
  /** Writes `<name>-light.png` and `<name>-dark.png`. */
  saveScreenshots(page: Page, name: string): Promise<void>;
}
