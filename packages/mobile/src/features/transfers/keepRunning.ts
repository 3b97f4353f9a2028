import { noop } from "es-toolkit";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { i18n } from "../../locales/i18n.ts";
import { getServices } from "../../services/services.ts";

const TASK_NAME = "transfers";

/**
 * Keeps the screen on, and on Android the process running in the background. Transfers work in the
 * foreground without either, so a refusal by the system is ignored.
 */
export function setKeepRunning(isNeeded: boolean): void {
  const { foregroundService } = getServices();
  if (isNeeded) {
    const notification = i18n.t("transfers.notification", { returnObjects: true });
    activateKeepAwakeAsync(TASK_NAME).catch(noop);
    foregroundService.start(TASK_NAME, notification).catch(noop);
  } else {
    deactivateKeepAwake(TASK_NAME).catch(noop);
    foregroundService.stop(TASK_NAME).catch(noop);
  }
}
