import { range } from "es-toolkit";
import { waitUntil } from "../support/waitUntil.ts";
import { advanceClock, setUpCompanion } from "./support/fixture.ts";
import { readSample, setMtime, writeFiles } from "./support/nasFiles.ts";

const fixture = setUpCompanion();

/** Taken on 2026-11-14 at 16:52:21 local time. */
const PHOTO = readSample("/homes/小林/团子.jpg");

async function getResultPage(calls, query = "") {
  const { resultRef } = await fixture.runTools(calls);
  return fixture.admin.get(`/results/${resultRef.ids[0]}${query}`);
}

describe("search_files", () => {
  test.each([
    [{ directories: ["Photo/海边/"] }, ["/photo/海边/a.JPG"]],
    [{ name_any: ["海边", "合同"] }, ["/documents/合同.pdf", "/photo/海边/a.JPG"]],
    [{ name_none: ["海边", "合同"] }, ["/video/b.mp4"]],
    [{ extensions: "ＰＤＦ", limit: "5" }, ["/documents/合同.pdf"]],
    [{ name_any: '["合同", ""]', types: "document" }, ["/documents/合同.pdf"]],
    [{ types: ["document"] }, ["/documents/合同.pdf"]],
    [{ extensions: [".jpg"] }, ["/photo/海边/a.JPG"]],
    [{ min_size_mb: 0.001 }, ["/video/b.mp4"]],
    [{ sort: "largest", limit: 1 }, ["/video/b.mp4"]],
    [{ date_field: "modified", date_from: "2020-02-01", date_to: "2020-02-01" }, ["/video/b.mp4"]],
  ])("%j finds %j", async (search, expected) => {
    fixture.writeFiles({
      "/photo/海边/a.JPG": "1",
      "/video/b.mp4": "2".repeat(2000),
      "/documents/合同.pdf": "3",
    });
    setMtime(fixture.simulator, "/video/b.mp4", "2020-01-31T17:00:00Z");

    expect(await fixture.searchPaths({ sort: "path", ...search })).toEqual(expected);
  });

  test.each([
    ["/photo/dcim/100apple", "/photo/DCIM/100APPLE"],
    ["/photo/2025春节,老家", "/photo/2025 春节，老家 "],
    ["/photo/Café", "/photo/Cafe\u0301"],
  ])("the directory %s stands for %s", async (text, directoryPath) => {
    fixture.writeFiles([`${directoryPath}/a.jpg`]);

    expect(await fixture.searchPaths({ directories: [text] })).toEqual([`${directoryPath}/a.jpg`]);
  });

  test("a capture date comes from metadata, else the name, else the mtime", async () => {
    fixture.writeFiles({
      "/photo/a_20200101.jpg": PHOTO,
      "/photo/b_20261114.jpg": "no metadata",
      "/photo/c.jpg": "no metadata",
      "/photo/d_20200101.jpg": "no metadata",
    });
    setMtime(fixture.simulator, "/photo/c.jpg", "2026-11-14T00:00:00Z");
    setMtime(fixture.simulator, "/photo/d_20200101.jpg", "2026-11-14T00:00:00Z");
    const search = { date_from: "2026-11-14", date_to: "2026-11-14", sort: "path" };

    const page = await getResultPage([["search_files", search]]);

    expect(page.items.map(({ name, capturedAt }) => [name, capturedAt])).toEqual([
      ["a_20200101.jpg", "2026-11-14T08:52:21.000Z"],
      ["b_20261114.jpg", "2026-11-14T04:00:00.000Z"],
      ["c.jpg", null],
    ]);
  });

  test.each([
    [{ date_from: "2026-11-14" }, 1],
    [{ date_from: "2026-11-15" }, 0],
    [{ date_to: "2026-11-14", name_any: ["a"] }, 1],
    [{ date_to: "2026-11-01" }, 0],
  ])("the open range %j holds %i photos taken on 2026-11-14", async (search, expectedCount) => {
    fixture.writeFiles({ "/photo/a.jpg": PHOTO });

    expect(await fixture.searchPaths(search)).toHaveLength(expectedCount);
  });

  test("more than 1,000 matches show as 1000+, and a plan still covers them all", async () => {
    fixture.writeFiles(range(1001).map((index) => `/photo/${index}.jpg`));
    const { summary, conversationId } = await fixture.runTools([["search_files", {}]]);
    const draft = { title: "t", rules: [{ result_id: "r1", directory_template: "new" }] };

    const followUp = await fixture.runTools([["draft_plan", draft]], { conversationId });

    expect(summary).toMatchObject({ kind: "photos", count: 1000, isCountExact: false });
    expect(followUp.summary).toMatchObject({ kind: "plan", count: 1001 });
  });

  test("a file that matches by name and by directory is listed once, newest first", async () => {
    fixture.writeFiles(["/photo/海边/a 海边.jpg", "/photo/海边/b.jpg"]);
    setMtime(fixture.simulator, "/photo/海边/a 海边.jpg", "2020-01-01T00:00:00Z");

    expect(await fixture.searchPaths({ name_any: ["海边"] })).toEqual([
      "/photo/海边/b.jpg",
      "/photo/海边/a 海边.jpg",
    ]);
  });

  test("the model is told when its limit left matches out", async () => {
    fixture.writeFiles(["/photo/a.jpg", "/photo/b.jpg"]);

    const { toolResults } = await fixture.runTools([["search_files", { limit: 1 }]]);

    expect(toolResults).toMatchObject([{ count: 1, note: expect.stringContaining("More files") }]);
  });

  test("a max_size_mb of 0 is refused instead of matching nothing", async () => {
    const { toolResults } = await fixture.runTools([["search_files", { max_size_mb: 0 }]]);

    expect(toolResults).toEqual([{ error: expect.stringContaining("Omit it") }]);
  });

  test("a result is paged", async () => {
    fixture.writeFiles(["/photo/a.txt", "/photo/b.txt", "/photo/c.txt"]);

    const page = await getResultPage([["search_files", { sort: "path" }]], "?cursor=1&limit=1");

    expect(page).toMatchObject({
      kind: "files",
      count: 3,
      items: [{ name: "b.txt" }],
      nextCursor: "2",
    });
  });
});

