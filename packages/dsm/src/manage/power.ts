import type { DsmClient } from "../client.ts";
import { isReplyLost } from "../lostReply.ts";
import { ignoredDataSchema } from "../schemas.ts";

export type PowerAction = "reboot" | "shutdown";

/**
 * Sends the request exactly once. With `unconfirmed`, the NAS may or may not be stopping. Unless
 * `isForced`, rejects with `tasks_running` while the NAS does work that should not be interrupted.
 */
export async function sendPowerRequest(
  client: DsmClient,
  action: PowerAction,
  { isForced }: { isForced: boolean },
): Promise<"accepted" | "unconfirmed"> {
  const parameters = { force: isForced, local: true };
  const request = { api: "SYNO.Core.System", version: 1, method: action, parameters };
  try {
    await client.sendWriteRequest(request, ignoredDataSchema);
    return "accepted";
  } catch (error) {
    if (isReplyLost(error)) return "unconfirmed";
    throw error;
  }
}
