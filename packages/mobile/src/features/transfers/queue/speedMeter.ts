const SAMPLE_INTERVAL_MS = 1_000;

/** Returns a function that turns a growing byte count into bytes per second. */
export function createSpeedMeter(): (bytesDone: number) => number {
  let sample: { timeMs: number; bytesDone: number } | undefined;
  let speedBps = 0;

  return (bytesDone) => {
    const timeMs = performance.now();
    // The first count is only a starting point: a resumed download does not begin at zero.
    sample ??= { timeMs, bytesDone };
    const elapsedMs = timeMs - sample.timeMs;
    if (elapsedMs >= SAMPLE_INTERVAL_MS) {
      speedBps = ((bytesDone - sample.bytesDone) / elapsedMs) * 1_000;
      sample = { timeMs, bytesDone };
    }
    return speedBps;
  };
}
