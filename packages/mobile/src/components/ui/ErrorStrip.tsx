import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { getErrorMessage } from "../../lib/errorMessage.ts";
import { MessageStrip } from "./MessageStrip.tsx";

interface ErrorStripProps {
  error: unknown;
  /** Pass it for a failed read. Reads repeat by themselves when an offline NAS is back. */
  onRetry?: () => unknown;
  isBanner?: boolean;
}

/** An error over loaded data or a form. It renders nothing without an error. */
export function ErrorStrip({ error, onRetry, isBanner }: ErrorStripProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!error || (onRetry && isOffline)) return null;

  const action = onRetry && { label: t("common.retry"), onPress: () => void onRetry() };
  return (
    <MessageStrip
      tone="danger"
      message={getErrorMessage(error)}
      action={action}
      isBanner={isBanner}
    />
  );
}
