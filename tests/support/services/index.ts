import { createNodeProxy } from "@homebay/dev/proxy/index.ts";
import { createTestCastingServices } from "./casting.ts";
import { createTestSettingsServices } from "./settings.ts";
import { createTestTransferServices } from "./transfers.ts";
import { createTestWidgetServices } from "./widgets.ts";

function createTestKeystore() {
  const keystore = {
    secrets: new Map<string, string>(),
    promptCount: 0,
    isPromptAccepted: true,
    canUseBiometrics: () => true,
    async readSecret(kind, slot) {
      if (kind !== "widget") {
        keystore.promptCount += 1;
        if (!keystore.isPromptAccepted) throw new Error("Biometric prompt was cancelled");
      }
      return keystore.secrets.get(`${kind}-${slot}`) ?? null;
    },
    async writeSecret(kind, slot, secret) {
      keystore.secrets.set(`${kind}-${slot}`, secret);
    },
    async deleteSecret(kind, slot) {
      keystore.secrets.delete(`${kind}-${slot}`);
    },
  };
  return keystore;
}

function createTestForegroundService() {
  const runningTasks = new Set<string>();
  return {
    runningTasks,
    start: async (task) => void runningTasks.add(task),
    stop: async (task) => void runningTasks.delete(task),
  };
}

/** The services of one test phone. Each also exposes its state to the test. */
export function createTestServices() {
  return {
    nasProxy: createNodeProxy(),
    keystore: createTestKeystore(),
    foregroundService: createTestForegroundService(),
    ...createTestCastingServices(),
    ...createTestSettingsServices(),
    ...createTestTransferServices(),
    ...createTestWidgetServices(),
  };
}
