import { focusManager } from "@tanstack/react-query";
import { partition, throttle } from "es-toolkit";
import { Platform } from "react-native";
import { createStore } from "zustand";
import { invalidateFileQueries } from "../../api/fileQueries.ts";
import { getServices } from "../../services/services.ts";
import { getConnectionStatus } from "../../stores/connectionStatus.ts";
import { findSession, type NasSession } from "../../stores/sessions.ts";
import { type AccountScope, readRecord, writeRecord } from "../../stores/storedRecord.ts";
import { getDownloadDirectory } from "./downloadDirectory.ts";
import { deleteExportedFiles } from "./fileExport.ts";
import { setKeepRunning } from "./keepRunning.ts";
import { recoverTransfers } from "./queue/recovery.ts";
import { StagingArea } from "./queue/stagingArea.ts";
import type { Transfer } from "./queue/transfer.ts";
import { TransferQueue } from "./queue/transferQueue.ts";
import { getCameraRecord, getTransfersRecord } from "./records.ts";

const LISTING_REFRESH_INTERVAL_MS = 5_000;

interface QueueEntry {
  scope: AccountScope;
  queue: TransferQueue;
  staging: StagingArea;
  loading?: Promise<void>;
}

const queueStore = createStore<{ entries: QueueEntry[]; isBusy: boolean }>(() => ({
  entries: [],
  isBusy: false,
}));

function isSameAccount(first: AccountScope, second: AccountScope): boolean {
  return (
    first.serverId === second.serverId &&
    first.account.toLowerCase() === second.account.toLowerCase()
  );
}

function findUsableSession(scope: AccountScope): NasSession | undefined {
  const session = findSession(scope.serverId);
  const isOffline = getConnectionStatus(scope.serverId).state === "offline";
  // iOS closes the proxy's sockets soon after the app leaves the foreground.
  const isSuspended = Platform.OS === "ios" && !focusManager.isFocused();
  return session && isSameAccount(session, scope) && !isOffline && !isSuspended
    ? session
    : undefined;
}

function updateBusyState(): void {
  const { entries, isBusy: wasBusy } = queueStore.getState();
  const isBusy = entries.some(({ queue }) => queue.isBusy());
  if (isBusy === wasBusy) return;
  queueStore.setState({ isBusy });
  setKeepRunning(isBusy);
}

function createEntry({ serverId, account }: AccountScope): QueueEntry {
  const scope = { serverId, account };
  const services = getServices();
  const staging = new StagingArea(services.localFiles, [serverId, account.toLowerCase()]);
  // The queue of a removed server must neither run nor write its record again.
  const isRegistered = (): boolean => queueStore.getState().entries.includes(entry);
  const refreshListings = throttle(
    () => void invalidateFileQueries(scope),
    LISTING_REFRESH_INTERVAL_MS,
  );

  const queue: TransferQueue = new TransferQueue({
    services,
    staging,
    getDownloadDirectory,
    getConnection: () => (isRegistered() ? findUsableSession(scope) : undefined),
    saveTransfers: async (transfers) => {
      if (isRegistered()) await writeRecord(getTransfersRecord(scope), transfers);
    },
    onUploaded: () => {
      if (queue.isBusy()) {
        refreshListings();
      } else {
        refreshListings.cancel();
        void invalidateFileQueries(scope);
      }
    },
  });
  queue.list.subscribe(updateBusyState);
  const entry = { scope, queue, staging };
  return entry;
}

function getEntry(scope: AccountScope): QueueEntry {
  const { entries } = queueStore.getState();
  const existingEntry = entries.find((entry) => isSameAccount(entry.scope, scope));
  if (existingEntry) return existingEntry;
  const entry = createEntry(scope);
  queueStore.setState({ entries: [...entries, entry] });
  return entry;
}

async function loadStoredTransfers({ scope, queue, staging }: QueueEntry): Promise<void> {
  const storedTransfers = readRecord(getTransfersRecord(scope));
  const { directoryPath } = readRecord(getCameraRecord(scope));
  void queue.insert(await recoverTransfers(staging, storedTransfers, directoryPath));
}

/** Reads the stored queue once per process, before anything can replace its record. */
async function loadQueue(scope: AccountScope): Promise<TransferQueue> {
  const entry = getEntry(scope);
  entry.loading ??= loadStoredTransfers(entry).catch((error: unknown) => {
    entry.loading = undefined;
    throw error;
  });
  await entry.loading;
  return entry.queue;
}

export function getTransferQueue(scope: AccountScope): TransferQueue {
  return getEntry(scope).queue;
}

export async function addTransfers(scope: AccountScope, transfers: Transfer[]): Promise<void> {
  await (await loadQueue(scope)).add(transfers);
}

/** Call after a sign-in, a reconnection and a return to the foreground. */
export async function resumeTransfers(scope: AccountScope): Promise<void> {
  (await loadQueue(scope)).resume();
  updateBusyState();
  // Android refuses to start the service from the background, so it may not be running yet.
  if (queueStore.getState().isBusy) setKeepRunning(true);
}

/** Deletes the queues and files of all its accounts. The server must be signed out. */
export async function removeServerTransfers(serverId: string): Promise<void> {
  const [removedEntries, entries] = partition(
    queueStore.getState().entries,
    ({ scope }) => scope.serverId === serverId,
  );
  queueStore.setState({ entries });
  for (const { queue } of removedEntries) {
    queue.cancel(queue.list.getDisplayIds());
    await queue.remove(queue.list.getDisplayIds());
  }
  const { localFiles } = getServices();
  await localFiles.deleteDirectory(localFiles.getStorageUri(serverId));
  await deleteExportedFiles();
}
