import type { FileDestinations } from "@homebay/mobile/src/services/fileDestinations.ts";
import { browserLocalFiles, readBlob } from "./localFiles.ts";
import { requestBrowserPermission } from "./permissions.ts";

function getDirectoryUri(): string {
  return browserLocalFiles.getCacheUri("downloads");
}

function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
}

async function startBrowserDownload(fileUri: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await readBlob(fileUri));
  link.download = getFileName(fileUri);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** `sessionStorage.pickedDirectory = "Download"` previews Android, where the user picks one. */
function getPickedDirectory(): { uri: string; name: string } | null {
  const name = sessionStorage.getItem("pickedDirectory");
  return name === null ? null : { uri: getDirectoryUri(), name };
}

/** Every destination is the browser's download directory, which numbers a repeated name itself. */
export const browserFileDestinations: FileDestinations = {
  getDefaultDirectory: () => (getPickedDirectory() ? null : getDirectoryUri()),
  pickDirectory: () => Promise.resolve(getPickedDirectory()),
  isDirectoryAvailable: () => true,
  async moveToDirectory(fileUri, directoryUri) {
    const savedUri = `${directoryUri}/${encodeURIComponent(getFileName(fileUri))}`;
    await browserLocalFiles.moveFile(fileUri, savedUri);
    await startBrowserDownload(savedUri);
    return savedUri;
  },
  requestGalleryPermission: () => requestBrowserPermission("gallery"),
  saveToGallery: startBrowserDownload,
  shareFile: startBrowserDownload,
  openFile: startBrowserDownload,
};
