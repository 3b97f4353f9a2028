import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { BackHandler, RefreshControl } from "react-native";
import { connectToSimulator } from "../support/app.tsx";
import {
  getTexts,
  launchInPhotoShare,
  longPressEntry,
  waitForTextRemoval,
} from "../support/fileBrowsing.ts";
import { fillField, pressButton, pressControl, pressTab } from "../support/interactions.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { LIST_CALL, listNumberedFiles } from "../support/numberedFiles.ts";
import { waitForPlayer } from "../support/player.ts";
import { scrollToRow } from "../support/scrolling.ts";
import { findRequests, startTestSimulator } from "../support/simulator.ts";

const TWO_PAGES = Object.fromEntries(range(100, 200).map((n) => [`/photo/${n}.txt`, ""]));

async function submitSearch(text: string) {
  await fillField("搜索此文件夹", text);
  await act(async () => fireEvent(screen.getByLabelText("搜索此文件夹"), "submitEditing"));
}

test("the back button ends multi-select, then goes up one directory", async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = () => act(async () => [...handlers].findLast((handler) => handler()));
  await launchInPhotoShare({ "/photo/旅行/a.txt": "" });
  await pressButton("旅行");
  await longPressEntry("a.txt");

  await pressBack();
  expect(screen.getByRole("heading", { name: "旅行" })).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByRole("heading", { name: "photo" })).toBeOnTheScreen();
});

test("pulling to refresh shows a file that was added elsewhere", async () => {
  const { simulator } = await launchInPhotoShare({ "/photo/a.txt": "" });
  await screen.findByText("a.txt");
  writeNasFiles(simulator, { "/photo/b.txt": "" });

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("b.txt")).toBeOnTheScreen();
});

test("a type chip finds a file beyond the loaded page", async () => {
  await launchInPhotoShare({ ...TWO_PAGES, "/photo/z.mp3": "" });

  await pressControl("checkbox", "音频");

  await waitFor(() => expect(getTexts(/\.(txt|mp3)$/)).toEqual(["z.mp3"]));
});

test("sorting by size brings a file from beyond the loaded page to the top", async () => {
  await launchInPhotoShare({ ...TWO_PAGES, "/photo/180.txt": "large" });

  await pressButton("排序方式");
  await pressControl("radio", "最大的在前");

  await waitFor(() => expect(getTexts(/\.txt$/)[0]).toBe("180.txt"));
});

test("a timed-out second page of 10,000 entries keeps the rows and can be retried", async () => {
  const listLargeDirectory = (simulator) => listNumberedFiles(simulator, 10_000);
  const { simulator, server } = await launchInPhotoShare({}, { prepare: listLargeDirectory });
  await screen.findByText("0.txt");
  const restoreListing = simulator.overrideResponse(LIST_CALL, () => new Promise(() => {}));
  const interceptors = findSession(server.id).client.http.interceptors.request;
  const shortTimeoutId = interceptors.use((config) => ({ ...config, timeout: 100 }));

  await scrollToRow("0.txt", 50);
  await screen.findByText(/连接超时/);
  expect(screen.getByText("59.txt")).toBeOnTheScreen();

  restoreListing();
  interceptors.eject(shortTimeoutId);
  await pressButton("重试");
  expect(await screen.findByText("60.txt")).toBeOnTheScreen();
});

test("a file that is added between two pages repeats no row", async () => {
  const { simulator } = await launchInPhotoShare(TWO_PAGES);
  await screen.findByText("100.txt");
  writeNasFiles(simulator, { "/photo/000.txt": "" });

  await scrollToRow("100.txt", 50);

  await screen.findByText("160.txt");
  expect(screen.getByText("共 100 项")).toBeOnTheScreen();
});

