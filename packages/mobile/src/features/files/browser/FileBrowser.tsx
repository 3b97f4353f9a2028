import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useShareLookup } from "../../../hooks/useShareLookup.ts";
import { TransferTray, useHasTransfers } from "../../transfers/index.ts";
import { type FilesLocation, getLocationKind, navigateUp } from "../filesStore.ts";
import { openDetails } from "../openFile.ts";
import { OperationProgress } from "../operations/OperationProgress.tsx";
import { AddButton } from "./AddButton.tsx";
import { EmptyListing } from "./EmptyListing.tsx";
import { FileList } from "./FileList.tsx";
import { FilterBar } from "./FilterBar.tsx";
import { LocationBar } from "./LocationBar.tsx";
import { SearchStatus } from "./SearchStatus.tsx";
import { SelectionBar } from "./SelectionBar.tsx";
import { SelectionHeader } from "./SelectionHeader.tsx";
import { useLocationListing } from "./useLocationListing.ts";
import { isSelectable, useSelection } from "./useSelection.ts";
import { useViewOptions } from "./useViewOptions.ts";

/** One directory or result set. Its selection and type filter end when it unmounts. */
export function FileBrowser({ location }: { location: FilesLocation }): ReactNode {
  const session = useNasSession();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTransfers = useHasTransfers();
  const findShare = useShareLookup();
  const view = useViewOptions(location);
  const listing = useLocationListing(location, view);
  const selection = useSelection(listing);

  const kind = getLocationKind(location);
  const isSelecting = selection.paths !== null;
  const isReadOnly = kind !== "results" && findShare(location.path)?.isReadOnly === true;
  const isUnavailable = listing.entries === undefined && listing.error !== null;
  const canAdd = kind === "directory" && !isReadOnly && !isUnavailable;
  const soleEntry = selection.entries.length === 1 ? selection.entries[0] : undefined;

  useAndroidBackButton(
    isSelecting ? selection.close : () => navigateUp(session),
    isFocused && kind !== "shares",
  );

  return (
    <>
      {isSelecting ? (
        <SelectionHeader
          selection={selection}
          loadedCount={listing.entries?.length ?? 0}
          onShowDetails={soleEntry && (() => openDetails(session, soleEntry))}
        />
      ) : (
        <LocationBar
          location={location}
          isReadOnly={isReadOnly}
          onStartSelection={listing.entries?.some(isSelectable) ? selection.start : undefined}
        />
      )}
      <FilterBar location={location} view={view} disabled={isSelecting} />
      <SearchStatus listing={listing} />
      <View className="flex-1">
        <FileList
          key={JSON.stringify([location.searchText, view.sortOrder, view.fileType])}
          location={location}
          listing={listing}
          selection={selection}
          emptyPlaceholder={
            <EmptyListing
              location={location}
              hasTypeFilter={view.fileType !== undefined}
              isReadOnly={isReadOnly}
            />
          }
        />
        <View
          className="absolute inset-x-4 bottom-4 flex-row items-end justify-end gap-3"
          style={{ marginBottom: isSelecting || hasTransfers ? 0 : insets.bottom }}
          pointerEvents="box-none"
        >
          <OperationProgress />
          {canAdd && !isSelecting && <AddButton directoryPath={location.path} />}
        </View>
      </View>
      {isSelecting ? (
        <SelectionBar
          entries={selection.isLoadingAll ? [] : selection.entries}
          isRecycleBin={kind === "recycleBin"}
          isReadOnly={isReadOnly}
          onActionStart={selection.close}
        />
      ) : (
        <TransferTray />
      )}
    </>
  );
}
