import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { probeServer } from "../../api/reachability.ts";
import { useSignedInServer } from "../../hooks/useNasSession.ts";
import { useConnectionStatus } from "../../stores/connectionStatus.ts";
import { MessageStrip } from "../ui/MessageStrip.tsx";

function OfflineBanner({ serverId }: { serverId: string }): ReactNode {
  const { t } = useTranslation();
  const status = useConnectionStatus(serverId);
  if (status.state !== "offline") return null;

  if (status.cause === "local_network_denied") {
    return (
      <MessageStrip
        isBanner
        tone="warning"
        message={t("errors.connection.local_network_denied")}
        action={{ label: t("common.openSettings"), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  return (
    <MessageStrip
      isBanner
      tone="warning"
      message={t("common.connection.offlineBanner")}
      action={{ label: t("common.retry"), onPress: () => void probeServer(serverId) }}
    />
  );
}

/** The offline banner and the permanent HTTP warning of the signed-in screens. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const server = useSignedInServer();

  return (
    <>
      <OfflineBanner serverId={server.id} />
      {!server.useHttps && (
        <MessageStrip isBanner tone="danger" message={t("common.connection.httpBanner")} />
      )}
    </>
  );
}
