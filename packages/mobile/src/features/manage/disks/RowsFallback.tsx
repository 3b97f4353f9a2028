import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { LoadingPlaceholder } from "../../../components/ui/LoadingPlaceholder.tsx";
import { useIsOffline } from "../../../hooks/useIsOffline.ts";

const LOADING_ROW_COUNT = 2;

interface RowsFallbackProps {
  /** Undefined until the rows have loaded. */
  rowCount: number | undefined;
  emptyText: string;
  error: unknown;
  onRetry: () => unknown;
}

/** The error, empty, offline or loading state of one group, so the rest of its screen stays usable. */
export function RowsFallback({
  rowCount,
  emptyText,
  error,
  onRetry,
}: RowsFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (error && !isOffline) {
    return (
      <View className="px-4 pt-3">
        <ErrorStrip error={error} onRetry={onRetry} />
      </View>
    );
  }
  if (rowCount) return null;
  if (rowCount === 0 || isOffline) {
    return (
      <AppText variant="caption" tone="content-secondary" className="px-4 py-6 text-center">
        {rowCount === 0 ? emptyText : t("common.connection.loadsWhenOnline")}
      </AppText>
    );
  }
  return (
    <LoadingPlaceholder>
      {range(LOADING_ROW_COUNT).map((index) => (
        <View key={index} className="h-14 justify-center gap-2 px-4">
          <View className="h-3.5 w-1/4 rounded-tag bg-inset" />
          <View className="h-3 w-3/5 rounded-tag bg-inset" />
        </View>
      ))}
    </LoadingPlaceholder>
  );
}
