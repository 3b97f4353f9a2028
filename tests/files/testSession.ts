import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { getFileEntry } from "@homebay/dsm/file-station";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { startSignedInNas } from "../support/dsmClient.ts";
import { writeNasFiles } from "../support/nasFiles.ts";

/** The part of a session that Files uses, on a new NAS that holds `files`. */
export async function startTestSession(files, simulatorOptions = {}, account = ADMIN_ACCOUNT) {
  const { simulator, client } = await startSignedInNas(simulatorOptions, account);
  writeNasFiles(simulator, files);
  registerCleanup(() => queryClient.clear());
  const controller = new AbortController();
  const session = {
    serverId: crypto.randomUUID(),
    account: account.name,
    isAdmin: account === ADMIN_ACCOUNT,
    client,
    signal: controller.signal,
    close: () => controller.abort(),
  };
  const getEntries = (paths) => Promise.all(paths.map((path) => getFileEntry(client, path)));
  return { simulator, session, getEntries };
}
