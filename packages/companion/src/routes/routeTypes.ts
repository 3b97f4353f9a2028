import { idSchema } from "@homebay/shared/companion";
import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Assistant } from "../assistant/assistant.ts";
import type { NasConnector } from "../nas/connector.ts";
import type { AppContext } from "../services/context.ts";
import type { PlanRunner } from "../services/plans/planRunner.ts";

export interface RouteOptions {
  app: AppContext;
  connector: NasConnector;
  assistant: Assistant;
  planRunner: PlanRunner;
}

export type Routes = FastifyPluginCallbackZod<RouteOptions>;

export const idParamsSchema = z.object({ id: idSchema });
