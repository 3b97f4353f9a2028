import { SSDP_MULTICAST_ADDRESS } from "@homebay/mobile/src/features/casting/dlna/ssdp.ts";

/** A test switches a TV on by adding its fake renderer's reply to `lan.ssdpReplies`. */
export function createTestCastingServices() {
  const lan = { ssdpReplies: [], canSendMulticast: true };
  return {
    lan,
    async searchSsdp({ host }) {
      if (host !== SSDP_MULTICAST_ADDRESS)
        return lan.ssdpReplies.filter(({ address }) => address === host);
      if (lan.canSendMulticast) return lan.ssdpReplies;
      throw Object.assign(new Error("Multicast is not permitted"), { code: "unreachable" });
    },
  };
}
