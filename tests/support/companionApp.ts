import { startFakeCompanion } from "@homebay/dev/fake-companion/index.ts";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { connectToSimulator, createPhone, renderApp, restartApp } from "./app.tsx";
import { registerCleanup } from "./cleanup.ts";
import { fillField, pressButton, pressTab, submitSignInForm } from "./interactions.ts";
import { startTestSimulator } from "./simulator.ts";

/** Opens the app at `location` on a new phone that is signed in and knows the companion. */
export async function launchCompanionApp(
  simulator,
  companionUrl,
  location,
  account = ADMIN_ACCOUNT,
) {
  const services = await createPhone();
  await connectToSimulator(simulator, { account, companionUrl });
  await renderApp(services, location);
  return services;
}

/** Starts a simulator and a fake companion that share a certificate. */
export async function startFakeServers(simulatorOptions = {}) {
  const simulator = await startTestSimulator(simulatorOptions);
  const companion = await startFakeCompanion(simulator.certificate);
  registerCleanup(() => companion.listener.stop());
  return {
    simulator,
    companion,
    openApp: (location, account = ADMIN_ACCOUNT) =>
      launchCompanionApp(simulator, companion.url, location, account),
    findRequests: (route) => companion.requests.filter((request) => request.route === route),
  };
}

/** Ends the app, signs in again and opens a row of More. */
export async function restartAndOpen(services, rowName: string | RegExp, account = ADMIN_ACCOUNT) {
  await restartApp(services);
  await submitSignInForm(account);
  await pressTab(/^更多/);
  await pressButton(rowName);
}

export async function sendPrompt(text: string) {
  await fillField("向助手提问", text);
  await pressButton("发送");
}
