import { formatAuthority } from "@homebay/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { hasSavedSecret, useHasSavedSecret } from "../../api/savedSecrets.ts";
import { OnboardingScreen } from "../../components/layout/OnboardingScreen.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { BrandMark } from "../../components/ui/BrandMark.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { useConnectionStatus } from "../../stores/connectionStatus.ts";
import { type StoredServer, useActiveServer } from "../../stores/servers.ts";
import { useSessionStore } from "../../stores/sessions.ts";
import { ServerToolbar } from "../servers/index.ts";
import { PasswordForm } from "./PasswordForm.tsx";
import { UnlockSection } from "./UnlockSection.tsx";

function SessionEndNotice({ serverId }: { serverId: string }): ReactNode {
  const { t } = useTranslation();
  const reason = useSessionStore(({ endReasons }) => endReasons[serverId]);
  const isOnline = useConnectionStatus(serverId).state === "online";

  if (!reason || reason === "signed_out") return null;
  if (reason === "expired")
    return <MessageStrip tone="warning" message={t("errors.dsm.session_expired")} />;
  if (isOnline) return <MessageStrip tone="success" message={t("auth.notice.backOnline")} />;
  return <MessageStrip tone="warning" message={t(`auth.notice.${reason}`)} />;
}

function ServerSignIn({ server }: { server: StoredServer }): ReactNode {
  const { t } = useTranslation();
  // A session that the password form has just saved must not start an unlock.
  const [hadSavedSession] = useState(() => hasSavedSecret(server, "session"));
  const canUnlock = useHasSavedSecret(server, "session") && hadSavedSession;

  return (
    <OnboardingScreen toolbar={<ServerToolbar server={server} />}>
      <View className="flex-row items-center gap-4 py-4">
        <BrandMark size={52} />
        <View className="flex-1">
          <AppText role="heading" variant="title">
            {t("auth.title")}
          </AppText>
          <AppText variant="data" tone="content-secondary">
            {formatAuthority(server)}
          </AppText>
        </View>
      </View>
      {!server.useHttps && (
        <MessageStrip tone="danger" message={t("common.connection.httpBanner")} />
      )}
      <SessionEndNotice serverId={server.id} />
      {canUnlock && <UnlockSection server={server} />}
      <PasswordForm server={server} isMainAction={!canUnlock} />
    </OnboardingScreen>
  );
}

export function SignInScreen(): ReactNode {
  const server = useActiveServer();
  // The key discards a typed password when the server or its address changes.
  return server && <ServerSignIn key={`${server.id} ${formatAuthority(server)}`} server={server} />;
}
