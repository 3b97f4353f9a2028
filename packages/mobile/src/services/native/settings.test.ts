import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { Platform } from "react-native";
import { nativeSettingsServices } from "./settings.ts";

const mockDirectorySizes = new Map();

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(async () => 1),
  SecurityLevel: { NONE: 0 },
}));
jest.mock("expo-file-system/legacy", () => ({
  cacheDirectory: "file:///cache/",
  getInfoAsync: async (uri) => ({
    exists: mockDirectorySizes.has(uri),
    size: mockDirectorySizes.get(uri),
  }),
}));

beforeEach(() => mockDirectorySizes.clear());

describe("authenticateUser", () => {
  test("prompts in Chinese and keeps the passcode fallback", async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await nativeSettingsServices.authenticateUser()).toBe(true);
    expect(authenticateAsync).toHaveBeenLastCalledWith({
      promptMessage: "验证身份以访问 NAS",
      cancelLabel: "取消",
    });
  });

  test("returns false for a cancelled prompt", async () => {
    authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });

    expect(await nativeSettingsServices.authenticateUser()).toBe(false);
  });

  test("returns true once the owner has removed the device's passcode", async () => {
    getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
    authenticateAsync.mockResolvedValue({ success: false, error: "passcode_not_set" });

    expect(await nativeSettingsServices.authenticateUser()).toBe(true);
  });
});

describe("getImageCacheSize", () => {
  test.each([
    ["ios", "file:///cache/com.hackemist.SDImageCache"],
    ["android", "file:///cache/image_manager_disk_cache"],
  ])("on %s, measures %s", async (platform, uri) => {
    Platform.OS = platform;
    mockDirectorySizes.set(uri, 4096);

    expect(await nativeSettingsServices.getImageCacheSize()).toBe(4096);
  });

  test("returns 0 before any image was cached", async () => {
    expect(await nativeSettingsServices.getImageCacheSize()).toBe(0);
  });
});
