import type { Page } from "playwright-core";
import {
  clickButton,
  clickTab,
  connectAndSignIn,
  waitForText,
} from "../../support/browser/flows.ts";
import type { SceneContext } from "../scene.ts";

const ABSENCE_MS = 6 * 60_000;

function setVisibility(page: Page, visibilityState: "hidden" | "visible") {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

export default async function captureSettings({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  const { page } = phone;
  await connectAndSignIn(phone, { label: "爸爸妈妈家客厅里的那台 NAS" });
  await clickTab(page, "更多");
  await clickButton(page, "设置");
  await page.getByRole("switch", { name: "生物识别解锁" }).click();
  await saveScreenshots(page, "settings");

  await clickButton(page, /^退出登录/);
  await saveScreenshots(page, "settings-sign-out");
  await clickButton(page, "取消");
  await saveScreenshots(page, "settings-about");

  await setVisibility(page, "hidden");
  await page.clock.setSystemTime(Date.now() + ABSENCE_MS);
  await setVisibility(page, "visible");
  await waitForText(page, "家仓已锁定");
  await saveScreenshots(page, "locked");
}
