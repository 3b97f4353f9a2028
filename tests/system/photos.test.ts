import { retry } from "es-toolkit";
import type { Page } from "playwright-core";
import { clickButton, waitForText } from "../support/browser/flows.ts";
import { doubleTap, moveFingers, openPhotosTab } from "../support/browser/photoFlows.ts";
import { type BrowserSession, startBrowserSession } from "../support/browser/session.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { createDailyItems, createDayItems } from "../support/photoItems.ts";
import { findRequests } from "../support/simulator.ts";

const DAY = "2025-01-28";
const SECOND_PHOTO = `${DAY}_2.jpg`;
const SCREEN_WIDTH = 390;
const ASSERTION_RETRY_OPTIONS = { retries: 400, delay: 50 };

let session: BrowserSession;
beforeAll(async () => {
  session = await startBrowserSession({ width: SCREEN_WIDTH });
});
afterAll(() => session.close());

async function openTimeline(personalItems) {
  const phone = await session.openPhone({ moments: { personalItems } });
  registerCleanup(() => phone.page.close());
  await openPhotosTab(phone);
  await waitForText(phone.page, `${personalItems.length} 项`);
  await phone.page
    .getByLabel(/^照片 /)
    .first()
    .waitFor();
  return phone;
}

/** Repeats an assertion until it holds. */
function waitFor(assertCondition: () => Promise<void>) {
  return retry(assertCondition, ASSERTION_RETRY_OPTIONS);
}

function getPhoto(page: Page, name: string) {
  return page.getByRole("img", { name: `照片 ${name}`, includeHidden: true });
}

function getTileBox(page: Page, name: string) {
  return page.getByRole("button", { name: `照片 ${name}` }).boundingBox();
}

function getPositionText(page: Page) {
  return page.getByLabel(/^第 \d+ 项/).innerText();
}

/** Waits until the photo has loaded and rests unzoomed on the screen, with its name in the bar. */
async function waitForCurrentPhoto(page: Page, name: string) {
  await waitForText(page, name);
  await waitFor(async () => {
    expect(await getPhoto(page, name).boundingBox()).toMatchObject({ x: 0, width: SCREEN_WIDTH });
    expect(await getPhoto(page, name).locator("..").getByRole("progressbar").count()).toBe(0);
  });
}

async function openPhoto(page: Page, name: string) {
  await clickButton(page, `照片 ${name}`);
  await waitForCurrentPhoto(page, name);
}

async function openSecondPhoto() {
  const { page } = await openTimeline(createDayItems(DAY, 30));
  await openPhoto(page, SECOND_PHOTO);
  return page;
}

/** Returns the second photo's box once its zoom, which hides the bars, has come to rest. */
async function waitForZoomedBox(page: Page) {
  await page.getByText(SECOND_PHOTO).waitFor({ state: "detached" });
  const photo = await getPhoto(page, SECOND_PHOTO).elementHandle();
  await photo.waitForElementState("stable");
  return photo.boundingBox();
}

async function zoomByDoubleTap(page: Page) {
  await doubleTap(page, [SCREEN_WIDTH / 2, 420]);
  return waitForZoomedBox(page);
}

function swipeLeft(page: Page, distance = 300) {
  return moveFingers(page, { from: [360, 420], to: [360 - distance, 420] });
}

async function swipeToPhoto(page: Page, name: string) {
  await swipeLeft(page);
  await waitForCurrentPhoto(page, name);
}

