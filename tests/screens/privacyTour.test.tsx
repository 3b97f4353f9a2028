import { readFileSync } from "node:fs";
import { Socket } from "node:net";
import { inspect } from "node:util";
import { startFakeRenderer } from "@homebay/dev/fake-renderer/index.ts";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { connectToSimulator, createPhone, renderApp } from "../support/app.tsx";
import { registerCleanup } from "../support/cleanup.ts";
import { sendPrompt, startFakeServers } from "../support/companionApp.ts";
import { submitLinks } from "../support/downloads.ts";
import { pressButton, pressTab, setSwitch, submitSignInForm } from "../support/interactions.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { createPhotoItem } from "../support/photoItems.ts";
import { findTile, getImages } from "../support/photoScreens.ts";
import { choosePlayerOption, waitForPlayer } from "../support/player.ts";
import { uploadThroughSheet } from "../transfers/screenActions.ts";

const VIDEO = { nasPath: "/video/山海.mp4", durationSec: 20, posterPath: __filename };

function recordCalls(object, methodName) {
  const spy = jest.spyOn(object, methodName);
  registerCleanup(() => spy.mockRestore());
  return spy.mock;
}

/** The tabs stay mounted, so their images can be read at the end. */
async function visitFeatures(services, renderer) {
  await setSwitch("下次使用指纹或面容解锁", true);
  await submitSignInForm(ADMIN_ACCOUNT);
  await screen.findByText("存储池 1");

  await pressTab("文件");
  await pressButton("photo");
  await uploadThroughSheet(services, "选择文件", [{ name: "a.txt" }]);
  await screen.findByText("已完成 1 项");
  // A skipped camera photo stays in the app's storage.
  await uploadThroughSheet(services, "拍照", [{ name: "shot.jpg" }]);
  await pressButton("跳过");

  await pressTab("下载");
  await submitLinks("https://a.example/1.zip");
  await screen.findByText("1.zip");

  await pressTab("媒体");
  await pressButton(/山海/);
  await waitForPlayer({ playing: true });
  await choosePlayerOption("投屏", /客厅电视/);
  await waitFor(() => expect(renderer.transport.state).toBe("PLAYING"));
  await pressButton("返回");
  await pressTab("照片");
  await findTile("IMG.jpg");

  await pressTab("更多");
  await pressButton("管理");
  await screen.findByText("硬盘 1");
  await pressButton("返回");
  await pressButton("助手");
  await sendPrompt("找合同");
  await screen.findByText("找到了这些文件。");
}

async function recordTour() {
  const { simulator, companion } = await startFakeServers({
    videoStation: { videos: [VIDEO] },
    moments: { personalItems: [createPhotoItem("IMG.jpg", "2025-01-28T23:40:00")] },
  });
  writeNasFiles(simulator, { [VIDEO.nasPath]: "video", "/photo/IMG.jpg": "photo" });
  const renderer = await startFakeRenderer({ durationSec: 2_700 });
  registerCleanup(() => renderer.close());
  const services = await createPhone();
  services.lan.ssdpReplies.push(renderer.ssdpReply);
  const connections = recordCalls(Socket.prototype, "connect");
  const routes = recordCalls(services.nasProxy, "setRoute");
  const logs = ["debug", "log", "info", "warn", "error"].map((name) => recordCalls(console, name));
  const server = await connectToSimulator(simulator, {
    account: null,
    companionUrl: companion.url,
  });
  await renderApp(services);

  await visitFeatures(services, renderer);

  const getAuthority = (url) => new URL(url).host;
  const imageSources = getImages().flatMap(({ props }) => props.source ?? []);
  const proxyUrls = await Promise.all(routes.results.map(({ value }) => value));
  return {
    contactedAuthorities: [
      ...connections.calls.map((call) => call.flat()[0]).map(({ host, port }) => `${host}:${port}`),
      ...imageSources.map(({ uri }) => getAuthority(uri)),
    ].filter((authority) => !proxyUrls.map(getAuthority).includes(authority)),
    allowedAuthorities: [
      `${simulator.host}:${simulator.port}`,
      getAuthority(companion.url),
      getAuthority(/http:\S+/.exec(renderer.ssdpReply.text)[0]),
    ],
    sid: findSession(server.id).sid,
    tokens: routes.calls.map(([{ token }]) => token),
    mediaUrl: renderer.transport.mediaUrl,
    requestUrls: simulator.requests.map(({ url }) => url).join("\n"),
    consoleOutput: inspect(
      logs.map(({ calls }) => calls),
      { depth: 8 },
    ),
    storedValues: {
      "AsyncStorage writes": jest.mocked(AsyncStorage.setItem).mock.calls.flat(),
      files: services.localFiles.listAppFiles().map((path) => path + readFileSync(path, "utf8")),
      // expo-image caches by URL unless a source has a key.
      "image cache keys": imageSources.map(({ uri, cacheKey }) => cacheKey ?? uri),
      "query keys": queryClient.getQueriesData({}).map(([queryKey]) => JSON.stringify(queryKey)),
    },
  };
}

describe("after a tour of the features", () => {
  let tour;

  function findSecrets(text) {
    return [ADMIN_ACCOUNT.password, tour.sid, ...tour.tokens].filter((secret) =>
      text.includes(secret),
    );
  }

  beforeAll(async () => {
    tour = await recordTour();
  }, 120_000);

  test("traffic went only to the NAS, the companion and the chosen receiver", () => {
    expect(new Set(tour.contactedAuthorities)).toEqual(new Set(tour.allowedAuthorities));
  });

  test.each(["AsyncStorage writes", "files", "image cache keys", "query keys"])(
    "%s hold no password, sid or proxy token",
    (name) => {
      expect(tour.storedValues[name]).not.toEqual([]);
      expect(findSecrets(tour.storedValues[name].join("\n"))).toEqual([]);
    },
  );

  test("the console output holds no password, sid or proxy token", () => {
    expect(findSecrets(tour.consoleOutput)).toEqual([]);
  });

  test("no request URL holds the password", () => {
    expect(tour.requestUrls).not.toContain(ADMIN_ACCOUNT.password);
  });

  test("the receiver's media URL holds no sid", () => {
    expect(tour.mediaUrl).not.toContain(tour.sid);
  });
});
