/**
 * `session` and `photoStation` are behind the biometric gate. `widget` is the opt-in copy that a
 * background task can read.
 */
export const SECRET_KINDS = ["session", "photoStation", "widget"] as const;
export type SecretKind = (typeof SECRET_KINDS)[number];

/** Keychain items outlive an uninstall. Numbered slots let the first launch delete them all. */
export const KEYSTORE_SLOT_COUNT = 10;

export interface Keystore {
  canUseBiometrics(): boolean;
  /** Returns null for a missing or invalidated item. Rejects when the prompt is cancelled. */
  readSecret(kind: SecretKind, slot: number): Promise<string | null>;
  writeSecret(kind: SecretKind, slot: number, secret: string): Promise<void>;
  deleteSecret(kind: SecretKind, slot: number): Promise<void>;
}
