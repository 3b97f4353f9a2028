export { removeServerTransfers } from "./accountQueues.ts";
export {
  deleteExportedFiles,
  exportRemoteFile,
  getExportedFilesSize,
  openWithOtherApp,
} from "./fileExport.ts";
export { queueDownloads } from "./queueDownloads.ts";
export { TransferHost } from "./TransferHost.tsx";
export { TransferTray } from "./TransferTray.tsx";
export { UploadOptions } from "./UploadOptions.tsx";
export { useHasTransfers } from "./useTransfers.ts";
