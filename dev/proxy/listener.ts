import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

export interface Listener {
  /** `http://<address>:<port>` */
  url: string;
  /** Also closes open connections. */
  close(): Promise<void>;
}

export async function startListener(server: Server, address: string, port = 0): Promise<Listener> {
  await once(server.listen(port, address), "listening");
  return {
    url: `http://${address}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
