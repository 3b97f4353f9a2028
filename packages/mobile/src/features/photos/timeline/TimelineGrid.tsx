import type { Photo } from "@homebay/dsm/photos";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowUpLine from "react-native-remix-icon/src/icons/ArrowUpLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { PagingFooter } from "../../../components/ui/PagingFooter.tsx";
import { PullToRefresh } from "../../../components/ui/PullToRefresh.tsx";
import { useCurrentDate } from "../../../hooks/useCurrentDate.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { formatDay, formatWeekday } from "../photoFormat.ts";
import { PhotoRow } from "../PhotoRow.tsx";
import type { PhotoSource } from "../photoSource.ts";
import { openTimelineViewer, takeLastViewedPhotoId } from "../viewer/viewerContent.ts";
import {
  type DayHeading,
  getRowKey,
  isPhotoRow,
  type TimelineModel,
  type TimelineRow,
} from "./timelineModel.ts";
import { useGridPaging } from "./useGridPaging.ts";
import type { Timeline, TimelineJump } from "./useTimeline.ts";

/** How far outside the viewport rows are mounted, so that thumbnails load before they show. */
const DRAW_DISTANCE = 500;
/** A screen has its layout again only some frames after it regains the focus. */
const REVEAL_DELAY_MS = 150;
const BUTTON_MARGIN = 16;
const BUTTON_CLEARANCE = 80;

function getRowType(row: TimelineRow): string {
  return isPhotoRow(row) ? "photos" : "heading";
}

function DayHeadingRow({ day }: Pick<DayHeading, "day">): ReactNode {
  return (
    <View className="flex-row items-baseline gap-2 bg-canvas px-4 py-2">
      <AppText role="heading" variant="heading">
        {formatDay(day)}
      </AppText>
      {day !== null && (
        <AppText variant="caption" tone="content-secondary">
          {formatWeekday(day)}
        </AppText>
      )}
    </View>
  );
}

interface TimelineGridProps {
  source: PhotoSource;
  jump: TimelineJump;
  timeline: Timeline;
  model: TimelineModel;
  onJumpToNewest: () => void;
}

export function TimelineGrid({
  source,
  jump,
  timeline,
  model: { rows, headingIndices },
  onJumpToNewest,
}: TimelineGridProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const currentDate = useCurrentDate();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const { position, updatePosition } = useGridPaging(listRef, timeline, rows.length);
  const isAwayFromNewest =
    jump.day === null ? position === "farFromTop" : position !== "top" || timeline.leadingCount > 0;

  const revealLastViewedPhoto = useEffectEvent(() => {
    const list = listRef.current;
    const photoId = takeLastViewedPhotoId(session);
    if (!list || photoId === undefined) return;
    const index = rows.findIndex((row) => isPhotoRow(row) && row.some(({ id }) => id === photoId));
    if (index < 0 || !list.getLayout(index)) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex)
      void list.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(revealLastViewedPhoto, REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  function openPhoto(photo: Photo): void {
    openTimelineViewer(session, { source, jump, photoId: photo.id });
  }

  return (
    <View className="flex-1 overflow-hidden">
      <FlashList
        ref={listRef}
        testID="photo-timeline"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item: row }) =>
          isPhotoRow(row) ? (
            <PhotoRow photos={row} route={source.origin.route} onOpen={openPhoto} />
          ) : (
            <DayHeadingRow key={currentDate} day={row.day} />
          )
        }
        stickyHeaderIndices={headingIndices}
        drawDistance={DRAW_DISTANCE}
        onScroll={updatePosition}
        onLoad={updatePosition}
        refreshControl={<PullToRefresh onRefresh={timeline.reloadTimeline} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + BUTTON_CLEARANCE }}
        ListFooterComponent={<PagingFooter query={timeline.pagedQuery} />}
      />
      {isAwayFromNewest && (
        <View className="absolute self-center" style={{ bottom: insets.bottom + BUTTON_MARGIN }}>
          <ActionButton
            variant="outline"
            icon={ArrowUpLine}
            label={t("photos.months.backToNewest")}
            className="min-h-11 rounded-full border-divider bg-surface shadow-lg"
            onPress={onJumpToNewest}
          />
        </View>
      )}
    </View>
  );
}
