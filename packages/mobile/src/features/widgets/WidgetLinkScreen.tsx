import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHasSavedSecret } from "../../api/savedSecrets.ts";
import { OnboardingScreen } from "../../components/layout/OnboardingScreen.tsx";
import { OverviewRedirect } from "../../components/layout/OverviewRedirect.tsx";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { navigateToEntryScreen } from "../../lib/navigation.ts";
import { useConnectionStatus } from "../../stores/connectionStatus.ts";
import {
  setActiveServer,
  type StoredServer,
  useActiveServer,
  useServers,
} from "../../stores/servers.ts";
import { useOptionalSession } from "../../stores/sessions.ts";
import { UnlockSection } from "../auth/index.ts";
import { useWidgetConfig, type WidgetConfig } from "./widgetConfigs.ts";
import { WidgetPreview } from "./WidgetPreview.tsx";

interface CachedOverviewProps {
  server: StoredServer;
  config: WidgetConfig;
}

/** Needs no session, so it shows only the fields that the widget shows on the home screen. */
function CachedOverview({ server, config }: CachedOverviewProps): ReactNode {
  const { t } = useTranslation();
  const canUnlock = useHasSavedSecret(server, "session");

  return (
    <OnboardingScreen
      footer={
        <>
          {canUnlock && <UnlockSection server={server} />}
          <ActionButton
            variant={canUnlock ? "outline" : "accent"}
            label={t("auth.signIn")}
            onPress={navigateToEntryScreen}
          />
        </>
      }
    >
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {t("widgets.cachedOverview.title")}
        </AppText>
        <AppText variant="caption" tone="content-secondary">
          {t("widgets.cachedOverview.description")}
        </AppText>
      </View>
      <WidgetPreview config={config} />
    </OnboardingScreen>
  );
}

/** The target of a widget's tap. It makes the widget's server the active one. */
export function WidgetLinkScreen({ widgetId }: { widgetId: string }): ReactNode {
  const config = useWidgetConfig(widgetId);
  const server = useServers().find(({ id }) => id === config?.serverId);
  const serverId = server?.id;
  const isActive = useActiveServer()?.id === serverId;
  const hasSession = useOptionalSession(serverId) !== undefined;
  const isBlocked = useConnectionStatus(serverId).state === "blocked";

  useEffect(() => {
    if (serverId) void setActiveServer(serverId);
    if (!serverId || isBlocked) navigateToEntryScreen();
  }, [serverId, isBlocked]);

  if (!config || !server || !isActive || isBlocked) return null;
  if (hasSession) return <OverviewRedirect />;
  return <CachedOverview key={server.id} server={server} config={config} />;
}
