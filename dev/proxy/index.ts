export { startProxyControlServer } from "./controlServer.ts";
export { createNodeProxy, type NodeProxy } from "./nodeProxy.ts";
export { searchSsdp } from "./ssdp.ts";
