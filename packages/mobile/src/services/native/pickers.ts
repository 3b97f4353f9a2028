import { type DocumentPickerOptions, getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";
import type { PickedFile, PickerPermission, Pickers } from "../pickers.ts";

const ANDROID_10_API_LEVEL = 29;
/** Any lower value re-encodes the image. */
const ORIGINAL_QUALITY = 1;

async function hasCameraPermission(): Promise<boolean> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
  if (Platform.OS !== "android" || Platform.Version >= ANDROID_10_API_LEVEL) return true;
  // The library does not open the camera without it on older versions.
  const status = await PermissionsAndroid.request("android.permission.WRITE_EXTERNAL_STORAGE");
  return status === "granted";
}

async function requestPermission(source: "camera" | "gallery"): Promise<PickerPermission> {
  if (source === "camera") return (await hasCameraPermission()) ? "granted" : "denied";
  if (Platform.OS !== "android") {
    return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted ? "granted" : "denied";
  }
  if (Platform.Version < ANDROID_10_API_LEVEL) return "granted";
  const status = await PermissionsAndroid.request("android.permission.ACCESS_MEDIA_LOCATION");
  return status === "granted" ? "granted" : "without_location";
}

function toPickedFile({ uri, fileName, fileSize }: ImagePicker.ImagePickerAsset): PickedFile {
  return { uri, name: fileName ?? Paths.basename(uri), sizeBytes: fileSize ?? null, mtimeMs: null };
}

function getPhoto({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  return assets?.[0] ? { ...toPickedFile(assets[0]), mtimeMs: Date.now() } : null;
}

async function takePhoto(): Promise<PickedFile | null> {
  return getPhoto(
    await ImagePicker.launchCameraAsync({ mediaTypes: "images", quality: ORIGINAL_QUALITY }),
  );
}

async function recoverPhoto(): Promise<PickedFile | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? getPhoto(result) : null;
}

async function pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]> {
  // The library copies on the main thread, which a large video would block. On iOS the result is
  // the app's own copy either way.
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, size, lastModified }) => ({
    uri,
    name,
    sizeBytes: size ?? null,
    mtimeMs: lastModified > 0 ? lastModified : null,
  }));
}

async function pickMedia(): Promise<PickedFile[]> {
  // Android's photo picker replaces each name with a number and removes the GPS tags.
  if (Platform.OS === "android") {
    return pickDocuments({ type: ["image/*", "video/*"], multiple: true });
  }
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ["images", "videos", "livePhotos"],
    allowsMultipleSelection: true,
    quality: ORIGINAL_QUALITY,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? [])
    .flatMap((asset) => (asset.pairedVideoAsset ? [asset, asset.pairedVideoAsset] : [asset]))
    .map(toPickedFile);
}

export const nativePickers: Pickers = {
  requestPermission,
  takePhoto,
  recoverPhoto,
  pickMedia,
  pickFiles: () => pickDocuments({ multiple: true }),
  pickFile: async () => (await pickDocuments({}))[0] ?? null,
};
