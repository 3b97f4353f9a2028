import type { SmartAttribute } from "@homebay/shared";

/** Reallocated, pending and uncorrectable sectors: every vendor counts these in the raw value. */
const BAD_SECTOR_ATTRIBUTE_IDS = [5, 197, 198];

function hasReachedThreshold(reading: number | null, threshold: number | null): boolean {
  // A threshold of 0 marks an attribute that cannot fail.
  return reading !== null && threshold !== null && threshold > 0 && reading <= threshold;
}

/** `danger` fails now; `warning` failed earlier or counts bad sectors. */
export function getSmartConcern(attribute: SmartAttribute): "danger" | "warning" | null {
  const { id, value, worst, threshold, raw } = attribute;
  if (hasReachedThreshold(value, threshold)) return "danger";
  const hasBadSectors = BAD_SECTOR_ATTRIBUTE_IDS.includes(id) && Number.parseInt(raw, 10) > 0;
  return hasBadSectors || hasReachedThreshold(worst, threshold) ? "warning" : null;
}
