import { healthSchema } from "@homebay/shared/companion";
import { createRequestContext } from "../services/context.ts";
import { getHealth, getHealthDetails } from "../services/health.ts";
import { authenticateRequest } from "./authentication.ts";
import type { Routes } from "./routeTypes.ts";

export const healthRoutes: Routes = (server, options, done) => {
  const { app } = options;

  server.get("/health", { schema: { response: { 200: healthSchema } } }, async (request) => {
    if (request.headers.authorization === undefined) return getHealth(app);
    const context = await createRequestContext(app, await authenticateRequest(options, request));
    return { ...(await getHealth(app)), details: await getHealthDetails(context) };
  });

  done();
};
