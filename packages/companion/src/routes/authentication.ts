import { isIP } from "node:net";
import { getAccountName } from "@homebay/dsm";
import { SYNO_TOKEN_HEADER } from "@homebay/shared/companion";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import { RequestError } from "../errors.ts";
import type { Caller } from "../services/context.ts";
import type { RouteOptions } from "./routeTypes.ts";

const CALLER_DECORATOR = "caller";
/** The characters that a cookie value may hold. */
const BEARER_PATTERN = /^Bearer ([\x21\x23-\x2b\x2d-\x3a\x3c-\x5b\x5d-\x7e]{1,512})$/i;

const synoTokenSchema = z.string().min(1).nullable().catch(null);

/** Asks DSM whose sid it is. A rejected sid is not tried again: a replay can invalidate it. */
export async function authenticateRequest(
  { connector, planRunner }: RouteOptions,
  { headers, ip }: FastifyRequest,
): Promise<Caller> {
  const sid = BEARER_PATTERN.exec(headers.authorization ?? "")?.[1];
  if (!sid) throw new RequestError("session_expired", "Expected Authorization: Bearer <sid>");
  if (!isIP(ip)) throw new RequestError("invalid_request", "X-Forwarded-For is not an IP address");

  const synoToken = synoTokenSchema.parse(headers[SYNO_TOKEN_HEADER]);
  const client = await connector.createClient({ sid, synoToken }, ip);
  const caller = { account: await getAccountName(client), client };
  await planRunner.reconcile(caller);
  return caller;
}

/** Applies to every route registered on `server` and its children. */
export function requireAuthentication(server: FastifyInstance, options: RouteOptions): void {
  server.decorateRequest(CALLER_DECORATOR, null);
  server.addHook("onRequest", async (request) => {
    request.setDecorator(CALLER_DECORATOR, await authenticateRequest(options, request));
  });
}

export function getCaller(request: FastifyRequest): Caller {
  return request.getDecorator<Caller>(CALLER_DECORATOR);
}
