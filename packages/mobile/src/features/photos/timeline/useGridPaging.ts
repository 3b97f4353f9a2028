import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import type { TimelineRow } from "./timelineModel.ts";
import type { Timeline } from "./useTimeline.ts";

/** About two screens. */
const PREFETCH_ROW_COUNT = 12;
/** The list reports its old position until it has compensated for rows added above it. */
const SETTLE_DELAY_MS = 300;

type GridPosition = "top" | "nearTop" | "farFromTop";

interface GridPaging {
  position: GridPosition;
  /** For the list's `onLoad` and `onScroll`. */
  updatePosition: () => void;
}

function getGridPosition(firstVisibleIndex: number): GridPosition {
  if (firstVisibleIndex <= 0) return "top";
  return firstVisibleIndex < PREFETCH_ROW_COUNT ? "nearTop" : "farFromTop";
}

/**
 * Loads a page whenever the viewport is near either end. The list's own `onEndReached` and
 * `onStartReached` fire once, and that call would be lost while the other end is loading.
 */
export function useGridPaging(
  listRef: RefObject<FlashListRef<TimelineRow> | null>,
  timeline: Timeline,
  rowCount: number,
): GridPaging {
  const [position, setPosition] = useState<GridPosition>("top");
  const [settledRowCount, setSettledRowCount] = useState(rowCount);
  const isFocused = useIsFocused();
  const { isFetching, hasNextPage } = timeline.pagedQuery;

  function loadNearbyPage(isSettled: boolean): void {
    const list = listRef.current;
    if (!list || !isFocused) return;
    const { startIndex, endIndex } = list.getLayout(0)
      ? list.computeVisibleIndices()
      : { startIndex: 0, endIndex: 0 };
    setPosition(getGridPosition(startIndex));
    if (hasNextPage && endIndex >= rowCount - PREFETCH_ROW_COUNT) timeline.loadOlderPage();
    else if (isSettled && startIndex < PREFETCH_ROW_COUNT) timeline.loadNewerPage();
  }

  const handleSettled = useEffectEvent(() => {
    setSettledRowCount(rowCount);
    loadNearbyPage(true);
  });
  useEffect(() => {
    if (isFetching || !isFocused) return;
    const timer = setTimeout(handleSettled, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFetching, isFocused, rowCount]);

  return { position, updatePosition: () => loadNearbyPage(settledRowCount === rowCount) };
}
