export { PlanCard } from "./PlanCard.tsx";
export { PlanHistoryScreen } from "./PlanHistoryScreen.tsx";
export { PlanScreen } from "./PlanScreen.tsx";
