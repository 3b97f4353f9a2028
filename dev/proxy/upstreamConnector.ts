import { createHash } from "node:crypto";
import net from "node:net";
import { clearTimeout, setTimeout } from "node:timers";
import tls from "node:tls";

import type { CertificateInfo, Upstream } from "@homebay/mobile/modules/nas-proxy/src/types.ts";
import { ConnectionError } from "@homebay/shared";

export interface UpstreamConnector {
  /** Resolves only after the trust check, so nothing can be written to an untrusted peer. */
  connect(upstream: Upstream): Promise<net.Socket>;
  probeCertificate(host: string, port: number): Promise<CertificateInfo>;
}

function waitUntilReady(socket: net.Socket, readyEvent: string, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    let isTcpConnected = false;
    const timer = setTimeout(() => {
      socket.destroy();
      reject(new ConnectionError("timeout"));
    }, timeoutMs);
    socket.setNoDelay(true);
    socket.once("connect", () => (isTcpConnected = true));
    socket.once(readyEvent, () => {
      clearTimeout(timer);
      resolve();
    });
    socket.on("error", () => {
      clearTimeout(timer);
      reject(new ConnectionError(isTcpConnected ? "tls_failed" : "unreachable"));
    });
  });
}

function readCertificate(socket: tls.TLSSocket): CertificateInfo {
  const sha256 = createHash("sha256").update(socket.getPeerCertificate().raw).digest("hex");
  return { sha256, isSystemTrusted: socket.authorized };
}

export function createUpstreamConnector(
  trustedCertificates: string[],
  timeoutMs: number,
): UpstreamConnector {
  const secureContext = tls.createSecureContext(
    trustedCertificates.length > 0 ? { ca: [...tls.rootCertificates, ...trustedCertificates] } : {},
  );

  async function connectTls(host: string, port: number): Promise<tls.TLSSocket> {
    const servername = net.isIP(host) ? undefined : host;
    // Callers apply the trust policy to `authorized` and the fingerprint.
    const socket = tls.connect({
      host,
      port,
      servername,
      secureContext,
      rejectUnauthorized: false,
    });
    await waitUntilReady(socket, "secureConnect", timeoutMs);
    return socket;
  }

  return {
    async connect({ host, port, trust }) {
      if (trust.mode === "cleartext") {
        const socket = net.connect({ host, port });
        await waitUntilReady(socket, "connect", timeoutMs);
        return socket;
      }
      const socket = await connectTls(host, port);
      const { sha256, isSystemTrusted } = readCertificate(socket);
      if (trust.mode === "pinned" ? sha256 === trust.sha256 : isSystemTrusted) return socket;
      socket.destroy();
      const code = trust.mode === "pinned" ? "certificate_changed" : "certificate_untrusted";
      throw new ConnectionError(code, sha256);
    },

    async probeCertificate(host, port) {
      const socket = await connectTls(host, port);
      const certificate = readCertificate(socket);
      socket.destroy();
      return certificate;
    },
  };
}
