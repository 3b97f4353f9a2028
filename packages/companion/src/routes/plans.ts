import {
  pageQuerySchema,
  planListSchema,
  planOverlapsRequestSchema,
  planOverlapsSchema,
  planQuerySchema,
  planSchema,
  planSummarySchema,
  runPlanRequestSchema,
} from "@homebay/shared/companion";
import { RequestError } from "../errors.ts";
import { createRequestContext } from "../services/context.ts";
import {
  getPlan,
  getPlanList,
  getPlanOverlaps,
  getPlanSummary,
} from "../services/plans/planQueries.ts";
import { getCaller } from "./authentication.ts";
import { idParamsSchema as params, type Routes } from "./routeTypes.ts";

export const planQueryRoutes: Routes = (server, { app, planRunner }, done) => {
  server.get(
    "/plans",
    { schema: { querystring: pageQuerySchema, response: { 200: planListSchema } } },
    async (request) =>
      getPlanList(await createRequestContext(app, getCaller(request)), request.query),
  );

  server.get(
    "/plans/:id",
    { schema: { params, querystring: planQuerySchema, response: { 200: planSchema } } },
    async (request) => {
      const { id } = request.params;
      const context = await createRequestContext(app, getCaller(request));
      return getPlan(context, id, request.query, planRunner.getCurrentStepIndex(id));
    },
  );

  server.post(
    "/plans/:id/overlaps",
    { schema: { params, body: planOverlapsRequestSchema, response: { 200: planOverlapsSchema } } },
    async (request) => {
      const context = await createRequestContext(app, getCaller(request));
      return getPlanOverlaps(context, request.params.id, request.body.paths);
    },
  );

  done();
};

export const planCommandRoutes: Routes = (server, { app, planRunner }, done) => {
  const schema = { params, response: { 200: planSummarySchema, 202: planSummarySchema } };

  server.post(
    "/plans/:id/run",
    { schema: { ...schema, body: runPlanRequestSchema.nullish() } },
    async (request, reply) => {
      const { id } = request.params;
      const context = await createRequestContext(app, getCaller(request));
      await planRunner.start(context, id, "run", request.body?.acknowledgedWarnings);
      return reply.code(202).send(await getPlanSummary(context, id));
    },
  );

  server.post("/plans/:id/undo", { schema }, async (request, reply) => {
    const { id } = request.params;
    const context = await createRequestContext(app, getCaller(request));
    await planRunner.start(context, id, "undo");
    return reply.code(202).send(await getPlanSummary(context, id));
  });

  server.post("/plans/:id/cancel", { schema }, async (request) => {
    const caller = getCaller(request);
    await planRunner.cancel(caller.account, request.params.id);
    return getPlanSummary(await createRequestContext(app, caller), request.params.id);
  });

  server.post("/plans/:id/discard", { schema }, async (request) => {
    const caller = getCaller(request);
    await planRunner.discard(caller.account, request.params.id);
    return getPlanSummary(await createRequestContext(app, caller), request.params.id);
  });

  server.post("/plans/:id/:operation", () => {
    throw new RequestError("operation_not_allowed", "A plan can only move and rename files");
  });

  done();
};
