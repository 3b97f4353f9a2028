import { range } from "es-toolkit";
import type { Page } from "playwright-core";
import { clickTab, connectAndSignIn } from "./flows.ts";
import type { BrowserPhone } from "./session.ts";

const STEP_COUNT = 12;
const STEP_DURATION_SEC = 1 / 60;
const IDLE_FRAME_COUNT = 20;

type Point = [x: number, y: number];

export async function openPhotosTab(phone: BrowserPhone) {
  await connectAndSignIn(phone);
  await clickTab(phone.page, "媒体");
  await clickTab(phone.page, "照片");
}

/** Waits until the DOM stops changing. It counts frames, so it waits longer on a slow machine. */
export function waitForIdlePage(page: Page) {
  return page.evaluate(async (idleFrameCount) => {
    let remainingFrameCount = idleFrameCount;
    const observer = new MutationObserver(() => (remainingFrameCount = idleFrameCount));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (; remainingFrameCount > 0; remainingFrameCount -= 1) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/**
 * Moves one finger for each stroke, all at the same time. The events carry their own timestamps,
 * so the velocity does not depend on the machine's load.
 */
export async function moveFingers(page: Page, ...strokes: { from: Point; to: Point }[]) {
  const devTools = await page.context().newCDPSession(page);
  const startTimeSec = Date.now() / 1_000;
  const getTimestamp = (step: number) => startTimeSec + step * STEP_DURATION_SEC;
  for (const step of range(STEP_COUNT + 1)) {
    const touchPoints = strokes.map(({ from: [x, y], to: [endX, endY] }, id) => ({
      id,
      x: x + ((endX - x) * step) / STEP_COUNT,
      y: y + ((endY - y) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? "touchStart" : "touchMove";
    await devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints,
      timestamp: getTimestamp(step),
    });
  }
  await devTools.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp: getTimestamp(STEP_COUNT),
  });
  await devTools.detach();
  await waitForIdlePage(page);
}
