import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CertificateFingerprint } from "../../components/CertificateFingerprint.tsx";
import { OnboardingScreen } from "../../components/layout/OnboardingScreen.tsx";
import { BackButton } from "../../components/layout/TitleBar.tsx";
import { TrustCertificateSheet } from "../../components/TrustCertificateSheet.tsx";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { navigateBack, navigateToEntryScreen } from "../../lib/navigation.ts";
import { type StoredServer, useServers } from "../../stores/servers.ts";
import { DiscardChangesGuard } from "./DiscardChangesGuard.tsx";
import { RemoveServerButton } from "./RemoveServerButton.tsx";
import { getServerFormValues, serverFormSchema } from "./serverForm.ts";
import { applyAddressSplit, ServerFormFields } from "./ServerFormFields.tsx";
import { type FormOutcome, useServerSubmission } from "./useServerSubmission.ts";

function CertificateSummary({ server }: { server: StoredServer }): ReactNode {
  const { t } = useTranslation();
  if (!server.useHttps) return null;
  if (!server.pinnedCertSha256)
    return <MessageStrip tone="success" message={t("servers.certificate.systemTrusted")} />;
  return (
    <CertificateFingerprint
      label={t("servers.certificate.fingerprint")}
      sha256={server.pinnedCertSha256}
    />
  );
}

/** Edits the server with `serverId`, or adds one. */
export function ServerFormScreen({ serverId }: { serverId?: string }): ReactNode {
  const { t } = useTranslation();
  const server = useServers().find(({ id }) => id === serverId);
  const form = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: getServerFormValues(server),
  });
  const { isDirty } = useFormState({ control: form.control });
  const [outcome, setOutcome] = useState<FormOutcome | null>(null);
  const { submitSettings, isPending, error, trustRequest, cancelTrustRequest } =
    useServerSubmission(server, setOutcome);

  // An effect, so that the guard below is off before the screen closes.
  useEffect(() => {
    if (outcome === "settings_saved") navigateBack();
    if (outcome === "server_changed") navigateToEntryScreen();
  }, [outcome]);

  function submitForm(): void {
    applyAddressSplit(form);
    void form.handleSubmit((settings) => submitSettings(settings))();
  }

  return (
    <OnboardingScreen
      toolbar={
        <>
          <BackButton />
          {server && (
            <RemoveServerButton server={server} onRemoved={() => setOutcome("server_changed")} />
          )}
        </>
      }
      footer={
        <>
          <ErrorStrip error={error} />
          <ActionButton
            label={server ? t("common.save") : t("servers.form.connect")}
            isPending={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <View className="gap-1 pb-2">
        <AppText role="heading" variant="title">
          {server ? t("servers.edit") : t("servers.add")}
        </AppText>
        <AppText variant="caption" tone="content-secondary">
          {t("servers.form.description")}
        </AppText>
      </View>
      <ServerFormFields form={form} />
      {server && <CertificateSummary server={server} />}
      <DiscardChangesGuard hasChanges={isDirty && outcome === null} />
      {trustRequest && (
        <TrustCertificateSheet
          host={trustRequest.host}
          sha256={trustRequest.pinnedCertSha256}
          onTrust={() => submitSettings(trustRequest)}
          onCancel={cancelTrustRequest}
        />
      )}
    </OnboardingScreen>
  );
}
