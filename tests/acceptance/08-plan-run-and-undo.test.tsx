import { startSimulator } from "@homebay/dev/simulator/index.ts";
import { screen } from "@testing-library/react-native";
import { launchCompanionApp, sendPrompt } from "../support/companionApp.ts";
import { pressButton } from "../support/interactions.ts";
import { listFootagePaths, startRealCompanion } from "../support/realCompanion.ts";

let simulator, companion;

beforeAll(async () => {
  simulator = await startSimulator({ withSamples: true });
  companion = await startRealCompanion(simulator);
});

afterAll(async () => {
  await companion.close();
  await simulator.close();
});

test("a plan to sort the footage by month is previewed, run and undone", async () => {
  const originalPaths = listFootagePaths(simulator);
  await launchCompanionApp(simulator, companion.url, "/ask");

  await sendPrompt("把素材按月整理");
  await pressButton("预览方案");
  await screen.findByText("DJI_0412.mp4");
  expect(screen.getAllByLabelText(/^到 \/video\/素材\/\d{4}-\d\d\/$/)).toHaveLength(8);
  expect(screen.queryByText(/删除|回收站/)).toBeNull();
  expect(listFootagePaths(simulator)).toEqual(originalPaths);

  await pressButton("执行 8 步");
  await screen.findByText("整理完成，文件已在新位置");
  expect(listFootagePaths(simulator)).toEqual(
    Array(8).fill(expect.stringMatching(/^\d{4}-\d\d\/DJI_/)),
  );

  await pressButton("撤销");
  await pressButton("确认撤销");
  await screen.findByText("文件已回到原来的位置");
  expect(listFootagePaths(simulator)).toEqual(originalPaths);
});
