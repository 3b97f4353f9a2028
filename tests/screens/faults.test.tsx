// Shows that each screen renders a failure. `tests/faults` has every fault for every operation.
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import * as diskHooks from "@homebay/mobile/src/features/manage/disks/useDisks.ts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { launchApp, SERVER_LABEL } from "../support/app.tsx";
import { installAppClock } from "../support/appClock.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { submitLinks } from "../support/downloads.ts";
import { FAULT_MESSAGES, injectFault } from "../support/faults.ts";
import { answerQuestion, launchInPhotoShare, longPressEntry } from "../support/fileBrowsing.ts";
import { fillField, pressButton, pressTab, submitSignInForm } from "../support/interactions.ts";
import { listNasDirectory, writeNasFiles } from "../support/nasFiles.ts";
import { launchWithVideos, openVideo, waitForPlayer } from "../support/player.ts";
import { findRequests } from "../support/simulator.ts";
import { uploadThroughSheet } from "../transfers/screenActions.ts";

const FILES = { "/photo/a.txt": "a", "/photo/target/": "" };

function openScreen(path) {
  return act(async () => router.push(path));
}

async function openPhotos() {
  await pressTab("媒体");
  await pressTab("照片");
}

async function searchFiles() {
  await fillField("搜索此文件夹", "trip");
  await act(async () => fireEvent(screen.getByLabelText("搜索此文件夹"), "submitEditing"));
}

async function downloadFile() {
  await longPressEntry("a.txt");
  await pressButton("下载");
  await pressButton(/^传输列表.*未完成/);
}

async function uploadFile({ services }) {
  await uploadThroughSheet(services, "选择文件", [{ name: "b.txt" }]);
  await pressButton(/^传输列表.*未完成/);
}

async function createDirectory() {
  await pressButton("添加");
  await pressButton("新建文件夹");
  await fillField("名称", "new");
  await pressButton("创建");
}

async function moveFile() {
  await longPressEntry("a.txt");
  await pressButton("移动");
  await pressButton("target");
  await pressButton("移动到此处");
}

async function recycleFile() {
  await longPressEntry("a.txt");
  await pressButton("移至回收站");
  await answerQuestion("将 1 项移至回收站？", "移至回收站");
}

async function addDownloadTask() {
  await pressTab("下载");
  await submitLinks("https://a.example/1.zip");
}

async function pauseDownloadTask() {
  await pressTab("下载");
  await pressButton("暂停 a.iso");
}

async function rebootNas() {
  await openScreen("/manage");
  await pressButton("重新启动");
  await fillField(`输入“${SERVER_LABEL}”以确认`, SERVER_LABEL);
  await pressButton("立即重新启动");
}

/** The API, its method, and the steps that call it: from Files for File Station, else from More. */
const OPERATIONS = {
  "the system status": ["SYNO.DSM.Info", "getinfo", () => pressTab("概览")],
  "a directory listing": ["SYNO.FileStation.List", "list", () => pressButton("target")],
  "a search": ["SYNO.FileStation.Search", "start", searchFiles],
  "a file download": ["SYNO.FileStation.Download", "download", downloadFile],
  "the video libraries": ["SYNO.VideoStation.Library", "list", () => pressTab("媒体")],
  "the photo timeline": ["SYNO.Photo.Browse.Timeline", undefined, openPhotos],
  "the download tasks": ["SYNO.DownloadStation.Task", "list", () => pressTab("下载")],
  "the disks": ["SYNO.Storage.CGI.Storage", "load_info", () => openScreen("/manage")],
  "the system log": ["SYNO.Core.SyslogClient.Log", "list", () => openScreen("/manage/log")],
  "a new directory": ["SYNO.FileStation.CreateFolder", "create", createDirectory],
  "a move": ["SYNO.FileStation.CopyMove", "start", moveFile],
  "a deletion": ["SYNO.FileStation.Delete", "start", recycleFile],
  "an upload": ["SYNO.FileStation.Upload", "upload", uploadFile],
  "a new download task": ["SYNO.DownloadStation2.Task", "create", addDownloadTask],
  "a pause": ["SYNO.DownloadStation.Task", "pause", pauseDownloadTask],
  "a reboot": ["SYNO.Core.System", "reboot", rebootNas],
};

