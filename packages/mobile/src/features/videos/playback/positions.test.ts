import { range } from "es-toolkit";
import { insertPosition, PositionRecorder } from "./positions.ts";

const createProgress = (positionSec, path = "/video/a.mp4") => ({
  path,
  positionSec,
  durationSec: 1_000,
});

describe("insertPosition", () => {
  test.each([
    [949, { positionSec: 949, isWatched: false }],
    [950, { positionSec: 0, isWatched: true }],
    [1, { positionSec: 0, isWatched: false }],
  ])("stores %d of 1000 s as %j", (positionSec, expectedPosition) => {
    expect(insertPosition([], createProgress(positionSec))).toMatchObject([expectedPosition]);
  });

  test("keeps a video watched when it is only opened again", () => {
    const [position] = insertPosition(insertPosition([], createProgress(1_000)), createProgress(0));

    expect(position.isWatched).toBe(true);
  });

  test("moves a video that is watched again to the front", () => {
    const positions = ["/a", "/b", "/a"].reduce(
      (list, path) => insertPosition(list, createProgress(9, path)),
      [],
    );

    expect(positions.map((position) => position.path)).toEqual(["/a", "/b"]);
  });

  test("keeps a poster that was stored earlier", () => {
    const poster = { itemId: 1, itemType: "movie", revision: "1" };

    const [position] = insertPosition(
      insertPosition([], createProgress(9), poster),
      createProgress(20),
    );

    expect(position.poster).toBe(poster);
  });

  test("keeps 500 videos", () => {
    const positions = range(500).map((index) => createProgress(9, `/${index}`));

    expect(insertPosition(positions, createProgress(9)).at(-1).path).toBe("/498");
  });
});

describe("PositionRecorder", () => {
  let savedPositions;
  let recorder;

  beforeEach(() => {
    jest.useFakeTimers();
    savedPositions = [];
    recorder = new PositionRecorder(({ positionSec }) => savedPositions.push(positionSec));
  });
  afterEach(() => jest.useRealTimers());

  test("saves every 10 seconds while playing", () => {
    for (const positionSec of range(25)) {
      recorder.recordProgress(createProgress(positionSec), true);
      jest.advanceTimersByTime(1_000);
    }

    expect(savedPositions).toEqual([10, 20]);
  });

  test("saves once on pause", () => {
    recorder.recordProgress(createProgress(4), false);
    recorder.recordProgress(createProgress(4), false);

    expect(savedPositions).toEqual([4]);
  });

  test("saves a video when the next one starts to load", () => {
    recorder.recordProgress(createProgress(4), true);
    recorder.recordProgress({ path: "/video/b.mp4", positionSec: 0, durationSec: 0 }, true);

    expect(savedPositions).toEqual([4]);
  });

  test("saves nothing for a video that never loaded", () => {
    recorder.recordProgress({ ...createProgress(0), durationSec: 0 }, false);
    recorder.flush();

    expect(savedPositions).toEqual([]);
  });
});
