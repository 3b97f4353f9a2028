import { readFileSync } from "node:fs";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import { listDirectory } from "@homebay/dsm/file-station";
import { invalidateFileQueries } from "@homebay/mobile/src/api/fileQueries.ts";
import { openResultsInPhotos } from "@homebay/mobile/src/features/photos/index.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { launchApp, restartApp } from "../support/app.tsx";
import { launchInPhotoShare } from "../support/fileBrowsing.ts";
import { pressButton, pressControl, pressTab } from "../support/interactions.ts";
import { findPlayer } from "../support/mocks/expoVideo.tsx";
import { writeNasFiles } from "../support/nasFiles.ts";
import { createDailyItems, createDayItems, createPhotoItem } from "../support/photoItems.ts";
import {
  findTile,
  getImages,
  getImageUris,
  launchPhotosTab,
  turnViewerPage,
} from "../support/photoScreens.ts";
import { findRequests } from "../support/simulator.ts";

const DAY = "2025-01-28";
const HEIC_ITEM = createPhotoItem("IMG_1.HEIC", `${DAY}T23:40:00`);

function launchWithPhotos(personalItems, { sharedItems = [], ...options } = {}) {
  return launchPhotosTab({
    simulatorOptions: { moments: { personalItems, sharedItems } },
    ...options,
  });
}

function overrideCall(call, response) {
  return { prepare: (simulator) => simulator.overrideResponse(call, () => response) };
}

function countMetadataRequests(simulator) {
  return simulator.requests.filter(({ api }) => api.startsWith("SYNO.Photo.Browse.")).length;
}

describe("timeline", () => {
  test("a day with 3,000 photos loads one page and mounts only rows near the viewport", async () => {
    const { simulator } = await launchWithPhotos(createDayItems(DAY, 3000));

    await screen.findByText("3000 项");

    expect(screen.getAllByLabelText(/^照片 /).length).toBeLessThan(100);
    expect(findRequests(simulator, "SYNO.Photo.Browse.Item")[0].parameters.limit).toBe("60");
  });

  test("the listed photos win over a day count that disagrees", async () => {
    const list = [{ year: 2025, month: 1, day: 28, item_count: 9 }];
    const wrongCounts = overrideCall(
      { api: "SYNO.Photo.Browse.Timeline" },
      createSuccess({ list }),
    );
    await launchWithPhotos(createDayItems(DAY, 2), wrongCounts);
    await screen.findByText("选择月份");

    expect(await screen.findByText("2 项")).toBeVisible();
    expect(screen.getAllByLabelText(/^照片 /)).toHaveLength(2);
  });

  test("a thumbnail that keeps failing gives way to the file name", async () => {
    await launchWithPhotos([HEIC_ITEM]);
    const tile = await findTile("IMG_1.HEIC");

    fireEvent(getImages(tile)[0], "error");
    fireEvent(getImages(tile)[0], "error");

    expect(tile).toHaveTextContent("IMG_1.HEIC");
  });

  test("a thumbnail keeps its disk cache key in a second launch", async () => {
    const { services } = await launchWithPhotos([HEIC_ITEM], { isBiometricUnlockEnabled: true });
    const firstSource = getImages(await findTile("IMG_1.HEIC"))[0].props.source;

    await restartApp(services);
    await pressTab("媒体");

    const { source, cachePolicy } = getImages(await findTile("IMG_1.HEIC"))[0].props;
    expect(source.uri).not.toBe(firstSource.uri);
    expect([source.cacheKey, cachePolicy]).toEqual([firstSource.cacheKey, "memory-disk"]);
  });

  test("the shared library can be selected", async () => {
    await launchWithPhotos(createDayItems(DAY, 1), { sharedItems: [HEIC_ITEM] });

    await pressControl("checkbox", "共享");

    expect(await findTile("IMG_1.HEIC")).toBeVisible();
  });

  test("the shared library is shown when the personal one is refused", async () => {
    const refusal = overrideCall({ api: "SYNO.Photo.Browse.Timeline" }, createFailure(105));
    await launchWithPhotos([], { sharedItems: [HEIC_ITEM], ...refusal });

    expect(await findTile("IMG_1.HEIC")).toBeVisible();
  });

  test("the first screen and a jump of five years cost two metadata requests each", async () => {
    const { simulator } = await launchWithPhotos([
      ...createDailyItems(DAY, Array(200).fill(2)),
      ...createDailyItems("2020-01-28", Array(40).fill(2)),
    ]);
    await findTile(`${DAY}_1.jpg`);
    await pressButton("选择月份");
    expect(countMetadataRequests(simulator)).toBe(2);

    fireEvent.press(await screen.findByLabelText(/^2020年1月/));

    expect(await findTile("2020-01-28_1.jpg")).toBeOnTheScreen();
    await waitFor(() => expect(countMetadataRequests(simulator)).toBe(4));
  });
});

