import type { DsmCredentials } from "@homebay/dsm";
import type { Session } from "@homebay/shared";
import { pick } from "es-toolkit";
import type { StoredServer } from "../stores/servers.ts";
import { findSession } from "../stores/sessions.ts";
import { deleteSavedSecret, hasSavedSecret, readSavedSecret, saveSecret } from "./savedSecrets.ts";

type WidgetSession = DsmCredentials & Pick<Session, "expiresAt">;

/** True while a keystore session is valid and usable without a biometric prompt. */
export function canRefreshInBackground(server: StoredServer): boolean {
  const isUnlocked = findSession(server.id) !== undefined && hasSavedSecret(server, "session");
  return isUnlocked || hasSavedSecret(server, "widget");
}

/** Copies the open session, if there is one, to the keystore item that has no biometric gate. */
export async function saveWidgetSession(server: StoredServer): Promise<void> {
  const session = findSession(server.id);
  if (!session || hasSavedSecret(server, "widget")) return;
  await saveSecret(server, "widget", pick(session, ["sid", "synoToken", "expiresAt"]));
  // A session that ended during the write must leave no copy.
  if (findSession(server.id) !== session) await deleteSavedSecret(server, "widget");
}

/** Only for refreshing widgets. ESLint rejects any other import. */
export function readWidgetSession(server: StoredServer): Promise<WidgetSession | null> {
  return readSavedSecret<WidgetSession>(server, "widget");
}
