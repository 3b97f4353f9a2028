import { formatAuthority } from "@homebay/shared";
import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AddLine from "react-native-remix-icon/src/icons/AddLine";
import HardDrive2Line from "react-native-remix-icon/src/icons/HardDrive2Line";
import { ScrollContent } from "../../components/layout/ScrollContent.tsx";
import { StackScreen } from "../../components/layout/StackScreen.tsx";
import { BrandMark } from "../../components/ui/BrandMark.tsx";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { StatusTag } from "../../components/ui/StatusTag.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { updatePreferences, usePreferences } from "../../stores/preferences.ts";
import { useServers } from "../../stores/servers.ts";
import { BiometricsGroup } from "./BiometricsGroup.tsx";
import { CacheGroup } from "./CacheGroup.tsx";
import { SignOutGroup } from "./SignOutGroup.tsx";

const APPEARANCES = ["system", "light", "dark"] as const;

function ServerGroup(): ReactNode {
  const { t } = useTranslation();
  const { serverId: activeServerId } = useNasSession();
  const servers = useServers();

  return (
    <ListGroup title={t("settings.servers.title")} caption={t("settings.servers.caption")}>
      {servers.map((server) => (
        <ListRow
          key={server.id}
          icon={HardDrive2Line}
          label={server.label}
          description={formatAuthority(server)}
          trailing={
            server.id === activeServerId && <StatusTag label={t("settings.servers.active")} />
          }
          onPress={() => router.push(`/servers/${server.id}`)}
        />
      ))}
      <ListRow
        icon={AddLine}
        label={t("servers.add")}
        tone="accent-content"
        onPress={() => router.push("/servers/new")}
      />
    </ListGroup>
  );
}

function AppearanceGroup(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();

  return (
    <ListGroup title={t("settings.appearance.title")}>
      {APPEARANCES.map((appearance) => (
        <ListRow
          key={appearance}
          label={t(`settings.appearance.options.${appearance}`)}
          isSelected={appearance === preferences.appearance}
          onPress={() => void updatePreferences({ appearance })}
        />
      ))}
    </ListGroup>
  );
}

function AboutGroup(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;

  return (
    <ListGroup title={t("settings.about.title")} caption={t("settings.about.independence")}>
      <ListRow
        leading={<BrandMark size={32} />}
        label={t("common.appName")}
        description={t("settings.about.privacy")}
        value={version && t("settings.about.version", { version })}
      />
    </ListGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <StackScreen title={t("settings.title")}>
      <ScrollContent>
        <ServerGroup />
        <BiometricsGroup />
        <AppearanceGroup />
        <CacheGroup />
        <AboutGroup />
        <SignOutGroup />
      </ScrollContent>
    </StackScreen>
  );
}
