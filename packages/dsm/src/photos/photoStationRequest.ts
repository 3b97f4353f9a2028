import type { AxiosInstance } from "axios";
import type { z } from "zod";
import { type DsmParameters, encodePlainParameters } from "../encoding.ts";
import { type DsmCall, formatCallName, parseResponse } from "../envelope.ts";
import { sendPostRequest } from "../transport.ts";

const SCRIPT_NAMES = {
  "SYNO.API.Info": "query",
  "SYNO.PhotoStation.Auth": "auth",
  "SYNO.PhotoStation.Download": "download",
  "SYNO.PhotoStation.Photo": "photo",
  "SYNO.PhotoStation.Thumb": "thumb",
};

interface PhotoStationRequest extends DsmCall {
  api: keyof typeof SCRIPT_NAMES;
  parameters?: DsmParameters;
  signal?: AbortSignal;
}

function getRequestPath({ api }: PhotoStationRequest): string {
  return `/photo/webapi/${SCRIPT_NAMES[api]}.php`;
}

function encodeRequest({ api, method, parameters }: PhotoStationRequest): string {
  return encodePlainParameters({ api, version: 1, method, ...parameters });
}

export function getPhotoStationTarget(request: PhotoStationRequest): string {
  return `${getRequestPath(request)}?${encodeRequest(request)}`;
}

/** Bypasses `DsmClient`, so that no failure here is taken for one of the DSM session. */
export async function sendPhotoStationRequest<Data>(
  http: AxiosInstance,
  request: PhotoStationRequest,
  schema: z.ZodType<Data>,
): Promise<Data> {
  const text = await sendPostRequest(
    http,
    { path: getRequestPath(request), body: encodeRequest(request), signal: request.signal },
    formatCallName(request),
  );
  return parseResponse(request, text, schema);
}
