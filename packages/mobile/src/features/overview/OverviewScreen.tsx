import type { ReactNode } from "react";
import { queryClient } from "../../api/queryClient.ts";
import { ScrollContent } from "../../components/layout/ScrollContent.tsx";
import { useCurrentDate } from "../../hooks/useCurrentDate.ts";
import { useNasSession, useSignedInServer } from "../../hooks/useNasSession.ts";
import { BackupCard } from "./BackupCard.tsx";
import { DownloadsCard } from "./DownloadsCard.tsx";
import { StatusPanel } from "./StatusPanel.tsx";
import { StorageAlertNotice } from "./StorageAlertNotice.tsx";
import { StorageCard } from "./StorageCard.tsx";
import { UnsupportedVersionNotice } from "./UnsupportedVersionNotice.tsx";

export function OverviewScreen(): ReactNode {
  const { serverId, account, isAdmin } = useNasSession();
  const { packages } = useSignedInServer();
  const currentDate = useCurrentDate();

  return (
    <ScrollContent
      key={currentDate}
      className="gap-3 px-4"
      onRefresh={() => queryClient.invalidateQueries({ queryKey: [serverId, account, "snapshot"] })}
    >
      {isAdmin && <StorageAlertNotice />}
      <UnsupportedVersionNotice />
      <StatusPanel />
      <StorageCard />
      {packages.download && <DownloadsCard />}
      {isAdmin && <BackupCard />}
    </ScrollContent>
  );
}
