import { readFileSync } from "node:fs";
import { Socket } from "node:net";
import { inspect } from "node:util";
import { startFakeCompanion } from "@homebay/dev/fake-companion/index.ts";
import { startFakeRenderer } from "@homebay/dev/fake-renderer/index.ts";
import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import { updateServer } from "@homebay/mobile/src/stores/servers.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { compact } from "es-toolkit";
import { renderApp, terminateApp } from "../support/app.tsx";
import { registerCleanup } from "../support/cleanup.ts";
import { sendPrompt } from "../support/companionApp.ts";
import { submitLinks } from "../support/downloads.ts";
import {
  fillField,
  pressButton,
  pressTab,
  setSwitch,
  submitSignInForm,
} from "../support/interactions.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { createPhotoItem } from "../support/photoItems.ts";
import { findTile, getImages } from "../support/photoScreens.ts";
import { choosePlayerOption, waitForPlayer } from "../support/player.ts";
import { findRequests } from "../support/simulator.ts";
import { createWidgetPhone, runBackgroundTask } from "../support/widgets/widgetPhone.ts";
import { uploadThroughSheet } from "../transfers/screenActions.ts";

/** Of DSM and of Photo Station. */
const PASSWORDS = [ADMIN_ACCOUNT.password, MEMBER_ACCOUNT.password];
const VIDEO = { nasPath: "/video/山海.mp4", durationSec: 20, posterPath: __filename };
const PHOTO = createPhotoItem("IMG.jpg", "2025-01-28T23:40:00");

function recordCalls(object, methodName) {
  const spy = jest.spyOn(object, methodName);
  registerCleanup(() => spy.mockRestore());
  return spy.mock;
}

async function signInToPhotoStation(port) {
  await pressButton("登录 Photo Station");
  await fillField("端口", String(port));
  await submitSignInForm(MEMBER_ACCOUNT);
}

/** The tabs stay mounted, so their images can be read at the end. */
async function visitFeatures({ services, simulator, homeScreen, renderer }) {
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
  if (simulator.photoStationPort) await signInToPhotoStation(simulator.photoStationPort);
  await findTile("IMG.jpg");

  await pressTab("更多");
  await pressButton("管理");
  await screen.findByText("硬盘 1");
  await pressButton("返回");

  await pressButton("小组件");
  await pressButton("保存");
  await homeScreen.placeWidget(1, "large");
  await setSwitch("免解锁后台刷新", true);
  await pressButton("允许");
  await pressButton("返回");

  await pressButton("助手");
  await sendPrompt("找合同");
  await screen.findByText("找到了这些文件。");
}

async function createTourPhone(photoPackage) {
  const phone = await createWidgetPhone({
    account: null,
    simulatorOptions: {
      packages: ["DownloadStation", "HyperBackup", "VideoStation", photoPackage],
      videoStation: { videos: [VIDEO] },
      moments: { personalItems: [PHOTO] },
      photoStation: { items: [PHOTO] },
    },
  });
  writeNasFiles(phone.simulator, { [VIDEO.nasPath]: "video", [PHOTO.nasPath]: "photo" });
  const companion = await startFakeCompanion(phone.simulator.certificate);
  const renderer = await startFakeRenderer({ durationSec: 2_700 });
  registerCleanup(() => Promise.all([companion.listener.stop(), renderer.close()]));
  await updateServer(phone.server.id, { companionUrl: companion.url });
  phone.services.lan.ssdpReplies.push(renderer.ssdpReply);
  return { ...phone, companion, renderer };
}

