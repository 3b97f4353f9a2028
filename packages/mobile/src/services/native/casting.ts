import { searchSsdp } from "../../../modules/nas-proxy/index.ts";
import type { CastingServices } from "../casting.ts";

export const nativeCastingServices: CastingServices = { searchSsdp };
