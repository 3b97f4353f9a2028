import { createBrowserProxy } from "@homebay/dev/proxy/browserProxy.ts";
import { CALL_PATH, FAILURES_PATH } from "@homebay/dev/proxy/controlProtocol.ts";
import { startProxyControlServer } from "@homebay/dev/proxy/index.ts";
import { once } from "node:events";

import { sendRequest, startRequest, waitForResponse } from "./contract/httpClient.ts";
import { startUpstreamServer } from "./contract/upstreamServer.ts";

const PREVIEW_HEADERS = { origin: "http://localhost:8081" };
const OTHER_SITE_HEADERS = { origin: "https://example.com" };
const TOKEN = "a".repeat(32);

let controlServer: Awaited<ReturnType<typeof startProxyControlServer>>;
let upstreamServer: Awaited<ReturnType<typeof startUpstreamServer>>;

beforeEach(async () => {
  controlServer = await startProxyControlServer({
    port: 0,
    allowedOrigins: [PREVIEW_HEADERS.origin],
  });
  upstreamServer = await startUpstreamServer();
  // A browser adds the Origin header by itself.
  const nodeFetch = fetch;
  jest
    .spyOn(globalThis, "fetch")
    .mockImplementation((url, options) => nodeFetch(url, { ...options, headers: PREVIEW_HEADERS }));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([controlServer.close(), upstreamServer.close()]);
});

function addRoute() {
  return createBrowserProxy(controlServer.url).setRoute({
    token: TOKEN,
    scope: "loopback",
    upstream: { host: "127.0.0.1", port: upstreamServer.port, trust: { mode: "cleartext" } },
    headers: {},
  });
}

test("the preview may read a proxied response and its headers", async () => {
  const response = await sendRequest(await addRoute(), { headers: PREVIEW_HEADERS });

  expect(response).toMatchObject({
    body: "ok",
    headers: {
      "access-control-allow-origin": PREVIEW_HEADERS.origin,
      "access-control-expose-headers": "*",
    },
  });
});

test("the proxy answers a preflight request by itself", async () => {
  const headers = { ...PREVIEW_HEADERS, "access-control-request-headers": "content-type" };

  const response = await sendRequest(await addRoute(), { method: "OPTIONS", headers });

  expect(response.headers["access-control-allow-headers"]).toBe("content-type");
  expect(upstreamServer.requests).toEqual([]);
});

test("another site may not read a proxied response", async () => {
  const { headers } = await sendRequest(await addRoute(), { headers: OTHER_SITE_HEADERS });

  expect(headers).not.toHaveProperty("access-control-allow-origin");
});

test("another site's call is refused and has no effect", async () => {
  const url = await addRoute();
  const body = JSON.stringify({ method: "removeRoute", token: TOKEN });

  const response = await sendRequest(controlServer.url + CALL_PATH, {
    body,
    headers: OTHER_SITE_HEADERS,
  });

  expect(response.status).toBe(403);
  expect((await sendRequest(url)).status).toBe(200);
});

test("a rejection keeps its code", async () => {
  const probe = createBrowserProxy(controlServer.url).probeCertificate(
    "127.0.0.1",
    upstreamServer.port,
  );

  await expect(probe).rejects.toMatchObject({ code: "tls_failed" });
});

test("a route's failure is sent as a server-sent event", async () => {
  const events = await waitForResponse(
    startRequest(controlServer.url + FAILURES_PATH, { headers: PREVIEW_HEADERS }).end(),
  );
  await upstreamServer.close();

  await sendRequest(await addRoute());

  expect(String(await once(events, "data"))).toBe(
    `data: {"token":"${TOKEN}","code":"unreachable"}\n\n`,
  );
});
