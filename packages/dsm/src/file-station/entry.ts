import { type FileEntry, getFileType } from "@homebay/shared";
import { z } from "zod";
import { epochSecondsSchema, numericSchema } from "../schemas.ts";

export const LIST_API = { api: "SYNO.FileStation.List", version: 2 };

/** The `additional` keys that a `FileEntry` needs. */
export const ENTRY_FIELDS = ["size", "time"];

export const additionalSchema = z.object({
  size: numericSchema.optional(),
  time: z.object({ mtime: epochSecondsSchema }).optional(),
});

export const rawEntrySchema = z.object({
  path: z.string(),
  name: z.string(),
  isdir: z.boolean(),
  additional: additionalSchema.optional(),
});

export function toFileEntry(rawEntry: z.infer<typeof rawEntrySchema>): FileEntry {
  const { path, name, isdir, additional } = rawEntry;
  return {
    path,
    name,
    isDir: isdir,
    sizeBytes: isdir ? 0 : (additional?.size ?? 0),
    mtime: new Date((additional?.time?.mtime ?? 0) * 1_000).toISOString(),
    type: isdir ? "other" : getFileType(name),
  };
}

export const fileEntrySchema = rawEntrySchema.transform(toFileEntry);

const rightSchema = z.boolean().catch(false);

export const aclSchema = z
  .object({
    read: rightSchema,
    write: rightSchema,
    append: rightSchema,
    exec: rightSchema,
    del: rightSchema,
  })
  .transform(({ read, write, append, exec, del }) => ({
    canRead: read,
    canWrite: write,
    canAppend: append,
    canExecute: exec,
    canDelete: del,
  }));

/** The signed-in account's rights. A right that DSM omits is false. */
export type AccessRights = z.infer<typeof aclSchema>;
