import { once } from "node:events";
import { createServer } from "node:net";
import { endSessionForPowerOff } from "@homebay/mobile/src/api/sessionLifecycle.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { act, screen, waitFor } from "@testing-library/react-native";
import { launchApp } from "../support/app.tsx";
import { setAppState } from "../support/appState.ts";
import { advanceAppClock, installAppClock } from "../support/appClock.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { pressTab } from "../support/interactions.ts";
import { emitNetworkChange } from "../support/mocks/expoNetwork.ts";
import { findRequests } from "../support/simulator.ts";

const OFFLINE_BANNER = "无法连接 NAS，暂时只能查看";
const UTILIZATION_API = "SYNO.Core.System.Utilization";

async function launchOverview() {
  installAppClock();
  const app = await launchApp();
  for (const text of ["12%", "43°C", "静音", "存储池 1", "暂无下载任务", "照片备份"])
    await screen.findByText(text);
  app.simulator.requests.length = 0;
  return app;
}

async function launchOffline() {
  const app = await launchOverview();
  await app.simulator.stopListening();
  await advanceAppClock(5_000);
  await screen.findByText(OFFLINE_BANNER);
  return app;
}

describe("polling", () => {
  test("repeats after 5 seconds", async () => {
    const { simulator } = await launchOverview();

    await advanceAppClock(5_000);

    await waitFor(() => expect(findRequests(simulator, UTILIZATION_API)).toHaveLength(1));
  });

  test.each([
    ["on another tab", () => pressTab("更多")],
    ["in the background", () => setAppState("background")],
  ])("stops %s", async (_, leaveOverview) => {
    const { simulator } = await launchOverview();
    await leaveOverview();

    await advanceAppClock(10_000);

    expect(findRequests(simulator, UTILIZATION_API)).toEqual([]);
  });
});

describe("an unreachable NAS", () => {
  test("keeps the last snapshot, with its time", async () => {
    await launchOffline();

    expect(screen.getByText("12%")).toBeOnTheScreen();
    expect(screen.getByText(/^数据截至/)).toBeOnTheScreen();
  });

  test("dates the snapshot as yesterday after a night in the background", async () => {
    await launchOffline();
    await setAppState("background");

    jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
    await setAppState("active");

    expect(await screen.findByText(/^数据截至 昨天/)).toBeOnTheScreen();
  });

  test("is probed after 5, 10, 30 and then every 60 seconds", async () => {
    const { services } = await launchOffline();
    await advanceAppClock(0);
    const probeTimesMs = [Date.now()];
    services.nasProxy.addFailureListener(() => probeTimesMs.push(Date.now()));

    for (let stepIndex = 0; stepIndex < 40 && probeTimesMs.length < 6; stepIndex += 1)
      await advanceAppClock(5_000);

    const intervalsSec = probeTimesMs
      .slice(1)
      .map((timeMs, index) => Math.floor((timeMs - probeTimesMs[index]) / 5_000) * 5);
    expect(intervalsSec).toEqual([5, 10, 30, 60, 60]);
  });

  test("is offline behind a tunnel that accepts each connection and closes it", async () => {
    const { simulator } = await launchOverview();
    await simulator.stopListening();
    const tunnel = createServer((socket) => socket.resume().end());
    await once(tunnel.listen(simulator.port, simulator.host), "listening");
    registerCleanup(() => tunnel.close());

    await advanceAppClock(5_000);

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test("is probed at once when the network changes", async () => {
    const { simulator } = await launchOffline();
    await simulator.startListening();

    await act(async () => emitNetworkChange());

    expect(await screen.findByText("在线", {}, { timeout: 3_000 })).toBeOnTheScreen();
  });
});

test("a NAS that still answers just after a reboot request is not reported as back", async () => {
  const { server, simulator } = await launchOverview();
  await act(() => endSessionForPowerOff(server.id, "rebooted"));

  await advanceAppClock(5_000);

  await waitFor(() => expect(findRequests(simulator, "SYNO.API.Info")).toHaveLength(1));
  await advanceAppClock(0);
  expect(screen.getByText(/正在重新启动/)).toBeOnTheScreen();
});

test("a reboot that ends while the app is in the background is reported on return", async () => {
  const { server } = await launchOverview();
  await act(() => endSessionForPowerOff(server.id, "rebooted"));
  await setAppState("background");

  jest.setSystemTime(Date.now() + 5 * 60_000);
  await setAppState("active");

  expect(await screen.findByText(/已恢复在线/, {}, { timeout: 3_000 })).toBeOnTheScreen();
});

describe("a return to the foreground", () => {
  test("sends no request until the listeners have restarted", async () => {
    const { simulator, services } = await launchOverview();
    services.nasProxy.restartListeners = () => new Promise(() => {});
    await setAppState("background");

    await setAppState("active");
    await pressTab("文件");
    await advanceAppClock(5_000);

    expect(simulator.requests).toEqual([]);
  });

  test("continues with a new token when the port was lost", async () => {
    const { simulator, services, server } = await launchOverview();
    const { route } = findSession(server.id);
    const oldBaseUrl = await route.getBaseUrl();
    await setAppState("background");
    await services.nasProxy.removeRoute(oldBaseUrl.split("/").at(-1));
    services.nasProxy.restartListeners = async () => ({ isPortRetained: false });

    await setAppState("active");
    await advanceAppClock(5_000);

    await waitFor(() => expect(findRequests(simulator, UTILIZATION_API)).not.toEqual([]));
    expect(await route.getBaseUrl()).not.toBe(oldBaseUrl);
  });
});
