import { getBaseName, splitFileName } from "@homebay/shared";
import { uniq } from "es-toolkit";
import type { AskContext } from "./context.ts";

/**
 * Returns the disclosed paths, and their ancestors, whose name occurs in the model's `text`. They
 * are stored with it, so that it can be withheld once one of them is hidden.
 */
export function findMentionedPaths({ report, shares }: AskContext, text: string): string[] {
  const paths = [...report.disclosedPaths].flatMap((path) => shares.listPathChain(path));
  return uniq(paths).filter((path) => text.includes(splitFileName(getBaseName(path)).stem));
}
