import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import FileList3Line from "react-native-remix-icon/src/icons/FileList3Line";
import { ScrollContent } from "../../components/layout/ScrollContent.tsx";
import { StackScreen } from "../../components/layout/StackScreen.tsx";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { DiskGroup } from "./disks/DiskGroup.tsx";
import { useDisks } from "./disks/useDisks.ts";
import { PowerGroup } from "./power/PowerGroup.tsx";
import { PackageUpdatesRow } from "./updates/PackageUpdatesRow.tsx";

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: disks, error, refetch } = useDisks();

  return (
    <StackScreen title={t("manage.title")}>
      <ScrollContent onRefresh={refetch}>
        <DiskGroup disks={disks} error={error} onRetry={refetch} />
        <ListGroup title={t("manage.groups.system")}>
          <ListRow
            icon={FileList3Line}
            label={t("manage.log.title")}
            onPress={() => router.push("/manage/log")}
          />
          <PackageUpdatesRow />
        </ListGroup>
        <PowerGroup />
      </ScrollContent>
    </StackScreen>
  );
}
