import { router } from "expo-router";

/** Opens Welcome, Sign In or Overview, whichever fits the active server's state. */
export function navigateToEntryScreen(): void {
  router.replace("/");
}

/** A screen that a link opened has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateToEntryScreen();
}

/** Opens a tab from any screen, closing the screens above the tabs. */
export function navigateToTab(path: "/overview" | "/files" | "/media" | "/downloads"): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
