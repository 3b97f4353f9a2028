import type { AxiosInstance } from "axios";
import { z } from "zod";
import { CastError } from "../receiver.ts";
import type { RendererDescription } from "./description.ts";
import { sendRendererRequest } from "./rendererRoute.ts";
import { buildXml, parseXml } from "./xml.ts";

/** A TV can probe the media before it answers `SetAVTransportURI`. */
const ACTION_TIMEOUT_MS = 15_000;
/** UPnP's "playing failed" and "illegal MIME type". */
const FORMAT_FAULT_CODES = ["704", "714"];

export type SoapArguments = Partial<Record<string, string>>;

const envelopeSchema = z.object({
  Envelope: z.object({ Body: z.record(z.string(), z.unknown()) }),
});
const resultSchema = z.record(z.string(), z.string().catch("")).catch({});
const faultSchema = z.object({
  detail: z.object({ UPnPError: z.object({ errorCode: z.string() }) }),
});

function buildEnvelope(
  serviceType: string,
  action: string,
  actionArguments: SoapArguments,
): string {
  return buildXml({
    "?xml": { "@version": "1.0", "@encoding": "utf-8" },
    "s:Envelope": {
      "@xmlns:s": "http://schemas.xmlsoap.org/soap/envelope/",
      "@s:encodingStyle": "http://schemas.xmlsoap.org/soap/encoding/",
      "s:Body": {
        [`u:${action}`]: { "@xmlns:u": serviceType, InstanceID: "0", ...actionArguments },
      },
    },
  });
}

/** Sends an AVTransport action with its arguments in order, and returns its output arguments. */
export async function sendSoapAction(
  http: AxiosInstance,
  { serviceType, control }: RendererDescription,
  action: string,
  actionArguments: SoapArguments,
): Promise<SoapArguments> {
  const { status, data } = await sendRendererRequest(http, {
    method: "POST",
    url: control.target,
    data: buildEnvelope(serviceType, action, actionArguments),
    headers: {
      "Content-Type": 'text/xml; charset="utf-8"',
      SOAPACTION: `"${serviceType}#${action}"`,
    },
    timeout: ACTION_TIMEOUT_MS,
  });
  const body = parseXml(data, envelopeSchema)?.Envelope.Body;
  if (status === 200) return resultSchema.parse(body?.[`${action}Response`]);

  const faultCode = faultSchema.safeParse(body?.Fault).data?.detail.UPnPError.errorCode ?? "none";
  throw new CastError(
    FORMAT_FAULT_CODES.includes(faultCode) ? "format_rejected" : "command_rejected",
    `${action} returned HTTP ${status}, UPnP error ${faultCode}`,
  );
}
