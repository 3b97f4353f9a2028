import type { DsmClient } from "@homebay/dsm";
import { listDownloadTasks } from "@homebay/dsm/download-station";
import { openNasConnection } from "../../api/nasConnection.ts";
import { restartProxy } from "../../api/proxyRoutes.ts";
import { SNAPSHOT_READERS } from "../../api/snapshotReaders.ts";
import { canRefreshInBackground, readWidgetSession } from "../../api/widgetSession.ts";
import { REFRESH_INTERVAL_MINUTES } from "../../services/widgets.ts";
import {
  type OverviewSnapshot,
  summarizeDownloads,
  updateSnapshot,
} from "../../stores/overviewSnapshot.ts";
import { findServer, type StoredServer } from "../../stores/servers.ts";
import { findSession } from "../../stores/sessions.ts";
import { defineServerRecord, readRecord, writeRecord } from "../../stores/storedRecord.ts";
import { listServersWithWidgets, syncWidgets } from "./syncWidgets.ts";
import { getAccountScope, saveReachability } from "./widgetSource.ts";

const REFRESH_INTERVAL_MS = REFRESH_INTERVAL_MINUTES * 60_000;

const getAttemptTimeRecord = defineServerRecord<number>({
  key: "widgetAttemptAtMs",
  version: 1,
  defaultValue: 0,
});

async function readDownloads(server: StoredServer, client: DsmClient): Promise<OverviewSnapshot> {
  return { downloads: summarizeDownloads(await listDownloadTasks(client, server)) };
}

/** Reads every part, since Overview shows the same snapshot. A failed part keeps its old time. */
async function refreshSnapshot(server: StoredServer, client: DsmClient): Promise<void> {
  const { isAdmin, packages } = server;
  const requests = Object.values(SNAPSHOT_READERS)
    .filter(({ isAdminOnly }) => isAdmin || !isAdminOnly)
    .map(({ readPart }) => readPart({ client, isAdmin }));
  if (packages.download) requests.push(readDownloads(server, client));

  await Promise.allSettled(
    requests.map(async (request) => {
      const changes = await request;
      if (findServer(server.id)) await updateSnapshot(getAccountScope(server), changes);
    }),
  );
}

async function refreshWithSessionCopy(server: StoredServer): Promise<void> {
  const credentials = await readWidgetSession(server);
  if (!credentials) return;
  const connection = await openNasConnection(server, credentials);
  await refreshSnapshot(server, connection.client).finally(connection.close);
}

function isRefreshDue(server: StoredServer): boolean {
  // The absolute value also covers a device clock that was set back.
  const elapsedMs = Math.abs(Date.now() - readRecord(getAttemptTimeRecord(server.id)));
  return elapsedMs >= REFRESH_INTERVAL_MS && canRefreshInBackground(server);
}

async function refreshServer(server: StoredServer): Promise<void> {
  // Written before any other step, so that a concurrent trigger finds the refresh not due.
  await writeRecord(getAttemptTimeRecord(server.id), Date.now());
  const session = findSession(server.id);
  await (session ? refreshSnapshot(server, session.client) : refreshWithSessionCopy(server));
  await saveReachability(server);
}

/** Serves every background trigger. It draws the cache first, as the system may stop it early. */
export async function refreshWidgets(): Promise<void> {
  await restartProxy();
  await syncWidgets();
  const dueServers = (await listServersWithWidgets()).filter(isRefreshDue);
  if (dueServers.length === 0) return;
  await Promise.allSettled(dueServers.map(refreshServer));
  await syncWidgets();
}
