import { focusManager } from "@tanstack/react-query";
import { DownloadTask, type DownloadTaskOptions, File, UploadType } from "expo-file-system";
import { Platform } from "react-native";
import type { FileTransport, TransportRequest } from "../fileTransport.ts";

/** iOS defaults to a background session, which would outlive the in-process proxy. */
const SESSION_TYPE = "foreground";

function uploadFile({
  url,
  fileUri,
  signal,
  onProgress,
}: TransportRequest): Promise<{ status: number; body: string }> {
  return new File(fileUri).upload(url, {
    httpMethod: "POST",
    uploadType: UploadType.BINARY_CONTENT,
    sessionType: SESSION_TYPE,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}

/** The app counts as focused again only once the proxy listens. */
function waitForFocus(): Promise<void> {
  if (focusManager.isFocused()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      unsubscribe();
      resolve();
    });
  });
}

/** iOS can continue only a task that was paused, and only from the same URL. */
async function downloadAcrossSuspensions(task: DownloadTask): Promise<void> {
  const unsubscribe = focusManager.subscribe((isFocused) => {
    if (!isFocused && task.state === "active") task.pause();
  });
  try {
    let file = await task.downloadAsync();
    while (file === null) {
      await waitForFocus();
      file = await task.resumeAsync();
    }
  } finally {
    unsubscribe();
  }
}

function startDownload({ url, fileUri, signal, onProgress }: TransportRequest): Promise<unknown> {
  const file = new File(fileUri);
  const options: DownloadTaskOptions = {
    sessionType: SESSION_TYPE,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  };
  if (Platform.OS === "ios") {
    return downloadAcrossSuspensions(File.createDownloadTask(url, file, options));
  }
  if (file.exists && file.size > 0) {
    // Android's resume data is a byte offset.
    const pauseState = { url, fileUri, isDirectory: false, resumeData: String(file.size) };
    return DownloadTask.fromSavable(pauseState, options).resumeAsync();
  }
  return File.createDownloadTask(url, file, options).downloadAsync();
}

function downloadFile(request: TransportRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    // On Android, a task that is cancelled between two reads never settles.
    request.signal.addEventListener("abort", () => reject(new Error("Download was aborted")));
    startDownload(request).then(() => resolve(), reject);
  });
}

export const nativeFileTransport: FileTransport = { uploadFile, downloadFile };
