import { screen } from "@testing-library/react-native";
import { answerQuestion, launchInPhotoShare, longPressEntry } from "../support/fileBrowsing.ts";
import { pressButton } from "../support/interactions.ts";
import { listNasDirectory } from "../support/nasFiles.ts";

test("three selected files leave the list and appear in the recycle bin", async () => {
  const { simulator } = await launchInPhotoShare({
    "/photo/旅行/a.jpg": "a",
    "/photo/旅行/b.jpg": "b",
    "/photo/旅行/c.txt": "c",
  });
  await pressButton("旅行");

  await longPressEntry("a.jpg");
  await pressButton("全选");
  await pressButton("移至回收站");
  await answerQuestion("将 3 项移至回收站？", "移至回收站");

  expect(await screen.findByText("此文件夹为空")).toBeOnTheScreen();
  expect(listNasDirectory(simulator, "/photo/旅行")).toEqual([]);
  expect(listNasDirectory(simulator, "/photo/#recycle/旅行")).toEqual(["a.jpg", "b.jpg", "c.txt"]);
});
