import { isPhotoStationInstalled, logInToPhotoStation } from "@homebay/dsm/photos";
import { parsePort } from "@homebay/shared";
import { z } from "zod";
import { findFingerprintToPin } from "../../../api/certificate.ts";
import { runWithAnonymousRoute } from "../../../api/nasConnection.ts";
import type { TrustedOrigin } from "../../../api/routeConfig.ts";
import {
  deleteSavedSecret,
  hasSavedSecret,
  readSavedSecret,
  saveSecret,
} from "../../../api/savedSecrets.ts";
import { UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { StoredServer } from "../../../stores/servers.ts";
import type { NasSession } from "../../../stores/sessions.ts";
import { defineAccountRecord, readRecord, writeRecord } from "../../../stores/storedRecord.ts";
import { showToast } from "../../../stores/toast.ts";
import { createPhotoStationError, throwPhotoStationError } from "./photoStationErrors.ts";
import { openPhotoStationSession, type PhotoStationSecret } from "./photoStationSession.ts";

interface PhotoStationSettings {
  port: number;
  account: string;
  pinnedCertSha256: string | null;
}

/** Null until Photo Station has answered on this NAS. */
export const getPhotoStationRecord = defineAccountRecord<PhotoStationSettings | null>({
  key: "photoStation",
  version: 1,
  defaultValue: null,
});

export const photoStationFormSchema = z.object({
  account: z.string().trim().min(1, i18n.t("auth.accountRequired")),
  password: z.string().min(1, i18n.t("auth.passwordRequired")),
  port: z
    .string()
    .transform(parsePort)
    .pipe(z.number(i18n.t("servers.form.portInvalid"))),
});

export interface SignInInput extends z.output<typeof photoStationFormSchema> {
  /** Present once the user has trusted this certificate. */
  trustedSha256?: string;
}

type SignInResult = { status: "signedIn" } | { status: "needsTrust"; sha256: string };

/** Photo Station is served by the NAS's web server, not on DSM's port. */
export function getDefaultPort({ useHttps }: StoredServer): number {
  return useHttps ? 443 : 80;
}

async function createSecret(
  session: NasSession,
  origin: TrustedOrigin,
  input: SignInInput,
): Promise<PhotoStationSecret> {
  const login = await runWithAnonymousRoute(origin, async (http) => {
    // The password goes only to a port on which Photo Station answers.
    if (!(await isPhotoStationInstalled(http))) throw createPhotoStationError("notInstalled");
    const { port, pinnedCertSha256 } = origin;
    await writeRecord(getPhotoStationRecord(session), {
      port,
      account: input.account,
      pinnedCertSha256,
    });
    return logInToPhotoStation(http, input);
  }).catch(throwPhotoStationError);
  return { ...login, origin, expiresAt: session.expiresAt };
}

/** Sends nothing before the certificate is trusted. The password is sent once and kept nowhere. */
export async function signInToPhotoStation(
  server: StoredServer,
  session: NasSession,
  input: SignInInput,
): Promise<SignInResult> {
  const address = { host: server.host, port: input.port, useHttps: server.useHttps };
  const sha256 = await findFingerprintToPin(address).catch(throwPhotoStationError);
  const trustedFingerprints = [
    server.pinnedCertSha256,
    readRecord(getPhotoStationRecord(session))?.pinnedCertSha256,
    input.trustedSha256,
  ];
  if (sha256 && !trustedFingerprints.includes(sha256)) return { status: "needsTrust", sha256 };

  const secret = await createSecret(session, { ...address, pinnedCertSha256: sha256 }, input);
  if (!session.signal.aborted && hasSavedSecret(server, "session")) {
    await saveSecret(server, "photoStation", secret).catch(() =>
      showToast(i18n.t("auth.biometricsNotSaved"), "warning"),
    );
  }
  await openPhotoStationSession(server, session, secret);
  return { status: "signedIn" };
}

export async function unlockPhotoStation(server: StoredServer, session: NasSession): Promise<void> {
  const secret = await readSavedSecret<PhotoStationSecret>(server, "photoStation").catch(() => {
    throw new UserFacingError(i18n.t("auth.unlockFailed"));
  });
  if (secret) await openPhotoStationSession(server, session, secret);
  else await deleteSavedSecret(server, "photoStation");
}
