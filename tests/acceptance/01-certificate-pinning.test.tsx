import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { screen } from "@testing-library/react-native";
import { createPhone, dumpAppStorage, launchApp, renderApp } from "../support/app.tsx";
import { fillField, pressButton, submitSignInForm } from "../support/interactions.ts";
import { startTestSimulator } from "../support/simulator.ts";

const RETRUST_MESSAGE = "证书已更改，请核对后重新信任";

function formatFingerprint(sha256) {
  return sha256.toUpperCase().match(/../g).join(" ");
}

async function openTrustPrompt() {
  const simulator = await startTestSimulator();
  await renderApp(await createPhone());
  await pressButton("添加 NAS");
  await fillField("地址", `${simulator.host}:${simulator.port}`);
  await pressButton("连接");
  await screen.findByText(formatFingerprint(simulator.certificateSha256));
  return simulator;
}

async function signInAfterCertificateChange() {
  const { simulator } = await launchApp({ account: null });
  await simulator.replaceCertificate();
  simulator.requests.length = 0;
  await submitSignInForm(ADMIN_ACCOUNT);
  await screen.findByText(RETRUST_MESSAGE);
  return simulator;
}

test("no request reaches the NAS before its certificate is trusted", async () => {
  const simulator = await openTrustPrompt();

  expect(simulator.requests).toEqual([]);
});

test("trusting a self-signed certificate stores its fingerprint", async () => {
  const simulator = await openTrustPrompt();

  await pressButton("信任此证书");

  await screen.findByLabelText("密码");
  expect(await dumpAppStorage()).toContain(simulator.certificateSha256);
});

test("a changed certificate blocks every request", async () => {
  const simulator = await signInAfterCertificateChange();

  expect(await screen.findByText(formatFingerprint(simulator.certificateSha256))).toBeOnTheScreen();
  expect(simulator.requests).toEqual([]);
});

test("trusting the changed certificate allows signing in again", async () => {
  await signInAfterCertificateChange();

  await pressButton("信任新证书");
  await submitSignInForm(ADMIN_ACCOUNT);

  expect(await screen.findByText("在线")).toBeOnTheScreen();
});
