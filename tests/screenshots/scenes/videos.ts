import { createFailure } from "@homebay/dev/simulator/index.ts";
import {
  clickButton,
  clickTab,
  connectAndSignIn,
  fillField,
  waitForText,
} from "../../support/browser/flows.ts";
import {
  clickPlayerButton,
  dragSeekBar,
  openSampleShow,
  waitForPlaybackBeyond,
} from "../../support/browser/player.ts";
import { writeNasFiles } from "../../support/nasFiles.ts";
import type { SceneContext } from "../scene.ts";

const UNPLAYABLE_PATH = "/video/2009 年全家第一次去海南三亚过春节的录像（爷爷奶奶也在）完整版.rmvb";
const SHEET_BUTTONS = {
  quality: "画质",
  speed: "倍速",
  subtitles: "字幕",
  audio: "音轨",
  playlist: "选集",
};

async function saveBothOrientations({ saveScreenshots }: SceneContext, page, name: string) {
  const { width, height } = page.viewportSize();
  await saveScreenshots(page, name);
  await page.setViewportSize({ width: height, height: width });
  await saveScreenshots(page, `${name}-landscape`);
  await page.setViewportSize({ width, height });
}

async function capturePlayer(context: SceneContext, page) {
  await clickButton(page, "播放第 1 集");
  await waitForPlaybackBeyond(page, 0);
  await clickPlayerButton(page, "暂停");
  await dragSeekBar(page, 0.64);
  await saveBothOrientations(context, page, "player");
  for (const [name, label] of Object.entries(SHEET_BUTTONS)) {
    await clickButton(page, label);
    await context.saveScreenshots(page, `player-${name}`);
    await clickButton(page, "关闭");
  }
}

async function captureCasting(context: SceneContext, page) {
  await clickButton(page, "投屏");
  await waitForText(page, "客厅电视");
  await context.saveScreenshots(page, "cast-sheet");
  await clickButton(page, "通过 IP 地址添加电视");
  await fillField(page, "电视的 IP 地址", "192.168.1");
  await clickButton(page, "查找电视");
  await context.saveScreenshots(page, "cast-address");
  await clickButton(page, "取消");
  await page.getByRole("radio", { name: /客厅电视/ }).click();
  await waitForText(page, "正在投屏到");
  await saveBothOrientations(context, page, "casting");
}

async function captureWithVideoStation(context: SceneContext) {
  const { openPhone, saveScreenshots } = context;
  const phone = await openPhone();
  const { page, simulator } = phone;
  await connectAndSignIn(phone);
  const restoreMovies = simulator.overrideResponse({ api: "SYNO.VideoStation.Movie" }, () =>
    createFailure(117),
  );
  await clickTab(page, "媒体");
  await waitForText(page, "错误代码 117");
  await saveScreenshots(page, "videos-error");
  restoreMovies();

  await openSampleShow(page);
  await capturePlayer(context, page);
  await captureCasting(context, page);
  await clickButton(page, "返回");
  await saveScreenshots(page, "show");
  await clickButton(page, "结束投屏");
  await clickButton(page, "返回");
  await page.getByRole("checkbox", { name: "电影" }).click();
  await saveScreenshots(page, "videos");
  await page.getByRole("checkbox", { name: "家庭视频" }).click();
  await saveScreenshots(page, "videos-home");
  await clickButton(page, /的更多操作/);
  await saveScreenshots(page, "videos-resume-menu");
}

async function captureWithoutVideoStation(context: SceneContext) {
  const { openPhone, saveScreenshots } = context;
  const phone = await openPhone({ packages: [] });
  const { page, simulator } = phone;
  writeNasFiles(simulator, { [UNPLAYABLE_PATH]: "not a video" });
  await connectAndSignIn(phone);
  await clickTab(page, "媒体");
  await saveScreenshots(page, "videos-no-directory");
  await clickButton(page, "选择文件夹");
  await clickButton(page, /^video/);
  await clickButton(page, "选择此文件夹");
  await waitForText(page, "2009 年");
  await saveScreenshots(page, "videos-directory");

  await clickButton(page, /2009 年/);
  await waitForText(page, "无法播放此视频");
  await saveBothOrientations(context, page, "player-unplayable");
  simulator.overrideResponse({ method: "download" }, () => ({ status: 403 }));
  await clickButton(page, "重试");
  await waitForText(page, "下载权限");
  await saveScreenshots(page, "player-refused");
  await simulator.stopListening();
  await clickButton(page, "重试");
  await waitForText(page, "连接恢复后继续播放");
  await saveScreenshots(page, "player-offline");
}

async function captureSubtitleError(context: SceneContext) {
  const phone = await context.openPhone();
  const { page, simulator } = phone;
  writeNasFiles(simulator, { "/video/电视剧/山海之间/第1集.chs.srt": "not a subtitle" });
  await connectAndSignIn(phone);
  await openSampleShow(page);
  await clickButton(page, "播放第 1 集");
  await waitForPlaybackBeyond(page, 0);
  await clickPlayerButton(page, "暂停");
  await clickButton(page, "字幕");
  await waitForText(page, "重试");
  await saveBothOrientations(context, page, "player-subtitle-error");
}

export default async function captureVideos(context: SceneContext) {
  await captureWithVideoStation(context);
  await captureWithoutVideoStation(context);
  await captureSubtitleError(context);
}
