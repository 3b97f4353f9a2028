import { type Stats, statSync } from "node:fs";
import path from "node:path";
import { escapeRegExp, partition, pickBy } from "es-toolkit";
import { toEpochSeconds } from "../nasTime.ts";
import { type DirectoryEntry, sortByKey } from "../volume/directories.ts";
import type { NasFile } from "../volume/nasFile.ts";
import { VOLUME_TOTAL_BYTES, VOLUME_USED_BYTES } from "../volume/volume.ts";
import type { ParameterReader } from "../webapi/parameters.ts";

const OWNER = { gid: 100, group: "users", uid: 1024, user: "admin" };
const STAT_FIELDS = {
  size: "size",
  mtime: "mtimeMs",
  atime: "atimeMs",
  ctime: "ctimeMs",
  crtime: "birthtimeMs",
} as const;
const SORT_KEYS = ["name", "type", "size", "mtime", "atime", "ctime", "crtime"] as const;

export function getUpperCaseExtension(name: string): string {
  return path.extname(name).slice(1).toUpperCase();
}

function describePermissions({ isReadable, isWritable }: NasFile): object {
  return {
    acl: {
      append: isWritable,
      del: isWritable,
      exec: isReadable,
      read: isReadable,
      write: isWritable,
    },
    is_acl_mode: true,
    posix: 777,
  };
}

function getAdditionalFields(file: NasFile, stats: Stats): Record<string, unknown> {
  return {
    mount_point_type: "",
    owner: OWNER,
    perm: describePermissions(file),
    real_path: file.realPath,
    size: stats.size,
    time: {
      atime: toEpochSeconds(stats.atimeMs),
      crtime: toEpochSeconds(stats.birthtimeMs),
      ctime: toEpochSeconds(stats.ctimeMs),
      mtime: toEpochSeconds(stats.mtimeMs),
    },
    type: stats.isDirectory() ? "" : getUpperCaseExtension(file.name),
  };
}

/** A File Station entry, with only the `additional` fields that `additionalKeys` names. */
export function describeFile(
  file: NasFile,
  additionalKeys: string[],
  extraFields: Record<string, unknown> = {},
): object {
  const stats = statSync(file.localPath);
  const entry = { isdir: stats.isDirectory(), name: file.name, path: file.nasPath };
  if (additionalKeys.length === 0) return entry;
  const fields = { ...getAdditionalFields(file, stats), ...extraFields };
  return { additional: pickBy(fields, (_, key) => additionalKeys.includes(key)), ...entry };
}

export function describeShareRoot(root: NasFile, additionalKeys: string[]): object {
  return describeFile(root, additionalKeys, {
    perm: {
      ...describePermissions(root),
      acl_enable: true,
      adv_right: { disable_download: false, disable_list: false, disable_modify: false },
      is_share_readonly: false,
      share_right: root.shareRight,
    },
    sync_share: false,
    volume_status: {
      freespace: VOLUME_TOTAL_BYTES - VOLUME_USED_BYTES,
      readonly: false,
      totalspace: VOLUME_TOTAL_BYTES,
    },
  });
}

/** Commas separate globs. Text without a wildcard matches as a substring. */
export function compileNamePattern(pattern: string): RegExp {
  const alternatives = pattern.split(",").map((glob) => {
    const source = escapeRegExp(glob);
    if (!/[*?]/.test(glob)) return source;
    return `^${source.replaceAll("\\*", ".*").replaceAll("\\?", ".")}$`;
  });
  return new RegExp(alternatives.join("|"), "isu");
}

function sortEntries<T extends DirectoryEntry>(
  entriesByName: readonly T[],
  sortKey: (typeof SORT_KEYS)[number],
  getFile: (entry: T) => NasFile,
): readonly T[] {
  if (sortKey === "name") return entriesByName;
  if (sortKey === "type")
    return sortByKey(entriesByName, ({ name }) => getUpperCaseExtension(name));
  return sortByKey(
    entriesByName,
    (entry) => statSync(getFile(entry).localPath)[STAT_FIELDS[sortKey]],
  );
}

/** Applies `filetype`, `sort_by` and `sort_direction`. Descending order puts directories last. */
export function filterAndSortEntries<T extends DirectoryEntry>(
  entriesByName: readonly T[],
  parameters: ParameterReader,
  getFile: (entry: T) => NasFile,
): T[] {
  const sortKey = parameters.getEnum("sort_by", SORT_KEYS, "name");
  const fileType = parameters.getEnum("filetype", ["all", "dir", "file"], "all");
  const isDescending = parameters.getString("sort_direction", "asc").toLowerCase() === "desc";

  const selectedEntries = entriesByName.filter(
    (entry) => fileType === "all" || entry.isDirectory === (fileType === "dir"),
  );
  const [directories, files] = partition(
    sortEntries(selectedEntries, sortKey, getFile),
    (entry) => entry.isDirectory,
  );
  const entries = directories.concat(files);
  return isDescending ? entries.reverse() : entries;
}
