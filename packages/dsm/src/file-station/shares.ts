import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { numericSchema } from "../schemas.ts";
import { type AccessRights, aclSchema, LIST_API } from "./entry.ts";

export interface Share {
  /** File Station path, such as `/photo`. */
  path: string;
  name: string;
  /** Path on the NAS, such as `/volume1/photo`. */
  realPath: string | null;
  /** True only when DSM says so. The ACL of a directory can still refuse a write. */
  isReadOnly: boolean;
  /** False also when DSM omits the flag. */
  canList: boolean;
  /** False also when DSM omits the flag. */
  canDownload: boolean;
  rights: AccessRights | null;
  /** The figures of the whole volume, which its shares repeat. */
  volume: { freeBytes: number; totalBytes: number } | null;
}

const flagSchema = z.boolean().optional();

const permissionSchema = z.object({
  share_right: z.string().optional(),
  acl: aclSchema.optional(),
  adv_right: z.object({ disable_list: flagSchema, disable_download: flagSchema }).optional(),
});

const volumeSchema = z.object({
  freespace: numericSchema,
  totalspace: numericSchema,
  readonly: flagSchema,
});

const shareSchema = z
  .object({
    path: z.string(),
    name: z.string(),
    additional: z
      .object({
        real_path: z.string().optional(),
        perm: permissionSchema.optional().catch(undefined),
        volume_status: volumeSchema.optional().catch(undefined),
      })
      .default({}),
  })
  .transform(({ path, name, additional }): Share => {
    const { real_path: realPath = null, perm, volume_status: volume } = additional;
    return {
      path,
      name,
      realPath,
      isReadOnly: perm?.share_right === "RO" || volume?.readonly === true,
      canList: perm?.adv_right?.disable_list === false,
      canDownload: perm?.adv_right?.disable_download === false,
      rights: perm?.acl ?? null,
      volume: volume ? { freeBytes: volume.freespace, totalBytes: volume.totalspace } : null,
    };
  });

const shareListSchema = z.object({ shares: z.array(shareSchema) });

/** Returns the shares that the account can see, ordered by name. */
export async function listShares(client: DsmClient, signal?: AbortSignal): Promise<Share[]> {
  const parameters = { sort_by: "name", additional: ["real_path", "perm", "volume_status"] };
  const request = { ...LIST_API, method: "list_share", parameters, signal };
  return (await client.sendReadRequest(request, shareListSchema)).shares;
}
