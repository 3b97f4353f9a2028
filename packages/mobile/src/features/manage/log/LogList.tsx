import type { LogEntry } from "@homebay/shared";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FileList3Line from "react-native-remix-icon/src/icons/FileList3Line";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { loadNextPage, PagingFooter } from "../../../components/ui/PagingFooter.tsx";
import { PullToRefresh } from "../../../components/ui/PullToRefresh.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { LogEntryRow } from "./LogEntryRow.tsx";
import { useSystemLog } from "./useSystemLog.ts";

interface LogListProps {
  level: LogEntry["level"] | null;
}

interface SearchPromptProps {
  entryCount: number;
  matchCount: number;
  onContinue: () => void;
}

function SearchPrompt({ onContinue, ...counts }: SearchPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 px-4 py-8">
      <AppText variant="caption" tone="content-secondary">
        {t("manage.log.searchedCount", counts)}
      </AppText>
      <ActionButton
        variant="outline"
        label={t("manage.log.searchOlder")}
        requiresConnection
        onPress={onContinue}
      />
    </View>
  );
}

function EmptyLog({ level }: LogListProps): ReactNode {
  const { t } = useTranslation();
  const description = level
    ? t("manage.log.emptyLevelDescription", { level: t(`manage.log.levels.${level}`) })
    : t("manage.log.emptyDescription");
  return (
    <EmptyPlaceholder
      icon={FileList3Line}
      title={t("manage.log.empty")}
      description={description}
    />
  );
}

export function LogList({ level }: LogListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { query, reloadLog } = useSystemLog(level);
  const lastPage = query.data?.pages.at(-1);
  if (!query.data || !lastPage) return <QueryFallback error={query.error} onRetry={reloadLog} />;

  const entries = query.data.pages.flatMap((page) => page.entries);
  const { nextCursor, isFull } = lastPage;
  // A sparse filter leaves the list's end in view, so loading on scroll would read the whole log.
  const isSearchPaused = nextCursor && !isFull && !query.isFetching && !query.isFetchNextPageError;

  return (
    <>
      {query.isRefetchError && <ErrorStrip isBanner error={query.error} onRetry={reloadLog} />}
      <FlashList
        data={entries}
        renderItem={({ item }) => <LogEntryRow entry={item} />}
        onEndReached={isFull ? () => loadNextPage(query) : undefined}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        refreshControl={<PullToRefresh onRefresh={reloadLog} />}
        ListEmptyComponent={nextCursor ? null : <EmptyLog level={level} />}
        ListFooterComponent={
          isSearchPaused ? (
            <SearchPrompt
              entryCount={nextCursor.offset}
              matchCount={entries.length}
              onContinue={() => loadNextPage(query)}
            />
          ) : (
            <PagingFooter query={query} />
          )
        }
      />
    </>
  );
}
