import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { Asset } from "expo-media-library";
import { PermissionsAndroid, Platform } from "react-native";
import { nativePickers } from "./pickers.ts";

jest.mock("react-native", () => ({ Platform: {}, PermissionsAndroid: { request: jest.fn() } }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ Paths: { basename: (uri) => uri.split("/").at(-1) } }));
jest.mock("expo-media-library", () => ({ Asset: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));

const DISMISSED = { canceled: true, assets: null };

describe("on iOS", () => {
  beforeEach(() => void Object.assign(Platform, { OS: "ios" }));

  test("the gallery asks for the original representation", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(DISMISSED);

    await nativePickers.pickMedia();

    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
      { quality: 1, preferredAssetRepresentationMode: "current", shouldDownloadFromNetwork: true },
    ]);
  });

  test("a Live Photo yields its still and its video", async () => {
    const pairedVideoAsset = { uri: "file:///1.MOV", fileName: "IMG_7.MOV" };
    const assets = [{ uri: "file:///1.HEIC", fileName: "IMG_7.HEIC", pairedVideoAsset }];
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

    const files = await nativePickers.pickMedia();

    expect(files.map(({ name }) => name)).toEqual(["IMG_7.HEIC", "IMG_7.MOV"]);
  });

  test("an edited video keeps the name of its original", async () => {
    const assets = [{ uri: "file:///1.mov", fileName: "FullSizeRender.mov", assetId: "A/L0/001" }];
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
    const nameById = { "ph://A/L0/001": "IMG_8.MP4" };
    Asset.mockImplementation((id) => ({ getFilename: async () => nameById[id] }));

    expect(await nativePickers.pickMedia()).toMatchObject([{ name: "IMG_8.mov" }]);
  });
});

describe("on Android", () => {
  beforeEach(() => void Object.assign(Platform, { OS: "android", Version: 34 }));

  test("the gallery is the document picker, which keeps the name and the time", async () => {
    const asset = { uri: "content://media/56", name: "春节.jpg", size: 9, lastModified: 1_000 };
    getDocumentAsync.mockResolvedValue({ assets: [asset] });

    expect(await nativePickers.pickMedia()).toEqual([
      { uri: "content://media/56", name: "春节.jpg", sizeBytes: 9, mtimeMs: 1_000 },
    ]);
  });

  test("the document picker does not copy on the main thread", async () => {
    getDocumentAsync.mockResolvedValue(DISMISSED);

    await nativePickers.pickFiles();

    expect(getDocumentAsync.mock.lastCall).toEqual([
      { multiple: true, copyToCacheDirectory: false },
    ]);
  });

  test("a refused media location permission is reported", async () => {
    PermissionsAndroid.request.mockResolvedValue("never_ask_again");

    expect(await nativePickers.requestMediaLocation()).toBe(false);
  });

  test("the camera of Android 9 also needs the storage permission", async () => {
    Object.assign(Platform, { Version: 28 });
    PermissionsAndroid.request.mockResolvedValue("denied");

    expect(await nativePickers.requestPermission("camera")).toBe(false);
  });

  test("a pending error is not a photo", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR", message: "failed" });

    expect(await nativePickers.recoverPhoto()).toBeNull();
  });
});
