import type { InstalledPackages } from "@homebay/shared";
import type { AxiosInstance } from "axios";
import { z } from "zod";
import { encodePlainParameters } from "./encoding.ts";
import { formatCallName, parseResponse } from "./envelope.ts";
import { sendPostRequest } from "./transport.ts";

const apiInfoSchema = z.object({
  // Relative to /webapi/. The pattern keeps a request on the NAS and inside that directory.
  path: z.string().regex(/^(\w+\/)*\w+\.\w+$/),
  minVersion: z.number(),
  maxVersion: z.number(),
  requestFormat: z.string().optional(),
});
const apiCatalogSchema = z.record(z.string(), apiInfoSchema.optional().catch(undefined));

export type ApiInfo = z.infer<typeof apiInfoSchema>;
/** The APIs that a NAS offers, by name. */
export type ApiCatalog = z.infer<typeof apiCatalogSchema>;

/** Needs no session, so it also tells whether the NAS answers at all. */
export async function discoverApis(http: AxiosInstance, signal?: AbortSignal): Promise<ApiCatalog> {
  const call = { api: "SYNO.API.Info", version: 1, method: "query" };
  const body = encodePlainParameters({ ...call, query: "all" });
  const request = { path: "/webapi/query.cgi", body, signal };
  const text = await sendPostRequest(http, request, formatCallName(call));
  return parseResponse(call, text, apiCatalogSchema);
}

/** `photo` means Moments. Photo Station is a separate origin that the catalog never lists. */
export function getInstalledPackages(apiCatalog: ApiCatalog): InstalledPackages {
  return {
    video: "SYNO.VideoStation2.Streaming" in apiCatalog,
    photo: "SYNO.Photo.Browse.Item" in apiCatalog,
    download: "SYNO.DownloadStation.Task" in apiCatalog,
  };
}
