import type { ImageProps } from "expo-image";
import { useState } from "react";
import type { RouteHandle } from "../api/proxyRoutes.ts";
import { useImageSourceFactory } from "./useImageSourceFactory.ts";
import { useIsOffline } from "./useIsOffline.ts";

/**
 * One per attempt. The NAS sends some errors with HTTP 200, and Android writes a response to disk
 * before it decodes it, so the second attempt bypasses the disk cache.
 */
const CACHE_POLICIES = ["memory-disk", "memory"] as const;

interface RemoteImage {
  /** For an expo-image view. Null without a target, and after the last attempt has failed. */
  imageProps: Pick<ImageProps, "source" | "cachePolicy" | "recyclingKey" | "onError"> | null;
  /** Must be the view's key: a mounted view does not load the same source again. */
  attemptIndex: number;
  retryLoad: () => void;
}

/** A failed image is loaded again when the connection or the proxy's address changes. */
export function useRemoteImage(
  route: RouteHandle,
  target: string | null,
  revision: string | undefined,
): RemoteImage {
  const createImageSource = useImageSourceFactory(route);
  const isOffline = useIsOffline();
  const [failures, setFailures] = useState<{ uri?: string; isOffline: boolean; count: number }>();
  if (failures && failures.isOffline !== isOffline) setFailures(undefined);

  const source = target === null ? null : createImageSource(target, revision);
  const attemptIndex = failures && failures.uri === source?.uri ? failures.count : 0;
  const cachePolicy = CACHE_POLICIES[attemptIndex];
  const retryLoad = (): void => setFailures(undefined);
  if (!source || !cachePolicy) return { imageProps: null, attemptIndex, retryLoad };

  const onError = (): void => setFailures({ uri: source.uri, isOffline, count: attemptIndex + 1 });
  const imageProps = { source, cachePolicy, recyclingKey: source.cacheKey, onError };
  return { imageProps, attemptIndex, retryLoad };
}
