import { createSpeedMeter } from "./speedMeter.ts";

jest.useFakeTimers();

test("the bytes that a resumed download starts with do not count as speed", () => {
  const measureSpeed = createSpeedMeter();
  measureSpeed(5_000_000);

  jest.advanceTimersByTime(2_000);

  expect(measureSpeed(5_002_000)).toBe(1_000);
});
