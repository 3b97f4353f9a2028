import { Buffer } from "node:buffer";
import type { IncomingMessage } from "node:http";
import { unescape } from "node:querystring";

import type { HeaderMap, ProxyRoute } from "@homebay/mobile/modules/nas-proxy/src/types.ts";

import { appendQuery, lowerCaseNames } from "./rewriting.ts";

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
const HEADER_VALUE_PATTERN = /^[ -~]*$/;
const TARGET_PATTERN = /^\/[!-~]*$/;

export interface LocalResponse {
  status: number;
  headers?: HeaderMap;
  body?: string;
}

export interface Forwarding {
  target: string;
  responseHeaders: HeaderMap;
}

export function isReadMethod(method: string | undefined): boolean {
  return method === "GET" || method === "HEAD";
}

/** Splits `/<token>/path?query` into the token and `/path?query`. */
export function splitTarget(target: string): { token: string; remainder: string } {
  const [, token = "", remainder = ""] = /^\/([^/?]*)\/?(.*)$/.exec(target) ?? [];
  return { token, remainder: `/${remainder}` };
}

function findRouteProblem(route: ProxyRoute): string | undefined {
  if (route.scope === "lan" && !route.resources) return "scope lan requires resources";
  const resources = Object.values(route.resources ?? {});
  const headers = [route, ...resources].flatMap((owner) => Object.entries(owner.headers ?? {}));
  for (const [name, value] of headers) {
    if (!HEADER_NAME_PATTERN.test(name) || !HEADER_VALUE_PATTERN.test(value)) {
      return "headers must be printable ASCII";
    }
  }
  const targets = resources.flatMap((resource) => ("target" in resource ? [resource.target] : []));
  if (![appendQuery("/", route.query), ...targets].every((text) => TARGET_PATTERN.test(text))) {
    return "query and targets must be percent-encoded, and targets must start with /";
  }
  return undefined;
}

/** Throws an error with code `invalid_route`. Its message omits values, which may be credentials. */
export function validateRoute(route: ProxyRoute): void {
  const problem = findRouteProblem(route);
  if (problem)
    throw Object.assign(new Error(`Invalid route: ${problem}`), { code: "invalid_route" });
}

/** Decides whether the proxy answers `request` itself or forwards it. */
export function routeRequest(
  request: IncomingMessage,
  route: ProxyRoute,
): LocalResponse | Forwarding {
  if (route.scope === "lan" && !isReadMethod(request.method)) {
    return { status: 405, headers: { allow: "GET, HEAD" } };
  }
  if (request.headers["transfer-encoding"] !== undefined) return { status: 411 };

  const { remainder } = splitTarget(request.url ?? "");
  if (!route.resources) return { target: appendQuery(remainder, route.query), responseHeaders: {} };

  const name = unescape(remainder.slice(1).replace(/\?.*/, ""));
  const resource = Object.hasOwn(route.resources, name) ? route.resources[name] : undefined;
  if (!resource) return { status: 404 };

  const headers = lowerCaseNames(resource.headers);
  if ("body" in resource) {
    const length = String(Buffer.byteLength(resource.body));
    return { status: 200, headers: { ...headers, "content-length": length }, body: resource.body };
  }
  if (request.method === "HEAD" && resource.sizeBytes !== undefined) {
    return { status: 200, headers: { ...headers, "content-length": String(resource.sizeBytes) } };
  }
  return { target: appendQuery(resource.target, route.query), responseHeaders: headers };
}
