import { act, fireEvent, screen } from "@testing-library/react-native";
import { range, uniq } from "es-toolkit";
import { restartAndOpen, startFakeServers } from "../support/companionApp.ts";
import { pressButton, pressControl } from "../support/interactions.ts";
import { scrollToRow } from "../support/scrolling.ts";

const DONE = "整理完成，文件已在新位置";
const SKIPPED = "原位置已有同名文件，已跳过";

async function openPlan(planOptions = {}, simulatorOptions = {}) {
  const servers = await startFakeServers(simulatorOptions);
  const plan = servers.companion.state.addPlan(planOptions);
  const services = await servers.openApp(`/plans/${plan.id}`);
  await screen.findByLabelText("第 1 步，未执行");
  return { ...servers, plan, services };
}

describe("preview", () => {
  test("Run waits until each warning is acknowledged", async () => {
    await openPlan({ warnings: [{ code: "crosses_share", stepCount: 2 }] });
    expect(screen.getByText("请先勾选上方的 1 项提醒")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "执行 3 步" })).toBeDisabled();

    await pressControl("checkbox", /^2 个文件将移到另一个共享文件夹/);
    await pressButton("执行 3 步");

    expect(await screen.findByText(DONE)).toBeOnTheScreen();
  });

  test("a warning that arises after the preview opened stops the run and is shown", async () => {
    const { plan } = await openPlan();
    plan.warnings.push({ code: "widens_policy", stepCount: 1 });

    await pressButton("执行 3 步");

    await screen.findByRole("checkbox", { name: /隐私规则更宽松/, checked: false });
    expect(plan.getSummary().state).toBe("draft");
  });

  test("it warns about the data of a seeding task, not of a finished one", async () => {
    const tasks = [
      { title: "纪录片", status: "seeding" },
      { title: "旧片.mp4", status: "finished" },
    ];
    const stepOverrides = [
      { fromPath: "/downloads/纪录片/01.mp4" },
      { fromPath: "/downloads/旧片.mp4" },
    ];

    await openPlan({ stepOverrides }, { downloadStation: { tasks } });

    expect(
      await screen.findByRole("checkbox", { name: /^1 个文件属于下载任务“纪录片”/ }),
    ).toBeOnTheScreen();
  });

  test("Discard ends the plan without a run", async () => {
    const { plan } = await openPlan();

    await pressButton("放弃");

    await screen.findByText("方案已放弃，文件没有变动");
    expect(plan.getSummary()).toMatchObject({ state: "discarded", stepCounts: { done: 0 } });
  });

  test("a draft that has expired says so", async () => {
    const { companion } = await openPlan();
    companion.state.expireResultsAndPlans();

    await pressButton("执行 3 步");

    expect(await screen.findByText("方案已过期")).toBeOnTheScreen();
  });
});

describe("run", () => {
  test("a double tap on Run starts it once", async () => {
    const { findRequests } = await openPlan();
    const button = await screen.findByRole("button", { name: "执行 3 步", disabled: false });

    await act(async () => range(2).forEach(() => fireEvent.press(button)));

    await screen.findByText(DONE);
    expect(findRequests("POST /plans/{id}/run")).toHaveLength(1);
  });

  test("each step shows its status", async () => {
    await openPlan({ blockedStepIndex: 1 });

    await pressButton("执行 3 步");

    for (const label of ["第 1 步，已完成", "第 2 步，进行中", "第 3 步，未执行"]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test("Stop ends it after the current step", async () => {
    const { plan } = await openPlan({ blockedStepIndex: 1 });
    await pressButton("执行 3 步");

    await pressButton("停止");
    await screen.findByText("正在停止");
    plan.advanceTo(null);

    await screen.findByText(/^已按你的要求停止/);
    expect(screen.getByText("已完成 2 / 3 步")).toBeOnTheScreen();
  });

  test("a failed step shows its reason, and the run can be resumed", async () => {
    await openPlan({ runErrors: { 1: "no_space" } });
    await pressButton("执行 3 步");
    await screen.findAllByText("存储空间或配额已满，请腾出空间后继续");

    await pressButton("继续执行");

    expect(await screen.findByText(DONE)).toBeOnTheScreen();
  });

  test("it is found in the history after a restart of the app", async () => {
    const { services } = await openPlan({ blockedStepIndex: 1 });
    await pressButton("执行 3 步");
    await screen.findByText("执行中");

    await restartAndOpen(services, "整理记录");

    expect(await screen.findByText("已完成 1 / 3 步")).toBeOnTheScreen();
  });
});

describe("undo", () => {
  test("from the history, it reports a skipped step", async () => {
    const { companion, openApp } = await startFakeServers();
    companion.state.addPlan({ undoErrors: { 1: "target_exists" } }).run();
    await openApp("/plans");

    await pressButton("撤销");
    await pressButton("确认撤销");

    await screen.findByText(SKIPPED);
    expect(screen.getByText("DJI_0002.mp4")).toBeOnTheScreen();
  });

  test("a step skipped far down the plan is listed and can be undone again", async () => {
    await openPlan({ stepCount: 500, undoErrors: { 420: "target_exists" } });
    await pressButton("执行 500 步");
    await pressButton("撤销");
    await pressButton("确认撤销");
    await screen.findByText("DJI_0421.mp4");

    await pressButton("再次撤销");
    await pressButton("确认撤销");

    expect(await screen.findByText("文件已回到原来的位置")).toBeOnTheScreen();
  });
});

describe("a plan of 10,000 steps", () => {
  test("opens after one page request", async () => {
    const { findRequests } = await openPlan({ stepCount: 10_000 });

    await screen.findByRole("button", { name: "执行 10000 步", disabled: false });
    expect(findRequests("GET /plans/{id}")).toMatchObject([{ query: { limit: "50" } }]);
  });

  test("is polled only for its first page and the pages on screen", async () => {
    const { companion, plan, findRequests } = await openPlan({
      stepCount: 10_000,
      blockedStepIndex: 5020,
    });
    await pressButton("执行 10000 步");
    await screen.findByText("执行中");
    await scrollToRow("DJI_0001.mp4", 5018);
    await screen.findByLabelText("第 5021 步，进行中");
    companion.requests.length = 0;

    plan.advanceTo(5023);
    await screen.findByLabelText("第 5023 步，已完成");

    const requests = findRequests("GET /plans/{id}");
    expect(uniq(requests.flatMap(({ query }) => query.cursor ?? [])).sort()).toEqual(["0", "5000"]);
    expect(Math.max(...requests.map(({ responseBytes }) => responseBytes))).toBeLessThan(10_000);
  });
});
