import { formatBytes } from "../../lib/format.ts";

export function formatProgress(bytesDone: number, bytesTotal: number | null): string {
  const doneText = formatBytes(bytesDone);
  return bytesTotal === null ? doneText : `${doneText} / ${formatBytes(bytesTotal)}`;
}
