import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ShieldFlashLine from "react-native-remix-icon/src/icons/ShieldFlashLine";
import ShieldKeyholeLine from "react-native-remix-icon/src/icons/ShieldKeyholeLine";
import { CertificateFingerprint } from "../../components/CertificateFingerprint.tsx";
import { ScrollContent } from "../../components/layout/ScrollContent.tsx";
import type { ActionButtonProps } from "../../components/ui/ActionButton.tsx";
import { ConfirmationCard } from "../../components/ui/ConfirmationCard.tsx";
import { useSignedInServer } from "../../hooks/useNasSession.ts";
import { updateServer } from "../../stores/servers.ts";

interface CompanionCertificatePromptProps {
  address: string;
  presentedSha256: string;
}

export function CompanionCertificatePrompt({
  address,
  presentedSha256,
}: CompanionCertificatePromptProps): ReactNode {
  const { t } = useTranslation();
  const server = useSignedInServer();
  const previousSha256 = server.companionPinnedCertSha256;
  const editAction: ActionButtonProps = {
    label: t("ask.companion.setup.editAddress"),
    variant: "outline",
    onPress: () => router.navigate(`/servers/${server.id}`),
  };

  function trustCertificate(): void {
    void updateServer(server.id, { companionPinnedCertSha256: presentedSha256 });
  }

  return (
    <ScrollContent className="px-4">
      {previousSha256 === null ? (
        <ConfirmationCard
          icon={ShieldKeyholeLine}
          tone="warning"
          title={t("ask.companion.certificate.title")}
          description={t("ask.companion.certificate.description", { address })}
          actions={[
            editAction,
            { label: t("servers.certificate.trust"), onPress: trustCertificate },
          ]}
        >
          <CertificateFingerprint
            label={t("servers.certificate.fingerprint")}
            sha256={presentedSha256}
          />
        </ConfirmationCard>
      ) : (
        <ConfirmationCard
          icon={ShieldFlashLine}
          tone="danger"
          title={t("ask.companion.certificate.changedTitle")}
          description={t("ask.companion.certificate.changedDescription", { address })}
          actions={[
            editAction,
            {
              label: t("servers.certificate.trustNew"),
              variant: "danger",
              onPress: trustCertificate,
            },
          ]}
        >
          <CertificateFingerprint
            label={t("servers.certificate.previousFingerprint")}
            sha256={previousSha256}
          />
          <CertificateFingerprint
            label={t("servers.certificate.newFingerprint")}
            sha256={presentedSha256}
          />
        </ConfirmationCard>
      )}
    </ScrollContent>
  );
}
