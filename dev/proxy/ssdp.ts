import { createSocket, type Socket } from "node:dgram";
import { setTimeout } from "node:timers/promises";

import type { SsdpReply, SsdpSearch } from "@homebay/mobile/modules/nas-proxy/src/ssdp.ts";
import { ConnectionError } from "@homebay/shared";

function sendDatagram(socket: Socket, datagram: string, host: string, port: number): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.send(datagram, port, host, (error) =>
      error ? reject(new ConnectionError("unreachable")) : resolve(),
    );
  });
}

/** The `node:dgram` counterpart of the native `searchSsdp`. It uses the default interface. */
export async function searchSsdp({
  host,
  port,
  datagrams,
  timeoutMs,
}: SsdpSearch): Promise<SsdpReply[]> {
  const replies: SsdpReply[] = [];
  const socket = createSocket("udp4", (message, { address }) => {
    replies.push({ address, text: message.toString() });
  });
  try {
    for (const datagram of datagrams) await sendDatagram(socket, datagram, host, port);
    await setTimeout(timeoutMs);
    return replies;
  } finally {
    socket.close();
  }
}
