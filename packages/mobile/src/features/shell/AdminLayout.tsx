import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStackOptions } from "./useStackOptions.ts";

/** Groups the screens that `SignedInLayout` opens to administrators only. */
export function AdminLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
