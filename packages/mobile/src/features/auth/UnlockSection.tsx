import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FingerprintLine from "react-native-remix-icon/src/icons/FingerprintLine";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { useIsForeground } from "../../hooks/useIsForeground.ts";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import type { StoredServer } from "../../stores/servers.ts";
import { unlockSession } from "./signIn.ts";

/** Prompts for biometrics once, and again only on request, so the password form stays usable. */
export function UnlockSection({ server }: { server: StoredServer }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSingleMutation({
    mutationFn: unlockSession,
    meta: { showsOwnError: true },
  });

  // iOS also mounts the screens when it launches the app for a background task.
  const isForeground = useIsForeground();
  const startUnlock = useEffectEvent(() => mutate(server));
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (!isForeground || hasPrompted.current) return;
    hasPrompted.current = true;
    startUnlock();
  }, [isForeground]);

  return (
    <>
      <ErrorStrip error={error} />
      <ActionButton
        icon={FingerprintLine}
        label={t("auth.unlock")}
        isPending={isPending}
        onPress={() => mutate(server)}
      />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-divider" />
        <AppText variant="caption" tone="content-secondary">
          {t("auth.orUsePassword")}
        </AppText>
        <View className="h-px flex-1 bg-divider" />
      </View>
    </>
  );
}
