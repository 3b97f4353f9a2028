import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, View } from "react-native";
import FingerprintLine from "react-native-remix-icon/src/icons/FingerprintLine";
import { signOut } from "../../../api/signOut.ts";
import { OnboardingScreen } from "../../../components/layout/OnboardingScreen.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { BrandMark } from "../../../components/ui/BrandMark.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton.ts";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import { UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import { getServices } from "../../../services/services.ts";
import { releaseLock } from "./lockState.ts";
import { getSignedInServers } from "./signedInServers.ts";

async function unlockApp(): Promise<void> {
  const isAuthenticated = await getServices().authenticateUser();
  if (!isAuthenticated) throw new UserFacingError(i18n.t("auth.unlockFailed"));
  releaseLock();
}

async function signOutEverywhere(): Promise<void> {
  await Promise.all(getSignedInServers().map(signOut));
  releaseLock();
}

/** Prompts when it appears, and again on request. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const meta = { showsOwnError: true };
  const unlocking = useSingleMutation({ mutationFn: unlockApp, meta });
  const signingOut = useSingleMutation({ mutationFn: signOutEverywhere, meta });
  useAndroidBackButton(() => BackHandler.exitApp());

  const promptOnMount = useEffectEvent(() => unlocking.mutate());
  useEffect(() => {
    Keyboard.dismiss();
    promptOnMount();
  }, []);

  return (
    <View className="flex-1 self-stretch">
      <OnboardingScreen
        footer={
          <>
            <ErrorStrip error={signingOut.error ?? unlocking.error} />
            <ActionButton
              icon={FingerprintLine}
              label={t("auth.unlock")}
              isPending={unlocking.isPending}
              onPress={unlocking.mutate}
            />
            <ActionButton
              variant="plain"
              label={t("settings.lock.usePassword")}
              isPending={signingOut.isPending}
              onPress={signingOut.mutate}
            />
          </>
        }
      >
        <View className="grow items-center justify-center gap-1">
          <BrandMark size={72} />
          <AppText role="heading" variant="title" className="mt-5">
            {t("settings.lock.title")}
          </AppText>
          <AppText tone="content-secondary">{t("settings.lock.description")}</AppText>
        </View>
      </OnboardingScreen>
    </View>
  );
}
