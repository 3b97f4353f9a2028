import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderApp } from "../support/app.tsx";
import { setAppState } from "../support/appState.ts";
import { pressButton, pressControl, pressTab } from "../support/interactions.ts";
import { launchFromLink, openLink } from "../support/widgets/deepLinks.ts";
import {
  createWidgetPhone,
  runBackgroundTask,
  skipMinutes,
} from "../support/widgets/widgetPhone.ts";

/** Sets up a large widget with storage and online status, then stays offline for two hours. */
async function createOfflineWidget(options = {}) {
  const phone = await createWidgetPhone(options);
  await renderApp(phone.services);
  await screen.findByText("存储池 1");
  await pressTab("更多");
  await pressButton("小组件");
  await pressControl("checkbox", "下载任务");
  await pressButton(Platform.OS === "ios" ? "保存" : "添加到主屏幕");
  await phone.homeScreen.placeWidget(1, "large");
  await setAppState("background");

  await phone.simulator.stopListening();
  skipMinutes(120);
  await runBackgroundTask();
  return phone;
}

test("offline, the widget shows its cached values with their age", async () => {
  const { homeScreen } = await createOfflineWidget({ isBiometricUnlockEnabled: true });

  expect(homeScreen.readWidget(1).text).toMatch(
    /^书房 NAS 离线 2\.4 TB 可用 4\.8 TB \/ 7\.2 TB [\d-]+ [\d:]+ (2 小时前|超过 2 小时) 打开应用以刷新$/,
  );
});

test("a tap brings the running app to Overview", async () => {
  const { homeScreen } = await createOfflineWidget();

  await setAppState("active");
  await openLink(homeScreen.readWidget(1).url);

  expect(await screen.findByRole("tab", { name: "概览", selected: true })).toBeOnTheScreen();
  expect(screen.getByText("存储池 1")).toBeOnTheScreen();
});

test("a tap starts the app, unlocks it and opens Overview", async () => {
  const { homeScreen, services } = await createOfflineWidget({ isBiometricUnlockEnabled: true });

  await launchFromLink(services, homeScreen.readWidget(1).url);
  await setAppState("active");

  expect(await screen.findByText("无法连接 NAS，暂时只能查看")).toBeOnTheScreen();
  expect(screen.getByText("存储池 1")).toBeOnTheScreen();
});
