import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { getTransferQueue } from "./accountQueues.ts";
import { ACTIVE_STATES, FINISHED_STATES, STOPPED_STATES } from "./queue/transfer.ts";
import type { TransferList } from "./queue/transferList.ts";
import type { TransferQueue } from "./queue/transferQueue.ts";

export interface TransferCounts {
  activeCount: number;
  stoppedCount: number;
  doneCount: number;
  skippedCount: number;
}

export function useTransferQueue(): TransferQueue {
  return getTransferQueue(useNasSession());
}

/** Renders again only when the selection changes, compared shallowly. */
export function useTransferList<Selection>(select: (list: TransferList) => Selection): Selection {
  const { list } = useTransferQueue();
  const selectShallow = useShallow(select);
  return useSyncExternalStore(list.subscribe, () => selectShallow(list));
}

export function useTransferCounts(): TransferCounts {
  return useTransferList((list) => ({
    activeCount: list.getCount(...ACTIVE_STATES),
    stoppedCount: list.getCount(...STOPPED_STATES),
    doneCount: list.getCount("done"),
    skippedCount: list.getCount("skipped"),
  }));
}

/** True while `TransferTray` shows. */
export function useHasTransfers(): boolean {
  return useTransferList(
    (list) => list.getCount(...ACTIVE_STATES, ...STOPPED_STATES, ...FINISHED_STATES) > 0,
  );
}
