import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import type { Page } from "playwright-core";
import type { BrowserPhone } from "./session.ts";

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).last().click();
}

export async function clickTab(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function waitForText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** From Welcome to the trust prompt. */
export async function submitServerForm(
  { page, simulator }: BrowserPhone,
  { label = "书房 NAS", companionUrl = "" } = {},
) {
  await clickButton(page, "添加 NAS");
  await fillField(page, "地址", `${simulator.host}:${simulator.port}`);
  await fillField(page, "名称", label);
  await fillField(page, "助手容器地址", companionUrl);
  await clickButton(page, "连接");
}

export async function submitSignInForm(page: Page, account = ADMIN_ACCOUNT) {
  await fillField(page, "用户名", account.name);
  await fillField(page, "密码", account.password);
  await clickButton(page, "登录");
}

/** From Welcome to Overview. */
export async function connectAndSignIn(
  phone: BrowserPhone,
  { account = ADMIN_ACCOUNT, ...serverFields } = {},
) {
  await submitServerForm(phone, serverFields);
  await clickButton(phone.page, "信任此证书");
  await submitSignInForm(phone.page, account);
  await waitForText(phone.page, "在线");
}
