import { z } from "zod";
import { type HttpLocation, parseHttpLocation, resolveHttpLocation } from "./httpLocation.ts";
import { createRepeatedSchema, parseXml } from "./xml.ts";

const AV_TRANSPORT_PATTERN = /^urn:schemas-upnp-org:service:AVTransport:\d+$/;

export interface RendererDescription {
  /** The device's UDN. */
  id: string;
  name: string;
  serviceType: string;
  control: HttpLocation;
}

interface Device {
  UDN: string;
  friendlyName: string;
  serviceList: { service: { serviceType: string; controlURL: string }[] };
  deviceList: { device: Device[] };
}

const textSchema = z.string().catch("");
const serviceSchema = z.object({ serviceType: textSchema, controlURL: textSchema });
const deviceSchema: z.ZodType<Device> = z.object({
  UDN: textSchema,
  friendlyName: textSchema,
  serviceList: z.object({ service: createRepeatedSchema(serviceSchema) }).catch({ service: [] }),
  deviceList: z
    .object({ device: createRepeatedSchema(z.lazy(() => deviceSchema)) })
    .catch({ device: [] }),
});
const documentSchema = z.object({ root: z.object({ URLBase: textSchema, device: deviceSchema }) });

function flattenDevices(device: Device): Device[] {
  return [device, ...device.deviceList.device.flatMap(flattenDevices)];
}

/** Returns null unless the document at `location` describes a renderer on that same host. */
export function parseDescription(xml: string, location: HttpLocation): RendererDescription | null {
  const root = parseXml(xml, documentSchema)?.root;
  if (!root) return null;
  const base = parseHttpLocation(root.URLBase) ?? location;

  for (const { UDN, friendlyName, serviceList } of flattenDevices(root.device)) {
    const service = serviceList.service.find(({ serviceType }) =>
      AV_TRANSPORT_PATTERN.test(serviceType),
    );
    if (!service) continue;
    const control = resolveHttpLocation(service.controlURL, base);
    if (control?.host !== location.host) return null;
    return {
      id: UDN || `${control.host}:${control.port}`,
      name: friendlyName || control.host,
      serviceType: service.serviceType,
      control,
    };
  }
  return null;
}
