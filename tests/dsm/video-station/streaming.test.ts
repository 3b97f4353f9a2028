import { createHash } from "node:crypto";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import {
  closeStream,
  fetchPlaylist,
  findVideoFile,
  getPlaylistTarget,
  getStreamQualities,
  getVideoCapabilities,
  openStream,
} from "@homebay/dsm/video-station";
import { SAMPLE_HLS_DIRECTORY, startVideoStation } from "../../support/videoLibrary.ts";

const DTS_TRACK = { codec: "dts", language: "eng" };
const OPEN_CALL = { api: "SYNO.VideoStation2.Streaming", method: "open" };
/** A stream id starts with the MD5 of the real path. */
const PATH_DIGEST = createHash("md5").update("/volume1/video/b.mkv").digest("hex");

/** The neighbours' item ids and file ids overlap with those of the video under test. */
async function startWithVideo(video = {}, support = {}) {
  const videos = [
    { nasPath: "/video/a.mkv" },
    { nasPath: "/video/b.mkv", ...video },
    { nasPath: "/video/c.mkv" },
  ];
  const nas = await startVideoStation(
    videos.map((entry) => ({ hlsDirectory: SAMPLE_HLS_DIRECTORY, ...entry })),
    support,
  );
  const file = await findVideoFile(nas.client, "/video/b.mkv");
  return { ...nas, source: { file, capabilities: await getVideoCapabilities(nas.client) } };
}

describe("getStreamQualities", () => {
  test.each([
    ["transcodes", {}, {}, ["1080p", "720p"]],
    ["only remuxes", {}, { canTranscode: false }, ["1080p"]],
    ["only remuxes, for HEVC", { videoCodec: "hevc" }, { canTranscode: false }, []],
    ["only remuxes, for 4K", { width: 3_840, height: 2_160 }, { canTranscode: false }, []],
    ["converts nothing", {}, { canTranscode: false, canRemux: false }, []],
  ])("on a NAS that %s", async (_, video, support, expectedQualities) => {
    const { source } = await startWithVideo(video, support);

    expect(getStreamQualities(source)).toEqual(expectedQualities);
  });
});

describe("openStream", () => {
  test("opens a silent video whose track list has no data", async () => {
    const { client, simulator, source } = await startWithVideo({ audioTracks: [] });
    simulator.overrideResponse({ api: "SYNO.VideoStation.AudioTrack" }, () => createSuccess());

    expect(await openStream(client, source, "720p")).toMatchObject({ format: "hls" });
  });

  test("streams the requested file although its ids overlap with other videos", async () => {
    const { client, source } = await startWithVideo();

    const stream = await openStream(client, source, "720p");

    expect(stream.id).toContain(PATH_DIGEST);
  });

  test("looks the file up again when its id is no longer known", async () => {
    const { client, source } = await startWithVideo();

    const stream = await openStream(
      client,
      { ...source, file: { ...source.file, id: 99 } },
      "720p",
    );

    expect(stream.id).toContain(PATH_DIGEST);
  });

  test("copies H.264 video for 1080p", async () => {
    const { client, source } = await startWithVideo();

    expect(await openStream(client, source, "1080p")).toMatchObject({ format: "hls_remux" });
  });

  test.each([
    ["DTS and AC3 audio", [DTS_TRACK, { codec: "ac3", language: "chi" }]],
    ["no audio", []],
  ])("opens a video with %s", async (_, audioTracks) => {
    const { client, source } = await startWithVideo({ audioTracks });

    expect(await openStream(client, source, "720p")).toMatchObject({ format: "hls" });
  });

  test("names the codec when the only audio track is DTS", async () => {
    const { client, source } = await startWithVideo({ audioTracks: [DTS_TRACK] });

    await expect(openStream(client, source, "720p")).rejects.toMatchObject({
      refusal: { reason: "audio_codec", codec: "dts" },
    });
  });

  test("tries the next profile when one is refused", async () => {
    const { client, simulator, source } = await startWithVideo();
    simulator.overrideResponse(OPEN_CALL, ({ parameters }, runRealHandler) =>
      parameters.hls.includes("hd_medium") ? createFailure(120) : runRealHandler(),
    );

    expect(await openStream(client, source, "720p")).toMatchObject({ format: "hls" });
  });

  test("reports a missing permission as such", async () => {
    const { client, simulator, source } = await startWithVideo();
    simulator.overrideResponse(OPEN_CALL, () => createFailure(105));

    await expect(openStream(client, source, "720p")).rejects.toMatchObject({
      code: "permission_denied",
    });
  });

  test("reports the number of an unlisted refusal", async () => {
    const { client, simulator, source } = await startWithVideo();
    simulator.overrideResponse(OPEN_CALL, () => createFailure(1_234));

    await expect(openStream(client, source, "720p")).rejects.toMatchObject({
      refusal: { reason: "other", errorNumber: 1_234 },
    });
  });
});

describe("fetchPlaylist", () => {
  test("rejects the error page of a closed stream", async () => {
    const { client, source } = await startWithVideo();
    const stream = await openStream(client, source, "720p");

    await closeStream(client, stream);

    await expect(fetchPlaylist(client, getPlaylistTarget(client, stream))).rejects.toMatchObject({
      code: "invalid_response",
    });
  });

  test("recognizes an expired session", async () => {
    const { client, simulator, source } = await startWithVideo();
    const stream = await openStream(client, source, "720p");

    simulator.expireSessions();

    await expect(fetchPlaylist(client, getPlaylistTarget(client, stream))).rejects.toMatchObject({
      code: "session_expired",
    });
  });
});
