import { parsePort } from "@homebay/shared";

const HTTP_URL_PATTERN = /^http:\/\/([\d.]+)(?::(\d+))?(\/[!-~]*)?$/i;

export interface HttpLocation {
  /** An IPv4 address. */
  host: string;
  port: number;
  /** Path and query. */
  target: string;
}

/** Returns null unless `url` is an HTTP URL with a numeric host. */
export function parseHttpLocation(url: string): HttpLocation | null {
  const [, host, portText = "80", target = "/"] = HTTP_URL_PATTERN.exec(url) ?? [];
  const port = parsePort(portText);
  // axios reads a target that starts with two slashes as the URL of another host.
  return host && port !== null ? { host, port, target: target.replace(/^\/+/, "/") } : null;
}

/** Unlike `URL`, treats Xiaomi's `_urn:schemas-upnp-org:…` and any other `name:` as a path. */
export function resolveHttpLocation(reference: string, base: HttpLocation): HttpLocation | null {
  if (/^https?:\/\//i.test(reference)) return parseHttpLocation(reference);
  const [basePath = ""] = base.target.split("?");
  const directory = reference.startsWith("/")
    ? ""
    : basePath.slice(0, basePath.lastIndexOf("/") + 1);
  return parseHttpLocation(`http://${base.host}:${base.port}${directory}${reference}`);
}
