import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deleteSavedSecrets, useHasSavedSecret } from "../../api/savedSecrets.ts";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { ToggleSwitch } from "../../components/ui/ToggleSwitch.tsx";
import { useNasSession, useSignedInServer } from "../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import { UserFacingError } from "../../lib/errorMessage.ts";
import { i18n } from "../../locales/i18n.ts";
import { getServices } from "../../services/services.ts";
import { updatePreferences, usePreferences } from "../../stores/preferences.ts";
import { getServers, type StoredServer } from "../../stores/servers.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { saveSession } from "../auth/index.ts";
import { LOCK_TIMEOUT_MINUTES } from "./lock/lockState.ts";

function throwNotVerified(): never {
  throw new UserFacingError(i18n.t("settings.biometrics.notVerified"));
}

async function enableBiometrics(server: StoredServer, session: NasSession): Promise<void> {
  await saveSession(server, session).catch(throwNotVerified);
  await updatePreferences({ isBiometricUnlockEnabled: true });
}

async function disableBiometrics(): Promise<void> {
  // Otherwise anyone who is handed the open app could remove the lock.
  if (!(await getServices().authenticateUser())) throwNotVerified();
  await Promise.all(getServers().map(deleteSavedSecrets));
  await updatePreferences({ isBiometricUnlockEnabled: false });
}

export function BiometricsGroup(): ReactNode {
  const { t } = useTranslation();
  const server = useSignedInServer();
  const session = useNasSession();
  const { isBiometricUnlockEnabled } = usePreferences();
  const isEnabled = useHasSavedSecret(server, "session") || isBiometricUnlockEnabled;
  const isAvailable = isEnabled || getServices().keystore.canUseBiometrics();
  const { mutate, isPending } = useSingleMutation({
    mutationFn: (shouldEnable: boolean) =>
      shouldEnable ? enableBiometrics(server, session) : disableBiometrics(),
  });

  return (
    <ListGroup
      title={t("settings.biometrics.title")}
      caption={
        isAvailable
          ? t("settings.biometrics.caption", { minutes: LOCK_TIMEOUT_MINUTES })
          : t("settings.biometrics.unavailable")
      }
    >
      <ListRow
        label={t("settings.biometrics.label")}
        trailing={
          <ToggleSwitch
            label={t("settings.biometrics.label")}
            value={isEnabled}
            disabled={!isAvailable || isPending}
            onChange={mutate}
          />
        }
      />
    </ListGroup>
  );
}
