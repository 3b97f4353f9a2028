import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { LoadingPlaceholder } from "../../components/ui/LoadingPlaceholder.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { formatDateTime, formatDuration } from "../../lib/format.ts";
import { useConnectionStatus } from "../../stores/connectionStatus.ts";
import { useSnapshot, useSnapshotPolling } from "./useSnapshot.ts";

interface ReadingProps {
  label: string;
  /** Undefined before the first response; null when the NAS has no such reading. */
  value: number | string | null | undefined;
  unit?: string;
  hasFailed: boolean;
}

function ReadingValue({ value, unit, hasFailed }: Omit<ReadingProps, "label">): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Offline, the heading dates the last value. Online, an old value would look current.
  const isUnavailable = value === null || (isOffline ? value === undefined : hasFailed);

  if (isUnavailable) {
    return (
      <AppText variant="label" tone="content-secondary" className="font-normal">
        {t("common.unavailable")}
      </AppText>
    );
  }
  if (value === undefined) {
    return (
      <LoadingPlaceholder>
        <View className="h-6 w-12 rounded-tag bg-inset" />
      </LoadingPlaceholder>
    );
  }
  if (typeof value === "string") {
    return (
      <AppText variant="title" numberOfLines={1} className="font-medium">
        {value}
      </AppText>
    );
  }
  return (
    <AppText variant="reading" numberOfLines={1}>
      {value}
      <AppText variant="caption" tone="content-secondary" className="leading-[30px]">
        {unit}
      </AppText>
    </AppText>
  );
}

function Reading({ label, ...valueProps }: ReadingProps): ReactNode {
  return (
    <View className="min-w-16 grow">
      <AppText variant="caption" tone="content-secondary">
        {label}
      </AppText>
      <View className="min-h-8 justify-center">
        <ReadingValue {...valueProps} />
      </View>
    </View>
  );
}

function StatusHeading(): ReactNode {
  const { t } = useTranslation();
  const { state } = useConnectionStatus(useNasSession().serverId);
  const { uptimeSec, takenAt } = useSnapshot();

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <AppText variant="title" tone={state === "online" ? "content" : "content-secondary"}>
        {t(`common.connection.${state === "blocked" ? "offline" : state}`)}
      </AppText>
      <AppText variant="caption" tone="content-secondary">
        {state === "online"
          ? typeof uptimeSec === "number" &&
            t("overview.status.uptime", { duration: formatDuration(uptimeSec) })
          : takenAt && t("overview.status.snapshotTime", { time: formatDateTime(takenAt) })}
      </AppText>
    </View>
  );
}

export function StatusPanel(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useNasSession();
  const { cpuPct, memPct, tempC, fanMode, model, version } = useSnapshot();
  const systemInfo = useSnapshotPolling("systemInfo");
  const utilization = useSnapshotPolling("utilization");
  const fan = useSnapshotPolling("fan");

  const temperature = {
    label: t("overview.status.temperature"),
    value: tempC,
    unit: "°C",
    hasFailed: systemInfo.isError,
  };
  const readings: ReadingProps[] = isAdmin
    ? [
        {
          label: t("overview.status.cpu"),
          value: cpuPct,
          unit: "%",
          hasFailed: utilization.isError,
        },
        {
          label: t("overview.status.memory"),
          value: memPct,
          unit: "%",
          hasFailed: utilization.isError,
        },
        temperature,
        {
          label: t("overview.status.fan"),
          value: fanMode && t(`overview.status.fanModes.${fanMode}`),
          hasFailed: fan.isError,
        },
      ]
    : [
        temperature,
        { label: t("overview.status.model"), value: model, hasFailed: systemInfo.isError },
        {
          label: t("overview.status.version"),
          value: version && version.replace(/-.*/, ""),
          hasFailed: systemInfo.isError,
        },
      ];

  const panel = (
    <View className="gap-3 pb-1">
      <StatusHeading />
      <View className="flex-row flex-wrap gap-2">
        {readings.map((reading) => (
          <Reading key={reading.label} {...reading} />
        ))}
      </View>
    </View>
  );
  return (
    <>
      {isAdmin ? <TouchTarget onPress={() => router.push("/manage")}>{panel}</TouchTarget> : panel}
      <ErrorStrip error={systemInfo.error} onRetry={systemInfo.refetch} />
    </>
  );
}
