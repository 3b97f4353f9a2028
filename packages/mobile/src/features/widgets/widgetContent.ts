import type { Server } from "@homebay/shared";
import dayjs from "dayjs";
import { compact } from "es-toolkit";
import { formatDuration } from "../../lib/format.ts";
import { i18n } from "../../locales/i18n.ts";
import type { WidgetAge, WidgetContent, WidgetSize } from "../../services/widgets.ts";
import type { OverviewSnapshot } from "../../stores/overviewSnapshot.ts";
import type { WidgetConfig, WidgetField } from "./widgetConfigs.ts";
import { createStorageReading, createTasksReading, createTextReading } from "./widgetReadings.ts";

const LINK_PREFIX = "homebay://";
/** Two refresh intervals, so that one late refresh does not turn a widget stale. */
const STALE_AGE_MS = 30 * 60_000;
const RECENT_AGE_MS = 5 * 60_000;
const HOST_PATTERN = /^[\w-]*[.:][\w.:-]*$/;
const SNAPSHOT_KEYS = { storage: "pools", tasks: "downloads", online: "uptimeSec" } as const;
const EMPTY_CONTENT = { lightColor: null, status: "", readings: [], age: null, staleAtMs: null };

/** What the phone knows about a widget's server. */
export interface WidgetSource {
  server: Pick<Server, "label" | "host" | "packages">;
  snapshot: OverviewSnapshot;
  /** When the NAS last failed to answer. Null once it has answered again. */
  offlineAtMs: number | null;
  canRefresh: boolean;
  /** Of the `WidgetHost`. Without one, the content can stay on the home screen for days. */
  hasTimeline: boolean;
}

interface Freshness {
  isOffline: boolean;
  isStale: boolean;
}

/** A server that the user did not name has its host as its label. */
function getTitle({ label, host }: WidgetSource["server"]): string {
  const isHost = host.startsWith(label) || HOST_PATTERN.test(label);
  return isHost ? i18n.t("widgets.content.defaultTitle") : label;
}

/** The parts of a snapshot are read separately, and a widget is as old as its oldest value. */
function getOldestReadTimeMs(fields: WidgetField[], source: WidgetSource): number | null {
  const { snapshot, server } = source;
  if (!snapshot.takenAt) return null;
  const readTimes = fields
    .filter((field) => field !== "tasks" || server.packages.download)
    .map((field) => snapshot.readAt?.[SNAPSHOT_KEYS[field]]);
  return Math.min(...compact([snapshot.takenAt, ...readTimes]).map(Date.parse));
}

function formatTimestamp(timeMs: number): string {
  return dayjs(timeMs).format(i18n.t("widgets.content.timestampFormat"));
}

function createExactAge(readAtMs: number, nowMs: number): WidgetAge {
  const ageMs = nowMs - readAtMs;
  const label =
    ageMs < RECENT_AGE_MS
      ? i18n.t("widgets.content.recentAge")
      : formatDuration(ageMs / 1000) + i18n.t("widgets.content.ageSuffix");
  return { readAtMs, timestamp: formatTimestamp(readAtMs), label };
}

/** Stays true for as long as it is shown. A small minimum would suggest that the values are new. */
function createMinimumAge(readAtMs: number, nowMs: number): WidgetAge {
  const ageMs = nowMs - readAtMs;
  const timestamp = formatTimestamp(readAtMs);
  if (ageMs < STALE_AGE_MS) {
    return { readAtMs, timestamp: i18n.t("widgets.content.readAt", { timestamp }), label: "" };
  }
  const duration = formatDuration(ageMs / 1000);
  return { readAtMs, timestamp, label: i18n.t("widgets.content.minimumAge", { duration }) };
}

/** `isLive` claims that the NAS is online now, which only a drawing that expires may do. */
function getStatus(
  { isOffline, isStale }: Freshness,
  hasTimeline: boolean,
): { label: string; lightColor: WidgetContent["lightColor"]; isLive: boolean } {
  const inactive = { lightColor: "field-border", isLive: false } as const;
  if (isStale) {
    return {
      ...inactive,
      label: i18n.t(`widgets.content.${isOffline ? "wasOffline" : "wasOnline"}`),
    };
  }
  if (isOffline) return { ...inactive, label: i18n.t("common.connection.offline") };
  return hasTimeline
    ? { label: i18n.t("common.connection.online"), lightColor: "success", isLive: true }
    : { label: i18n.t("widgets.content.onlineWhenRead"), lightColor: null, isLive: false };
}

function createFieldContent(
  { size, fields }: WidgetConfig,
  { server, snapshot: { pools = [], downloads, uptimeSec }, hasTimeline }: WidgetSource,
  freshness: Freshness,
): Pick<WidgetContent, "lightColor" | "status" | "readings"> {
  const isCurrent = !freshness.isOffline && !freshness.isStale;
  const readings = compact([
    fields.includes("storage") && createStorageReading(pools, isCurrent),
    fields.includes("tasks") && createTasksReading(downloads, server.packages.download),
  ]).map((reading) => (size === "small" ? { ...reading, detail: "" } : reading));
  if (!fields.includes("online")) return { lightColor: null, status: "", readings };

  const { label, lightColor, isLive } = getStatus(freshness, hasTimeline);
  const uptime =
    isLive && uptimeSec
      ? i18n.t("overview.status.uptime", { duration: formatDuration(uptimeSec) })
      : "";
  if (readings.length === 0) {
    return { lightColor, status: "", readings: [createTextReading(label, uptime)] };
  }
  const status = size === "large" && uptime ? `${label} · ${uptime}` : label;
  return { lightColor, status, readings };
}

/** A widget without a server. A tap opens Widget Setup. */
export function createSetupContent(
  { widgetId, size }: { widgetId: string; size: WidgetSize },
  reason: "notConfigured" | "serverRemoved",
): WidgetContent {
  return {
    ...EMPTY_CONTENT,
    size,
    url: `${LINK_PREFIX}widgets?widgetId=${widgetId}`,
    title: i18n.t(`widgets.content.${reason}`),
    prompt: i18n.t("widgets.content.openToConfigure"),
  };
}

/** Decides what a widget shows at `nowMs`. `source` is null when its server was removed. */
export function createWidgetContent(
  config: WidgetConfig & { widgetId: string },
  source: WidgetSource | null,
  nowMs: number,
): WidgetContent {
  if (!source) return createSetupContent(config, "serverRemoved");
  const prompt = i18n.t("widgets.content.openToRefresh");
  const identity = {
    size: config.size,
    url: `${LINK_PREFIX}widget?widgetId=${config.widgetId}`,
    title: getTitle(source.server),
  };
  const readAtMs = getOldestReadTimeMs(config.fields, source);
  if (readAtMs === null) return { ...EMPTY_CONTENT, ...identity, prompt };

  const checkedAtMs = source.offlineAtMs ?? readAtMs;
  const isOffline = source.offlineAtMs !== null;
  // The absolute value also covers a device clock that was set back.
  const isStale = Math.abs(nowMs - checkedAtMs) >= STALE_AGE_MS;
  const createAge = source.hasTimeline ? createExactAge : createMinimumAge;
  return {
    ...identity,
    ...createFieldContent(config, source, { isOffline, isStale }),
    age: createAge(readAtMs, nowMs),
    prompt: isOffline || isStale || !source.canRefresh ? prompt : null,
    staleAtMs: isStale ? null : checkedAtMs + STALE_AGE_MS,
  };
}
