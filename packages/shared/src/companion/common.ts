import { z } from "zod";
import { isWellFormedPath } from "../nasPath.ts";

/** Raised when a change would break an existing app. */
export const COMPANION_API_VERSION = 1;

/** Carries `Session.synoToken` where DSM issued one. */
export const SYNO_TOKEN_HEADER = "x-syno-token";

const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 200;
const MAX_PATH_LENGTH = 4096;

export const idSchema = z.guid();
export const countSchema = z.number().int().nonnegative();
export const dateTimeSchema = z.iso.datetime();
export const nasPathSchema = z
  .string()
  .max(MAX_PATH_LENGTH)
  .refine(isWellFormedPath, "Expected a path of the form /share/directory");

export const pageQuerySchema = z.object({
  /** The previous page's `nextCursor`. */
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  /** 0 returns no items, only the fields around them. */
  limit: z.coerce.number<number>().int().min(0).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.input<typeof pageQuerySchema>;

/** Null on the last page. An earlier page can hold fewer items than `limit`, or none. */
export const nextCursorSchema = z.string().nullable();
