import type { WidgetColor } from "../../widgets.ts";

export type WidgetPalette = Record<WidgetColor, `#${string}`>;

/** A widget is drawn outside the app's style system. A test keeps these equal to `global.css`. */
export const WIDGET_PALETTES: Record<"light" | "dark", WidgetPalette> = {
  light: {
    surface: "#fdfcf9",
    inset: "#e8e5dd",
    divider: "#d4cfc4",
    "field-border": "#8a857c",
    content: "#3d3833",
    "content-secondary": "#6a655d",
    "accent-graphic": "#c46c25",
    "accent-content": "#98551c",
    success: "#496f2b",
    warning: "#7c6218",
    danger: "#ad4133",
  },
  dark: {
    surface: "#1c1b1a",
    inset: "#282726",
    divider: "#393836",
    "field-border": "#6b6964",
    content: "#cdccc3",
    "content-secondary": "#b6b4ab",
    "accent-graphic": "#d97d2f",
    "accent-content": "#d97d2f",
    success: "#81af6c",
    warning: "#ffca16",
    danger: "#d98678",
  },
};
