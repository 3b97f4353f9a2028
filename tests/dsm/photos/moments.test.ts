import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { createSuccess } from "@homebay/dev/simulator/index.ts";
import { createMomentsLibrary } from "@homebay/dsm/photos";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { createDayItems, createPhotoItem } from "../../support/photoItems.ts";

const FIRST_CURSOR = { newestDay: null, offset: 0 };
const CAPTURED_AT = "2025-01-28T12:00:00";

async function listSinglePhoto(item) {
  const { client, simulator } = await startSignedInNas({ moments: { personalItems: [item] } });
  const { photos } = await createMomentsLibrary(client, "personal").listPhotos(FIRST_CURSOR, 60);
  return { client, simulator, photo: photos[0] };
}

test.each(["Asia/Shanghai", "America/Vancouver"])(
  "photos from both ends of a day stay under that day in %s",
  async (timeZone) => {
    const times = [
      "27T23:59:59",
      "28T00:00:00",
      "28T00:20:00",
      "28T23:40:00",
      "28T23:59:59",
      "29T00:00:00",
    ];
    const personalItems = times.map((time) => createPhotoItem("a.jpg", `2025-01-${time}`));
    const { login } = await startSignedInNas({ moments: { personalItems } });
    const scriptPath = path.join(__dirname, "printDayHeadings.ts");

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ["--import", "tsx", scriptPath, JSON.stringify(login.origin), "2025-01-28"],
      { env: { ...process.env, TZ: timeZone } },
    );

    expect(stdout.trim().split("\n")).toEqual(
      ["23:59", "23:40", "00:20", "00:00"].map((time) => `2025年1月28日 周二 ${time}`),
    );
  },
);

test("day counts are sorted newest first", async () => {
  const { client, simulator } = await startSignedInNas();
  const list = [
    { year: 2024, month: 12, day: 31, item_count: 1 },
    { year: 2025, month: 2, day: 3, item_count: 2 },
    { year: 2025, month: 10, day: 1, item_count: 3 },
  ];
  simulator.overrideResponse({ api: "SYNO.Photo.Browse.Timeline" }, () => createSuccess({ list }));

  expect(await createMomentsLibrary(client, "personal").listDays()).toEqual([
    { day: "2025-10-01", photoCount: 3 },
    { day: "2025-02-03", photoCount: 2 },
    { day: "2024-12-31", photoCount: 1 },
  ]);
});

test.each(["thumbnail", "preview", "original"])("the %s target returns the image", async (name) => {
  const item = createPhotoItem("IMG_1.HEIC", CAPTURED_AT);
  const { client, photo } = await listSinglePhoto(item);

  const { data } = await client.http.get(photo.targets[name], { responseType: "arraybuffer" });

  expect(readFileSync(item.localPath).equals(data)).toBe(true);
});

test("a thumbnail is blocked after a certificate change", async () => {
  const { client, simulator, photo } = await listSinglePhoto(createPhotoItem("a.jpg", CAPTURED_AT));

  await simulator.replaceCertificate();

  await expect(client.http.get(photo.targets.thumbnail)).rejects.toMatchObject({
    code: "certificate_changed",
  });
});

test("a broken thumbnail has no target", async () => {
  const { photo } = await listSinglePhoto(
    createPhotoItem("a.jpg", CAPTURED_AT, { thumbnailPath: null }),
  );

  expect(photo.targets).toMatchObject({ thumbnail: null, preview: null });
});

test("an unknown item type is a still image", async () => {
  const { photo } = await listSinglePhoto(createPhotoItem("a.jpg", CAPTURED_AT, { type: "burst" }));

  expect(photo).toMatchObject({ isVideo: false, targets: { videos: [] } });
});

test("a video prefers its converted stream, by item id and by unit id, to the original", async () => {
  const { photo } = await listSinglePhoto(createPhotoItem("a.mov", CAPTURED_AT, { type: "video" }));

  expect(photo.targets.videos).toEqual([
    { fileName: "stream.mp4", target: expect.stringContaining("id=1&type=%22item%22") },
    { fileName: "stream.mp4", target: expect.stringContaining("id=2&type=%22unit%22") },
    { fileName: "a.mov", target: photo.targets.original },
  ]);
});

test("equal item numbers in the two libraries give different IDs and targets", async () => {
  const items = createDayItems("2025-01-28", 1);
  const { client } = await startSignedInNas({
    moments: { personalItems: items, sharedItems: items },
  });

  const personal = await createMomentsLibrary(client, "personal").listPhotos(FIRST_CURSOR, 60);
  const shared = await createMomentsLibrary(client, "shared").listPhotos(FIRST_CURSOR, 60);

  expect(shared.photos[0].id).not.toBe(personal.photos[0].id);
  expect(shared.photos[0].targets.thumbnail).not.toBe(personal.photos[0].targets.thumbnail);
});

test("a cursor at a day before 1970 lists the photos from that day back", async () => {
  const personalItems = ["1965-10-01", "1958-05-04"].map((day) =>
    createPhotoItem("scan.jpg", `${day}T12:00:00`),
  );
  const { client } = await startSignedInNas({ moments: { personalItems } });
  const cursor = { newestDay: "1965-10-01", offset: 0 };

  const { photos } = await createMomentsLibrary(client, "personal").listPhotos(cursor, 60);

  expect(photos.map(({ day }) => day)).toEqual(["1965-10-01", "1958-05-04"]);
});
