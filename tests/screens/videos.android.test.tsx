import { startFakeRenderer } from "@homebay/dev/fake-renderer/index.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { endSession } from "@homebay/mobile/src/api/sessionLifecycle.ts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { launchApp } from "../support/app.tsx";
import { registerCleanup } from "../support/cleanup.ts";
import { fillField, pressButton, pressControl } from "../support/interactions.ts";
import {
  advancePlayerTo,
  choosePlayerOption,
  launchPlayer,
  launchWithVideos,
  playToEnd,
  pressPlayerControl,
  waitForPlayer,
} from "../support/player.ts";

const MOVIES = ["甲", "乙", "丙"].map((name) => ({ nasPath: `/video/${name}/${name}.mp4` }));
const EPISODES = [1, 2].map((number) => ({
  nasPath: `/video/山海/第${number}集.mp4`,
  libraryType: "tvshow",
}));

const canFetch = (url) =>
  axios({ url, proxy: false }).then(
    () => true,
    () => false,
  );

describe("Videos", () => {
  test("a poster plays its own video although item ids and file ids overlap", async () => {
    await launchWithVideos(MOVIES);

    await pressButton(/乙/);

    await waitForPlayer({ content: "/video/乙/乙.mp4" });
  });

  test("a show continues with the episode that was watched last", async () => {
    await launchPlayer(EPISODES.toReversed(), { location: "/media" });
    await advancePlayerTo(300);
    await pressPlayerControl("返回");

    await pressControl("checkbox", "电视节目");
    await pressButton("山海");
    await pressButton("继续播放第 2 集");

    await waitForPlayer({ content: "/video/山海/第2集.mp4", currentTime: 300 });
  });

  test("a finished video is marked and leaves continue watching", async () => {
    await launchPlayer(MOVIES, { location: "/media" });

    await playToEnd();
    await pressPlayerControl("返回");

    expect(await screen.findByText("已看完")).toBeOnTheScreen();
    expect(screen.queryByText("继续观看")).toBeNull();
  });

  test("an account without the Video Station privilege can still pick a directory", async () => {
    await launchApp({
      location: "/media",
      prepare: (simulator) =>
        simulator.overrideResponse({ api: "SYNO.VideoStation.Library" }, () => createFailure(105)),
    });

    expect(await screen.findByRole("button", { name: "选择文件夹" })).toBeOnTheScreen();
  });

  test("a changed certificate blocks a poster like an API call", async () => {
    const { simulator } = await launchWithVideos([{ ...MOVIES[0], posterPath: __filename }]);
    const { uri } = (await screen.findByTestId("expo-image")).props.source;

    await simulator.replaceCertificate();

    expect(await canFetch(uri)).toBe(false);
    expect(await screen.findByText("新证书指纹")).toBeOnTheScreen();
  });
});

describe("casting", () => {
  async function launchWithTv(options = {}) {
    const renderer = await startFakeRenderer({ durationSec: 2_700, speed: 2 });
    registerCleanup(() => renderer.close());
    const app = await launchPlayer(EPISODES, options);
    app.services.lan.ssdpReplies.push(renderer.ssdpReply);
    return { ...app, tv: renderer.transport };
  }

  async function startCast(tv) {
    await choosePlayerOption("投屏", /客厅电视/);
    await waitFor(() => expect(tv.state).toBe("PLAYING"));
  }

  test("a TV can be added by an address typed with full-width characters", async () => {
    const { services } = await launchWithTv();
    services.lan.canSendMulticast = false;
    await pressPlayerControl("投屏");
    await screen.findByText("未发现投屏设备");

    await pressButton("通过 IP 地址添加电视");
    await fillField("电视的 IP 地址", " １２７。0。0。1 ");
    await pressButton("查找电视");

    expect(await screen.findByRole("radio", { name: /客厅电视/ })).toBeOnTheScreen();
  });

  test("the position travels to the TV and back", async () => {
    const { tv } = await launchWithTv();
    await advancePlayerTo(750);
    await startCast(tv);
    await waitFor(() => expect(tv.positionSec).toBeGreaterThanOrEqual(750));

    await pressButton("暂停");
    await act(async () => fireEvent(screen.getByLabelText("播放进度"), "slidingComplete", 900));
    await waitFor(() => expect(tv).toMatchObject({ state: "PAUSED_PLAYBACK", positionSec: 900 }));
    await pressButton("结束投屏");

    await waitForPlayer({ status: "readyToPlay", currentTime: 900, playing: false });
  });

  test("another episode plays on the TV", async () => {
    const { tv } = await launchWithTv();
    await startCast(tv);

    await choosePlayerOption("选集", "第2集.mp4");

    await waitFor(() => expect(tv).toMatchObject({ title: "第2集", state: "PLAYING" }));
  });

  test("a cast continues outside the Player, in a foreground service", async () => {
    const { tv, services } = await launchWithTv({ location: "/media" });
    await startCast(tv);

    await pressButton("返回");

    expect(await screen.findByRole("button", { name: /正在投屏到 客厅电视/ })).toBeOnTheScreen();
    expect([...services.foregroundService.runningTasks]).toEqual(["casting"]);
  });

  test("signing out stops the TV and the foreground service", async () => {
    const { tv, server, services } = await launchWithTv();
    await startCast(tv);

    await act(() => endSession(server.id, "signed_out"));

    await waitFor(() => expect(tv.state).toBe("STOPPED"));
    expect(await canFetch(tv.mediaUrl)).toBe(false);
    expect([...services.foregroundService.runningTasks]).toEqual([]);
  });
});
