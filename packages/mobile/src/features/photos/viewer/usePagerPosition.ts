import { useState } from "react";

const PREFETCH_ITEM_COUNT = 10;

interface PagerPosition {
  /** -1 when the current item has left the list. */
  index: number;
  /** The pager keeps an index, so it must mount again when the indices shift. */
  pagerKey: number;
  isNearStart: boolean;
  isNearEnd: boolean;
  selectIndex: (index: number) => void;
}

/** Follows the current item by its ID through a list that gains and loses other items. */
export function usePagerPosition(ids: string[], initialId: string): PagerPosition {
  const [selection, setSelection] = useState({ id: initialId, index: 0, pagerKey: 0 });
  const index = ids.indexOf(selection.id);
  const pagerKey = selection.pagerKey + index - selection.index;

  function selectIndex(nextIndex: number): void {
    const id = ids[nextIndex];
    if (id !== undefined) setSelection({ id, index: nextIndex, pagerKey });
  }

  return {
    index,
    pagerKey,
    isNearStart: index < PREFETCH_ITEM_COUNT,
    isNearEnd: index >= ids.length - PREFETCH_ITEM_COUNT,
    selectIndex,
  };
}
