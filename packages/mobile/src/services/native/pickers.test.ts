import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { Asset } from "expo-media-library";
import { PermissionsAndroid, Platform } from "react-native";
import { nativePickers } from "./pickers.ts";

jest.mock("react-native", () => ({ Platform: {}, PermissionsAndroid: { request: jest.fn() } }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { basename: (uri) => uri.split("/").at(-1) },
  File: jest.fn((uri) => ({
    uri,
    bytes: async () => mockContentByUri.get(uri),
    write: (content) => mockContentByUri.set(uri, content),
    delete: () => mockContentByUri.delete(uri),
  })),
}));
jest.mock("expo-media-library", () => ({ Asset: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));

const EMPTY_JPEG = "\xff\xd8\xff\xd9";
const DISMISSED = { canceled: true, assets: null };
const mockContentByUri = new Map();

/** Returns the content of the picked file, after the camera has written `content`. */
async function takePhotoOf(content) {
  const uri = "file:///shot.jpg";
  mockContentByUri.set(uri, Buffer.from(content, "latin1"));
  ImagePicker.launchCameraAsync.mockImplementation(async ({ exif }) => ({
    assets: [{ uri, exif: exif ? { DateTimeOriginal: "2026:02:17 09:30:00" } : null }],
  }));
  const photo = await nativePickers.takePhoto();
  return Buffer.from(mockContentByUri.get(photo.uri)).toString("latin1");
}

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

  test("a camera photo gets its capture time", async () => {
    expect(await takePhotoOf(EMPTY_JPEG)).toContain("2026:02:17 09:30:00");
  });

  test("a camera photo is kept when its tags cannot be written", async () => {
    expect(await takePhotoOf("not a JPEG")).toBe("not a JPEG");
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

  test("a camera photo keeps the bytes that the camera app wrote", async () => {
    expect(await takePhotoOf(EMPTY_JPEG)).toBe(EMPTY_JPEG);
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
