import { router } from "expo-router";
import { queryClient } from "../../api/queryClient.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { showErrorToast } from "../../stores/toast.ts";
import { findActiveCast } from "../casting/index.ts";
import { toCastVideo } from "./castVideo.ts";
import { setPlayerVideo } from "./playerVideo.ts";
import { getVideoEntryQuery } from "./videoQueries.ts";

/** Plays a video from its resume position: on the TV while casting, otherwise on the phone. */
export function playVideo(session: NasSession, path: string): void {
  const cast = findActiveCast(session);
  if (!cast) {
    setPlayerVideo({ session, path, shouldPlay: true });
  } else if (cast.file.path !== path) {
    queryClient
      .query(getVideoEntryQuery(session, path))
      .then((file) => cast.castSession.playVideo(toCastVideo(session, file)), showErrorToast);
  }
}

export function openPlayer(session: NasSession, path: string): void {
  playVideo(session, path);
  router.navigate("/player");
}
