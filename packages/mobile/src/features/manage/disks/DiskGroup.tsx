import type { DiskSummary } from "@homebay/shared";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { StatusIndicator } from "../../../components/ui/StatusIndicator.tsx";
import { StatusTag } from "../../../components/ui/StatusTag.tsx";
import { formatDiskName, formatTemperature, HEALTH_TONES } from "./diskDisplay.ts";
import { RowsFallback } from "./RowsFallback.tsx";

function DiskRow({ disk }: { disk: DiskSummary }): ReactNode {
  const { t } = useTranslation();
  const tone = HEALTH_TONES[disk.health];

  return (
    <ListRow
      leading={
        <View className="w-5 items-center">
          <StatusIndicator tone={tone} />
        </View>
      }
      label={formatDiskName(disk)}
      description={disk.model}
      trailing={
        <View className="flex-row items-center gap-2">
          <StatusTag tone={tone} label={t(`manage.disks.health.${disk.health}`)} />
          {disk.tempC !== null && <AppText variant="data">{formatTemperature(disk.tempC)}</AppText>}
        </View>
      }
      onPress={() =>
        router.push({ pathname: "/manage/disks/[diskId]", params: { diskId: disk.id } })
      }
    />
  );
}

interface DiskGroupProps {
  disks: DiskSummary[] | undefined;
  error: unknown;
  onRetry: () => unknown;
}

export function DiskGroup({ disks, ...errorProps }: DiskGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t("manage.groups.disks")}>
      {disks?.map((disk) => (
        <DiskRow key={disk.id} disk={disk} />
      ))}
      <RowsFallback rowCount={disks?.length} emptyText={t("manage.disks.none")} {...errorProps} />
    </ListGroup>
  );
}
