export interface SettingsServices {
  /** Prompts for biometrics or the device passcode. Resolves to false on failure or cancellation. */
  authenticateUser: () => Promise<boolean>;
  /** Returns the bytes on disk that `clearImageCache` frees. */
  getImageCacheSize: () => Promise<number>;
}
