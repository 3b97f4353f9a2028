import { readFileSync } from "node:fs";
import { addProxyRoute } from "@homebay/dev/nasClient.ts";
import { createNodeProxy } from "@homebay/dev/proxy/index.ts";
import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import {
  createPhotoStationLibrary,
  encodePhotoStationToken,
  isPhotoStationInstalled,
  logInToPhotoStation,
} from "@homebay/dsm/photos";
import { createProxyHttp } from "@homebay/mobile/src/api/proxyHttp.ts";
import { createRouteConfig } from "@homebay/mobile/src/api/routeConfig.ts";
import { registerCleanup } from "../../support/cleanup.ts";
import { createPhotoItem } from "../../support/photoItems.ts";
import { startTestSimulator } from "../../support/simulator.ts";

const FIRST_CURSOR = { newestDay: null, offset: 0 };
const LOGIN_INPUT = { account: MEMBER_ACCOUNT.name, password: MEMBER_ACCOUNT.password };
const ITEMS = [
  createPhotoItem("春节/年夜饭.jpg", "2025-01-28T23:40:00"),
  createPhotoItem("春节/烟花.mov", "2025-01-28T12:00:00", { type: "video" }),
  createPhotoItem("春节/守岁.jpg", "2025-01-28T00:20:00"),
];

async function startPhotoStation() {
  const simulator = await startTestSimulator({
    packages: ["PhotoStation"],
    photoStation: { items: ITEMS },
  });
  const proxy = createNodeProxy();
  registerCleanup(() => proxy.close());
  const { host, photoStationPort: port, certificateSha256: pinnedCertSha256 } = simulator;
  const config = createRouteConfig({ host, port, useHttps: true, pinnedCertSha256 });
  const anonymousHttp = createProxyHttp({ getBaseUrl: () => addProxyRoute(proxy, config) });

  const { token, account } = await logInToPhotoStation(anonymousHttp, LOGIN_INPUT);
  const { cookie, query } = encodePhotoStationToken(token);
  const tokenConfig = { ...config, headers: { ...config.headers, Cookie: cookie }, query };
  const http = createProxyHttp({ getBaseUrl: () => addProxyRoute(proxy, tokenConfig) });
  return { simulator, http, library: createPhotoStationLibrary(http, account) };
}

test("a login keeps the password out of the URL", async () => {
  const { simulator } = await startPhotoStation();

  expect(simulator.requests.map(({ url }) => url)).toEqual(["/photo/webapi/auth.php"]);
});

test("the last page has no next cursor", async () => {
  const { library } = await startPhotoStation();

  const firstPage = await library.listPhotos(FIRST_CURSOR, 2);
  const lastPage = await library.listPhotos(firstPage.nextCursor, 2);

  expect(lastPage).toMatchObject({ photos: [{ name: "守岁.jpg" }], nextCursor: null });
});

test("day and time are those of the camera", async () => {
  const { library } = await startPhotoStation();

  const { photos } = await library.listPhotos(FIRST_CURSOR, 60);

  expect(photos).toMatchObject(
    ["23:40", "12:00", "00:20"].map((time) => ({ day: "2025-01-28", time })),
  );
});

test("a photo without a capture time is listed without a day", async () => {
  const { library, simulator } = await startPhotoStation();
  simulator.overrideResponse({ method: "list" }, async (_, runRealHandler) =>
    JSON.parse(JSON.stringify(await runRealHandler()).replaceAll("2025-01-28", "0000-00-00")),
  );

  const { photos } = await library.listPhotos(FIRST_CURSOR, 1);

  expect(photos).toMatchObject([{ name: "年夜饭.jpg", day: null, time: null }]);
});

test("every target returns the content", async () => {
  const { library, http } = await startPhotoStation();
  const [photo, video] = (await library.listPhotos(FIRST_CURSOR, 2)).photos;
  const { thumbnail, preview, original } = photo.targets;

  for (const target of [
    thumbnail,
    preview,
    original,
    ...video.targets.videos.map((entry) => entry.target),
  ]) {
    const { data } = await http.get(target, { responseType: "arraybuffer" });
    expect(readFileSync(ITEMS[0].localPath).equals(data)).toBe(true);
  }
});

test("only photos are listed when both types in one call are refused", async () => {
  const { library, simulator } = await startPhotoStation();
  simulator.overrideResponse({ method: "list" }, ({ parameters }, runRealHandler) =>
    parameters.type === "photo" ? runRealHandler() : createFailure(456),
  );

  const { photos } = await library.listPhotos(FIRST_CURSOR, 60);

  expect(photos.map(({ name }) => name)).toEqual(["年夜饭.jpg", "守岁.jpg"]);
});

test("an expired token is an error, not an empty library", async () => {
  const { library, simulator } = await startPhotoStation();
  simulator.expirePhotoStationSessions();

  await expect(library.listPhotos(FIRST_CURSOR, 60)).rejects.toMatchObject({
    code: "session_expired",
  });
});

test.each([105, 106, 107])("error %i on every call means an expired token", async (errorNumber) => {
  const { library, simulator } = await startPhotoStation();
  simulator.overrideResponse({}, () => createFailure(errorNumber));

  await expect(library.listPhotos(FIRST_CURSOR, 60)).rejects.toMatchObject({
    code: "session_expired",
  });
});

test.each([
  { status: 404, body: "<html></html>" },
  { status: 302, headers: { Location: "/webman/index.cgi" } },
])("HTTP $status from the web server means that the package is not installed", async (response) => {
  const { http, simulator } = await startPhotoStation();
  simulator.overrideResponse({ api: "SYNO.API.Info" }, () => response);

  expect(await isPhotoStationInstalled(http)).toBe(false);
});
