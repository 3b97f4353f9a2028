import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { signOut } from "@homebay/mobile/src/api/signOut.ts";
import { removeServer } from "@homebay/mobile/src/features/servers/serverActions.ts";
import { WIDGET_PALETTES } from "@homebay/mobile/src/services/native/home-widgets/palettes.ts";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { connectToSimulator, renderApp, terminateApp } from "../support/app.tsx";
import {
  pressButton,
  pressControl,
  pressTab,
  setSwitch,
  submitSignInForm,
} from "../support/interactions.ts";
import { launchFromLink, openLink } from "../support/widgets/deepLinks.ts";
import {
  createWidgetPhone,
  runBackgroundTask,
  skipMinutes,
} from "../support/widgets/widgetPhone.ts";

const BACKGROUND_SWITCH_LABEL = "免解锁后台刷新";

async function createRefreshedWidget(changes = {}) {
  const phone = await createWidgetPhone({ isBiometricUnlockEnabled: true });
  await phone.addWidget(1, changes);
  await runBackgroundTask();
  return { ...phone, url: phone.homeScreen.readWidget(1).url };
}

async function openWidgetSetup() {
  const phone = await createRefreshedWidget();
  await renderApp(phone.services, "/widgets");
  return phone;
}

describe("Widget Setup", () => {
  test("previews a field as soon as it is checked", async () => {
    await openWidgetSetup();

    await pressControl("checkbox", "下载任务");

    expect(within(screen.getByLabelText("小组件预览")).getByText("项正在下载")).toBeOnTheScreen();
  });

  test("limits a small widget to two fields", async () => {
    await openWidgetSetup();
    await pressControl("checkbox", "下载任务");

    await pressTab("小");

    expect(screen.getByRole("checkbox", { name: "下载任务", checked: false })).toBeDisabled();
  });

  test("refuses a widget without fields", async () => {
    await openWidgetSetup();

    await pressControl("checkbox", "存储空间");
    await pressControl("checkbox", "在线状态");

    expect(screen.getByText("请至少选择一项显示内容")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "保存" })).toBeDisabled();
  });

  test("gives each slot its own server", async () => {
    const { homeScreen, services, simulator } = await createRefreshedWidget();
    await connectToSimulator(simulator, { label: "客厅 NAS" });
    await homeScreen.placeWidget(2, "large");
    await renderApp(services, "/widgets");

    await pressControl("checkbox", "小组件 2");
    await pressControl("radio", "客厅 NAS");
    await pressButton("保存");

    expect(homeScreen.readWidget(1).text).toMatch(/^书房 NAS/);
    expect(homeScreen.readWidget(2).text).toMatch(/^客厅 NAS/);
  });

  test("says that iOS stops refreshing when the app is closed", async () => {
    const { services } = await createWidgetPhone();

    await renderApp(services, "/widgets");

    expect(await screen.findByText(/应用被关闭后，要再次打开才会继续刷新/)).toBeOnTheScreen();
  });

  test("copies the session only after the explanation is accepted", async () => {
    const { services } = await openWidgetSetup();

    await setSwitch(BACKGROUND_SWITCH_LABEL, true);
    expect(await screen.findByText(/全部权限，读取时不需要指纹或面容/)).toBeOnTheScreen();
    expect(services.keystore.secrets.has("widget-0")).toBe(false);

    await pressButton("允许");
    expect(services.keystore.secrets.has("widget-0")).toBe(true);
  });

  test.each([
    ["the switch is turned off", () => setSwitch(BACKGROUND_SWITCH_LABEL, false)],
    ["the last slot is cleared", () => pressButton("清除此小组件的设置")],
  ])("deletes the session copy when %s", async (_cause, causeDeletion) => {
    const { services } = await openWidgetSetup();
    await setSwitch(BACKGROUND_SWITCH_LABEL, true);
    await pressButton("允许");

    await causeDeletion();

    expect(services.keystore.secrets.has("widget-0")).toBe(false);
  });
});

