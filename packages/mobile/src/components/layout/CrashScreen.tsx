import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ErrorWarningLine from "react-native-remix-icon/src/icons/ErrorWarningLine";
import { EmptyPlaceholder } from "../ui/EmptyPlaceholder.tsx";

/** Replaces a screen that threw while rendering. */
export function CrashScreen({ retry }: { retry: () => unknown }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 bg-canvas">
      <EmptyPlaceholder
        icon={ErrorWarningLine}
        title={t("common.crash.title")}
        description={t("common.crash.description")}
        action={{ label: t("common.retry"), onPress: () => void retry() }}
      />
    </View>
  );
}
