import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createSuccess } from "@homebay/dev/simulator/index.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import * as taskToggleModule from "@homebay/mobile/src/features/downloads/useTaskToggle.ts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { launchApp, restartApp } from "../support/app.tsx";
import { advanceAppClock, installAppClock } from "../support/appClock.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { submitLinks } from "../support/downloads.ts";
import { fillField, pressButton, pressTab, submitSignInForm } from "../support/interactions.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { findRequests } from "../support/simulator.ts";

const MEBIBYTE = 1024 ** 2;
const LINK = "https://a.example/1.zip";
const CREATE_API = "SYNO.DownloadStation2.Task";
const LIST_CALL = { api: "SYNO.DownloadStation.Task", method: "list" };

function launchDownloads(tasks = [], options = {}) {
  const simulatorOptions = { downloadStation: { tasks } };
  return launchApp({ location: "/downloads", simulatorOptions, ...options });
}

function pollTasks() {
  return act(() =>
    queryClient.refetchQueries({ predicate: ({ queryKey }) => queryKey.includes("downloadTasks") }),
  );
}

function findRow(title) {
  return screen.findByRole("button", { name: title });
}

describe("the task list", () => {
  test("describes each kind of task", async () => {
    const sizeBytes = 900 * MEBIBYTE;
    await launchDownloads([
      { title: "a", sizeBytes: 9000 * MEBIBYTE, downloadedBytes: sizeBytes },
      { title: "b", sizeBytes: 0 },
      { title: "c", sizeBytes, status: "seeding", uploadedBytes: 1.5 * sizeBytes },
      { title: "d", sizeBytes, status: "hash_checking" },
      { title: "e", sizeBytes, status: "preprocessing" },
      { title: "f", sizeBytes: 0, status: "error", errorDetail: "disk_full" },
    ]);

    expect(await findRow("a")).toHaveTextContent("a10%下载中剩余 33 分钟4.0 MB/s");
    expect(await findRow("b")).toHaveTextContent("b下载中大小未知4.0 MB/s");
    expect(await findRow("c")).toHaveTextContent("c做种中分享率 1.50900 MB");
    expect(await findRow("d")).toHaveTextContent("d0%校验中900 MB");
    expect(await findRow("e")).toHaveTextContent("e0%等待中（preprocessing）900 MB");
    expect(await findRow("f")).toHaveTextContent("f错误NAS 存储空间不足");
  });

  test("says that the package is not installed", async () => {
    await launchDownloads([], { simulatorOptions: { packages: [] } });

    expect(await screen.findByText("未安装下载套件")).toBeOnTheScreen();
  });

  test("says that the account is not permitted", async () => {
    const account = { ...MEMBER_ACCOUNT, deniedPackages: ["DownloadStation"] };
    await launchDownloads([], { account, simulatorOptions: { accounts: [account] } });

    expect(await screen.findByText("NAS 未授予此操作的权限")).toBeOnTheScreen();
  });

  test("offline, keeps the tasks and disables their controls", async () => {
    const { simulator } = await launchDownloads([{ title: "a.iso" }]);
    await findRow("a.iso");

    await simulator.stopListening();
    await pollTasks();

    expect(await screen.findByRole("button", { name: "添加", disabled: true })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "暂停 a.iso" })).toBeDisabled();
  });

  test("with 1,000 tasks, a poll that changes one task renders one row", async () => {
    const rowHook = jest.spyOn(taskToggleModule, "useTaskToggle");
    registerCleanup(() => rowHook.mockRestore());
    const finishedTasks = range(999).map((index) => ({ title: `${index}`, status: "finished" }));
    const { simulator } = await launchDownloads([
      { title: "a", status: "waiting" },
      ...finishedTasks,
    ]);
    await screen.findByText("等待中");
    simulator.overrideResponse(LIST_CALL, async (_, runRealHandler) => {
      const response = await runRealHandler();
      response.data.tasks[0].status = "downloading";
      return response;
    });
    rowHook.mockClear();

    await pollTasks();

    await screen.findByText("下载中");
    expect(rowHook.mock.calls.map(([task]) => task.title)).toEqual(["a"]);
  });
});

