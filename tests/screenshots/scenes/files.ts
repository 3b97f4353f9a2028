import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure, DEFAULT_SHARES } from "@homebay/dev/simulator/index.ts";
import type { Page } from "playwright-core";
import {
  clickButton,
  clickTab,
  connectAndSignIn,
  fillField,
  waitForText,
} from "../../support/browser/flows.ts";
import { writeNasFiles } from "../../support/nasFiles.ts";
import { LIST_CALL } from "../../support/numberedFiles.ts";
import type { SceneContext } from "../scene.ts";

const LONG_NAME = "2026 年外婆八十大寿全家聚会的宾客名单和座位安排（最终修订版）.xlsx";

async function longPressEntry(page: Page, name: string) {
  await page.getByRole("button", { name, exact: true }).click({ delay: 900 });
}

async function captureBrowsing({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone({ fileStation: { taskStepDelayMs: 600 } });
  const { page, simulator } = phone;
  await connectAndSignIn(phone);
  await clickTab(page, "文件");
  await waitForText(page, "个人文件夹");
  await saveScreenshots(page, "files-shares");

  for (const name of ["photo", "2025", "海边"]) await clickButton(page, name);
  await waitForText(page, "IMG_4053.jpg");
  await saveScreenshots(page, "files-directory");
  await clickButton(page, "排序方式");
  await saveScreenshots(page, "files-sort");
  await clickButton(page, "关闭");
  await page.getByRole("checkbox", { name: "音频" }).click();
  await saveScreenshots(page, "files-no-match");

  await clickButton(page, "添加");
  await saveScreenshots(page, "files-add");
  await clickButton(page, "新建文件夹");
  await fillField(page, "名称", "日出 05:30");
  await clickButton(page, "创建");
  await saveScreenshots(page, "files-new-directory");
  await clickButton(page, "关闭");

  await page.getByRole("link", { name: "photo" }).click();
  await fillField(page, "搜索此文件夹", "img");
  await waitForText(page, /^IMG_/);
  await saveScreenshots(page, "files-search");
  await clickButton(page, "清除搜索");

  const restoreListing = simulator.overrideResponse(LIST_CALL, () => new Promise(() => {}));
  await clickButton(page, "2024");
  await saveScreenshots(page, "files-loading");
  restoreListing();
  await clickButton(page, "返回上一级");
  simulator.overrideResponse(LIST_CALL, () => createFailure(407));
  await clickButton(page, "2026");
  await waitForText(page, "无法加载");
  await saveScreenshots(page, "files-error");
  await simulator.stopListening();
  await clickButton(page, "重试");
  await waitForText(page, "暂时只能查看");
  await clickButton(page, "返回上一级");
  await saveScreenshots(page, "files-offline");
}

async function captureOperations({ openPhone, saveScreenshots }: SceneContext) {
  const readOnlyPaths = { [MEMBER_ACCOUNT.name]: ["/documents/合同"] };
  const phone = await openPhone({
    shares: DEFAULT_SHARES.map((share) => ({ ...share, readOnlyPaths })),
    fileStation: { taskStepDelayMs: 3_000 },
  });
  const { page, simulator } = phone;
  simulator.updateShare("downloads", { isRecycleBinAdminOnly: true });
  writeNasFiles(simulator, {
    [`/documents/${LONG_NAME}`]: new Uint8Array(48_000),
    "/documents/扫描件/长白山行程.docx": "",
    "/documents/#recycle/旧合同.pdf": new Uint8Array(910_000),
  });
  await connectAndSignIn(phone, { account: MEMBER_ACCOUNT });
  await clickTab(page, "文件");
  await clickButton(page, "documents");
  await clickButton(page, LONG_NAME);
  await saveScreenshots(page, "files-details");
  await clickButton(page, "返回");

  await longPressEntry(page, LONG_NAME);
  for (const name of ["合同", "长白山行程.docx"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await saveScreenshots(page, "files-selection");
  await clickButton(page, "移至回收站");
  await saveScreenshots(page, "files-recycle");
  await clickButton(page, "取消");
  await clickButton(page, "移动");
  await saveScreenshots(page, "files-picker");
  await clickButton(page, "扫描件");
  await clickButton(page, "移动到此处");
  await saveScreenshots(page, "files-conflicts");
  await clickButton(page, "跳过");
  await waitForText(page, "50%");
  // The move that fails leaves part of its directory behind.
  writeNasFiles(simulator, { "/documents/扫描件/合同/": "" });
  await saveScreenshots(page, "files-progress");
  await waitForText(page, "操作未全部完成");
  await saveScreenshots(page, "files-report");
  await clickButton(page, "知道了");

  await clickButton(page, "回收站");
  await longPressEntry(page, "旧合同.pdf");
  await saveScreenshots(page, "files-recycle-bin");
  await clickButton(page, "退出选择");
  await page.getByRole("link", { name: "共享文件夹" }).click();
  await clickButton(page, "downloads");
  await longPressEntry(page, "装修资料.zip");
  await clickButton(page, "移至回收站");
  await saveScreenshots(page, "files-delete-warning");
}

export default async function captureFiles(context: SceneContext) {
  await captureBrowsing(context);
  await captureOperations(context);
}
