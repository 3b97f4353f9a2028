import { z } from "zod";
import { countSchema, dateTimeSchema } from "./common.ts";

const healthDetailsSchema = z.object({
  index: z.object({
    /** Progress: how many of the caller's mounted shares have been scanned to the end. */
    indexedShareCount: countSchema,
    shareCount: countSchema,
    indexedAt: dateTimeSchema.nullable(),
    /** These two cover every share, so they are null for all but administrators. */
    fileCount: countSchema.nullable(),
    /** Names that are not UTF-8 and therefore not indexed. */
    skippedNameCount: countSchema.nullable(),
  }),
  /** Names of the caller's shares that are not mounted in the container. */
  unmountedShares: z.array(z.string()),
  /** Where request text goes. */
  provider: z.object({ host: z.string(), modelName: z.string() }),
  supportsVision: z.boolean(),
});
export type HealthDetails = z.infer<typeof healthDetailsSchema>;

export const healthSchema = z.object({
  apiVersion: z.number().int(),
  /** Requests work during the first scan, and carry the notice `index_incomplete`. */
  state: z.enum(["indexing", "ready"]),
  /** Present when the request had a sid. */
  details: healthDetailsSchema.optional(),
});
export type Health = z.infer<typeof healthSchema>;
