import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { findServer } from "@homebay/mobile/src/stores/servers.ts";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  connectToSimulator,
  createPhone,
  dumpAppStorage,
  launchApp,
  renderApp,
} from "../support/app.tsx";
import {
  fillField,
  pressButton,
  pressControl,
  setSwitch,
  submitSignInForm,
} from "../support/interactions.ts";
import { startTestSimulator } from "../support/simulator.ts";

async function submitNewServer(simulator, { useHttps }) {
  await renderApp(await createPhone());
  await pressButton("添加 NAS");
  await setSwitch("HTTPS", useHttps);
  await fillField("地址", `${simulator.host}：${simulator.port}`);
  await pressButton("连接");
}

async function openServerForm(options) {
  const app = await launchApp(options);
  await screen.findByText("存储池 1");
  await act(async () => router.push(`/servers/${app.server.id}`));
  return app;
}

describe("adding a server", () => {
  test("HTTPS against an HTTP port names the mismatch and sends no request", async () => {
    const simulator = await startTestSimulator({ useHttps: false });

    await submitNewServer(simulator, { useHttps: true });

    expect(await screen.findByText(/此端口未使用 HTTPS/)).toBeOnTheScreen();
    expect(simulator.requests).toEqual([]);
  });

  test("HTTP against an HTTPS port points to the switch", async () => {
    await submitNewServer(await startTestSimulator(), { useHttps: false });

    expect(await screen.findByText(/请核对地址、端口和 HTTPS 开关/)).toBeOnTheScreen();
  });

  test("an HTTP server keeps its warning after signing in", async () => {
    await submitNewServer(await startTestSimulator({ useHttps: false }), { useHttps: false });

    await submitSignInForm(ADMIN_ACCOUNT);

    await screen.findByText("在线");
    expect(screen.getByText("当前使用 HTTP，连接未加密")).toBeOnTheScreen();
  });

  test("declining the certificate stores nothing", async () => {
    const simulator = await startTestSimulator();
    await submitNewServer(simulator, { useHttps: true });

    await pressButton("取消");

    expect(await dumpAppStorage()).not.toContain(simulator.host);
  });
});

test("after switching server, nothing of the previous one shows", async () => {
  const first = await startTestSimulator({
    hyperBackup: { tasks: [{ name: "书房备份", lastResult: "done" }] },
  });
  const second = await startTestSimulator({
    hyperBackup: { tasks: [{ name: "老家备份", lastResult: "done" }] },
  });
  const services = await createPhone();
  await connectToSimulator(first, { label: "书房" });
  await connectToSimulator(second, { label: "老家" });
  await renderApp(services);
  await screen.findByText("老家备份");

  await pressButton(/切换 NAS/);
  await pressControl("radio", "书房");

  expect(screen.queryByText("老家备份", { includeHiddenElements: true })).toBeNull();
  expect(await screen.findByText("书房备份")).toBeOnTheScreen();
});

test("a changed port asks for trust again and never receives the old sid", async () => {
  const otherNas = await startTestSimulator();
  await openServerForm();

  await fillField("端口", String(otherNas.port));
  await pressButton("保存");
  await pressButton("信任此证书");

  await screen.findByLabelText("密码");
  expect(JSON.stringify(otherNas.requests)).not.toMatch(/_sid|cookie/);
});

test("a changed certificate that the system trusts is not pinned, so its renewals pass", async () => {
  const { server, services, simulator } = await launchApp({ account: null });
  const sha256 = await simulator.replaceCertificate();
  services.nasProxy.probeCertificate = async () => ({ sha256, isSystemTrusted: true });
  await submitSignInForm(ADMIN_ACCOUNT);

  await pressButton("信任新证书");

  await screen.findByLabelText("密码");
  expect(findServer(server.id).pinnedCertSha256).toBeNull();
});

test("removing a server removes everything stored for it", async () => {
  const { server, services } = await openServerForm({ isBiometricUnlockEnabled: true });

  await pressButton("移除此 NAS");
  await pressButton("移除");

  await screen.findByText("不保存密码");
  expect(await dumpAppStorage()).not.toContain(server.id);
  expect(services.keystore.secrets.size).toBe(0);
});

test("removing an inactive server from Settings leaves only Overview open", async () => {
  const services = await createPhone();
  await connectToSimulator(await startTestSimulator(), { label: "老家", account: null });
  await connectToSimulator(await startTestSimulator());
  await renderApp(services, "/settings");
  await pressButton("老家");

  await pressButton("移除此 NAS");
  await pressButton("移除");

  await screen.findByText("在线");
  expect(router.canDismiss()).toBe(false);
});

test("an unknown link opens Overview", async () => {
  await launchApp({ location: "/unknown" });

  expect(await screen.findByText("在线")).toBeOnTheScreen();
});

describe("a changed label", () => {
  test("is not lost by leaving the form without a question", async () => {
    await openServerForm();
    await fillField("名称", "客厅");

    await pressButton("返回");
    await pressButton("取消");

    expect(screen.getByLabelText("名称")).toHaveDisplayValue("客厅");
  });

  test("is saved without ending the session", async () => {
    await openServerForm();
    await fillField("名称", "客厅");

    await pressButton("保存");

    expect(await screen.findByText("客厅")).toBeOnTheScreen();
    expect(screen.getByText("在线")).toBeOnTheScreen();
  });
});
