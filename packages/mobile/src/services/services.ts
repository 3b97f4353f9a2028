import type { ForegroundService } from "../../modules/nas-proxy/src/foregroundService.ts";
import type { NasProxy } from "../../modules/nas-proxy/src/types.ts";
import type { CastingServices } from "./casting.ts";
import type { Keystore } from "./keystore.ts";
import type { SettingsServices } from "./settings.ts";
import type { TransferServices } from "./transfers.ts";
import type { WidgetServices } from "./widgets.ts";

/** The device capabilities that have no working implementation off the phone. */
export interface Services
  extends CastingServices, SettingsServices, TransferServices, WidgetServices {
  nasProxy: NasProxy;
  keystore: Keystore;
  foregroundService: ForegroundService;
}

let providedServices: Services | undefined;

export function provideServices(services: Services): void {
  providedServices = services;
}

/** Returns the services that the entry point handed to `AppRoot` or to a background task. */
export function getServices(): Services {
  if (!providedServices) throw new Error("getServices was called before initializeApp");
  return providedServices;
}
