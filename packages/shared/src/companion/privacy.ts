import { z } from "zod";
import { isWithinDirectory } from "../nasPath.ts";
import {
  countSchema,
  dateTimeSchema,
  idSchema,
  nasPathSchema,
  nextCursorSchema,
} from "./common.ts";

export const MAX_POLICY_COUNT = 200;

/** The share that holds every account's home, as a File Station path or a real path. */
const HOMES_SHARE_PATTERN = /^(\/volume\d+)?\/homes$/;

export const contentKindSchema = z.enum(["image", "document", "video"]);
export type ContentKind = z.infer<typeof contentKindSchema>;

/** Which kinds of file content may be sent to the model provider from a directory. */
const directorySharePolicySchema = z.object({
  directoryPath: nasPathSchema,
  images: z.boolean(),
  documents: z.boolean(),
  videos: z.boolean(),
});
export type DirectorySharePolicy = z.infer<typeof directorySharePolicySchema>;

/**
 * Holds the policies of the directories that the caller can see. PUT sends the revision that it
 * read and the complete new list; it leaves the policies of all other directories unchanged.
 */
export const policyListSchema = z.object({
  revision: countSchema,
  items: z.array(directorySharePolicySchema).max(MAX_POLICY_COUNT),
});
export type PolicyList = z.infer<typeof policyListSchema>;

/**
 * Returns the directory's own policy or its nearest ancestor's. Without one, nothing may be sent.
 * A policy on `homes` is not inherited, so that one toggle cannot expose every account's files.
 */
export function findNearestPolicy<Policy extends { directoryPath: string }>(
  policies: readonly Policy[],
  directoryPath: string,
): Policy | undefined {
  return policies
    .filter((policy) =>
      HOMES_SHARE_PATTERN.test(policy.directoryPath)
        ? policy.directoryPath === directoryPath
        : isWithinDirectory(directoryPath, policy.directoryPath),
    )
    .sort((a, b) => b.directoryPath.length - a.directoryPath.length)[0];
}

const transferLogEntrySchema = z.object({
  id: idSchema,
  time: dateTimeSchema,
  /** The account whose request sent the file. */
  account: z.string(),
  /** Null when the caller cannot see the path. */
  filePath: z.string().nullable(),
  kind: contentKindSchema,
  /** Bytes sent: a reduced image, video frames or a text excerpt, not the whole file. */
  bytes: countSchema,
  destination: z.literal("model provider"),
});
export type TransferLogEntry = z.infer<typeof transferLogEntrySchema>;

/** Newest first. An administrator gets the entries of every account. */
export const transferLogPageSchema = z.object({
  items: z.array(transferLogEntrySchema),
  nextCursor: nextCursorSchema,
});
export type TransferLogPage = z.infer<typeof transferLogPageSchema>;
