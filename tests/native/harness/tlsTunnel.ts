import { once } from "node:events";
import net from "node:net";
import tls from "node:tls";

import { startTcpServer } from "../../proxy/contract/upstreamServer.ts";

async function connectUpstream(request: string, trustedCertificate: string) {
  const [host = "", port, trustMode] = request.split(" ");
  const tcpSocket = net.connect({ host, port: Number(port), noDelay: true });
  await once(tcpSocket, "connect").catch(() => Promise.reject(new Error("unreachable")));
  if (trustMode === "cleartext") return { socket: tcpSocket, reply: "ready" };

  const socket = tls.connect({
    socket: tcpSocket,
    host,
    servername: net.isIP(host) ? undefined : host,
    ca: trustedCertificate,
    rejectUnauthorized: false,
  });
  await once(socket, "secureConnect").catch(() => Promise.reject(new Error("tls_failed")));
  const sha256 = socket.getPeerCertificate().fingerprint256.replaceAll(":", "").toLowerCase();
  return { socket, reply: `ready ${sha256} ${socket.authorized}` };
}

/**
 * Does for the Swift harness what Network.framework does on iOS: connects, performs the handshake
 * and reports the certificate. It applies no trust policy and no timeout; those are the core's.
 * The client sends `<host> <port> <trust mode>` and receives a failure code, or `ready` followed,
 * with TLS, by the fingerprint and the result of system validation.
 */
export function startTlsTunnel(trustedCertificate: string) {
  const server = net.createServer({ noDelay: true }, async (client) => {
    try {
      const [request] = await once(client, "data");
      const { socket, reply } = await connectUpstream(String(request), trustedCertificate);
      socket.on("error", () => client.destroy());
      client.on("close", () => socket.destroy());
      client.write(reply);
      client.pipe(socket).pipe(client);
    } catch (error) {
      client.end((error as Error).message);
    }
  });
  return startTcpServer(server);
}
