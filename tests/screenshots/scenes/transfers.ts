import { PassThrough } from "node:stream";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import {
  clickButton,
  clickTab,
  connectAndSignIn,
  waitForText,
} from "../../support/browser/flows.ts";
import { writeNasFiles } from "../../support/nasFiles.ts";
import type { SceneContext } from "../scene.ts";

const MEGABYTE = 1024 ** 2;
const LONG_NAME = "2026 年春节全家在外婆家门口拍的合影（修图后的最终版本）.jpg";
const DIRECTORY_NAME = "2026 年从家里的 NAS 下载的照片和资料";
const ARCHIVE_NAME = "装修资料.zip";

async function uploadFiles(page, label, sizesByName) {
  await clickButton(page, "添加");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), clickButton(page, label)]);
  await chooser.setFiles(
    Object.entries(sizesByName).map(([name, sizeMb]) => ({
      name,
      mimeType: "image/jpeg",
      buffer: Buffer.alloc(sizeMb * MEGABYTE),
    })),
  );
}

/** Videos never finish uploading, PDFs exceed the quota, and each download stops at 60%. */
function prepareNas(simulator) {
  writeNasFiles(simulator, {
    [`/downloads/${LONG_NAME}`]: Buffer.alloc(2 * MEGABYTE),
    "/downloads/IMG.jpg": Buffer.alloc(MEGABYTE),
    [`/downloads/${ARCHIVE_NAME}`]: Buffer.alloc(20 * MEGABYTE),
  });
  simulator.overrideResponse({ method: "upload" }, ({ file }, runRealHandler) => {
    if (file.fileName.endsWith(".mov")) return new Promise(() => {});
    return file.fileName.endsWith(".pdf") ? createFailure(415) : runRealHandler();
  });
  simulator.overrideResponse({ method: "download" }, () => {
    const body = new PassThrough();
    body.write(Buffer.alloc(12 * MEGABYTE));
    return { status: 200, headers: { "Content-Type": "application/octet-stream" }, body };
  });
}

async function captureQuestions(page, saveScreenshots) {
  await page.evaluate(() => sessionStorage.setItem("deniedPermission", "camera"));
  await clickButton(page, "添加");
  await clickButton(page, /^拍照/);
  await waitForText(page, "未获得相机权限");
  await saveScreenshots(page, "transfers-permission");
  await clickButton(page, "关闭");
  await page.evaluate(() => sessionStorage.removeItem("deniedPermission"));

  await uploadFiles(page, "从相册选择", { [LONG_NAME]: 3, "IMG.jpg": 1, "IMG_2041.jpg": 1 });
  await waitForText(page, "名称重复");
  await saveScreenshots(page, "transfers-conflicts");
  await clickButton(page, "全部跳过");
  await waitForText(page, "已完成 1 项");
  await saveScreenshots(page, "transfers-tray-done");

  await uploadFiles(page, /^拍照/, { "shot.jpg": 2 });
  await waitForText(page, "已有同名文件");
  await saveScreenshots(page, "transfers-conflict");
  await clickButton(page, "跳过");
}

async function captureDownloads(page, saveScreenshots) {
  await page.getByRole("button", { name: /^IMG_2041/ }).click({ delay: 800 });
  await clickButton(page, "下载");
  await saveScreenshots(page, "transfers-destination");
  await page.evaluate(() => sessionStorage.setItem("deniedPermission", "gallery"));
  await clickButton(page, "保存到相册");
  await waitForText(page, "无法保存到相册");
  await saveScreenshots(page, "transfers-gallery-refused");
  await clickButton(page, "取消");
  await clickButton(page, "退出选择");

  await clickButton(page, new RegExp(`^${ARCHIVE_NAME}`));
  await clickButton(page, "用其他应用打开");
  await waitForText(page, "12.0 MB / 20.0 MB");
  await saveScreenshots(page, "transfers-open-with");
  await clickButton(page, "取消");
  await page.evaluate((name) => sessionStorage.setItem("pickedDirectory", name), DIRECTORY_NAME);
  await clickButton(page, "下载");
  await clickButton(page, "返回");
}

async function captureList({ page, simulator }, saveScreenshots) {
  await uploadFiles(page, "选择文件", {
    "春节账单.pdf": 1,
    "年夜饭.mov": 2,
    "放烟花.mov": 1.5,
    "拜年.mov": 0.5,
  });
  await waitForText(page, "正在传输 4 项");
  await saveScreenshots(page, "transfers-tray");
  await clickButton(page, /^传输列表/);
  await saveScreenshots(page, "transfers-list");

  await simulator.stopListening();
  await waitForText(page, "连接恢复后自动继续");
  await saveScreenshots(page, "transfers-offline");

  await clickButton(page, "全部取消");
  await clickButton(page, "清除已完成");
  await clickButton(page, "清除未完成");
  await saveScreenshots(page, "transfers-discard");
  await clickButton(page, "丢弃");
  await saveScreenshots(page, "transfers-empty");
}

export default async function captureTransfers({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  prepareNas(phone.simulator);
  await connectAndSignIn(phone);
  await clickTab(phone.page, "文件");
  await clickButton(phone.page, /^downloads/);
  await captureQuestions(phone.page, saveScreenshots);
  await captureDownloads(phone.page, saveScreenshots);
  await captureList(phone, saveScreenshots);
}
