import { createErrorReply } from "@homebay/dev/fake-model/protocol.ts";
import { sendPrompt, signInAndOpenAsk } from "../../support/browser/ask.ts";
import { clickButton, clickTab, fillField, waitForText } from "../../support/browser/flows.ts";
import { startRealCompanion } from "../../support/realCompanion.ts";
import type { SceneContext } from "../scene.ts";

const HEIGHT_ABOVE_KEYBOARD = 460;

async function captureResults(page, saveState) {
  await waitForText(page, "容器已连接");
  await saveState("ask-empty");
  await clickButton(page, "容器已连接");
  await saveState("ask-container");
  await clickButton(page, "关闭");

  await clickButton(page, "找去年春节的照片");
  await waitForText(page, "在“照片”中打开");
  await saveState("ask-photos");
  await sendPrompt(page, "哪些文件夹最占空间");
  await page.getByRole("button", { name: /^photo/ }).waitFor();
  await saveState("ask-sizes");
  await sendPrompt(page, "找山海之间");
  await waitForText(page, "第10集.mp4");
  await saveState("ask-files");
}

async function capturePlan(page, saveState) {
  await sendPrompt(page, "把素材按月整理");
  await waitForText(page, "待确认");
  await saveState("ask-plan");
  await clickButton(page, "预览方案");
  await waitForText(page, "DJI_0412.mp4");
  await saveState("plan-preview");
  await clickButton(page, "执行 8 步");
  await waitForText(page, "整理完成");
  await saveState("plan-done");
  await clickButton(page, "撤销");
  await saveState("plan-undo");
  await clickButton(page, "确认撤销");
  await waitForText(page, "文件已回到原来的位置");
  await clickButton(page, /个文件夹仍保留/);
  await saveState("plan-undone");
  await clickButton(page, "返回");
}

async function capturePrivacy(page, saveState) {
  await sendPrompt(page, "哪些视频里有海边");
  await waitForText(page, "隐私规则不允许");
  await saveState("ask-blocked");
  await clickButton(page, "隐私规则");
  await waitForText(page, "未允许任何文件夹");
  await saveState("privacy-empty");
  await clickButton(page, "添加文件夹");
  await clickButton(page, "video");
  await saveState("privacy-add");
  await clickButton(page, "为此文件夹添加规则");
  await page.getByLabel("允许发送 /video 中的视频").click();
  await clickTab(page, "外发记录");
  await waitForText(page, "没有文件内容被发送过");
  await saveState("transfer-log-empty");
  await clickButton(page, "返回");

  await clickButton(page, "重新提问");
  await waitForText(page, "继续查看");
  await saveState("ask-coverage");
  await clickButton(page, "查看记录");
  await waitForText(page, "发往模型服务商");
  await saveState("transfer-log");
  await clickButton(page, "返回");
}

async function captureModelFailures(page, saveState, model) {
  model.setResponder(() => new Promise(() => {}));
  await sendPrompt(
    page,
    "把爸爸手机里 2019 年到 2023 年的照片，按年份和月份分别放到“家庭相册”下面",
  );
  await waitForText(page, "正在等待模型");
  await saveState("ask-pending");
  await clickButton(page, "停止回答");
  await waitForText(page, "已停止回答");

  model.setResponder(() => createErrorReply(402, "Insufficient balance"));
  await sendPrompt(page, "找身份证的扫描件");
  await waitForText(page, "余额不足");
  await saveState("ask-failed");
}

async function captureReopenedConversation(page, saveState) {
  await clickButton(page, "返回");
  await clickButton(page, /^助手/);
  await waitForText(page, "容器已连接");
  await saveState("ask-history");
  await clickButton(page, "新对话");
  await saveState("ask-new-conversation");
  await clickButton(page, "取消");

  await fillField(page, "向助手提问", "把爸爸手机里的照片按年份整理，文件名前面加上拍摄日期");
  await page.setViewportSize({ ...page.viewportSize(), height: HEIGHT_ABOVE_KEYBOARD });
  await saveState("ask-keyboard");
}

/** The main path, against the real companion. */
export default async function captureAsk({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  const { page } = phone;
  const saveState = (name) => saveScreenshots(page, name);
  const companion = await startRealCompanion(phone.simulator);
  try {
    await signInAndOpenAsk(phone, companion.url);
    await captureResults(page, saveState);
    await capturePlan(page, saveState);
    await capturePrivacy(page, saveState);
    await captureModelFailures(page, saveState, companion.model);
    await captureReopenedConversation(page, saveState);
  } finally {
    await companion.close();
  }
}
