import { DsmClient, type DsmCredentials, logOut } from "@homebay/dsm";
import type { Server } from "@homebay/shared";
import { noop } from "es-toolkit";
import { clearImageCache } from "../lib/imageCache.ts";
import { getApiCatalogRecord } from "../stores/servers.ts";
import { findSession } from "../stores/sessions.ts";
import { readRecord } from "../stores/storedRecord.ts";
import { runWithAnonymousRoute } from "./nasConnection.ts";
import { endSession } from "./sessionLifecycle.ts";

function revokeSession(server: Server, credentials: DsmCredentials): Promise<void> {
  const apiCatalog = readRecord(getApiCatalogRecord(server.id));
  return runWithAnonymousRoute(server, (http) =>
    logOut(new DsmClient({ http, credentials, getApiCatalog: () => apiCatalog })),
  );
}

/** Signs out on the phone at once. If the NAS is offline, its side of the session expires later. */
export async function signOut(server: Server): Promise<void> {
  const session = findSession(server.id);
  if (session) revokeSession(server, session).catch(noop);
  await endSession(server.id, "signed_out");
  await clearImageCache();
}
