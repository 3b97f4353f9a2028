import { z } from "zod";
import type { ServerAddress } from "./model.ts";

export const DEFAULT_HTTPS_PORT = 5001;
export const DEFAULT_HTTP_PORT = 5000;
export const DEFAULT_COMPANION_PORT = 5443;

/** The lookahead keeps a mistyped `https//nas` from passing as the host `https`. */
const URL_PATTERN = /^(?!https?\/)(?:(https?):\/\/)?([^/?#]*)(?:[/?#].*)?$/;
const AUTHORITY_PATTERN = /^(?:\[(.+)\]|([^:]+))(?::(\d+))?$/;
const HOST_NAME_PATTERN = /^(?=.{1,253}$)\w[\w-]{0,62}(?:\.\w[\w-]{0,62})*$/;

const ipv4Schema = z.ipv4();
const ipv6Schema = z.ipv6();

/** The parts that the text states; a part that it omits is null. */
export interface ServerAddressParts {
  host: string;
  port: number | null;
  useHttps: boolean | null;
}

/**
 * Maps what a Chinese keyboard produces (full-width forms, `。` for a dot) to ASCII, and removes
 * the invisible format characters that come with text copied from a chat app.
 */
function normalizeAddressText(text: string): string {
  const visibleText = text.replace(/\p{Cf}/gu, "");
  const parts = visibleText.normalize("NFKC").replaceAll("。", ".").toLowerCase().split(":");
  return parts.map((part) => part.trim()).join(":");
}

function isIpv6Address(host: string): boolean {
  return ipv6Schema.safeParse(host).success;
}

function isIpv4AddressOrHostName(host: string): boolean {
  return /^[\d.]+$/.test(host) ? ipv4Schema.safeParse(host).success : HOST_NAME_PATTERN.test(host);
}

/** Returns the port number, or null unless `text` is an integer from 1 to 65535. */
export function parsePort(text: string): number | null {
  const digits = normalizeAddressText(text);
  const port = Number(digits);
  return /^\d+$/.test(digits) && port >= 1 && port <= 65_535 ? port : null;
}

/** Like `parseServerAddress`, without the defaults for text that has no scheme. */
export function parseServerAddressParts(text: string): ServerAddressParts | null {
  const [, scheme, authority = ""] = URL_PATTERN.exec(normalizeAddressText(text)) ?? [];
  const bracketedAuthority = isIpv6Address(authority) ? `[${authority}]` : authority;
  const [, ipv6Host, otherHost = "", portText] = AUTHORITY_PATTERN.exec(bracketedAuthority) ?? [];

  const host = ipv6Host ?? otherHost.replace(/\.$/, "");
  if (!(ipv6Host ? isIpv6Address(host) : isIpv4AddressOrHostName(host))) return null;

  const port = portText ? parsePort(portText) : null;
  if (portText && port === null) return null;
  if (!scheme) return { host, port, useHttps: null };

  const useHttps = scheme === "https";
  return { host, port: port ?? (useHttps ? 443 : 80), useHttps };
}

/** Parses a host, `host:port` or URL. A URL without a port takes its scheme's port. */
export function parseServerAddress(text: string): ServerAddress | null {
  const parts = parseServerAddressParts(text);
  if (!parts) return null;
  return {
    host: parts.host,
    port: parts.port ?? DEFAULT_HTTPS_PORT,
    useHttps: parts.useHttps ?? true,
  };
}

/** Returns `host:port` as written in a URL or a `Host` header. */
export function formatAuthority({ host, port }: Pick<ServerAddress, "host" | "port">): string {
  return host.includes(":") ? `[${host}]:${port}` : `${host}:${port}`;
}

export function formatOrigin(address: ServerAddress): string {
  return `${address.useHttps ? "https" : "http"}://${formatAuthority(address)}`;
}
