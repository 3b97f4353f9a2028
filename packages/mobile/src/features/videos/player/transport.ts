import { clamp } from "es-toolkit";
import type { TransportState } from "../playback/sourcePlayback.ts";

/** What the controls show and operate, on the phone or on a TV. */
export interface Transport extends TransportState {
  hasEnded: boolean;
  setPlaying: (shouldPlay: boolean) => void;
  seek: (positionSec: number) => void;
}

export function seekBy({ positionSec, durationSec, seek }: Transport, offsetSec: number): void {
  seek(clamp(positionSec + offsetSec, 0, durationSec));
}
