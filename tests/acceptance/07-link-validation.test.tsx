import { screen } from "@testing-library/react-native";
import { launchApp } from "../support/app.tsx";
import { submitLinks } from "../support/downloads.ts";
import { pressButton } from "../support/interactions.ts";

test("an FTP link shows a validation error and creates no task", async () => {
  const { simulator } = await launchApp({ location: "/downloads" });

  await submitLinks("ftp://x");

  expect(await screen.findByText("请输入 HTTP、HTTPS 或磁力链接")).toBeOnTheScreen();
  expect(simulator.requests.filter(({ method }) => method === "create")).toEqual([]);
});

test("a magnet link becomes a task that can be paused and resumed", async () => {
  await launchApp({ location: "/downloads" });

  await submitLinks(`magnet:?xt=urn:btih:${"a1".repeat(20)}&dn=Rain,Wind,Snow`);
  expect(await screen.findByText("Rain,Wind,Snow")).toBeOnTheScreen();

  await pressButton("暂停 Rain,Wind,Snow");
  expect(await screen.findByText("已暂停")).toBeOnTheScreen();

  await pressButton("继续 Rain,Wind,Snow");
  expect(await screen.findByText("下载中")).toBeOnTheScreen();
});
