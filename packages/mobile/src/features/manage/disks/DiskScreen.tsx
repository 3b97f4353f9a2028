import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import HardDrive2Line from "react-native-remix-icon/src/icons/HardDrive2Line";
import { ScrollContent } from "../../../components/layout/ScrollContent.tsx";
import { StackScreen } from "../../../components/layout/StackScreen.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { DiskCard } from "./DiskCard.tsx";
import { formatDiskName } from "./diskDisplay.ts";
import { SmartTable } from "./SmartTable.tsx";
import { refreshDisks, useDisks } from "./useDisks.ts";

export function DiskScreen({ diskId }: { diskId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const { data: disks, error, refetch } = useDisks();
  const disk = disks?.find(({ id }) => id === diskId);

  if (!disk) {
    return (
      <StackScreen title={t("manage.groups.disks")}>
        {disks ? (
          <EmptyPlaceholder
            icon={HardDrive2Line}
            title={t("manage.disks.missingTitle")}
            description={t("manage.disks.missingDescription")}
          />
        ) : (
          <QueryFallback error={error} onRetry={refetch} />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen title={formatDiskName(disk)}>
      <ErrorStrip isBanner error={error} onRetry={refetch} />
      <ScrollContent onRefresh={() => refreshDisks(session)}>
        <DiskCard disk={disk} />
        <SmartTable devicePath={disk.devicePath} />
      </ScrollContent>
    </StackScreen>
  );
}
