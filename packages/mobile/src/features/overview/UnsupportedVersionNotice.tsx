import { isSupportedVersion } from "@homebay/dsm/status";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { defineServerRecord, useRecord, writeRecord } from "../../stores/storedRecord.ts";
import { useSnapshot } from "./useSnapshot.ts";

const getAcceptedVersionRecord = defineServerRecord<string | null>({
  key: "acceptedDsmVersion",
  version: 1,
  defaultValue: null,
});

export function UnsupportedVersionNotice(): ReactNode {
  const { t } = useTranslation();
  const record = getAcceptedVersionRecord(useNasSession().serverId);
  const acceptedVersion = useRecord(record);
  const { version } = useSnapshot();
  if (!version || version === acceptedVersion || isSupportedVersion(version)) return null;

  return (
    <MessageStrip
      tone="warning"
      message={t("overview.unsupportedVersion", { version })}
      action={{
        label: t("overview.continueUnsupported"),
        onPress: () => void writeRecord(record, version),
      }}
    />
  );
}