describe("viewer", () => {
  test("a swipe turns to the next photo", async () => {
    const page = await openSecondPhoto();

    await swipeToPhoto(page, `${DAY}_3.jpg`);

    expect(await getPositionText(page)).toBe("3 / 30");
  });

  test("a long drag that ends at rest turns the page", async () => {
    const page = await openSecondPhoto();

    await page.mouse.move(360, 420);
    await page.mouse.down();
    await page.mouse.move(60, 420, { steps: 10 });
    await waitForText(page, "3 / 30");
    await page.mouse.move(62, 420, { steps: 20 });
    await page.mouse.up();

    await waitForCurrentPhoto(page, `${DAY}_3.jpg`);
    expect(await getPositionText(page)).toBe("3 / 30");
  });

  test("swiping continues into the next page of the timeline", async () => {
    const { page, simulator } = await openTimeline(createDayItems(DAY, 100));
    let releasePage;
    const release = new Promise((resolve) => (releasePage = resolve));
    simulator.overrideResponse({ api: "SYNO.Photo.Browse.Item" }, (_, runRealHandler) =>
      release.then(runRealHandler),
    );
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 5_000);
    await openPhoto(page, `${DAY}_59.jpg`);

    await swipeToPhoto(page, `${DAY}_60.jpg`);
    releasePage();
    await getPhoto(page, `${DAY}_61.jpg`).waitFor({ state: "attached" });
    await swipeToPhoto(page, `${DAY}_61.jpg`);

    expect(await getPositionText(page)).toBe("61 / 100");
  });

  test("a pinch zooms", async () => {
    const page = await openSecondPhoto();

    await moveFingers(
      page,
      { from: [160, 420], to: [40, 420] },
      { from: [230, 420], to: [350, 420] },
    );

    expect((await waitForZoomedBox(page)).width).toBeGreaterThan(SCREEN_WIDTH * 2);
  });

  test("a double tap zooms in, and a second one out", async () => {
    const page = await openSecondPhoto();

    expect((await zoomByDoubleTap(page)).width).toBeGreaterThan(SCREEN_WIDTH * 2);

    await doubleTap(page, [SCREEN_WIDTH / 2, 420]);
    await waitForCurrentPhoto(page, SECOND_PHOTO);
  });

  test("a swipe moves a zoomed photo without turning the page", async () => {
    const page = await openSecondPhoto();
    const zoomedBox = await zoomByDoubleTap(page);

    await swipeLeft(page, 200);

    const movedBox = await waitForZoomedBox(page);
    expect(movedBox.x).toBeLessThan(zoomedBox.x - 100);
    expect(Math.round(movedBox.x + movedBox.width)).toBeGreaterThanOrEqual(SCREEN_WIDTH);
  });

  test("a swipe past the edge of a zoomed photo turns the page", async () => {
    const page = await openSecondPhoto();
    await zoomByDoubleTap(page);

    await swipeLeft(page);
    await waitForZoomedBox(page);
    await swipeLeft(page);

    await waitFor(async () => {
      const nextBox = await getPhoto(page, `${DAY}_3.jpg`).boundingBox();
      expect(nextBox).toMatchObject({ x: 0, width: SCREEN_WIDTH });
    });
  });

  test("a swipe down returns to the grid at the photo viewed last", async () => {
    const { page } = await openTimeline(createDailyItems(DAY, Array(20).fill(1)));
    await openPhoto(page, "2025-01-26_1.jpg");
    for (const day of [25, 24, 23]) await swipeToPhoto(page, `2025-01-${day}_1.jpg`);

    await moveFingers(page, { from: [200, 300], to: [200, 600] });

    await waitFor(async () => {
      expect((await getTileBox(page, "2025-01-23_1.jpg")).y).toBeLessThan(700);
    });
  });
});

describe("timeline", () => {
  test("scrolling a day with 3,000 photos loads pages and mounts few rows", async () => {
    const { page, simulator } = await openTimeline(createDayItems(DAY, 3000));
    await page.mouse.move(200, 500);

    await waitFor(async () => {
      await page.mouse.wheel(0, 1_500);
      expect(findRequests(simulator, "SYNO.Photo.Browse.Item").length).toBeGreaterThanOrEqual(5);
    });

    expect(await page.getByLabel(/^照片 /).count()).toBeLessThan(70);
  });

  test("a month stays in place while the newer photos load above it", async () => {
    const { page, simulator } = await openTimeline(createDailyItems(DAY, Array(400).fill(10)));
    const topBox = await getTileBox(page, `${DAY}_1.jpg`);
    await clickButton(page, "选择月份");
    simulator.requests.length = 0;

    await clickButton(page, /^2024年2月/);
    await page
      .getByLabel(/^照片 2024-03-01/)
      .first()
      .waitFor({ state: "attached" });

    await waitFor(async () => {
      expect((await getTileBox(page, "2024-02-29_1.jpg")).y).toBeCloseTo(topBox.y, -1);
    });
    expect(findRequests(simulator, "SYNO.Photo.Browse.Item")).toHaveLength(2);
  });
});
