import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EyeOffLine from "react-native-remix-icon/src/icons/EyeOffLine";
import LeafLine from "react-native-remix-icon/src/icons/LeafLine";
import LockPasswordLine from "react-native-remix-icon/src/icons/LockPasswordLine";
import { OnboardingScreen } from "../../components/layout/OnboardingScreen.tsx";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { BrandMark } from "../../components/ui/BrandMark.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";

const PRIVACY_POINTS = [
  { key: "noPassword", icon: LockPasswordLine },
  { key: "noAds", icon: LeafLine },
  { key: "noAnalytics", icon: EyeOffLine },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <OnboardingScreen
      footer={
        <>
          <ActionButton label={t("servers.add")} onPress={() => router.push("/servers/new")} />
          <AppText variant="caption" tone="content-secondary" className="text-center">
            {t("servers.welcome.requirement")}
          </AppText>
        </>
      }
    >
      <View className="grow items-center justify-center gap-2 py-6">
        <BrandMark size={88} />
        <AppText role="heading" variant="title" className="mt-4 text-[28px] leading-[36px]">
          {t("common.appName")}
        </AppText>
        <AppText tone="content-secondary">{t("servers.welcome.tagline")}</AppText>
      </View>
      <View className="mb-6 gap-4 rounded-card border border-divider p-4">
        {PRIVACY_POINTS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-4">
            <ThemedIcon icon={icon} color="accent-graphic" />
            <View className="flex-1">
              <AppText variant="label">{t(`servers.welcome.${key}`)}</AppText>
              <AppText variant="caption" tone="content-secondary">
                {t(`servers.welcome.${key}Detail`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </OnboardingScreen>
  );
}
