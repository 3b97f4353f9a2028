import { setImmediate as flushPromises } from "node:timers/promises";
import { AppState } from "react-native";
import { nativeKeystore } from "./keystore.ts";

const mockItems = new Map();

jest.mock("expo-secure-store", () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: "whenPasscodeSet",
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  getItemAsync: async (key, options) =>
    mockItems.get(options.keychainService + key)?.secret ?? null,
  setItemAsync: async (key, secret, options) =>
    mockItems.set(options.keychainService + key, { secret, ...options }),
  deleteItemAsync: async (key, options) => mockItems.delete(options.keychainService + key),
}));

jest.mock("react-native", () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
}));

beforeEach(() => {
  mockItems.clear();
  AppState.currentState = "active";
});

test.each(["session", "photoStation"] as const)(
  "a %s secret needs biometrics and stays on the device",
  async (kind) => {
    await nativeKeystore.writeSecret(kind, 0, "sid");

    expect([...mockItems.values()]).toMatchObject([
      { requireAuthentication: true, keychainAccessible: "whenPasscodeSet" },
    ]);
  },
);

test("the widget copy is readable in the background, under its own service", async () => {
  await nativeKeystore.writeSecret("widget", 0, "sid");

  expect([...mockItems.values()]).toEqual([
    { secret: "sid", keychainService: "widget", keychainAccessible: "afterFirstUnlock" },
  ]);
});

test("a gated write that starts in the background waits for the foreground", async () => {
  AppState.currentState = "background";
  const write = nativeKeystore.writeSecret("session", 0, "sid");
  await flushPromises();
  expect(mockItems.size).toBe(0);

  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppStateChange("active");
  await write;

  expect(mockItems.size).toBe(1);
});

test("deleting one slot leaves the others", async () => {
  await nativeKeystore.writeSecret("session", 0, "first");
  await nativeKeystore.writeSecret("session", 1, "second");

  await nativeKeystore.deleteSecret("session", 0);

  expect(await nativeKeystore.readSecret("session", 0)).toBeNull();
  expect(await nativeKeystore.readSecret("session", 1)).toBe("second");
});
