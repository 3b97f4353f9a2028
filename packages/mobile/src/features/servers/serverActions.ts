import { discoverApis, getInstalledPackages, hasDsmErrorCode } from "@homebay/dsm";
import { ConnectionError, type InstalledPackages } from "@homebay/shared";
import { range } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { findFingerprintToPin } from "../../api/certificate.ts";
import { runWithAnonymousRoute } from "../../api/nasConnection.ts";
import type { TrustedOrigin } from "../../api/routeConfig.ts";
import { signOut } from "../../api/signOut.ts";
import { UserFacingError } from "../../lib/errorMessage.ts";
import { i18n } from "../../locales/i18n.ts";
import { KEYSTORE_SLOT_COUNT } from "../../services/keystore.ts";
import { setConnectionStatus } from "../../stores/connectionStatus.ts";
import {
  deleteServer,
  getServers,
  insertServer,
  setActiveServer,
  type StoredServer,
  updateServer,
} from "../../stores/servers.ts";
import { removeServerRecords } from "../../stores/storedRecord.ts";
import { removeServerTransfers } from "../transfers/index.ts";
import type { ServerSettings } from "./serverForm.ts";

export type TrustedSettings = ServerSettings & TrustedOrigin;

/** Fails unless DSM answers at `origin`. */
async function detectPackages(origin: TrustedOrigin): Promise<InstalledPackages> {
  try {
    return getInstalledPackages(await runWithAnonymousRoute(origin, discoverApis));
  } catch (error) {
    // An HTTPS port answers plain HTTP with an error page or by closing the connection.
    const isClosed = error instanceof ConnectionError && error.code === "connection_lost";
    if (hasDsmErrorCode(error, "invalid_response") || (isClosed && !origin.useHttps)) {
      throw new UserFacingError(i18n.t("servers.form.notDsm"));
    }
    throw error;
  }
}

function allocateKeystoreSlot(): number {
  const usedSlots = getServers().map(({ keystoreSlot }) => keystoreSlot);
  const freeSlot = range(KEYSTORE_SLOT_COUNT).find((slot) => !usedSlots.includes(slot));
  if (freeSlot === undefined) {
    throw new UserFacingError(i18n.t("servers.limitReached", { limit: KEYSTORE_SLOT_COUNT }));
  }
  return freeSlot;
}

export async function addServer(settings: TrustedSettings): Promise<void> {
  const packages = await detectPackages(settings);
  await insertServer({
    ...settings,
    id: randomUUID(),
    keystoreSlot: allocateKeystoreSlot(),
    account: "",
    isAdmin: false,
    companionPinnedCertSha256: null,
    packages,
    lastSeenAt: new Date().toISOString(),
  });
}

/** A changed companion address loses its pin. */
export function saveServerSettings(server: StoredServer, settings: ServerSettings): Promise<void> {
  const isSameCompanion = settings.companionUrl === server.companionUrl;
  const companionPinnedCertSha256 = isSameCompanion ? server.companionPinnedCertSha256 : null;
  return updateServer(server.id, { ...settings, companionPinnedCertSha256 });
}

/** Ends the session first, so that its sid never reaches the new address. */
export async function changeServerAddress(
  server: StoredServer,
  settings: TrustedSettings,
): Promise<void> {
  await detectPackages(settings);
  await signOut(server);
  setConnectionStatus(server.id, { state: "online" });
  await saveServerSettings(server, settings);
}

/** A certificate that the system trusts is not pinned, or each renewal would block the server. */
export async function trustNewCertificate(server: StoredServer, sha256: string): Promise<void> {
  const needsPin = (await findFingerprintToPin(server).catch(() => sha256)) !== null;
  await updateServer(server.id, { pinnedCertSha256: needsPin ? sha256 : null });
  setConnectionStatus(server.id, { state: "unknown" });
}

export async function removeServer(server: StoredServer): Promise<void> {
  await signOut(server);
  await removeServerTransfers(server.id);
  await deleteServer(server.id);
  await removeServerRecords(server.id);
}

export function switchServer(serverId: string): void {
  // The parameters of the pushed screens belong to the previous server.
  if (router.canDismiss()) router.dismissAll();
  void setActiveServer(serverId);
}
