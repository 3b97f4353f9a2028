import type { DirectoryQuery } from "@homebay/dsm/file-station";
import type { FileEntry } from "@homebay/shared";
import { router } from "expo-router";
import type { NasSession } from "../../stores/sessions.ts";
import { openImageViewer } from "../photos/index.ts";
import { openPlayer } from "../videos/index.ts";
import { setDetailsEntry } from "./filesStore.ts";

export function openDetails(session: NasSession, entry: FileEntry): void {
  setDetailsEntry(session, entry);
  router.navigate("/file-details");
}

/** The image viewer shows the images of `listedEntries`, then later pages of `directoryQuery`. */
export function openFile(
  session: NasSession,
  entry: FileEntry,
  listedEntries: readonly FileEntry[],
  directoryQuery?: DirectoryQuery,
): void {
  if (entry.type === "image") {
    const images = listedEntries.filter(({ type }) => type === "image");
    openImageViewer(session, images, images.indexOf(entry), directoryQuery);
  } else if (entry.type === "video") {
    openPlayer(session, entry.path);
  } else {
    openDetails(session, entry);
  }
}
