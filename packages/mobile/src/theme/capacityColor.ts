const WARNING_FRACTION = 0.75;
const DANGER_FRACTION = 0.9;

export function getCapacityColor(usedFraction: number): "accent-graphic" | "warning" | "danger" {
  if (usedFraction >= DANGER_FRACTION) return "danger";
  return usedFraction >= WARNING_FRACTION ? "warning" : "accent-graphic";
}
