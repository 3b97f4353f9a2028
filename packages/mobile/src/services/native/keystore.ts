import * as SecureStore from "expo-secure-store";
import { AppState } from "react-native";
import { i18n } from "../../locales/i18n.ts";
import type { Keystore, SecretKind } from "../keystore.ts";

const GATED_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: "session",
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: i18n.t("auth.biometricPrompt"),
};

const OPTIONS_BY_KIND: Record<SecretKind, SecureStore.SecureStoreOptions> = {
  session: GATED_OPTIONS,
  photoStation: GATED_OPTIONS,
  widget: {
    keychainService: "widget",
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  },
};

function getItemKey(kind: SecretKind, slot: number): string {
  return `${kind}-${slot}`;
}

/** Android ignores a biometric prompt that starts in the background, and the call never settles. */
async function waitUntilPromptAllowed(kind: SecretKind): Promise<void> {
  if (!OPTIONS_BY_KIND[kind].requireAuthentication || AppState.currentState !== "background")
    return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

async function readSecret(kind: SecretKind, slot: number): Promise<string | null> {
  await waitUntilPromptAllowed(kind);
  return SecureStore.getItemAsync(getItemKey(kind, slot), OPTIONS_BY_KIND[kind]);
}

function deleteSecret(kind: SecretKind, slot: number): Promise<void> {
  return SecureStore.deleteItemAsync(getItemKey(kind, slot), OPTIONS_BY_KIND[kind]);
}

async function writeSecret(kind: SecretKind, slot: number, secret: string): Promise<void> {
  await waitUntilPromptAllowed(kind);
  // On iOS, updating an item prompts and keeps the item's old accessibility.
  await deleteSecret(kind, slot);
  await SecureStore.setItemAsync(getItemKey(kind, slot), secret, OPTIONS_BY_KIND[kind]);
}

export const nativeKeystore: Keystore = {
  canUseBiometrics: SecureStore.canUseBiometricAuthentication,
  readSecret,
  writeSecret,
  deleteSecret,
};
