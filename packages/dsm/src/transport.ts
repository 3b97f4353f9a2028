import { ConnectionError } from "@homebay/shared";
import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from "axios";
import { DsmError } from "./errors.ts";

export const REQUEST_TIMEOUT_MS = 15_000;

const UNREACHABLE_SOCKET_ERRORS = ["ECONNREFUSED", "EHOSTUNREACH", "ENETUNREACH", "ENOTFOUND"];

/** The axios error is never kept as a cause: it holds the request body, with password or sid. */
function toTypedError(error: unknown, context: string, isPastDeadline: boolean): unknown {
  if (isCancel(error)) return new DsmError("cancelled", context);
  if (!isAxiosError(error)) return error;
  if (error.cause instanceof ConnectionError) return error.cause;
  // React Native on Android reports a timeout as a network error.
  if (error.code === "ETIMEDOUT" || isPastDeadline) return new DsmError("timeout", context);
  const isUnreachable = UNREACHABLE_SOCKET_ERRORS.includes(error.code ?? "");
  return new ConnectionError(isUnreachable ? "unreachable" : "connection_lost");
}

/** Sends one request and resolves for any HTTP status. `context` names the call in errors. */
export async function sendHttpRequest<Body>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
  context: string,
): Promise<AxiosResponse<Body>> {
  const { timeout = REQUEST_TIMEOUT_MS } = config;
  const deadlineMs = timeout === 0 ? Infinity : Date.now() + timeout;
  try {
    return await http.request<Body>({
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
      maxRedirects: 0,
      ...config,
      timeout,
    });
  } catch (error) {
    throw toTypedError(error, context, Date.now() >= deadlineMs);
  }
}

export interface PostRequest {
  path: string;
  /** A URL-encoded form. */
  body: string;
  signal?: AbortSignal;
}

/** Returns the response as text, because DSM labels some JSON as `text/plain`. */
export async function sendPostRequest(
  http: AxiosInstance,
  { path, body, signal }: PostRequest,
  context: string,
): Promise<string> {
  const headers = { "Content-Type": "application/x-www-form-urlencoded" };
  const response = await sendHttpRequest<string>(
    http,
    { method: "POST", url: path, data: body, headers, responseType: "text", signal },
    context,
  );
  return response.data;
}
