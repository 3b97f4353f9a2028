import type { SimulatorAccount } from "../accounts.ts";
import type { SimulatorRequest } from "../http/request.ts";
import type { WebApplication } from "../http/requestPipeline.ts";
import { createErrorPage, type SimulatorResponse } from "../http/response.ts";
import {
  type Api,
  type ApiDeclaration,
  type AuthenticatedApi,
  ENTRY_CGI,
  type MethodHandlers,
} from "./api.ts";
import { ApiError, catchApiError, COMMON_ERROR } from "./errors.ts";
import { ParameterReader } from "./parameters.ts";
import type { SessionStore } from "./sessions.ts";

/** Returns undefined when no CGI exists at the request's path. */
export function findApi<T extends ApiDeclaration>(
  apis: T[],
  basePath: string,
  request: SimulatorRequest,
): T | undefined {
  // A suffix such as `entry.cgi/1.mp4` reaches the same CGI.
  const cgiApis = apis.filter((api) =>
    `${request.pathname}/`.startsWith(`${basePath}/${api.path}/`),
  );
  if (cgiApis.length === 0) return undefined;
  if (!request.api || !request.method || Number.isNaN(request.version)) {
    throw new ApiError(COMMON_ERROR.invalidRequest);
  }
  const api = cgiApis.find(({ name }) => name === request.api);
  if (!api) throw new ApiError(COMMON_ERROR.unknownApi);
  return api;
}

export function getMethodHandler<Call>(
  api: ApiDeclaration & { methods: MethodHandlers<Call> },
  { method, version }: SimulatorRequest,
): MethodHandlers<Call>[string] {
  if (version < api.versions[0] || version > api.versions[1]) {
    throw new ApiError(COMMON_ERROR.unsupportedVersion);
  }
  const handler = api.methods[api.path === ENTRY_CGI.path ? method : method.toLowerCase()];
  const [minVersion, maxVersion] = api.methodVersions?.[method] ?? api.versions;
  if (!handler || version < minVersion || version > maxVersion) {
    throw new ApiError(COMMON_ERROR.unknownMethod);
  }
  return handler;
}

function authorizeRequest(
  api: AuthenticatedApi,
  request: SimulatorRequest,
  sessions: SessionStore,
): SimulatorAccount {
  const session = sessions.findSession(request);
  if (!session) {
    // A package's own CGIs do not tell a stale sid from a refusal.
    const isEntryCgi = api.path === ENTRY_CGI.path;
    throw new ApiError(isEntryCgi ? COMMON_ERROR.unknownSession : COMMON_ERROR.permissionDenied);
  }
  if (
    !api.unboundMethods?.includes(request.method) &&
    !sessions.isAddressAllowed(session, request)
  ) {
    throw new ApiError(COMMON_ERROR.addressMismatch);
  }
  const { account } = session;
  if (api.access === "admin" && !account.isAdmin) throw new ApiError(COMMON_ERROR.permissionDenied);
  if (api.packageId && account.deniedPackages?.includes(api.packageId)) {
    throw new ApiError(COMMON_ERROR.missingPrivilege);
  }
  return account;
}

export function createDsmApplication(apis: Api[], sessions: SessionStore): WebApplication {
  async function dispatchRequest(request: SimulatorRequest): Promise<SimulatorResponse> {
    const api = findApi(apis, "/webapi", request);
    if (!api) return createErrorPage(404);

    const call = { request, parameters: new ParameterReader(request.parameters, api) };
    if (api.access === "anonymous") return getMethodHandler(api, request)(call);
    const handler = getMethodHandler(api, request);
    return handler({ ...call, account: authorizeRequest(api, request, sessions) });
  }

  return {
    getAccountName: (request) => sessions.findSession(request)?.account.name,
    handleRequest: (request) => catchApiError(() => dispatchRequest(request)),
  };
}
