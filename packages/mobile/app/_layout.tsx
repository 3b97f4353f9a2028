export { CrashScreen as ErrorBoundary } from "../src/components/layout/CrashScreen.tsx";
export { RootLayout as default } from "../src/features/shell/index.ts";
