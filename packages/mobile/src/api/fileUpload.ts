import type { UploadEnvelope } from "@homebay/dsm/file-station";
import { ConnectionError } from "@homebay/shared";
import type { FileTransport, TransportRequest } from "../services/fileTransport.ts";
import type { RouteHandle } from "./proxyRoutes.ts";
import type { RouteConfig } from "./routeConfig.ts";

const PROXY_FAILURE_STATUS = 502;

interface UploadChannel {
  fileTransport: FileTransport;
  openRoute: (
    options: Pick<RouteConfig, "headers" | "bodyPrefix" | "bodySuffix">,
  ) => Promise<Pick<RouteHandle, "getBaseUrl" | "close">>;
}

/** Streams a file through a route that wraps it in `envelope`, and returns DSM's response text. */
export async function uploadInEnvelope(
  { fileTransport, openRoute }: UploadChannel,
  { target, contentType, bodyPrefix, bodySuffix }: UploadEnvelope,
  request: Omit<TransportRequest, "url">,
): Promise<string> {
  const headers = { "Content-Type": contentType };
  const route = await openRoute({ headers, bodyPrefix, bodySuffix });
  try {
    const url = (await route.getBaseUrl()) + target;
    // The route reports the exact connection failure to the session.
    const response = await fileTransport.uploadFile({ ...request, url }).catch(() => null);
    if (!response || response.status === PROXY_FAILURE_STATUS) {
      throw new ConnectionError("connection_lost");
    }
    return response.body;
  } finally {
    await route.close();
  }
}
