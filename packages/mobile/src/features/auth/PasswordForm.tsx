import { hasDsmErrorCode } from "@homebay/dsm";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AccountField } from "../../components/ui/AccountField.tsx";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { FormField } from "../../components/ui/FormField.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { PasswordField } from "../../components/ui/PasswordField.tsx";
import { ToggleSwitch } from "../../components/ui/ToggleSwitch.tsx";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import { getErrorMessage } from "../../lib/errorMessage.ts";
import { getServices } from "../../services/services.ts";
import { updatePreferences, usePreferences } from "../../stores/preferences.ts";
import type { StoredServer } from "../../stores/servers.ts";
import { signIn, type SignInInput } from "./signIn.ts";
import { signInFormSchema } from "./signInForm.ts";

interface PasswordFormProps {
  server: StoredServer;
  /** False when unlocking is the screen's main action. */
  isMainAction: boolean;
}

export function PasswordForm({ server, isMainAction }: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const canUseBiometrics = getServices().keystore.canUseBiometrics();
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {
      account: server.account,
      password: "",
      isOtpRequired: false,
      otpCode: "",
      isBiometricUnlockEnabled: canUseBiometrics && preferences.isBiometricUnlockEnabled,
    },
  });
  const isOtpRequired = useWatch({ control, name: "isOtpRequired" });
  const biometricField = useController({ control, name: "isBiometricUnlockEnabled" }).field;

  const { mutate, isPending, error } = useSingleMutation({
    mutationFn: (input: SignInInput) => signIn(server, input),
    onSuccess: (_, { isBiometricUnlockEnabled }) => updatePreferences({ isBiometricUnlockEnabled }),
    onError: (cause) => {
      if (hasDsmErrorCode(cause, "otp_required")) setValue("isOtpRequired", true);
    },
    meta: { showsOwnError: true },
  });
  const submitForm = (): void => void handleSubmit((input) => mutate(input))();

  return (
    <>
      <AccountField
        control={control}
        name="account"
        onChange={() => setValue("isOtpRequired", false)}
        onSubmit={() => setFocus("password")}
      />
      <PasswordField control={control} name="password" onSubmit={submitForm} />
      {isOtpRequired && (
        <FormField
          control={control}
          name="otpCode"
          label={t("auth.otpCode")}
          autoComplete="one-time-code"
          inputMode="numeric"
          autoFocus
          isMono
          onSubmitEditing={submitForm}
        />
      )}
      {canUseBiometrics && (
        <View className="min-h-11 flex-row items-center gap-3">
          <AppText variant="label" className="flex-1">
            {t("auth.useBiometrics")}
          </AppText>
          <ToggleSwitch
            label={t("auth.useBiometrics")}
            value={biometricField.value}
            onChange={biometricField.onChange}
          />
        </View>
      )}
      {error && (
        <MessageStrip
          tone={hasDsmErrorCode(error, "otp_required") ? "info" : "danger"}
          message={getErrorMessage(error)}
        />
      )}
      <ActionButton
        label={t("auth.signIn")}
        variant={isMainAction ? "accent" : "outline"}
        isPending={isPending}
        onPress={submitForm}
      />
    </>
  );
}
