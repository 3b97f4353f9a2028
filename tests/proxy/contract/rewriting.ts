import type { ProxyFixture } from "./fixture.ts";
import { sendRequest } from "./httpClient.ts";

export function defineRewritingTests(fixture: ProxyFixture) {
  test.each([
    ["", "/?_sid=a%2Bb"],
    ["/webapi/entry.cgi", "/webapi/entry.cgi?_sid=a%2Bb"],
    ["/webapi/entry.cgi?path=%2F%E5%AE%B6+1", "/webapi/entry.cgi?path=%2F%E5%AE%B6+1&_sid=a%2Bb"],
  ])("maps the path %j to the target %s", async (path, target) => {
    const { nas, url } = await fixture.startRoute(undefined, { query: "_sid=a%2Bb" });

    await sendRequest(url + path);

    expect(nas.requests).toMatchObject([{ target }]);
  });

  test.each([
    ["localhost", "localhost"],
    ["::ffff:127.0.0.1", "[::ffff:127.0.0.1]"],
  ])("Host is the upstream's for %s", async (host, expectedHost) => {
    const nas = await fixture.startNas();

    await sendRequest(await fixture.addRoute({ ...nas.upstream, host }));

    expect(nas.requests).toMatchObject([{ headers: { host: `${expectedHost}:${nas.port}` } }]);
  });

  test("the route's headers replace the client's, in any case", async () => {
    const { nas, url } = await fixture.startRoute(undefined, {
      headers: {
        Host: "[2001:db8::a5]:8443",
        Cookie: "id=sid",
        "Content-Type": "multipart/form-data",
      },
    });

    await sendRequest(url, {
      body: "a",
      headers: { cookie: "id=other", "content-type": "image/jpeg" },
    });

    expect(nas.requests).toMatchObject([
      {
        headers: {
          host: "[2001:db8::a5]:8443",
          cookie: "id=sid",
          "content-type": "multipart/form-data",
        },
      },
    ]);
  });

  test("forwards the client's headers except its cookies", async () => {
    const { nas, url } = await fixture.startRoute();

    await sendRequest(url, { headers: { Cookie: "id=other", SOAPACTION: '"urn:a#Play"' } });

    expect(nas.requests[0]?.headers).toHaveProperty("soapaction", '"urn:a#Play"');
    expect(nas.requests[0]?.headers).not.toHaveProperty("cookie");
  });

  test.each([
    ["set-cookie", "id=sid", undefined],
    ["x-proxy-error", "certificate_changed", undefined],
    ["x-proxy-sha256", "00", undefined],
    ["cache-control", "max-age=3600", "no-store"],
    ["connection", "keep-alive", "close"],
    ["content-disposition", "attachment", "attachment"],
  ])("the response header %s: %s becomes %s", async (name, value, expectedValue) => {
    const { url } = await fixture.startRoute((_request, response) =>
      response.setHeader(name, value).end(),
    );

    const { status, headers } = await sendRequest(url, { headers: { Connection: "keep-alive" } });

    expect(status).toBe(200);
    expect(headers[name]).toBe(expectedValue);
  });

  test("relays a response whose header holds a raw UTF-8 file name", async () => {
    const { url } = await fixture.startRoute(({ socket }) => {
      socket.end(
        'HTTP/1.1 200 OK\r\nContent-Length: 2\r\nContent-Disposition: attachment; filename="全家福.jpg"\r\n\r\nok',
      );
    });

    const { headers } = await sendRequest(url);

    expect(Buffer.from(headers["content-disposition"] ?? "", "latin1").toString()).toContain(
      "全家福.jpg",
    );
  });
}
