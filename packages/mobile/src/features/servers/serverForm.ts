import {
  DEFAULT_COMPANION_PORT,
  DEFAULT_HTTPS_PORT,
  formatOrigin,
  parsePort,
  parseServerAddressParts,
  type Server,
  type ServerAddressParts,
} from "@homebay/shared";
import { z } from "zod";
import { i18n } from "../../locales/i18n.ts";

const MAX_LABEL_LENGTH = 30;
const QUICKCONNECT_HOST_PATTERN = /(^|\.)quickconnect\.(to|cn)$/;

export type ServerSettings = Pick<Server, "host" | "port" | "useHttps" | "label" | "companionUrl">;

/** Rejects the null that a parser returns for bad text. */
function requireParsedValue<Value>(message: string): z.ZodType<Value, Value | null> {
  return z.custom<Value>((value) => value !== null, message);
}

const fieldsSchema = z.object({
  address: z
    .string()
    .transform(parseServerAddressParts)
    .pipe(requireParsedValue<ServerAddressParts>(i18n.t("servers.form.addressInvalid")))
    .refine(
      ({ host }) => !QUICKCONNECT_HOST_PATTERN.test(host),
      i18n.t("servers.form.addressIsQuickConnect"),
    ),
  port: z
    .string()
    .transform(parsePort)
    .pipe(requireParsedValue<number>(i18n.t("servers.form.portInvalid"))),
  useHttps: z.boolean(),
  label: z
    .string()
    .trim()
    .max(MAX_LABEL_LENGTH, i18n.t("servers.form.labelTooLong", { limit: MAX_LABEL_LENGTH })),
  companionUrl: z
    .string()
    .transform((text) => (text.trim() === "" ? undefined : parseServerAddressParts(text)))
    .pipe(
      requireParsedValue<ServerAddressParts | undefined>(
        i18n.t("servers.form.companionUrlInvalid"),
      ),
    ),
});

/** Only the switch turns HTTPS off: an `http://` address alone is an error. */
export const serverFormSchema = fieldsSchema
  .refine(({ address, useHttps }) => !(useHttps && address.useHttps === false), {
    path: ["address"],
    error: i18n.t("servers.form.addressNeedsHttps"),
  })
  .refine(({ companionUrl, useHttps }) => !(useHttps && companionUrl?.useHttps === false), {
    path: ["companionUrl"],
    error: i18n.t("servers.form.companionUrlNeedsHttps"),
  })
  .transform(({ address, port, useHttps, label, companionUrl: companion }): ServerSettings => ({
    host: address.host,
    port,
    useHttps,
    label: label || address.host.slice(0, MAX_LABEL_LENGTH),
    companionUrl: companion
      ? formatOrigin({
          host: companion.host,
          port: companion.port ?? DEFAULT_COMPANION_PORT,
          useHttps: companion.useHttps ?? useHttps,
        })
      : null,
  }));

export type ServerFormValues = z.input<typeof serverFormSchema>;

export function getServerFormValues(server: Server | undefined): ServerFormValues {
  return {
    address: server?.host ?? "",
    port: String(server?.port ?? DEFAULT_HTTPS_PORT),
    useHttps: server?.useHttps ?? true,
    label: server?.label ?? "",
    companionUrl: server?.companionUrl ?? "",
  };
}

/** Moves the port and scheme of a pasted address into their own fields. */
export function splitAddressField(values: ServerFormValues): ServerFormValues {
  const parts = parseServerAddressParts(values.address);
  if (!parts || (values.useHttps && parts.useHttps === false)) return values;
  return {
    ...values,
    address: parts.host,
    port: parts.port === null ? values.port : String(parts.port),
    useHttps: parts.useHttps ?? values.useHttps,
  };
}
