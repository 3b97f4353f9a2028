import { sendPrompt, signInAndOpenAsk } from "../support/browser/ask.ts";
import { clickButton, waitForText } from "../support/browser/flows.ts";
import { startBrowserSession } from "../support/browser/session.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { listFootagePaths, startRealCompanion } from "../support/realCompanion.ts";

test("a request becomes a plan that is run, seen in Files and undone from the history", async () => {
  const session = await startBrowserSession();
  registerCleanup(session.close);
  const phone = await session.openPhone();
  const { page, simulator } = phone;
  const companion = await startRealCompanion(simulator);
  registerCleanup(companion.close);
  const originalPaths = listFootagePaths(simulator);

  await signInAndOpenAsk(phone, companion.url);
  await sendPrompt(page, "把素材按月整理");
  await clickButton(page, "预览方案");
  await page.getByRole("button", { name: "执行 8 步" }).dblclick();
  await waitForText(page, "整理完成");
  const movedPaths = listFootagePaths(simulator);
  expect(movedPaths).toEqual(Array(8).fill(expect.stringMatching(/^\d{4}-\d\d\/DJI_/)));

  await clickButton(page, "在“文件”中查看");
  await waitForText(page, movedPaths[0].split("/")[0]);
  await page.getByRole("tab", { name: /^更多/ }).click();
  await clickButton(page, "整理记录");
  await clickButton(page, "撤销");
  await clickButton(page, "确认撤销");
  await page.getByRole("button", { name: "确认撤销" }).waitFor({ state: "hidden" });
  await clickButton(page, "返回");
  await page.getByRole("tab", { name: "文件" }).click();
  await waitForText(page, "DJI_0412.mp4");

  expect(listFootagePaths(simulator)).toEqual(originalPaths);
  expect(phone.pageErrors).toEqual([]);
});
