import type { IsoDateTime } from "@homebay/shared";
import dayjs from "dayjs";
import { range } from "es-toolkit";
import { KEYSTORE_SLOT_COUNT, SECRET_KINDS, type SecretKind } from "../services/keystore.ts";
import { getServices } from "../services/services.ts";
import type { StoredServer } from "../stores/servers.ts";
import {
  defineServerRecord,
  readRecord,
  type StoredRecord,
  updateRecord,
  useRecord,
  writeRecord,
} from "../stores/storedRecord.ts";

interface ExpiringSecret {
  expiresAt: IsoDateTime;
}

const SECRET_FORMAT_VERSION = 1;

/** Tells which secrets the keystore holds, without a biometric prompt. */
const getExpiryRecord = defineServerRecord<Partial<Record<SecretKind, IsoDateTime>>>({
  key: "secretExpiry",
  version: 1,
  defaultValue: {},
});

const HAS_LAUNCHED_RECORD: StoredRecord<boolean> = {
  key: "hasLaunched",
  version: 1,
  defaultValue: false,
};

function isUnexpired(expiresAt: IsoDateTime | undefined): boolean {
  return expiresAt !== undefined && dayjs().isBefore(expiresAt);
}

function setExpiry(server: StoredServer, kind: SecretKind, expiresAt?: IsoDateTime): Promise<void> {
  return updateRecord(getExpiryRecord(server.id), (expiry) => ({ ...expiry, [kind]: expiresAt }));
}

export function hasSavedSecret(server: StoredServer, kind: SecretKind): boolean {
  return isUnexpired(readRecord(getExpiryRecord(server.id))[kind]);
}

export function useHasSavedSecret(server: StoredServer, kind: SecretKind): boolean {
  return isUnexpired(useRecord(getExpiryRecord(server.id))[kind]);
}

/** For a gated kind, Android prompts; the promise rejects when the user cancels. */
export async function saveSecret(
  server: StoredServer,
  kind: SecretKind,
  secret: ExpiringSecret,
): Promise<void> {
  const text = JSON.stringify({ version: SECRET_FORMAT_VERSION, value: secret });
  await getServices().keystore.writeSecret(kind, server.keystoreSlot, text);
  await setExpiry(server, kind, secret.expiresAt);
}

/** Returns what `saveSecret` stored, or null when it expired or the system invalidated it. */
export async function readSavedSecret<Secret extends ExpiringSecret>(
  server: StoredServer,
  kind: SecretKind,
): Promise<Secret | null> {
  if (!hasSavedSecret(server, kind)) return null;
  const text = await getServices().keystore.readSecret(kind, server.keystoreSlot);
  return text === null ? null : (JSON.parse(text) as { value: Secret }).value;
}

export async function deleteSavedSecret(server: StoredServer, kind: SecretKind): Promise<void> {
  await Promise.all([
    setExpiry(server, kind),
    getServices().keystore.deleteSecret(kind, server.keystoreSlot),
  ]);
}

export async function deleteSavedSecrets(server: StoredServer): Promise<void> {
  await Promise.all(SECRET_KINDS.map((kind) => deleteSavedSecret(server, kind)));
}

/** On the first launch, deletes the keychain items that an earlier installation left. */
export async function deleteOrphanedSecrets(): Promise<void> {
  if (readRecord(HAS_LAUNCHED_RECORD)) return;
  const { keystore } = getServices();
  await Promise.all(
    range(KEYSTORE_SLOT_COUNT).flatMap((slot) =>
      SECRET_KINDS.map((kind) => keystore.deleteSecret(kind, slot)),
    ),
  );
  await writeRecord(HAS_LAUNCHED_RECORD, true);
}
