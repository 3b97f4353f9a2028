import type { PickedFile, Pickers } from "@homebay/mobile/src/services/pickers.ts";
import { browserLocalFiles, writeBlob } from "./localFiles.ts";
import { requestBrowserPermission } from "./permissions.ts";

async function copyToCache(file: File): Promise<PickedFile> {
  const uri = browserLocalFiles.getCacheUri("picked", crypto.randomUUID());
  await writeBlob(uri, file);
  return { uri, name: file.name, sizeBytes: file.size, mtimeMs: file.lastModified };
}

async function showFileDialog(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], copyToCache));
}

/** The browser's file dialog stands in for every picker, the camera included. */
export const browserPickers: Pickers = {
  requestPermission: requestBrowserPermission,
  requestMediaLocation: () => requestBrowserPermission("location"),
  takePhoto: async () => (await showFileDialog("image/jpeg", false))[0] ?? null,
  recoverPhoto: () => Promise.resolve(null),
  pickMedia: () => showFileDialog("image/*,video/*", true),
  pickFiles: () => showFileDialog("", true),
  pickFile: async () => (await showFileDialog("", false))[0] ?? null,
};
