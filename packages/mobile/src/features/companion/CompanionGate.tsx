import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { useSignedInServer } from "../../hooks/useNasSession.ts";
import { CompanionCertificatePrompt } from "./CompanionCertificatePrompt.tsx";
import { CompanionContext } from "./companionContext.ts";
import { CompanionSetup } from "./CompanionSetup.tsx";
import { useCompanionStatus } from "./useCompanionStatus.ts";

/**
 * Replaces its children with the setup steps or the trust prompt when the companion cannot be
 * used. Once it has answered, an outage only adds a banner, so that loaded content stays.
 */
export function CompanionGate({ children }: PropsWithChildren): ReactNode {
  const { companionUrl } = useSignedInServer();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { data, error: nasError, refetch } = useCompanionStatus(isFocused && !isOffline);
  const health = data?.health ?? null;
  const failure = isOffline ? null : data?.failure;

  if (companionUrl === null) return <CompanionSetup />;
  if (failure?.presentedSha256) {
    return (
      <CompanionCertificatePrompt
        address={companionUrl}
        presentedSha256={failure.presentedSha256}
      />
    );
  }
  if (failure && !health) return <CompanionSetup problem={{ failure, onRetry: refetch }} />;

  const error = failure ?? nasError;
  const reachedState = health ? "connected" : "connecting";
  const state = isOffline || error ? "disconnected" : reachedState;
  return (
    <CompanionContext value={{ state, health, canQuery: isFocused && state === "connected" }}>
      <ErrorStrip isBanner error={error} onRetry={refetch} />
      {children}
    </CompanionContext>
  );
}
