import { hasDsmErrorCode } from "@homebay/dsm";
import { fetchFileContent } from "@homebay/dsm/file-station";
import { formatBytes, getBaseName } from "@homebay/shared";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { getFileQueryKey } from "../../../api/fileQueries.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { getErrorMessage, UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { NasSession } from "../../../stores/sessions.ts";
import { showToast } from "../../../stores/toast.ts";
import { getSiblingsQuery } from "../videoQueries.ts";
import { type Cue, parseCues } from "./cues.ts";
import { findSubtitleFiles, type SubtitleFile } from "./subtitleFiles.ts";

const MAX_SUBTITLE_BYTES = 2 * 1024 * 1024;

export interface Subtitles {
  files: SubtitleFile[];
  selectedFile: SubtitleFile | undefined;
  cues: Cue[] | undefined;
  /** Null turns external subtitles off. The choice carries over to the next video. */
  selectFile: (file: SubtitleFile | null) => void;
  /** Of the selected file, or of the listing that finds the files. */
  error: Error | null;
  retryLoad: () => unknown;
}

function throwSubtitleError(error: unknown): never {
  if (!hasDsmErrorCode(error, "file_too_large")) throw error;
  const size = formatBytes(MAX_SUBTITLE_BYTES);
  throw new UserFacingError(i18n.t("videos.subtitles.tooLarge", { size }));
}

async function fetchCues(
  { client }: NasSession,
  path: string,
  signal: AbortSignal,
): Promise<Cue[]> {
  const options = { maxBytes: MAX_SUBTITLE_BYTES, signal };
  const bytes = await fetchFileContent(client, path, options).catch(throwSubtitleError);
  const cues = await parseCues(bytes);
  if (cues.length === 0) throw new UserFacingError(i18n.t("videos.subtitles.noCues"));
  return cues;
}

/** Loads the preferred subtitle file beside the video. A failure never blocks playback. */
export function useSubtitles(videoPath: string): Subtitles {
  const session = useNasSession();
  const [choice, selectFile] = useState<SubtitleFile | null>();
  const siblingsQuery = useQuery(getSiblingsQuery(session, videoPath));
  const files = findSubtitleFiles(getBaseName(videoPath), siblingsQuery.data ?? []);
  const selectedFile =
    choice === null
      ? undefined
      : (files.find((file) => file.suffix === choice?.suffix) ?? files[0]);

  const {
    data: cues,
    error,
    refetch,
  } = useQuery({
    queryKey: getFileQueryKey(session, "subtitleCues", selectedFile?.path),
    queryFn: selectedFile
      ? ({ signal }) => fetchCues(session, selectedFile.path, signal)
      : skipToken,
    structuralSharing: false,
    refetchOnWindowFocus: false,
  });
  useEffect(() => {
    if (!error) return;
    showToast(i18n.t("videos.subtitles.failed", { reason: getErrorMessage(error) }), "warning");
  }, [error]);

  return {
    files,
    selectedFile,
    cues,
    selectFile,
    error: error ?? siblingsQuery.error,
    retryLoad: error ? refetch : siblingsQuery.refetch,
  };
}
