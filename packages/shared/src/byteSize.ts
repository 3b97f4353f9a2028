const BYTE_UNITS = ["B", "KB", "MB", "GB", "TB"];

/** Uses steps of 1024, as DSM does, and never more than three digits before the unit. */
export function formatBytes(bytes: number): string {
  let amount = bytes;
  for (const unit of BYTE_UNITS) {
    const fractionDigits = unit !== "B" && amount < 99.95 ? 1 : 0;
    if (amount < 999.5) return `${amount.toFixed(fractionDigits)} ${unit}`;
    amount /= 1024;
  }
  return `${amount.toFixed(1)} PB`;
}
