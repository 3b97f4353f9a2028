import {
  getStreamQualities,
  type StreamQuality,
  StreamRefusedError,
} from "@homebay/dsm/video-station";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";
import { focusManager } from "@tanstack/react-query";
import { queryClient } from "../../../api/queryClient.ts";
import { getErrorMessage, UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { NasSession } from "../../../stores/sessions.ts";
import { showErrorToast, showToast } from "../../../stores/toast.ts";
import { findAutoNextVideo } from "../autoNext.ts";
import { playVideo } from "../openPlayer.ts";
import {
  LocalPlayback,
  type PlaybackFailure,
  type PlaybackState,
} from "../playback/localPlayback.ts";
import { type MediaSource, openHlsSource, openOriginalSource } from "../playback/mediaSource.ts";
import type { PlayerVideo } from "../playerVideo.ts";
import { createPositionRecorder, getResumePositionSec } from "../positionStore.ts";
import { getIndexedVideoQuery } from "../videoQueries.ts";

/** Subtitles follow these events. */
const TIME_UPDATE_INTERVAL_SEC = 0.2;

async function openSource(
  session: NasSession,
  { path, quality, scope }: PlaybackState,
): Promise<MediaSource> {
  if (quality === "original") return openOriginalSource(session, path, scope);
  // The quality can have been chosen for the previous video.
  const source = await queryClient.query(getIndexedVideoQuery(session, path));
  if (!source) throw new UserFacingError(i18n.t("videos.quality.notIndexed"));
  if (!getStreamQualities(source).includes(quality))
    throw new StreamRefusedError({ reason: "video_codec" });
  return openHlsSource(session, { source, quality }, scope);
}

function getFallbackReason(failure: PlaybackFailure): string {
  if (failure.cause !== "error") {
    return i18n.t(
      `videos.quality.reasons.${failure.cause === "timeout" ? "timeout" : "unplayable"}`,
    );
  }
  if (!(failure.error instanceof StreamRefusedError)) return getErrorMessage(failure.error);
  const { refusal } = failure.error;
  switch (refusal.reason) {
    case "audio_codec":
      return i18n.t("videos.quality.reasons.audio_codec", { codec: refusal.codec.toUpperCase() });
    case "video_codec":
      return i18n.t("videos.quality.reasons.video_codec");
    case "other":
      return i18n.t("videos.quality.reasons.other", { errorNumber: refusal.errorNumber ?? "" });
  }
}

function explainFallback(quality: StreamQuality, failure: PlaybackFailure): void {
  showToast(
    i18n.t("videos.quality.fallback", { quality, reason: getFallbackReason(failure) }),
    "warning",
  );
}

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  player.keepScreenOnWhilePlaying = true;
  // Android's default raises the pitch with the rate.
  player.preservesPitch = true;
}

function createPlayback(player: VideoPlayer, session: NasSession): LocalPlayback {
  async function playNextVideo(path: string): Promise<void> {
    const nextVideo = await findAutoNextVideo(session, path);
    if (nextVideo && playback.store.getState().hasEnded) playVideo(session, nextVideo.path);
  }

  const playback = new LocalPlayback(player, {
    openSource: (state) => openSource(session, state),
    onQualityFallback: explainFallback,
    onEnd: (path) => void playNextVideo(path).catch(showErrorToast),
  });
  return playback;
}

function handleForegroundChange(playback: LocalPlayback, isForeground: boolean): void {
  if (!isForeground) playback.setPlaying(false);
  // iOS invalidates the connections of a suspended app, and the proxy's port can change.
  else if (Platform.OS === "ios") playback.reloadSource();
}

/** Android plays the sound of a video that it cannot decode, and reports no error. */
function warnIfUndecodable(tracks: VideoPlayer["availableVideoTracks"]): void {
  const [firstTrack] = tracks;
  if (!firstTrack || tracks.some((track) => track.isSupported)) return;
  const format = firstTrack.mimeType?.replace("video/", "").toUpperCase() ?? "";
  showToast(i18n.t("videos.player.undecodable", { format }), "warning");
}

/** Returns the function that saves the position and closes the source. */
function attachPlayback(playback: LocalPlayback, session: NasSession): () => void {
  const { player, store } = playback;
  const recorder = createPositionRecorder(session);
  const subscriptions = [
    player.addListener("isExternalPlaybackActiveChange", (event) =>
      playback.handleAirPlayChange(event.isExternalPlaybackActive),
    ),
    player.addListener("sourceLoad", (event) => playback.tracks.restoreTracks(event)),
    player.addListener("sourceLoad", (event) => warnIfUndecodable(event.availableVideoTracks)),
    {
      remove: store.subscribe((state) =>
        recorder.recordProgress(state, state.shouldPlay && !state.failure),
      ),
    },
    { remove: focusManager.subscribe((isFocused) => handleForegroundChange(playback, isFocused)) },
  ];
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    recorder.flush();
    playback.closeSource();
    // Cancels an auto-next whose lookup is still running.
    store.setState({ hasEnded: false });
  };
}

/** Plays `video` from its resume position for as long as the component is mounted. */
export function useLocalPlayback(video: PlayerVideo): LocalPlayback {
  const { session } = video;
  const player = useVideoPlayer(null, configurePlayer);
  const [playback] = useState(() => createPlayback(player, session));

  useEffect(() => attachPlayback(playback, session), [playback, session]);
  useLayoutEffect(() => {
    const { path, shouldPlay } = video;
    playback.openVideo({
      path,
      shouldPlay,
      positionSec: getResumePositionSec(video.session, path),
    });
  }, [playback, video]);

  return playback;
}
