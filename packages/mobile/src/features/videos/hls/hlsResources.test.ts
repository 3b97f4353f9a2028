import fc from "fast-check";
import { createHlsLoader, ROOT_PLAYLIST_NAME } from "./hlsResources.ts";

const ROOT_TARGET = "/webapi/VideoStation/vtestreaming.cgi?method=stream&id=abc";
const SID = "SECRET.sid-0123";

function createMediaPlaylist(uris, { lineEnd = "\n", isComplete = true } = {}) {
  const segmentLines = uris.flatMap((uri) => ["#EXTINF:5.000,", uri]);
  return ["#EXTM3U", ...segmentLines, isComplete ? "#EXT-X-ENDLIST" : ""].join(lineEnd);
}

function loadPlaylist(text) {
  return createHlsLoader(ROOT_TARGET, async () => text)();
}

function getSegmentTargets({ resources }, playlistName = ROOT_PLAYLIST_NAME) {
  return resources[playlistName].body
    .split("\n")
    .filter((line) => line !== "" && !line.startsWith("#"))
    .map((name) => resources[name].target);
}

test.each([
  ["an absolute URL", "https://nas:5001/webapi/a.cgi?n=1", "/webapi/a.cgi?n=1"],
  ["a URL of another host", "http://192.0.2.9/a.ts", "/a.ts"],
  ["a URL without a scheme", "//nas/a.ts", "/a.ts"],
  ["an absolute path", "/webapi/a.cgi?n=1", "/webapi/a.cgi?n=1"],
  ["a relative path", "a.cgi?n=1", "/webapi/VideoStation/a.cgi?n=1"],
  ["a parent path", "../entry.cgi?n=1", "/webapi/entry.cgi?n=1"],
  ["a bare query", "?n=1", "/webapi/VideoStation/vtestreaming.cgi?n=1"],
  ["credentials", `/a.cgi?_sid=${SID}&n=1&SynoToken=t`, "/a.cgi?n=1"],
  ["unescaped text", "/a.cgi?name=第 1%20集", "/a.cgi?name=%E7%AC%AC%201%20%E9%9B%86"],
])("a segment with %s resolves to a target on the NAS", async (_, uri, expectedTarget) => {
  const result = await loadPlaylist(createMediaPlaylist([uri]));

  expect(getSegmentTargets(result)).toEqual([expectedTarget]);
});

test("a URI attribute is rewritten like a segment", async () => {
  const { resources } = await loadPlaylist(
    `#EXTM3U\n#EXT-X-KEY:METHOD=AES-128,URI="/key?_sid=${SID}"`,
  );

  expect(resources[ROOT_PLAYLIST_NAME].body).toContain('#EXT-X-KEY:METHOD=AES-128,URI="1.ts"');
  expect(resources["1.ts"]).toEqual({ target: "/key" });
});

test("the variants of a master playlist are fetched and rewritten", async () => {
  const playlists = {
    [ROOT_TARGET]: `#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\n/hls/low.m3u8?_sid=${SID}`,
    "/hls/low.m3u8": createMediaPlaylist(["0.ts", "1.ts"]),
  };

  const result = await createHlsLoader(ROOT_TARGET, async (target) => playlists[target])();

  expect(getSegmentTargets(result, "1.m3u8")).toEqual(["/hls/0.ts", "/hls/1.ts"]);
  expect(result).toMatchObject({ durationSec: 10, isComplete: true });
});

test("an endless chain of master playlists is refused", async () => {
  const load = createHlsLoader(
    ROOT_TARGET,
    async (target) => `#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\n${target}x`,
  );

  await expect(load()).rejects.toThrow("more than 16 playlists");
});

test("a playlist without an end tag is incomplete", async () => {
  const result = await loadPlaylist(createMediaPlaylist(["/a"], { isComplete: false }));

  expect(result.isComplete).toBe(false);
});

test("a segment keeps its name when the playlist is loaded again", async () => {
  const playlists = [createMediaPlaylist(["/a", "/b"]), createMediaPlaylist(["/b", "/c"])];
  const load = createHlsLoader(ROOT_TARGET, async () => playlists.shift());

  const [first, second] = [await load(), await load()];

  expect([first.resources["2.ts"], second.resources["2.ts"]]).toEqual([
    { target: "/b" },
    { target: "/b" },
  ]);
});

test("any playlist keeps its segments in order and loses the sid", async () => {
  const segment = fc.record({
    prefix: fc.constantFrom(
      "https://nas:5001/webapi/",
      "HTTP://[::1]:80/",
      "//nas/",
      "/",
      "",
      "../",
    ),
    sidIndex: fc.integer({ min: 0, max: 2 }),
  });
  const lineEnds = fc.constantFrom("\n", "\r\n", " \n\n", `\n# _sid=${SID}\n`);

  await fc.assert(
    fc.asyncProperty(fc.array(segment), lineEnds, async (segments, lineEnd) => {
      const uris = segments.map(({ prefix, sidIndex }, index) => {
        const parameters = ["id=abc", `fragment_id=${index}`].toSpliced(sidIndex, 0, `_sid=${SID}`);
        return `${prefix}a.cgi?${parameters.join("&")}`;
      });

      const result = await loadPlaylist(createMediaPlaylist(uris, { lineEnd }));

      expect(JSON.stringify(result)).not.toContain(SID);
      expect(getSegmentTargets(result).map((target) => target.split("?")[1])).toEqual(
        segments.map((_, index) => `id=abc&fragment_id=${index}`),
      );
    }),
    { seed: 6, numRuns: 300 },
  );
});

test("any URI text becomes a target that fits in a request line", async () => {
  const uri = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string(),
    fc.webUrl({ withQueryParameters: true }),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(uri), async (uris) => {
      const result = await loadPlaylist(createMediaPlaylist(uris));

      expect(getSegmentTargets(result).filter((target) => !/^\/[!-~]*$/.test(target))).toEqual([]);
    }),
    { seed: 6, numRuns: 300 },
  );
});
