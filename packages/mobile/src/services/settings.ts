export interface SettingsServices {
  /**
   * Prompts for biometrics or the device passcode. Resolves to false on failure or cancellation,
   * and to true on a device that has neither.
   */
  authenticateUser: () => Promise<boolean>;
  /** Returns the bytes on disk that `clearImageCache` frees. */
  getImageCacheSize: () => Promise<number>;
}
