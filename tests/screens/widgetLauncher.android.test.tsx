import { savePendingConfig } from "@homebay/mobile/src/features/widgets/widgetConfigs.ts";
import { WIDGET_PALETTES } from "@homebay/mobile/src/services/native/home-widgets/palettes.ts";
import { screen } from "@testing-library/react-native";
import { renderApp, terminateApp } from "../support/app.tsx";
import { pressButton, pressControl, pressTab } from "../support/interactions.ts";
import { createWidgetPhone, runBackgroundTask } from "../support/widgets/widgetPhone.ts";

function createRefreshablePhone() {
  return createWidgetPhone({ isBiometricUnlockEnabled: true });
}

test("Widget Setup asks the launcher for a widget of the chosen size", async () => {
  const { homeScreen, services } = await createWidgetPhone();
  await renderApp(services, "/widgets");

  await pressTab("小");
  await pressButton("添加到主屏幕");

  expect(homeScreen.pinRequests).toEqual(["SmallStatusWidget"]);
});

test("the choices for a new widget skip an older widget that was never set up", async () => {
  const { homeScreen, services } = await createWidgetPhone();
  await homeScreen.placeWidget(1, "large");
  await renderApp(services, "/widgets");
  await pressControl("checkbox", "新建");
  await pressButton("添加到主屏幕");

  await homeScreen.runPeriodicUpdate(1);
  await homeScreen.placeWidget(2, "large");

  expect(homeScreen.readWidget(1).text).toBe("小组件尚未设置 打开应用以设置");
  expect(homeScreen.readWidget(2).text).toMatch(/^书房 NAS/);
});

test("the launcher's setup screen configures a widget while the app is closed", async () => {
  const { homeScreen } = await createWidgetPhone();
  await homeScreen.placeWidget(1, "small");
  await terminateApp();

  await homeScreen.openConfiguration(1);
  await pressButton("保存");

  expect(homeScreen.readWidget(1).text).toBe("书房 NAS 打开应用以刷新");
  expect(homeScreen.configurationResults).toEqual(["ok"]);
});

test("the launcher's setup screen overrides the choices of a cancelled request", async () => {
  const { homeScreen, server } = await createRefreshablePhone();
  await savePendingConfig({ size: "small", serverId: server.id, fields: ["tasks"] }, []);
  homeScreen.bindWidget(1, "small");

  await homeScreen.openConfiguration(1);
  await pressButton("保存");
  await runBackgroundTask();

  expect(homeScreen.readWidget(1).text).toContain("2.4 TB 可用");
});

test.each([
  { device: "phone", widthDp: 844, heightDp: 390, isRedrawn: false },
  { device: "tablet", widthDp: 1280, heightDp: 800, isRedrawn: true },
])("only a tablet draws in landscape: $device", async ({ widthDp, heightDp, isRedrawn }) => {
  const { homeScreen, addWidget } = await createWidgetPhone({ account: null });
  await addWidget(1);
  const { tree } = homeScreen.readWidget(1);
  homeScreen.setScreenSize(widthDp, heightDp);

  await runBackgroundTask();

  expect(homeScreen.readWidget(1).tree !== tree).toBe(isRedrawn);
});

test("reconfiguring one widget leaves the other unchanged", async () => {
  const { homeScreen, addWidget } = await createRefreshablePhone();
  await addWidget(1, { fields: ["storage"] });
  await addWidget(2, { fields: ["storage"] });

  await homeScreen.openConfiguration(2);
  await pressControl("checkbox", "下载任务");
  await pressButton("保存");

  expect(homeScreen.readWidget(1).text).not.toContain("项正在下载");
  expect(homeScreen.readWidget(2).text).toContain("项正在下载");
});

test("a placed widget offers no other size", async () => {
  const { homeScreen, services } = await createWidgetPhone();
  await homeScreen.placeWidget(1, "small");

  await renderApp(services, "/widgets");

  expect(await screen.findByText("显示内容（最多 2 项）")).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "大" })).toBeNull();
});

test.each(["light", "dark"])("the %s meter lights two thirds of its segments", async (theme) => {
  const { homeScreen, addWidget } = await createRefreshablePhone();
  await addWidget(1);

  await runBackgroundTask();

  const { fillColors } = homeScreen.readWidget(1, { colorScheme: theme });
  const palette = WIDGET_PALETTES[theme];
  expect(fillColors).toEqual([
    palette.surface,
    ...Array(35).fill(palette["accent-graphic"]),
    ...Array(17).fill(palette.inset),
  ]);
});
