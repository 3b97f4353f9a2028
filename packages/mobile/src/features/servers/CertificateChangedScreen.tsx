import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ShieldFlashLine from "react-native-remix-icon/src/icons/ShieldFlashLine";
import { probeServer } from "../../api/reachability.ts";
import { CertificateFingerprint } from "../../components/CertificateFingerprint.tsx";
import { OnboardingScreen } from "../../components/layout/OnboardingScreen.tsx";
import { ConfirmationCard } from "../../components/ui/ConfirmationCard.tsx";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import { setConnectionStatus, useConnectionStatus } from "../../stores/connectionStatus.ts";
import { type StoredServer, useActiveServer } from "../../stores/servers.ts";
import { trustNewCertificate } from "./serverActions.ts";
import { ServerToolbar } from "./ServerToolbar.tsx";

/** Keeps the old trust decision. The block returns if the other certificate is still there. */
function reconnectToServer(serverId: string): void {
  setConnectionStatus(serverId, { state: "unknown" });
  void probeServer(serverId);
}

interface CertificatePromptProps {
  server: StoredServer;
  presentedSha256: string;
}

function CertificatePrompt({ server, presentedSha256 }: CertificatePromptProps): ReactNode {
  const { t } = useTranslation();
  const trusting = useSingleMutation({
    mutationFn: () => trustNewCertificate(server, presentedSha256),
  });

  return (
    <OnboardingScreen toolbar={<ServerToolbar server={server} />}>
      <ConfirmationCard
        icon={ShieldFlashLine}
        tone="danger"
        title={t("errors.connection.certificate_changed")}
        description={t("servers.certificate.changedDescription", { label: server.label })}
        actions={[
          {
            label: t("servers.certificate.reconnect"),
            variant: "outline",
            onPress: () => reconnectToServer(server.id),
          },
          {
            label: t("servers.certificate.trustNew"),
            variant: "danger",
            isPending: trusting.isPending,
            onPress: trusting.mutate,
          },
        ]}
      >
        {server.pinnedCertSha256 !== null && (
          <CertificateFingerprint
            label={t("servers.certificate.previousFingerprint")}
            sha256={server.pinnedCertSha256}
          />
        )}
        <CertificateFingerprint
          label={t("servers.certificate.newFingerprint")}
          sha256={presentedSha256}
        />
      </ConfirmationCard>
    </OnboardingScreen>
  );
}

export function CertificateChangedScreen(): ReactNode {
  const server = useActiveServer();
  const status = useConnectionStatus(server?.id);
  if (!server || status.state !== "blocked") return null;
  return <CertificatePrompt server={server} presentedSha256={status.presentedSha256} />;
}