describe("an iOS widget", () => {
  test("receives the open app's snapshot without a keystore session", async () => {
    const { homeScreen, services, addWidget } = await createWidgetPhone();
    await addWidget(1);

    await renderApp(services);

    await waitFor(() => expect(homeScreen.readWidget(1).text).toContain("2.4 TB 可用"));
  });

  test("turns stale while the app is not running", async () => {
    const { homeScreen } = await createRefreshedWidget();
    expect(homeScreen.readWidget(1).fillColors).toContain(WIDGET_PALETTES.light.success);
    await terminateApp();

    skipMinutes(30);

    const { text, fillColors } = homeScreen.readWidget(1);
    expect(text).toMatch(/上次在线 .* 30 分钟前 打开应用以刷新$/);
    expect(fillColors).not.toContain(WIDGET_PALETTES.light.success);
  });

  test("shows two fields when it is small and selects a slot with three", async () => {
    const { homeScreen } = await createRefreshedWidget({ fields: ["storage", "online", "tasks"] });

    await homeScreen.placeWidget(1, "small");

    expect(homeScreen.readWidget(1).text).toMatch(
      /^书房 NAS 在线 2\.4 TB 可用 [\d-]+ [\d:]+ \d 秒前$/,
    );
  });

  test("says that its server was removed", async () => {
    const { homeScreen, server } = await openWidgetSetup();

    await act(() => removeServer(server));

    expect(homeScreen.readWidget(1).text).toBe("此 NAS 已移除 打开应用以设置");
  });
});

describe("a tap", () => {
  test("switches to the widget's server and closes the screens above the tabs", async () => {
    const { services, simulator, url } = await createRefreshedWidget();
    await connectToSimulator(simulator, { label: "客厅 NAS" });
    await renderApp(services, "/more");
    await pressButton("设置");

    await openLink(url);

    expect(await screen.findByRole("tab", { name: "概览", selected: true })).toBeOnTheScreen();
    expect(screen.getByText("书房 NAS")).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  test("without a session shows only the widget's fields", async () => {
    const { services, url } = await createRefreshedWidget();
    services.keystore.isPromptAccepted = false;

    await launchFromLink(services, url);

    expect(await screen.findByText("2.4")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "解锁" })).toBeOnTheScreen();
    expect(screen.queryByText(/CPU|下载|备份|video/)).toBeNull();
  });

  test("is not unlocked by the session copy, and reaches Overview through Sign In", async () => {
    const { services, homeScreen, addWidget } = await createWidgetPhone();
    await addWidget(1);
    await renderApp(services, "/widgets");
    await setSwitch(BACKGROUND_SWITCH_LABEL, true);
    await pressButton("允许");

    await launchFromLink(services, homeScreen.readWidget(1).url);
    await pressButton("登录");
    await submitSignInForm(ADMIN_ACCOUNT);

    expect(await screen.findByRole("tab", { name: "概览", selected: true })).toBeOnTheScreen();
  });

  test("shows the cached values over an open Sign In", async () => {
    const { services, server, url } = await createRefreshedWidget();
    await signOut(server);
    await renderApp(services);
    await screen.findByText("登录 NAS");

    await openLink(url);

    expect(await screen.findByText("2.4")).toBeOnTheScreen();
  });

  test("leaves a signed-out server's screens for the widget's open session", async () => {
    const { services, simulator, url } = await createRefreshedWidget();
    await connectToSimulator(simulator, { label: "客厅 NAS", account: null });
    await renderApp(services);
    await pressButton("编辑 NAS");

    await openLink(url);

    expect(await screen.findByRole("tab", { name: "概览", selected: true })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  test("on a second widget replaces the cached values of the first", async () => {
    const { services, homeScreen, addWidget, url } = await createRefreshedWidget();
    await addWidget(2, { fields: ["tasks"] });
    services.keystore.isPromptAccepted = false;
    await launchFromLink(services, url);

    await openLink(homeScreen.readWidget(2).url);

    expect(await screen.findByText("项正在下载")).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  test("on a widget that is not set up starts the app at Sign In", async () => {
    const { homeScreen, services, addWidget } = await createWidgetPhone();
    await addWidget(1);
    await homeScreen.placeWidget(3, "small");

    await launchFromLink(services, homeScreen.readWidget(3).url);

    expect(await screen.findByText("登录 NAS")).toBeOnTheScreen();
  });

  test("on a widget that is not set up opens its slot in Widget Setup", async () => {
    const { homeScreen, services } = await createRefreshedWidget();
    await homeScreen.placeWidget(3, "small");
    await renderApp(services, "/more");

    await openLink(homeScreen.readWidget(3).url);

    expect(await screen.findByRole("checkbox", { name: "小组件 3" })).toBeChecked();
  });
});
