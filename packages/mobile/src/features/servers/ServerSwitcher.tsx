import { formatAuthority } from "@homebay/shared";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import AddLine from "react-native-remix-icon/src/icons/AddLine";
import ArrowDownSLine from "react-native-remix-icon/src/icons/ArrowDownSLine";
import HardDrive2Line from "react-native-remix-icon/src/icons/HardDrive2Line";
import { AppText } from "../../components/ui/AppText.tsx";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { StatusIndicator } from "../../components/ui/StatusIndicator.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useConnectionStatus } from "../../stores/connectionStatus.ts";
import { type StoredServer, useServers } from "../../stores/servers.ts";
import { switchServer } from "./serverActions.ts";

interface ServerSheetProps {
  activeServerId: string;
  onClose: () => void;
}

function ServerSheet({ activeServerId, onClose }: ServerSheetProps): ReactNode {
  const { t } = useTranslation();
  const servers = useServers();

  function selectServer(serverId: string): void {
    onClose();
    switchServer(serverId);
  }

  function openServerForm(): void {
    onClose();
    router.push("/servers/new");
  }

  return (
    <ModalSheet title={t("servers.switch")} onClose={onClose}>
      <ListGroup>
        {servers.map((server) => (
          <ListRow
            key={server.id}
            icon={HardDrive2Line}
            label={server.label}
            description={formatAuthority(server)}
            value={server.account}
            isSelected={server.id === activeServerId}
            onPress={() => selectServer(server.id)}
          />
        ))}
        <ListRow
          icon={AddLine}
          label={t("servers.add")}
          tone="accent-content"
          onPress={openServerForm}
        />
      </ListGroup>
    </ModalSheet>
  );
}

/** The active server's status light and label. It opens the server sheet. */
export function ServerSwitcher({ server }: { server: StoredServer }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isOnline = useConnectionStatus(server.id).state === "online";

  return (
    <>
      <TouchTarget
        aria-label={t("servers.switchFrom", { label: server.label })}
        className="-mr-1 min-h-11 shrink flex-row items-center"
        onPress={() => setIsOpen(true)}
      >
        <StatusIndicator tone={isOnline ? "success" : "off"} />
        <AppText variant="label" numberOfLines={1} className="ml-1.5 shrink">
          {server.label}
        </AppText>
        <ThemedIcon icon={ArrowDownSLine} size={16} />
      </TouchTarget>
      {isOpen && <ServerSheet activeServerId={server.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
