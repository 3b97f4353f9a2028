import { lookUpEntries } from "@homebay/dsm/file-station";
import { type DownloadTask, isWellFormedPath, joinPath } from "@homebay/shared";
import { invalidateFileQueries } from "../../api/fileQueries.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { type SingleMutation, useSingleMutation } from "../../hooks/useSingleMutation.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { openDirectoryInFiles } from "../files/index.ts";

/** A torrent of several files is saved as a directory that has the task's title. */
async function findContentDirectory({ client }: NasSession, task: DownloadTask): Promise<string> {
  const titlePath = joinPath(task.destination, task.title);
  if (!isWellFormedPath(titlePath)) return task.destination;
  const lookup = (await lookUpEntries(client, [titlePath])).get(titlePath);
  return lookup.status === "found" && lookup.entry.isDir ? titlePath : task.destination;
}

/** Opens the directory that holds a finished task's files. */
export function useOpenInFiles(onOpened?: () => void): SingleMutation<DownloadTask> {
  const session = useNasSession();
  return useSingleMutation({
    mutationFn: (task: DownloadTask) => findContentDirectory(session, task),
    onSuccess: (directoryPath) => {
      // A cached listing can be older than the download.
      void invalidateFileQueries(session);
      openDirectoryInFiles(session, directoryPath);
      onOpened?.();
    },
  });
}
