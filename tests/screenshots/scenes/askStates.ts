import { FakeCompanionError, startFakeCompanion } from "@homebay/dev/fake-companion/index.ts";
import { generateCertificate } from "@homebay/dev/simulator/http/certificate.ts";
import { sendPrompt, signInAndOpenAsk } from "../../support/browser/ask.ts";
import { clickButton, fillField, waitForText } from "../../support/browser/flows.ts";
import type { SceneContext } from "../scene.ts";

const LONG_DIRECTORY = "/photo/爸爸的旧手机备份/2019 年国庆节全家去云南大理和丽江旅行";
const LARGE_PLAN = {
  title: "把旧手机备份和航拍素材按年份、月份归档",
  stepCount: 10_000,
  stepOverrides: [
    {
      fromPath: `${LONG_DIRECTORY}/mmexport1570012345678_洱海边的全家福.jpg`,
      toPath: "/photo/家庭相册/2019/10/2019-10-02_洱海边的全家福.jpg",
    },
    {
      op: "rename",
      fromPath: "/documents/扫描件/scan001.pdf",
      toPath: "/documents/扫描件/房产证 001.pdf",
    },
  ],
  warnings: [
    { code: "crosses_share", stepCount: 120 },
    { code: "widens_policy", stepCount: 8 },
  ],
  blockedStepIndex: 2,
  runErrors: { 4200: "no_space" },
  undoErrors: {
    1: "target_exists",
    7: "target_exists",
    310: "source_changed",
    2048: "source_missing",
  },
};

async function captureConnection(page, saveState, companion) {
  await waitForText(page, "三步启用助手");
  await saveState("ask-setup");
  await companion.listener.stop();
  await clickButton(page, "填写容器地址");
  await fillField(page, "助手容器地址", companion.url);
  await clickButton(page, "保存");
  await waitForText(page, "无法连接助手容器");
  await saveState("ask-unreachable");

  await companion.listener.start();
  await waitForText(page, "信任助手容器的证书");
  await saveState("ask-certificate");
  companion.overrides.set("GET /health", () =>
    Promise.reject(new FakeCompanionError("session_address_mismatch")),
  );
  await clickButton(page, "信任此证书");
  await waitForText(page, "容器无法验证你的登录");
  await saveState("ask-session-rejected");
  companion.overrides.clear();
  await clickButton(page, "重试");
}

async function captureLargePlan(page, saveState, { state }) {
  await clickButton(page, "整理记录");
  await waitForText(page, "暂无整理记录");
  await saveState("plans-empty");
  await clickButton(page, "返回");

  state.addPlan({ title: "集中重复的视频" }).discard();
  state.addPlan({ stepCount: 42 }).run();
  const plan = state.addPlan(LARGE_PLAN);
  await clickButton(page, "整理记录");
  await clickButton(page, /^把旧手机备份/);
  await waitForText(page, "执行前请确认");
  await saveState("plan-warnings");
  for (const checkbox of await page.getByRole("checkbox").all()) await checkbox.click();
  await clickButton(page, "执行 10000 步");
  await waitForText(page, "执行中");
  await saveState("plan-running");

  plan.advanceTo(null);
  await waitForText(page, "请腾出空间");
  await saveState("plan-failed");
  await clickButton(page, "定位到第 4201 步");
  await waitForText(page, "DJI_4202.mp4");
  await saveState("plan-failed-step");
  await clickButton(page, "撤销");
  await clickButton(page, "确认撤销");
  await waitForText(page, "原位置已有同名文件，已跳过");
  await saveState("plan-skipped");
  await clickButton(page, "返回");
  await waitForText(page, "另有 1 步");
  await saveState("plans");
  await clickButton(page, "返回");
}

async function capturePolicies(page, saveState, { state }) {
  const flags = { images: false, documents: false, videos: false };
  state.policies.items = [
    { ...flags, directoryPath: "/photo", images: true, videos: true },
    { ...flags, directoryPath: "/photo/证件" },
    { ...flags, directoryPath: LONG_DIRECTORY, images: true },
    { ...flags, directoryPath: "/documents/菜谱", documents: true },
  ];
  await clickButton(page, "返回");
  await clickButton(page, "隐私规则");
  await waitForText(page, "/photo/证件");
  await saveState("privacy");
  await clickButton(page, "移除 /photo/证件 的规则");
  await saveState("privacy-remove");
  await clickButton(page, "取消");
  await clickButton(page, "返回");
}

async function captureOutage({ page, simulator }, saveState, companion) {
  await clickButton(page, /^助手/);
  companion.overrides.set("GET /results/{id}", () =>
    Promise.reject(new FakeCompanionError("expired")),
  );
  await sendPrompt(page, "找合同和发票");
  await waitForText(page, "现已过期");
  const progress = { stage: "inspecting", completedCount: 16, totalCount: 48 };
  companion.state.answerOverrides = { state: "pending", progress };
  await sendPrompt(page, "找有猫的照片");
  await waitForText(page, "正在查看内容");
  await saveState("ask-progress");

  await simulator.stopListening();
  await companion.listener.stop();
  await waitForText(page, "暂时只能查看");
  await saveState("ask-offline");
}

/** States that the sample files cannot produce, against the fake companion. */
export default async function captureAskStates({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  const { page } = phone;
  const saveState = (name) => saveScreenshots(page, name);
  const companion = await startFakeCompanion(await generateCertificate());
  companion.state.health.state = "indexing";
  companion.state.health.details.index.indexedShareCount = 2;
  try {
    await signInAndOpenAsk(phone, "");
    await captureConnection(page, saveState, companion);
    await captureLargePlan(page, saveState, companion);
    await capturePolicies(page, saveState, companion);
    await captureOutage(phone, saveState, companion);
  } finally {
    await companion.listener.stop();
  }
}
