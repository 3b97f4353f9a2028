import type { ApiCatalog } from "@homebay/dsm";
import type { Server } from "@homebay/shared";
import {
  defineServerRecord,
  readRecord,
  type StoredRecord,
  updateRecord,
  useRecord,
} from "./storedRecord.ts";

export interface StoredServer extends Server {
  keystoreSlot: number;
}

interface ServerList {
  servers: StoredServer[];
  activeServerId: string | null;
}

const SERVER_LIST_RECORD: StoredRecord<ServerList> = {
  key: "servers",
  version: 1,
  defaultValue: { servers: [], activeServerId: null },
};

/** Kept so that an unlocked session can call DSM without a discovery request first. */
export const getApiCatalogRecord = defineServerRecord<ApiCatalog>({
  key: "apiCatalog",
  version: 1,
  defaultValue: {},
});

export function getServers(): StoredServer[] {
  return readRecord(SERVER_LIST_RECORD).servers;
}

export function findServer(serverId: string): StoredServer | undefined {
  return getServers().find(({ id }) => id === serverId);
}

export function useServers(): StoredServer[] {
  return useRecord(SERVER_LIST_RECORD).servers;
}

export function useActiveServer(): StoredServer | undefined {
  const { servers, activeServerId } = useRecord(SERVER_LIST_RECORD);
  return servers.find(({ id }) => id === activeServerId) ?? servers[0];
}

export function setActiveServer(activeServerId: string): Promise<void> {
  return updateRecord(SERVER_LIST_RECORD, (list) => ({ ...list, activeServerId }));
}

/** Adds the server and makes it the active one. */
export function insertServer(server: StoredServer): Promise<void> {
  return updateRecord(SERVER_LIST_RECORD, ({ servers }) => ({
    servers: [...servers, server],
    activeServerId: server.id,
  }));
}

export function updateServer(serverId: string, changes: Partial<Server>): Promise<void> {
  return updateRecord(SERVER_LIST_RECORD, (list) => ({
    ...list,
    servers: list.servers.map((server) =>
      server.id === serverId ? { ...server, ...changes } : server,
    ),
  }));
}

export function deleteServer(serverId: string): Promise<void> {
  return updateRecord(SERVER_LIST_RECORD, ({ servers, activeServerId }) => ({
    servers: servers.filter(({ id }) => id !== serverId),
    activeServerId: activeServerId === serverId ? null : activeServerId,
  }));
}
