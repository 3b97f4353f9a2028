import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import ShieldKeyholeLine from "react-native-remix-icon/src/icons/ShieldKeyholeLine";
import { ConfirmationSheet } from "../../../components/ui/ConfirmationSheet.tsx";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { ToggleSwitch } from "../../../components/ui/ToggleSwitch.tsx";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import { REFRESH_INTERVAL_MINUTES } from "../../../services/widgets.ts";
import type { StoredServer } from "../../../stores/servers.ts";
import { useOptionalSession } from "../../../stores/sessions.ts";
import { useRecord, writeRecord } from "../../../stores/storedRecord.ts";
import { getBackgroundConsentRecord, syncWidgets } from "../syncWidgets.ts";
import { getAccountScope } from "../widgetSource.ts";

/** On iOS, Expo starts no JavaScript for a background task once the process has ended. */
const CAPTION_KEY = Platform.OS === "ios" ? "iosCaption" : "caption";

export function BackgroundRefreshGroup({ server }: { server: StoredServer }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const consentRecord = getBackgroundConsentRecord(getAccountScope(server));
  const isEnabled = useRecord(consentRecord);
  const needsSignIn = useOptionalSession(server.id) === undefined && !isEnabled;
  const { mutate: setEnabled, isPending } = useSingleMutation({
    mutationFn: (hasConsent: boolean) => writeRecord(consentRecord, hasConsent).then(syncWidgets),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <ListGroup
      title={t("widgets.backgroundRefresh.title")}
      caption={t(`widgets.backgroundRefresh.${CAPTION_KEY}`, { minutes: REFRESH_INTERVAL_MINUTES })}
    >
      <ListRow
        label={t("widgets.backgroundRefresh.label")}
        description={t(`widgets.backgroundRefresh.${needsSignIn ? "needsSignIn" : "description"}`)}
        trailing={
          <ToggleSwitch
            label={t("widgets.backgroundRefresh.label")}
            value={isEnabled}
            disabled={needsSignIn || isPending}
            onChange={(shouldEnable) => (shouldEnable ? setIsConfirming(true) : setEnabled(false))}
          />
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={ShieldKeyholeLine}
          tone="warning"
          title={t("widgets.backgroundRefresh.confirmTitle")}
          description={t("widgets.backgroundRefresh.confirmDescription", { label: server.label })}
          action={{
            label: t("widgets.backgroundRefresh.confirm"),
            isPending,
            onPress: () => setEnabled(true),
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ListGroup>
  );
}
