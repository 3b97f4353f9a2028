import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import CloudOffLine from "react-native-remix-icon/src/icons/CloudOffLine";
import { EmptyPlaceholder } from "../../components/ui/EmptyPlaceholder.tsx";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { QueryFallback } from "../../components/ui/QueryFallback.tsx";
import { useCompanion } from "./companionContext.ts";

interface QueryErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

/** The state of a screen without data. While disconnected, a banner already names the cause. */
export function CompanionQueryFallback(props: PropsWithChildren<QueryErrorProps>): ReactNode {
  const { t } = useTranslation();
  const { state } = useCompanion();

  if (state !== "disconnected") return <QueryFallback {...props} />;
  return (
    <EmptyPlaceholder
      icon={CloudOffLine}
      title={t("ask.companion.status.disconnected")}
      description={t("common.connection.loadsWhenOnline")}
    />
  );
}

/** A failed refresh over loaded data, unless a banner already reports the outage. */
export function RefreshErrorBanner(props: QueryErrorProps): ReactNode {
  const { state } = useCompanion();
  return state === "connected" && <ErrorStrip isBanner {...props} />;
}
