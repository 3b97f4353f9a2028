import { createFailure } from "@homebay/dev/simulator/index.ts";
import {
  clickButton,
  clickTab,
  connectAndSignIn,
  fillField,
  waitForText,
} from "../../support/browser/flows.ts";
import type { BrowserPhone } from "../../support/browser/session.ts";
import type { SceneContext } from "../scene.ts";

const DISKS = [
  { id: "sda", temperatureC: 36 },
  { id: "sdb", temperatureC: 37 },
  { id: "sdc", temperatureC: 44, status: "abnormal", badSectorCount: 8 },
  { id: "sdd", temperatureC: 51, status: "failing", badSectorCount: 312 },
];

async function openManage(phone: BrowserPhone) {
  await connectAndSignIn(phone);
  await clickTab(phone.page, "更多");
  await clickButton(phone.page, /^管理/);
}

async function captureScreens({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone({ core: { disks: DISKS, blockingTasks: ["storage:expanding"] } });
  const { page } = phone;
  await openManage(phone);
  await waitForText(page, "硬盘 1");
  await saveScreenshots(page, "manage");

  for (const [rowName, expectedText, name] of [
    [/^硬盘 3/, "读取错误率", "manage-disk"],
    [/^系统日志/, "link up", "manage-log"],
    [/^套件更新/, "Hyper Backup", "manage-updates"],
  ] as const) {
    await clickButton(page, rowName);
    await waitForText(page, expectedText);
    await saveScreenshots(page, name);
    await clickButton(page, "返回");
  }

  await clickButton(page, "重新启动");
  await saveScreenshots(page, "manage-reboot");
  await fillField(page, "输入“书房 NAS”以确认", "书房 NAS");
  await clickButton(page, "立即重新启动");
  await waitForText(page, "不宜中断");
  await saveScreenshots(page, "manage-reboot-blocked");
}

async function captureFailures({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone({ core: { hasInternetAccess: false } });
  const { page, simulator } = phone;
  simulator.overrideResponse({ method: "load_info" }, () => createFailure(117));
  await openManage(phone);
  await waitForText(page, "无法检查更新");
  await saveScreenshots(page, "manage-error");
  await clickButton(page, /^套件更新/);
  await saveScreenshots(page, "manage-updates-failed");
}

export default async function captureManage(context: SceneContext) {
  await captureScreens(context);
  await captureFailures(context);
}
