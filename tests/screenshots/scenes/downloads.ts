import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import {
  clickButton,
  clickTab,
  connectAndSignIn,
  fillField,
  waitForText,
} from "../../support/browser/flows.ts";
import type { SceneContext } from "../scene.ts";

const LONG_TITLE = "[纪录片] 舌尖上的家乡味道 第一季至第三季 全 21 集 4K 修复版 国语中字.mkv";

async function openDownloads({ openPhone }: SceneContext, simulatorOptions = {}, account?) {
  const phone = await openPhone(simulatorOptions);
  await connectAndSignIn(phone, { account });
  await clickTab(phone.page, "下载");
  return phone;
}

async function captureTaskList(context: SceneContext) {
  const { saveScreenshots } = context;
  const { page, simulator } = await openDownloads(context);
  await waitForText(page, "进行中");
  await saveScreenshots(page, "downloads");

  await clickButton(page, /^debian/);
  await saveScreenshots(page, "downloads-details");
  await clickButton(page, "移除任务");
  await saveScreenshots(page, "downloads-remove");
  await clickButton(page, "取消");
  await clickButton(page, "批量操作");
  await saveScreenshots(page, "downloads-bulk");
  await clickButton(page, "关闭");

  await simulator.stopListening();
  await waitForText(page, "暂时只能查看");
  await saveScreenshots(page, "downloads-offline");
}

async function captureAddSheet(context: SceneContext) {
  const { saveScreenshots } = context;
  const { page } = await openDownloads(context, { downloadStation: { tasks: [] } });
  await waitForText(page, "不需要开着手机");
  await saveScreenshots(page, "downloads-empty");

  await clickButton(page, "添加");
  await saveScreenshots(page, "downloads-add");
  await fillField(page, "下载链接", "https://files.example.com/stories.zip\nftp://x");
  await clickButton(page, "开始下载");
  await saveScreenshots(page, "downloads-add-invalid");
  await clickButton(page, /^目的地文件夹/);
  await saveScreenshots(page, "downloads-destination");
  await clickButton(page, "下载到此处");

  await clickTab(page, "种子文件");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, /^选择种子文件/);
  const buffer = Buffer.from(`d4:infod4:name${Buffer.byteLength(LONG_TITLE)}:${LONG_TITLE}ee`);
  const torrent = {
    name: "舌尖上的家乡味道.torrent",
    mimeType: "application/x-bittorrent",
    buffer,
  };
  await (await fileChooser).setFiles(torrent);
  await saveScreenshots(page, "downloads-add-torrent");
  await clickButton(page, "开始下载");
  await waitForText(page, "进行中");
  await saveScreenshots(page, "downloads-added");
}

async function captureNotices(context: SceneContext) {
  const phoneWithoutPackage = await openDownloads(context, { packages: [] });
  await context.saveScreenshots(phoneWithoutPackage.page, "downloads-not-installed");

  const account = { ...MEMBER_ACCOUNT, deniedPackages: ["DownloadStation"] };
  const { page } = await openDownloads(context, { accounts: [account] }, account);
  await waitForText(page, "NAS 未授予此操作的权限");
  await context.saveScreenshots(page, "downloads-not-permitted");
}

export default async function captureDownloads(context: SceneContext) {
  await captureTaskList(context);
  await captureAddSheet(context);
  await captureNotices(context);
}
