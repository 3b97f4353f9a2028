import type { Share } from "@homebay/dsm/file-station";
import { type FileEntry, formatBytes, getParentPath } from "@homebay/shared";
import { compact } from "es-toolkit";
import { formatDate } from "../../../lib/format.ts";
import { i18n } from "../../../locales/i18n.ts";

const SEPARATOR = " · ";

export function describeShare({ path, isReadOnly, volume }: Share): string | undefined {
  const parts = compact([
    path === "/home" && i18n.t("files.homeShare"),
    isReadOnly && i18n.t("files.readOnly"),
    volume !== null &&
      volume.totalBytes > 0 &&
      i18n.t("files.freeSpace", { size: formatBytes(volume.freeBytes) }),
  ]);
  return parts.join(SEPARATOR) || undefined;
}

export function describeEntry(entry: FileEntry, showsLocation: boolean): string {
  return compact([
    !entry.isDir && formatBytes(entry.sizeBytes),
    formatDate(entry.mtime),
    showsLocation && getParentPath(entry.path),
  ]).join(SEPARATOR);
}
