import type { FileEntry } from "@homebay/shared";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EntryList } from "../../../components/EntryList.tsx";
import { FileEntryRow } from "../../../components/FileEntryRow.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { PullToRefresh } from "../../../components/ui/PullToRefresh.tsx";
import { useCurrentDate } from "../../../hooks/useCurrentDate.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useShareLookup } from "../../../hooks/useShareLookup.ts";
import { showToast } from "../../../stores/toast.ts";
import { enterDirectory, type FilesLocation, getLocationKind } from "../filesStore.ts";
import { openFile } from "../openFile.ts";
import { describeEntry, describeShare } from "./entryDescription.ts";
import type { LocationListing } from "./useLocationListing.ts";
import { type EntrySelection, isSelectable } from "./useSelection.ts";

/** Lets the end of the list scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 72;

interface FileListProps {
  location: FilesLocation;
  listing: LocationListing;
  selection: EntrySelection;
  emptyPlaceholder: ReactElement;
}

export function FileList({
  location,
  listing,
  selection: { paths: selectedPaths, isLoadingAll, toggleEntry },
  emptyPlaceholder,
}: FileListProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const insets = useSafeAreaInsets();
  const findShare = useShareLookup();
  const currentDate = useCurrentDate();
  const list = useRef<FlashListRef<FileEntry>>(null);
  const { entries = [], refreshEntries, directoryQuery } = listing;
  const kind = getLocationKind(location);

  function openEntry(entry: FileEntry): void {
    Keyboard.dismiss();
    if (entry.isDir) enterDirectory(session, entry.path, list.current?.getFirstVisibleIndex() ?? 0);
    else openFile(session, entry, entries, directoryQuery);
  }

  /** `initialScrollIndex` of FlashList 2.0 scrolls by estimated row heights and misses the row. */
  function restoreScrollPosition(): void {
    const index = Math.min(location.scrollIndex, entries.length - 1);
    if (index > 0) void list.current?.scrollToIndex({ index, animated: false });
  }

  function selectEntry(entry: FileEntry): void {
    Keyboard.dismiss();
    if (isSelectable(entry)) toggleEntry(entry);
    else showToast(t("errors.dsm.protected_path"), "info");
  }

  function describeRow(entry: FileEntry): string | undefined {
    if (kind !== "shares") return describeEntry(entry, kind === "search" || kind === "results");
    const share = findShare(entry.path);
    return share && describeShare(share);
  }

  function renderRow({ item }: { item: FileEntry }): ReactElement {
    return (
      <FileEntryRow
        entry={item}
        description={describeRow(item)}
        isChecked={selectedPaths?.has(item.path)}
        disabled={selectedPaths !== null && !isSelectable(item)}
        onPress={selectedPaths ? selectEntry : openEntry}
        onLongPress={selectEntry}
      />
    );
  }

  return (
    <EntryList
      ref={list}
      listing={listing}
      shouldLoadAll={isLoadingAll}
      renderItem={renderRow}
      // The rows describe dates relative to today.
      extraData={currentDate}
      onLoad={restoreScrollPosition}
      refreshControl={<PullToRefresh onRefresh={refreshEntries} />}
      contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
      ListEmptyComponent={emptyPlaceholder}
      footer={
        entries.length > 0 && (
          <View className="items-center pt-4">
            <AppText variant="caption" tone="content-secondary">
              {t("files.totalCount", { amount: entries.length })}
            </AppText>
          </View>
        )
      }
    />
  );
}
