import { isFileStationManager } from "@homebay/dsm";
import type { TransferLogPage } from "@homebay/shared/companion";
import { listTransfers } from "../repositories/transferLog.ts";
import type { RequestContext } from "./context.ts";
import { getMaxSequence, type PageRequest, toPage } from "./paging.ts";

export async function getTransferLogPage(
  context: RequestContext,
  pageRequest: PageRequest,
): Promise<TransferLogPage> {
  const { state, client, shares, visibility } = context;
  const { limit } = pageRequest;
  const accountFilter = (await isFileStationManager(client)) ? null : context.account;
  const rows = await listTransfers(state, accountFilter, getMaxSequence(pageRequest), limit + 1);
  const page = toPage(rows, limit, (row) => row.sequence);
  const accessiblePaths = await visibility.findAccessiblePaths(page.items.map((row) => row.path));
  return {
    nextCursor: page.nextCursor,
    items: page.items.map(({ id, createdAt, account, path, kind, bytes }) => ({
      id,
      time: new Date(createdAt).toISOString(),
      account,
      filePath: accessiblePaths.has(path) ? shares.toNasPath(path) : null,
      kind,
      bytes,
      destination: "model provider",
    })),
  };
}
