export { useCompanion } from "./companionContext.ts";
export { CompanionGate } from "./CompanionGate.tsx";
export { CompanionQueryFallback, RefreshErrorBanner } from "./CompanionQueryStates.tsx";
export { CompanionStatusButton } from "./CompanionStatusButton.tsx";
export { PagedList } from "./PagedList.tsx";
export { usePagedItems } from "./usePagedItems.ts";
