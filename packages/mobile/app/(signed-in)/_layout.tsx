// The root layout, with the app lock, stays mounted when a signed-in screen throws.
export { CrashScreen as ErrorBoundary } from "../../src/components/layout/CrashScreen.tsx";
export { SignedInLayout as default } from "../../src/features/shell/index.ts";

export const unstable_settings = { anchor: "(tabs)" };
