export * from "./content.ts";
export * from "./copyMove.ts";
export { type CopyMoveRequest, readCopyMoveReport, startCopyMove } from "./copyMoveTask.ts";
export * from "./createDirectory.ts";
export * from "./delete.ts";
export { DEFAULT_SORT_ORDER, listDirectory, listDirectoryPage } from "./directoryListing.ts";
export type {
  DirectoryCursor,
  DirectoryPage,
  DirectoryQuery,
  SortOrder,
} from "./directoryListing.ts";
export * from "./directorySize.ts";
export * from "./fileInfo.ts";
export type { ItemOutcome } from "./itemOutcome.ts";
export * from "./recycle.ts";
export * from "./recycleBinState.ts";
export * from "./rename.ts";
export * from "./restore.ts";
export * from "./search.ts";
export * from "./shares.ts";
export { pollTask } from "./task.ts";
export * from "./upload.ts";
export type { TaskOptions } from "./writeTask.ts";
