import type { FileTransport } from "@homebay/mobile/src/services/fileTransport.ts";
import axios from "axios";
import { readBlob, writeBlob } from "./localFiles.ts";

/** Like iOS, it keeps nothing of a failed download. */
export const browserFileTransport: FileTransport = {
  async uploadFile({ url, fileUri, signal, onProgress }) {
    const { status, data } = await axios.post<string>(url, await readBlob(fileUri), {
      responseType: "text",
      validateStatus: null,
      signal,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status, body: data };
  },
  async downloadFile({ url, fileUri, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      responseType: "blob",
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await writeBlob(fileUri, data);
  },
};
