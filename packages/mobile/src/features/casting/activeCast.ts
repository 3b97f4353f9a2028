import type { FileEntry } from "@homebay/shared";
import { noop } from "es-toolkit";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { create } from "zustand";
import { i18n } from "../../locales/i18n.ts";
import { getServices } from "../../services/services.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { showToast } from "../../stores/toast.ts";
import { getCastErrorMessage } from "./castErrorMessage.ts";
import type { CastProgress } from "./castPlayback.ts";
import {
  type CastEnd,
  CastSession,
  type CastSessionOptions,
  type CastVideo,
} from "./castSession.ts";
import { publishFile } from "./publishFile.ts";
import type { Receiver } from "./receiver.ts";

const KEEP_AWAKE_TAG = "casting";

export interface ActiveCast {
  session: NasSession;
  receiver: Receiver;
  castSession: CastSession;
  file: FileEntry;
  progress: CastProgress;
}

interface CastRequest extends Pick<CastSessionOptions, "getNextVideo" | "onProgress"> {
  session: NasSession;
  receiver: Receiver;
  /** Called once the receiver is connected, since the phone plays on until then. */
  getFirstVideo: () => CastVideo;
  /** Receives the file that was cast last. */
  onEnd: (file: FileEntry) => void;
}

/** There is one cast at a time. It outlives the Player screen and ends with its NAS session. */
const useCastStore = create<{ cast: ActiveCast | null }>(() => ({ cast: null }));

export function findActiveCast(session: NasSession): ActiveCast | null {
  const { cast } = useCastStore.getState();
  return cast?.session === session ? cast : null;
}

export function useActiveCast(session: NasSession): ActiveCast | null {
  return useCastStore(() => findActiveCast(session));
}

/** The phone relays the video, so it must not be suspended. iOS allows that only on screen. */
function preventSuspension({ name }: Receiver): Promise<void> {
  if (Platform.OS === "ios") return activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return getServices().foregroundService.start("casting", {
    channelName: i18n.t("casting.title"),
    title: i18n.t("casting.castingTo", { name }),
    text: i18n.t("casting.keepWifi"),
  });
}

function allowSuspension(): Promise<void> {
  if (Platform.OS === "ios") return deactivateKeepAwake(KEEP_AWAKE_TAG);
  return getServices().foregroundService.stop("casting");
}

function announceEnd(end: CastEnd): void {
  if (end.reason === "failed") showToast(getCastErrorMessage(end.error), "danger");
  else if (end.reason !== "stopped") showToast(i18n.t(`casting.${end.reason}`), "info");
}

/** Replaces any active cast. Resolves once the receiver is connected. */
export async function startCasting({ session, receiver, ...request }: CastRequest): Promise<void> {
  const previousCast = useCastStore.getState().cast;
  await previousCast?.castSession.stop();
  const connection = await receiver.connect().catch((error: unknown) => {
    // The sheet that shows this error has closed with the previous cast.
    if (previousCast?.session === session) announceEnd({ reason: "failed", error });
    throw error;
  });
  if (session.signal.aborted) return connection.close();
  const firstVideo = request.getFirstVideo();
  const stopCasting = (): void => void castSession.stop();

  const castSession: CastSession = new CastSession({
    connection,
    publishFile: (file) => publishFile(session, file),
    getNextVideo: request.getNextVideo,
    onProgress(file, progress) {
      useCastStore.setState({ cast: { session, receiver, castSession, file, progress } });
      request.onProgress(file, progress);
    },
    onSeekFailure: () => showToast(i18n.t("casting.seekFailed"), "warning"),
    onEnd(end) {
      session.signal.removeEventListener("abort", stopCasting);
      request.onEnd((findActiveCast(session) ?? firstVideo).file);
      useCastStore.setState({ cast: null });
      allowSuspension().catch(noop);
      announceEnd(end);
    },
  });
  // Another cast can have started while this receiver was connecting.
  void useCastStore.getState().cast?.castSession.stop();
  // A refusal only limits the cast to the foreground.
  preventSuspension(receiver).catch(noop);
  session.signal.addEventListener("abort", stopCasting);
  castSession.playVideo(firstVideo);
}
