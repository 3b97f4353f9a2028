import { rmSync } from "node:fs";
import { act, screen } from "@testing-library/react-native";
import { dumpAppStorage } from "../support/app.tsx";
import { setAppState } from "../support/appState.ts";
import { pressButton } from "../support/interactions.ts";
import { emitNetworkChange } from "../support/mocks/expoNetwork.ts";
import { findPlayer } from "../support/mocks/expoVideo.tsx";
import { writeNasFiles } from "../support/nasFiles.ts";
import {
  advancePlayerTo,
  choosePlayerOption,
  launchPlayer,
  launchWithVideos,
  openVideo,
  playToEnd,
  pressPlayerControl,
  waitForPlayer,
} from "../support/player.ts";
import { findRequests } from "../support/simulator.ts";

const MOVIE = { nasPath: "/video/电影.mp4" };
const EPISODES = ["第1集", "第10集", "第2集"].map((name) => ({ nasPath: `/video/${name}.mp4` }));
const SRT = "1\n00:00:05,000 --> 00:00:08,000\n吃饭了\n";
const AUDIO_TRACKS = [
  { language: "zh", label: "中文" },
  { language: "en", label: "英语" },
];
const PLAYLIST = expect.stringContaining("#EXTM3U");

const failPlayer = () => act(async () => findPlayer().applyState({ status: "error" }));

describe("auto-next", () => {
  test("plays episodes 1, 2 and 10, then stops", async () => {
    await launchPlayer(EPISODES, { files: { "/video/第2集.srt": SRT } });

    for (const name of ["第2集", "第10集"]) {
      await playToEnd();
      await waitForPlayer({ content: `/video/${name}.mp4`, currentTime: 0, playing: true });
    }
    await playToEnd();

    expect(await screen.findByRole("button", { name: "重播" })).toBeOnTheScreen();
  });

  test("stays on the video when it is switched off", async () => {
    await launchPlayer(EPISODES);
    await pressPlayerControl("自动连播", "switch");

    await playToEnd();
    await pressButton("重播");

    await waitForPlayer({ content: "/video/第1集.mp4", currentTime: 0, playing: true });
  });
});

describe("quality", () => {
  test("a change keeps the position and closes the old stream", async () => {
    const { simulator } = await launchPlayer([MOVIE]);
    await advancePlayerTo(750);

    await choosePlayerOption("画质", /720p/);
    await waitForPlayer({ content: PLAYLIST, currentTime: 750, playing: true });
    await choosePlayerOption("画质", /原画/);

    await waitForPlayer({ content: MOVIE.nasPath, currentTime: 750, playing: true });
    expect(findRequests(simulator, "SYNO.VideoStation.Streaming", "close")).toHaveLength(1);
  });

  test("a refusal of DTS audio at 12:30 is explained, and Original continues there", async () => {
    await launchPlayer([{ ...MOVIE, audioTracks: [{ codec: "dts", language: "chi" }] }]);
    await advancePlayerTo(750);

    await choosePlayerOption("画质", /720p/);

    expect(await screen.findByText(/无法播放 720p：NAS 不支持转换 DTS 音频/)).toBeOnTheScreen();
    await waitForPlayer({ content: MOVIE.nasPath, currentTime: 750, playing: true });
  });

  test("an unplayable format is named, and another quality plays it", async () => {
    const files = { "/video/a.mkv": Buffer.alloc(1_000_000) };
    await openVideo(
      await launchWithVideos([{ nasPath: "/video/a.mkv" }], { files }),
      "/video/a.mkv",
    );

    expect(await screen.findByText(/不支持此视频的格式（MKV \/ H264）/)).toBeOnTheScreen();
    expect(screen.getByText("下载到手机")).toBeOnTheScreen();
    await pressButton("改用 1080p");

    await waitForPlayer({ content: PLAYLIST, playing: true });
  });

  test("a refused download is not blamed on the format", async () => {
    const app = await launchWithVideos([MOVIE], { location: "/more" });
    app.simulator.overrideResponse({ method: "download" }, () => ({ status: 403 }));

    await openVideo(app, MOVIE.nasPath);

    expect(await screen.findByText(/请确认此账号有下载权限/)).toBeOnTheScreen();
  });
});

describe("controls", () => {
  test("pausing saves the position", async () => {
    await launchPlayer([MOVIE]);
    await advancePlayerTo(61);

    await pressPlayerControl("暂停");

    expect(await dumpAppStorage()).toContain('"positionSec":61');
  });

  test("the audio track carries over to the next episode", async () => {
    await launchPlayer(EPISODES);
    findPlayer().availableAudioTracks = AUDIO_TRACKS;
    await choosePlayerOption("音轨", /英语/);
    await playToEnd();

    await waitForPlayer({ content: "/video/第2集.mp4", audioTrack: AUDIO_TRACKS[1] });
  });
});

describe("subtitles", () => {
  test("a file beside the video is shown at its time", async () => {
    await launchPlayer([MOVIE], { files: { "/video/电影.chs.srt": SRT } });

    await advancePlayerTo(6);

    expect(await screen.findByText("吃饭了")).toBeOnTheScreen();
  });

  test("an empty file is reported, and the video plays on", async () => {
    await launchPlayer([MOVIE], { files: { "/video/电影.srt": "" } });

    expect(await screen.findByText(/没有 SRT 或 ASS 格式的字幕/)).toBeOnTheScreen();
    expect(findPlayer().playing).toBe(true);
  });

  test("the sheet loads a failed file again", async () => {
    const { simulator } = await launchPlayer([MOVIE], { files: { "/video/电影.srt": "" } });
    await screen.findByText(/无法加载字幕/);
    writeNasFiles(simulator, { "/video/电影.srt": SRT });
    await advancePlayerTo(6);

    await pressPlayerControl("字幕");
    await pressButton("重试");

    expect(await screen.findByText("吃饭了", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe("interruptions", () => {
  test("playback continues at its position when the NAS is back", async () => {
    const { simulator } = await launchPlayer([MOVIE]);
    await advancePlayerTo(300);
    await simulator.stopListening();
    await failPlayer();
    await screen.findByText("进度已保存，连接恢复后继续播放");

    await simulator.startListening();
    await act(async () => emitNetworkChange());

    await waitForPlayer({ currentTime: 300, playing: true });
  });

  test("a deleted file is not blamed on its format", async () => {
    const app = await launchWithVideos([MOVIE]);
    rmSync(app.simulator.getLocalPath(MOVIE.nasPath));

    await openVideo(app, MOVIE.nasPath);

    expect(await screen.findByText(/文件或文件夹不存在/)).toBeOnTheScreen();
  });

  test("a changed certificate blocks the video like an API call", async () => {
    const { simulator } = await launchPlayer([MOVIE]);

    await simulator.replaceCertificate();
    await act(() => findPlayer().loadSource(findPlayer().uri));

    expect(await screen.findByText("新证书指纹")).toBeOnTheScreen();
  });

  test("a return from the background reloads the video, paused at its position", async () => {
    await launchPlayer([MOVIE]);
    await advancePlayerTo(300);
    const { uri } = findPlayer();

    await setAppState("background");
    await setAppState("active");

    await waitForPlayer({
      uri: expect.not.stringContaining(uri),
      status: "readyToPlay",
      currentTime: 300,
      playing: false,
    });
  });
});
