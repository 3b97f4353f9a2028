import { queryClient } from "../../api/queryClient.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import type { NasSession } from "../../stores/sessions.ts";
import {
  defineAccountRecord,
  readRecord,
  updateRecord,
  useRecord,
} from "../../stores/storedRecord.ts";
import { findServer } from "../../stores/servers.ts";
import { insertPosition, type PlaybackPosition, PositionRecorder } from "./playback/positions.ts";
import { getIndexedVideoQuery, type IndexedVideo } from "./videoQueries.ts";

/** The most recently watched video is first. */
const getPositionsRecord = defineAccountRecord<PlaybackPosition[]>({
  key: "playbackPositions",
  version: 1,
  defaultValue: [],
});

export function usePositions(): PlaybackPosition[] {
  return useRecord(getPositionsRecord(useNasSession()));
}

/** Returns the position of the most recently watched of `paths`. */
export function useLatestPosition(paths: readonly string[]): PlaybackPosition | undefined {
  const pathSet = new Set(paths);
  return usePositions().find((position) => pathSet.has(position.path));
}

export function getResumePositionSec(session: NasSession, path: string): number {
  const positions = readRecord(getPositionsRecord(session));
  return positions.find((position) => position.path === path)?.positionSec ?? 0;
}

export function removePosition(session: NasSession, path: string): void {
  void updateRecord(getPositionsRecord(session), (positions) =>
    positions.filter((position) => position.path !== path),
  );
}

export function createPositionRecorder(session: NasSession): PositionRecorder {
  return new PositionRecorder((progress) => {
    // Removing a server ends its cast, whose last save must not bring the record back.
    if (!findServer(session.serverId)) return;
    const { queryKey } = getIndexedVideoQuery(session, progress.path);
    const poster = queryClient.getQueryData<IndexedVideo | null>(queryKey)?.poster;
    void updateRecord(getPositionsRecord(session), (positions) =>
      insertPosition(positions, progress, poster),
    );
  });
}
