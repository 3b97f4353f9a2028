const WATCHED_FRACTION = 0.95;

export interface WatchProgress {
  positionSec: number;
  /** 0 while unknown. */
  durationSec: number;
}

/** True after 95%, where the closing credits usually run. */
export function isWatched({ positionSec, durationSec }: WatchProgress): boolean {
  return durationSec > 0 && positionSec >= durationSec * WATCHED_FRACTION;
}
