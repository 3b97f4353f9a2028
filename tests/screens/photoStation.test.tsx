import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { signOut } from "@homebay/mobile/src/api/signOut.ts";
import { getConnectionStatus } from "@homebay/mobile/src/stores/connectionStatus.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { dumpAppStorage, restartApp } from "../support/app.tsx";
import { fillField, pressButton, pressTab, submitSignInForm } from "../support/interactions.ts";
import { createPhotoItem } from "../support/photoItems.ts";
import { findTile, launchPhotosTab } from "../support/photoScreens.ts";
import { findRequests, startTestSimulator } from "../support/simulator.ts";

const SIMULATOR_OPTIONS: Parameters<typeof startTestSimulator>[0] = {
  packages: ["PhotoStation"],
  photoStation: { items: [createPhotoItem("年夜饭.jpg", "2025-01-28T23:40:00")] },
};

async function submitPhotoStationForm(port, account = MEMBER_ACCOUNT) {
  await pressButton("登录 Photo Station");
  await fillField("端口", String(port));
  await submitSignInForm(account);
}

async function launchSignedIn(options = {}) {
  const app = await launchPhotosTab({ simulatorOptions: SIMULATOR_OPTIONS, ...options });
  await submitPhotoStationForm(app.simulator.photoStationPort);
  await findTile("年夜饭.jpg");
  return app;
}

/** Photo Station gets a simulator of its own, so that its certificate and its failures differ. */
async function launchWithSeparateOrigin() {
  const photoStation = await startTestSimulator(SIMULATOR_OPTIONS);
  await photoStation.replaceCertificate();
  const { server } = await launchPhotosTab({ simulatorOptions: SIMULATOR_OPTIONS });
  await submitPhotoStationForm(photoStation.photoStationPort);
  return { photoStation, server };
}

function pullToRefresh() {
  return act(() => screen.getByTestId("photo-timeline").props.refreshControl.props.onRefresh());
}

function expectDsmSessionOnline(server) {
  expect(findSession(server.id)).toBeDefined();
  expect(getConnectionStatus(server.id)).toEqual({ state: "online" });
}

test("before the first sign-in, an installed Photo Station is not reported as missing", async () => {
  await launchPhotosTab({ simulatorOptions: SIMULATOR_OPTIONS });

  expect(await screen.findByText("Photo Station 未登录")).toBeVisible();
});

test("the password is never stored, and only the keystore holds the token", async () => {
  const { services, simulator } = await launchSignedIn({ isBiometricUnlockEnabled: true });
  const token = findRequests(simulator, "SYNO.PhotoStation.Photo")[0].parameters.SynoToken;

  const storageText = await dumpAppStorage();
  const keystoreText = [...services.keystore.secrets.values()].join();

  expect(storageText + keystoreText).not.toContain(MEMBER_ACCOUNT.password);
  expect(storageText).not.toContain(token);
  expect(keystoreText).toContain(token);
});

test("without biometric unlock, a restart asks to sign in again", async () => {
  const { services } = await launchSignedIn({ account: MEMBER_ACCOUNT });
  expect(services.keystore.secrets.size).toBe(0);

  await restartApp(services);
  await submitSignInForm(MEMBER_ACCOUNT);
  await pressTab("媒体");

  expect(await screen.findByText("Photo Station 未登录")).toBeVisible();
});

test("with biometric unlock, a restart needs no password", async () => {
  const { services } = await launchSignedIn({ isBiometricUnlockEnabled: true });

  await restartApp(services);
  await pressTab("媒体");
  await pressButton("解锁");

  expect(await findTile("年夜饭.jpg")).toBeVisible();
});

test("an expired token prompts for Photo Station only", async () => {
  const { simulator, server } = await launchSignedIn();
  simulator.expirePhotoStationSessions();

  await pullToRefresh();

  expect(await screen.findByText("Photo Station 登录已过期")).toBeVisible();
  expectDsmSessionOnline(server);
});

test("signing out of the NAS also revokes the token", async () => {
  const { simulator, server } = await launchSignedIn();

  await act(() => signOut(server));

  await waitFor(() =>
    expect(findRequests(simulator, "SYNO.PhotoStation.Auth", "logout")).toMatchObject([
      { account: MEMBER_ACCOUNT.name },
    ]),
  );
});

test("signing out of Photo Station clears the cached thumbnails", async () => {
  await launchSignedIn();
  const diskCache = new Set(["年夜饭.jpg"]);
  Image.clearDiskCache.mockImplementationOnce(async () => diskCache.clear());

  await pressButton("Photo Station");
  await pressButton("退出 Photo Station");

  await waitFor(() => expect([...diskCache]).toEqual([]));
});

test("a port without Photo Station never receives the password", async () => {
  const { simulator } = await launchPhotosTab({
    simulatorOptions: { packages: [] },
    account: MEMBER_ACCOUNT,
  });

  await submitPhotoStationForm(simulator.port, ADMIN_ACCOUNT);

  expect(await screen.findByText(/此端口上没有 Photo Station/)).toBeVisible();
  expect(JSON.stringify(simulator.requests)).not.toContain(ADMIN_ACCOUNT.password);
});

test("nothing is sent before another certificate is trusted", async () => {
  const { photoStation } = await launchWithSeparateOrigin();

  await screen.findByText("信任此证书");

  expect(photoStation.requests).toEqual([]);
});

test.each([
  ["stopListening", /无法连接 Photo Station/],
  ["replaceCertificate", "Photo Station 的证书已更改"],
])("%s on Photo Station leaves the DSM session online", async (action, expectedMessage) => {
  const { photoStation, server } = await launchWithSeparateOrigin();
  await pressButton("信任此证书");
  await findTile("年夜饭.jpg");

  await photoStation[action]();
  await pullToRefresh();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expectDsmSessionOnline(server);
});
