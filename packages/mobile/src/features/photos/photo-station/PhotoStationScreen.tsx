import { formatAuthority } from "@homebay/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native";
import { ScrollContent } from "../../../components/layout/ScrollContent.tsx";
import { StackScreen } from "../../../components/layout/StackScreen.tsx";
import { TrustCertificateSheet } from "../../../components/TrustCertificateSheet.tsx";
import { AccountField } from "../../../components/ui/AccountField.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { FormField } from "../../../components/ui/FormField.tsx";
import { MessageStrip } from "../../../components/ui/MessageStrip.tsx";
import { PasswordField } from "../../../components/ui/PasswordField.tsx";
import { useNasSession, useSignedInServer } from "../../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import { navigateBack } from "../../../lib/navigation.ts";
import { useRecord } from "../../../stores/storedRecord.ts";
import { usePhotoStationState } from "./photoStationSession.ts";
import {
  getDefaultPort,
  getPhotoStationRecord,
  photoStationFormSchema,
  type SignInInput,
  signInToPhotoStation,
} from "./photoStationSignIn.ts";

export function PhotoStationScreen(): ReactNode {
  const { t } = useTranslation();
  const server = useSignedInServer();
  const session = useNasSession();
  const settings = useRecord(getPhotoStationRecord(session));
  const isSignedIn = usePhotoStationState()?.status === "signedIn";
  const [trustRequest, setTrustRequest] = useState<Required<SignInInput> | null>(null);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(photoStationFormSchema),
    defaultValues: {
      account: settings?.account ?? session.account,
      password: "",
      port: String(settings?.port ?? getDefaultPort(server)),
    },
  });

  const { mutate, isPending, error } = useSingleMutation({
    mutationFn: (input: SignInInput) => signInToPhotoStation(server, session, input),
    onMutate: () => setTrustRequest(null),
    onSuccess: (result, input) => {
      if (result.status === "needsTrust")
        setTrustRequest({ ...input, trustedSha256: result.sha256 });
    },
    meta: { showsOwnError: true },
  });
  const submitForm = (): void => void handleSubmit((input) => mutate(input))();

  useEffect(() => {
    if (isSignedIn) navigateBack();
  }, [isSignedIn]);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-canvas">
      <StackScreen title={t("photos.photoStation.title")}>
        <ScrollContent className="gap-4 px-4">
          {trustRequest && trustRequest.port === settings?.port && (
            <MessageStrip tone="danger" message={t("errors.connection.certificate_changed")} />
          )}
          <AppText tone="content-secondary">{t("photos.photoStation.description")}</AppText>
          <AccountField control={control} name="account" onSubmit={() => setFocus("password")} />
          <PasswordField control={control} name="password" onSubmit={submitForm} />
          <FormField
            control={control}
            name="port"
            label={t("photos.photoStation.port")}
            hint={t("photos.photoStation.portHint", { port: getDefaultPort(server) })}
            inputMode="numeric"
            isMono
            onSubmitEditing={submitForm}
          />
          <ErrorStrip error={error} />
          <ActionButton label={t("auth.signIn")} isPending={isPending} onPress={submitForm} />
        </ScrollContent>
      </StackScreen>
      {trustRequest && (
        <TrustCertificateSheet
          host={formatAuthority({ host: server.host, port: trustRequest.port })}
          sha256={trustRequest.trustedSha256}
          onTrust={() => mutate(trustRequest)}
          onCancel={() => setTrustRequest(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
