import net from "node:net";
import { text } from "node:stream/consumers";

import { startOpenDownload } from "../proxy/contract/cancellation.ts";
import { ProxyFixture, waitForAssertion } from "../proxy/contract/fixture.ts";
import { sendRequest } from "../proxy/contract/httpClient.ts";
import type { StartProxy } from "../proxy/contract/proxyUnderTest.ts";
import { startTcpServer } from "../proxy/contract/upstreamServer.ts";
import type { NativeProxy } from "./harness/harnessProcess.ts";

const LAN_ROUTE = { scope: "lan", resources: { "media.mp4": { target: "/media" } } } as const;

/** Recovery from a suspension, which only the phone's implementations need. */
export function defineListenerRestartTests(startProxy: StartProxy<NativeProxy>) {
  const fixture = new ProxyFixture(startProxy);

  /** Binds the port of `url` as another app would, with a server that answers like the proxy. */
  function occupyPort(url: string) {
    return waitForAssertion(async () => {
      const server = net.createServer((socket) => {
        socket.once("data", () => socket.end("HTTP/1.1 404 Not Found\r\n\r\n"));
      });
      fixture.closeAfterTest(await startTcpServer(server, Number(new URL(url).port)));
    });
  }

  test("dead listeners return on their ports, with their routes", async () => {
    const loopback = await fixture.startRoute();
    const lan = await fixture.startRoute(undefined, LAN_ROUTE);
    await sendRequest(loopback.url);
    await fixture.proxy.invalidateListeners();
    await waitForAssertion(() =>
      expect(sendRequest(lan.url)).rejects.toMatchObject({ code: "ECONNREFUSED" }),
    );

    expect(await fixture.proxy.restartListeners()).toEqual({ isPortRetained: true });

    expect((await sendRequest(loopback.url)).body).toBe("ok");
    expect((await sendRequest(`${lan.url}/media.mp4`)).body).toBe("ok");
  });

  test("restarting a dead listener leaves a download running", async () => {
    const { url, response, upstreamResponse } = await startOpenDownload(fixture);
    await fixture.proxy.invalidateListeners();
    await waitForAssertion(() =>
      expect(sendRequest(new URL(url).origin)).rejects.toMatchObject({ code: "ECONNREFUSED" }),
    );

    await fixture.proxy.restartListeners();
    upstreamResponse.end("second");

    expect(await text(response)).toBe("first second");
  });

  test("a lost loopback port drops every route", async () => {
    const previous = await fixture.startRoute();
    await fixture.proxy.invalidateListeners();
    await occupyPort(previous.url);

    expect(await fixture.proxy.restartListeners()).toEqual({ isPortRetained: false });

    const { url, token } = await fixture.startRoute();
    expect((await sendRequest(url)).status).toBe(200);
    expect((await sendRequest(url.replace(token, previous.token))).status).toBe(404);
  });

  test("a lost Wi-Fi port keeps the loopback routes", async () => {
    const loopback = await fixture.startRoute();
    const lan = await fixture.startRoute(undefined, LAN_ROUTE);
    await fixture.proxy.invalidateListeners();
    await occupyPort(lan.url);

    expect(await fixture.proxy.restartListeners()).toEqual({ isPortRetained: true });

    expect((await sendRequest(loopback.url)).status).toBe(200);
  });
}
