import { type Href, router, useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { OverviewRedirect } from "../../components/layout/OverviewRedirect.tsx";
import { useEntryPath } from "./useEntryPath.ts";

function SignedOutRedirect({ path }: { path: Href }): null {
  useFocusEffect(() => router.dismissTo(path));
  return null;
}

/** Unlike `Redirect`, it returns to an entry screen that is already open instead of adding one. */
export function EntryRedirect(): ReactNode {
  const entryPath = useEntryPath();
  return entryPath === "/overview" ? <OverviewRedirect /> : <SignedOutRedirect path={entryPath} />;
}
