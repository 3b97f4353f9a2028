import { BlockList, isIPv6 } from "node:net";

const LOOPBACK_ADDRESSES = new BlockList();
LOOPBACK_ADDRESSES.addSubnet("127.0.0.0", 8);
LOOPBACK_ADDRESSES.addAddress("::1", "ipv6");

/** Accepts a socket address or a URL's host name, which has brackets around an IPv6 address. */
export function isLoopbackHost(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, "");
  return (
    address === "localhost" || LOOPBACK_ADDRESSES.check(address, isIPv6(address) ? "ipv6" : "ipv4")
  );
}
