import { foregroundService, nativeNasProxy } from "../../../modules/nas-proxy/index.ts";
import type { Services } from "../services.ts";
import { nativeCastingServices } from "./casting.ts";
import { nativeKeystore } from "./keystore.ts";
import { nativeSettingsServices } from "./settings.ts";
import { nativeTransferServices } from "./transfers.ts";
import { nativeWidgetServices } from "./widgets.ts";

export const nativeServices: Services = {
  nasProxy: nativeNasProxy,
  keystore: nativeKeystore,
  foregroundService,
  ...nativeCastingServices,
  ...nativeSettingsServices,
  ...nativeTransferServices,
  ...nativeWidgetServices,
};
