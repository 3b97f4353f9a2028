export { type ActiveCast, findActiveCast, startCasting, useActiveCast } from "./activeCast.ts";
export { CastBar } from "./CastBar.tsx";
export { getCastErrorMessage } from "./castErrorMessage.ts";
export type { CastVideo } from "./castSession.ts";
export { CastSheet } from "./CastSheet.tsx";
export { CastStatus } from "./CastStatus.tsx";
export type { Receiver } from "./receiver.ts";
