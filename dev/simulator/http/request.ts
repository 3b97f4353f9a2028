import type { IncomingHttpHeaders, IncomingMessage } from "node:http";
import { pipeline, type Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { URL, URLSearchParams } from "node:url";
import busboy from "busboy";

interface UploadedFile {
  fieldName: string;
  fileName: string | undefined;
  stream: Readable;
}

export interface SimulatorRequest {
  api: string;
  /** The API method, not the HTTP method. */
  method: string;
  version: number;
  /** Query and body parameters after percent-decoding. JSON quotes are kept. */
  parameters: Record<string, string>;
  /** The account name of the request's session, if that session is valid. */
  account: string | undefined;
  /** Path and query, as received. */
  url: string;
  protocol: "http:" | "https:";
  pathname: string;
  headers: IncomingHttpHeaders;
  remoteAddress: string;
  /** The binary part of a multipart body. Its stream has not been read yet. */
  file: UploadedFile | undefined;
}

interface RequestBody {
  fields: Record<string, string>;
  file?: UploadedFile;
}

const DOWNLOAD_STATION_PATH = "/webapi/DownloadStation/";

function parseForm(form: string): Record<string, string> {
  return Object.fromEntries(new URLSearchParams(form));
}

/** Resolves at the first binary part: DSM ignores every part after it. */
function readMultipartBody(message: IncomingMessage): Promise<RequestBody> {
  return new Promise((resolve, reject) => {
    const fields: Record<string, string> = {};
    const parser = busboy({
      headers: message.headers,
      defParamCharset: "utf8",
      preservePath: true,
    });
    parser.on("field", (name, value) => {
      fields[name] = value;
    });
    parser.on("file", (fieldName, stream, { filename }) => {
      stream.on("error", reject);
      resolve({ fields: { ...fields }, file: { fieldName, fileName: filename, stream } });
    });
    pipeline(message, parser, (error) => (error ? reject(error) : resolve({ fields })));
  });
}

async function readParameters(message: IncomingMessage, url: URL): Promise<RequestBody> {
  // Download Station's CGIs keep a literal plus in a query and ignore the query of a form POST.
  const isDownloadStation = url.pathname.startsWith(DOWNLOAD_STATION_PATH);
  const query = parseForm(isDownloadStation ? url.search.replaceAll("+", "%2B") : url.search);
  const contentType = message.headers["content-type"] ?? "";

  if (contentType.startsWith("multipart/form-data")) {
    const { fields, file } = await readMultipartBody(message);
    // `entry.cgi` authenticates before it reads the parts.
    if (!isDownloadStation) delete fields._sid;
    return { fields: { ...query, ...fields }, file };
  }
  const body = await text(message);
  if (!contentType.startsWith("application/x-www-form-urlencoded")) return { fields: query };
  return { fields: { ...(isDownloadStation ? {} : query), ...parseForm(body) } };
}

function removeQuotes(value = ""): string {
  return value.replace(/^"(.*)"$/, "$1");
}

export async function readRequest(message: IncomingMessage): Promise<SimulatorRequest> {
  const target = message.url ?? "/";
  const url = new URL(target, "https://nas.invalid");
  const { fields, file } = await readParameters(message, url);
  return {
    api: removeQuotes(fields.api),
    method: removeQuotes(fields.method),
    version: Number(fields.version),
    parameters: fields,
    account: undefined,
    url: target,
    protocol: "encrypted" in message.socket ? "https:" : "http:",
    pathname: url.pathname,
    headers: message.headers,
    remoteAddress: message.socket.remoteAddress ?? "",
    file,
  };
}

export function getCookie(request: SimulatorRequest, name: string): string | undefined {
  return request.headers.cookie
    ?.split(/;\s*/)
    .find((cookie) => cookie.startsWith(`${name}=`))
    ?.slice(name.length + 1);
}
