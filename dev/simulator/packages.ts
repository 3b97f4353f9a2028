export type PackageId =
  "FileStation" | "DownloadStation" | "HyperBackup" | "VideoStation" | "Moments" | "PhotoStation";

/** File Station is part of DSM, so it is installed whether or not it is listed. */
export const DEFAULT_PACKAGES: PackageId[] = [
  "DownloadStation",
  "HyperBackup",
  "VideoStation",
  "Moments",
];
