import {
  askRequestSchema,
  askResponseSchema,
  pageQuerySchema,
  resultPageSchema,
} from "@homebay/shared/companion";
import { createRequestContext } from "../services/context.ts";
import { getResultPage } from "../services/results.ts";
import { getCaller } from "./authentication.ts";
import { idParamsSchema, type Routes } from "./routeTypes.ts";

export const askRoutes: Routes = (server, { app, assistant }, done) => {
  const response = { 200: askResponseSchema, 202: askResponseSchema };

  server.post("/ask", { schema: { body: askRequestSchema, response } }, async (request, reply) => {
    const ask = await assistant.submitAsk(getCaller(request), request.body);
    return reply.code(ask.state === "pending" ? 202 : 200).send(ask);
  });

  server.get("/ask/:id", { schema: { params: idParamsSchema, response } }, (request) =>
    assistant.getAsk(getCaller(request), request.params.id),
  );

  server.post("/ask/:id/cancel", { schema: { params: idParamsSchema, response } }, (request) =>
    assistant.cancelAsk(getCaller(request), request.params.id),
  );

  server.get(
    "/results/:id",
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: resultPageSchema },
      },
    },
    async (request) => {
      const context = await createRequestContext(app, getCaller(request));
      return getResultPage(context, request.params.id, request.query);
    },
  );

  done();
};
