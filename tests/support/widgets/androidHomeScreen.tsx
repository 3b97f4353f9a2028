import { act, render, screen } from "@testing-library/react-native";
import { AppRegistry, NativeModules } from "react-native";

const PROVIDER_NAMES = { small: "SmallStatusWidget", large: "LargeStatusWidget" };
const WIDTHS_DP = { small: 160, large: 340 };

const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
const registerComponent = jest.spyOn(AppRegistry, "registerComponent").mockImplementation();
NativeModules.AndroidWidget = {};

function listNodes(node) {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}

/** Android's launcher, in place of the Java side of react-native-android-widget. */
export function createHomeScreen() {
  const widgetInfos = new Map();
  const drawings = new Map();
  const configurationResults = [];
  const pinRequests = [];
  const screenInfo = { screenWidthDp: 390, screenHeightDp: 844 };

  Object.assign(NativeModules.AndroidWidget, {
    getWidgetInfo: async (name) =>
      [...widgetInfos.values()].filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (trees, _name, widgetId) => drawings.set(widgetId, trees),
    requestPinWidget: async (name) => pinRequests.push(name) > 0,
    finishWidgetConfiguration: (_widgetId, result) => configurationResults.push(result),
  });

  /** Creates the widget without notifying the app. */
  function bindWidget(number, size) {
    const widgetName = PROVIDER_NAMES[size];
    widgetInfos.set(number, { widgetId: number, widgetName, width: WIDTHS_DP[size], screenInfo });
  }

  async function sendWidgetAction(widgetAction, widgetInfo) {
    const [, provideTask] = registerHeadlessTask.mock.lastCall;
    await act(() => provideTask()({ ...widgetInfo, widgetAction }));
  }

  return {
    configurationResults,
    pinRequests,
    getWidgetId: (number) => String(number),

    bindWidget,

    setScreenSize(screenWidthDp, screenHeightDp) {
      Object.assign(screenInfo, { screenWidthDp, screenHeightDp });
    },

    async placeWidget(number, size) {
      bindWidget(number, size);
      await sendWidgetAction("WIDGET_ADDED", widgetInfos.get(number));
    },

    async removeWidget(number) {
      const widgetInfo = widgetInfos.get(number);
      widgetInfos.delete(number);
      await sendWidgetAction("WIDGET_DELETED", widgetInfo);
    },

    runPeriodicUpdate: (number) => sendWidgetAction("WIDGET_UPDATE", widgetInfos.get(number)),

    async openConfiguration(number) {
      const ConfigurationRoot = registerComponent.mock.lastCall[1]();
      render(<ConfigurationRoot widgetInfo={widgetInfos.get(number)} />);
      await screen.findByRole("heading", { name: "小组件" });
    },

    readWidget(number, { colorScheme = "light" } = {}) {
      const root = drawings.get(number)[colorScheme];
      const allProps = listNodes(root).map(({ props }) => props);
      return {
        tree: root,
        text: allProps.flatMap(({ text }) => text || []).join(" "),
        fillColors: allProps.flatMap(({ backgroundColor }) => backgroundColor ?? []),
        url: root.props.clickAction === "OPEN_URI" && root.props.clickActionData.uri,
      };
    },
  };
}
