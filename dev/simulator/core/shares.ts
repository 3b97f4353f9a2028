import { MEBIBYTE } from "../units.ts";
import { HOMES_SHARE_NAME, type ShareOptions } from "../volume/shares.ts";
import { type Volume, VOLUME_PATH } from "../volume/volume.ts";
import type { FileSystemType } from "./storage.ts";

const EMPTY_SHARE_BYTES = 16_384;

function getAdditionalFields(
  share: ShareOptions,
  keys: string[],
  fileSystemType: FileSystemType,
): object {
  const { hasRecycleBin = true, isRecycleBinAdminOnly = false } = share;
  // 0 stands for a size that DSM does not track, so a client measures a caller's directory.
  const usedBytes = share.usedBytes ?? (share.directory ? 0 : EMPTY_SHARE_BYTES);
  const hasQuota = keys.includes("share_quota") && fileSystemType === "btrfs";
  return {
    ...(keys.includes("encryption") && { encryption: 0 }),
    ...(keys.includes("hidden") && { hidden: false }),
    ...(keys.includes("recyclebin") && {
      enable_recycle_bin: hasRecycleBin,
      recycle_bin_admin_only: isRecycleBinAdminOnly,
    }),
    ...(hasQuota && { quota_value: 0, share_quota_used: usedBytes / MEBIBYTE }),
  };
}

export function describeShares(
  volume: Volume,
  additionalKeys: string[],
  fileSystemType: FileSystemType,
): object {
  const shares = volume.listShares().map((share, index) => ({
    ...getAdditionalFields(share, additionalKeys, fileSystemType),
    desc: "",
    is_usb_share: false,
    name: share.name,
    uuid: `5a1e0000-0000-4000-8000-${String(index).padStart(12, "0")}`,
    vol_path: VOLUME_PATH,
  }));
  return { shares, total: shares.length };
}

export function describeHomeService(volume: Volume): object {
  const share = volume.findShare(HOMES_SHARE_NAME);
  if (!share) return { enable: false, enable_recycle_bin: false, location: "" };
  return { enable: true, enable_recycle_bin: share.hasRecycleBin ?? true, location: VOLUME_PATH };
}
