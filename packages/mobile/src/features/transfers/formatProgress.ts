import { formatBytes } from "@homebay/shared";

export function formatProgress(bytesDone: number, bytesTotal: number | null): string {
  const doneText = formatBytes(bytesDone);
  return bytesTotal === null ? doneText : `${doneText} / ${formatBytes(bytesTotal)}`;
}
