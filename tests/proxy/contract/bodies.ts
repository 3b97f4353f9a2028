import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { text } from "node:stream/consumers";

import { type ProxyFixture, waitForAssertion } from "./fixture.ts";
import { sendRawText, sendRequest, startRequest, waitForResponse } from "./httpClient.ts";

const ENVELOPE = {
  bodyPrefix: '--b\r\nfilename="全家福.jpg"\r\n\r\n',
  bodySuffix: "\r\n--b--\r\n",
};
const ENVELOPE_BYTES = Buffer.byteLength(ENVELOPE.bodyPrefix + ENVELOPE.bodySuffix);
const FIVE_GIB = 5 * 2 ** 30;

export function defineBodyTests(fixture: ProxyFixture) {
  test.each(["content", ""])(
    "wraps the request body %j in the route's prefix and suffix",
    async (body) => {
      const { nas, url } = await fixture.startRoute(undefined, ENVELOPE);

      await sendRequest(url, { body });

      expect(nas.requests).toMatchObject([
        { body: ENVELOPE.bodyPrefix + body + ENVELOPE.bodySuffix },
      ]);
    },
  );

  test("a truncated upload gets no suffix", async () => {
    const { nas, url } = await fixture.startRoute(undefined, ENVELOPE);
    const request = startRequest(url, { method: "POST", headers: { "Content-Length": 100 } });
    request.write("partial");
    await waitForAssertion(() => expect(nas.requests[0]?.body).toContain("partial"));

    request.destroy();

    await waitForAssertion(() => expect(nas.countOpenSockets()).toBe(0));
    expect(nas.requests).toMatchObject([{ body: `${ENVELOPE.bodyPrefix}partial` }]);
  });

  test("computes an upload length beyond 32 bits", async () => {
    const { nas, url } = await fixture.startRoute(undefined, ENVELOPE);

    startRequest(url, { method: "POST", headers: { "Content-Length": FIVE_GIB } }).write("a");

    await waitForAssertion(() =>
      expect(nas.requests[0]?.headers["content-length"]).toBe(String(FIVE_GIB + ENVELOPE_BYTES)),
    );
  });

  test("relays a refusal that arrives before the upload ends", async () => {
    const { url } = await fixture.startRoute((_request, response) => response.end("refused"));
    const request = startRequest(url, { method: "POST", headers: { "Content-Length": FIVE_GIB } });

    request.write("a");

    expect(await text(await waitForResponse(request))).toBe("refused");
  });

  test("relays the first bytes of a 5 GiB download before the rest exists", async () => {
    const { url } = await fixture.startRoute((_request, response) => {
      response.writeHead(200, { "Content-Length": FIVE_GIB }).write("first");
    });

    const response = await waitForResponse(startRequest(url).end());

    expect(response.headers["content-length"]).toBe(String(FIVE_GIB));
    expect(String(await once(response, "data"))).toBe("first");
  });

  test.each(["a length", "chunks"])(
    "echoes 3 MB of binary data in a response with %s",
    async (framing) => {
      const body = randomBytes(3_000_001);
      const { url } = await fixture.startRoute((request, response) => {
        if (framing === "a length") response.setHeader("Content-Length", body.length);
        request.pipe(response);
      });

      const { bytes } = await sendRequest(url, { body });

      expect(bytes.equals(body)).toBe(true);
    },
  );

  test.each([
    ["that ends with the connection", "HTTP/1.0 200 OK\r\n\r\nok"],
    [
      "after an interim response",
      "HTTP/1.1 100 Continue\r\n\r\nHTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\nok",
    ],
    ["without a reason phrase", "HTTP/1.1 200\r\nContent-Length: 2\r\n\r\nok"],
    [
      "with a chunk extension and a trailer",
      "HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n2;a=b\r\nok\r\n0\r\nA: b\r\n\r\n",
    ],
  ])("relays a response %s", async (_name, rawResponse) => {
    const { url } = await fixture.startRoute(({ socket }) => socket.end(rawResponse));

    expect(await sendRequest(url)).toMatchObject({ status: 200, body: "ok" });
  });

  test("sends no chunks to an HTTP/1.0 client", async () => {
    const { url, token } = await fixture.startRoute((_request, response) => {
      response.write("first ");
      response.end("second");
    });

    const reply = await sendRawText(url, `GET /${token} HTTP/1.0\r\n\r\n`);

    expect(reply).toMatch(/\r\n\r\nfirst second$/);
  });
}
