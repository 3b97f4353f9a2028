import type { OutgoingHttpHeaders, RequestListener } from "node:http";

import { type ProxyFixture, waitForAssertion } from "./fixture.ts";
import { sendRequest } from "./httpClient.ts";

const PLAYLIST = "#EXTM3U\n#EXTINF:4,第一集\nmedia.mp4\n";
const RESOURCE_ROUTE = {
  query: "_sid=sid",
  resources: {
    "media.mp4": {
      target: "/webapi/entry.cgi?method=download",
      sizeBytes: 6_000_000_000,
      headers: { "Content-Type": "video/mp4", "transferMode.dlna.org": "Streaming" },
    },
    "index.m3u8": { body: PLAYLIST, headers: { "Content-Type": "application/vnd.apple.mpegurl" } },
    "账单 1+2.txt": { target: "/bill" },
  },
};
const LAN_ROUTE = { ...RESOURCE_ROUTE, scope: "lan" } as const;

function respondWith(status: number, headers: OutgoingHttpHeaders, body = ""): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

export function defineResourceTests(fixture: ProxyFixture) {
  test("requests the resource's target and ignores the client's query", async () => {
    const { nas, url } = await fixture.startRoute(undefined, RESOURCE_ROUTE);

    await sendRequest(`${url}/media.mp4?method=delete`);

    expect(nas.requests).toMatchObject([{ target: "/webapi/entry.cgi?method=download&_sid=sid" }]);
  });

  test("requests a resource without compression", async () => {
    const { nas, url } = await fixture.startRoute(undefined, RESOURCE_ROUTE);

    await sendRequest(`${url}/media.mp4`, { headers: { "Accept-Encoding": "gzip" } });

    expect(nas.requests).toMatchObject([{ headers: { "accept-encoding": "identity" } }]);
  });

  test("matches a percent-encoded name", async () => {
    const { nas, url } = await fixture.startRoute(undefined, RESOURCE_ROUTE);

    await sendRequest(encodeURI(`${url}/账单 1+2.txt`));

    expect(nas.requests).toMatchObject([{ target: "/bill?_sid=sid" }]);
  });

  test.each(["", "webapi/entry.cgi", "media.mp4/other", "constructor", "%zz"])(
    "the unlisted name %j answers 404",
    async (name) => {
      const { nas, url } = await fixture.startRoute(undefined, RESOURCE_ROUTE);

      expect((await sendRequest(`${url}/${name}`)).status).toBe(404);
      expect(nas.sockets).toHaveLength(0);
    },
  );

  test("serves a body resource by itself", async () => {
    const { nas, url } = await fixture.startRoute(undefined, RESOURCE_ROUTE);

    const response = await sendRequest(`${url}/index.m3u8`);

    expect(response).toMatchObject({
      body: PLAYLIST,
      headers: { "content-type": "application/vnd.apple.mpegurl" },
    });
    expect(nas.sockets).toHaveLength(0);
  });

  test("answers HEAD from sizeBytes", async () => {
    const { nas, url } = await fixture.startRoute(undefined, RESOURCE_ROUTE);

    const { headers } = await sendRequest(`${url}/media.mp4`, { method: "HEAD" });

    expect(headers).toMatchObject({ "content-length": "6000000000", "content-type": "video/mp4" });
    expect(nas.sockets).toHaveLength(0);
  });

  test.each(['application/json; charset="UTF-8"', "text/plain", "TEXT/HTML"])(
    "a DSM error of type %s becomes 502, without a connection failure",
    async (contentType) => {
      const respond = respondWith(200, { "Content-Type": contentType }, '{"success":false}');
      const { url } = await fixture.startRoute(respond, RESOURCE_ROUTE);

      const response = await sendRequest(`${url}/media.mp4`);

      expect(response).toMatchObject({
        status: 502,
        headers: { "x-proxy-error": "upstream_error" },
      });
      expect(fixture.failures).toEqual([]);
    },
  );

  test("downloads a JSON file that DSM sends as an octet stream", async () => {
    const respond = respondWith(200, { "Content-Type": "application/octet-stream" }, "{}");
    const { url } = await fixture.startRoute(respond, {
      resources: { "a.json": { target: "/a" } },
    });

    expect(await sendRequest(`${url}/a.json`)).toMatchObject({ status: 200, body: "{}" });
  });

  test("preserves status 416, although its body is HTML", async () => {
    const respond = respondWith(416, {
      "Content-Type": "text/html",
      "Content-Range": "bytes */10",
    });
    const { url } = await fixture.startRoute(respond, RESOURCE_ROUTE);

    const response = await sendRequest(`${url}/media.mp4`, { headers: { Range: "bytes=10-" } });

    expect(response).toMatchObject({ status: 416, headers: { "content-range": "bytes */10" } });
  });
}

