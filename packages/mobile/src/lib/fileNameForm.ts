import { findFileNameProblem, RECYCLE_BIN_NAME } from "@homebay/shared";
import { z } from "zod";
import { i18n } from "../locales/i18n.ts";

/** DSM hides these directories, or empties them on a schedule. */
const SYSTEM_NAMES = [RECYCLE_BIN_NAME, "#snapshot", "@eaDir", "@tmp"];

export const fileNameFormSchema = z.object({
  name: z
    .string()
    .trim()
    .superRefine((name, context) => {
      const problem = SYSTEM_NAMES.includes(name) ? "reserved" : findFileNameProblem(name);
      if (problem) context.addIssue(i18n.t(`files.name.problems.${problem}`));
    }),
});
