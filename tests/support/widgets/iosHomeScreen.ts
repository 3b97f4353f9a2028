import { formatDuration } from "@homebay/mobile/src/lib/format.ts";
import { evaluateLayout } from "./iosWidgetRuntime.ts";

const FAMILIES = { small: "systemSmall", large: "systemMedium" };

/** What the app shares with the extension. */
const appGroup = { layoutSource: "", timeline: [] };

globalThis.expo.modules.ExpoWidgets = {
  Widget: class {
    constructor(_name, layoutSource) {
      appGroup.layoutSource = layoutSource;
    }

    updateTimeline(entries) {
      appGroup.timeline = entries;
    }
  },
};

function listNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

/** SwiftUI shows a relative date as the time since then. */
function getNodeText({ text, date }, nowMs) {
  return date === undefined ? text : formatDuration((nowMs - date) / 1000);
}

/** WidgetKit, in place of the Swift side of expo-widgets. Widget N selects slot N. */
export function createHomeScreen() {
  const sizes = new Map();
  appGroup.timeline = [];

  return {
    getWidgetId: (number) => `slot${number}`,
    placeWidget: async (number, size) => void sizes.set(number, size),

    readWidget(number, { colorScheme = "light" } = {}) {
      const nowMs = Date.now();
      const entry = appGroup.timeline.findLast(({ timestamp }) => timestamp <= nowMs);
      const root = evaluateLayout(appGroup.layoutSource, entry?.props ?? {}, {
        colorScheme,
        configuration: { slot: `slot${number}` },
        widgetFamily: FAMILIES[sizes.get(number)],
        widgetRenderingMode: "fullColor",
      });
      const nodes = listNodes(root);
      return {
        tree: root,
        text: nodes
          .flatMap(({ props }) => getNodeText(props, nowMs) || [])
          .join(" ")
          .replace(" 前", "前"),
        fillColors: nodes
          .filter(({ type }) => type !== "TextView")
          .flatMap(({ props }) => props.modifiers ?? [])
          .flatMap(({ style }) => style?.color ?? []),
        url: root.props.modifiers.find(({ $type }) => $type === "widgetURL")?.url,
      };
    },
  };
}
