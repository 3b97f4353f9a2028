import { parseServerAddress } from "@homebay/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { z } from "zod";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { FormField } from "../../components/ui/FormField.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { i18n } from "../../locales/i18n.ts";
import { getCastErrorMessage, isWifiUnavailable } from "./castErrorMessage.ts";
import { addTvAddress } from "./useReceivers.ts";

/** The decimal pad of iOS has no period in a region that writes a decimal comma. */
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad";

const formSchema = z.object({
  address: z
    .string()
    .transform((text) => parseServerAddress(text)?.host ?? "")
    .pipe(z.ipv4(i18n.t("casting.address.invalid"))),
});

export function TvAddressForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: "" },
  });

  function showFailure(error?: unknown): void {
    const message = isWifiUnavailable(error)
      ? getCastErrorMessage(error)
      : t("casting.address.notFound");
    setError("address", { message });
  }

  const submitForm = handleSubmit(({ address }) =>
    addTvAddress(session, address).then(
      (isFound) => (isFound ? onDone() : showFailure()),
      showFailure,
    ),
  );

  return (
    <View className="gap-4 px-4 pt-2">
      <FormField
        control={control}
        name="address"
        label={t("casting.address.label")}
        hint={t("casting.address.hint")}
        placeholder={t("casting.address.placeholder")}
        keyboardType={KEYBOARD_TYPE}
        isMono
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <View className="flex-row gap-3">
        <ActionButton
          variant="outline"
          className="flex-1"
          label={t("common.cancel")}
          onPress={onDone}
        />
        <ActionButton
          className="flex-1"
          label={t("casting.address.submit")}
          isPending={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </View>
    </View>
  );
}
