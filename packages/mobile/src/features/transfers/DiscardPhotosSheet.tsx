import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import DeleteBinLine from "react-native-remix-icon/src/icons/DeleteBinLine";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import { UserFacingError } from "../../lib/errorMessage.ts";
import { getServices } from "../../services/services.ts";
import { showToast } from "../../stores/toast.ts";
import { useTransferQueue } from "./useTransfers.ts";

interface DiscardPhotosSheetProps {
  photoIds: string[];
  /** Called once the user has given up the photos, or they are in the gallery. */
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before the only copy of a camera photo is deleted. */
export function DiscardPhotosSheet({
  photoIds,
  onConfirm,
  onCancel,
}: DiscardPhotosSheetProps): ReactNode {
  const { t } = useTranslation();
  const queue = useTransferQueue();
  const saving = useSingleMutation({
    mutationFn: async () => {
      const isGranted = await getServices().fileDestinations.requestGalleryPermission();
      if (!isGranted) throw new UserFacingError(t("transfers.permission.saveDescription"));
      await queue.copyUploadsToGallery(photoIds);
    },
    onSuccess: () => {
      showToast(t("transfers.states.savedToGallery"));
      onConfirm();
    },
  });

  return (
    <ConfirmationSheet
      icon={DeleteBinLine}
      tone="danger"
      title={t("transfers.discard.title", { photoCount: photoIds.length })}
      description={t("transfers.discard.description")}
      action={{
        label: t("transfers.discard.confirm"),
        variant: "danger",
        disabled: saving.isPending,
        onPress: onConfirm,
      }}
      onCancel={onCancel}
    >
      <ActionButton
        variant="outline"
        icon={ImageLine}
        label={t("transfers.discard.saveInstead")}
        isPending={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </ConfirmationSheet>
  );
}
