import { getServices } from "../../services/services.ts";
import { readRecord, writeRecord } from "../../stores/storedRecord.ts";
import type { DownloadDirectory } from "./queue/context.ts";
import { DOWNLOAD_DIRECTORY_RECORD } from "./records.ts";

/** Returns null when the user has to choose a directory first. */
export function getDownloadDirectory(): DownloadDirectory | null {
  const { fileDestinations } = getServices();
  const defaultUri = fileDestinations.getDefaultDirectory();
  if (defaultUri !== null) return { uri: defaultUri, name: null };
  const directory = readRecord(DOWNLOAD_DIRECTORY_RECORD);
  return directory && fileDestinations.isDirectoryAvailable(directory.uri) ? directory : null;
}

/** Returns false when the user dismisses the picker. */
export async function chooseDownloadDirectory(): Promise<boolean> {
  const directory = await getServices().fileDestinations.pickDirectory();
  if (directory) await writeRecord(DOWNLOAD_DIRECTORY_RECORD, directory);
  return directory !== null;
}
