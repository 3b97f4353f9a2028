import { startFakeRenderer } from "@homebay/dev/fake-renderer/index.ts";
import { resolveDlnaReceivers } from "@homebay/mobile/src/features/casting/dlna/discovery.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { startNasRelay } from "../support/nasRelay.ts";
import { writeVideoFiles } from "../support/videoLibrary.ts";
import { waitUntil } from "../support/waitUntil.ts";
import { startCast } from "./startCast.ts";

/** The TV and the polling both run this many times faster than real time. */
const SPEED = 20;
const FIRST_PATH = "/video/第1集.mp4";
const SECOND_PATH = "/video/第2集.mkv";
const MARKUP_PATH = `/video/猫 & <鼠> "1".mp4`;

let nas;

beforeAll(async () => {
  nas = await startNasRelay();
  writeVideoFiles(nas.simulator, [FIRST_PATH, SECOND_PATH, MARKUP_PATH]);
});
afterAll(() => nas.close());

async function startRenderer(options) {
  const renderer = await startFakeRenderer({ speed: SPEED, durationSec: 3_000, ...options });
  registerCleanup(() => renderer.close());
  return renderer;
}

async function castToRenderer(rendererOptions = {}, castOptions = {}) {
  const renderer = await startRenderer(rendererOptions);
  const [receiver] = await resolveDlnaReceivers([renderer.ssdpReply], nas.openRendererRoute);
  const cast = await startCast({
    nas,
    receiver,
    paths: [FIRST_PATH],
    pollIntervalMs: 1_000 / SPEED,
    ...castOptions,
  });
  registerCleanup(() => cast.session.stop());
  await waitUntil(() => cast.progress.state === "playing" || cast.end);
  return { cast, renderer, transport: renderer.transport };
}

const canFetch = (url) =>
  fetch(url).then(
    (response) => response.ok,
    () => false,
  );

describe.each(["generic", "xiaomi", "samsung", "lg"])("a %s renderer", (brand) => {
  test("starts at the resume position", async () => {
    const { transport } = await castToRenderer({ brand }, { startSec: 750 });

    expect(transport.positionSec).toBeGreaterThanOrEqual(750);
  });

  test("plays the next video after the end", async () => {
    const { cast, transport } = await castToRenderer(
      { brand },
      { paths: [FIRST_PATH, SECOND_PATH] },
    );

    await cast.session.seek(2_995);
    await waitUntil(
      () => cast.end || (cast.progress.path === SECOND_PATH && cast.progress.state === "playing"),
    );

    expect(transport).toMatchObject({ title: "第2集", state: "PLAYING" });
  });

  test("switches to another video while playing", async () => {
    const { cast, transport } = await castToRenderer(
      { brand },
      { paths: [FIRST_PATH, SECOND_PATH] },
    );

    cast.session.playVideo({ file: cast.files[1], startSec: 0 });
    await waitUntil(() => cast.end || cast.progress.state === "playing");

    expect(transport).toMatchObject({ title: "第2集", state: "PLAYING" });
  });

  test("takes a seek and a pause that are sent together", async () => {
    const { cast, transport } = await castToRenderer({ brand });

    await Promise.all([cast.session.setPlaying(false), cast.session.seek(600)]);

    expect(transport).toMatchObject({ state: "PAUSED_PLAYBACK", positionSec: 600 });
  });
});

describe("discovery", () => {
  test("a device that does not answer hides no other", async () => {
    const [silent, responsive] = [
      await startRenderer(),
      await startRenderer({ name: "卧室 & 电视" }),
    ];
    await silent.close();

    const receivers = await resolveDlnaReceivers(
      [silent.ssdpReply, responsive.ssdpReply],
      nas.openRendererRoute,
    );

    expect(receivers.map((receiver) => receiver.name)).toEqual(["卧室 & 电视"]);
  });
});

