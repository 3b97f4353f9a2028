import { hasDsmErrorCode } from "@homebay/dsm";
import {
  createPhotoStationLibrary,
  encodePhotoStationToken,
  logOutOfPhotoStation,
  type PhotoStationLogin,
} from "@homebay/dsm/photos";
import { ConnectionError, type IsoDateTime } from "@homebay/shared";
import { noop } from "es-toolkit";
import { createProxyHttp } from "../../../api/proxyHttp.ts";
import { openRoute } from "../../../api/proxyRoutes.ts";
import {
  createRouteConfig,
  type RouteConfig,
  type TrustedOrigin,
} from "../../../api/routeConfig.ts";
import { deleteSavedSecret } from "../../../api/savedSecrets.ts";
import { clearImageCache } from "../../../lib/imageCache.ts";
import type { StoredServer } from "../../../stores/servers.ts";
import { type NasSession, useSessionStore } from "../../../stores/sessions.ts";
import type { PhotoOrigin, PhotoSource } from "../photoSource.ts";
import { defineSessionValue } from "../sessionValue.ts";
import { throwPhotoStationError } from "./photoStationErrors.ts";

/** Kept like the DSM session: in memory, and in the keystore with biometric unlock. */
export interface PhotoStationSecret extends PhotoStationLogin {
  origin: TrustedOrigin;
  expiresAt: IsoDateTime;
}

export type PhotoStationEndReason = "signedOut" | "expired" | "certificateChanged";

type PhotoStationState =
  | { status: "signedIn"; account: string; source: PhotoSource; signOut: () => Promise<void> }
  | { status: PhotoStationEndReason };

const photoStationState = defineSessionValue<PhotoStationState>();

/** Undefined until the first Photo Station login of this DSM session. */
export const usePhotoStationState = photoStationState.useValue;

function createTokenRouteConfig({ origin, token }: PhotoStationSecret): RouteConfig {
  const config = createRouteConfig(origin);
  const { cookie, query } = encodePhotoStationToken(token);
  return { ...config, headers: { ...config.headers, Cookie: cookie }, query };
}

async function revokeToken(secret: PhotoStationSecret): Promise<void> {
  const route = await openRoute(createTokenRouteConfig(secret));
  await logOutOfPhotoStation(createProxyHttp(route)).finally(route.close);
}

/** Sends no request. A failure here ends only this session, never the DSM session that owns it. */
export async function openPhotoStationSession(
  server: StoredServer,
  session: NasSession,
  secret: PhotoStationSecret,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function endSession(status: PhotoStationEndReason): Promise<void> {
    if (signal.aborted) return;
    controller.abort();
    photoStationState.setValue(session, { status });
    // If Photo Station is unreachable, its side of the session expires later.
    if (status === "signedOut") revokeToken(secret).catch(noop);
    await deleteSavedSecret(server, "photoStation");
  }

  function handleError(error: unknown): void {
    if (hasDsmErrorCode(error, "session_expired")) void endSession("expired");
    if (error instanceof ConnectionError && error.presentedSha256)
      void endSession("certificateChanged");
  }

  function bindToDsmSession(): void {
    if (session.signal.aborted && useSessionStore.getState().endReasons[server.id]) {
      void endSession("signedOut");
    }
  }

  const openTokenRoute: PhotoOrigin["openRoute"] = (options) =>
    openRoute(
      { ...createTokenRouteConfig(secret), ...options },
      { onFailure: handleError, signal },
    );
  const route = await openTokenRoute({});
  const library = createPhotoStationLibrary(createProxyHttp(route), secret.account);
  const listPhotos: typeof library.listPhotos = (...parameters) =>
    library.listPhotos(...parameters).catch((error: unknown) => {
      handleError(error);
      throwPhotoStationError(error);
    });

  photoStationState.setValue(session, {
    status: "signedIn",
    account: secret.account,
    source: { library: { ...library, listPhotos }, origin: { route, openRoute: openTokenRoute } },
    signOut: () => endSession("signedOut").then(clearImageCache),
  });
  signal.addEventListener("abort", useSessionStore.subscribe(bindToDsmSession));
  bindToDsmSession();
}
