import {
  pageQuerySchema,
  policyListSchema,
  transferLogPageSchema,
} from "@homebay/shared/companion";
import { createRequestContext } from "../services/context.ts";
import { getPolicies, replacePolicies } from "../services/policies.ts";
import { getTransferLogPage } from "../services/transferLog.ts";
import { getCaller } from "./authentication.ts";
import type { Routes } from "./routeTypes.ts";

export const privacyRoutes: Routes = (server, { app }, done) => {
  const response = { 200: policyListSchema };

  server.get("/policies", { schema: { response } }, async (request) =>
    getPolicies(await createRequestContext(app, getCaller(request))),
  );

  server.put("/policies", { schema: { body: policyListSchema, response } }, async (request) =>
    replacePolicies(await createRequestContext(app, getCaller(request)), request.body),
  );

  server.get(
    "/transfer-log",
    { schema: { querystring: pageQuerySchema, response: { 200: transferLogPageSchema } } },
    async (request) =>
      getTransferLogPage(await createRequestContext(app, getCaller(request)), request.query),
  );

  done();
};
