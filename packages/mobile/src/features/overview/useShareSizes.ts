import { hasDsmErrorCode } from "@homebay/dsm";
import { getDirectorySize } from "@homebay/dsm/file-station";
import { classifyShares } from "@homebay/dsm/status";
import { type IsoDateTime, joinPath, ROOT_PATH, type ShareUsage } from "@homebay/shared";
import { skipToken, useQuery } from "@tanstack/react-query";
import { orderBy } from "es-toolkit";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import type { NasSession } from "../../stores/sessions.ts";
import {
  defineAccountRecord,
  updateRecord,
  useRecord,
  writeRecord,
} from "../../stores/storedRecord.ts";
import { useSnapshot } from "./useSnapshot.ts";

interface ShareMeasurement {
  name: string;
  /** Null for a share that the account cannot read, such as a locked encrypted one. */
  bytes: number | null;
  measuredAt: IsoDateTime;
}

export interface ShareSizes {
  /** Largest first. */
  shares: ShareUsage[];
  /** The time of the oldest measurement. Absent when DSM tracks every size itself. */
  measuredAt: IsoDateTime | undefined;
  isMeasuring: boolean;
  error: Error | null;
  retryMeasurement: () => unknown;
  restartMeasurement: () => void;
}

const getMeasurementsRecord = defineAccountRecord<ShareMeasurement[]>({
  key: "shareSizes",
  version: 1,
  defaultValue: [],
});

async function readShareSize(
  session: NasSession,
  name: string,
  signal: AbortSignal,
): Promise<number | null> {
  try {
    return (await getDirectorySize(session.client, joinPath(ROOT_PATH, name), signal)).sizeBytes;
  } catch (error) {
    if (hasDsmErrorCode(error, "permission_denied", "not_found")) return null;
    throw error;
  }
}

async function measureShare(
  session: NasSession,
  name: string,
  signal: AbortSignal,
): Promise<ShareMeasurement> {
  const bytes = await readShareSize(session, name, signal);
  const measurement = { name, bytes, measuredAt: new Date().toISOString() };
  await updateRecord(getMeasurementsRecord(session), (stored) => [...stored, measurement]);
  return measurement;
}

/** Measuring walks the disks, so each share is measured once, in turn, and again only on request. */
export function useShareSizes(): ShareSizes {
  const session = useNasSession();
  const isOffline = useIsOffline();
  const { shareReadings, btrfsVolumes } = useSnapshot();
  const { trackedShares = [], untrackedShareNames = [] } =
    shareReadings && btrfsVolumes ? classifyShares(shareReadings, btrfsVolumes) : {};
  const measurements = useRecord(getMeasurementsRecord(session)).filter(({ name }) =>
    untrackedShareNames.includes(name),
  );
  const nextName = untrackedShareNames.find(
    (name) => !measurements.some((measurement) => measurement.name === name),
  );

  const { isFetching, error, refetch } = useQuery({
    queryKey: [session.serverId, session.account, "shareSize", nextName],
    queryFn:
      nextName && !isOffline ? ({ signal }) => measureShare(session, nextName, signal) : skipToken,
    staleTime: 0,
  });

  const measuredShares = measurements.flatMap(({ name, bytes }) =>
    bytes === null ? [] : { name, bytes },
  );
  return {
    shares: orderBy([...trackedShares, ...measuredShares], ["bytes"], ["desc"]),
    measuredAt: measurements[0]?.measuredAt,
    isMeasuring: isFetching,
    error,
    retryMeasurement: refetch,
    restartMeasurement: () => void writeRecord(getMeasurementsRecord(session), []),
  };
}
