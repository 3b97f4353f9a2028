import { sendPrompt, signInAndOpenAsk } from "../../support/browser/ask.ts";
import { clickButton, fillField, waitForText } from "../../support/browser/flows.ts";
import { startRealCompanion } from "../../support/realCompanion.ts";
import type { SceneContext } from "../scene.ts";

export default async function captureFileResults({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  const { page } = phone;
  const companion = await startRealCompanion(phone.simulator);
  try {
    await signInAndOpenAsk(phone, companion.url);
    await sendPrompt(page, "找山海之间");
    await clickButton(page, "在“文件”中打开");
    await waitForText(page, "助手结果");
    await saveScreenshots(page, "files-results");

    await clickButton(page, "选择");
    await page.getByRole("checkbox", { name: "第1集.srt" }).click();
    await clickButton(page, "重命名");
    await fillField(page, "名称", "第1集 中文字幕");
    await saveScreenshots(page, "files-rename");
  } finally {
    await companion.close();
  }
}
