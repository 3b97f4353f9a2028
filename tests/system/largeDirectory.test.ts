import { range } from "es-toolkit";
import { clickButton, clickTab, connectAndSignIn, waitForText } from "../support/browser/flows.ts";
import { startBrowserSession } from "../support/browser/session.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { listNumberedFiles } from "../support/numberedFiles.ts";

const SCREEN_HEIGHT = 844;
/** The list learns its final offset only some time after the last scroll event. */
const SCROLL_END_DELAY_MS = 1_000;

let session;

beforeAll(async () => {
  session = await startBrowserSession({ height: SCREEN_HEIGHT });
});

afterAll(() => session.close());

async function openPhotoShare(prepareSimulator) {
  const phone = await session.openPhone({ withSamples: false });
  prepareSimulator(phone.simulator);
  await connectAndSignIn(phone);
  await clickTab(phone.page, "文件");
  await clickButton(phone.page, "photo");
  return phone.page;
}

async function scrollUntilMounted(page, text, stepPoints) {
  await page.mouse.move(200, SCREEN_HEIGHT / 2);
  while ((await page.getByText(text, { exact: true }).count()) === 0) {
    await page.mouse.wheel(0, stepPoints);
    await page.waitForTimeout(20);
  }
}

test("the last of 100,000 rows is reachable with a bounded number of mounted rows", async () => {
  const page = await openPhotoShare((simulator) => listNumberedFiles(simulator, 100_000));

  await scrollUntilMounted(page, "99999.txt", 100_000);

  await waitForText(page, "共 100000 项");
  expect(await page.getByText(/^\d+\.txt$/).count()).toBeLessThan(100);
});

test("going up returns to the rows that were visible", async () => {
  const directories = Object.fromEntries(range(1900, 2100).map((year) => [`/photo/${year}/`, ""]));
  const page = await openPhotoShare((simulator) => writeNasFiles(simulator, directories));
  await scrollUntilMounted(page, "2026", 400);
  const row = page.getByRole("button", { name: "2026", exact: true });
  await page.waitForTimeout(SCROLL_END_DELAY_MS);
  await row.scrollIntoViewIfNeeded();
  await page.waitForTimeout(SCROLL_END_DELAY_MS);
  await row.click();
  await waitForText(page, "此文件夹为空");

  await clickButton(page, "返回上一级");

  await page.waitForTimeout(SCROLL_END_DELAY_MS);
  const { y } = await row.boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(SCREEN_HEIGHT);
});
