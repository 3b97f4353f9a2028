import type { LogEntry } from "@homebay/shared";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { StatusTag } from "../../../components/ui/StatusTag.tsx";
import { formatDateTime } from "../../../lib/format.ts";

const LEVEL_TONES = { info: "content-secondary", warn: "warning", error: "danger" } as const;

export const LogEntryRow = memo(function LogEntryRow({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible className="mx-4 gap-1 border-b border-divider py-3">
      <View className="flex-row items-center gap-2">
        <StatusTag tone={LEVEL_TONES[entry.level]} label={t(`manage.log.levels.${entry.level}`)} />
        <AppText variant="caption" tone="content-secondary">
          {entry.time && formatDateTime(entry.time)}
        </AppText>
        <AppText
          variant="data"
          tone="content-secondary"
          numberOfLines={1}
          className="flex-1 text-right"
        >
          {entry.user}
        </AppText>
      </View>
      <AppText selectable variant="label" className="font-normal">
        {entry.message}
      </AppText>
    </View>
  );
});
