import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";
import type { WidgetContentReader, WidgetHost, WidgetSize } from "../../widgets.ts";
import { AndroidWidgetLayout } from "./AndroidWidgetLayout.tsx";
import { WIDGET_PALETTES } from "./palettes.ts";

/** Declared in `plugins/widgetPlugins.ts`. */
const PROVIDER_NAMES = { small: "SmallStatusWidget", large: "LargeStatusWidget" };
const MIN_TABLET_SIDE_DP = 600;

export function toWidgetTarget(info: WidgetInfo): { widgetId: string; size: WidgetSize } {
  const size = info.widgetName === PROVIDER_NAMES.small ? "small" : "large";
  return { widgetId: String(info.widgetId), size };
}

async function listWidgetInfos(): Promise<WidgetInfo[]> {
  return (await Promise.all(Object.values(PROVIDER_NAMES).map(getWidgetInfo))).flat();
}

function renderWidget(info: WidgetInfo, readContent: WidgetContentReader): WidgetRepresentation {
  const { widgetId, size } = toWidgetTarget(info);
  const props = { content: readContent(widgetId, size, Date.now()), widthDp: info.width };
  return {
    light: <AndroidWidgetLayout {...props} palette={WIDGET_PALETTES.light} />,
    dark: <AndroidWidgetLayout {...props} palette={WIDGET_PALETTES.dark} />,
  };
}

/** The library draws for the current orientation, but a phone's home screen stays in portrait. */
function isRotatedPhone({ screenWidthDp, screenHeightDp }: WidgetInfo["screenInfo"]): boolean {
  return screenHeightDp < Math.min(screenWidthDp, MIN_TABLET_SIDE_DP);
}

/** `requestWidgetUpdate` resolves before it draws, which could end a headless task too early. */
async function drawWidgets(readContent: WidgetContentReader): Promise<void> {
  for (const { widgetName, widgetId, screenInfo } of await listWidgetInfos()) {
    if (isRotatedPhone(screenInfo)) continue;
    await requestWidgetUpdateById({
      widgetName,
      widgetId,
      renderWidget: (info) => renderWidget(info, readContent),
    });
  }
}

export const androidWidgetHost: WidgetHost = {
  // A widget is a bitmap, and many phones stop the background work that would redraw it.
  hasTimeline: false,
  listTargets: async () => (await listWidgetInfos()).map(toWidgetTarget),
  drawWidgets,
  requestPlacement: (size) => requestPinWidget({ widgetName: PROVIDER_NAMES[size] }),
};
