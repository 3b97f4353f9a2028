export { DiskScreen } from "./disks/DiskScreen.tsx";
export { SystemLogScreen } from "./log/SystemLogScreen.tsx";
export { ManageScreen } from "./ManageScreen.tsx";
export { PackageUpdatesScreen } from "./updates/PackageUpdatesScreen.tsx";
export { usePackageUpdateCount } from "./updates/usePackageUpdates.ts";
