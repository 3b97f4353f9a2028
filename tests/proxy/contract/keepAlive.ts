import type { RequestListener, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { type ProxyFixture, waitForAssertion } from "./fixture.ts";
import { sendRequest, startRequest, waitForResponse } from "./httpClient.ts";

/** Answers the first request of each connection, and closes the connection on the second. */
function createSingleUseHandler(): RequestListener {
  const usedSockets = new Set();
  return ({ socket }, response) => {
    if (usedSockets.has(socket)) socket.destroy();
    else response.end("ok");
    usedSockets.add(socket);
  };
}

export function defineKeepAliveTests(fixture: ProxyFixture) {
  test.each([
    ["GET", 200, { "Content-Length": 2 }],
    ["GET", 200, { "Transfer-Encoding": "chunked" }],
    ["GET", 204, {}],
    ["HEAD", 200, { "Content-Length": 2 }],
    ["POST", 200, { "Content-Length": 2 }],
  ])(
    "reuses the upstream connection after %s with status %i and %j",
    async (method, status, headers) => {
      const { nas, url } = await fixture.startRoute((request, response) => {
        request.once("end", () => response.writeHead(status, headers).end("ok"));
      });
      const body = method === "POST" ? "a=1" : undefined;

      for (let count = 0; count < 3; count += 1) {
        expect((await sendRequest(url, { method, body })).status).toBe(status);
      }

      expect(nas.sockets).toHaveLength(1);
    },
  );

  test("routes to one upstream share its connections", async () => {
    const { nas, url, token } = await fixture.startRoute();
    await sendRequest(url);
    await fixture.proxy.removeRoute(token);

    await sendRequest(await fixture.addRoute(nas.upstream));

    expect(nas.requests).toHaveLength(2);
    expect(nas.sockets).toHaveLength(1);
  });

  test("keeps at most six idle connections", async () => {
    const responses: ServerResponse[] = [];
    const { nas, url } = await fixture.startRoute((_request, response) => {
      if (responses.push(response) === 9) responses.forEach((pending) => pending.end("ok"));
    });

    await Promise.all(Array.from({ length: 9 }, () => sendRequest(url)));

    await waitForAssertion(() => expect(nas.countOpenSockets()).toBe(6));
  });

  test("does not reuse a connection whose upload was refused early", async () => {
    const { nas, url } = await fixture.startRoute((_request, response) => response.end("refused"));
    const upload = startRequest(url, { method: "POST", headers: { "Content-Length": 1_000_000 } });
    upload.write("a");
    await text(await waitForResponse(upload));

    await sendRequest(url);

    expect(nas.sockets).toHaveLength(2);
  });

  test("sends a POST on a new connection after the upstream closed the idle one", async () => {
    const { nas, url } = await fixture.startRoute();
    await sendRequest(url);
    nas.tlsSockets.forEach((socket) => socket.end());
    // A whole exchange with another NAS gives the closure time to arrive.
    await sendRequest((await fixture.startRoute()).url);

    expect((await sendRequest(url, { body: "a=1" })).status).toBe(200);
    expect(nas.requests).toHaveLength(2);
  });

  test("replays a GET when the upstream closes the reused connection", async () => {
    const { url } = await fixture.startRoute(createSingleUseHandler());
    await sendRequest(url);

    expect((await sendRequest(url)).body).toBe("ok");
    expect(fixture.failures).toEqual([]);
  });

  test("never replays a POST when the upstream closes the reused connection", async () => {
    const { nas, url } = await fixture.startRoute(createSingleUseHandler());
    await sendRequest(url);

    const { headers } = await sendRequest(url, { body: "method=delete" });

    expect(headers["x-proxy-error"]).toBe("connection_lost");
    expect(nas.requests).toMatchObject([{ method: "GET" }, { method: "POST" }]);
  });
}
