import type { ColorToken } from "../theme/colors.ts";

export const WIDGET_SIZES = ["small", "large"] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

export const REFRESH_INTERVAL_MINUTES = 15;

export type WidgetColor = Exclude<ColorToken, "canvas" | "accent" | "on-accent" | "info">;

export interface WidgetReading {
  value: string;
  caption: string;
  /** At the end of the row. Empty on a small widget. */
  detail: string;
  meter: { fraction: number; color: WidgetColor } | null;
}

export interface WidgetAge {
  readAtMs: number;
  /** Date and time, which stay true when the system delays the next drawing. */
  timestamp: string;
  label: string;
}

/** Everything that a widget shows. The Android, iOS and preview layouts only arrange it. */
export interface WidgetContent {
  size: WidgetSize;
  /** The deep link that a tap opens. */
  url: string;
  title: string;
  lightColor: WidgetColor | null;
  status: string;
  readings: WidgetReading[];
  age: WidgetAge | null;
  prompt: string | null;
  /** When this content turns stale. Null when only its age can still change. */
  staleAtMs: number | null;
}

/** On Android, a widget on the home screen. On iOS, a slot that any widget can select. */
export interface WidgetTarget {
  widgetId: string;
  /** Null for a slot. */
  size: WidgetSize | null;
}

export type WidgetContentReader = (
  widgetId: string,
  size: WidgetSize,
  nowMs: number,
) => WidgetContent;

export interface WidgetHost {
  /** Whether the system replaces a drawing at its `staleAtMs` without running the app. */
  hasTimeline: boolean;
  listTargets: () => Promise<WidgetTarget[]>;
  drawWidgets: (readContent: WidgetContentReader) => Promise<void>;
  /** Asks the launcher to add a widget; false when it cannot. Null on a host that has slots. */
  requestPlacement: ((size: WidgetSize) => Promise<boolean>) | null;
}

export interface WidgetServices {
  widgetHost: WidgetHost;
  setWidgetTaskScheduled: (isScheduled: boolean) => Promise<void>;
}
