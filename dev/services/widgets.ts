import type { WidgetServices } from "@homebay/mobile/src/services/widgets.ts";
import { asyncNoop } from "es-toolkit";

const SLOTS = [1, 2, 3, 4].map((number) => ({ widgetId: `slot${number}`, size: null }));

/** Slots as on iOS, with no home screen to draw on. Open `/widget?widgetId=slot1` in place of a tap. */
export const browserWidgetServices: WidgetServices = {
  widgetHost: {
    hasTimeline: true,
    listTargets: () => Promise.resolve(SLOTS),
    drawWidgets: asyncNoop,
    requestPlacement: null,
  },
  setWidgetTaskScheduled: asyncNoop,
};
