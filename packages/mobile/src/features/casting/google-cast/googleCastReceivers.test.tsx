import { DeviceEventEmitter, NativeModules } from "react-native";

const TV = {
  deviceId: "tv",
  friendlyName: "客厅",
  ipAddress: "/192.0.2.7",
  capabilities: ["VideoOut"],
};
const SPEAKER = { ...TV, deviceId: "speaker", capabilities: ["AudioOut"] };
const EMITTER_METHODS = { addListener() {}, removeListeners() {} };

// The library's own JavaScript runs; only its native modules are replaced.
const sdk = { startEvent: "started", mediaStatus: null };
NativeModules.RNGCDiscoveryManager = { getDevices: async () => [TV, SPEAKER] };
NativeModules.RNGCSessionManager = {
  ...EMITTER_METHODS,
  SESSION_STARTED: "started",
  SESSION_START_FAILED: "failed",
  getCurrentCastSession: async () => null,
  async startSession() {
    setTimeout(() => DeviceEventEmitter.emit(sdk.startEvent, { session: { id: "1" } }));
    return true;
  },
};
NativeModules.RNGCRemoteMediaClient = {
  async loadMedia({ mediaInfo }) {
    sdk.mediaStatus = {
      playerState: "playing",
      streamPosition: 0,
      mediaInfo: { ...mediaInfo, streamDuration: 60 },
    };
  },
  getMediaStatus: async () => sdk.mediaStatus,
  getStreamPosition: async () => 12,
};
const { listGoogleCastReceivers } = jest.requireActual("./googleCastReceivers.ts");

beforeEach(() => Object.assign(sdk, { startEvent: "started", mediaStatus: null }));

async function loadVideo() {
  const [receiver] = await listGoogleCastReceivers();
  const connection = await receiver.connect();
  await connection.load({
    url: "http://192.0.2.1/token/media.mp4",
    title: "a",
    mimeType: "video/mp4",
  });
  return connection;
}

test("lists devices with a screen only", async () => {
  expect(await listGoogleCastReceivers()).toMatchObject([{ name: "客厅", address: "192.0.2.7" }]);
});

test("reports the running position of a loaded video", async () => {
  const connection = await loadVideo();

  expect(await connection.getStatus()).toEqual({
    state: "playing",
    positionSec: 12,
    durationSec: 60,
    mediaUrl: "http://192.0.2.1/token/media.mp4",
  });
});

test("reports a finished video as stopped at its end", async () => {
  const connection = await loadVideo();

  Object.assign(sdk.mediaStatus, { playerState: "idle", idleReason: "finished" });

  expect(await connection.getStatus()).toMatchObject({ state: "stopped", positionSec: 60 });
});

test("a session that fails to start is unreachable", async () => {
  sdk.startEvent = "failed";

  await expect(loadVideo()).rejects.toMatchObject({ code: "unreachable" });
});
