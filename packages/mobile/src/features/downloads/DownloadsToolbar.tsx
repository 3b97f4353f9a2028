import type { DownloadTask } from "@homebay/shared";
import { sumBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ListCheck2 from "react-native-remix-icon/src/icons/ListCheck2";
import { IconAction } from "../../components/ui/IconAction.tsx";
import { Reading } from "../../components/ui/Reading.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { formatSpeed } from "../../lib/format.ts";
import { AddTaskButton } from "./add-task/AddTaskButton.tsx";
import { BulkActionSheet } from "./BulkActionSheet.tsx";

function SpeedReading({ label, speedBps }: { label: string; speedBps: number }): ReactNode {
  const [value = "–", unit] = useIsOffline() ? [] : formatSpeed(speedBps).split(" ");
  return <Reading label={label} value={value} unit={unit} />;
}

/** The speeds are sums over the listed tasks, so a member sees only their own traffic. */
export function DownloadsToolbar({ tasks }: { tasks: DownloadTask[] }): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View className="flex-row items-center px-4 pt-4 pb-1">
      <View className="flex-1 flex-row flex-wrap gap-x-3">
        <SpeedReading
          label={t("downloads.downloadSpeed")}
          speedBps={sumBy(tasks, ({ speedBps }) => speedBps)}
        />
        <SpeedReading
          label={t("downloads.uploadSpeed")}
          speedBps={sumBy(tasks, ({ uploadSpeedBps }) => uploadSpeedBps)}
        />
      </View>
      {tasks.length > 0 && (
        <IconAction
          icon={ListCheck2}
          label={t("downloads.bulk.title")}
          requiresConnection
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <AddTaskButton />
      {isMenuOpen && <BulkActionSheet tasks={tasks} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}
