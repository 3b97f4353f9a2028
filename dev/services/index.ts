import type { Services } from "@homebay/mobile/src/services/services.ts";
import { asyncNoop } from "es-toolkit";
import { createBrowserProxy } from "../proxy/browserProxy.ts";
import { browserCastingServices } from "./casting.ts";
import { browserKeystore } from "./keystore.ts";
import { browserSettingsServices } from "./settings.ts";
import { browserTransferServices } from "./transfers.ts";
import { browserWidgetServices } from "./widgets.ts";

export const browserServices: Services = {
  nasProxy: createBrowserProxy(String(process.env.EXPO_PUBLIC_PROXY_CONTROL_URL)),
  keystore: browserKeystore,
  foregroundService: { start: asyncNoop, stop: asyncNoop },
  ...browserCastingServices,
  ...browserSettingsServices,
  ...browserTransferServices,
  ...browserWidgetServices,
};
