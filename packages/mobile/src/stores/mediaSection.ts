import { type StoredRecord, useRecord, writeRecord } from "./storedRecord.ts";

type MediaSection = "videos" | "photos";

const MEDIA_SECTION_RECORD: StoredRecord<MediaSection> = {
  key: "mediaSection",
  version: 1,
  defaultValue: "videos",
};

/** The half of the Media tab that was shown last. */
export function useMediaSection(): MediaSection {
  return useRecord(MEDIA_SECTION_RECORD);
}

export function setMediaSection(section: MediaSection): void {
  void writeRecord(MEDIA_SECTION_RECORD, section);
}
