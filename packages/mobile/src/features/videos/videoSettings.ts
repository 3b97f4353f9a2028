import type { LibrarySortKey } from "@homebay/dsm/video-station";
import type { NasSession } from "../../stores/sessions.ts";
import {
  defineAccountRecord,
  readRecord,
  updateRecord,
  useRecord,
} from "../../stores/storedRecord.ts";

interface VideoSettings {
  isAutoNextEnabled: boolean;
  /** The library or directory tab that the Videos section showed last. */
  tabKey: string | null;
  sortKey: LibrarySortKey;
  directoryPath: string | null;
}

const getSettingsRecord = defineAccountRecord<VideoSettings>({
  key: "videoSettings",
  version: 1,
  defaultValue: { isAutoNextEnabled: true, tabKey: null, sortKey: "added", directoryPath: null },
});

export function getVideoSettings(session: NasSession): VideoSettings {
  return readRecord(getSettingsRecord(session));
}

export function useVideoSettings(session: NasSession): VideoSettings {
  return useRecord(getSettingsRecord(session));
}

export function updateVideoSettings(session: NasSession, changes: Partial<VideoSettings>): void {
  void updateRecord(getSettingsRecord(session), (settings) => ({ ...settings, ...changes }));
}
