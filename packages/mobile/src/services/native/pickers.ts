import { splitFileName } from "@homebay/shared";
import { type DocumentPickerOptions, getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Asset } from "expo-media-library";
import { PermissionsAndroid, Platform } from "react-native";
import type { PickedFile, Pickers } from "../pickers.ts";

const ANDROID_10_API_LEVEL = 29;
/** Any lower value re-encodes the image. */
const ORIGINAL_QUALITY = 1;
/** iOS names the edited version of every asset this way, such as a trimmed video. */
const EDITED_ASSET_STEM = "FullSizeRender";

async function hasCameraPermission(): Promise<boolean> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
  if (Platform.OS !== "android" || Platform.Version >= ANDROID_10_API_LEVEL) return true;
  // The library does not open the camera without it on older versions.
  const status = await PermissionsAndroid.request("android.permission.WRITE_EXTERNAL_STORAGE");
  return status === "granted";
}

async function requestPermission(source: "camera" | "gallery"): Promise<boolean> {
  if (source === "camera") return hasCameraPermission();
  if (Platform.OS === "android") return true;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

async function requestMediaLocation(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_10_API_LEVEL) return true;
  const status = await PermissionsAndroid.request("android.permission.ACCESS_MEDIA_LOCATION");
  return status === "granted";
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

/** Different videos under one name would pass for duplicates, and be skipped or overwritten. */
async function toGalleryFile(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  const file = toPickedFile(asset);
  const { stem, extension } = splitFileName(file.name);
  if (stem !== EDITED_ASSET_STEM || !asset.assetId) return file;
  // With limited access to the gallery, the app may be unable to look the asset up.
  const originalName = await new Asset(`ph://${asset.assetId}`)
    .getFilename()
    .catch(() => file.name);
  return { ...file, name: splitFileName(originalName).stem + extension };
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
  const resources = (assets ?? []).flatMap((asset) =>
    asset.pairedVideoAsset ? [asset, asset.pairedVideoAsset] : [asset],
  );
  return Promise.all(resources.map(toGalleryFile));
}

export const nativePickers: Pickers = {
  requestPermission,
  requestMediaLocation,
  takePhoto,
  recoverPhoto,
  pickMedia,
  pickFiles: () => pickDocuments({ multiple: true }),
  pickFile: async () => (await pickDocuments({}))[0] ?? null,
};
