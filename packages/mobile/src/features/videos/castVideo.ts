import type { FileEntry } from "@homebay/shared";
import { queryClient } from "../../api/queryClient.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { type CastVideo, type Receiver, startCasting } from "../casting/index.ts";
import { findAutoNextVideo } from "./autoNext.ts";
import { setPlayerVideo } from "./playerVideo.ts";
import { createPositionRecorder, getResumePositionSec } from "./positionStore.ts";
import { getVideoEntryQuery } from "./videoQueries.ts";

interface CastVideoRequest {
  receiver: Receiver;
  path: string;
  getPositionSec: () => number;
}

export function toCastVideo(session: NasSession, file: FileEntry): CastVideo {
  return { file, startSec: getResumePositionSec(session, file.path) };
}

/** Moves playback to a receiver. Positions and auto-next then work without the Player screen. */
export async function castVideo(
  session: NasSession,
  { receiver, path, getPositionSec }: CastVideoRequest,
): Promise<void> {
  const firstFile = await queryClient.query(getVideoEntryQuery(session, path));
  const recorder = createPositionRecorder(session);
  await startCasting({
    session,
    receiver,
    getFirstVideo: () => ({ file: firstFile, startSec: getPositionSec() }),
    async getNextVideo(file) {
      const nextFile = await findAutoNextVideo(session, file.path);
      return nextFile && toCastVideo(session, nextFile);
    },
    onProgress(file, progress) {
      recorder.recordProgress({ ...progress, path: file.path }, progress.state === "playing");
    },
    onEnd(file) {
      recorder.flush();
      setPlayerVideo({ session, path: file.path, shouldPlay: false });
    },
  });
}
