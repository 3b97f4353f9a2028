import { type LibraryItem, listLibraryPage, type VideoLibrary } from "@homebay/dsm/video-station";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { chunk, uniqBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowUpDownLine from "react-native-remix-icon/src/icons/ArrowUpDownLine";
import FilmLine from "react-native-remix-icon/src/icons/FilmLine";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { loadNextPage, PagingFooter } from "../../../components/ui/PagingFooter.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { updateVideoSettings, useVideoSettings } from "../videoSettings.ts";
import { formatItemDuration, getItemPaths } from "./libraryItem.ts";
import { openShow } from "./openShow.ts";
import { POSTER_COLUMN_COUNT, PosterCard, PosterShapes } from "./PosterCard.tsx";
import { useItemOpener } from "./useItemOpener.tsx";
import { VideoList } from "./VideoList.tsx";
import { VideoRow, VideoRowShapes } from "./VideoRow.tsx";

interface LibraryRowProps {
  items: LibraryItem[];
  onOpen: (item: LibraryItem) => void;
}

function PosterRow({ items, onOpen }: LibraryRowProps): ReactNode {
  return (
    <View className="flex-row px-2.5">
      {items.map((item, index) => (
        <View key={index} className="w-1/3">
          <PosterCard item={item} onPress={() => onOpen(item)} />
        </View>
      ))}
    </View>
  );
}

function HomeVideoRow({ items, onOpen }: LibraryRowProps): ReactNode {
  return items.map((item, index) => (
    <VideoRow
      key={index}
      title={item.title}
      detail={formatItemDuration(item)}
      paths={getItemPaths(item)}
      poster={item.poster}
      onPress={() => onOpen(item)}
    />
  ));
}

/** A home video's picture is a frame of it, not a poster. */
const LAYOUTS = {
  posters: { Row: PosterRow, Shapes: PosterShapes, columnCount: POSTER_COLUMN_COUNT },
  frames: { Row: HomeVideoRow, Shapes: VideoRowShapes, columnCount: 1 },
};

function SortBar({ totalCount }: { totalCount: number }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const { sortKey } = useVideoSettings(session);
  return (
    <View className="flex-row items-center justify-between pr-2 pl-4">
      <AppText variant="caption" tone="content-secondary">
        {t("videos.itemTotal", { amount: totalCount })}
      </AppText>
      <ActionButton
        variant="plain"
        icon={ArrowUpDownLine}
        label={t(`videos.library.sortKeys.${sortKey}`)}
        onPress={() =>
          updateVideoSettings(session, { sortKey: sortKey === "added" ? "title" : "added" })
        }
      />
    </View>
  );
}

export function LibraryList({
  library,
  header,
}: {
  library: VideoLibrary;
  header: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const { sortKey } = useVideoSettings(session);
  const { openItem, fileSheet } = useItemOpener();
  const query = useInfiniteQuery({
    queryKey: [session.serverId, session.account, "videos", "library", library, sortKey],
    queryFn: ({ pageParam, signal }) =>
      listLibraryPage(session.client, { library, sortKey, offset: pageParam }, signal),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
  });
  const { Row, Shapes, columnCount } = LAYOUTS[library.type === "homeVideo" ? "frames" : "posters"];
  // Pages overlap when a video is added between two requests.
  const items = uniqBy(query.data?.pages.flatMap((page) => page.items) ?? [], (item) => item.id);
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;

  function handleOpen(item: LibraryItem): void {
    if (library.type === "show") openShow({ session, libraryId: library.id, show: item });
    else openItem(item);
  }

  return (
    <>
      <VideoList
        data={chunk(items, columnCount)}
        renderItem={({ item: rowItems }) => <Row items={rowItems} onOpen={handleOpen} />}
        ListHeaderComponent={
          <>
            {header}
            {query.isRefetchError && (
              <ErrorStrip error={query.error} onRetry={query.refetch} isBanner />
            )}
            {totalCount > 0 && <SortBar totalCount={totalCount} />}
          </>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyPlaceholder
              icon={FilmLine}
              title={t("videos.empty")}
              description={t("videos.library.emptyHint")}
            />
          ) : (
            <QueryFallback error={query.error} onRetry={query.refetch}>
              <Shapes />
            </QueryFallback>
          )
        }
        ListFooterComponent={<PagingFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        onRefresh={query.refetch}
      />
      {fileSheet}
    </>
  );
}
