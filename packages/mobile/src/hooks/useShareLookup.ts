import type { Share } from "@homebay/dsm/file-station";
import { isWithinDirectory } from "@homebay/shared";
import { useQuery } from "@tanstack/react-query";
import { getSharesQueryOptions } from "../api/fileQueries.ts";
import { useNasSession } from "./useNasSession.ts";

/** Returns a function that finds the share of a path, once the shares have loaded. */
export function useShareLookup(): (path: string) => Share | undefined {
  const { data: shares } = useQuery(getSharesQueryOptions(useNasSession()));
  return (path) => shares?.find((share) => isWithinDirectory(path, share.path));
}
