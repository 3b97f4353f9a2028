import { FILE_TYPES, ROOT_PATH } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { FilterChip } from "../../../components/ui/FilterChip.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { i18n } from "../../../locales/i18n.ts";
import { type FilesLocation, getLocationKind, restartList } from "../filesStore.ts";
import { SearchField } from "./SearchField.tsx";
import { SortButton } from "./SortButton.tsx";
import type { ViewControls } from "./useViewOptions.ts";

function getSearchLabel({ path, resultSet }: FilesLocation): string {
  if (resultSet) return i18n.t("files.search.inResults");
  return i18n.t(path === ROOT_PATH ? "files.search.inAllShares" : "files.search.inDirectory");
}

interface FilterBarProps {
  location: FilesLocation;
  view: ViewControls;
  disabled: boolean;
}

/** Search, order and type. DSM cannot search a recycle bin, and shares have no size or type. */
export function FilterBar({ location, view, disabled }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const kind = getLocationKind(location);

  return (
    <View className="border-b border-divider pb-1">
      <View className="flex-row items-center pb-1 pl-4">
        {kind === "recycleBin" ? (
          <AppText variant="caption" tone="content-secondary" className="flex-1">
            {t("files.recycleBinHint")}
          </AppText>
        ) : (
          <SearchField
            label={getSearchLabel(location)}
            searchText={location.searchText}
            disabled={disabled}
            onSearch={(searchText) => restartList(session, { searchText })}
          />
        )}
        {kind === "shares" ? (
          <View className="w-4" />
        ) : (
          <SortButton
            sortOrder={view.sortOrder}
            disabled={disabled}
            onChange={view.changeSortOrder}
          />
        )}
      </View>
      {kind === "shares" ? (
        <View className="h-1" />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-between gap-1 px-4"
        >
          {FILE_TYPES.map((fileType) => (
            <FilterChip
              key={fileType}
              label={t(`files.types.${fileType}`)}
              isSelected={fileType === view.fileType}
              disabled={disabled}
              onPress={() => view.toggleFileType(fileType)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
