import { formatBytes, type ShareUsage, type StoragePool } from "@homebay/shared";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { formatDateTime, getFraction } from "../../lib/format.ts";
import { navigateToTab } from "../../lib/navigation.ts";
import { getPoolLabel } from "../../lib/poolLabel.ts";
import { getCapacityColor } from "../../theme/capacityColor.ts";
import { CardNote, OverviewCard } from "./OverviewCard.tsx";
import { type ShareSizes, useShareSizes } from "./useShareSizes.ts";
import { useSnapshot, useSnapshotPolling } from "./useSnapshot.ts";

const MAX_SHARE_ROWS = 6;

function PoolUsage({ pool, hasLabel }: { pool: StoragePool; hasLabel: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { usedBytes, totalBytes } = pool;
  const fraction = getFraction(usedBytes, totalBytes);
  const [freeAmount, freeUnit = ""] = formatBytes(totalBytes - usedBytes).split(" ");

  return (
    <View className="gap-2">
      {hasLabel && <AppText variant="label">{getPoolLabel(pool)}</AppText>}
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="reading">{freeAmount}</AppText>
        <AppText variant="caption" tone="content-secondary" className="grow">
          {t("overview.storage.available", { unit: freeUnit })}
        </AppText>
        <AppText variant="data" tone="content-secondary">
          {formatBytes(usedBytes)} / {formatBytes(totalBytes)}
        </AppText>
      </View>
      <SegmentMeter
        size="card"
        label={getPoolLabel(pool)}
        fraction={fraction}
        color={isOffline ? "field-border" : getCapacityColor(fraction)}
      />
    </View>
  );
}

function ShareBreakdown({ shares }: { shares: ShareUsage[] }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const totalBytes = sumBy(shares, ({ bytes }) => bytes);
  const smallShares = shares.slice(MAX_SHARE_ROWS - 1);
  const remainderRow = {
    name: t("overview.storage.otherShares", { shareCount: smallShares.length }),
    bytes: sumBy(smallShares, ({ bytes }) => bytes),
  };
  const rows =
    shares.length > MAX_SHARE_ROWS
      ? [...shares.slice(0, MAX_SHARE_ROWS - 1), remainderRow]
      : shares;

  return (
    <View className="gap-1.5">
      {rows.map(({ name, bytes }) => (
        <View key={name} className="flex-row items-center gap-2">
          <AppText variant="caption" numberOfLines={1} className="w-[26%]">
            {name}
          </AppText>
          <View className="flex-1">
            <SegmentMeter
              label={name}
              fraction={getFraction(bytes, totalBytes)}
              color={isOffline ? "field-border" : "accent-graphic"}
            />
          </View>
          <AppText variant="data" tone="content-secondary" className="min-w-15 text-right">
            {formatBytes(bytes)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function MeasurementFooter({ sizes }: { sizes: ShareSizes }): ReactNode {
  const { t } = useTranslation();
  const { measuredAt, isMeasuring, error, retryMeasurement, restartMeasurement } = sizes;

  if (error) return <ErrorStrip isBanner error={error} onRetry={retryMeasurement} />;
  if (!measuredAt && !isMeasuring) return null;
  return (
    <View className="flex-row items-center border-t border-divider pr-2 pl-4">
      <AppText variant="caption" tone="content-secondary" className="flex-1">
        {measuredAt && !isMeasuring
          ? t("overview.storage.measuredAt", { time: formatDateTime(measuredAt) })
          : t("overview.storage.measuring")}
      </AppText>
      <ActionButton
        variant="plain"
        label={t("overview.storage.measureAgain")}
        isPending={isMeasuring}
        requiresConnection
        onPress={restartMeasurement}
      />
    </View>
  );
}

export function StorageCard(): ReactNode {
  const { t } = useTranslation();
  const poolsQuery = useSnapshotPolling("storage");
  const sharesQuery = useSnapshotPolling("shares");
  const { pools } = useSnapshot();
  const sizes = useShareSizes();
  const onlyPool = pools?.length === 1 ? pools[0] : undefined;

  return (
    <OverviewCard
      title={onlyPool ? getPoolLabel(onlyPool) : t("overview.storage.title")}
      query={{
        error: poolsQuery.error ?? sharesQuery.error,
        refetch: () => Promise.all([poolsQuery.refetch(), sharesQuery.refetch()]),
      }}
      hasData={pools !== undefined}
      onPress={() => navigateToTab("/files")}
      footer={<MeasurementFooter sizes={sizes} />}
    >
      {pools?.length === 0 && <CardNote>{t("overview.storage.empty")}</CardNote>}
      {pools?.map((pool) => (
        <PoolUsage key={pool.name} pool={pool} hasLabel={!onlyPool} />
      ))}
      {sizes.shares.length > 0 && <ShareBreakdown shares={sizes.shares} />}
    </OverviewCard>
  );
}
