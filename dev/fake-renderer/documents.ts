import XmlBuilder from "fast-xml-builder";
import { XMLParser } from "fast-xml-parser";
import type { RendererQuirks } from "./brands.ts";

export const SERVICE_TYPE = "urn:schemas-upnp-org:service:AVTransport:1";

export type SoapArguments = Partial<Record<string, string>>;

interface SoapEnvelope {
  Envelope: { Body: Record<string, SoapArguments> };
}
interface DidlDocument {
  "DIDL-Lite"?: { item: { title: string; res: { "@_protocolInfo": string } } };
}

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  ignoreAttributes: false,
});
const builder = new XmlBuilder({ ignoreAttributes: false });

export class UpnpFault extends Error {
  readonly code: number;

  constructor(code: number) {
    super(`UPnP error ${code}`);
    this.code = code;
  }
}

export function buildDescription(name: string, origin: string, quirks: RendererQuirks): string {
  const service = [
    { serviceType: "urn:schemas-upnp-org:service:RenderingControl:1", controlURL: "/volume" },
    { serviceType: SERVICE_TYPE, controlURL: quirks.controlUrl },
  ];
  return builder.build({
    root: {
      "@_xmlns": "urn:schemas-upnp-org:device-1-0",
      device: { friendlyName: name, UDN: `uuid:${origin}`, serviceList: { service } },
      ...(quirks.hasUrlBase && { URLBase: `${origin}/` }),
    },
  });
}

export function parseActionArguments(xml: string, action: string): SoapArguments {
  const actionArguments = (parser.parse(xml) as SoapEnvelope).Envelope.Body[action];
  if (actionArguments?.InstanceID !== "0") throw new UpnpFault(402);
  return actionArguments;
}

export function parseMetadata(xml: string): { title?: string; mimeType?: string } {
  const item = (parser.parse(xml) as DidlDocument)["DIDL-Lite"]?.item;
  return { title: item?.title, mimeType: item?.res["@_protocolInfo"].split(":")[2] };
}

function buildEnvelope(body: object): string {
  return builder.build({
    "s:Envelope": { "@_xmlns:s": "http://schemas.xmlsoap.org/soap/envelope/", "s:Body": body },
  });
}

export function buildActionResponse(action: string, result: SoapArguments): string {
  return buildEnvelope({ [`u:${action}Response`]: { "@_xmlns:u": SERVICE_TYPE, ...result } });
}

export function buildFault({ code }: UpnpFault): string {
  return buildEnvelope({
    "s:Fault": {
      faultcode: "s:Client",
      faultstring: "UPnPError",
      detail: { UPnPError: { errorCode: code } },
    },
  });
}
