import { createFailure } from "@homebay/dev/simulator/index.ts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { launchApp, SERVER_LABEL } from "../support/app.tsx";
import { fillField, pressButton, pressControl } from "../support/interactions.ts";
import { findRequests } from "../support/simulator.ts";

const LOG_API = "SYNO.Core.SyslogClient.Log";
const POWER_API = "SYNO.Core.System";

function launchManage(location, core = {}, prepare = undefined) {
  return launchApp({ location, simulatorOptions: { core }, prepare });
}

describe("disks", () => {
  test("a failing disk opens its advice and marks its bad sectors", async () => {
    const disk = { id: "sda", temperatureC: 41, status: "failing", badSectorCount: 12 };
    await launchManage("/manage", { disks: [disk] });

    await pressButton("即将故障");

    expect(await screen.findByText(/请立即备份重要数据/)).toBeOnTheScreen();
    expect(await screen.findByLabelText("原始值 12")).toBeOnTheScreen();
    expect(screen.getByText("需留意")).toBeOnTheScreen();
  });

  test("a failed disk list leaves the power controls usable", async () => {
    await launchManage("/manage", {}, (simulator) => {
      simulator.overrideResponse({ method: "load_info" }, () => createFailure(117));
    });

    expect(await screen.findByText(/错误代码 117/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "重新启动" })).toBeEnabled();
  });
});

describe("the system log", () => {
  async function filterErrorsAtDepth(depth) {
    const logEntries = [
      ...range(depth).map((index) => ({ level: "info", message: `Entry ${index}` })),
      { level: "err", message: "Fan stopped." },
    ];
    const { simulator } = await launchManage("/manage/log", { logEntries });
    await screen.findByText("Entry 0");
    simulator.requests.length = 0;
    await pressControl("checkbox", "错误");
    return simulator;
  }

  test("loads the next page at the end of the list", async () => {
    const { simulator } = await launchManage("/manage/log");
    const [entry] = await screen.findAllByText("[LAN 1] link up.");

    await act(async () => fireEvent(entry, "endReached"));

    await waitFor(() =>
      expect(findRequests(simulator, LOG_API).at(-1).parameters).toMatchObject({ start: "50" }),
    );
  });

  test("finds an error that is 2,000 entries deep", async () => {
    const simulator = await filterErrorsAtDepth(2_000);

    expect(await screen.findByText("Fan stopped.")).toBeOnTheScreen();
    expect(findRequests(simulator, LOG_API)).toHaveLength(5);
  });

  test("searches past 5,000 entries only on request", async () => {
    await filterErrorsAtDepth(5_200);
    await screen.findByText("已查找最近 5000 条日志，找到 0 条");

    await pressButton("查找更早的日志");

    expect(await screen.findByText("Fan stopped.")).toBeOnTheScreen();
  });
});

describe("package updates", () => {
  test("the badge in More leads to the versions", async () => {
    await launchManage("/more");

    await pressButton("2 个更新");
    await pressButton("套件更新");

    expect(await screen.findByText("2.2.9-1520 → 2.2.10-1530")).toBeOnTheScreen();
  });

  test("a NAS without internet access could not check", async () => {
    await launchManage("/manage/updates", { hasInternetAccess: false });

    expect(await screen.findByText("无法检查更新")).toBeOnTheScreen();
  });

  test("a failed check replaces an earlier up-to-date result", async () => {
    const simulatorOptions = { packages: [] };
    const { simulator } = await launchApp({ location: "/manage/updates", simulatorOptions });
    await screen.findByText("套件均为最新版本");
    simulator.overrideResponse({ api: "SYNO.Core.Package.Server" }, () => createFailure(117));

    await pressButton("重新检查");

    expect(await screen.findByText("无法检查更新")).toBeOnTheScreen();
    expect(screen.queryByText("套件均为最新版本")).not.toBeOnTheScreen();
  });
});

describe("power", () => {
  function typeLabel(text = SERVER_LABEL) {
    return fillField(`输入“${SERVER_LABEL}”以确认`, text);
  }

  test("a label in full-width letters confirms a shutdown", async () => {
    await launchManage("/manage");
    await pressButton("关机");

    await typeLabel("书房\u3000ＮＡＳ ");
    await pressButton("立即关机");

    expect(await screen.findByText(/NAS 正在关机/)).toBeOnTheScreen();
  });

  test("a reboot whose reply is dropped is sent once, even after a double tap", async () => {
    const { simulator } = await launchManage("/manage");
    simulator.overrideResponse({ api: POWER_API }, () => ({ dropConnection: true }));
    await pressButton("重新启动");
    await typeLabel();
    const button = screen.getByRole("button", { name: "立即重新启动" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText(/没有收到 NAS 的回复/)).toBeOnTheScreen();
    expect(await screen.findByLabelText("密码")).toBeOnTheScreen();
    expect(findRequests(simulator, POWER_API)).toHaveLength(1);
  });

  test("blocking tasks are overridden only after the label is typed again", async () => {
    await launchManage("/manage", { blockingTasks: ["storage:expanding"] });
    await pressButton("重新启动");
    await typeLabel();
    await pressButton("立即重新启动");
    expect(await screen.findByRole("button", { name: "仍要重新启动" })).toBeDisabled();

    await typeLabel();
    await pressButton("仍要重新启动");

    expect(await screen.findByText(/NAS 正在重新启动/)).toBeOnTheScreen();
  });
});
