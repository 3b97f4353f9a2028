import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { getParentPath, RECYCLE_BIN_NAME, ROOT_PATH } from "@homebay/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Folder3Line from "react-native-remix-icon/src/icons/Folder3Line";
import FolderAddLine from "react-native-remix-icon/src/icons/FolderAddLine";
import { useAndroidBackButton } from "../../hooks/useAndroidBackButton.ts";
import { useDirectoryListing } from "../../hooks/useDirectoryListing.ts";
import { useShareLookup } from "../../hooks/useShareLookup.ts";
import { BreadcrumbBar } from "../BreadcrumbBar.tsx";
import { EntryList } from "../EntryList.tsx";
import { FileEntryRow } from "../FileEntryRow.tsx";
import { ActionButton } from "../ui/ActionButton.tsx";
import { AppText } from "../ui/AppText.tsx";
import { EmptyPlaceholder } from "../ui/EmptyPlaceholder.tsx";
import { ModalSheet } from "../ui/ModalSheet.tsx";
import { NewDirectorySheet } from "./NewDirectorySheet.tsx";

interface SelectionProps {
  confirmLabel: string;
  /** False accepts a read-only share and offers no new directory. */
  isForWriting?: boolean;
  /** Returns text that says why `path` cannot be chosen, or null. */
  findProblem?: (path: string) => string | null;
  /** Must stop rendering the picker. */
  onSelect: (path: string) => void;
}

interface DirectoryBrowserProps extends SelectionProps {
  path: string;
  onOpen: (path: string) => void;
  onCreateDirectory: () => void;
}

function DirectoryBrowser({
  path,
  onOpen,
  onCreateDirectory,
  confirmLabel,
  isForWriting = true,
  findProblem,
  onSelect,
}: DirectoryBrowserProps): ReactNode {
  const { t } = useTranslation();
  const listing = useDirectoryListing({ path, filter: "directory" });
  const entries = listing.entries?.filter(({ name }) => name !== RECYCLE_BIN_NAME);
  const findShare = useShareLookup();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const openParent = (): void => onOpen(getParentPath(path));
  useAndroidBackButton(openParent, path !== ROOT_PATH);

  const isDirectoryOpen = path !== ROOT_PATH && entries !== undefined;
  const isReadOnly = isForWriting && findShare(path)?.isReadOnly === true;
  const problem = isReadOnly ? t("errors.dsm.read_only") : (findProblem?.(path) ?? null);
  const hint = path === ROOT_PATH ? t("files.picker.openShare") : problem;

  return (
    <>
      <BreadcrumbBar path={path} onOpen={onOpen} onOpenParent={openParent} />
      <View className="flex-1 border-y border-divider">
        <EntryList
          key={path}
          listing={{ ...listing, entries }}
          renderScrollComponent={SheetScrollView}
          renderItem={({ item }) => (
            <FileEntryRow entry={item} onPress={(entry) => onOpen(entry.path)} />
          )}
          ListEmptyComponent={
            <EmptyPlaceholder
              icon={Folder3Line}
              title={t("files.picker.emptyTitle")}
              description={t("files.picker.emptyDescription")}
            />
          }
        />
      </View>
      <View className="gap-3 px-4 pt-3">
        {hint === null ? (
          <AppText variant="data" numberOfLines={1} ellipsizeMode="head">
            {path}
          </AppText>
        ) : (
          <AppText variant="caption" tone="content-secondary" className="py-px">
            {hint}
          </AppText>
        )}
        <View className="flex-row gap-3">
          {isForWriting && (
            <ActionButton
              label={t("files.actions.newDirectory")}
              icon={FolderAddLine}
              variant="outline"
              className="flex-1 px-2"
              disabled={!isDirectoryOpen || isReadOnly}
              requiresConnection
              onPress={onCreateDirectory}
            />
          )}
          <ActionButton
            label={confirmLabel}
            className="flex-1 px-2"
            disabled={!isDirectoryOpen || problem !== null}
            requiresConnection
            onPress={() => onSelect(path)}
          />
        </View>
      </View>
    </>
  );
}

interface DirectoryPickerProps extends SelectionProps {
  title: string;
  initialPath?: string;
  onClose: () => void;
}

/** A sheet that chooses a directory on the NAS, and can create one. */
export function DirectoryPicker({
  title,
  initialPath = ROOT_PATH,
  onClose,
  ...selectionProps
}: DirectoryPickerProps): ReactNode {
  const [path, setPath] = useState(initialPath);
  const [isCreating, setIsCreating] = useState(false);

  // Two modal sheets at once would hide each other from screen readers.
  if (isCreating) {
    return (
      <NewDirectorySheet
        parentPath={path}
        onCreated={setPath}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <ModalSheet isPicker isFullHeight title={title} onClose={onClose}>
      <DirectoryBrowser
        {...selectionProps}
        path={path}
        onOpen={setPath}
        onCreateDirectory={() => setIsCreating(true)}
      />
    </ModalSheet>
  );
}
