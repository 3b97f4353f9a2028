import { Agent, type RequestOptions } from "node:https";
import type { Duplex } from "node:stream";
import { connect } from "node:tls";
import { REQUEST_TIMEOUT_MS } from "@homebay/dsm";
import { ConnectionError } from "@homebay/shared";
import { once } from "es-toolkit";

/**
 * Hands a socket to a request only after its certificate has matched the pin. `checkServerIdentity`
 * cannot do this: Node skips it for a self-signed certificate.
 */
export class PinnedAgent extends Agent {
  private readonly certSha256: string;

  constructor(certSha256: string) {
    super({ keepAlive: true });
    this.certSha256 = certSha256;
  }

  override createConnection(
    { host, port, servername }: RequestOptions,
    callback: (error: Error | null, socket: Duplex) => void,
  ): undefined {
    const socket = connect({
      host: host ?? undefined,
      port: Number(port),
      servername,
      rejectUnauthorized: false,
    });
    const timer = setTimeout(
      () => socket.destroy(new ConnectionError("timeout")),
      REQUEST_TIMEOUT_MS,
    );
    const finishConnecting = once((error: Error | null) => {
      clearTimeout(timer);
      callback(error, socket);
    });
    socket.once("error", finishConnecting);
    socket.once("secureConnect", () => {
      const { fingerprint256 } = socket.getPeerCertificate();
      const presentedSha256 = fingerprint256.replaceAll(":", "").toLowerCase();
      if (presentedSha256 === this.certSha256) finishConnecting(null);
      else socket.destroy(new ConnectionError("certificate_changed", presentedSha256));
    });
  }
}
