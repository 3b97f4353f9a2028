import { createSocket } from "node:dgram";
import { once } from "node:events";

import type { ProxyFixture } from "./fixture.ts";

export function defineSsdpTests(fixture: ProxyFixture) {
  async function startDevice() {
    const socket = createSocket("udp4");
    await once(socket.bind(0, "127.0.0.1"), "listening");
    fixture.closeAfterTest({ close: async () => void socket.close() });
    return { socket, endpoint: { host: "127.0.0.1", port: socket.address().port } };
  }

  test("collects the reply to each datagram, with its source address", async () => {
    const { socket, endpoint } = await startDevice();
    socket.on("message", (message, { port, address }) =>
      socket.send(`客厅 ${message}`, port, address),
    );

    const replies = await fixture.proxy.searchSsdp({
      ...endpoint,
      datagrams: ["a\r\n", "b\r\n"],
      timeoutMs: 400,
    });

    expect(replies).toEqual([
      { address: "127.0.0.1", text: "客厅 a\r\n" },
      { address: "127.0.0.1", text: "客厅 b\r\n" },
    ]);
  });

  test("returns no replies when the device is silent", async () => {
    const { endpoint } = await startDevice();

    expect(
      await fixture.proxy.searchSsdp({ ...endpoint, datagrams: ["a"], timeoutMs: 20 }),
    ).toEqual([]);
  });

  test("rejects with unreachable when a datagram cannot be sent", async () => {
    const { endpoint } = await startDevice();

    const search = fixture.proxy.searchSsdp({
      ...endpoint,
      datagrams: ["a".repeat(70_000)],
      timeoutMs: 20,
    });

    await expect(search).rejects.toMatchObject({ code: "unreachable" });
  });
}
