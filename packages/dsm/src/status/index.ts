export * from "./backup.ts";
export * from "./readings.ts";
export * from "./shareUsage.ts";
export { type BtrfsVolume, getStorageUsage, type StorageAlert } from "./storage.ts";