describe("a task's actions", () => {
  test("a pause stays pending until a poll shows it", async () => {
    const { simulator } = await launchDownloads([{ title: "a.iso" }]);
    simulator.overrideResponse({ method: "pause" }, () => createSuccess([]));

    await pressButton("暂停 a.iso");
    await pollTasks();

    expect(screen.getByText("正在暂停")).toBeOnTheScreen();
  });

  test("an error inside a successful reply is reported", async () => {
    const { simulator } = await launchDownloads([{ title: "a.iso" }]);
    simulator.overrideResponse({ method: "pause" }, () =>
      createSuccess([{ id: "dbid_1", error: 405 }]),
    );

    await pressButton("暂停 a.iso");

    expect(await screen.findByText(/任务状态已改变/)).toBeOnTheScreen();
  });

  test.each([
    ["downloading", /已下载的部分会被丢弃/],
    ["finished", /文件仍保留在 NAS 上/],
  ])("a %s task is removed after saying what happens to its data", async (status, warning) => {
    await launchDownloads([{ title: "a.iso", status }]);
    await pressButton("a.iso");
    await pressButton("移除任务");
    await screen.findByText(warning);

    await pressButton("移除");

    expect(await screen.findByText("暂无下载任务")).toBeOnTheScreen();
  });

  test("pausing all leaves a seeding task running", async () => {
    await launchDownloads([{ title: "a" }, { title: "b" }, { title: "c", status: "seeding" }]);

    await pressButton("批量操作");
    await pressButton("全部暂停");

    expect(await screen.findAllByText("已暂停")).toHaveLength(2);
    expect(screen.getByText("做种中")).toBeOnTheScreen();
  });

  test("a finished torrent opens its own directory in Files", async () => {
    const { simulator } = await launchDownloads([{ title: "纪录片", status: "finished" }]);
    writeNasFiles(simulator, { "/downloads/纪录片/第1集.txt": "" });

    await pressButton("在“文件”中打开 纪录片");

    expect(await screen.findByText("第1集.txt")).toBeOnTheScreen();
  });
});

describe("adding a task", () => {
  const TORRENT = { name: "春节晚会.TORRENT", content: "d4:infod4:name12:春节晚会ee" };

  async function pickTorrent(file) {
    const app = await launchDownloads();
    app.services.pickers.setNextFiles([file]);
    await pressButton("添加");
    await pressTab("种子文件");
    await pressButton("选择种子文件");
    return app;
  }

  test("accepts a torrent with a Chinese name", async () => {
    await pickTorrent(TORRENT);

    await pressButton("开始下载");

    expect(await findRow("春节晚会")).toBeOnTheScreen();
  });

  test("keeps no copy of an added torrent", async () => {
    const { services } = await pickTorrent(TORRENT);

    await pressButton("开始下载");

    await findRow("春节晚会");
    await waitFor(() => expect(services.localFiles.listAppFiles()).toEqual([]));
  });

  test("stops waiting for the reply to a torrent after 15 seconds", async () => {
    installAppClock();
    const { simulator } = await pickTorrent(TORRENT);
    simulator.overrideResponse({ method: "create" }, () => new Promise(() => {}));
    await pressButton("开始下载");
    await waitFor(() => expect(findRequests(simulator, CREATE_API)).toHaveLength(1));

    await advanceAppClock(15_000);

    expect(await screen.findByText(/任务可能已经添加/)).toBeOnTheScreen();
  });

  test.each([
    ["another extension", { name: "a.zip", content: "d4:name1:ae" }],
    ["more than 10 MB", { name: "a.torrent", content: Buffer.alloc(10 * MEBIBYTE + 1) }],
  ])("refuses a file with %s", async (_, file) => {
    await pickTorrent(file);

    expect(await screen.findByText("请选择不超过 10 MB 的 .torrent 文件")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "开始下载" })).toBeDisabled();
  });

  test("uses the chosen destination after a restart", async () => {
    const simulatorOptions = { downloadStation: { defaultDestination: null } };
    const { services } = await launchDownloads([], { simulatorOptions });
    await pressButton("添加");
    await pressButton("目的地文件夹：未选择");
    await pressButton("video");
    await pressButton("下载到此处");

    await restartApp(services, "/");
    await submitSignInForm(ADMIN_ACCOUNT);
    await pressTab("下载");
    await submitLinks(LINK);

    await pressButton("1.zip");
    expect(await screen.findByText("/video")).toBeOnTheScreen();
  });

  test("opens a new sheet for the form after the destination picker was swiped away", async () => {
    await launchDownloads();
    await pressButton("添加");
    await pressButton(/^目的地文件夹/);
    await screen.findByText("下载到此处");
    const pickerSheet = screen.UNSAFE_getAllByProps({ enablePanDownToClose: true })[0];

    await act(async () => pickerSheet.props.onClose());

    await screen.findByLabelText("下载链接");
    const formSheet = screen.UNSAFE_getAllByProps({ enablePanDownToClose: true })[0];
    expect(formSheet === pickerSheet).toBe(false);
  });

  test("keeps the typed links when the sheet closes", async () => {
    await launchDownloads();
    await pressButton("添加");
    await fillField("下载链接", LINK);

    fireEvent.press(screen.getAllByRole("button", { name: "关闭" }).at(-1));
    expect(screen.queryByLabelText("下载链接")).not.toBeOnTheScreen();
    await pressButton("添加");

    expect(await screen.findByLabelText("下载链接")).toHaveDisplayValue(LINK);
  });
});
