import type { ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { type ProxyFixture, waitForAssertion } from "./fixture.ts";
import { startRequest, waitForResponse } from "./httpClient.ts";
import { startUpstreamServer } from "./upstreamServer.ts";

/** Starts a download that stays open until the test ends `upstreamResponse`. */
export async function startOpenDownload(fixture: ProxyFixture) {
  let upstreamResponse!: ServerResponse;
  const route = await fixture.startRoute((_request, response) => {
    upstreamResponse = response;
    response.write("first ");
  });
  const response = await waitForResponse(startRequest(route.url).end());
  return { ...route, response, upstreamResponse };
}

export function defineCancellationTests(fixture: ProxyFixture) {
  test.each(["GET", "POST"])(
    "a %s cancelled before its response closes the upstream silently",
    async (method) => {
      const { nas, url } = await fixture.startRoute(() => {});
      const request = startRequest(url, { method }).end();
      await waitForAssertion(() => expect(nas.requests).toHaveLength(1));

      request.destroy();

      await waitForAssertion(() => expect(nas.countOpenSockets()).toBe(0));
      expect(fixture.failures).toEqual([]);
    },
  );

  test("a cancelled download closes the upstream silently", async () => {
    const { nas, response } = await startOpenDownload(fixture);

    response.destroy();

    await waitForAssertion(() => expect(nas.countOpenSockets()).toBe(0));
    expect(fixture.failures).toEqual([]);
  });

  test("1,000 cancelled requests leave no socket or thread behind", async () => {
    const server = fixture.closeAfterTest(
      await startUpstreamServer((_request, response) => response.write("a")),
    );
    const url = await fixture.addRoute({
      host: "127.0.0.1",
      port: server.port,
      trust: { mode: "cleartext" },
    });
    const cancelDownload = async () => (await waitForResponse(startRequest(url).end())).destroy();
    await cancelDownload(); // A runtime opens some descriptors of its own on first use.
    const initialResourceCount = await fixture.proxy.countResources();

    for (let batch = 0; batch < 50; batch += 1) {
      await Promise.all(Array.from({ length: 20 }, cancelDownload));
    }

    expect(server.requests).toHaveLength(1_001);
    await waitForAssertion(async () => {
      expect(server.countOpenSockets()).toBe(0);
      expect(await fixture.proxy.countResources()).toBeLessThanOrEqual(initialResourceCount);
    });
  });

  test("removeRoute closes both ends of the route's download", async () => {
    const { nas, token, response } = await startOpenDownload(fixture);

    await Promise.all([
      expect(text(response)).rejects.toMatchObject({ code: "ECONNRESET" }),
      fixture.proxy.removeRoute(token),
    ]);

    await waitForAssertion(() => expect(nas.countOpenSockets()).toBe(0));
    expect(fixture.failures).toEqual([]);
  });

  test("removeRoute leaves another route's download running", async () => {
    const { nas, response, upstreamResponse } = await startOpenDownload(fixture);
    const otherToken = "c".repeat(32);
    await fixture.addRoute(nas.upstream, { token: otherToken });

    await fixture.proxy.removeRoute(otherToken);
    upstreamResponse.end("second");

    expect(await text(response)).toBe("first second");
  });

  test("replacing a route leaves its download running", async () => {
    const { nas, token, response, upstreamResponse } = await startOpenDownload(fixture);

    await fixture.addRoute(nas.upstream, { token, query: "_sid=new" });
    upstreamResponse.end("second");

    expect(await text(response)).toBe("first second");
  });

  test("restartListeners leaves a download running", async () => {
    const { response, upstreamResponse } = await startOpenDownload(fixture);

    await fixture.proxy.restartListeners();
    upstreamResponse.end("second");

    expect(await text(response)).toBe("first second");
  });
}
