import { DEFAULT_HTTP_PORT, DEFAULT_HTTPS_PORT } from "@homebay/shared";
import type { ReactNode } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { FormField } from "../../components/ui/FormField.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { ToggleSwitch } from "../../components/ui/ToggleSwitch.tsx";
import { type ServerFormValues, type ServerSettings, splitAddressField } from "./serverForm.ts";

type ServerForm = UseFormReturn<ServerFormValues, unknown, ServerSettings>;

function getDefaultPort(useHttps: boolean): string {
  return String(useHttps ? DEFAULT_HTTPS_PORT : DEFAULT_HTTP_PORT);
}

export function applyAddressSplit(form: ServerForm): void {
  const { address, port, useHttps } = splitAddressField(form.getValues());
  form.setValue("address", address);
  form.setValue("port", port);
  form.setValue("useHttps", useHttps);
}

export function ServerFormFields({ form }: { form: ServerForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const isHttps = useWatch({ control, name: "useHttps" });

  function toggleHttps(isOn: boolean): void {
    if (form.getValues("port") === getDefaultPort(!isOn))
      form.setValue("port", getDefaultPort(isOn));
    form.setValue("useHttps", isOn);
    form.clearErrors();
  }

  return (
    <>
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="address"
          label={t("servers.form.address")}
          placeholder={t("servers.form.addressPlaceholder")}
          inputMode="url"
          isMono
          className="flex-1"
          onBlur={() => applyAddressSplit(form)}
        />
        <FormField
          control={control}
          name="port"
          label={t("servers.form.port")}
          inputMode="numeric"
          isMono
          className="w-24"
        />
      </View>
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="label">{t("servers.form.https")}</AppText>
          <AppText variant="caption" tone="content-secondary">
            {t("servers.form.httpsHint")}
          </AppText>
        </View>
        <ToggleSwitch label={t("servers.form.https")} value={isHttps} onChange={toggleHttps} />
      </View>
      {!isHttps && <MessageStrip tone="danger" message={t("servers.form.httpWarning")} />}
      <FormField
        control={control}
        name="label"
        label={t("servers.form.label")}
        placeholder={t("servers.form.labelPlaceholder")}
      />
      <FormField
        control={control}
        name="companionUrl"
        label={t("servers.form.companionUrl")}
        placeholder={t("servers.form.companionUrlPlaceholder")}
        hint={t("servers.form.companionUrlHint")}
        inputMode="url"
        isMono
      />
    </>
  );
}
