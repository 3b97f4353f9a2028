import type { HealthDetails } from "@homebay/shared/companion";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CompanionHealth } from "../../api/companion/health.ts";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { useSignedInServer } from "../../hooks/useNasSession.ts";
import { formatDateTime } from "../../lib/format.ts";

function IndexDetails({ health: { state, details } }: { health: CompanionHealth }): ReactNode {
  const { t } = useTranslation();
  const { indexedShareCount, shareCount, fileCount, indexedAt, skippedNameCount } = details.index;
  const names = details.unmountedShares.join("、");

  return (
    <ListGroup
      title={t("ask.companion.details.index")}
      caption={state === "indexing" ? t("ask.companion.details.indexingHint") : undefined}
    >
      <ListRow
        label={t("ask.companion.details.indexedShares")}
        value={`${indexedShareCount} / ${shareCount}`}
      />
      {fileCount !== null && (
        <ListRow label={t("ask.companion.details.fileCount")} value={String(fileCount)} />
      )}
      {indexedAt !== null && (
        <ListRow label={t("ask.companion.details.indexedAt")} value={formatDateTime(indexedAt)} />
      )}
      {names !== "" && (
        <View className="px-4 pt-2">
          <MessageStrip
            tone="info"
            message={t("ask.companion.details.unmountedShares", { names })}
          />
        </View>
      )}
      {skippedNameCount !== null && skippedNameCount > 0 && (
        <View className="px-4 pt-2">
          <MessageStrip
            tone="warning"
            message={t("ask.companion.details.skippedNames", { nameCount: skippedNameCount })}
          />
        </View>
      )}
    </ListGroup>
  );
}

function ModelDetails({ details }: { details: HealthDetails }): ReactNode {
  const { t } = useTranslation();
  const { provider, supportsVision } = details;

  return (
    <ListGroup
      title={t("ask.companion.details.model")}
      caption={t("ask.companion.details.modelHint")}
    >
      <ListRow label={t("ask.companion.details.provider")} value={provider.host} />
      <ListRow label={t("ask.companion.details.modelName")} value={provider.modelName} />
      <ListRow
        label={t("ask.companion.details.vision")}
        value={
          supportsVision
            ? t("ask.companion.details.visionOn")
            : t("ask.companion.details.visionOff")
        }
      />
    </ListGroup>
  );
}

interface CompanionDetailsSheetProps {
  health: CompanionHealth | null;
  onClose: () => void;
}

export function CompanionDetailsSheet({ health, onClose }: CompanionDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const server = useSignedInServer();

  function editAddress(): void {
    onClose();
    router.navigate(`/servers/${server.id}`);
  }

  return (
    <ModalSheet title={t("ask.companion.details.title")} onClose={onClose}>
      <View className="gap-6">
        <ListGroup>
          <ListRow
            label={t("ask.companion.details.address")}
            value={server.companionUrl ?? undefined}
            onPress={editAddress}
          />
        </ListGroup>
        {health && <IndexDetails health={health} />}
        {health && <ModelDetails details={health.details} />}
      </View>
    </ModalSheet>
  );
}
