/** A test replaces either function through `serviceOverrides`, or by assigning to `services`. */
export function createTestSettingsServices() {
  return { authenticateUser: async () => true, getImageCacheSize: async () => 0 };
}
