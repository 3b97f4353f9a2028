import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/interactions.ts";
import { launchWithVideos, pressPlayerControl, waitForPlayer } from "../support/player.ts";

test("without the video package, a video plays and only Original is offered", async () => {
  await launchWithVideos([{ nasPath: "/video/生日.mp4" }], { packages: [] });
  await pressButton("选择文件夹");
  await pressButton("video");
  await pressButton("选择此文件夹");

  await pressButton(/生日\.mp4/);
  await waitForPlayer({ content: "/video/生日.mp4", playing: true });
  await pressPlayerControl("画质");

  expect(await screen.findByRole("radio")).toHaveTextContent(/^原画/);
});
