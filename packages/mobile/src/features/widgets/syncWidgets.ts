import { Mutex } from "es-toolkit";
import { deleteSavedSecret, hasSavedSecret } from "../../api/savedSecrets.ts";
import { saveWidgetSession } from "../../api/widgetSession.ts";
import { getServices } from "../../services/services.ts";
import type { WidgetContent, WidgetSize } from "../../services/widgets.ts";
import { getServers, type StoredServer } from "../../stores/servers.ts";
import { defineAccountRecord, readRecord } from "../../stores/storedRecord.ts";
import { assignPendingConfig, findWidgetConfig, resizeConfig } from "./widgetConfigs.ts";
import { createSetupContent, createWidgetContent } from "./widgetContent.ts";
import { getAccountScope, readWidgetSource } from "./widgetSource.ts";

const syncMutex = new Mutex();

/** The user's consent to an ungated session copy. It also covers the account's later sessions. */
export const getBackgroundConsentRecord = defineAccountRecord<boolean>({
  key: "widgetBackgroundConsent",
  version: 1,
  defaultValue: false,
});

function readContent(widgetId: string, size: WidgetSize, nowMs: number): WidgetContent {
  const config = findWidgetConfig(widgetId);
  if (!config) return createSetupContent({ widgetId, size }, "notConfigured");
  const source = readWidgetSource(config.serverId);
  return createWidgetContent({ ...resizeConfig(config, size), widgetId }, source, nowMs);
}

export async function listServersWithWidgets(): Promise<StoredServer[]> {
  const targets = await getServices().widgetHost.listTargets();
  const serverIds = targets.map(({ widgetId }) => findWidgetConfig(widgetId)?.serverId);
  return getServers().filter(({ id }) => serverIds.includes(id));
}

async function syncSessionCopy(server: StoredServer, hasWidget: boolean): Promise<void> {
  const isAllowed = hasWidget && readRecord(getBackgroundConsentRecord(getAccountScope(server)));
  if (isAllowed) await saveWidgetSession(server);
  // `hasSavedSecret` is also false for an expired copy that the keystore still holds.
  if (!isAllowed || !hasSavedSecret(server, "widget")) await deleteSavedSecret(server, "widget");
}

/** Updates the widgets, session copies and task schedule from stored state. Sends no request. */
export async function syncWidgets(): Promise<void> {
  const { widgetHost, setWidgetTaskScheduled } = getServices();
  await syncMutex.acquire();
  try {
    await assignPendingConfig(await widgetHost.listTargets());
    const serverIds = (await listServersWithWidgets()).map(({ id }) => id);
    // A keystore failure must not leave an old drawing that looks current.
    await Promise.all(
      getServers().map((server) => syncSessionCopy(server, serverIds.includes(server.id))),
    ).finally(() => widgetHost.drawWidgets(readContent));
    // The task runs without a session too, because it also redraws the age.
    await setWidgetTaskScheduled(serverIds.length > 0);
  } finally {
    syncMutex.release();
  }
}
