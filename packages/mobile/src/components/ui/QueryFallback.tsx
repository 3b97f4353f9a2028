import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import CloudOffLine from "react-native-remix-icon/src/icons/CloudOffLine";
import ErrorWarningLine from "react-native-remix-icon/src/icons/ErrorWarningLine";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { getErrorMessage } from "../../lib/errorMessage.ts";
import { EmptyPlaceholder } from "./EmptyPlaceholder.tsx";
import { LoadingPlaceholder } from "./LoadingPlaceholder.tsx";

interface QueryFallbackProps extends PropsWithChildren {
  error: unknown;
  onRetry: () => unknown;
}

/** The offline, error or loading state of a screen without data. Children are its loading shapes. */
export function QueryFallback({ error, onRetry, children }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyPlaceholder
        icon={CloudOffLine}
        title={t("common.connection.offlineTitle")}
        description={t("common.connection.loadsWhenOnline")}
      />
    );
  }
  if (!error) return <LoadingPlaceholder>{children}</LoadingPlaceholder>;
  return (
    <EmptyPlaceholder
      icon={ErrorWarningLine}
      title={t("common.loadFailed")}
      description={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: () => void onRetry() }}
    />
  );
}
