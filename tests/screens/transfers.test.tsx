import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { getFileEntry } from "@homebay/dsm/file-station";
import { probeServer } from "@homebay/mobile/src/api/reachability.ts";
import { signOut } from "@homebay/mobile/src/api/signOut.ts";
import * as appTextModule from "@homebay/mobile/src/components/ui/AppText.tsx";
import { removeServer } from "@homebay/mobile/src/features/servers/serverActions.ts";
import { queueDownloads } from "@homebay/mobile/src/features/transfers/index.ts";
import * as transferHooks from "@homebay/mobile/src/features/transfers/useTransfers.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { act, screen, waitFor } from "@testing-library/react-native";
import { connectToSimulator, restartApp } from "../support/app.tsx";
import { launchInPhotoShare } from "../support/fileBrowsing.ts";
import { pressButton, pressControl, submitSignInForm } from "../support/interactions.ts";
import { listNasDirectory, readNasFile } from "../support/nasFiles.ts";
import { findRequests, startTestSimulator } from "../support/simulator.ts";
import { uploadThroughSheet } from "../transfers/screenActions.ts";
import { UPLOAD_CALL } from "../transfers/testQueue.ts";

const TWO_FILES = [
  { name: "a.jpg", content: "0123456789" },
  { name: "b.jpg", content: "0123456789" },
];

/** Starts uploads that never end, and returns their transport requests. */
async function startStalledUploads(services, files) {
  const uploadFile = jest.spyOn(services.fileTransport, "uploadFile");
  uploadFile.mockReturnValue(new Promise(() => {}));
  await uploadThroughSheet(services, "选择文件", files);
  await waitFor(() => expect(uploadFile.mock.calls).toHaveLength(files.length));
  const requests = uploadFile.mock.calls.flat();
  uploadFile.mockRestore();
  return requests;
}

async function launchWithEntry(name) {
  const app = await launchInPhotoShare({ [`/photo/${name}`]: "content" });
  const session = findSession(app.server.id);
  return { ...app, session, entry: await getFileEntry(session.client, `/photo/${name}`) };
}

test("a refused permission shows the reason and a link to the settings", async () => {
  const { services } = await launchInPhotoShare({});
  services.pickers.deniedPermission = "camera";

  await uploadThroughSheet(services, "拍照", [{ name: "shot.jpg" }]);

  expect(await screen.findByText(/未获得相机权限/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "前往设置" })).toBeOnTheScreen();
});

test("a photo from the file picker warns when Android would remove its location", async () => {
  const { services } = await launchInPhotoShare({});
  services.pickers.deniedPermission = "location";

  await uploadThroughSheet(services, "选择文件", [{ name: "a.jpg" }]);

  expect(await screen.findByText(/系统会去除照片的拍摄地点/)).toBeOnTheScreen();
});

test("one answer settles all conflicts", async () => {
  const { services } = await launchInPhotoShare({ "/photo/a.jpg": "old", "/photo/b.jpg": "old" });
  await uploadThroughSheet(services, "从相册选择", [...TWO_FILES, { name: "c.jpg" }]);

  await pressButton("全部跳过");

  expect(await screen.findByText("已完成 1 项，跳过 2 项")).toBeOnTheScreen();
});

test("without apply to all, each conflict gets its own answer", async () => {
  const { services, simulator } = await launchInPhotoShare({
    "/photo/a.jpg": "old",
    "/photo/b.jpg": "old",
  });
  await uploadThroughSheet(services, "从相册选择", TWO_FILES);

  await pressControl("checkbox", /应用到全部 2 个文件/);
  await pressButton("覆盖");
  await pressButton("跳过");

  await screen.findByText("已完成 1 项，跳过 1 项");
  expect(readNasFile(simulator, "/photo/a.jpg")).toBe("0123456789");
  expect(readNasFile(simulator, "/photo/b.jpg")).toBe("old");
});

test("an upload that the app's end cut at 40% finishes only for its server and account", async () => {
  const { services, simulator, server } = await launchInPhotoShare({});
  const [request] = await startStalledUploads(services, TWO_FILES.slice(0, 1));
  act(() => request.onProgress(4));
  await screen.findByText("40%");

  await restartApp(services);
  await submitSignInForm(MEMBER_ACCOUNT);
  await screen.findByText("在线");
  const otherSimulator = await startTestSimulator();
  const otherServer = await connectToSimulator(otherSimulator, { label: "客厅 NAS" });
  await screen.findByText("客厅 NAS");
  await act(() => signOut(server));
  await act(() => removeServer(otherServer));
  await submitSignInForm(ADMIN_ACCOUNT);

  await waitFor(() => expect(readNasFile(simulator, "/photo/a.jpg")).toBe("0123456789"));
  expect(findRequests(simulator, UPLOAD_CALL.api)).toMatchObject([{ account: "admin" }]);
  expect(listNasDirectory(otherSimulator, "/photo")).toEqual([]);
});

test("the queue waits while the NAS is offline and continues afterwards", async () => {
  const { services, simulator, server } = await launchInPhotoShare({});
  await screen.findByText("此文件夹为空");
  await simulator.stopListening();
  await uploadThroughSheet(services, "选择文件", TWO_FILES);
  await screen.findByText("2 项等待连接");

  await simulator.startListening();
  await act(() => probeServer(server.id));

  expect(await screen.findByText("已完成 2 项")).toBeOnTheScreen();
});

