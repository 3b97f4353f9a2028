import { CastPlayback } from "./castPlayback.ts";

/** Answers each poll with the next status, and repeats the last one. */
function playWithStatuses(statuses, sizeBytes = 1e6) {
  const getStatus = async () => ({
    mediaUrl: null,
    ...(statuses.length > 1 ? statuses.shift() : statuses[0]),
  });
  return new CastPlayback({
    connection: { async load() {}, getStatus },
    media: { sizeBytes },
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

test("a clip shorter than a second finishes", async () => {
  const outcome = await playWithStatuses([
    { state: "playing", positionSec: 0, durationSec: 0 },
    { state: "stopped", positionSec: 0, durationSec: 0 },
  ]);

  expect(outcome).toBe("finished");
});

test("a film that the receiver stops at once fails", async () => {
  const statuses = [
    { state: "playing", positionSec: 0, durationSec: 0 },
    { state: "stopped", positionSec: 0, durationSec: 0 },
  ];

  await expect(playWithStatuses(statuses, 1e9)).rejects.toMatchObject({ code: "start_timeout" });
});

test("a file that does not load fails although the previous clip's duration is reported", async () => {
  const statuses = [{ state: "playing", positionSec: 0, durationSec: 1 }];

  await expect(playWithStatuses(statuses)).rejects.toMatchObject({ code: "start_timeout" });
});

test("a video that buffers for 100 polls still plays", async () => {
  const outcome = await playWithStatuses([
    ...Array(100).fill({ state: "buffering", positionSec: 0, durationSec: 0 }),
    { state: "playing", positionSec: 1, durationSec: 60 },
    { state: "playing", positionSec: 59, durationSec: 60 },
    { state: "stopped", positionSec: 0, durationSec: 60 },
  ]);

  expect(outcome).toBe("finished");
});
