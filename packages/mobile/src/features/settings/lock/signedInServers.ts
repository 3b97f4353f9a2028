import { getServers, type StoredServer } from "../../../stores/servers.ts";
import { findSession } from "../../../stores/sessions.ts";

/** The lock protects every open session, not only the active server's. */
export function getSignedInServers(): StoredServer[] {
  return getServers().filter(({ id }) => findSession(id) !== undefined);
}
