import { startSimulator } from "@homebay/dev/simulator/index.ts";
import { screen } from "@testing-library/react-native";
import { launchCompanionApp, sendPrompt } from "../support/companionApp.ts";
import { pressButton, pressTab, setSwitch } from "../support/interactions.ts";
import { startRealCompanion } from "../support/realCompanion.ts";

const VIDEOS_PER_REQUEST = 6;

let simulator, companion;

beforeAll(async () => {
  simulator = await startSimulator({ withSamples: true });
  companion = await startRealCompanion(simulator);
});

afterAll(async () => {
  await companion.close();
  await simulator.close();
});

function findContentRequests() {
  return companion.model.requests.filter(({ body }) => body.includes("image_url"));
}

async function allowVideos() {
  await pressTab("规则");
  await pressButton("添加文件夹");
  await pressButton("video");
  await pressButton("为此文件夹添加规则");
  await setSwitch("允许发送 /video 中的视频", true);
  await screen.findByText("已保存");
}

test("video content is sent only once its policy allows it, with a log entry per file", async () => {
  await launchCompanionApp(simulator, companion.url, "/ask");

  await sendPrompt("哪些视频里有海边");
  await screen.findByText(/隐私规则不允许发送 15 个视频文件的内容/);
  await pressButton("隐私规则");
  await pressTab("外发记录");
  expect(await screen.findByText("没有文件内容被发送过")).toBeOnTheScreen();
  expect(companion.model.requests.at(-1).body).toContain(".mp4");
  expect(findContentRequests()).toEqual([]);

  await allowVideos();
  await pressButton("返回");
  await pressButton("重新提问");
  await pressButton("查看记录");
  expect(await screen.findAllByText(/admin · 发往模型服务商/)).toHaveLength(VIDEOS_PER_REQUEST);
  expect(findContentRequests()).toHaveLength(VIDEOS_PER_REQUEST);
});
