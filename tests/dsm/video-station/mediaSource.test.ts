import { readFileSync } from "node:fs";
import path from "node:path";
import { findVideoFile, getVideoCapabilities } from "@homebay/dsm/video-station";
import {
  openHlsSource,
  openOriginalSource,
} from "@homebay/mobile/src/features/videos/playback/mediaSource.ts";
import { retry } from "es-toolkit";
import { SAMPLE_HLS_DIRECTORY, startVideoStation } from "../../support/videoLibrary.ts";

const VIDEO_PATH = "/video/电影 #1.mkv";

function startWithVideo(durationSec = 20) {
  return startVideoStation([
    { nasPath: VIDEO_PATH, hlsDirectory: SAMPLE_HLS_DIRECTORY, durationSec },
  ]);
}

async function openTranscode(nas) {
  const file = await findVideoFile(nas.client, VIDEO_PATH);
  const source = { file, capabilities: await getVideoCapabilities(nas.client) };
  return openHlsSource(nas, { source, quality: "720p" }, "loopback");
}

const fetchText = async (url) => (await fetch(url)).text();
const getCloseCount = ({ simulator }) =>
  simulator.requests.filter(({ method }) => method === "close").length;

function overrideWithGrowingPlaylist({ simulator }) {
  return simulator.overrideResponse({ method: "stream" }, () => ({
    status: 200,
    body: "#EXTM3U\n#EXTINF:5,\n0.ts",
  }));
}

async function getFirstSegmentUrl({ uri }) {
  return new URL(/^[^#].*/m.exec(await fetchText(uri))[0], uri);
}

describe("openOriginalSource", () => {
  test("serves the file with its own MIME type", async () => {
    const { uri } = await openOriginalSource(await startWithVideo(), VIDEO_PATH, "loopback");

    const response = await fetch(uri);

    expect([response.headers.get("content-type"), await response.text()]).toEqual([
      "video/x-matroska",
      VIDEO_PATH,
    ]);
  });

  test("is blocked after a certificate change", async () => {
    const nas = await startWithVideo();
    const { uri } = await openOriginalSource(nas, VIDEO_PATH, "loopback");

    await nas.simulator.replaceCertificate();

    expect((await fetch(uri)).headers.get("x-proxy-error")).toBe("certificate_changed");
  });
});

describe("openHlsSource", () => {
  test("serves a playlist without the sid", async () => {
    const nas = await startWithVideo();

    const playlist = await fetchText((await openTranscode(nas)).uri);

    expect(playlist).toContain("#EXTINF");
    expect(playlist).not.toContain(nas.sid);
  });

  test("relays the segments", async () => {
    const response = await fetch(
      await getFirstSegmentUrl(await openTranscode(await startWithVideo())),
    );

    const expectedBytes = readFileSync(path.join(SAMPLE_HLS_DIRECTORY, "000.mpegts"));
    expect(Buffer.from(await response.arrayBuffer()).equals(expectedBytes)).toBe(true);
  });

  test("blocks segments after a certificate change", async () => {
    const nas = await startWithVideo();
    const segmentUrl = await getFirstSegmentUrl(await openTranscode(nas));

    await nas.simulator.replaceCertificate();

    expect((await fetch(segmentUrl)).headers.get("x-proxy-error")).toBe("certificate_changed");
  });

  test("offsets a playlist that starts in the middle of the video", async () => {
    const { offsetSec } = await openTranscode(await startWithVideo(620));

    expect(offsetSec).toBeCloseTo(600, 0);
  });

  test("follows a playlist that is still growing", async () => {
    const nas = await startWithVideo();
    const restorePlaylist = overrideWithGrowingPlaylist(nas);
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate"] });
    const { uri } = await openTranscode(nas);

    restorePlaylist();
    jest.advanceTimersByTime(3_000);
    jest.useRealTimers();

    await retry(async () => expect(await fetchText(uri)).toContain("#EXT-X-ENDLIST"), {
      retries: 200,
      delay: 20,
    });
  });

  test("takes the duration of a growing playlist from the file", async () => {
    const nas = await startWithVideo(620);
    overrideWithGrowingPlaylist(nas);

    const source = await openTranscode(nas);
    await source.close();

    expect(source).toMatchObject({ offsetSec: 0, durationSec: 620 });
  });

  test("closes the stream on the NAS with the source", async () => {
    const nas = await startWithVideo();

    await (await openTranscode(nas)).close();

    expect(getCloseCount(nas)).toBe(1);
  });

  test("closes the stream when its playlist fails to load", async () => {
    const nas = await startWithVideo();
    nas.simulator.overrideResponse({ method: "stream" }, () => ({ status: 500 }));

    await expect(openTranscode(nas)).rejects.toMatchObject({ code: "invalid_response" });

    expect(getCloseCount(nas)).toBe(1);
  });
});
