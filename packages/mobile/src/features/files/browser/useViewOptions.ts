import { DEFAULT_SORT_ORDER, type SortOrder } from "@homebay/dsm/file-station";
import type { FileType } from "@homebay/shared";
import { useState } from "react";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { type StoredRecord, useRecord, writeRecord } from "../../../stores/storedRecord.ts";
import { type FilesLocation, getLocationKind, restartList } from "../filesStore.ts";
import type { ViewOptions } from "./useLocationListing.ts";

const SORT_ORDER_RECORD: StoredRecord<SortOrder> = {
  key: "fileSortOrder",
  version: 1,
  defaultValue: DEFAULT_SORT_ORDER,
};

export interface ViewControls extends ViewOptions {
  changeSortOrder: (sortOrder: SortOrder) => void;
  toggleFileType: (fileType: FileType) => void;
}

/** The order is remembered, except for a result set. The type lasts for one location. */
export function useViewOptions(location: FilesLocation): ViewControls {
  const session = useNasSession();
  const kind = getLocationKind(location);
  const storedOrder = useRecord(SORT_ORDER_RECORD);
  const [resultOrder, setResultOrder] = useState<SortOrder>();
  const [fileType, setFileType] = useState<FileType>();

  return {
    sortOrder: kind === "results" ? resultOrder : storedOrder,
    fileType: kind === "shares" ? undefined : fileType,
    changeSortOrder: (sortOrder) => {
      restartList(session);
      if (kind === "results") setResultOrder(sortOrder);
      else void writeRecord(SORT_ORDER_RECORD, sortOrder);
    },
    toggleFileType: (pressedType) => {
      restartList(session);
      setFileType(pressedType === fileType ? undefined : pressedType);
    },
  };
}
