import { z } from "zod";
import { FILE_TYPES } from "../model.ts";
import { countSchema, dateTimeSchema, idSchema, nextCursorSchema } from "./common.ts";

/** A `FileEntry` with its capture date. */
const resultFileSchema = z.object({
  path: z.string(),
  name: z.string(),
  isDir: z.boolean(),
  sizeBytes: countSchema,
  mtime: dateTimeSchema,
  type: z.enum(FILE_TYPES),
  /** Null unless the file's metadata or its name holds a date. */
  capturedAt: dateTimeSchema.nullable(),
});
export type ResultFile = z.infer<typeof resultFileSchema>;

const sizeGroupSchema = z.object({
  /**
   * By `groupBy`: a directory name, a `FileType` value or a year. Among directories, the empty
   * name stands for the files that lie directly in `directoryPath`.
   */
  name: z.string(),
  /** The directory that the row opens. Null for a type or a year. */
  path: z.string().nullable(),
  bytes: countSchema,
});
export type SizeGroup = z.infer<typeof sizeGroupSchema>;

const resultPageBaseSchema = z.object({
  id: idSchema,
  /** Items on all pages. */
  count: countSchema,
  /** False when more files matched than were verified: show `count` as "1000+". */
  isCountExact: z.boolean(),
  totalBytes: countSchema,
  indexedAt: dateTimeSchema.nullable(),
  nextCursor: nextCursorSchema,
});

export const fileResultPageSchema = resultPageBaseSchema.extend({
  /** `photos` when every file is an image. */
  kind: z.enum(["files", "photos"]),
  /** Omits files that were moved or became invisible after the search. */
  items: z.array(resultFileSchema),
});
export type FileResultPage = z.infer<typeof fileResultPageSchema>;

export const sizeResultPageSchema = resultPageBaseSchema.extend({
  kind: z.literal("sizes"),
  /** `/` stands for all shares. */
  directoryPath: z.string(),
  groupBy: z.enum(["directory", "type", "year"]),
  /** Largest first. */
  items: z.array(sizeGroupSchema),
});
export type SizeResultPage = z.infer<typeof sizeResultPageSchema>;

export const resultPageSchema = z.discriminatedUnion("kind", [
  fileResultPageSchema,
  sizeResultPageSchema,
]);
export type ResultPage = z.infer<typeof resultPageSchema>;
