import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { getFileEntry } from "@homebay/dsm/file-station";
import { openResultsInFiles } from "@homebay/mobile/src/features/files/filesStore.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { act, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import {
  answerQuestion,
  getTexts,
  launchInPhotoShare,
  longPressEntry,
  waitForTextRemoval,
} from "../support/fileBrowsing.ts";
import { fillField, pressButton } from "../support/interactions.ts";
import { listNasDirectory, readNasFile } from "../support/nasFiles.ts";

/** Opens `/photo/from`, selects everything and confirms `/photo/to` in the picker. */
async function moveAllToSibling() {
  await pressButton("from");
  await pressButton("选择");
  await pressButton("全选");
  await pressButton("移动");
  await pressButton("返回上一级");
  await pressButton("to");
  await pressButton("移动到此处");
}

describe("move and copy", () => {
  test("select all includes the pages that were not loaded", async () => {
    const files = Object.fromEntries(range(100).map((n) => [`/photo/from/${n}.txt`, ""]));
    const { simulator } = await launchInPhotoShare({ ...files, "/photo/to/": "" });

    await moveAllToSibling();

    await screen.findByText("已移动 100 项");
    expect(listNasDirectory(simulator, "/photo/to")).toHaveLength(100);
  });

  test("a partial failure is reported with its cause", async () => {
    const readOnlyPaths = { [MEMBER_ACCOUNT.name]: ["/photo/from/a.txt"] };
    await launchInPhotoShare(
      { "/photo/from/a.txt": "", "/photo/from/b.txt": "", "/photo/to/": "" },
      { account: MEMBER_ACCOUNT, simulatorOptions: { shares: [{ name: "photo", readOnlyPaths }] } },
    );

    await moveAllToSibling();

    expect(await screen.findByText("已移动 1 项，1 项失败")).toBeOnTheScreen();
    expect(screen.getByText("NAS 未授予此操作的权限")).toBeOnTheScreen();
  });

  test("a running move can be cancelled", async () => {
    const { simulator } = await launchInPhotoShare(
      { "/photo/from/a.txt": "", "/photo/to/": "" },
      { simulatorOptions: { fileStation: { taskStepDelayMs: 60_000 } } },
    );
    await moveAllToSibling();
    await screen.findByRole("progressbar", { name: "正在移动 1 项" });

    await pressButton("取消");

    await screen.findByText(/已移动 0 项，1 项已取消/);
    expect(listNasDirectory(simulator, "/photo/from")).toEqual(["a.txt"]);
  });

  test("the picker creates the destination", async () => {
    const { simulator } = await launchInPhotoShare({ "/photo/a.txt": "a" });
    await longPressEntry("a.txt");
    await pressButton("复制");

    await pressButton("新建文件夹");
    await fillField("名称", " 007 ");
    await pressButton("创建");
    await pressButton("复制到此处");

    await screen.findByText("已复制 1 项");
    expect(readNasFile(simulator, "/photo/007/a.txt")).toBe("a");
  });
});

test("an illegal directory name is refused with its reason and stays in the field", async () => {
  await launchInPhotoShare({});
  await pressButton("添加");
  await pressButton("新建文件夹");

  await fillField("名称", "10:30");
  await pressButton("创建");

  expect(await screen.findByText(/名称不能包含英文冒号/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("10:30")).toBeOnTheScreen();
});

describe("removal", () => {
  test("a share without a bin warns, and declining keeps the file", async () => {
    const simulatorOptions = { shares: [{ name: "photo", hasRecycleBin: false }] };
    const { simulator } = await launchInPhotoShare(
      { "/photo/trip/a.txt": "a" },
      { simulatorOptions },
    );
    await longPressEntry("trip");
    await pressButton("移至回收站");

    await answerQuestion("此共享文件夹未启用回收站，删除后无法恢复", "取消");

    await waitForTextRemoval(/删除后无法恢复/);
    expect(simulator.requests.filter(({ api }) => api.endsWith(".Delete"))).toEqual([]);
    expect(readNasFile(simulator, "/photo/trip/a.txt")).toBe("a");
  });

  test("an entry of the bin is restored to its original path", async () => {
    const { simulator } = await launchInPhotoShare({ "/photo/#recycle/trip/a.txt": "a" });
    await pressButton("回收站");
    await longPressEntry("trip");

    await pressButton("还原");

    await screen.findByText("这里没有已删除的文件");
    expect(readNasFile(simulator, "/photo/trip/a.txt")).toBe("a");
  });
});

describe("assistant results", () => {
  const files = { "/video/z.txt": "z", "/photo/2026/a.txt": "a" };

  async function launchWithResults() {
    const app = await launchInPhotoShare(files);
    const session = findSession(app.server.id);
    const entries = await Promise.all(
      Object.keys(files).map((path) => getFileEntry(session.client, path)),
    );
    await act(async () => openResultsInFiles(session, entries));
    return app;
  }

  test("keep the assistant's order until they are closed", async () => {
    await launchWithResults();
    await screen.findByText("a.txt");
    expect(getTexts(/\.txt$/)).toEqual(["z.txt", "a.txt"]);

    await pressButton("关闭助手结果");

    expect(await screen.findByRole("button", { name: "2026" })).toBeOnTheScreen();
  });

  test("follow a renamed file", async () => {
    const { simulator } = await launchWithResults();
    await longPressEntry("z.txt");
    await pressButton("重命名");

    await fillField("名称", "片单.txt");
    await pressButton("保存");

    expect(await screen.findByRole("button", { name: "片单.txt" })).toBeOnTheScreen();
    expect(readNasFile(simulator, "/video/片单.txt")).toBe("z");
  });
});
