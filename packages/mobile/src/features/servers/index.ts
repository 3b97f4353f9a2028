export { CertificateChangedScreen } from "./CertificateChangedScreen.tsx";
export { ServerFormScreen } from "./ServerFormScreen.tsx";
export { ServerSwitcher } from "./ServerSwitcher.tsx";
export { ServerToolbar } from "./ServerToolbar.tsx";
export { useReconnection } from "./useReconnection.ts";
export { WelcomeScreen } from "./WelcomeScreen.tsx";
