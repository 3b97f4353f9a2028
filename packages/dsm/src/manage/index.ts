export { listDisks, listSmartAttributes } from "./disks.ts";
export { listPackageUpdates } from "./packageUpdates.ts";
export { type PowerAction, sendPowerRequest } from "./power.ts";
export { listLogPage, type LogCursor, type LogPage } from "./systemLog.ts";
