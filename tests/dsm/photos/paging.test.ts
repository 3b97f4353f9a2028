import path from "node:path";
import { createMomentsLibrary } from "@homebay/dsm/photos";
import {
  fetchTimelinePage,
  getFirstPageRequest,
  getNewerPageRequest,
  getOlderPageRequest,
} from "@homebay/mobile/src/features/photos/timeline/timelinePaging.ts";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { createDailyItems } from "../../support/photoItems.ts";

const ITEMS = createDailyItems("2025-01-28", [5, 55, 400, 0, 1, 150, 90, 90, 7]);
const EXPECTED_NAMES = ITEMS.map(({ nasPath }) => path.basename(nasPath));

/** Pages from `startDay` to both ends of the library, as scrolling does. */
async function listAllNames(items, startDay, changeDayCounts = (days) => days) {
  const { client } = await startSignedInNas({ moments: { personalItems: items } });
  const library = createMomentsLibrary(client, "personal");
  const days = changeDayCounts(await library.listDays());
  const firstRequest = getFirstPageRequest(startDay);
  const pages = [];

  for (
    let request = firstRequest;
    request;
    request = getOlderPageRequest(pages.at(-1), request, days)
  ) {
    pages.push(await fetchTimelinePage(library, request));
  }
  let request = getNewerPageRequest(firstRequest, days);
  while (request) {
    pages.unshift(await fetchTimelinePage(library, request));
    request = getNewerPageRequest(request, days);
  }
  return pages.flatMap(({ photos }) => photos.map(({ name }) => name));
}

test.each([null, "2025-01-26", "2025-01-20"])(
  "paging from day %s lists each photo once, in order",
  async (startDay) => {
    expect(await listAllNames(ITEMS, startDay)).toEqual(EXPECTED_NAMES);
  },
);

test.each([
  ["too low", (days) => days.map(({ day }) => ({ day, photoCount: 1 }))],
  ["too high", (days) => days.map(({ day }) => ({ day, photoCount: 999 }))],
  ["missing for some days", (days) => days.filter((_, index) => index % 2 === 1)],
])("paging lists each photo once when day counts are %s", async (_, changeDayCounts) => {
  expect(await listAllNames(ITEMS, "2025-01-20", changeDayCounts)).toEqual(EXPECTED_NAMES);
});

test("paging reaches the end of a day with 3,000 photos", async () => {
  const names = await listAllNames(createDailyItems("2025-01-28", [3000]), null);

  expect(names).toHaveLength(3000);
  expect(names.at(-1)).toBe("2025-01-28_3000.jpg");
});

test.each([null, "1965-05-01"])("paging from day %s crosses 1970", async (startDay) => {
  const items = ["2025-01-28", "1965-05-01"].flatMap((day) => createDailyItems(day, [1]));

  expect(await listAllNames(items, startDay)).toEqual(["2025-01-28_1.jpg", "1965-05-01_1.jpg"]);
});
