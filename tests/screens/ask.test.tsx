import { FakeCompanionError } from "@homebay/dev/fake-companion/index.ts";
import { generateCertificate } from "@homebay/dev/simulator/http/certificate.ts";
import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import {
  launchCompanionApp,
  restartAndOpen,
  sendPrompt,
  startFakeServers,
} from "../support/companionApp.ts";
import { fillField, pressButton } from "../support/interactions.ts";
import { writeNasFiles } from "../support/nasFiles.ts";

const ANSWER = "找到了这些文件。";
const SLOW_ANSWER = {
  state: "pending",
  progress: { stage: "inspecting", completedCount: 16, totalCount: 48 },
};

let simulator, companion, openApp, findRequests;

beforeEach(async () => {
  ({ simulator, companion, openApp, findRequests } = await startFakeServers({ packages: [] }));
});

async function openAndAsk(text = "找合同") {
  const services = await openApp("/ask");
  await sendPrompt(text);
  return services;
}

describe("connection", () => {
  test("without a companion, the setup steps lead to its address and then to Ask", async () => {
    await launchCompanionApp(simulator, null, "/ask");

    await pressButton("填写容器地址");
    await fillField("助手容器地址", companion.url);
    await pressButton("保存");

    expect(await screen.findByText("容器已连接")).toBeOnTheScreen();
  });

  test("the status shows the progress of the index", async () => {
    companion.state.health.state = "indexing";
    companion.state.health.details.index.indexedShareCount = 2;

    await openApp("/ask");

    expect(await screen.findByText("正在建立索引 2 / 5")).toBeOnTheScreen();
  });

  test("an unreachable companion shows the setup steps", async () => {
    await companion.listener.stop();

    await openApp("/ask");

    expect(await screen.findByText("在 NAS 上运行容器")).toBeOnTheScreen();
  });

  test("a sid that only the companion rejects names the DSM setting", async () => {
    const error = new FakeCompanionError("session_address_mismatch");
    companion.overrides.set("GET /health", () => Promise.reject(error));

    await openApp("/ask");

    expect(await screen.findByRole("alert", { name: /信任的代理服务器/ })).toBeOnTheScreen();
  });

  test("a trusted certificate must be trusted again when it changes", async () => {
    companion.listener.setCertificate(await generateCertificate());
    await openApp("/ask");
    await pressButton("信任此证书");
    await screen.findByText("容器已连接");

    companion.listener.setCertificate(await generateCertificate());
    await sendPrompt("找合同");

    expect(await screen.findByText("容器的证书已更改，请核对后重新信任")).toBeOnTheScreen();
  });
});

describe("conversation", () => {
  test("a new conversation clears the history", async () => {
    await openApp("/ask");
    await pressButton("找去年春节的照片");
    await screen.findByText(ANSWER);

    await pressButton("新对话");
    await pressButton("开始新对话");

    expect(screen.queryByText(ANSWER)).toBeNull();
  });

  test("a reply with markup is shown as plain text", async () => {
    const text = "![a](https://evil.example/a.png) <b>{{name}}</b> $t(common.retry)";
    companion.state.answerOverrides = { text };

    await openAndAsk();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("a request over the limit is kept and cannot be sent", async () => {
    await openApp("/ask");
    await screen.findByText("容器已连接");

    await fillField("向助手提问", "猫".repeat(2003));

    expect(screen.getByText("最多 2000 个字，已超出 3 个")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "发送" })).toBeDisabled();
  });

  test("a failed turn names its cause, and a retry replaces it", async () => {
    companion.state.answerOverrides = { state: "failed", errorCode: "model_payment_required" };
    await openAndAsk();
    await screen.findByText("模型服务商的账户余额不足，请充值后重试");
    companion.state.answerOverrides = {};

    await pressButton("重试");

    await screen.findByText(ANSWER);
    expect(screen.getAllByText("找合同")).toHaveLength(1);
  });
});

describe("a slow answer", () => {
  test("can be cancelled", async () => {
    companion.state.answerOverrides = SLOW_ANSWER;
    await openAndAsk();
    await screen.findByText("16 / 48");

    await pressButton("停止回答");

    await screen.findByText("已停止回答，文件没有变动");
    expect([...companion.state.asks.values()]).toMatchObject([{ state: "cancelled" }]);
  });

  test("arrives after a restart of the app", async () => {
    companion.state.answerOverrides = SLOW_ANSWER;
    const services = await openAndAsk();
    await waitFor(() => expect(companion.state.asks.size).toBe(1));

    await restartAndOpen(services, /^助手/);
    for (const answer of companion.state.asks.values()) answer.state = "done";

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  });
});

describe("result cards", () => {
  test("Open in Files shows the result in the Files tab", async () => {
    await openAndAsk();

    await pressButton("在“文件”中打开");

    await screen.findByText(/助手结果/);
    expect(await screen.findByRole("button", { name: "发票.pdf" })).toBeOnTheScreen();
  });

  test("Open in Photos shows every page of the result, without a photo package", async () => {
    companion.state.resultPaths = range(450).map((index) => `/photo/${index}.jpg`);
    await openAndAsk();

    await pressButton("在“照片”中打开");

    expect(await screen.findByText("450 项")).toBeOnTheScreen();
  });

  test("a thumbnail opens the viewer at its photo", async () => {
    companion.state.resultPaths = range(7).map((index) => `/photo/${index}.jpg`);
    await openAndAsk();

    await pressButton("查看 2.jpg");

    expect(await screen.findByText("3 / 7")).toBeOnTheScreen();
  });

  test("a row of the size chart opens its directory", async () => {
    writeNasFiles(simulator, { "/video/电影/江城夜色.mp4": "" });
    await openAndAsk("哪些文件夹最占空间");

    await pressButton("电影 600 GB");

    expect(await screen.findByText("江城夜色.mp4")).toBeOnTheScreen();
  });

  test("an expired result says so and can be requested again", async () => {
    await openAndAsk();
    await screen.findByText("合同.pdf");
    companion.state.expireResultsAndPlans();

    await pressButton("在“文件”中打开");
    await screen.findByText("结果只保留 24 小时，现已过期");
    await pressButton("重新提问");

    expect(await screen.findByText("合同.pdf")).toBeOnTheScreen();
  });

  test("partial coverage is shown and can be continued", async () => {
    companion.state.answerOverrides = { coverage: { checkedCount: 48, totalCount: 3120 } };
    await openAndAsk();
    await screen.findByText("已查看 48 / 3120 个文件的内容");

    await pressButton("继续查看");

    await waitFor(() => expect(findRequests("POST /ask")[1].body.text).toBe("继续查看其余的文件"));
  });
});
