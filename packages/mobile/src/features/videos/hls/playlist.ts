import { compact, memoize } from "es-toolkit";
import { mapInTimeSlices } from "../../../lib/timeSlices.ts";

const ORIGIN_PATTERN = /^(?:[a-z][a-z\d+.-]*:)?\/\/[^/?#]*\/?/i;
const CREDENTIAL_PARAMETER_PATTERN = /^(?:_sid|SynoToken)=/i;
const URI_ATTRIBUTE_PATTERN = /URI="([^"]*)"/g;
const PLAYLIST_ATTRIBUTE_TAG_PATTERN = /^#EXT-X-(?:MEDIA|I-FRAME-STREAM-INF):/;
const SEGMENT_TAG = "#EXTINF:";

export type ReferenceKind = "playlist" | "segment";

export interface RewrittenPlaylist {
  text: string;
  /** The sum of the segment durations; 0 for a master playlist. */
  durationSec: number;
  /** False while the NAS may append segments. */
  isComplete: boolean;
}

/** Percent-encodes what an HTTP request line cannot carry, and leaves existing escapes alone. */
function encodeTarget(target: string): string {
  return target.replace(/[^!-~]+/g, encodeURIComponent);
}

/**
 * Returns a function that turns a playlist URI into a path and query without credentials. The
 * origin is dropped: DSM builds it from the Host header, and it can name the wrong port.
 */
function createTargetResolver(playlistTarget: string): (uri: string) => string {
  // Memoized because `URL` is slow on Hermes, and thousands of segments share one path.
  const resolvePath = memoize((path: string) =>
    path.startsWith("/")
      ? path
      : new URL(path && `./${path}`, `http://nas${playlistTarget}`).pathname,
  );
  return (uri) => {
    const [, path = "", query = ""] =
      /^([^?#]*)\??([^#]*)/.exec(uri.replace(ORIGIN_PATTERN, "/")) ?? [];
    const safeQuery = query
      .split("&")
      .filter((parameter) => !CREDENTIAL_PARAMETER_PATTERN.test(parameter))
      .join("&");
    return encodeTarget(safeQuery ? `${resolvePath(path)}?${safeQuery}` : resolvePath(path));
  };
}

/** Replaces each URI of the playlist at `playlistTarget` with the name that `getName` returns. */
export async function rewritePlaylist(
  text: string,
  playlistTarget: string,
  getName: (target: string, kind: ReferenceKind) => string,
): Promise<RewrittenPlaylist> {
  const resolveTarget = createTargetResolver(playlistTarget);
  const isMaster = text.includes("#EXT-X-STREAM-INF:");
  let durationSec = 0;

  /** Returns null for a blank line or a comment. */
  function rewriteLine(line: string): string | null {
    if (line.startsWith(SEGMENT_TAG)) {
      const segmentDurationSec = Number.parseFloat(line.slice(SEGMENT_TAG.length)) || 0;
      durationSec += segmentDurationSec;
      return `${SEGMENT_TAG}${segmentDurationSec},`;
    }
    if (line.startsWith("#EXT")) {
      const kind = PLAYLIST_ATTRIBUTE_TAG_PATTERN.test(line) ? "playlist" : "segment";
      return line.replace(
        URI_ATTRIBUTE_PATTERN,
        (_, uri: string) => `URI="${getName(resolveTarget(uri), kind)}"`,
      );
    }
    if (line === "" || line.startsWith("#")) return null;
    return getName(resolveTarget(line), isMaster ? "playlist" : "segment");
  }

  const rawLines = text.replaceAll("\r", "\n").split("\n");
  const lines = compact(await mapInTimeSlices(rawLines, (line) => rewriteLine(line.trim())));
  const isComplete = isMaster || lines.includes("#EXT-X-ENDLIST");
  return { text: `${lines.join("\n")}\n`, durationSec, isComplete };
}
