import { getStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { FormField } from "../../../components/ui/FormField.tsx";
import { showErrorToast } from "../../../stores/toast.ts";
import { MAX_LINK_COUNT } from "./linkForm.ts";

interface LinksFieldProps {
  form: UseFormReturn<{ links: string }, unknown, { links: string[] }>;
}

export function LinksField({ form }: LinksFieldProps): ReactNode {
  const { t } = useTranslation();

  async function appendClipboardText(): Promise<void> {
    const text = (await getStringAsync()).trim();
    if (!text) {
      form.setError("links", { message: t("downloads.add.clipboardEmpty") });
      return;
    }
    const lines = `${form.getValues("links").trimEnd()}\n${text}`.trimStart();
    form.setValue("links", lines, { shouldValidate: true });
  }

  return (
    <FormField
      control={form.control}
      name="links"
      label={t("downloads.add.links")}
      hint={t("downloads.add.linksHint", { limit: MAX_LINK_COUNT })}
      placeholder={t("downloads.add.linksPlaceholder")}
      multiline
      isMono
      accessory={
        <View className="self-end">
          <ActionButton
            variant="plain"
            label={t("downloads.add.paste")}
            onPress={() => void appendClipboardText().catch(showErrorToast)}
          />
        </View>
      }
    />
  );
}
