import { canRefreshInBackground } from "../../api/widgetSession.ts";
import { getServices } from "../../services/services.ts";
import { getConnectionStatus } from "../../stores/connectionStatus.ts";
import { getSnapshotRecord } from "../../stores/overviewSnapshot.ts";
import { findServer, type StoredServer } from "../../stores/servers.ts";
import {
  type AccountScope,
  defineServerRecord,
  readRecord,
  writeRecord,
} from "../../stores/storedRecord.ts";
import type { WidgetSource } from "./widgetContent.ts";

const getOfflineTimeRecord = defineServerRecord<number | null>({
  key: "widgetOfflineAtMs",
  version: 1,
  defaultValue: null,
});

/** A widget follows the account that signed in to its server last. */
export function getAccountScope({ id, account }: StoredServer): AccountScope {
  return { serverId: id, account };
}

/** Stores the connection status, which the process that draws next may not have. */
export async function saveReachability({ id }: StoredServer): Promise<void> {
  const { state } = getConnectionStatus(id);
  const record = getOfflineTimeRecord(id);
  const offlineAtMs = state === "online" ? null : Date.now();
  if (state !== "unknown" && offlineAtMs !== readRecord(record)) {
    await writeRecord(record, offlineAtMs);
  }
}

/** Returns null for a server that was removed. */
export function readWidgetSource(serverId: string): WidgetSource | null {
  const server = findServer(serverId);
  if (!server) return null;
  return {
    server,
    snapshot: readRecord(getSnapshotRecord(getAccountScope(server))),
    offlineAtMs: readRecord(getOfflineTimeRecord(serverId)),
    canRefresh: canRefreshInBackground(server),
    hasTimeline: getServices().widgetHost.hasTimeline,
  };
}