async function recordTour(photoPackage) {
  const connections = recordCalls(Socket.prototype, "connect");
  const logs = ["debug", "log", "info", "warn", "error"].map((name) => recordCalls(console, name));
  const phone = await createTourPhone(photoPackage);
  const { services, simulator, server, companion, renderer } = phone;
  const routes = recordCalls(services.nasProxy, "setRoute");
  const keystoreWrites = recordCalls(services.keystore, "writeSecret");
  const widgetDrawings = recordCalls(services.widgetHost, "drawWidgets");
  await renderApp(services);

  await visitFeatures(phone);
  const { sid } = findSession(server.id);
  const imageSources = getImages().flatMap(({ props }) => props.source ?? []);
  const queryKeys = queryClient.getQueriesData({}).map(([queryKey]) => JSON.stringify(queryKey));

  await terminateApp();
  const foregroundRequestCount = simulator.requests.length;
  await runBackgroundTask();
  expect(simulator.requests.length).toBeGreaterThan(foregroundRequestCount);

  const getAuthority = (url) => new URL(url).host;
  const proxyUrls = await Promise.all(routes.results.map(({ value }) => value));
  return {
    contactedAuthorities: [
      ...connections.calls.map((call) => call.flat()[0]).map(({ host, port }) => `${host}:${port}`),
      ...imageSources.map(({ uri }) => getAuthority(uri)),
    ].filter((authority) => !proxyUrls.map(getAuthority).includes(authority)),
    allowedAuthorities: [
      ...compact([simulator.port, simulator.photoStationPort]).map(
        (port) => `${simulator.host}:${port}`,
      ),
      getAuthority(companion.url),
      getAuthority(/http:\S+/.exec(renderer.ssdpReply.text)[0]),
    ],
    sid,
    tokens: [
      ...routes.calls.map(([{ token }]) => token),
      ...findRequests(simulator, "SYNO.PhotoStation.Photo").map(
        ({ parameters }) => parameters.SynoToken,
      ),
    ],
    mediaUrl: renderer.transport.mediaUrl,
    requestUrls: simulator.requests.map(({ url }) => url),
    keystoreWrites: keystoreWrites.calls.flat(),
    consoleOutput: logs.map(({ calls }) => inspect(calls, { depth: 8 })),
    storedValues: {
      "AsyncStorage writes": jest.mocked(AsyncStorage.setItem).mock.calls.flat(),
      files: services.localFiles.listAppFiles().map((path) => path + readFileSync(path, "utf8")),
      // expo-image caches by URL unless a source has a key.
      "image cache keys": imageSources.map(({ uri, cacheKey }) => cacheKey ?? uri),
      "query keys": queryKeys,
      "widget drawings": widgetDrawings.calls.map((call) => JSON.stringify(call)),
    },
  };
}

function findSecrets(texts, secrets) {
  return secrets.filter((secret) => texts.join("\n").includes(secret));
}

// The app offers Photo Station only on a NAS without Moments.
describe.each(["Moments", "PhotoStation"])(
  "after a tour of the features with %s",
  (photoPackage) => {
    let tour, allSecrets;

    beforeAll(async () => {
      tour = await recordTour(photoPackage);
      allSecrets = [...PASSWORDS, tour.sid, ...tour.tokens];
    }, 120_000);

    test("traffic went only to the NAS, the companion and the chosen receiver", () => {
      expect(new Set(tour.contactedAuthorities)).toEqual(new Set(tour.allowedAuthorities));
    });

    test.each([
      "AsyncStorage writes",
      "files",
      "image cache keys",
      "query keys",
      "widget drawings",
    ])("%s hold no password, sid or token", (name) => {
      expect(tour.storedValues[name]).not.toEqual([]);
      expect(findSecrets(tour.storedValues[name], allSecrets)).toEqual([]);
    });

    test("the console output holds no password, sid or token", () => {
      expect(findSecrets(tour.consoleOutput, allSecrets)).toEqual([]);
    });

    test("the keystore received the sid and no password", () => {
      expect(findSecrets(tour.keystoreWrites, [tour.sid, ...PASSWORDS])).toEqual([tour.sid]);
    });

    test("no request URL holds a password", () => {
      expect(findSecrets(tour.requestUrls, PASSWORDS)).toEqual([]);
    });

    test("the receiver's media URL holds no sid", () => {
      expect(tour.mediaUrl).not.toContain(tour.sid);
    });
  },
);
