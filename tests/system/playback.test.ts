import { clickButton, connectAndSignIn, waitForText } from "../support/browser/flows.ts";
import {
  clickPlayerButton,
  dragSeekBar,
  openSampleShow,
  waitForPlaybackBeyond,
} from "../support/browser/player.ts";
import { startBrowserSession } from "../support/browser/session.ts";
import { registerCleanup } from "../support/cleanup.ts";

let session;
beforeAll(async () => {
  session = await startBrowserSession();
});
afterAll(() => session.close());

async function playFirstEpisode() {
  const phone = await session.openPhone();
  registerCleanup(() => phone.page.close());
  await connectAndSignIn(phone);
  await openSampleShow(phone.page);
  await clickButton(phone.page, "播放第 1 集");
  await waitForPlaybackBeyond(phone.page, 0.5);
  return phone;
}

test("a real MP4 plays, seeks and resumes through the proxy", async () => {
  const phone = await playFirstEpisode();
  const { page, simulator } = phone;

  await clickPlayerButton(page, "暂停");
  await dragSeekBar(page, 0.65);
  await clickPlayerButton(page, "播放");
  const leftAtSec = await waitForPlaybackBeyond(page, 110);
  await clickPlayerButton(page, "返回");
  await waitForText(page, /看到 0[12]:/);

  await clickButton(page, "继续播放第 1 集");
  const resumedAtSec = await waitForPlaybackBeyond(page, 0);

  expect(Math.abs(resumedAtSec - leftAtSec)).toBeLessThan(10);
  expect(
    phone.requestUrls.filter((url) => url.includes("_sid") || url.includes(`:${simulator.port}/`)),
  ).toEqual([]);
  expect(phone.pageErrors).toEqual([]);
});

test("a swipe across the picture seeks", async () => {
  const { page } = await playFirstEpisode();

  await page.mouse.move(60, 200);
  await page.mouse.down();
  await page.mouse.move(330, 200, { steps: 20 });
  await page.mouse.up();

  expect(await waitForPlaybackBeyond(page, 60)).toBeLessThan(110);
});

test("holding the picture doubles the speed until release", async () => {
  const { page } = await playFirstEpisode();
  const getRate = () => page.locator("video").evaluate((video) => video.playbackRate);

  await page.mouse.move(200, 200);
  await page.mouse.down();
  await waitForText(page, "2 倍速播放中");
  const heldRate = await getRate();
  await page.mouse.up();
  await page.getByText("2 倍速播放中").waitFor({ state: "hidden" });

  expect([heldRate, await getRate()]).toEqual([2, 1]);
});

test("720p plays from the position of Original", async () => {
  const { page } = await playFirstEpisode();
  await clickPlayerButton(page, "暂停");
  await dragSeekBar(page, 0.65);

  await clickPlayerButton(page, "画质");
  await page.getByRole("radio", { name: /720p/ }).click();
  await page.locator("video[src$='.m3u8']").waitFor();
  await clickPlayerButton(page, "播放");

  expect(await waitForPlaybackBeyond(page, 110)).toBeLessThan(140);
  expect(await page.locator("video").getAttribute("src")).toMatch(/m3u8$/);
});
