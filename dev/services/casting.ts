import type { SsdpReply } from "@homebay/mobile/modules/nas-proxy/src/ssdp.ts";
import { SSDP_MULTICAST_ADDRESS } from "@homebay/mobile/src/features/casting/dlna/ssdp.ts";
import type { CastingServices } from "@homebay/mobile/src/services/casting.ts";
import { delay } from "es-toolkit";

/** A browser has no UDP, so the launcher passes the replies of its fake renderer. */
const replies = JSON.parse(process.env.EXPO_PUBLIC_SSDP_REPLIES ?? "[]") as SsdpReply[];

export const browserCastingServices: CastingServices = {
  async searchSsdp({ host, timeoutMs }) {
    await delay(timeoutMs);
    return replies.filter(({ address }) => host === SSDP_MULTICAST_ADDRESS || host === address);
  },
};
