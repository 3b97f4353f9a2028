import { createSuccess, type Envelope } from "../http/response.ts";
import type { PackageId } from "../packages.ts";
import { ApiError, COMMON_ERROR } from "../webapi/errors.ts";
import type { ParameterReader } from "../webapi/parameters.ts";

interface CatalogEntry {
  id: PackageId;
  name: string;
  version: string;
  updateVersion?: string;
}

const CATALOG: CatalogEntry[] = [
  { id: "DownloadStation", name: "Download Station", version: "3.8.16-3566" },
  { id: "FileStation", name: "File Station", version: "1.2.8-0293" },
  // Compared as text, this update would look older than the installed version.
  { id: "HyperBackup", name: "Hyper Backup", version: "2.2.9-1520", updateVersion: "2.2.10-1530" },
  { id: "Moments", name: "Moments", version: "1.3.5-0790" },
  { id: "PhotoStation", name: "Photo Station", version: "6.8.16-3506" },
  {
    id: "VideoStation",
    name: "Video Station",
    version: "2.4.10-1632",
    updateVersion: "2.5.0-1656",
  },
];

const ADDITIONAL_KEYS = ["install_type", "status"];

/** DSM 6.2 rejects the whole call for an `additional` key that it does not know. */
export function listInstalledPackages(
  packageIds: PackageId[],
  parameters: ParameterReader,
): Envelope {
  const additionalKeys = parameters.getStringList("additional", []);
  if (additionalKeys.some((key) => !ADDITIONAL_KEYS.includes(key)))
    throw parameters.createError("additional");

  const packages = CATALOG.filter(({ id }) => packageIds.includes(id)).map(
    ({ id, name, version }) => ({
      additional: {
        ...(additionalKeys.includes("install_type") && {
          install_type: id === "FileStation" ? "system" : "",
        }),
        ...(additionalKeys.includes("status") && { status: "running" }),
      },
      id,
      name,
      version,
    }),
  );
  return createSuccess({ packages, total: packages.length });
}

export function listCatalogPackages(hasInternetAccess: boolean): Envelope {
  if (!hasInternetAccess) throw new ApiError(COMMON_ERROR.internal);
  const packages = CATALOG.map(({ id, name, version, updateVersion }) => ({
    blupgrade: updateVersion !== undefined,
    changelog: "<p>修复了若干问题。</p>",
    dname: name,
    id,
    is_security_version: false,
    package: id,
    source: "syno",
    version: updateVersion ?? version,
  }));
  return createSuccess({ beta_packages: [], packages });
}
