import { cacheDirectory, getInfoAsync } from "expo-file-system/legacy";
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { Platform } from "react-native";
import { i18n } from "../../locales/i18n.ts";
import type { SettingsServices } from "../settings.ts";

async function authenticateUser(): Promise<boolean> {
  // Removing the passcode requires the passcode, so the owner did it.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  const { success } = await authenticateAsync({
    promptMessage: i18n.t("auth.biometricPrompt"),
    cancelLabel: i18n.t("common.cancel"),
  });
  return success;
}

async function getImageCacheSize(): Promise<number> {
  // expo-image reports no size. It keeps the default directories of SDWebImage and Glide.
  const name = Platform.OS === "ios" ? "com.hackemist.SDImageCache" : "image_manager_disk_cache";
  // `Directory.size` would walk thousands of thumbnails on the JavaScript thread.
  const info = await getInfoAsync(`${cacheDirectory ?? ""}${name}`);
  return info.exists ? info.size : 0;
}

export const nativeSettingsServices: SettingsServices = { authenticateUser, getImageCacheSize };
