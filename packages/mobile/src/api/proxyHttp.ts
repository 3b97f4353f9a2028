import { ConnectionError, isConnectionErrorCode } from "@homebay/shared";
import { type AxiosInstance, type AxiosResponse, create } from "axios";

function rejectProxyFailure(response: AxiosResponse): AxiosResponse {
  const code: unknown = response.headers["x-proxy-error"];
  if (!isConnectionErrorCode(code)) return response;
  throw new ConnectionError(code, response.headers["x-proxy-sha256"] as string | undefined);
}

/**
 * Returns an axios instance for one proxy route. It resolves for every upstream HTTP status, and
 * rejects with a `ConnectionError` when the proxy reports a failure.
 */
export function createProxyHttp(route: { getBaseUrl: () => Promise<string> }): AxiosInstance {
  const http = create({ proxy: false, validateStatus: null, withCredentials: false });
  http.interceptors.request.use(async (config) => ({
    ...config,
    baseURL: await route.getBaseUrl(),
  }));
  http.interceptors.response.use(rejectProxyFailure);
  return http;
}
