import { type ProxyFixture, waitForAssertion } from "./fixture.ts";
import { sendRequest } from "./httpClient.ts";
import { startUpstreamServer } from "./upstreamServer.ts";

export function defineFailureTests(fixture: ProxyFixture) {
  async function expectFailure(url: string, code: string) {
    expect(await sendRequest(url)).toMatchObject({
      status: 502,
      headers: { "x-proxy-error": code },
    });
    await waitForAssertion(() => expect(fixture.failures).toMatchObject([{ code }]));
  }

  test("a closed port is unreachable", async () => {
    const { nas, url } = await fixture.startRoute();
    await nas.close();

    await expectFailure(url, "unreachable");
  });

  test("HTTPS against an HTTP port is tls_failed, and never downgrades", async () => {
    const server = fixture.closeAfterTest(await startUpstreamServer());

    await expectFailure(
      await fixture.addRoute(fixture.createPinnedUpstream(server.port)),
      "tls_failed",
    );

    expect(server.requests).toEqual([]);
  });

  test.each([301, 302, 303, 307, 308])("status %i is redirected", async (status) => {
    const { url } = await fixture.startRoute((_request, response) => {
      response.writeHead(status, { Location: "/login" }).end();
    });

    await expectFailure(url, "redirected");
  });

  test.each([304, 404, 502])("status %i is relayed and is no failure", async (status) => {
    const { url } = await fixture.startRoute((_request, response) =>
      response.writeHead(status).end(),
    );

    const response = await sendRequest(url);

    expect(response.status).toBe(status);
    expect(response.headers).not.toHaveProperty("x-proxy-error");
  });

  test.each([
    ["no response", ""],
    ["a response that is not HTTP", "SSH-2.0-OpenSSH\r\n\r\n"],
  ])("%s is connection_lost", async (_name, rawResponse) => {
    const { url } = await fixture.startRoute(({ socket }) => socket.end(rawResponse));

    await expectFailure(url, "connection_lost");
  });

  test.each([
    ["before its length", "Content-Length: 10\r\n\r\nhalf"],
    ["inside a chunk", "Transfer-Encoding: chunked\r\n\r\na\r\nhalf"],
    ["before its last chunk", "Transfer-Encoding: chunked\r\n\r\n4\r\nhalf\r\n"],
  ])("a response that ends %s is an error for the client", async (_name, framedBody) => {
    const { url } = await fixture.startRoute(({ socket }) =>
      socket.end(`HTTP/1.1 200 OK\r\n${framedBody}`),
    );

    await expect(sendRequest(url)).rejects.toMatchObject({ code: "ECONNRESET" });

    await waitForAssertion(() =>
      expect(fixture.failures).toMatchObject([{ code: "connection_lost" }]),
    );
  });

  test("probeCertificate rejects with tls_failed against an HTTP port", async () => {
    const { port } = fixture.closeAfterTest(await startUpstreamServer());

    await expect(fixture.proxy.probeCertificate("127.0.0.1", port)).rejects.toMatchObject({
      code: "tls_failed",
    });
  });

  test("probeCertificate rejects with unreachable against a closed port", async () => {
    const nas = await fixture.startNas();
    await nas.close();

    await expect(fixture.proxy.probeCertificate("127.0.0.1", nas.port)).rejects.toMatchObject({
      code: "unreachable",
    });
  });
}
