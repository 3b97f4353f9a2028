import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowRightSLine from "react-native-remix-icon/src/icons/ArrowRightSLine";
import Folder3Line from "react-native-remix-icon/src/icons/Folder3Line";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import type { Destination } from "./useDestination.ts";

interface DestinationFieldProps {
  destination: Destination;
  disabled: boolean;
  onPress: () => void;
}

export function DestinationField({
  destination,
  ...controlProps
}: DestinationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { path, isLoading } = destination;
  const placeholder = isLoading ? t("common.loading") : t("downloads.add.noDestination");

  return (
    <View className="gap-1">
      <AppText variant="label">{t("downloads.add.destination")}</AppText>
      <TouchTarget
        aria-label={t("downloads.add.changeDestination", { path: path ?? placeholder })}
        feedback="highlight"
        className="min-h-11 flex-row items-center gap-2 rounded-control border border-field-border px-3 py-2"
        requiresConnection
        {...controlProps}
      >
        <ThemedIcon icon={Folder3Line} color="accent-graphic" />
        <AppText
          variant="data"
          tone={path ? "content" : "content-secondary"}
          className="flex-1 text-[15px] leading-[22px]"
        >
          {path ?? placeholder}
        </AppText>
        <ThemedIcon icon={ArrowRightSLine} />
      </TouchTarget>
    </View>
  );
}
