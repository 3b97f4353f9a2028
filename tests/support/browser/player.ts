import type { Page } from "playwright-core";
import { clickButton, clickTab } from "./flows.ts";

/** From any tab to the episodes of the sample show. */
export async function openSampleShow(page: Page) {
  await clickTab(page, "媒体");
  await page.getByRole("checkbox", { name: "电视节目" }).click();
  await clickButton(page, /^山海之间/);
}

/** Resolves with the position once a decoded picture is playing beyond `positionSec`. */
export async function waitForPlaybackBeyond(page: Page, positionSec: number) {
  const result = await page.waitForFunction((minimumSec) => {
    const video = document.querySelector("video");
    const isPlaying = video && !video.paused && !video.seeking && video.videoWidth > 0;
    return isPlaying && video.currentTime > minimumSec && video.currentTime;
  }, positionSec);
  return result.jsonValue();
}

/** Shows the controls first when they have hidden. */
export async function clickPlayerButton(page: Page, name: string) {
  const surface = page.getByRole("button", { name: "显示控制栏" });
  if (await surface.isVisible()) await surface.click();
  await clickButton(page, name);
}

export async function dragSeekBar(page: Page, fraction: number) {
  const { x, y, width, height } = await page.getByRole("slider").boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 5 });
  await page.mouse.up();
}
