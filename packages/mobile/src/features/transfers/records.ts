import { defineAccountRecord, type StoredRecord } from "../../stores/storedRecord.ts";
import type { Transfer } from "./queue/transfer.ts";

/** The unfinished transfers. Finished ones are listed only until the app ends. */
export const getTransfersRecord = defineAccountRecord<Transfer[]>({
  key: "transfers",
  version: 1,
  defaultValue: [],
});

/** Where the latest camera photo was meant to go. Android may end the app behind the camera. */
export const getCameraRecord = defineAccountRecord({
  key: "camera",
  version: 1,
  defaultValue: { directoryPath: "/home", isOpen: false },
});

/** The directory that the user chose on Android. */
export const DOWNLOAD_DIRECTORY_RECORD: StoredRecord<{ uri: string; name: string } | null> = {
  key: "downloadDirectory",
  version: 1,
  defaultValue: null,
};
