import { createSuccess } from "@homebay/dev/simulator/index.ts";
import { searchFiles } from "@homebay/dsm/file-station";
import { range } from "es-toolkit";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { writeNasFiles } from "../../support/nasFiles.ts";
import { findRequests } from "../../support/simulator.ts";

const SEARCH_API = "SYNO.FileStation.Search";
const directoryPaths = ["/photo", "/video"];

function getSortedNames({ entries }) {
  return entries.map(({ name }) => name).sort();
}

test.each([
  ["2026", ["2026", "京都 2026.jpg"]],
  [" 2026　京都 ", ["京都 2026.jpg"]],
  ["ｉｍｇ", ["IMG_1.jpg"]],
  ["[合集]", ["[合集] 1.mp4"]],
  ["教父Ⅱ", ["教父II.mkv", "教父Ⅱ.mkv"]],
  ["a,b", ["a,b.txt"]],
  ["*", ["star*.txt"]],
])("the text %j finds exactly %j", async (text, expectedNames) => {
  const { simulator, client } = await startSignedInNas();
  writeNasFiles(simulator, {
    "/photo/2026/京都 2026.jpg": "",
    "/photo/2026/IMG_1.jpg": "",
    "/video/[合集] 1.mp4": "",
    "/video/合集.mp4": "",
    "/video/教父Ⅱ.mkv": "",
    "/video/教父II.mkv": "",
    "/video/a,b.txt": "",
    "/video/star*.txt": "",
  });

  const result = await searchFiles(client, { directoryPaths, text });

  expect(getSortedNames(result)).toEqual(expectedNames);
});

test("extensions alone find files of any name", async () => {
  const { simulator, client } = await startSignedInNas();
  writeNasFiles(simulator, { "/video/a/b.MP4": "", "/video/c.mkv": "", "/video/d.txt": "" });

  const result = await searchFiles(client, { directoryPaths, extensions: ["mp4", "mkv"] });

  expect(getSortedNames(result)).toEqual(["b.MP4", "c.mkv"]);
});

test("exactly 1,000 results are all returned and marked as possibly incomplete", async () => {
  const { simulator, client } = await startSignedInNas();
  writeNasFiles(simulator, Object.fromEntries(range(1000).map((n) => [`/photo/a${n}`, ""])));

  const result = await searchFiles(client, { directoryPaths, text: "a" });

  expect(result.entries).toHaveLength(1000);
  expect(result.isPossiblyIncomplete).toBe(true);
});

test("results cut off by maxCount are marked as possibly incomplete", async () => {
  const { simulator, client } = await startSignedInNas();
  writeNasFiles(simulator, Object.fromEntries(range(501).map((n) => [`/photo/a${n}`, ""])));

  const result = await searchFiles(client, { directoryPaths, text: "a" }, { maxCount: 500 });

  expect(result.entries).toHaveLength(500);
  expect(result.isPossiblyIncomplete).toBe(true);
});

test("cancelling after the first results stops and cleans the running task", async () => {
  const { simulator, client } = await startSignedInNas({ fileStation: { taskStepDelayMs: 50 } });
  writeNasFiles(simulator, Object.fromEntries(range(99).map((n) => [`/photo/trip${n}/`, ""])));
  const controller = new AbortController();

  const search = searchFiles(
    client,
    { directoryPaths, text: "trip" },
    { signal: controller.signal, onEntries: () => controller.abort() },
  );

  await expect(search).rejects.toMatchObject({ code: "cancelled" });
  const methods = findRequests(simulator, SEARCH_API).map(({ method }) => method);
  expect(methods.slice(-2)).toEqual(["stop", "clean"]);
});

test("a task that DSM does not know is an error, not an empty result", async () => {
  const { simulator, client } = await startSignedInNas();
  simulator.overrideResponse({ api: SEARCH_API, method: "list" }, () =>
    createSuccess({ finished: true }),
  );

  const search = searchFiles(client, { directoryPaths, text: "trip" });

  await expect(search).rejects.toMatchObject({ code: "task_missing" });
});
