import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { PermissionsAndroid, Platform } from "react-native";
import { excludeFromBackup } from "../../../modules/nas-proxy/index.ts";
import type { FileDestinations } from "../fileDestinations.ts";
import { hasErrorCode, moveToPickedDirectory } from "./pickedDirectory.ts";

const ANDROID_11_API_LEVEL = 30;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function pickDirectory(): Promise<{ uri: string; name: string } | null> {
  try {
    const { uri, name } = await Directory.pickDirectoryAsync();
    // A top-level directory is named like `primary:Documents`, and an SD card like `1A2B-3C4D:`.
    return { uri, name: name.split(":").findLast(Boolean) ?? name };
  } catch (error) {
    if (hasErrorCode(error, "ERR_PICKER_CANCELLED")) return null;
    throw error;
  }
}

async function moveToIosDirectory(file: File, directory: Directory): Promise<string | null> {
  try {
    await file.move(directory);
  } catch (error) {
    // Foundation's error reaches JavaScript without its code.
    const targetUri = directory.uri + file.uri.slice(file.uri.lastIndexOf("/") + 1);
    if (new File(targetUri).exists || new Directory(targetUri).exists) return null;
    throw error;
  }
  await excludeFromBackup(file.uri);
  return file.uri;
}

function moveToDirectory(fileUri: string, directoryUri: string): Promise<string | null> {
  const moveFile = Platform.OS === "android" ? moveToPickedDirectory : moveToIosDirectory;
  return moveFile(new File(fileUri), new Directory(directoryUri));
}

async function requestGalleryPermission(): Promise<boolean> {
  if (Platform.OS !== "android") {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly)).granted;
  }
  // The library's own request would also require ACCESS_MEDIA_LOCATION, which saving does not need.
  if (Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const status = await PermissionsAndroid.request("android.permission.WRITE_EXTERNAL_STORAGE");
  return status === "granted";
}

async function saveToGallery(fileUri: string): Promise<void> {
  await Asset.create(fileUri);
}

async function shareFile(fileUri: string): Promise<void> {
  if (Platform.OS !== "android") return shareAsync(fileUri);
  // The library's own guess fails for a name with `#`. The file's content provider knows the type.
  const mimeType = new File(new File(fileUri).contentUri).type;
  await shareAsync(fileUri, { mimeType });
}

async function openFile(fileUri: string): Promise<void> {
  // The share sheet lists viewers on iOS only.
  if (Platform.OS !== "android") return shareAsync(fileUri);
  await startActivityAsync("android.intent.action.VIEW", {
    data: new File(fileUri).contentUri,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const nativeFileDestinations: FileDestinations = {
  getDefaultDirectory: () => (Platform.OS === "android" ? null : Paths.document.uri),
  pickDirectory,
  isDirectoryAvailable: (directoryUri) => new Directory(directoryUri).exists,
  moveToDirectory,
  requestGalleryPermission,
  saveToGallery,
  shareFile,
  openFile,
};
