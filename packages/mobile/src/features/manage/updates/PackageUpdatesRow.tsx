import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Box3Line from "react-native-remix-icon/src/icons/Box3Line";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { Spinner } from "../../../components/ui/Spinner.tsx";
import { StatusTag } from "../../../components/ui/StatusTag.tsx";
import { usePackageUpdates } from "./usePackageUpdates.ts";

function CheckResult(): ReactNode {
  const { t } = useTranslation();
  const { data: updates, error, isFetching } = usePackageUpdates();

  if (updates && updates.length > 0) {
    const label = t("navigation.packageUpdates", { updateCount: updates.length });
    return <StatusTag tone="accent-content" label={label} />;
  }
  if (isFetching) return <Spinner />;
  if (error) return <StatusTag tone="warning" label={t("manage.updates.checkFailed")} />;
  return updates && <StatusTag label={t("manage.updates.none")} />;
}

export function PackageUpdatesRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Box3Line}
      label={t("manage.updates.title")}
      trailing={<CheckResult />}
      onPress={() => router.push("/manage/updates")}
    />
  );
}
