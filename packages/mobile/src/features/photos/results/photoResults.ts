import type { FileEntry } from "@homebay/shared";
import { navigateToTab } from "../../../lib/navigation.ts";
import { setMediaSection } from "../../../stores/mediaSection.ts";
import type { NasSession } from "../../../stores/sessions.ts";
import { defineSessionValue } from "../sessionValue.ts";

const resultEntries = defineSessionValue<FileEntry[]>();

export const useResultEntries = resultEntries.useValue;

/** Shows the images and videos among `entries` in place of the timeline, in their order. */
export function openResultsInPhotos(session: NasSession, entries: readonly FileEntry[]): void {
  resultEntries.setValue(
    session,
    entries.filter(({ isDir, type }) => !isDir && (type === "image" || type === "video")),
  );
  setMediaSection("photos");
  navigateToTab("/media");
}

export function closeResults(session: NasSession): void {
  resultEntries.setValue(session, undefined);
}
