import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import tls from "node:tls";

const respondWithOk: http.RequestListener = (request, response) => {
  request.once("end", () => response.end("ok"));
};

export async function startTcpServer(server: net.Server, port = 0) {
  const sockets: net.Socket[] = [];
  server.on("connection", (socket) => sockets.push(socket.on("error", () => {})));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    port: (server.address() as net.AddressInfo).port,
    /** Every connection so far, including closed ones. */
    sockets,
    countOpenSockets: () => sockets.filter((socket) => !socket.destroyed).length,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

/** An HTTP server that records what it receives. Without `tlsOptions` it is cleartext. */
export async function startUpstreamServer(
  handleRequest = respondWithOk,
  tlsOptions?: tls.TlsOptions,
) {
  const requests: { target?: string; headers: http.IncomingHttpHeaders; body: string }[] = [];
  const tlsSockets: tls.TLSSocket[] = [];

  const httpServer = http.createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const record = {
      method: request.method,
      target: request.url,
      headers: request.headers,
      body: "",
    };
    requests.push(record);
    request.on("data", (bytes: Buffer) => (record.body += bytes.toString()));
    handleRequest(request, response);
  });
  const tlsServer = tls.createServer({ ...tlsOptions, noDelay: true }, (socket) => {
    tlsSockets.push(socket);
    httpServer.emit("connection", socket);
  });
  const server = await startTcpServer(tlsOptions ? tlsServer : httpServer);

  return {
    ...server,
    requests,
    tlsSockets,
    countApplicationBytes: () => tlsSockets.reduce((sum, socket) => sum + socket.bytesRead, 0),
    /** Also closes the open connections, as DSM's restart of nginx does. */
    replaceCertificate(certificate: tls.SecureContextOptions) {
      tlsServer.setSecureContext({ ...tlsOptions, ...certificate });
      server.sockets.forEach((socket) => socket.destroy());
    },
  };
}
