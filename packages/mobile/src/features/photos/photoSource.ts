import {
  createMomentsLibrary,
  type MomentsLibraryId,
  type PhotoLibrary,
} from "@homebay/dsm/photos";
import type { RouteHandle } from "../../api/proxyRoutes.ts";
import type { RouteConfig } from "../../api/routeConfig.ts";
import type { NasSession } from "../../stores/sessions.ts";

/** The authenticated routes to a photo's targets: the DSM session's, or Photo Station's. */
export interface PhotoOrigin {
  route: RouteHandle;
  openRoute: (options: Pick<RouteConfig, "resources">) => Promise<RouteHandle>;
}

export interface PhotoSource {
  library: PhotoLibrary;
  origin: PhotoOrigin;
}

export function createMomentsSource(session: NasSession, id: MomentsLibraryId): PhotoSource {
  return { library: createMomentsLibrary(session.client, id), origin: session };
}
