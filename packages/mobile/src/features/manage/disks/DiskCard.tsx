import { type DiskSummary, formatBytes } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { MessageStrip } from "../../../components/ui/MessageStrip.tsx";
import { Reading } from "../../../components/ui/Reading.tsx";
import { StatusTag } from "../../../components/ui/StatusTag.tsx";
import { formatDiskModel, HEALTH_TONES } from "./diskDisplay.ts";

function DiskReadings({ disk }: { disk: DiskSummary }): ReactNode {
  const { t } = useTranslation();
  const [size = null, sizeUnit] = disk.sizeBytes ? formatBytes(disk.sizeBytes).split(" ") : [];
  const readings = [
    { label: t("manage.disks.size"), value: size, unit: sizeUnit },
    { label: t("manage.disks.temperature"), value: disk.tempC, unit: "°C" },
    { label: t("manage.disks.badSectorCount"), value: disk.badSectorCount },
    { label: t("manage.disks.remainingLife"), value: disk.remainingLifePct, unit: "%" },
  ];

  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {readings.map(
        ({ label, value, unit }) =>
          value !== null && <Reading key={label} label={label} value={value} unit={unit} />,
      )}
    </View>
  );
}

export function DiskCard({ disk }: { disk: DiskSummary }): ReactNode {
  const { t } = useTranslation();
  const { health, serialNumber, abnormalStatuses } = disk;
  const tone = HEALTH_TONES[health];

  return (
    <View className="mx-4 gap-3 rounded-card border border-divider bg-surface p-4">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <AppText selectable variant="heading">
            {formatDiskModel(disk)}
          </AppText>
          {serialNumber !== "" && (
            <AppText selectable variant="data" tone="content-secondary">
              {t("manage.disks.serialNumber", { serialNumber })}
            </AppText>
          )}
        </View>
        <StatusTag tone={tone} label={t(`manage.disks.health.${health}`)} />
      </View>
      <DiskReadings disk={disk} />
      {health !== "normal" && (
        <MessageStrip tone={tone} message={t(`manage.disks.advice.${health}`)} />
      )}
      {abnormalStatuses.length > 0 && (
        <AppText variant="caption" tone="content-secondary">
          {t("manage.disks.reportedStatus", { statuses: abnormalStatuses.join(", ") })}
        </AppText>
      )}
    </View>
  );
}
