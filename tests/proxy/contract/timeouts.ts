import type { RequestListener } from "node:http";
import net from "node:net";

import { ProxyFixture, waitForAssertion } from "./fixture.ts";
import { sendRawText, sendRequest } from "./httpClient.ts";
import type { StartProxy } from "./proxyUnderTest.ts";
import { startTcpServer, startUpstreamServer } from "./upstreamServer.ts";

const TIMEOUT_MS = 400;

export function defineTimeoutTests(startProxy: StartProxy) {
  const fixture = new ProxyFixture(startProxy, TIMEOUT_MS);

  // Cleartext, because the first handshake of a new JVM can take longer than TIMEOUT_MS.
  async function startCleartextRoute(handleRequest?: RequestListener) {
    const server = fixture.closeAfterTest(await startUpstreamServer(handleRequest));
    const url = await fixture.addRoute({
      host: "127.0.0.1",
      port: server.port,
      trust: { mode: "cleartext" },
    });
    return { server, url };
  }

  test("closes a client that never completes its head, without an upstream connection", async () => {
    const { server, url } = await startCleartextRoute();

    await Promise.all([
      sendRawText(url, ""),
      sendRawText(url, `GET ${new URL(url).pathname} HTTP/1.1\r\n`),
    ]);

    expect(server.sockets).toHaveLength(0);
  });

  test("an upstream that never completes the handshake is a timeout", async () => {
    const server = fixture.closeAfterTest(
      await startTcpServer(net.createServer((socket) => socket.resume())),
    );

    const { headers } = await sendRequest(
      await fixture.addRoute(fixture.createPinnedUpstream(server.port)),
    );

    expect(headers["x-proxy-error"]).toBe("timeout");
  });

  test("a slow response is no timeout", async () => {
    const { url } = await startCleartextRoute((_request, response) => {
      setTimeout(() => response.end("ok"), TIMEOUT_MS * 1.5);
    });

    expect((await sendRequest(url)).body).toBe("ok");
  });

  test("closes an idle upstream connection", async () => {
    const { server, url } = await startCleartextRoute();

    await sendRequest(url);

    expect(server.sockets).toHaveLength(1);
    await waitForAssertion(() => expect(server.countOpenSockets()).toBe(0));
  });
}
