import { range } from "es-toolkit";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { LoadingPlaceholder } from "../../../components/ui/LoadingPlaceholder.tsx";
import { useCompanion } from "../../companion/index.ts";

interface ResultFallbackProps extends PropsWithChildren {
  error: unknown;
  onRetry: () => unknown;
}

/** The offline, error or loading state of a card. Children are its loading shapes. */
export function ResultFallback({ error, onRetry, children }: ResultFallbackProps): ReactNode {
  const { t } = useTranslation();
  const { state } = useCompanion();

  if (state === "disconnected") {
    return (
      <AppText variant="caption" tone="content-secondary" className="py-2">
        {t("common.connection.loadsWhenOnline")}
      </AppText>
    );
  }
  if (error) return <ErrorStrip error={error} onRetry={onRetry} />;
  return <LoadingPlaceholder>{children}</LoadingPlaceholder>;
}

export function RowShapes({ rowCount }: { rowCount: number }): ReactNode {
  return range(rowCount).map((index) => (
    <View key={index} className="h-13 justify-center gap-2">
      <View className="h-3.5 w-2/5 rounded-tag bg-inset" />
      <View className="h-2 w-4/5 rounded-tag bg-inset" />
    </View>
  ));
}
