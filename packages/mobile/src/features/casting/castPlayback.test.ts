import { CastPlayback } from "./castPlayback.ts";

/** Answers each poll with the next status, and repeats the last one. */
function playWithStatuses(statuses) {
  const getStatus = async () => ({
    mediaUrl: null,
    ...(statuses.length > 1 ? statuses.shift() : statuses[0]),
  });
  return new CastPlayback({
    connection: { async load() {}, getStatus },
    media: {},
    startSec: 0,
    pollIntervalMs: 0,
    signal: new AbortController().signal,
    onProgress() {},
  }).run();
}

test("a clip that only one poll sees playing finishes", async () => {
  const outcome = await playWithStatuses([
    { state: "playing", positionSec: 1, durationSec: 2 },
    { state: "stopped", positionSec: 0, durationSec: 2 },
  ]);

  expect(outcome).toBe("finished");
});

test("a video that buffers for 25 polls still plays", async () => {
  const outcome = await playWithStatuses([
    ...Array(25).fill({ state: "buffering", positionSec: 0, durationSec: 0 }),
    { state: "playing", positionSec: 1, durationSec: 60 },
    { state: "playing", positionSec: 59, durationSec: 60 },
    { state: "stopped", positionSec: 0, durationSec: 60 },
  ]);

  expect(outcome).toBe("finished");
});