describe("summarize_sizes", () => {
  test.each([
    [
      "directory",
      [
        ["a", "/photo/a", 6],
        ["", "/photo", 1],
      ],
    ],
    [
      "type",
      [
        ["image", null, 5],
        ["video", null, 2],
      ],
    ],
  ])("groups by %s", async (groupBy, expected) => {
    fixture.writeFiles({ "/photo/1.jpg": "1", "/photo/a/2.mp4": "22", "/photo/a/b/3.jpg": "4444" });

    const page = await getResultPage([
      ["summarize_sizes", { directory: "/photo", group_by: groupBy }],
    ]);

    expect(page.items.map(({ name, path, bytes }) => [name, path, bytes])).toEqual(expected);
  });

  test("groups by the year in the user's time zone", async () => {
    fixture.writeFiles(["/photo/a.jpg"]);
    setMtime(fixture.simulator, "/photo/a.jpg", "2019-12-31T17:00:00Z");

    const page = await getResultPage([["summarize_sizes", { group_by: "year" }]]);

    expect(page.items).toMatchObject([{ name: "2020" }]);
  });

  test("counts an administrator's own home once", async () => {
    fixture.writeFiles({ "/homes/admin/a.txt": "1", "/homes/小林/b.txt": "22" });

    expect((await getResultPage([["summarize_sizes", {}]])).totalBytes).toBe(3);
  });
});

test.each([
  ["a date search", [["search_files", { date_from: "2020-01-01" }]]],
  [
    "a comparison",
    [
      ["search_files", {}],
      ["find_duplicates", { result_id: "r1" }],
    ],
  ],
])("%s that runs out of time says so", async (_, calls) => {
  fixture.writeFiles({ "/photo/late-1.jpg": "same", "/photo/late-2.jpg": "same" });
  fixture.overrideResponse({ method: "list_share" }, (request, runRealHandler) => {
    advanceClock(fixture.config.askTimeoutMs);
    return runRealHandler();
  });

  const { notices } = await fixture.runTools(calls);

  expect(notices.map(({ code }) => code)).toContain("search_incomplete");
});

test("capture dates that an ask had no time for are read in the background", async () => {
  fixture.writeFiles(Object.fromEntries(range(30).map((index) => [`/photo/${index}.jpg`, PHOTO])));
  fixture.overrideResponse({ method: "list_share" }, (request, runRealHandler) => {
    advanceClock(fixture.config.askTimeoutMs);
    return runRealHandler();
  });
  const searchWithoutTime = () => {
    advanceClock(0);
    return fixture.runTools([["search_files", { date_to: "2026-11-14" }]]);
  };

  await waitUntil(async () => (await searchWithoutTime()).notices.length === 0);

  expect((await searchWithoutTime()).summary.count).toBe(30);
});

test("list_directory returns 30 subdirectories", async () => {
  fixture.writeFiles(range(31).map((index) => `/photo/${index}/`));

  const [listing] = (await fixture.runTools([["list_directory", { path: "/photo" }]])).toolResults;

  expect([listing.directories.length, listing.has_more]).toEqual([30, true]);
});

describe("the index", () => {
  test("is rescanned by an ask only once it is 60 seconds old", async () => {
    await fixture.searchPaths();
    writeFiles(fixture.simulator, ["/photo/a.jpg"]);
    expect(await fixture.searchPaths()).toEqual([]);

    advanceClock(60_000);

    expect(await fixture.searchPaths()).toEqual(["/photo/a.jpg"]);
  });

  test("is reported as incomplete while a rescan outlasts the wait", async () => {
    await fixture.searchPaths();
    fixture.config.indexWaitMs = 0;
    jest.spyOn(fixture.companion.indexer, "refresh").mockReturnValue(new Promise(() => {}));

    expect((await fixture.runTools([])).notices).toMatchObject([{ code: "index_incomplete" }]);
  });

  test("learns of an edited file in the full scan after 24 hours", async () => {
    const getTotalBytes = async () => (await getResultPage([["summarize_sizes", {}]])).totalBytes;
    fixture.writeFiles({ "/photo/a/1.txt": "1" });
    setMtime(fixture.simulator, "/photo/a", "2020-01-01T00:00:00Z");
    await getTotalBytes();
    fixture.writeFiles({ "/photo/a/1.txt": "12345" });
    expect(await getTotalBytes()).toBe(1);

    advanceClock(24 * 3_600_000);

    await waitUntil(async () => (await getTotalBytes()) === 5);
  });
});
