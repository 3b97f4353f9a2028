import { once } from "node:events";
import { createReadStream, createWriteStream, statSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { get, type IncomingMessage, request } from "node:http";
import path from "node:path";
import { Transform } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import type { FileTransport } from "@homebay/mobile/src/services/fileTransport.ts";
import { noop } from "es-toolkit";

function createByteCounter(startBytes: number, onProgress: (bytesDone: number) => void): Transform {
  let bytesDone = startBytes;
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      bytesDone += chunk.length;
      onProgress(bytesDone);
      callback(null, chunk);
    },
  });
}

/** Like Android, it continues a partial download with a range request. */
export const nodeFileTransport: FileTransport = {
  async uploadFile({ url, fileUri, signal, onProgress }) {
    const headers = { "Content-Length": statSync(fileUri).size };
    const outgoing = request(url, { method: "POST", headers, agent: false, signal });
    // A failed pipeline destroys the request, which rejects the wait for its response.
    pipeline(createReadStream(fileUri), createByteCounter(0, onProgress), outgoing).catch(noop);
    const [response] = (await once(outgoing, "response")) as [IncomingMessage];
    return { status: response.statusCode ?? 0, body: (await buffer(response)).toString() };
  },

  async downloadFile({ url, fileUri, signal, onProgress }) {
    await mkdir(path.dirname(fileUri), { recursive: true });
    const offset = statSync(fileUri, { throwIfNoEntry: false })?.size ?? 0;
    const headers = offset > 0 ? { Range: `bytes=${offset}-` } : {};
    const outgoing = get(url, { headers, agent: false, signal }).on("error", noop);
    const [response] = (await once(outgoing, "response")) as [IncomingMessage];
    const isPartial = response.statusCode === 206;
    if (response.statusCode !== 200 && !isPartial) {
      outgoing.destroy();
      throw new Error(`Download returned HTTP ${String(response.statusCode)}`);
    }
    await pipeline(
      response,
      createByteCounter(isPartial ? offset : 0, onProgress),
      createWriteStream(fileUri, { flags: isPartial ? "a" : "w" }),
    );
  },
};
