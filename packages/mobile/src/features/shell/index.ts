export { AdminLayout } from "./AdminLayout.tsx";
export { EntryRedirect } from "./EntryRedirect.tsx";
export { MoreScreen } from "./MoreScreen.tsx";
export { RootLayout } from "./RootLayout.tsx";
export { SignedInLayout } from "./SignedInLayout.tsx";
export { TabsLayout } from "./TabsLayout.tsx";
