/** Returns `02:05`, or `1:02:05` from one hour on. */
export function formatPlaybackTime(totalSec: number): string {
  const hours = Math.floor(totalSec / 3_600);
  const minutesAndSeconds = [(totalSec / 60) % 60, totalSec % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":");
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