test("a search lists matches from subdirectories with their location", async () => {
  await launchInPhotoShare({ "/photo/2026/京都/清水寺.txt": "", "/photo/其他.txt": "" });

  await submitSearch("清水");

  expect(await screen.findByText(/\/photo\/2026\/京都$/)).toBeOnTheScreen();
  expect(getTexts(/\.txt$/)).toEqual(["清水寺.txt"]);
});

test("a stopped search keeps its early results and ends on the NAS", async () => {
  const { simulator } = await launchInPhotoShare(
    Object.fromEntries(range(200).map((n) => [`/photo/all/trip${n}/`, ""])),
    { simulatorOptions: { fileStation: { taskStepDelayMs: 100 } } },
  );
  await submitSearch("trip");
  await screen.findAllByText(/^trip\d+$/);

  await pressButton("停止");

  expect(await screen.findByText("搜索已停止，结果可能不完整")).toBeOnTheScreen();
  expect(getTexts(/^trip\d+$/)).not.toEqual([]);
  await waitFor(() =>
    expect(findRequests(simulator, "SYNO.FileStation.Search", "clean")).toHaveLength(1),
  );
});

test("going back from a directory in the search results returns to them", async () => {
  await launchInPhotoShare({ "/photo/2026/京都/a.txt": "", "/photo/2025/京都.txt": "" });
  await submitSearch("京都");
  await pressButton("京都");
  await screen.findByText("a.txt");

  await pressButton("返回上一级");

  expect(await screen.findByText("京都.txt")).toBeOnTheScreen();
});

test("an image opens in the viewer among all images of its directory", async () => {
  await launchInPhotoShare({ ...TWO_PAGES, "/photo/0 #1+50%.jpg": "", "/photo/z.jpg": "" });

  await pressButton("0 #1+50%.jpg");

  expect(await screen.findByText("1 / 2")).toBeOnTheScreen();
});

test("a video opens in the Player", async () => {
  await launchInPhotoShare({ "/photo/烟花.mp4": "fireworks" });

  await pressButton("烟花.mp4");

  await waitForPlayer({ content: "fireworks", playing: true });
});

test("a document opens its metadata, from where it is downloaded", async () => {
  const { services } = await launchInPhotoShare({ "/photo/账单 50%25.pdf": "12345" });

  await pressButton("账单 50%25.pdf");
  await screen.findByText("PDF 文件");
  await pressButton("下载");

  await waitFor(() =>
    expect(services.fileDestinations.listDownloads()).toEqual(["账单 50%25.pdf"]),
  );
});

test("open with hands another app the current content of a file that changed", async () => {
  const { services, simulator } = await launchInPhotoShare({ "/photo/春节 账单🧧.pdf": "old" });
  const { openedFiles } = services.fileDestinations;
  await screen.findByText("春节 账单🧧.pdf");
  writeNasFiles(simulator, { "/photo/春节 账单🧧.pdf": "revised" });

  await pressButton("春节 账单🧧.pdf");
  await screen.findByText("7 B");
  await pressButton("用其他应用打开");

  const expectedFile = { name: "春节 账单🧧.pdf", content: Buffer.from("revised") };
  await waitFor(() => expect(openedFiles).toEqual([expectedFile]));
});

test("offline, the loaded rows stay and nothing can be added", async () => {
  const { simulator } = await launchInPhotoShare({ "/photo/a.txt": "" });
  await screen.findByText("a.txt");
  await simulator.stopListening();

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole("button", { name: "添加", disabled: true })).toBeOnTheScreen();
  expect(screen.getByText("a.txt")).toBeOnTheScreen();
});

test("another server starts at its own shares", async () => {
  await launchInPhotoShare({ "/photo/a.txt": "" });
  await screen.findByText("a.txt");
  const otherSimulator = await startTestSimulator({ shares: [{ name: "office" }] });

  await act(() => connectToSimulator(otherSimulator, { label: "办公室" }));
  await waitForTextRemoval("a.txt");
  await pressTab("文件");

  expect(await screen.findByRole("button", { name: "office" })).toBeOnTheScreen();
});
