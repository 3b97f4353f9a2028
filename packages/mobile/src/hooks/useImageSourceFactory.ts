import type { ImageSource } from "expo-image";
import { type RouteHandle, useRouteBaseUrl } from "../api/proxyRoutes.ts";
import { useNasSession } from "./useNasSession.ts";

/** `revision` must change with the content, such as a file's modification time and size. */
export type ImageSourceFactory = (target: string, revision?: string) => ImageSource | null;

/**
 * Returns a function that turns a request target into an expo-image source. The URL changes with
 * every launch; the cache key does not, and it holds no sid or proxy token.
 */
export function useImageSourceFactory(route?: RouteHandle): ImageSourceFactory {
  const session = useNasSession();
  const baseUrl = useRouteBaseUrl(route ?? session.route);

  return (target, revision = "") => {
    if (!baseUrl) return null;
    const cacheKey = [session.serverId, session.account, revision, target].join(":");
    return { uri: baseUrl + target, cacheKey };
  };
}
