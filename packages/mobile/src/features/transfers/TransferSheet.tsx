import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowUpDownLine from "react-native-remix-icon/src/icons/ArrowUpDownLine";
import FolderDownloadLine from "react-native-remix-icon/src/icons/FolderDownloadLine";
import { EmptyPlaceholder } from "../../components/ui/EmptyPlaceholder.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { useRecord } from "../../stores/storedRecord.ts";
import { showErrorToast } from "../../stores/toast.ts";
import { DiscardPhotosSheet } from "./DiscardPhotosSheet.tsx";
import { chooseDownloadDirectory } from "./downloadDirectory.ts";
import { isOnlyCopy } from "./queue/transfer.ts";
import { DOWNLOAD_DIRECTORY_RECORD } from "./records.ts";
import { TransferRow } from "./TransferRow.tsx";
import { TransferToolbar } from "./TransferToolbar.tsx";
import { useTransferList, useTransferQueue } from "./useTransfers.ts";

/** Rows move as they finish. The list must stay where it is instead of following one. */
const FIXED_SCROLL_POSITION = { disabled: true };

interface Removal {
  ids: string[];
  photoIds: string[];
}

function TransferRows({ onRemove }: { onRemove: (ids: string[]) => void }): ReactNode {
  const { t } = useTranslation();
  const ids = useTransferList((list) => list.getDisplayIds());
  const renderScrollComponent = useBottomSheetScrollableCreator();

  if (ids.length === 0) {
    return (
      <View>
        <EmptyPlaceholder
          icon={ArrowUpDownLine}
          title={t("transfers.list.empty")}
          description={t("transfers.list.emptyDescription")}
        />
      </View>
    );
  }
  return (
    <FlashList
      data={ids}
      keyExtractor={(id) => id}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      renderItem={({ item: id }) => <TransferRow id={id} onRemove={onRemove} />}
      renderScrollComponent={renderScrollComponent}
    />
  );
}

function DownloadDirectoryRow(): ReactNode {
  const { t } = useTranslation();
  const directory = useRecord(DOWNLOAD_DIRECTORY_RECORD);
  if (!directory) return null;

  return (
    <ListRow
      icon={FolderDownloadLine}
      label={t("transfers.list.downloadDirectory")}
      description={directory.name}
      onPress={() => void chooseDownloadDirectory().catch(showErrorToast)}
    />
  );
}

export function TransferSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const queue = useTransferQueue();
  const [removal, setRemoval] = useState<Removal | null>(null);

  function removeTransfers(ids: string[]): void {
    setRemoval(null);
    void queue.remove(ids);
  }

  function requestRemoval(ids: string[]): void {
    const photos = ids.flatMap((id) => queue.list.get(id) ?? []).filter(isOnlyCopy);
    if (photos.length > 0) setRemoval({ ids, photoIds: photos.map(({ id }) => id) });
    else removeTransfers(ids);
  }

  // It replaces the list: screen readers cannot choose between two modal siblings.
  if (removal) {
    return (
      <DiscardPhotosSheet
        photoIds={removal.photoIds}
        onConfirm={() => removeTransfers(removal.ids)}
        onCancel={() => setRemoval(null)}
      />
    );
  }
  return (
    <ModalSheet isPicker title={t("transfers.list.title")} onClose={onClose}>
      <DownloadDirectoryRow />
      <TransferToolbar onRemove={requestRemoval} />
      <TransferRows onRemove={requestRemoval} />
    </ModalSheet>
  );
}
