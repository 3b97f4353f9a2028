import type { DirectoryQuery } from "@homebay/dsm/file-station";
import type { FileEntry } from "@homebay/shared";
import { router } from "expo-router";
import type { NasSession } from "../../../stores/sessions.ts";
import type { PhotoSource } from "../photoSource.ts";
import { defineSessionValue } from "../sessionValue.ts";
import type { TimelineJump } from "../timeline/useTimeline.ts";

export interface FileContent {
  entries: readonly FileEntry[];
  initialPath: string;
}

export interface DirectoryContent extends FileContent {
  directoryQuery: DirectoryQuery;
}

export interface TimelineContent {
  source: PhotoSource;
  jump: TimelineJump;
  photoId: string;
}

type ViewerContent = FileContent | DirectoryContent | TimelineContent;

const viewerContent = defineSessionValue<ViewerContent>();
const lastViewedPhotoId = defineSessionValue<string>();

export const useViewerContent = viewerContent.useValue;
export const setLastViewedPhotoId = lastViewedPhotoId.setValue;

function openViewer(session: NasSession, content: ViewerContent): void {
  viewerContent.setValue(session, content);
  router.navigate("/viewer");
}

/**
 * Opens `entries[index]`. Every entry must be an image or a video. With `directoryQuery`, the
 * viewer follows the images of that listing and loads its further pages.
 */
export function openImageViewer(
  session: NasSession,
  entries: readonly FileEntry[],
  index: number,
  directoryQuery?: DirectoryQuery,
): void {
  const content = { entries, initialPath: entries[index]?.path ?? "" };
  openViewer(session, directoryQuery ? { ...content, directoryQuery } : content);
}

export function openTimelineViewer(session: NasSession, content: TimelineContent): void {
  setLastViewedPhotoId(session, content.photoId);
  openViewer(session, content);
}

/** Returns, once, the timeline photo that the viewer showed last. */
export function takeLastViewedPhotoId(session: NasSession): string | undefined {
  const photoId = lastViewedPhotoId.getValue(session);
  lastViewedPhotoId.setValue(session, undefined);
  return photoId;
}
