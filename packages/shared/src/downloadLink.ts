const HTTP_LINK_PATTERN = /^(https?)[:：][/／]{2}([^/?#]+)(.*)$/i;
const AUTHORITY_PATTERN = /^[^\s/?#:][^\s/?#]*$/;
const MAGNET_LINK_PATTERN = /^magnet[:：][?？](.+)$/i;
/** A BitTorrent info hash: 40 hexadecimal or 32 Base32 characters. */
const EXACT_TOPIC_PATTERN = /^xt=urn:btih:([\da-f]{40}|[a-z2-7]{32})$/i;
const SECOND_LINK_PATTERN = /\s(?:https?|magnet)[:：]/i;
/** Text copied from a chat app can have invisible format characters around it. */
const VISIBLE_TEXT_PATTERN = /[^\s\p{Cf}].*[^\s\p{Cf}]/su;

/** Full-width characters are a typing mistake in the host, but can be part of a file name. */
function parseHttpLink(text: string): string | null {
  const [, scheme, typedAuthority = "", rest = ""] = HTTP_LINK_PATTERN.exec(text) ?? [];
  const authority = typedAuthority.normalize("NFKC").replaceAll("。", ".");
  if (!scheme || !AUTHORITY_PATTERN.test(authority)) return null;
  return `${scheme.toLowerCase()}://${authority}${rest}`;
}

function getInfoHash(parameter: string): string | undefined {
  return EXACT_TOPIC_PATTERN.exec(parameter.normalize("NFKC"))?.[1];
}

function parseMagnetLink(text: string): string | null {
  const parameters = MAGNET_LINK_PATTERN.exec(text)?.[1]?.split("&") ?? [];
  const infoHash = parameters.map(getInfoHash).find((hash) => hash !== undefined);
  if (!infoHash) return null;
  const otherParameters = parameters.filter((parameter) => getInfoHash(parameter) !== infoHash);
  return [`magnet:?xt=urn:btih:${infoHash}`, ...otherParameters].join("&");
}

/**
 * Returns the link to send, or null unless `text` is exactly one HTTP, HTTPS or magnet link. The
 * result has a lower-case scheme, no raw space and, for a magnet link, the info hash first.
 */
export function parseDownloadLink(text: string): string | null {
  const trimmedText = VISIBLE_TEXT_PATTERN.exec(text)?.[0] ?? "";
  if (SECOND_LINK_PATTERN.test(trimmedText) || /\p{Cc}/u.test(trimmedText)) return null;
  const link = parseHttpLink(trimmedText) ?? parseMagnetLink(trimmedText);
  return link?.replaceAll(" ", "%20") ?? null;
}
