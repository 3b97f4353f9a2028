import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";

function readNamedFile(uri: string) {
  return { name: path.basename(uri), content: readFileSync(uri) };
}

export function createTestFileDestinations(downloadDirectory: string) {
  const destinations = {
    /** Each is `{ name, content }`. */
    galleryFiles: [],
    sharedFiles: [],
    openedFiles: [],
    isGalleryPermitted: true,
    listDownloads: () =>
      existsSync(downloadDirectory) ? readdirSync(downloadDirectory).sort() : [],
    readDownload: (name) => readFileSync(path.join(downloadDirectory, name), "utf8"),

    getDefaultDirectory: () => downloadDirectory,
    pickDirectory: async () => ({ uri: downloadDirectory, name: "Download" }),
    isDirectoryAvailable: () => true,
    async moveToDirectory(fileUri, directoryUri) {
      const savedUri = path.join(directoryUri, path.basename(fileUri));
      if (existsSync(savedUri)) return null;
      mkdirSync(directoryUri, { recursive: true });
      renameSync(fileUri, savedUri);
      return savedUri;
    },
    requestGalleryPermission: async () => destinations.isGalleryPermitted,
    saveToGallery: async (uri) => void destinations.galleryFiles.push(readNamedFile(uri)),
    shareFile: async (uri) => void destinations.sharedFiles.push(readNamedFile(uri)),
    openFile: async (uri) => void destinations.openedFiles.push(readNamedFile(uri)),
  };
  return destinations;
}
