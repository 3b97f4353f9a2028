import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Settings3Line from "react-native-remix-icon/src/icons/Settings3Line";
import { IconAction } from "../../components/ui/IconAction.tsx";
import type { StoredServer } from "../../stores/servers.ts";
import { ServerSwitcher } from "./ServerSwitcher.tsx";

/** Lets a user without a session switch, edit or remove the server. */
export function ServerToolbar({ server }: { server: StoredServer }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 flex-row items-center justify-between pl-3">
      <ServerSwitcher server={server} />
      <IconAction
        icon={Settings3Line}
        label={t("servers.edit")}
        color="content-secondary"
        onPress={() => router.push(`/servers/${server.id}`)}
      />
    </View>
  );
}
