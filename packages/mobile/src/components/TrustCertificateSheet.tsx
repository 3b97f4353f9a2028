import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ShieldKeyholeLine from "react-native-remix-icon/src/icons/ShieldKeyholeLine";
import { CertificateFingerprint } from "./CertificateFingerprint.tsx";
import { ConfirmationSheet } from "./ui/ConfirmationSheet.tsx";

interface TrustCertificateSheetProps {
  host: string;
  sha256: string;
  onTrust: () => void;
  onCancel: () => void;
}

export function TrustCertificateSheet({
  host,
  sha256,
  onTrust,
  onCancel,
}: TrustCertificateSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      icon={ShieldKeyholeLine}
      tone="warning"
      title={t("servers.certificate.trustTitle", { host })}
      description={t("servers.certificate.trustDescription")}
      action={{ label: t("servers.certificate.trust"), onPress: onTrust }}
      onCancel={onCancel}
    >
      <CertificateFingerprint label={t("servers.certificate.fingerprint")} sha256={sha256} />
    </ConfirmationSheet>
  );
}
