import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, restartApp } from "../support/app.tsx";
import { pressButton } from "../support/interactions.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { findRequests } from "../support/simulator.ts";

function launchWithResponse(call, response) {
  return launchApp({ prepare: (simulator) => simulator.overrideResponse(call, () => response) });
}

test("an administrator sees readings, storage, downloads and the last backup", async () => {
  await launchApp();

  for (const text of [
    "已运行 23 天",
    "12%",
    "41%",
    "43°C",
    "静音",
    "4.8 TB / 7.2 TB",
    "2.9 TB",
    "暂无下载任务",
    "照片备份",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("three of four running downloads are listed", async () => {
  const tasks = ["a.iso", "b.iso", "c.iso", "d.iso"].map((title) => ({
    title,
    status: "downloading",
  }));
  await launchApp({ simulatorOptions: { downloadStation: { tasks } } });

  await screen.findByText("正在下载 4 项");

  expect(screen.getAllByText(/\.iso$/)).toHaveLength(3);
});

test("a missing temperature, fan and backup show as unavailable", async () => {
  await launchApp({
    simulatorOptions: { packages: [] },
    prepare(simulator) {
      simulator.overrideResponse({ api: "SYNO.DSM.Info" }, () => createSuccess({ uptime: 60 }));
      simulator.overrideResponse({ api: "SYNO.Core.Hardware.FanSpeed" }, () => createFailure(117));
    },
  });

  await screen.findByText("暂无备份记录");
  await waitFor(() => expect(screen.getAllByText("不可用")).toHaveLength(2));
});

test("105 on one call fails only its card, as not permitted", async () => {
  await launchWithResponse({ method: "load_info" }, createFailure(105));

  expect(await screen.findByText("NAS 未授予此操作的权限")).toBeOnTheScreen();
  expect(await screen.findByText("照片备份")).toBeOnTheScreen();
});

test("a failed share list is reported below the pools", async () => {
  await launchWithResponse({ api: "SYNO.Core.Share" }, createFailure(117));

  expect(await screen.findByText(/错误代码 117/)).toBeOnTheScreen();
  expect(await screen.findByText("4.8 TB / 7.2 TB")).toBeOnTheScreen();
});

test("a failing disk raises an alert that opens the disk list", async () => {
  const disks = [{ id: "sda", temperatureC: 40, status: "failing" }];
  await launchApp({ simulatorOptions: { core: { disks } } });
  await screen.findByText(/^1 块硬盘即将故障/);

  await pressButton("查看硬盘");

  expect(await screen.findByText("硬盘 1")).toBeOnTheScreen();
});

test("the cached snapshot shows with its time before any response", async () => {
  const { simulator, services } = await launchApp({ isBiometricUnlockEnabled: true });
  await screen.findByText("4.8 TB / 7.2 TB");
  simulator.overrideResponse({}, () => new Promise(() => {}));

  await restartApp(services);

  expect(await screen.findByText("4.8 TB / 7.2 TB")).toBeOnTheScreen();
  expect(screen.getByText(/^数据截至/)).toBeOnTheScreen();
});

test("another DSM version is called unsupported until the user continues", async () => {
  await launchWithResponse(
    { api: "SYNO.DSM.Info" },
    createSuccess({ version_string: "DSM 7.2-64570" }),
  );
  await screen.findByText(/只支持 DSM 6.2.*DSM 7.2/);

  await pressButton("继续使用");

  expect(screen.queryByText(/只支持 DSM 6.2/)).toBeNull();
});

test("the storage card opens the Files tab", async () => {
  await launchApp();

  await pressButton("存储池 1");

  expect(await screen.findByRole("tab", { name: "文件", selected: true })).toBeOnTheScreen();
});

describe("a household member", () => {
  async function launchAsMember() {
    const app = await launchApp({
      account: MEMBER_ACCOUNT,
      isBiometricUnlockEnabled: true,
      simulatorOptions: { shares: [{ name: "photo" }] },
      prepare: (simulator) => writeNasFiles(simulator, { "/photo/a.jpg": "x".repeat(2048) }),
    });
    await screen.findByText("2.0 KB");
    return app;
  }

  test("gets a complete screen without an administrator's call", async () => {
    const { simulator } = await launchAsMember();

    expect(await screen.findByText("DS918+")).toBeOnTheScreen();
    expect(screen.queryByText("不可用")).toBeNull();
    expect(
      simulator.requests.filter(({ api }) => /^SYNO\.(Core|Storage|Backup|DSM\.Network)/.test(api)),
    ).toEqual([]);
  });

  test("does not measure the shares again at the next launch", async () => {
    const { simulator, services } = await launchAsMember();

    await restartApp(services);

    await screen.findByText("在线");
    expect(screen.getByText(/^大小计算于/)).toBeOnTheScreen();
    expect(findRequests(simulator, "SYNO.FileStation.DirSize", "start")).toHaveLength(1);
  });

  test("measures the shares again on request", async () => {
    const { simulator } = await launchAsMember();
    writeNasFiles(simulator, { "/photo/b.jpg": "x".repeat(1024) });

    await pressButton("重新计算");

    expect(await screen.findByText("3.0 KB")).toBeOnTheScreen();
  });
});
