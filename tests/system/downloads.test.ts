import { clickButton, clickTab, connectAndSignIn, waitForText } from "../support/browser/flows.ts";
import { startBrowserSession } from "../support/browser/session.ts";
import { findRequests } from "../support/simulator.ts";

let session;
beforeAll(async () => {
  session = await startBrowserSession();
});
afterAll(() => session.close());

async function openDownloads(tasks) {
  const phone = await session.openPhone({ downloadStation: { tasks } });
  await connectAndSignIn(phone);
  await clickTab(phone.page, "下载");
  return phone;
}

async function swipeRowLeft(page, title) {
  const { x, y, width, height } = await page.getByRole("button", { name: title }).boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test("a swipe pauses a task, and another resumes it", async () => {
  const { page, simulator } = await openDownloads([{ title: "debian.iso" }]);

  await swipeRowLeft(page, /^debian\.iso/);
  await waitForText(page, "已暂停");
  await swipeRowLeft(page, /^debian\.iso/);
  await waitForText(page, "下载中");

  const methods = findRequests(simulator, "SYNO.DownloadStation.Task").map(({ method }) => method);
  expect(methods.filter((method) => method !== "list")).toEqual(["pause", "resume"]);
});

test("a link from the clipboard becomes a task", async () => {
  const { page } = await openDownloads([]);
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate(() => navigator.clipboard.writeText("https://a.example/stories.zip\n"));

  await clickButton(page, "添加");
  await clickButton(page, "粘贴");
  await waitForText(page, "https://a.example/stories.zip");
  await clickButton(page, "开始下载");

  expect(await page.getByRole("button", { name: /^stories\.zip/ }).innerText()).toContain("下载中");
});
