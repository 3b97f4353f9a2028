import type { LogEntry } from "@homebay/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StackScreen } from "../../../components/layout/StackScreen.tsx";
import { FilterChip } from "../../../components/ui/FilterChip.tsx";
import { LogList } from "./LogList.tsx";

const LEVEL_FILTERS = [null, "info", "warn", "error"] as const;

export function SystemLogScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedLevel, setSelectedLevel] = useState<LogEntry["level"] | null>(null);

  return (
    <StackScreen title={t("manage.log.title")}>
      <View className="mx-4 flex-row flex-wrap gap-x-2 border-b border-divider py-1">
        {LEVEL_FILTERS.map((level) => (
          <FilterChip
            key={level}
            label={level ? t(`manage.log.levels.${level}`) : t("manage.log.allLevels")}
            isSelected={level === selectedLevel}
            requiresConnection
            onPress={() => setSelectedLevel(level)}
          />
        ))}
      </View>
      <LogList key={selectedLevel} level={selectedLevel} />
    </StackScreen>
  );
}
