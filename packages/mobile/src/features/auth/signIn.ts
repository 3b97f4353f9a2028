import {
  DsmClient,
  DsmError,
  isAdministrator,
  logIn,
  type LoginInput,
  SESSION_LIFETIME_DAYS,
} from "@homebay/dsm";
import { formatOrigin, type Session } from "@homebay/shared";
import dayjs from "dayjs";
import { pick } from "es-toolkit";
import { getApiCatalogQueryKey, refreshApiCatalog } from "../../api/apiCatalog.ts";
import { openNasConnection, runWithAnonymousRoute } from "../../api/nasConnection.ts";
import { queryClient } from "../../api/queryClient.ts";
import { deleteSavedSecrets, readSavedSecret, saveSecret } from "../../api/savedSecrets.ts";
import { endSession, handleServerError } from "../../api/sessionLifecycle.ts";
import { UserFacingError } from "../../lib/errorMessage.ts";
import { i18n } from "../../locales/i18n.ts";
import { findServer, type StoredServer, updateServer } from "../../stores/servers.ts";
import { insertSession } from "../../stores/sessions.ts";
import { showToast } from "../../stores/toast.ts";

export interface SignInInput extends LoginInput {
  isBiometricUnlockEnabled: boolean;
}

async function createSession(server: StoredServer, input: LoginInput): Promise<Session> {
  const credentials = await runWithAnonymousRoute(server, async (http) => {
    const apiCatalog = await refreshApiCatalog(server.id, http);
    queryClient.setQueryData(getApiCatalogQueryKey(server.id), apiCatalog);
    return logIn(new DsmClient({ http, getApiCatalog: () => apiCatalog }), input);
  }).catch((error: unknown) => {
    handleServerError(server.id, error);
    throw error;
  });

  return {
    ...credentials,
    serverId: server.id,
    createdAt: dayjs().toISOString(),
    expiresAt: dayjs().add(SESSION_LIFETIME_DAYS, "day").toISOString(),
  };
}

/** The server can be removed or edited during a slow login. Its sid must reach no other address. */
function assertServerUnchanged(server: StoredServer): void {
  const currentServer = findServer(server.id);
  if (!currentServer || formatOrigin(currentServer) !== formatOrigin(server)) {
    throw new DsmError("cancelled", "Server changed during sign-in");
  }
}

/** Puts the session behind the biometric gate. Rejects when the user cancels Android's prompt. */
export function saveSession(server: StoredServer, session: Session): Promise<void> {
  const secret = pick(session, ["serverId", "sid", "synoToken", "createdAt", "expiresAt"]);
  return saveSecret(server, "session", secret);
}

/** The password is sent once and kept nowhere. */
export async function signIn(server: StoredServer, input: SignInInput): Promise<void> {
  const session = await createSession(server, input);
  const connection = await openNasConnection(server, session);
  try {
    const identity = { account: input.account, isAdmin: await isAdministrator(connection.client) };
    assertServerUnchanged(server);
    // The saved secrets may belong to another account.
    await deleteSavedSecrets(server);
    await updateServer(server.id, identity);
    if (input.isBiometricUnlockEnabled) {
      await saveSession(server, session).catch(() =>
        showToast(i18n.t("auth.biometricsNotSaved"), "warning"),
      );
    }
    insertSession({ ...session, ...connection, ...identity });
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** Opens the saved session without asking the NAS, so it also works offline. */
export async function unlockSession(server: StoredServer): Promise<void> {
  const session = await readSavedSecret<Session>(server, "session").catch(() => {
    throw new UserFacingError(i18n.t("auth.unlockFailed"));
  });
  if (!session) return endSession(server.id, "expired");

  const connection = await openNasConnection(server, session);
  insertSession({ ...session, ...connection, account: server.account, isAdmin: server.isAdmin });
}
