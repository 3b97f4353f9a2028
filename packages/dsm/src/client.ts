import { ConnectionError, type Session } from "@homebay/shared";
import type { AxiosInstance } from "axios";
import type { z } from "zod";
import type { ApiCatalog, ApiInfo } from "./discovery.ts";
import { type DsmParameters, encodeJsonParameters, encodePlainParameters } from "./encoding.ts";
import { type DsmCall, formatCallName, parseResponse } from "./envelope.ts";
import { SESSION_PROBE_ERRORS } from "./errorNumbers.ts";
import { DsmError, hasDsmErrorCode } from "./errors.ts";
import { ignoredDataSchema } from "./schemas.ts";
import { type PostRequest, sendPostRequest } from "./transport.ts";

export type DsmCredentials = Pick<Session, "sid" | "synoToken">;

export interface DsmRequest extends DsmCall {
  /** Pinned per method: a method can be absent from the API's highest version. */
  version: number;
  parameters?: DsmParameters;
  signal?: AbortSignal;
}

export interface DsmClientOptions {
  /** Its `baseURL` is the NAS origin, or a proxy route to it. */
  http: AxiosInstance;
  getApiCatalog: () => ApiCatalog;
  credentials?: DsmCredentials;
  /** Observes each error before it is thrown to the caller. */
  onError?: (error: unknown) => void;
}

/** Any account may make this call, so its refusal proves that the sid is stale. */
export const SYSTEM_INFO_REQUEST = { api: "SYNO.DSM.Info", version: 2, method: "getinfo" };

export function encodeCredentials({ sid, synoToken }: DsmCredentials): string {
  return encodePlainParameters({ _sid: sid, SynoToken: synoToken ?? undefined });
}

export class DsmClient {
  readonly http: AxiosInstance;
  private readonly options: DsmClientOptions;
  private pendingSessionProbe: Promise<boolean> | null = null;

  constructor(options: DsmClientOptions) {
    this.http = options.http;
    this.options = options;
  }

  hasApi(api: string, version: number): boolean {
    return this.findApi(api, version) !== undefined;
  }

  /** Sends a call without side effects. It is repeated once after a dropped connection. */
  sendReadRequest<Data>(request: DsmRequest, schema: z.ZodType<Data>): Promise<Data> {
    return this.sendRequestOnce(request, schema)
      .catch((error: unknown) => {
        if (!(error instanceof ConnectionError) || error.code !== "connection_lost") throw error;
        return this.sendRequestOnce(request, schema);
      })
      .catch((error: unknown) => this.throwClassifiedError(error));
  }

  /** Sends a call with side effects, exactly once. */
  sendWriteRequest<Data>(request: DsmRequest, schema: z.ZodType<Data>): Promise<Data> {
    return this.sendRequestOnce(request, schema).catch((error: unknown) =>
      this.throwClassifiedError(error),
    );
  }

  /** Parses the reply to a request that another HTTP stack sent, such as an upload. */
  async parseResponse<Data>(call: DsmCall, text: string, schema: z.ZodType<Data>): Promise<Data> {
    try {
      return parseResponse(call, text, schema);
    } catch (error) {
      return this.throwClassifiedError(error);
    }
  }

  getRequestPath(request: DsmRequest): string {
    return `/webapi/${this.requireApi(request).path}`;
  }

  /** Returns the path and query of the request as a GET. It contains no credentials. */
  getRequestTarget(request: DsmRequest): string {
    return `${this.getRequestPath(request)}?${this.encodeRequest(request)}`;
  }

  private findApi(api: string, version: number): ApiInfo | undefined {
    const info = this.options.getApiCatalog()[api];
    return info && info.minVersion <= version && version <= info.maxVersion ? info : undefined;
  }

  private requireApi({ api, version }: DsmRequest): ApiInfo {
    const info = this.findApi(api, version);
    if (!info) throw new DsmError("api_missing", `${api} version ${version}`);
    return info;
  }

  private encodeRequest(request: DsmRequest): string {
    const { api, version, method, parameters = {} } = request;
    const isJsonFormat = this.requireApi(request).requestFormat === "JSON";
    const encodeParameters = isJsonFormat ? encodeJsonParameters : encodePlainParameters;
    return [encodePlainParameters({ api, version, method }), encodeParameters(parameters)]
      .filter(Boolean)
      .join("&");
  }

  private createPostRequest(request: DsmRequest): PostRequest {
    const { signal } = request;
    const path = this.getRequestPath(request);
    const { credentials } = this.options;
    const form = this.encodeRequest(request);
    return { path, body: credentials ? `${form}&${encodeCredentials(credentials)}` : form, signal };
  }

  private async sendRequestOnce<Data>(request: DsmRequest, schema: z.ZodType<Data>): Promise<Data> {
    const postRequest = this.createPostRequest(request);
    const text = await sendPostRequest(this.http, postRequest, formatCallName(request));
    return parseResponse(request, text, schema);
  }

  private async throwClassifiedError(error: unknown): Promise<never> {
    // A probe that fails on the network decides nothing, so its own error is the one to report.
    const classifiedError = await this.classifyError(error).catch(
      (probeError: unknown) => probeError,
    );
    this.options.onError?.(classifiedError);
    throw classifiedError;
  }

  private async classifyError(error: unknown): Promise<unknown> {
    const isAmbiguous =
      error instanceof DsmError &&
      error.code === "permission_denied" &&
      SESSION_PROBE_ERRORS.some((errorNumber) => errorNumber === error.errorNumber);
    if (!isAmbiguous || !this.options.credentials) return error;
    this.pendingSessionProbe ??= this.isSessionValid().finally(() => {
      this.pendingSessionProbe = null;
    });
    if (await this.pendingSessionProbe) return error;
    return new DsmError("session_expired", "Session probe", error.errorNumber);
  }

  private async isSessionValid(): Promise<boolean> {
    try {
      await this.sendRequestOnce(SYSTEM_INFO_REQUEST, ignoredDataSchema);
      return true;
    } catch (error) {
      if (hasDsmErrorCode(error, "permission_denied", "session_expired")) return false;
      throw error;
    }
  }
}
