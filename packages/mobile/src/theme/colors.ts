import { useCSSVariable } from "uniwind";

/** Colors for text and icons. */
export type Tone =
  "content" | "content-secondary" | "accent-content" | "on-accent" | "canvas" | StatusTone;

export type StatusTone = "success" | "warning" | "danger" | "info";

export type ColorToken =
  Tone | "surface" | "inset" | "divider" | "field-border" | "accent" | "accent-graphic";

/** The color of `global.css` for props that take no class name, such as SVG attributes. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}

/** Spelled out because Tailwind finds class names by scanning the source. */
export const TINT_CLASSES = {
  "content-secondary": "bg-inset",
  "accent-content": "bg-accent/12",
  success: "bg-success/12",
  warning: "bg-warning/12",
  danger: "bg-danger/12",
  info: "bg-info/12",
} satisfies Partial<Record<Tone, string>>;

export type TintTone = keyof typeof TINT_CLASSES;
