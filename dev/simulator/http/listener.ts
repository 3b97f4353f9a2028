import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import type { AddressInfo, Socket } from "node:net";
import type { SecureContextOptions } from "node:tls";
import type { Certificate } from "./certificate.ts";

/** No request timeout, since one upload can take hours. The idle timeout is that of DSM's nginx. */
const SERVER_OPTIONS: http.ServerOptions = { requestTimeout: 0, keepAliveTimeout: 65_000 };

function getTlsOptions({ pem }: Certificate): SecureContextOptions {
  return { key: pem, cert: pem, maxVersion: "TLSv1.2" };
}

/** An HTTP or HTTPS server that can stop and then start again on the same port. */
export class Listener {
  private readonly server: http.Server | https.Server;
  private readonly sockets = new Set<Socket>();
  private readonly host: string;
  port: number;

  /** Serves plain HTTP when `certificate` is undefined. */
  constructor(
    address: { host: string; port: number },
    certificate: Certificate | undefined,
    handleRequest: http.RequestListener,
  ) {
    this.host = address.host;
    this.port = address.port;
    this.server = certificate
      ? https.createServer({ ...SERVER_OPTIONS, ...getTlsOptions(certificate) }, handleRequest)
      : http.createServer(SERVER_OPTIONS, handleRequest);
    this.server.on("connection", (socket: Socket) => {
      this.sockets.add(socket);
      socket.on("close", () => this.sockets.delete(socket));
    });
  }

  async start(): Promise<void> {
    if (this.server.listening) return;
    await once(this.server.listen(this.port, this.host), "listening");
    this.port = (this.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    if (!this.server.listening) return;
    const closed = once(this.server.close(), "close");
    this.destroyConnections();
    await closed;
  }

  /** DSM restarts its web server after a certificate change, which ends open connections. */
  setCertificate(certificate: Certificate): void {
    if (this.server instanceof https.Server) {
      this.server.setSecureContext(getTlsOptions(certificate));
    }
    this.destroyConnections();
  }

  private destroyConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }
}