describe("viewer", () => {
  async function openPhoto(name) {
    fireEvent.press(await findTile(name));
    return screen.findByRole("img", { name: `照片 ${name}` });
  }

  test("a HEIC photo shows its grid thumbnail until the large one has loaded", async () => {
    await launchWithPhotos([HEIC_ITEM]);
    const page = await openPhoto("IMG_1.HEIC");
    const [small, large] = ["sm", "xl"].map((size) => expect.stringContaining(`size="${size}"`));
    expect(getImageUris(page)).toEqual([small, large]);

    fireEvent(getImages(page)[1], "load", { source: { width: 4, height: 3 } });

    expect(getImageUris(page)).toEqual([large]);
  });

  test("only the nearest neighbours are preloaded", async () => {
    await launchWithPhotos(createDayItems(DAY, 9));

    await openPhoto(`${DAY}_5.jpg`);

    const previewUris = getImageUris().filter((uri) => uri.endsWith('size="xl"'));
    expect(previewUris.map((uri) => /&id=(\d+)/.exec(uri)[1])).toEqual(["4", "5", "6", "7", "8"]);
  });

  test.each([
    ["保存到相册", "galleryFiles"],
    ["分享", "sharedFiles"],
  ])("%s hands over the original", async (buttonName, destination) => {
    const { services } = await launchWithPhotos([HEIC_ITEM]);
    await openPhoto("IMG_1.HEIC");

    await pressButton(buttonName);

    const expectedFile = { name: "IMG_1.HEIC", content: readFileSync(HEIC_ITEM.localPath) };
    await waitFor(() => expect(services.fileDestinations[destination]).toHaveLength(1));
    expect(services.fileDestinations[destination]).toEqual([expectedFile]);
  });

  test("a video plays its original when the converted stream fails", async () => {
    const video = createPhotoItem("a.mov", `${DAY}T12:00:00`, {
      type: "video",
      localPath: undefined,
    });
    const missingStream = overrideCall({ api: "SYNO.Photo.Streaming" }, { status: 404 });
    const { simulator } = await launchWithPhotos([video], missingStream);
    writeNasFiles(simulator, { "/photo/a.mov": "original video" });
    await pressButton("视频 a.mov");

    await pressButton("播放视频");

    await waitFor(() =>
      expect(findPlayer()).toMatchObject({ playing: true, content: "original video" }),
    );
  });
});

describe("viewer opened from Files", () => {
  async function openFirstImage(names) {
    const app = await launchInPhotoShare(
      Object.fromEntries(names.map((name) => [`/photo/${name}`, name])),
    );
    fireEvent.press(await screen.findByText(names[0]));
    return app;
  }

  test("it continues into a page of the directory that the list has not loaded", async () => {
    await openFirstImage(["a.jpg", ...range(200).map((index) => `b${index}.txt`), "c.jpg"]);
    await screen.findByText("1 / 2");

    await turnViewerPage("increment");

    expect(await screen.findByText("2 / 2")).toBeOnTheScreen();
  });

  test("it stays on its image when a file is added before it", async () => {
    const { simulator, server } = await openFirstImage(["a.jpg", "c.jpg", "d.jpg"]);
    await turnViewerPage("increment");
    await screen.findByText("2 / 3");
    writeNasFiles(simulator, { "/photo/b.jpg": "b" });
    await act(() => invalidateFileQueries(findSession(server.id)));
    await screen.findByText("3 / 4");

    await turnViewerPage("increment");

    expect(await screen.findByText("4 / 4")).toBeOnTheScreen();
  });
});

describe("assistant results", () => {
  async function launchWithResults() {
    const { simulator, server } = await launchApp({
      location: "/more",
      simulatorOptions: { packages: [] },
    });
    writeNasFiles(simulator, { "/photo/a.jpg": "a", "/photo/b.jpg": "b", "/photo/c.txt": "c" });
    const session = findSession(server.id);
    const entries = await listDirectory(session.client, { path: "/photo" });
    await act(async () => openResultsInPhotos(session, entries));
  }

  test("the images among the results open without a photo package", async () => {
    await launchWithResults();

    await pressButton("照片 b.jpg");

    expect(await screen.findByText("2 / 2")).toBeVisible();
  });

  test("closing the results shows that no photo package is installed", async () => {
    await launchWithResults();

    await pressButton("关闭助手结果");

    expect(await screen.findByText("未安装照片套件")).toBeVisible();
  });
});
