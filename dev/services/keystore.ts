import type { Keystore } from "@homebay/mobile/src/services/keystore.ts";

/** Survives a reload, which stands in for restarting the app. It never prompts. */
export const browserKeystore: Keystore = {
  canUseBiometrics: () => true,
  readSecret: (kind, slot) => Promise.resolve(sessionStorage.getItem(`${kind}-${slot}`)),
  writeSecret(kind, slot, secret) {
    sessionStorage.setItem(`${kind}-${slot}`, secret);
    return Promise.resolve();
  },
  deleteSecret(kind, slot) {
    sessionStorage.removeItem(`${kind}-${slot}`);
    return Promise.resolve();
  },
};
