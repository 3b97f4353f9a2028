export * from "./backup.ts";
export * from "./readings.ts";
export { getStorageUsage } from "./storage.ts";
