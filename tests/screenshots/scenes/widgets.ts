import type { Page } from "playwright-core";
import {
  clickButton,
  clickTab,
  connectAndSignIn,
  submitServerForm,
  waitForText,
} from "../../support/browser/flows.ts";
import type { SceneContext } from "../scene.ts";

const TWO_HOURS_MS = 2 * 3_600_000;

async function openWidgetSetup(page: Page) {
  await clickTab(page, "更多");
  await clickButton(page, "小组件");
  await waitForText(page, "显示内容");
}

async function captureBothSizes({ saveScreenshots }: SceneContext, page: Page, name: string) {
  await clickTab(page, "小");
  await saveScreenshots(page, `${name}-small`);
  await clickTab(page, "大");
  await page.getByRole("checkbox", { name: "下载任务" }).click();
  await saveScreenshots(page, `${name}-large`);
}

async function captureSnapshotStates(context: SceneContext) {
  const phone = await context.openPhone();
  const { page, simulator } = phone;
  await connectAndSignIn(phone);
  await waitForText(page, "存储池 1");
  await waitForText(page, "正在下载 3 项");
  await openWidgetSetup(page);
  await clickButton(page, "保存");
  await page.getByRole("switch").click();
  await context.saveScreenshots(page, "widgets-consent");
  await clickButton(page, "允许");
  await page.getByText("清除此小组件的设置").scrollIntoViewIfNeeded();
  await context.saveScreenshots(page, "widgets-refresh");
  await page.getByLabel("小组件预览").scrollIntoViewIfNeeded();
  await captureBothSizes(context, page, "widgets-fresh");

  await page.clock.setSystemTime(Date.now() + TWO_HOURS_MS);
  await waitForText(page, "上次在线");
  await captureBothSizes(context, page, "widgets-stale");

  await simulator.stopListening();
  await clickButton(page, "返回");
  await clickTab(page, "概览");
  await waitForText(page, "暂时只能查看");
  await openWidgetSetup(page);
  await captureBothSizes(context, page, "widgets-offline");

  await page.goto("/widget?widgetId=slot1");
  await waitForText(page, "这是小组件保存的数据");
  await context.saveScreenshots(page, "widgets-link");
}

async function captureMissingData(context: SceneContext) {
  const phone = await context.openPhone();
  const { page } = phone;
  await connectAndSignIn(phone);
  await clickButton(page, /切换 NAS/);
  await submitServerForm(phone, { label: "爸爸妈妈家客厅里的那台 NAS" });
  await clickButton(page, "信任此证书");
  await waitForText(page, "登录 NAS");
  await switchServer(page, /书房/);
  await openWidgetSetup(page);
  await page.getByRole("radio", { name: /爸爸妈妈家/ }).click();
  await captureBothSizes(context, page, "widgets-no-snapshot");

  await clickButton(page, "保存");
  await clickButton(page, "返回");
  await switchServer(page, /爸爸妈妈家/);
  await clickButton(page, "编辑 NAS");
  await clickButton(page, /^移除/);
  await clickButton(page, "移除");
  await openWidgetSetup(page);
  await captureBothSizes(context, page, "widgets-removed");
}

async function switchServer(page: Page, name: RegExp) {
  await clickButton(page, /切换 NAS/);
  await page.getByRole("radio", { name }).click();
}

export default async function captureWidgets(context: SceneContext) {
  await captureSnapshotStates(context);
  await captureMissingData(context);
}
