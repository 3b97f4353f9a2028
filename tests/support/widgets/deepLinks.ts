import { act } from "@testing-library/react-native";
import { Linking } from "react-native";
import { restartApp } from "../app.tsx";

const listeners = new Set<(event: { url: string }) => void>();

jest.mocked(Linking.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Delivers `url` to the running app. */
export async function openLink(url: string) {
  await act(async () => listeners.forEach((listener) => listener({ url })));
}

/** Starts the app's process with `url` as the launch URL, which each platform reads its own way. */
export async function launchFromLink(services, url: string) {
  jest.spyOn(jest.requireActual("expo-linking"), "getLinkingURL").mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  await restartApp(services, null);
}
