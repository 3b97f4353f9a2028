import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Apps2Line from "react-native-remix-icon/src/icons/Apps2Line";
import Chat3Line from "react-native-remix-icon/src/icons/Chat3Line";
import HardDrive2Line from "react-native-remix-icon/src/icons/HardDrive2Line";
import HistoryLine from "react-native-remix-icon/src/icons/HistoryLine";
import Settings3Line from "react-native-remix-icon/src/icons/Settings3Line";
import ShieldCheckLine from "react-native-remix-icon/src/icons/ShieldCheckLine";
import { ScrollContent } from "../../components/layout/ScrollContent.tsx";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { StatusTag } from "../../components/ui/StatusTag.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { usePackageUpdateCount } from "../manage/index.ts";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useNasSession();
  const updateCount = usePackageUpdateCount();

  return (
    <ScrollContent>
      <ListGroup title={t("navigation.more.groups.assistant")}>
        <ListRow
          icon={Chat3Line}
          label={t("navigation.more.ask")}
          description={t("navigation.more.askDescription")}
          onPress={() => router.push("/ask")}
        />
        <ListRow
          icon={HistoryLine}
          label={t("navigation.more.plans")}
          onPress={() => router.push("/plans")}
        />
        {isAdmin && (
          <ListRow
            icon={ShieldCheckLine}
            label={t("navigation.more.privacy")}
            onPress={() => router.push("/privacy")}
          />
        )}
      </ListGroup>
      {isAdmin && (
        <ListGroup title={t("navigation.more.groups.nas")}>
          <ListRow
            icon={HardDrive2Line}
            label={t("navigation.more.manage")}
            description={t("navigation.more.manageDescription")}
            trailing={
              updateCount > 0 && (
                <StatusTag
                  tone="accent-content"
                  label={t("navigation.packageUpdates", { updateCount })}
                />
              )
            }
            onPress={() => router.push("/manage")}
          />
        </ListGroup>
      )}
      <ListGroup title={t("navigation.more.groups.app")}>
        <ListRow
          icon={Apps2Line}
          label={t("navigation.more.widgets")}
          onPress={() => router.push("/widgets")}
        />
        <ListRow
          icon={Settings3Line}
          label={t("navigation.more.settings")}
          onPress={() => router.push("/settings")}
        />
      </ListGroup>
    </ScrollContent>
  );
}
