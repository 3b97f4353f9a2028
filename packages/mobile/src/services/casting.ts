import type { SearchSsdp } from "../../modules/nas-proxy/src/ssdp.ts";

export interface CastingServices {
  searchSsdp: SearchSsdp;
}
