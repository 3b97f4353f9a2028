/**
 * The companion's HTTP contract. Bodies are JSON. Every route takes `Authorization: Bearer <sid>`;
 * on `/health` it is optional. Paths are File Station paths as the caller sees them.
 *
 * | Route                     | Query or body             | Response                        |
 * | ------------------------- | ------------------------- | ------------------------------- |
 * | GET  /health              |                           | healthSchema                    |
 * | POST /ask                 | askRequestSchema          | askResponseSchema (202 pending) |
 * | GET  /ask/{id}            |                           | askResponseSchema               |
 * | POST /ask/{id}/cancel     |                           | askResponseSchema               |
 * | GET  /results/{id}        | pageQuerySchema           | resultPageSchema                |
 * | GET  /plans               | pageQuerySchema           | planListSchema                  |
 * | GET  /plans/{id}          | planQuerySchema           | planSchema                      |
 * | POST /plans/{id}/run      | runPlanRequestSchema      | planSummarySchema (202)         |
 * | POST /plans/{id}/undo     |                           | planSummarySchema (202)         |
 * | POST /plans/{id}/cancel   |                           | planSummarySchema               |
 * | POST /plans/{id}/discard  |                           | planSummarySchema               |
 * | POST /plans/{id}/overlaps | planOverlapsRequestSchema | planOverlapsSchema              |
 * | GET  /policies            |                           | policyListSchema                |
 * | PUT  /policies            | policyListSchema          | policyListSchema                |
 * | GET  /transfer-log        | pageQuerySchema           | transferLogPageSchema           |
 *
 * Any route can answer with errorResponseSchema.
 */
export * from "./ask.ts";
export * from "./common.ts";
export * from "./errors.ts";
export * from "./health.ts";
export * from "./plans.ts";
export * from "./privacy.ts";
export * from "./results.ts";
