import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import DeleteBin6Line from "react-native-remix-icon/src/icons/DeleteBin6Line";
import FileSearchLine from "react-native-remix-icon/src/icons/FileSearchLine";
import FolderForbidLine from "react-native-remix-icon/src/icons/FolderForbidLine";
import FolderOpenLine from "react-native-remix-icon/src/icons/FolderOpenLine";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { type FilesLocation, getLocationKind } from "../filesStore.ts";

const ICONS = {
  shares: FolderForbidLine,
  directory: FolderOpenLine,
  readOnly: FolderOpenLine,
  recycleBin: DeleteBin6Line,
  type: FileSearchLine,
  search: FileSearchLine,
  results: FileSearchLine,
};

interface EmptyListingProps {
  location: FilesLocation;
  hasTypeFilter: boolean;
  isReadOnly: boolean;
}

function getCause({ location, hasTypeFilter, isReadOnly }: EmptyListingProps): keyof typeof ICONS {
  if (hasTypeFilter) return "type";
  if (location.searchText) return "search";
  const kind = getLocationKind(location);
  return kind === "directory" && isReadOnly ? "readOnly" : kind;
}

export function EmptyListing(props: EmptyListingProps): ReactNode {
  const { t } = useTranslation();
  const cause = getCause(props);

  return (
    <EmptyPlaceholder
      icon={ICONS[cause]}
      title={t(`files.empty.${cause}.title`)}
      description={t(`files.empty.${cause}.description`)}
    />
  );
}
