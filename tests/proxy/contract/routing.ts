import type { ProxyFixture } from "./fixture.ts";
import { sendRawText, sendRequest } from "./httpClient.ts";
import { startUpstreamServer } from "./upstreamServer.ts";

export function defineRoutingTests(fixture: ProxyFixture) {
  test("the base URL is the loopback address and the token", async () => {
    const { url } = await fixture.startRoute(undefined, { token: "b".repeat(32) });

    expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/b{32}$/);
  });

  test("forwards to a cleartext upstream", async () => {
    const { port } = fixture.closeAfterTest(await startUpstreamServer());
    const url = await fixture.addRoute({ host: "127.0.0.1", port, trust: { mode: "cleartext" } });

    expect((await sendRequest(url)).body).toBe("ok");
  });

  test.each([
    ["an unknown token", 404, "GET /0123456789abcdef/ HTTP/1.1"],
    ["a token with a suffix", 404, "GET /TOKEN0/ HTTP/1.1"],
    ["no token", 404, "GET / HTTP/1.1"],
    ["a chunked body", 411, "POST /TOKEN/ HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n0"],
    ["one oversized header", 431, `GET /TOKEN/ HTTP/1.1\r\nA: ${"a".repeat(33_000)}`],
    [
      "an oversized sum of headers",
      431,
      `GET /TOKEN/ HTTP/1.1${`\r\nA: ${"a".repeat(999)}`.repeat(34)}`,
    ],
    ["a malformed request line", 400, "GET /TOKEN/ a b"],
    ["a header without a colon", 400, "GET /TOKEN/ HTTP/1.1\r\nAccept"],
    ["a bare CR in a header", 400, "GET /TOKEN/ HTTP/1.1\r\nA: a\rB: b"],
    ["a negative length", 400, "POST /TOKEN/ HTTP/1.1\r\nContent-Length: -1"],
    ["a length beyond 64 bits", 400, `POST /TOKEN/ HTTP/1.1\r\nContent-Length: ${"9".repeat(21)}`],
    ["two lengths", 400, "POST /TOKEN/ HTTP/1.1\r\nContent-Length: 1\r\nContent-Length: 2"],
    ["binary data", 400, "\u0016\u0003\u0001\u0000\u00ff"],
  ])(
    "answers a request with %s with %i, without an upstream connection",
    async (_name, status, head) => {
      const { nas, url, token } = await fixture.startRoute();

      const reply = await sendRawText(url, `${head.replace("TOKEN", token)}\r\n\r\n`);

      expect(reply).toContain(`HTTP/1.1 ${status} `);
      expect(nas.sockets).toHaveLength(0);
    },
  );

  test("a removed route answers 404", async () => {
    const { url, token } = await fixture.startRoute();

    await fixture.proxy.removeRoute(token);

    expect((await sendRequest(url)).status).toBe(404);
  });

  test("a replaced route keeps its URL and uses the new values", async () => {
    const { nas, url, token } = await fixture.startRoute(undefined, { query: "_sid=old" });

    await fixture.addRoute(nas.upstream, { token, query: "_sid=new" });
    await sendRequest(url);

    expect(nas.requests).toMatchObject([{ target: "/?_sid=new" }]);
  });

  test.each([
    ["scope lan without resources", { scope: "lan" as const }],
    ["a line break in a header", { headers: { Cookie: "id=1\r\nA: b" } }],
    ["a space in the query", { query: "name=a b" }],
    ["an unencoded target", { resources: { file: { target: "/照片.jpg" } } }],
  ])("setRoute rejects %s", async (_name, overrides) => {
    await expect(fixture.startRoute(undefined, overrides)).rejects.toMatchObject({
      code: "invalid_route",
    });
  });

  test("restartListeners keeps a live listener and its routes", async () => {
    const { url } = await fixture.startRoute();

    expect(await fixture.proxy.restartListeners()).toEqual({ isPortRetained: true });
    expect((await sendRequest(url)).status).toBe(200);
  });
}
