import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { screen } from "@testing-library/react-native";
import { dumpAppStorage, launchApp, restartApp, terminateApp } from "../support/app.tsx";
import { setSwitch, submitSignInForm } from "../support/interactions.ts";

async function signInOnScreen({ useBiometrics }) {
  const app = await launchApp({ account: null });
  await setSwitch("下次使用指纹或面容解锁", useBiometrics);
  await submitSignInForm(MEMBER_ACCOUNT);
  await screen.findByText("在线");
  return app;
}

test("storage holds no password, and only the keystore holds the sid", async () => {
  const { services, server } = await signInOnScreen({ useBiometrics: true });
  const { sid } = findSession(server.id);

  await terminateApp();

  const storageText = await dumpAppStorage();
  const keystoreText = [...services.keystore.secrets.values()].join();
  expect(storageText + keystoreText).not.toContain(MEMBER_ACCOUNT.password);
  expect(storageText).not.toContain(sid);
  expect(keystoreText).toContain(sid);
});

test("reopening without biometric unlock asks to sign in", async () => {
  const { services } = await signInOnScreen({ useBiometrics: false });

  await restartApp(services);

  expect(await screen.findByLabelText("密码")).toHaveDisplayValue("");
  expect(services.keystore.secrets.size).toBe(0);
});

test("reopening with biometric unlock prompts once and opens Overview", async () => {
  const { services } = await signInOnScreen({ useBiometrics: true });

  await restartApp(services);

  expect(await screen.findByText("在线")).toBeOnTheScreen();
  expect(services.keystore.promptCount).toBe(1);
});
