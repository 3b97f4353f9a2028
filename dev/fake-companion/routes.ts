import { isWithinDirectory } from "@homebay/shared";
import {
  askRequestSchema,
  type AskResponse,
  type Health,
  type Plan,
  type PlanList,
  type PlanOverlaps,
  planOverlapsRequestSchema,
  type PlanSummary,
  type PolicyList,
  policyListSchema,
  type ResultPage,
  resultPageSchema,
  runPlanRequestSchema,
  type TransferLogPage,
} from "@homebay/shared/companion";
import { omit } from "es-toolkit";
import { createAnswer } from "./cannedAnswers.ts";
import { FakeCompanionError } from "./errors.ts";
import { slicePage } from "./paging.ts";
import type { FakeCompanionState } from "./state.ts";

export interface FakeRequest {
  /** The method and path as the contract writes them, such as `GET /plans/{id}`. */
  route: string;
  id: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | undefined;
}

type RouteHandler = (state: FakeCompanionState, request: FakeRequest) => object;

function getRecord<Value>(
  state: FakeCompanionState,
  records: Map<string, Value>,
  id: string,
): Value {
  const record = records.get(id);
  if (!record) throw new FakeCompanionError("not_found");
  if (state.expiredIds.has(id)) throw new FakeCompanionError("expired");
  return record;
}

function createPlanCommand(command: "undo" | "cancel" | "discard"): RouteHandler {
  return (state, { id }): PlanSummary => {
    const plan = getRecord(state, state.plans, id);
    plan[command]();
    return plan.getSummary();
  };
}

export const ROUTES: Partial<Record<string, RouteHandler>> = {
  "GET /health": ({ health }, { authorization }): Health =>
    authorization ? health : omit(health, ["details"]),

  "POST /ask": (state, { body }): AskResponse => {
    const request = askRequestSchema.parse(body);
    const answer = state.asks.get(request.id) ?? createAnswer(state, request);
    state.asks.set(request.id, answer);
    return answer;
  },
  "GET /ask/{id}": (state, { id }): AskResponse => getRecord(state, state.asks, id),
  "POST /ask/{id}/cancel": (state, { id }): AskResponse => {
    const answer = getRecord(state, state.asks, id);
    if (answer.state === "pending") answer.state = "cancelled";
    return answer;
  },

  "GET /results/{id}": (state, { id, query }): ResultPage => {
    const result = getRecord(state, state.results, id);
    return resultPageSchema.parse({ ...result, ...slicePage<unknown>(result.items, query) });
  },

  "GET /plans": ({ plans }, { query }): PlanList =>
    slicePage(Array.from(plans.values(), (plan) => plan.getSummary()).reverse(), query),
  "GET /plans/{id}": (state, { id, query }): Plan =>
    getRecord(state, state.plans, id).getPage(query),
  "POST /plans/{id}/run": (state, { id, body }): PlanSummary => {
    const plan = getRecord(state, state.plans, id);
    const { acknowledgedWarnings } = runPlanRequestSchema.parse(body);
    if (plan.warnings.some(({ code }) => !acknowledgedWarnings.includes(code))) {
      throw new FakeCompanionError("operation_not_allowed");
    }
    plan.run();
    return plan.getSummary();
  },
  "POST /plans/{id}/undo": createPlanCommand("undo"),
  "POST /plans/{id}/cancel": createPlanCommand("cancel"),
  "POST /plans/{id}/discard": createPlanCommand("discard"),
  "POST /plans/{id}/overlaps": (state, { id, body }): PlanOverlaps => {
    const sourcePaths = getRecord(state, state.plans, id).steps.flatMap(
      (step) => step.fromPath ?? [],
    );
    const items = planOverlapsRequestSchema.parse(body).paths.map((path) => ({
      path,
      stepCount: sourcePaths.filter((sourcePath) => isWithinDirectory(sourcePath, path)).length,
    }));
    return { items: items.filter(({ stepCount }) => stepCount > 0) };
  },

  "GET /policies": ({ policies }): PolicyList => policies,
  "PUT /policies": (state, { body }): PolicyList => {
    const { revision, items } = policyListSchema.parse(body);
    if (revision !== state.policies.revision) throw new FakeCompanionError("invalid_state");
    state.policies = { revision: revision + 1, items };
    return state.policies;
  },
  "GET /transfer-log": ({ transferLog }, { query }): TransferLogPage =>
    slicePage(transferLog, query),
};
