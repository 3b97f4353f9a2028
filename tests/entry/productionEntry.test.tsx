import { render, screen } from "@testing-library/react-native";
import { AppRegistry, NativeModules, Platform } from "react-native";
import { terminateApp } from "../support/app.tsx";
import { registerCleanup } from "../support/cleanup.ts";

jest.mock("@homebay/mobile/modules/nas-proxy/index.ts", () => ({
  nativeNasProxy: { addFailureListener: () => ({ remove() {} }) },
}));
// Jest has no `require.context`.
jest.mock("@homebay/mobile/src/AppRoot.tsx", () => ({
  AppRoot: jest.requireActual("../support/app.tsx").TestAppRoot,
}));

// Native modules that jest-expo does not provide. As on a phone, the other platform's are absent.
const expoModules = globalThis.expo.modules;
expoModules.ExpoMediaLibraryNext = { Album: class {}, Asset: class {}, Query: class {} };
if (Platform.OS === "ios") {
  expoModules.ExpoWidgets = {
    Widget: class {
      updateTimeline() {}
    },
  };
} else {
  expoModules.ExpoIntentLauncher = {};
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
}

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
jest.requireActual("@homebay/mobile/index.tsx");

test("the production entry opens Welcome with the native services", async () => {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === "main");
  const RootComponent = getRootComponent();
  registerCleanup(terminateApp);

  render(<RootComponent />);

  expect(await screen.findByRole("button", { name: "添加 NAS" })).toBeOnTheScreen();
});