test("an upload that meets an expired session finishes after the next sign-in", async () => {
  const { services, simulator } = await launchInPhotoShare({});
  const restore = simulator.overrideResponse(UPLOAD_CALL, () => {
    restore();
    return createFailure(119);
  });
  await uploadThroughSheet(services, "拍照", [{ name: "shot.jpg" }]);

  await submitSignInForm(ADMIN_ACCOUNT);

  await waitFor(() => expect(listNasDirectory(simulator, "/photo")).toEqual(["IMG.jpg"]));
});

test("a photo that was taken while the system ended the app is uploaded", async () => {
  const { services, simulator } = await launchInPhotoShare({});
  services.pickers.takePhoto = () => new Promise(() => {});
  await uploadThroughSheet(services, "拍照", [{ name: "shot.jpg" }]);

  await restartApp(services);
  await submitSignInForm(ADMIN_ACCOUNT);

  await waitFor(() => expect(listNasDirectory(simulator, "/photo")).toEqual(["IMG.jpg"]));
});

test("a camera photo that is not on the NAS is deleted only after a confirmation", async () => {
  const { services } = await launchInPhotoShare({ "/photo/IMG.jpg": "old" });
  await uploadThroughSheet(services, "拍照", [{ name: "shot.jpg" }]);
  await pressButton("跳过");
  await pressButton(/^传输列表/);

  await pressButton("清除未完成");
  await screen.findByText("丢弃 1 张未上传的照片？");
  expect(services.localFiles.listAppFiles()).toHaveLength(1);
  await pressButton("丢弃");

  await waitFor(() => expect(services.localFiles.listAppFiles()).toEqual([]));
});

test("a camera photo that is not on the NAS can go to the gallery instead", async () => {
  const { services } = await launchInPhotoShare({ "/photo/IMG.jpg": "old" });
  await uploadThroughSheet(services, "拍照", [{ name: "shot.jpg", content: "only copy" }]);
  await pressButton("跳过");
  await pressButton(/^传输列表/);

  await pressButton("移除 IMG.jpg");
  await pressButton("改为保存到相册");

  await screen.findByText("暂无传输任务");
  expect(services.fileDestinations.galleryFiles).toEqual([
    { name: "IMG.jpg", content: Buffer.from("only copy") },
  ]);
});

test("removing a server deletes the files of its transfers", async () => {
  const { services, server } = await launchInPhotoShare({ "/photo/a.jpg": "old" });
  await uploadThroughSheet(services, "选择文件", [{ name: "a.jpg" }]);
  await screen.findByText("已有同名文件");
  await restartApp(services);

  await act(() => removeServer(server));

  expect(services.localFiles.listAppFiles()).toEqual([]);
});

test("the foreground service runs for as long as transfers do", async () => {
  const { services, simulator } = await launchInPhotoShare({});
  const { runningTasks } = services.foregroundService;
  const tasksDuringUpload = [];
  simulator.overrideResponse(UPLOAD_CALL, (_request, runRealHandler) => {
    tasksDuringUpload.push(...runningTasks);
    return runRealHandler();
  });

  await uploadThroughSheet(services, "选择文件", [{ name: "a.jpg" }]);
  await screen.findByText("已完成 1 项");

  expect(tasksDuringUpload).toEqual(["transfers"]);
  expect(runningTasks.size).toBe(0);
});

test("a progress event renders only its own row and the tray's meter", async () => {
  const { services } = await launchInPhotoShare({});
  const renderText = jest.spyOn(appTextModule, "AppText");
  const readList = jest.spyOn(transferHooks, "useTransferList");
  const [request] = await startStalledUploads(services, TWO_FILES);
  await pressButton(/^传输列表/);
  await screen.findByText("b.jpg");
  renderText.mockClear();
  readList.mockClear();

  act(() => request.onProgress(4));

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts.sort()).toEqual(["20%", "4 B / 10 B"]);
  expect(readList.mock.results).toMatchObject([
    { value: { bytesDone: 4, bytesTotal: 20 } },
    { value: { bytesDone: 4, bytesTotal: 10 } },
  ]);
});

test("without a default directory, a download goes to the one that the user picks", async () => {
  const { services, session, entry } = await launchWithEntry("账单.pdf");
  services.fileDestinations.getDefaultDirectory = () => null;

  await act(() => queueDownloads(session, [entry]));
  await pressButton(/^传输列表/);

  expect(await screen.findByText("已保存到 Download")).toBeOnTheScreen();
  expect(services.fileDestinations.readDownload("账单.pdf")).toBe("content");
});

test("a refused gallery permission shows the reason and queues nothing", async () => {
  const { services, session, entry } = await launchWithEntry("a.jpg");
  services.fileDestinations.isGalleryPermitted = false;

  act(() => void queueDownloads(session, [entry]));
  await pressButton("保存到相册");
  await screen.findByText("无法保存到相册");
  await pressButton("取消");

  expect(screen.queryByRole("button", { name: /^传输列表/ })).toBeNull();
});
