import { getDefaultDestination } from "@homebay/dsm/download-station";
import { useQuery } from "@tanstack/react-query";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { defineAccountRecord, useRecord, writeRecord } from "../../../stores/storedRecord.ts";

export interface Destination {
  /** The directory that was chosen last, or else the account's default on the NAS. */
  path: string | null;
  isLoading: boolean;
  setPath: (path: string) => void;
}

const getDestinationRecord = defineAccountRecord<string | null>({
  key: "downloadStationDestination",
  version: 1,
  defaultValue: null,
});

export function useDestination(): Destination {
  const session = useNasSession();
  const record = getDestinationRecord(session);
  const chosenPath = useRecord(record);
  const { data: defaultPath = null, isLoading } = useQuery({
    queryKey: [session.serverId, session.account, "defaultDownloadDestination"],
    queryFn: ({ signal }) => getDefaultDestination(session.client, signal),
    enabled: chosenPath === null,
  });

  return {
    path: chosenPath ?? defaultPath,
    isLoading: chosenPath === null && isLoading,
    setPath: (path) => void writeRecord(record, path),
  };
}
