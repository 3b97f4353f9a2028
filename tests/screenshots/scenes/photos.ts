import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { clickButton, fillField, waitForText } from "../../support/browser/flows.ts";
import { openPhotosTab } from "../../support/browser/photoFlows.ts";
import { createDayItems, createPhotoItem } from "../../support/photoItems.ts";
import type { SceneContext } from "../scene.ts";

async function captureTimeline({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  const { page } = phone;
  await openPhotosTab(phone);
  await waitForText(page, "选择月份");
  await saveScreenshots(page, "photos-timeline");

  await page
    .getByRole("button", { name: /^照片 / })
    .nth(2)
    .click();
  await waitForText(page, "详情");
  await saveScreenshots(page, "photos-viewer");
  await clickButton(page, "详情");
  await saveScreenshots(page, "photos-info");
  await clickButton(page, "关闭");
  const portrait = page.viewportSize();
  await page.setViewportSize({ width: portrait.height, height: portrait.width });
  await saveScreenshots(page, "photos-viewer-landscape");
  await page.setViewportSize(portrait);
  await clickButton(page, "返回");

  await clickButton(page, "选择月份");
  await saveScreenshots(page, "photos-months");
  await clickButton(page, /^2026年2月/);
  await waitForText(page, "回到最新");
  await saveScreenshots(page, "photos-jump");

  await clickButton(page, /^视频 /);
  await waitForText(page, "详情");
  await saveScreenshots(page, "photos-video");
  await clickButton(page, "播放视频");
  await saveScreenshots(page, "photos-video-playing");
}

async function captureFailures({ openPhone, saveScreenshots }: SceneContext) {
  const brokenItem = createPhotoItem("DSC_0412.NEF", "2025-01-28T20:00:00", {
    thumbnailPath: null,
  });
  const personalItems = [brokenItem, ...createDayItems("2025-01-28", 7)];
  const phone = await openPhone({ moments: { personalItems, sharedItems: [] } });
  const { page, simulator } = phone;
  let releaseResponse;
  const response = new Promise<ReturnType<typeof createFailure>>(
    (resolve) => (releaseResponse = resolve),
  );
  const restoreList = simulator.overrideResponse({ api: "SYNO.Photo.Browse.Item" }, () => response);
  await openPhotosTab(phone);
  await saveScreenshots(page, "photos-loading");
  releaseResponse(createFailure(117));
  await waitForText(page, "错误代码 117");
  await saveScreenshots(page, "photos-error");

  restoreList();
  await clickButton(page, "重试");
  await clickButton(page, "照片 DSC_0412.NEF");
  await saveScreenshots(page, "photos-viewer-error");
  await clickButton(page, "返回");

  await simulator.stopListening();
  await clickButton(page, "照片 2025-01-28_7.jpg");
  await saveScreenshots(page, "photos-viewer-offline");
  await clickButton(page, "返回");
  await saveScreenshots(page, "photos-offline");
}

async function capturePhotoStation({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone({ packages: ["PhotoStation"], photoStation: { items: [] } });
  const { page, simulator } = phone;
  await openPhotosTab(phone);
  await waitForText(page, "Photo Station 未登录");
  await saveScreenshots(page, "photos-station-signed-out");

  await clickButton(page, "登录 Photo Station");
  await fillField(page, "端口", String(simulator.photoStationPort));
  await fillField(page, "密码", "wrong");
  await clickButton(page, "登录");
  await waitForText(page, "用户名或密码错误");
  await saveScreenshots(page, "photos-station-sign-in");

  await fillField(page, "密码", ADMIN_ACCOUNT.password);
  await clickButton(page, "登录");
  await waitForText(page, "暂无照片");
  await saveScreenshots(page, "photos-empty");
  await clickButton(page, "Photo Station");
  await saveScreenshots(page, "photos-station-account");
}

async function captureWithoutPackage({ openPhone, saveScreenshots }: SceneContext) {
  const accounts = { "photos-not-installed": ADMIN_ACCOUNT, "photos-no-moments": MEMBER_ACCOUNT };
  for (const [name, account] of Object.entries(accounts)) {
    const phone = await openPhone({ packages: [] });
    await openPhotosTab(phone, { account });
    await waitForText(phone.page, "未安装照片套件");
    await saveScreenshots(phone.page, name);
  }
}

export default async function capturePhotos(context: SceneContext) {
  await captureTimeline(context);
  await captureFailures(context);
  await capturePhotoStation(context);
  await captureWithoutPackage(context);
}
