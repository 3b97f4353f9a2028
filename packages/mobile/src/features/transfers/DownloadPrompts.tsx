import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import Folder3Line from "react-native-remix-icon/src/icons/Folder3Line";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { type DestinationPrompt, dismissPrompts, usePromptStore } from "./prompts.ts";

function DestinationSheet({ itemCount, onAnswer }: DestinationPrompt): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t("transfers.download.title", { itemCount })} onClose={() => onAnswer(null)}>
      <ListGroup>
        <ListRow
          icon={ImageLine}
          label={t("transfers.download.toGallery")}
          onPress={() => onAnswer("gallery")}
        />
        <ListRow
          icon={Folder3Line}
          label={t("transfers.download.toDirectory")}
          onPress={() => onAnswer("directory")}
        />
      </ListGroup>
    </ModalSheet>
  );
}

function openSystemSettings(): void {
  dismissPrompts();
  void Linking.openSettings();
}

export function DownloadPrompts(): ReactNode {
  const { t } = useTranslation();
  const { destinationPrompt, isGalleryDenied } = usePromptStore();
  useEffect(() => dismissPrompts, []);

  if (destinationPrompt) return <DestinationSheet {...destinationPrompt} />;
  if (!isGalleryDenied) return null;
  return (
    <ConfirmationSheet
      icon={ImageLine}
      tone="warning"
      title={t("transfers.permission.saveTitle")}
      description={t("transfers.permission.saveDescription")}
      action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
      onCancel={dismissPrompts}
    />
  );
}
