import type { FileEntry } from "@homebay/shared";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import { queueDownloads } from "../transfers/index.ts";

/** `onQueued` is not called when the user dismisses the choice of a destination. */
export function useDownloadAction(onQueued?: () => void): (entries: FileEntry[]) => void {
  const session = useNasSession();
  return useSingleMutation({
    mutationFn: (entries: FileEntry[]) => queueDownloads(session, entries),
    onSuccess: (isQueued) => {
      if (isQueued) onQueued?.();
    },
  }).mutate;
}
