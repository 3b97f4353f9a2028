import { omit } from "es-toolkit";
import type { WidgetSize, WidgetTarget } from "../../services/widgets.ts";
import {
  readRecord,
  type StoredRecord,
  updateRecord,
  useRecord,
  writeRecord,
} from "../../stores/storedRecord.ts";

export const WIDGET_FIELDS = ["storage", "tasks", "online"] as const;
export type WidgetField = (typeof WIDGET_FIELDS)[number];

export const MAX_FIELD_COUNTS: Record<WidgetSize, number> = { small: 2, large: 3 };

export interface WidgetConfig {
  size: WidgetSize;
  serverId: string;
  /** In the order of selection, which decides the field that a smaller size drops. */
  fields: WidgetField[];
}

/** By widget ID. It outlives a server, so that the widget can say that the server was removed. */
const CONFIGS_RECORD: StoredRecord<Partial<Record<string, WidgetConfig>>> = {
  key: "widgetConfigs",
  version: 1,
  defaultValue: {},
};

interface PendingConfig {
  config: WidgetConfig;
  existingWidgetIds: string[];
}

/** Android assigns a widget's ID only after the user has placed it. */
const PENDING_CONFIG_RECORD: StoredRecord<PendingConfig | null> = {
  key: "pendingWidgetConfig",
  version: 1,
  defaultValue: null,
};

export function resizeConfig(config: WidgetConfig, size: WidgetSize): WidgetConfig {
  return { ...config, size, fields: config.fields.slice(0, MAX_FIELD_COUNTS[size]) };
}

export function findWidgetConfig(widgetId: string): WidgetConfig | undefined {
  return readRecord(CONFIGS_RECORD)[widgetId];
}

export function useWidgetConfig(widgetId = ""): WidgetConfig | undefined {
  return useRecord(CONFIGS_RECORD)[widgetId];
}

export function saveWidgetConfig(widgetId: string, config: WidgetConfig): Promise<void> {
  return updateRecord(CONFIGS_RECORD, (configs) => ({ ...configs, [widgetId]: config }));
}

export function deleteWidgetConfig(widgetId: string): Promise<void> {
  return updateRecord(CONFIGS_RECORD, (configs) => omit(configs, [widgetId]));
}

export function savePendingConfig(config: WidgetConfig, targets: WidgetTarget[]): Promise<void> {
  const existingWidgetIds = targets.map(({ widgetId }) => widgetId);
  return writeRecord(PENDING_CONFIG_RECORD, { config, existingWidgetIds });
}

/** Gives the pending configuration to the first new widget of its size. */
export async function assignPendingConfig(targets: WidgetTarget[]): Promise<void> {
  const pending = readRecord(PENDING_CONFIG_RECORD);
  if (!pending) return;
  const { config, existingWidgetIds } = pending;
  const target = targets.find(
    ({ widgetId, size }) => size === config.size && !existingWidgetIds.includes(widgetId),
  );
  if (!target) return;
  // The launcher's setup screen can have saved newer choices.
  if (!findWidgetConfig(target.widgetId)) await saveWidgetConfig(target.widgetId, config);
  await writeRecord(PENDING_CONFIG_RECORD, null);
}
