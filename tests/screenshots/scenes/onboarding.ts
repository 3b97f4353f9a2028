import { OTP_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import {
  clickButton,
  fillField,
  submitServerForm,
  submitSignInForm,
  waitForText,
} from "../../support/browser/flows.ts";
import type { SceneContext } from "../scene.ts";

export default async function captureOnboarding({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  const { page, simulator } = phone;
  await waitForText(page, "不保存密码");
  await saveScreenshots(page, "welcome");

  await clickButton(page, "添加 NAS");
  await saveScreenshots(page, "add-server");
  await fillField(page, "名称", "书房 NAS");
  await page.getByRole("switch").click();
  await clickButton(page, "连接");
  await saveScreenshots(page, "add-server-invalid");
  await clickButton(page, "返回");
  await saveScreenshots(page, "add-server-discard");
  await clickButton(page, "放弃");

  await submitServerForm(phone);
  await waitForText(page, "信任此证书");
  await saveScreenshots(page, "trust-certificate");
  await clickButton(page, "信任此证书");
  await waitForText(page, "登录 NAS");
  await saveScreenshots(page, "sign-in");

  await page.getByRole("switch").click();
  await submitSignInForm(page, OTP_ACCOUNT);
  await fillField(page, "验证码", OTP_ACCOUNT.otpCode);
  await saveScreenshots(page, "sign-in-code");
  await clickButton(page, "登录");
  await waitForText(page, "在线");

  await simulator.replaceCertificate();
  await waitForText(page, "新证书指纹");
  await saveScreenshots(page, "certificate-changed");

  await clickButton(page, "编辑 NAS");
  await saveScreenshots(page, "edit-server");
  await clickButton(page, "移除此 NAS");
  await saveScreenshots(page, "remove-server");
}
