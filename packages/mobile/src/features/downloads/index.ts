export { DownloadsScreen } from "./DownloadsScreen.tsx";
export { useDownloadTasks, useHasRunningDownloads } from "./useDownloadTasks.ts";
