import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Uniwind } from "uniwind";
import { connectToSimulator, launchApp, restartApp, SERVER_LABEL } from "../support/app.tsx";
import { setAppState } from "../support/appState.ts";
import {
  fillField,
  pressButton,
  pressControl,
  setSwitch,
  submitSignInForm,
} from "../support/interactions.ts";
import { startTestSimulator } from "../support/simulator.ts";

describe("Settings", () => {
  const launchSettings = (options) => launchApp({ location: "/settings", ...options });

  test("a server's row opens its form with the fingerprint", async () => {
    await launchSettings();

    await pressButton(SERVER_LABEL);

    expect(await screen.findByText("证书指纹（SHA-256）")).toBeOnTheScreen();
  });

  test("enabling biometrics lets the next launch skip the password", async () => {
    const { services } = await launchSettings();

    await setSwitch("生物识别解锁", true);
    await waitFor(() => expect(screen.getByLabelText("生物识别解锁")).toBeChecked());
    await restartApp(services);

    expect(await screen.findByText("在线")).toBeOnTheScreen();
  });

  test("disabling biometrics empties the keystore", async () => {
    const { services } = await launchSettings({ isBiometricUnlockEnabled: true });

    await setSwitch("生物识别解锁", false);

    await waitFor(() => expect(services.keystore.secrets.size).toBe(0));
  });

  test("biometrics stay on when the prompt to disable them is cancelled", async () => {
    const serviceOverrides = { authenticateUser: async () => false };
    await launchSettings({ isBiometricUnlockEnabled: true, serviceOverrides });

    await setSwitch("生物识别解锁", false);

    expect(await screen.findByText(/设置没有更改/)).toBeOnTheScreen();
    expect(screen.getByLabelText("生物识别解锁")).toBeChecked();
  });

  test("a biometric lockout does not let anyone disable the lock", async () => {
    const serviceOverrides = { authenticateUser: async () => false };
    const { services } = await launchSettings({ isBiometricUnlockEnabled: true, serviceOverrides });
    services.keystore.canUseBiometrics = () => false;

    await setSwitch("生物识别解锁", false);

    expect(await screen.findByText(/设置没有更改/)).toBeOnTheScreen();
  });

  test("choosing an appearance changes the theme", async () => {
    await launchSettings();

    await pressControl("radio", "深色");

    expect(Uniwind.currentTheme).toBe("dark");
  });

  test("clearing the cache updates its size", async () => {
    let cacheSize = 3 * 1024 ** 2;
    Image.clearDiskCache.mockImplementationOnce(async () => (cacheSize = 0));
    await launchSettings({ serviceOverrides: { getImageCacheSize: async () => cacheSize } });
    await screen.findByText("3.0 MB");

    await pressButton("清除缓存");

    expect(await screen.findByText("0 B")).toBeOnTheScreen();
  });

  test("clearing the cache removes the copy of a shared file", async () => {
    const { services } = await launchApp({ location: "/more" });
    const copyUri = services.localFiles.getCacheUri("exports", "1", "合同.pdf");
    mkdirSync(path.dirname(copyUri), { recursive: true });
    writeFileSync(copyUri, Buffer.alloc(2048));
    await pressButton("设置");
    await screen.findByText("2.0 KB");

    await pressButton("清除缓存");

    await waitFor(() => expect(existsSync(copyUri)).toBe(false));
  });

  test("clearing the cache keeps a photo that waits in the cache directory", async () => {
    const { services } = await launchSettings();
    services.pickers.setNextFiles([{ name: "IMG.jpg" }]);
    const photo = await services.pickers.takePhoto();

    await pressButton("清除缓存");

    await screen.findByText("缓存已清除");
    expect(existsSync(photo.uri)).toBe(true);
  });

  test("signing out leads to Sign In and leaves no saved session", async () => {
    const { services } = await launchSettings({ isBiometricUnlockEnabled: true });

    await pressButton("退出登录");
    await pressButton("退出");

    expect(await screen.findByLabelText("密码")).toBeOnTheScreen();
    expect(services.keystore.secrets.size).toBe(0);
  });
});

describe("the app lock", () => {
  /** Every prompt is cancelled until a test replaces `services.authenticateUser`. */
  async function launchWithLock(options) {
    const serviceOverrides = { authenticateUser: async () => false };
    return launchApp({
      location: "/more",
      isBiometricUnlockEnabled: true,
      serviceOverrides,
      ...options,
    });
  }

  async function leaveAppForMinutes(minutes) {
    const clock = jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() - minutes * 60_000);
    await setAppState("background");
    clock.mockRestore();
    await setAppState("active");
  }

  test("hides the content as soon as the app leaves the foreground", async () => {
    await launchWithLock();
    await screen.findByText(SERVER_LABEL);

    await setAppState("inactive");

    expect(screen.queryByText(SERVER_LABEL)).not.toBeOnTheScreen();
  });

  test("does not lock after 4 minutes", async () => {
    await launchWithLock();

    await leaveAppForMinutes(4);

    expect(screen.getByText(SERVER_LABEL)).toBeOnTheScreen();
  });

  test("does not lock while biometric unlock is off", async () => {
    await launchWithLock({ isBiometricUnlockEnabled: false });

    await leaveAppForMinutes(60);

    expect(screen.getByText(SERVER_LABEL)).toBeOnTheScreen();
  });

  test("locks after 5 minutes and keeps the session's routes open", async () => {
    const { server } = await launchWithLock();

    await leaveAppForMinutes(5);

    expect(screen.getByText("家仓已锁定")).toBeOnTheScreen();
    expect(screen.queryByText(SERVER_LABEL)).not.toBeOnTheScreen();
    expect(findSession(server.id).signal.aborted).toBe(false);
  });

  test("stays locked after another short absence", async () => {
    await launchWithLock();
    await leaveAppForMinutes(5);

    await leaveAppForMinutes(0);

    expect(screen.getByText("家仓已锁定")).toBeOnTheScreen();
  });

  test("still locks after a sign-in without biometrics on a second server", async () => {
    await launchWithLock();
    await act(async () => connectToSimulator(await startTestSimulator(), { account: null }));
    await setSwitch("下次使用指纹或面容解锁", false);
    await submitSignInForm(ADMIN_ACCOUNT);
    await screen.findByText("在线");

    await leaveAppForMinutes(5);

    expect(screen.getByText("家仓已锁定")).toBeOnTheScreen();
  });

  test("unlocking returns to a form with its typed text", async () => {
    const { services } = await launchWithLock({ location: "/servers/new" });
    await fillField("名称", "客厅");
    await leaveAppForMinutes(5);
    await screen.findByText(/未能验证指纹或面容/);

    services.authenticateUser = async () => true;
    await pressButton("解锁");

    expect(await screen.findByLabelText("名称")).toHaveDisplayValue("客厅");
  });

  test("choosing the password ends the session", async () => {
    const { server } = await launchWithLock();
    await leaveAppForMinutes(5);

    await pressButton("退出登录，改用密码");

    expect(await screen.findByLabelText("密码")).toBeOnTheScreen();
    expect(findSession(server.id)).toBeUndefined();
  });
});
