import { uniqBy } from "es-toolkit";
import type { SsdpReply } from "../../../../modules/nas-proxy/src/ssdp.ts";
import type { Receiver } from "../receiver.ts";
import { parseDescription, type RendererDescription } from "./description.ts";
import { DlnaConnection } from "./dlnaConnection.ts";
import type { HttpLocation } from "./httpLocation.ts";
import { type OpenRendererRoute, sendRendererRequest } from "./rendererRoute.ts";
import { parseSsdpReplies } from "./ssdp.ts";

const DESCRIPTION_TIMEOUT_MS = 3_000;

/** Returns null for a device that does not answer, so that it hides no other device. */
async function fetchDescription(
  location: HttpLocation,
  openRoute: OpenRendererRoute,
): Promise<RendererDescription | null> {
  const route = await openRoute(location);
  const request = { url: location.target, timeout: DESCRIPTION_TIMEOUT_MS };
  const fetchXml = async (): Promise<string> =>
    (await sendRendererRequest(route.http, request)).data;
  try {
    // A Samsung TV can answer its first request with an empty body.
    return parseDescription((await fetchXml()) || (await fetchXml()), location);
  } catch {
    return null;
  } finally {
    await route.close();
  }
}

/** Returns the renderers behind the replies to an SSDP search. */
export async function resolveDlnaReceivers(
  replies: readonly SsdpReply[],
  openRoute: OpenRendererRoute,
): Promise<Receiver[]> {
  const descriptions = await Promise.all(
    parseSsdpReplies(replies).map((location) => fetchDescription(location, openRoute)),
  );
  const renderers = descriptions.filter((description) => description !== null);
  return uniqBy(renderers, (renderer) => renderer.id).map((renderer) => ({
    id: renderer.id,
    name: renderer.name,
    protocol: "dlna",
    address: renderer.control.host,
    connect: async () => new DlnaConnection(renderer, await openRoute(renderer.control)),
  }));
}
