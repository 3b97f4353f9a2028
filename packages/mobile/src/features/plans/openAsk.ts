import { router } from "expo-router";

/** Returns to Ask if it is in the stack, and otherwise replaces the current screen with it. */
export function openAsk(): void {
  router.dismissTo("/ask");
}