export function defineLanTests(fixture: ProxyFixture) {
  test("relays a byte range beyond 32 bits, with the resource's content type", async () => {
    const contentRange = "bytes 5000000000-5000000001/6000000000";
    const upstreamHeaders = {
      "Content-Range": contentRange,
      "Content-Length": 2,
      "Content-Type": "application/octet-stream",
    };
    const { nas, url } = await fixture.startRoute(
      respondWith(206, upstreamHeaders, "ab"),
      LAN_ROUTE,
    );
    const headers = { range: "bytes=5000000000-5000000001" };

    const response = await sendRequest(`${url}/media.mp4`, { headers });

    expect(nas.requests).toMatchObject([{ headers }]);
    expect(response).toMatchObject({
      status: 206,
      headers: {
        "content-range": contentRange,
        "content-length": "2",
        "content-type": "video/mp4",
      },
      body: "ab",
    });
  });

  test("sends only allowlisted response headers", async () => {
    const respond = respondWith(200, {
      "Content-Length": 0,
      "Content-Disposition": "inline",
      Server: "nginx",
    });
    const { url } = await fixture.startRoute(respond, LAN_ROUTE);

    const { headers } = await sendRequest(`${url}/media.mp4`);

    expect(new Set(Object.keys(headers).filter((name) => name !== "date"))).toEqual(
      new Set([
        "cache-control",
        "connection",
        "content-length",
        "content-type",
        "transfermode.dlna.org",
      ]),
    );
  });

  test("forwards no request header but Range", async () => {
    const { nas, url } = await fixture.startRoute(undefined, LAN_ROUTE);

    await sendRequest(`${url}/media.mp4`, { headers: { "X-Original-URL": "/other" } });

    expect(nas.requests[0]?.headers).not.toHaveProperty("x-original-url");
  });

  test.each(["POST", "PUT", "DELETE"])("refuses %s", async (method) => {
    const { nas, url } = await fixture.startRoute(undefined, LAN_ROUTE);

    expect((await sendRequest(`${url}/media.mp4`, { method })).status).toBe(405);
    expect(nas.sockets).toHaveLength(0);
  });

  test("a token is valid on the listener of its own scope only", async () => {
    const loopback = await fixture.startRoute();
    const lan = await fixture.startRoute(undefined, LAN_ROUTE);

    const responses = await Promise.all([
      sendRequest(lan.url.replace(lan.token, loopback.token)),
      sendRequest(`${loopback.url.replace(loopback.token, lan.token)}/media.mp4`),
    ]);

    expect(responses).toMatchObject([{ status: 404 }, { status: 404 }]);
  });

  test("routes that are added concurrently share one listener", async () => {
    const { upstream } = await fixture.startNas();

    const urls = await Promise.all([1, 2, 3].map(() => fixture.addRoute(upstream, LAN_ROUTE)));

    expect(new Set(urls.map((url) => new URL(url).port)).size).toBe(1);
  });

  test("the listener closes with the last lan route", async () => {
    const first = await fixture.startRoute(undefined, LAN_ROUTE);
    const second = await fixture.startRoute(undefined, LAN_ROUTE);

    await fixture.proxy.removeRoute(first.token);
    expect((await sendRequest(`${second.url}/media.mp4`)).status).toBe(200);

    await fixture.proxy.removeRoute(second.token);
    await waitForAssertion(() =>
      expect(sendRequest(second.url)).rejects.toMatchObject({ code: "ECONNREFUSED" }),
    );
  });
}
