import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { getPoolLabel } from "../../lib/poolLabel.ts";
import { useSnapshot } from "./useSnapshot.ts";

export function StorageAlertNotice(): ReactNode {
  const { t } = useTranslation();
  const { storageAlert: alert } = useSnapshot();
  if (!alert) return null;

  const message =
    alert.condition === "diskFailing"
      ? t("overview.alerts.diskFailing", { diskCount: alert.diskCount })
      : t(`overview.alerts.${alert.condition}`, { label: getPoolLabel(alert.pool) });
  return (
    <MessageStrip
      tone="danger"
      message={message}
      action={{ label: t("overview.alerts.showDisks"), onPress: () => router.push("/manage") }}
    />
  );
}
