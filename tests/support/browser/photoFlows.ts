import { range } from "es-toolkit";
import type { Page } from "playwright-core";
import { clickTab, connectAndSignIn } from "./flows.ts";
import type { BrowserPhone } from "./session.ts";

const STEP_COUNT = 12;
const STEP_DURATION_SEC = 1 / 60;

type Point = [x: number, y: number];

export async function openPhotosTab(phone: BrowserPhone, signInOptions = {}) {
  await connectAndSignIn(phone, signInOptions);
  await clickTab(phone.page, "媒体");
  await clickTab(phone.page, "照片");
}

/** Sends both taps in one task, so the gesture's timers cannot fire between them. */
export function doubleTap(page: Page, point: Point) {
  return page.evaluate(([clientX, clientY]) => {
    const target = document.elementFromPoint(clientX, clientY);
    // Pointer 1 is the mouse, which can be captured without being down.
    const pointer = { clientX, clientY, pointerId: 1, pointerType: "mouse", bubbles: true };
    for (const type of ["pointerdown", "pointerup", "pointerdown", "pointerup"]) {
      const buttons = type === "pointerdown" ? 1 : 0;
      target.dispatchEvent(new PointerEvent(type, { ...pointer, buttons }));
    }
  }, point);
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
}
