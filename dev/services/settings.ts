import { i18n } from "@homebay/mobile/src/locales/i18n.ts";
import type { SettingsServices } from "@homebay/mobile/src/services/settings.ts";

export const browserSettingsServices: SettingsServices = {
  authenticateUser: () => Promise.resolve(window.confirm(i18n.t("auth.biometricPrompt"))),
  // The proxy marks every response `no-store`, so the browser keeps no image on disk.
  getImageCacheSize: () => Promise.resolve(0),
};
