import { uniq } from "es-toolkit";
import type { SimulatorAccount } from "./accounts.ts";
import { createCoreApis } from "./core/index.ts";
import type { PowerController } from "./core/power.ts";
import { createDownloadStationApis } from "./download-station/index.ts";
import { createFileStationApis } from "./file-station/index.ts";
import { createHyperBackupApis } from "./hyper-backup/index.ts";
import { createMomentsApis } from "./moments/index.ts";
import type { SimulatorOptions } from "./options.ts";
import { DEFAULT_PACKAGES, type PackageId } from "./packages.ts";
import { createVideoStationApis } from "./video-station/index.ts";
import type { Volume } from "./volume/volume.ts";
import type { Api } from "./webapi/api.ts";
import { createAuthApi } from "./webapi/auth.ts";
import { createDiscoveryApi } from "./webapi/discovery.ts";
import type { SessionStore } from "./webapi/sessions.ts";

interface NasState {
  accounts: SimulatorAccount[];
  volume: Volume;
  sessions: SessionStore;
  power: PowerController;
}

/** Every API on the DSM port: DSM's own, and those of the installed packages. */
export function createDsmApis(
  { accounts, volume, sessions, power }: NasState,
  options: SimulatorOptions,
): Api[] {
  const packageIds = uniq<PackageId>(["FileStation", ...(options.packages ?? DEFAULT_PACKAGES)]);
  const apiFactories: Partial<Record<PackageId, () => Api[]>> = {
    FileStation: () => createFileStationApis(volume, options.fileStation),
    DownloadStation: () => createDownloadStationApis(volume, accounts, options.downloadStation),
    HyperBackup: () => createHyperBackupApis(options.hyperBackup),
    VideoStation: () => createVideoStationApis(volume, options.videoStation),
    Moments: () => createMomentsApis(volume, options.moments),
  };
  const apis = [
    createAuthApi(accounts, sessions, options.autoBlockLimit),
    ...createCoreApis(volume, power, packageIds, options.core),
    ...packageIds.flatMap((packageId) => apiFactories[packageId]?.() ?? []),
  ];
  return [createDiscoveryApi("query.cgi", apis), ...apis];
}
