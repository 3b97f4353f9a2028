import { useEffect } from "react";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { navigateBack } from "../../../lib/navigation.ts";

/** Stands in for content that is gone, as after a link or an expired Photo Station login. */
export function BackRedirect(): null {
  const { signal } = useNasSession();
  useEffect(() => {
    if (!signal.aborted) navigateBack();
  }, [signal]);
  return null;
}
