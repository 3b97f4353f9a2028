import { screen } from "@testing-library/react-native";
import { launchInPhotoShare } from "../support/fileBrowsing.ts";
import { fillField, pressButton } from "../support/interactions.ts";
import { listNasDirectory, readNasFile } from "../support/nasFiles.ts";
import { uploadThroughSheet } from "../transfers/screenActions.ts";

test("a second camera photo in a new directory asks, and renaming stores IMG (1).jpg", async () => {
  const { simulator, services } = await launchInPhotoShare({});
  await pressButton("添加");
  await pressButton("新建文件夹");
  await fillField("名称", "Trips");
  await pressButton("创建");
  await pressButton(/^Trips/);

  await uploadThroughSheet(services, "拍照", [{ name: "8f1c.jpeg", content: "first" }]);
  await screen.findByText("已完成 1 项");
  await uploadThroughSheet(services, "拍照", [{ name: "d02a.jpeg", content: "second" }]);
  await screen.findByText("已有同名文件");
  await pressButton("重命名");

  expect(await screen.findByText("IMG (1).jpg")).toBeOnTheScreen();
  expect(listNasDirectory(simulator, "/photo/Trips")).toEqual(["IMG (1).jpg", "IMG.jpg"]);
  expect(readNasFile(simulator, "/photo/Trips/IMG.jpg")).toBe("first");
  expect(readNasFile(simulator, "/photo/Trips/IMG (1).jpg")).toBe("second");
});