async function launchInFiles() {
  const app = await launchInPhotoShare(FILES);
  await screen.findByText("a.txt");
  return app;
}

function launchInMore() {
  return launchApp({
    location: "/more",
    simulatorOptions: { downloadStation: { tasks: [{ title: "a.iso" }] } },
    prepare: (simulator) => writeNasFiles(simulator, FILES),
  });
}

async function runOperation(operation, fault) {
  const [api, method, runSteps] = OPERATIONS[operation];
  installAppClock();
  const app = await (api.startsWith("SYNO.FileStation") ? launchInFiles() : launchInMore());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  app.simulator.requests.length = 0;

  await injectFault(app.simulator, { api, method }, fault);
  await runSteps(app);

  return { ...app, countRequests: () => findRequests(app.simulator, api, method).length };
}

test.each([
  { operation: "the system status", fault: "an HTML error page" },
  { operation: "a directory listing", fault: "a disk spin-up" },
  { operation: "a search", fault: "an expired session" },
  { operation: "a file download", fault: "a dropped connection" },
  { operation: "the video libraries", fault: "a dropped connection" },
  { operation: "the photo timeline", fault: "truncated JSON" },
  { operation: "the download tasks", fault: "a certificate change" },
  { operation: "the disks", fault: "a refusal" },
  { operation: "the system log", fault: "truncated JSON" },
])("reading $operation names $fault", async ({ operation, fault }) => {
  await runOperation(operation, fault);

  expect(await screen.findByText(FAULT_MESSAGES[fault])).toBeOnTheScreen();
});

test.each([
  { operation: "a new directory", fault: "an HTML error page", message: /更改可能已经生效/ },
  { operation: "a move", fault: "a dropped connection", message: /无法确认结果/ },
  { operation: "a deletion", fault: "an expired session" },
  { operation: "an upload", fault: "a refusal" },
  { operation: "a new download task", fault: "truncated JSON", message: /任务可能已经添加/ },
  { operation: "a pause", fault: "a dropped connection" },
  { operation: "a reboot", fault: "a disk spin-up", message: /没有收到 NAS 的回复/ },
  { operation: "a new directory", fault: "a certificate change", requestCount: 0 },
])(
  "$operation that meets $fault is reported and not repeated",
  async ({ operation, fault, message = FAULT_MESSAGES[fault], requestCount = 1 }) => {
    const { simulator, countRequests } = await runOperation(operation, fault);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(countRequests()).toBe(requestCount);
    expect(listNasDirectory(simulator, "/photo")).toContain("a.txt");
  },
);

test("a video starts after a disk spin-up", async () => {
  installAppClock();
  const app = await launchWithVideos([{ nasPath: "/video/a.mp4" }], { location: "/more" });
  await injectFault(app.simulator, { method: "download" }, "a disk spin-up");

  await openVideo(app, "/video/a.mp4");

  await waitForPlayer({ playing: true, content: "/video/a.mp4" });
});

test("a login that meets a dropped connection is reported and not repeated", async () => {
  const { simulator } = await launchApp({ account: null });
  simulator.overrideResponse({ method: "login" }, () => ({ dropConnection: true }));

  await submitSignInForm(ADMIN_ACCOUNT);

  expect(await screen.findByText(FAULT_MESSAGES["a dropped connection"])).toBeOnTheScreen();
  expect(findRequests(simulator, "SYNO.API.Auth", "login")).toHaveLength(1);
});

test("a screen that throws while rendering offers a way back to Overview", async () => {
  const spies = [
    jest.spyOn(console, "error").mockImplementation(() => {}),
    jest.spyOn(diskHooks, "useDisks").mockImplementation(() => {
      throw new Error("Render failed");
    }),
  ];
  registerCleanup(() => spies.forEach((spy) => spy.mockRestore()));
  await launchApp({ location: "/overview" });
  await openScreen("/manage");
  await screen.findByText("页面出现问题");

  await pressButton("重试");

  expect(await screen.findByText("在线")).toBeOnTheScreen();
});
