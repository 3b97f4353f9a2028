import { Agent } from "node:https";
import {
  type ApiCatalog,
  discoverApis,
  DsmClient,
  type DsmCredentials,
  hasDsmErrorCode,
} from "@homebay/dsm";
import { type AxiosInstance, create, type CreateAxiosDefaults } from "axios";
import type { NasConfig } from "../config.ts";
import { assertAllowedCall } from "./allowlist.ts";
import { isLoopbackHost } from "./loopback.ts";
import { PinnedAgent } from "./pinnedAgent.ts";

function createAgent({ url, certSha256 }: NasConfig): Agent {
  if (certSha256) return new PinnedAgent(certSha256);
  // Loopback traffic cannot be intercepted, and DSM's certificate never names that address.
  return new Agent({ keepAlive: true, rejectUnauthorized: !isLoopbackHost(new URL(url).hostname) });
}

/** The only source of DSM clients in the companion. */
export class NasConnector {
  private readonly url: string;
  private readonly agent: Agent;
  private apiCatalog: ApiCatalog | null = null;

  constructor(config: NasConfig) {
    this.url = config.url;
    this.agent = createAgent(config);
  }

  /** DSM binds a sid to the address that signed in, so each call forwards `clientAddress`. */
  async createClient(credentials: DsmCredentials, clientAddress: string): Promise<DsmClient> {
    const apiCatalog = (this.apiCatalog ??= await discoverApis(this.createHttpClient()));
    const { sid, synoToken } = credentials;
    const http = this.createHttpClient({ Cookie: `id=${sid}`, "X-Forwarded-For": clientAddress });
    // Thumb and Download are GET requests, which have no form to carry the credentials.
    http.interceptors.request.use((request) =>
      request.method === "get"
        ? { ...request, params: { _sid: sid, SynoToken: synoToken } }
        : request,
    );
    return new DsmClient({
      http,
      credentials,
      getApiCatalog: () => apiCatalog,
      // The container can start before File Station does.
      onError: (error) => {
        if (hasDsmErrorCode(error, "api_missing")) this.apiCatalog = null;
      },
    });
  }

  close(): void {
    this.agent.destroy();
  }

  private createHttpClient(headers?: CreateAxiosDefaults["headers"]): AxiosInstance {
    const http = create({
      baseURL: this.url,
      allowAbsoluteUrls: false,
      httpsAgent: this.agent,
      proxy: false,
      headers,
    });
    http.interceptors.request.use((request) => {
      assertAllowedCall(http.getUri(request), request.data);
      return request;
    });
    return http;
  }
}
