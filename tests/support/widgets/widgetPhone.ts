import { syncWidgets } from "@homebay/mobile/src/features/widgets/syncWidgets.ts";
import { saveWidgetConfig } from "@homebay/mobile/src/features/widgets/widgetConfigs.ts";
import { act } from "@testing-library/react-native";
import { Platform } from "react-native";
import { connectToSimulator, createPhone } from "../app.tsx";
import { installAppClock } from "../appClock.ts";
import { startTestSimulator } from "../simulator.ts";

const mockDefinedTasks = new Map();
const mockScheduledTasks = new Map();

jest.mock("expo-task-manager", () => ({
  defineTask: (name, runTask) => mockDefinedTasks.set(name, runTask),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (name, options) => mockScheduledTasks.set(name, options),
  unregisterTaskAsync: async (name) => mockScheduledTasks.delete(name),
}));

// Only this platform's native module exists, as on a phone, and it must precede the libraries.
const { createHomeScreen } =
  Platform.OS === "ios"
    ? jest.requireActual("./iosHomeScreen.ts")
    : jest.requireActual("./androidHomeScreen.tsx");
const { nativeWidgetServices } = jest.requireActual(
  "@homebay/mobile/src/services/native/widgets.ts",
);
const { registerWidgetEntryPoints } = jest.requireActual(
  "@homebay/mobile/src/registerWidgetEntryPoints.tsx",
);

/** Runs the background task if the app has scheduled it. */
export async function runBackgroundTask({ triggerCount = 1 } = {}) {
  const names = [...mockScheduledTasks.keys()].flatMap((name) => Array(triggerCount).fill(name));
  await act(() => Promise.all(names.map((name) => mockDefinedTasks.get(name)())));
}

/** Moves the date without firing timers, as for a suspended app. */
export function skipMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

/** A signed-in phone with the real widget libraries and layouts. No screen is rendered. */
export async function createWidgetPhone({ simulatorOptions = {}, ...connectionOptions } = {}) {
  installAppClock();
  mockScheduledTasks.clear();
  const homeScreen = createHomeScreen();
  const simulator = await startTestSimulator(simulatorOptions);
  const services = await createPhone(nativeWidgetServices);
  registerWidgetEntryPoints(services);
  const server = await connectToSimulator(simulator, connectionOptions);

  /** Places and configures a widget without the setup screen. */
  async function addWidget(number, changes = {}) {
    const config = {
      size: "large",
      serverId: server.id,
      fields: ["storage", "online"],
      ...changes,
    };
    await homeScreen.placeWidget(number, config.size);
    await saveWidgetConfig(homeScreen.getWidgetId(number), config);
    await syncWidgets();
  }

  return { simulator, services, server, homeScreen, addWidget, scheduledTasks: mockScheduledTasks };
}
