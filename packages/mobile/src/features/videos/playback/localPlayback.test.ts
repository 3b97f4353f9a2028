import { EventEmitter } from "node:events";
import { LocalPlayback } from "./localPlayback.ts";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Its sources take a second to open, and its player never becomes ready by itself. */
function createPlayback() {
  const events = new EventEmitter();
  const openUris = new Set();
  const player = {
    currentTime: 0,
    duration: 1_000,
    playing: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    /** Starts playback, as AVPlayer does. */
    set playbackRate(rate) {
      Object.assign(player, { rate, playing: true });
    },
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    replaceAsync: async (source) => Object.assign(player, { source }),
  };
  const playback = new LocalPlayback(player, {
    async openSource({ quality, scope }) {
      const uri = `${quality} on ${scope}`;
      openUris.add(uri);
      await new Promise((resolve) => setTimeout(resolve, 1_000));
      return { uri, offsetSec: 0, close: async () => openUris.delete(uri) };
    },
    onQualityFallback() {},
    onEnd() {},
  });
  playback.openVideo({ path: "/video/a.mp4", positionSec: 750, shouldPlay: true });

  async function finishLoading() {
    await jest.advanceTimersByTimeAsync(1_000);
    events.emit("sourceChange", { source: player.source });
    events.emit("statusChange", { status: "readyToPlay" });
  }
  return { playback, player, events, finishLoading, getOpenUris: () => [...openUris] };
}

test("a source that never loads fails after 30 seconds", async () => {
  const { playback } = createPlayback();

  await jest.advanceTimersByTimeAsync(31_000);

  expect(playback.store.getState()).toMatchObject({
    failure: { cause: "timeout" },
    positionSec: 750,
  });
});

test("a transcode that never starts falls back to Original", async () => {
  const { playback, getOpenUris } = createPlayback();

  playback.setQuality("720p");
  await jest.advanceTimersByTimeAsync(33_000);

  expect(getOpenUris()).toEqual(["original on loopback"]);
});

test("a source that opens after the Player has closed is closed too", async () => {
  const { playback, getOpenUris } = createPlayback();
  await jest.advanceTimersByTimeAsync(500);

  playback.closeSource();
  await jest.advanceTimersByTimeAsync(500);

  expect(getOpenUris()).toEqual([]);
});

test("late events of the previous source are ignored", async () => {
  const { playback, events } = createPlayback();
  await jest.advanceTimersByTimeAsync(1_000);

  events.emit("statusChange", { status: "error" });
  events.emit("playToEnd");

  expect(playback.store.getState()).toMatchObject({ failure: null, hasEnded: false });
});

test("an error directly before the source change fails the new source", async () => {
  const { playback, player, events } = createPlayback();
  await jest.advanceTimersByTimeAsync(1_000);

  events.emit("statusChange", { status: "error" });
  events.emit("sourceChange", { source: player.source });

  expect(playback.store.getState().failure).toEqual({ cause: "unplayable" });
});

test("the failed load of the previous source does not fail the new one", async () => {
  const { playback, player, events } = createPlayback();
  await jest.advanceTimersByTimeAsync(1_000);

  events.emit("statusChange", { status: "error" });
  events.emit("sourceChange", { source: { uri: "previous" } });
  events.emit("sourceChange", { source: player.source });

  expect(playback.store.getState().failure).toBeNull();
});

test("a seek that the player dropped while loading is repeated", async () => {
  const { player, events } = createPlayback();
  await jest.advanceTimersByTimeAsync(1_000);
  events.emit("sourceChange", { source: player.source });

  player.currentTime = 0;
  events.emit("statusChange", { status: "readyToPlay" });

  expect(player.currentTime).toBe(750);
});

test("a source that fails twice at one position is not opened a third time", async () => {
  const { playback, events, finishLoading } = createPlayback();

  await finishLoading();
  events.emit("statusChange", { status: "error" });
  await finishLoading();
  events.emit("statusChange", { status: "error" });

  expect(playback.store.getState().failure).toEqual({ cause: "interrupted" });
});

test("a rate change leaves a paused video paused", async () => {
  const { playback, player, finishLoading } = createPlayback();
  await finishLoading();
  playback.setPlaying(false);

  playback.setRate(1.5);

  expect(player).toMatchObject({ rate: 1.5, playing: false });
});

test("AirPlay moves the video to a LAN route", async () => {
  const { playback, finishLoading, getOpenUris } = createPlayback();
  await finishLoading();

  playback.handleAirPlayChange(true);
  await finishLoading();

  expect(getOpenUris()).toEqual(["original on lan"]);
});

test("the LAN route closes when AirPlay ends", async () => {
  const { playback, finishLoading, getOpenUris } = createPlayback();
  playback.handleAirPlayChange(true);
  await finishLoading();

  playback.handleAirPlayChange(false);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(getOpenUris()).toEqual(["original on loopback"]);
});
