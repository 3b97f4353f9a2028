import { type StoredRecord, updateRecord, useRecord } from "./storedRecord.ts";

interface Preferences {
  appearance: "system" | "light" | "dark";
  isBiometricUnlockEnabled: boolean;
}

const PREFERENCES_RECORD: StoredRecord<Preferences> = {
  key: "preferences",
  version: 1,
  defaultValue: { appearance: "system", isBiometricUnlockEnabled: false },
};

export function usePreferences(): Preferences {
  return useRecord(PREFERENCES_RECORD);
}

export function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  return updateRecord(PREFERENCES_RECORD, (preferences) => ({ ...preferences, ...changes }));
}
