import path from "node:path";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { initializeApp } from "@homebay/mobile/src/api/initializeApp.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import { AppLoader } from "@homebay/mobile/src/AppLoader.tsx";
import { signIn } from "@homebay/mobile/src/features/auth/signIn.ts";
import { addServer } from "@homebay/mobile/src/features/servers/serverActions.ts";
import { getServers } from "@homebay/mobile/src/stores/servers.ts";
import { useSessionStore } from "@homebay/mobile/src/stores/sessions.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, configure, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppState } from "react-native";
import { registerCleanup } from "./cleanup.ts";
import { resetAllStores } from "./mocks/zustand.ts";
import { createTestServices } from "./services/index.ts";
import { startTestSimulator } from "./simulator.ts";

// Importing expo-router's testing library registers a Reanimated mock.
jest.dontMock("react-native-reanimated");
configure({ asyncUtilTimeout: 20_000 });

export const SERVER_LABEL = "书房 NAS";

const routeContext = getMockContext(path.resolve(__dirname, "../../packages/mobile/app"));
// Loads every route now, so that a cold Babel cache cannot time out the first test.
routeContext.keys().forEach(routeContext);

export function TestAppRoot({ services, location = "/" }) {
  return (
    <AppLoader services={services}>
      <ExpoRoot context={routeContext} location={location} />
    </AppLoader>
  );
}

export async function renderApp(services, location = "/") {
  await initializeApp(services);
  render(<TestAppRoot services={services} location={location} />);
  await act(async () => {});
}

/** Ends the app as the system would: storage keeps what it held at this moment. */
export async function terminateApp() {
  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  cleanup();
  Object.values(useSessionStore.getState().sessions).forEach((session) => session?.close());
  queryClient.clear();
  await new Promise((resolve) => setTimeout(resolve));
  resetAllStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedPairs);
}

/** A phone on which the app has never run. */
export async function createPhone(serviceOverrides = {}) {
  const services = { ...createTestServices(), ...serviceOverrides };
  registerCleanup(() => services.nasProxy.close());
  registerCleanup(terminateApp);
  AppState.currentState = "active";
  await AsyncStorage.clear();
  resetAllStores();
  await initializeApp(services);
  return services;
}

/** Adds the simulator as a trusted server and signs in unless `account` is null, without screens. */
export async function connectToSimulator(
  simulator,
  {
    label = SERVER_LABEL,
    account = ADMIN_ACCOUNT,
    isBiometricUnlockEnabled = false,
    companionUrl = null,
  } = {},
) {
  const { host, port, certificateSha256: pinnedCertSha256 } = simulator;
  await addServer({ host, port, useHttps: true, pinnedCertSha256, label, companionUrl });
  if (account) {
    const input = { account: account.name, password: account.password, isBiometricUnlockEnabled };
    await signIn(getServers().at(-1), input);
  }
  return getServers().at(-1);
}

/**
 * Starts a simulator and opens the app at `location`, signed in as the administrator by default.
 * `prepare(simulator)` runs after the sign-in and before the first screen renders.
 */
export async function launchApp({
  location = "/",
  simulatorOptions = {},
  serviceOverrides = {},
  prepare = (_simulator) => {},
  ...connectionOptions
} = {}) {
  const simulator = await startTestSimulator(simulatorOptions);
  const services = await createPhone(serviceOverrides);
  const server = await connectToSimulator(simulator, connectionOptions);
  await prepare(simulator);
  await renderApp(services, location);
  return { simulator, services, server };
}

export async function restartApp(services, location = "/") {
  await terminateApp();
  await renderApp(services, location);
}

/** Everything in AsyncStorage, keys included, as one text. */
export async function dumpAppStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join("\n");
}
