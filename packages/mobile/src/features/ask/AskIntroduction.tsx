import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import ArrowRightUpLine from "react-native-remix-icon/src/icons/ArrowRightUpLine";
import PieChart2Line from "react-native-remix-icon/src/icons/PieChart2Line";
import FolderTransferLine from "react-native-remix-icon/src/icons/FolderTransferLine";
import SearchLine from "react-native-remix-icon/src/icons/SearchLine";
import { AppText } from "../../components/ui/AppText.tsx";
import { BrandMark } from "../../components/ui/BrandMark.tsx";
import { type IconComponent, ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { usePromptSender } from "./usePromptSender.ts";

function ExampleRequest({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  const { canSend, sendPrompt } = usePromptSender();

  return (
    <TouchTarget
      feedback="highlight"
      className="min-h-12 flex-row items-center gap-3 rounded-card border border-divider bg-surface px-4 py-3"
      disabled={!canSend}
      onPress={() => sendPrompt(text)}
    >
      <ThemedIcon icon={icon} color="accent-graphic" />
      <AppText variant="label" className="flex-1">
        {text}
      </AppText>
      <ThemedIcon icon={ArrowRightUpLine} size={16} />
    </TouchTarget>
  );
}

/** Fills an empty conversation. */
export function AskIntroduction(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      contentContainerClassName="grow justify-center gap-8 p-4"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <View className="items-center gap-2 px-4">
        <BrandMark size={56} />
        <AppText role="heading" variant="title" className="mt-2 text-center">
          {t("ask.intro.title")}
        </AppText>
        <AppText variant="label" tone="content-secondary" className="text-center font-normal">
          {t("ask.intro.description")}
        </AppText>
      </View>
      <View className="gap-2">
        <ExampleRequest icon={SearchLine} text={t("ask.intro.examples.search")} />
        <ExampleRequest icon={PieChart2Line} text={t("ask.intro.examples.sizes")} />
        <ExampleRequest icon={FolderTransferLine} text={t("ask.intro.examples.plan")} />
      </View>
    </ScrollView>
  );
}
