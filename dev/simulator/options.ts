import type { SimulatorAccount } from "./accounts.ts";
import type { CoreOptions } from "./core/index.ts";
import type { DownloadStationOptions } from "./download-station/index.ts";
import type { FileStationOptions } from "./file-station/index.ts";
import type { HyperBackupOptions } from "./hyper-backup/index.ts";
import type { MomentsOptions } from "./moments/index.ts";
import type { PackageId } from "./packages.ts";
import type { PhotoStationOptions } from "./photo-station/index.ts";
import type { VideoStationOptions } from "./video-station/index.ts";
import type { ShareOptions } from "./volume/shares.ts";
import type { IpBinding } from "./webapi/sessions.ts";

export interface SimulatorOptions {
  /** Default: `127.0.0.1`. */
  host?: string;
  /** Default: 0, which selects a free port. */
  port?: number;
  /** Default: true. */
  useHttps?: boolean;
  /** Keeps the certificate in this directory, so its fingerprint is the same in every run. */
  cacheDirectory?: string;
  /** Replaces `DEFAULT_ACCOUNTS`. */
  accounts?: SimulatorAccount[];
  /** Replaces `DEFAULT_SHARES`. `/home` exists when a share is named `homes`. */
  shares?: ShareOptions[];
  /** The installed packages. Default: all but Photo Station. */
  packages?: PackageId[];
  /** A request from another address than that of its login gets 150. Default: `off`. */
  ipBinding?: IpBinding;
  /** Consecutive failed logins after which an address gets 407. Default: 10. */
  autoBlockLimit?: number;
  /** Fills the shares and packages with the sample household's data. Default: false. */
  withSamples?: boolean;
  core?: CoreOptions;
  fileStation?: FileStationOptions;
  downloadStation?: DownloadStationOptions;
  hyperBackup?: HyperBackupOptions;
  videoStation?: VideoStationOptions;
  moments?: MomentsOptions;
  photoStation?: PhotoStationOptions;
}
