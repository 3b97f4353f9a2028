import { compact, uniq } from "es-toolkit";
import { createWidget } from "expo-widgets";
import { i18n } from "../../../locales/i18n.ts";
import { WIDGET_SIZES, type WidgetContentReader, type WidgetHost } from "../../widgets.ts";
import { IosWidgetLayout, type IosWidgetPayload } from "./IosWidgetLayout.tsx";
import { WIDGET_PALETTES } from "./palettes.ts";

/** The name and the slots are declared in `plugins/widgetPlugins.ts`. */
const statusWidget = createWidget("StatusWidget", IosWidgetLayout);
const SLOTS = ["slot1", "slot2", "slot3", "slot4"];

/** All widgets share one timeline, so each entry has every slot in both sizes. */
function createPayload(readContent: WidgetContentReader, timeMs: number): IosWidgetPayload {
  const contents = SLOTS.flatMap((slot) =>
    WIDGET_SIZES.map((size) => ({ ...readContent(slot, size, timeMs), slot })),
  );
  return { contents, palettes: WIDGET_PALETTES, ageSuffix: i18n.t("widgets.content.ageSuffix") };
}

/** The later entries turn a widget stale while the app is not running. */
function drawWidgets(readContent: WidgetContentReader): Promise<void> {
  const nowMs = Date.now();
  const { contents } = createPayload(readContent, nowMs);
  const staleTimesMs = uniq(compact(contents.map(({ staleAtMs }) => staleAtMs)));
  statusWidget.updateTimeline(
    [nowMs, ...staleTimesMs.sort((first, second) => first - second)].map((timeMs) => ({
      date: new Date(timeMs),
      props: { version: 1, payload: JSON.stringify(createPayload(readContent, timeMs)) },
    })),
  );
  return Promise.resolve();
}

export const iosWidgetHost: WidgetHost = {
  hasTimeline: true,
  listTargets: () => Promise.resolve(SLOTS.map((widgetId) => ({ widgetId, size: null }))),
  drawWidgets,
  requestPlacement: null,
};
