import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";
import { CastError } from "../receiver.ts";
import type { HttpLocation } from "./httpLocation.ts";
import { MAX_XML_LENGTH } from "./xml.ts";

/** A `cleartext` proxy route without credentials. Android forbids direct HTTP to the LAN. */
export interface RendererRoute {
  http: AxiosInstance;
  close(): Promise<void>;
}

export type OpenRendererRoute = (
  address: Pick<HttpLocation, "host" | "port">,
) => Promise<RendererRoute>;

/** Resolves for any status that the renderer sent, and rejects with `unreachable` otherwise. */
export async function sendRendererRequest(
  http: AxiosInstance,
  config: AxiosRequestConfig & { url: string; timeout: number },
): Promise<AxiosResponse<string>> {
  const sizeLimit = new AbortController();
  const response = await http
    .request<string>({
      ...config,
      responseType: "text",
      validateStatus: null,
      signal: sizeLimit.signal,
      onDownloadProgress({ loaded }) {
        if (loaded > MAX_XML_LENGTH) sizeLimit.abort();
      },
    })
    .catch(() => null);
  if (response === null || "x-proxy-error" in response.headers) {
    throw new CastError("unreachable", `Request for ${config.url}`);
  }
  return response;
}
