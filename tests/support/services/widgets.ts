import { asyncNoop } from "es-toolkit";

/** An empty home screen. Widget tests hand in the native services; see `../widgets/`. */
export function createTestWidgetServices() {
  return {
    widgetHost: {
      hasTimeline: true,
      listTargets: async () => [],
      drawWidgets: asyncNoop,
      requestPlacement: async () => false,
    },
    setWidgetTaskScheduled: asyncNoop,
  };
}