describe("the title", () => {
  test("stays text when it contains markup characters", async () => {
    const { transport } = await castToRenderer({}, { paths: [MARKUP_PATH] });

    expect(transport.title).toBe(`猫 & <鼠> "1"`);
  });

  test("is replaced for a Samsung TV that refuses it", async () => {
    const { transport } = await castToRenderer({ brand: "samsung" }, { paths: [MARKUP_PATH] });

    expect(transport).toMatchObject({ title: "Video", state: "PLAYING" });
  });
});

describe("the media URL", () => {
  test("holds only a token and the extension", async () => {
    const { transport } = await castToRenderer();

    expect(transport.mediaUrl).toMatch(/^http:\/\/[\d.]+:\d+\/[\da-f]{32}\/media\.mp4$/);
  });

  test("gives no access to the NAS API", async () => {
    const { transport } = await castToRenderer();

    expect(await canFetch(new URL("webapi/query.cgi", transport.mediaUrl))).toBe(false);
  });

  test("is revoked when the cast stops", async () => {
    const { cast, transport } = await castToRenderer();

    await cast.session.stop();

    expect([transport.state, await canFetch(transport.mediaUrl)]).toEqual(["STOPPED", false]);
  });

  test("is revoked when another video starts", async () => {
    const { cast, transport } = await castToRenderer({}, { paths: [FIRST_PATH, SECOND_PATH] });
    const firstUrl = transport.mediaUrl;

    cast.session.playVideo({ file: cast.files[1], startSec: 0 });
    await waitUntil(() => transport.mediaUrl !== firstUrl);

    expect(await canFetch(firstUrl)).toBe(false);
  });
});

describe("progress", () => {
  test("never falls below the resume position while the TV starts from 0", async () => {
    const { cast } = await castToRenderer({}, { startSec: 750 });

    expect(Math.min(...cast.reportedProgress.map((progress) => progress.positionSec))).toBe(750);
  });

  test("continues from the start on a TV that cannot seek", async () => {
    const { cast } = await castToRenderer({ canSeek: false }, { startSec: 750 });

    expect(cast).toMatchObject({ hasSeekFailed: true, progress: { state: "playing" } });
  });

  test("counts a TV that reports no position as playing", async () => {
    const { cast } = await castToRenderer({ reportsPosition: false });

    expect(cast.progress).toMatchObject({ state: "playing", durationSec: 0 });
  });
});

describe("the cast ends", () => {
  test("as finished after the last video", async () => {
    const { cast } = await castToRenderer();

    await cast.session.seek(2_995);
    await waitUntil(() => cast.end);

    expect(cast.end).toEqual({ reason: "finished" });
  });

  test("without auto-next when the TV's remote stops the video", async () => {
    const { cast, transport } = await castToRenderer({}, { paths: [FIRST_PATH, SECOND_PATH] });

    await transport.runAction("Stop");
    await waitUntil(() => cast.end);

    expect([cast.end.reason, transport.title]).toEqual(["interrupted", "第1集"]);
  });

  test("without stopping the TV when another phone takes it over", async () => {
    const { cast, transport } = await castToRenderer();

    transport.mediaUrl = "http://192.0.2.8/other.mp4";
    await waitUntil(() => cast.end);
    await cast.session.stop();

    expect(transport.state).toBe("PLAYING");
  });

  test("with a timeout when the TV reports playing but received no video", async () => {
    registerCleanup(
      nas.simulator.overrideResponse({ method: "download" }, () => ({ status: 404 })),
    );

    const { cast } = await castToRenderer();

    expect(cast.end).toMatchObject({ reason: "failed", error: { code: "start_timeout" } });
  });

  test("as unreachable when the TV is switched off", async () => {
    const { cast, renderer } = await castToRenderer();

    await renderer.close();
    await waitUntil(() => cast.end);

    expect(cast.end).toMatchObject({ reason: "failed", error: { code: "unreachable" } });
  });
});
