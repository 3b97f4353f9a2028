import type { PackageUpdate } from "@homebay/shared";
import { zipWith } from "es-toolkit";
import { z } from "zod";
import type { DsmClient, DsmRequest } from "../client.ts";

/** A package without a readable version has no update. */
const versionSchema = z.string().catch("");
const installedListSchema = z.object({
  packages: z.array(
    z.object({ id: z.string(), name: z.string().catch(""), version: versionSchema }),
  ),
});
// An empty catalog means that the NAS could not load it, not that nothing is newer.
const catalogEntriesSchema = z
  .array(
    z.object({
      id: z.string(),
      version: versionSchema,
      is_security_version: z.boolean().catch(false),
    }),
  )
  .nonempty();
/** The name of the array depends on the DSM 6 release. */
const catalogSchema = z.union([
  z.object({ packages: catalogEntriesSchema }).transform(({ packages }) => packages),
  z.object({ data: catalogEntriesSchema }).transform(({ data }) => data),
]);

function compareDottedNumbers(left = "", right = ""): number {
  const differences = zipWith(
    left.split("."),
    right.split("."),
    (leftPart?: string, rightPart?: string) => Number(leftPart ?? 0) - Number(rightPart ?? 0),
  );
  return differences.find(Boolean) ?? 0;
}

/** Compares versions such as `2.2.10-1530`: first the release, then the build. */
function isNewerVersion(candidate: string, installed: string): boolean {
  const differences = zipWith(candidate.split("-"), installed.split("-"), (left, right) =>
    compareDottedNumbers(left, right),
  );
  return (differences.find(Boolean) ?? 0) > 0;
}

/** DSM 6.2.0 offers only version 1 of the package APIs. */
function getListCall(client: DsmClient, api: string): DsmRequest {
  return { api, method: "list", version: client.hasApi(api, 2) ? 2 : 1 };
}

/** Needs an administrator. */
export async function listInstalledPackages(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<z.infer<typeof installedListSchema>["packages"]> {
  const request = {
    ...getListCall(client, "SYNO.Core.Package"),
    parameters: { additional: ["install_type"] },
    signal,
  };
  return (await client.sendReadRequest(request, installedListSchema)).packages;
}

/**
 * Compares the installed packages with the vendor's catalog; community sources are not checked.
 * Rejects when the NAS cannot load the catalog, which needs internet access.
 */
export async function listPackageUpdates(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<PackageUpdate[]> {
  const catalogRequest = {
    ...getListCall(client, "SYNO.Core.Package.Server"),
    parameters: { blforcereload: false, blloadothers: false },
    signal,
  };
  const [installedPackages, catalog] = await Promise.all([
    listInstalledPackages(client, signal),
    client.sendReadRequest(catalogRequest, catalogSchema),
  ]);

  return installedPackages.flatMap(({ id, name, version: installedVersion }) => {
    const catalogEntry = catalog.find((entry) => entry.id === id);
    if (!catalogEntry || !installedVersion) return [];
    if (!isNewerVersion(catalogEntry.version, installedVersion)) return [];
    const { version: availableVersion, is_security_version: isSecurityUpdate } = catalogEntry;
    return { id, name: name || id, installedVersion, availableVersion, isSecurityUpdate };
  });
}
