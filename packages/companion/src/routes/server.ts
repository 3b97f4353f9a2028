import { fastify, type FastifyInstance, type FastifyLoggerOptions, LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { RequestError } from "../errors.ts";
import { isLoopbackHost } from "../nas/loopback.ts";
import { askRoutes } from "./ask.ts";
import { requireAuthentication } from "./authentication.ts";
import { handleError } from "./errorHandler.ts";
import { healthRoutes } from "./health.ts";
import { planCommandRoutes, planQueryRoutes } from "./plans.ts";
import { privacyRoutes } from "./privacy.ts";
import type { RouteOptions } from "./routeTypes.ts";

export function createServer(logger: FastifyLoggerOptions): FastifyInstance {
  const server = fastify({
    logger,
    // The app polls, and each log line is a write to the disks.
    logController: new LogController({ disableRequestLogging: true }),
    // Only the address that DSM's reverse proxy appended counts. A client can forge earlier ones.
    trustProxy: (address, hop) => hop === 0 && isLoopbackHost(address),
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new RequestError("not_found", "No such route");
  });

  // HTTP clients give a POST without a body any content type, and Fastify would refuse most.
  server.addHook("onRequest", ({ headers }, reply, done) => {
    if (headers["content-length"] === "0") delete headers["content-type"];
    reply.header("Cache-Control", "no-store");
    done();
  });
  return server;
}

export async function registerRoutes(
  server: FastifyInstance,
  options: RouteOptions,
): Promise<void> {
  await server.register(healthRoutes, options);
  await server.register(async (authenticatedServer) => {
    requireAuthentication(authenticatedServer, options);
    for (const routes of [askRoutes, planQueryRoutes, planCommandRoutes, privacyRoutes]) {
      await authenticatedServer.register(routes, options);
    }
  });
}
