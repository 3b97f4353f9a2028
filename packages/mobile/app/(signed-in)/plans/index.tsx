export { PlanHistoryScreen as default } from "../../../src/features/plans/index.ts";
