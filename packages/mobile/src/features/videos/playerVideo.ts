import { create } from "zustand";
import type { NasSession } from "../../stores/sessions.ts";

export interface PlayerVideo {
  session: NasSession;
  path: string;
  /** False when the video comes back from a TV, so that the phone does not start by itself. */
  shouldPlay: boolean;
}

/** By server ID, because the cast of a server that is no longer active can still end. */
const usePlayerStore = create<Partial<Record<string, PlayerVideo>>>(() => ({}));

/** The video that the Player screen shows on the phone. */
export function usePlayerVideo(session: NasSession): PlayerVideo | null {
  const video = usePlayerStore((videos) => videos[session.serverId]);
  return video?.session === session ? video : null;
}

export function setPlayerVideo(video: PlayerVideo): void {
  usePlayerStore.setState({ [video.session.serverId]: video });
}
