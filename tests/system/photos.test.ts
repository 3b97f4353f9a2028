import type { Page } from "playwright-core";
import { clickButton, waitForText } from "../support/browser/flows.ts";
import { moveFingers, openPhotosTab, waitForIdlePage } from "../support/browser/photoFlows.ts";
import { type BrowserSession, startBrowserSession } from "../support/browser/session.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { createDailyItems, createDayItems } from "../support/photoItems.ts";
import { findRequests } from "../support/simulator.ts";

const DAY = "2025-01-28";
const SCREEN_WIDTH = 390;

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
  return phone;
}

async function openSecondPhoto() {
  const { page } = await openTimeline(createDayItems(DAY, 30));
  await clickButton(page, `照片 ${DAY}_2.jpg`);
  await getImageBox(page);
  return page;
}

async function getImageBox(page: Page) {
  await waitForIdlePage(page);
  return page.getByRole("img", { name: `照片 ${DAY}_2.jpg` }).boundingBox();
}

function getTileBox(page: Page, name: string) {
  return page.getByRole("button", { name: `照片 ${name}` }).boundingBox();
}

async function zoomByDoubleTap(page: Page) {
  await page.mouse.dblclick(SCREEN_WIDTH / 2, 420);
  return getImageBox(page);
}

function swipeLeft(page: Page, distance = 300) {
  return moveFingers(page, { from: [360, 420], to: [360 - distance, 420] });
}

describe("viewer", () => {
  test("a swipe turns to the next photo", async () => {
    const page = await openSecondPhoto();

    await swipeLeft(page);

    expect(await page.getByLabel("第 3 项，共 30 项").innerText()).toBe("3 / 30");
  });

  test("a long drag that ends at rest turns the page", async () => {
    const page = await openSecondPhoto();

    await page.mouse.move(360, 420);
    await page.mouse.down();
    await page.mouse.move(60, 420, { steps: 10 });
    await waitForIdlePage(page);
    await page.mouse.move(62, 420, { steps: 4 });
    await page.mouse.up();

    await waitForIdlePage(page);
    expect(await page.getByLabel(/^第 \d+ 项/).innerText()).toBe("3 / 30");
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
    await clickButton(page, `照片 ${DAY}_59.jpg`);
    await waitForIdlePage(page);

    await swipeLeft(page);
    releasePage();
    await page
      .getByRole("img", { name: `照片 ${DAY}_61.jpg`, includeHidden: true })
      .waitFor({ state: "attached" });
    await waitForIdlePage(page);
    await swipeLeft(page);

    await waitForIdlePage(page);
    expect(await page.getByLabel(/^第 \d+ 项/).innerText()).toBe("61 / 100");
  });

  test("a pinch zooms", async () => {
    const page = await openSecondPhoto();

    await moveFingers(
      page,
      { from: [160, 420], to: [40, 420] },
      { from: [230, 420], to: [350, 420] },
    );

    expect((await getImageBox(page)).width).toBeGreaterThan(SCREEN_WIDTH * 2);
  });

  test("a double tap zooms in, and a second one out", async () => {
    const page = await openSecondPhoto();

    expect((await zoomByDoubleTap(page)).width).toBeGreaterThan(SCREEN_WIDTH * 2);
    expect(await zoomByDoubleTap(page)).toMatchObject({ x: 0, width: SCREEN_WIDTH });
  });

  test("a swipe moves a zoomed photo without turning the page", async () => {
    const page = await openSecondPhoto();
    const zoomedBox = await zoomByDoubleTap(page);

    await swipeLeft(page, 200);

    const movedBox = await getImageBox(page);
    expect(movedBox.x).toBeLessThan(zoomedBox.x - 100);
    expect(Math.round(movedBox.x + movedBox.width)).toBeGreaterThanOrEqual(SCREEN_WIDTH);
  });

  test("a swipe past the edge of a zoomed photo turns the page", async () => {
    const page = await openSecondPhoto();
    await zoomByDoubleTap(page);

    await swipeLeft(page);
    await swipeLeft(page);

    const nextImage = page.getByRole("img", { name: `照片 ${DAY}_3.jpg` });
    expect((await nextImage.boundingBox()).width).toBeCloseTo(SCREEN_WIDTH);
  });

  test("a swipe down returns to the grid at the photo viewed last", async () => {
    const { page } = await openTimeline(createDailyItems(DAY, Array(20).fill(1)));
    await clickButton(page, "照片 2025-01-26_1.jpg");
    await waitForIdlePage(page);
    for (const position of [4, 5, 6]) {
      await swipeLeft(page);
      await waitForText(page, `${position} / 20`);
    }

    await moveFingers(page, { from: [200, 300], to: [200, 600] });

    expect((await getTileBox(page, "2025-01-23_1.jpg")).y).toBeLessThan(700);
  });
});

describe("timeline", () => {
  test("scrolling a day with 3,000 photos loads pages and mounts few rows", async () => {
    const { page, simulator } = await openTimeline(createDayItems(DAY, 3000));
    await page.mouse.move(200, 500);

    while (findRequests(simulator, "SYNO.Photo.Browse.Item").length < 5) {
      await page.mouse.wheel(0, 1_500);
      await page.waitForTimeout(100);
    }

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
    await waitForIdlePage(page);

    expect((await getTileBox(page, "2024-02-29_1.jpg")).y).toBeCloseTo(topBox.y, -1);
    expect(findRequests(simulator, "SYNO.Photo.Browse.Item")).toHaveLength(2);
  });
});
