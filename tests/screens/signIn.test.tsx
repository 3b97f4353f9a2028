import { ADMIN_ACCOUNT, MEMBER_ACCOUNT, OTP_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { signIn } from "@homebay/mobile/src/features/auth/signIn.ts";
import { changeServerAddress } from "@homebay/mobile/src/features/servers/serverActions.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchApp, renderApp, restartApp, terminateApp } from "../support/app.tsx";
import { setAppState } from "../support/appState.ts";
import { fillField, pressButton, submitSignInForm } from "../support/interactions.ts";
import { findRequests, startTestSimulator } from "../support/simulator.ts";

const EXPIRY_MESSAGE = "登录已过期，请重新登录";

describe("the password form", () => {
  test("a double tap makes one login request", async () => {
    const { simulator } = await launchApp({ account: null });
    await fillField("用户名", " admin ");
    await fillField("密码", ADMIN_ACCOUNT.password);
    const button = screen.getByRole("button", { name: "登录" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText("在线");
    expect(findRequests(simulator, "SYNO.API.Auth", "login")).toHaveLength(1);
  });

  test("a login that ends after the address was edited saves no session", async () => {
    const { simulator, services, server } = await launchApp({ account: null });
    const { port, certificateSha256: pinnedCertSha256 } = await startTestSimulator();
    simulator.overrideResponse({ method: "login" }, (_, runRealHandler) =>
      changeServerAddress(server, { ...server, port, pinnedCertSha256 }).then(runRealHandler),
    );
    const { name: account, password } = ADMIN_ACCOUNT;

    const login = signIn(server, { account, password, isBiometricUnlockEnabled: true });

    await expect(login).rejects.toMatchObject({ code: "cancelled" });
    expect(services.keystore.secrets.size).toBe(0);
  });

  test("a wrong password is named", async () => {
    await launchApp({ account: null });

    await submitSignInForm({ name: "admin", password: "wrong" });

    expect(await screen.findByText("用户名或密码错误")).toBeOnTheScreen();
  });

  test("a blocked address says where to unblock it", async () => {
    const { simulator } = await launchApp({ account: null });
    simulator.overrideResponse({ method: "login" }, () => createFailure(407));

    await submitSignInForm(ADMIN_ACCOUNT);

    expect(await screen.findByText(/IP 地址已被 NAS 封锁.*控制面板 > 安全性/)).toBeOnTheScreen();
  });

  test("a one-time code is asked for, and accepted with a space and full-width digits", async () => {
    await launchApp({ account: null });
    await submitSignInForm(OTP_ACCOUNT);

    await fillField("验证码", "００４ 217");
    await pressButton("登录");

    expect(await screen.findByText("在线")).toBeOnTheScreen();
  });
});

describe("an expired session", () => {
  function rejectEveryCall(simulator) {
    simulator.overrideResponse({}, () => createFailure(105));
  }

  test("105 on every call gives one Sign In prompt", async () => {
    await launchApp({ prepare: rejectEveryCall });

    await screen.findByText(EXPIRY_MESSAGE);

    expect(screen.getAllByText(EXPIRY_MESSAGE, { includeHiddenElements: true })).toHaveLength(1);
  });

  test("is deleted from the keystore", async () => {
    const { services } = await launchApp({
      isBiometricUnlockEnabled: true,
      prepare: rejectEveryCall,
    });

    await screen.findByText(EXPIRY_MESSAGE);

    expect(services.keystore.secrets.size).toBe(0);
  });

  test("leaves nothing for the next account to see", async () => {
    const { simulator, services } = await launchApp({ isBiometricUnlockEnabled: true });
    await screen.findByText("存储池 1");
    simulator.expireSessions();
    simulator.overrideResponse({ method: "list_share" }, () => new Promise(() => {}));
    await restartApp(services);
    await screen.findByText(EXPIRY_MESSAGE);

    await submitSignInForm(MEMBER_ACCOUNT);

    await screen.findByText("在线");
    expect(screen.queryByText("存储池 1", { includeHiddenElements: true })).toBeNull();
  });
});

describe("biometric unlock", () => {
  test("a cancelled prompt can be repeated", async () => {
    const { services } = await launchApp({ isBiometricUnlockEnabled: true });
    services.keystore.isPromptAccepted = false;
    await restartApp(services);
    await screen.findByText(/未能验证指纹或面容/);

    services.keystore.isPromptAccepted = true;
    await pressButton("解锁");

    expect(await screen.findByText("在线")).toBeOnTheScreen();
  });

  test("a return from a password manager does not prompt again", async () => {
    const { services } = await launchApp({ isBiometricUnlockEnabled: true });
    services.keystore.isPromptAccepted = false;
    await restartApp(services);
    await screen.findByText(/未能验证指纹或面容/);

    await setAppState("background");
    await setAppState("active");

    await waitFor(() => expect(focusManager.isFocused()).toBe(true));
    await act(async () => {});
    expect(services.keystore.promptCount).toBe(1);
  });

  test("a key that the system invalidated leads to the password form", async () => {
    const { services } = await launchApp({ isBiometricUnlockEnabled: true });
    services.keystore.secrets.clear();

    await restartApp(services);

    await screen.findByText(EXPIRY_MESSAGE);
    expect(screen.queryByRole("button", { name: "解锁" })).toBeNull();
  });

  test("the first launch after a reinstall deletes the old keychain items", async () => {
    const { services } = await launchApp({ isBiometricUnlockEnabled: true });
    await terminateApp();
    await AsyncStorage.clear();

    await renderApp(services);

    expect(services.keystore.secrets.size).toBe(0);
  });
});
