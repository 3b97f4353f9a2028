import { getStreamQualities, type StreamQuality } from "@homebay/dsm/video-station";
import { useQuery } from "@tanstack/react-query";
import { useNasSession, useSignedInServer } from "../../../hooks/useNasSession.ts";
import { getIndexedVideoQuery, type IndexedVideo } from "../videoQueries.ts";

export interface QualityLookup {
  /** The qualities besides Original that the NAS can serve. */
  qualities: StreamQuality[];
  /** Undefined until it is known, and null for a video outside the libraries. */
  video: IndexedVideo | null | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Runs beside playback: Original never waits for it. */
export function useQualityLookup(path: string): QualityLookup {
  const session = useNasSession();
  const { packages } = useSignedInServer();
  const {
    data: video,
    error,
    refetch,
  } = useQuery({ ...getIndexedVideoQuery(session, path), enabled: packages.video });
  const qualities = packages.video && video ? getStreamQualities(video) : [];
  return { qualities, video, error, refetch };
}
