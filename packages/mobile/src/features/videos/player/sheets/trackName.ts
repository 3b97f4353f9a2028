import { compact, uniq } from "es-toolkit";
import type { AudioTrack, SubtitleTrack } from "expo-video";

/** Returns the track's title and language. Android labels a missing language in English. */
export function getTrackName({
  name,
  label,
  language,
}: AudioTrack | SubtitleTrack): string | undefined {
  const hasLanguage = Boolean(language) && language !== "und";
  return uniq(compact([name, hasLanguage && label])).join(" · ") || undefined;
}
