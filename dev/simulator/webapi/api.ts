import type { SimulatorAccount } from "../accounts.ts";
import type { SimulatorRequest } from "../http/request.ts";
import type { SimulatorResponse } from "../http/response.ts";
import type { PackageId } from "../packages.ts";
import type { ParameterFormat, ParameterReader } from "./parameters.ts";

export interface AnonymousCall {
  request: SimulatorRequest;
  parameters: ParameterReader;
}

export interface ApiCall extends AnonymousCall {
  account: SimulatorAccount;
}

export type MethodHandlers<Call = ApiCall> = Record<
  string,
  (call: Call) => SimulatorResponse | Promise<SimulatorResponse>
>;

type VersionRange = readonly [min: number, max: number];

export interface ApiDeclaration extends ParameterFormat {
  name: string;
  /** Relative to `/webapi/`. */
  path: string;
  versions: VersionRange;
  /** Methods that exist in only some of `versions`. */
  methodVersions?: Record<string, VersionRange>;
}

export interface AnonymousApi extends ApiDeclaration {
  access: "anonymous";
  methods: MethodHandlers<AnonymousCall>;
}

export interface AuthenticatedApi extends ApiDeclaration {
  access: "account" | "admin";
  /** The package whose application privilege the caller needs. */
  packageId?: PackageId;
  /** Methods that accept a sid from another address than that of its login. */
  unboundMethods?: string[];
  methods: MethodHandlers;
}

export type Api = AnonymousApi | AuthenticatedApi;

export const ENTRY_CGI = { path: "entry.cgi", requestFormat: "JSON" } as const;
