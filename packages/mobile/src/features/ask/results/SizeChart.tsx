import { FILE_TYPES, formatBytes, ROOT_PATH } from "@homebay/shared";
import type { SizeGroup, SizeResultPage } from "@homebay/shared/companion";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowRightSLine from "react-native-remix-icon/src/icons/ArrowRightSLine";
import { isExpiryError } from "../../../api/companion/errors.ts";
import { getCompanionQueryKey } from "../../../api/companion/queryKeys.ts";
import { getSizeResultPage } from "../../../api/companion/results.ts";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { SegmentMeter } from "../../../components/ui/SegmentMeter.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { formatPercent, getFraction } from "../../../lib/format.ts";
import { i18n } from "../../../locales/i18n.ts";
import { useCompanion } from "../../companion/index.ts";
import { openDirectoryInFiles } from "../../files/index.ts";
import { ResultFallback, RowShapes } from "./ResultFallback.tsx";
import { StaleResultNotice } from "./StaleResultNotice.tsx";
import type { ResultHandle } from "./useResultOpener.ts";

const INITIAL_ROW_COUNT = 6;
const MAX_ROW_COUNT = 30;

function formatGroupName({ name }: SizeGroup, groupBy: SizeResultPage["groupBy"]): string {
  if (groupBy === "year") return i18n.t("ask.results.year", { year: name });
  if (groupBy === "directory") return name === "" ? i18n.t("ask.results.looseFiles") : name;
  return i18n.t(`files.types.${FILE_TYPES.find((type) => type === name) ?? "other"}`);
}

/** The meter shows the group's part of the total. */
function SizeRow({ group, page }: { group: SizeGroup; page: SizeResultPage }): ReactNode {
  const session = useNasSession();
  const { path, bytes } = group;
  const name = formatGroupName(group, page.groupBy);
  const fraction = getFraction(bytes, page.totalBytes);

  const content = (
    <View className="min-h-13 flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle" className="shrink">
            {name}
          </AppText>
          <AppText variant="data" tone="content-secondary" className="grow">
            {formatPercent(fraction)}
          </AppText>
          <AppText variant="data">{formatBytes(bytes)}</AppText>
        </View>
        <SegmentMeter fraction={fraction} label={name} />
      </View>
      {path !== null && <ThemedIcon icon={ArrowRightSLine} />}
    </View>
  );
  if (path === null) return content;
  return (
    <TouchTarget
      aria-label={`${name} ${formatBytes(bytes)}`}
      onPress={() => openDirectoryInFiles(session, path)}
    >
      {content}
    </TouchTarget>
  );
}

function SizeRows({ page }: { page: SizeResultPage }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = isExpanded ? page.items : page.items.slice(0, INITIAL_ROW_COUNT);
  const collapsedCount = page.items.length - groups.length;

  return (
    <>
      {page.directoryPath !== ROOT_PATH && (
        <AppText variant="data" tone="content-secondary">
          {page.directoryPath}
        </AppText>
      )}
      {groups.map((group) => (
        <SizeRow key={group.name} group={group} page={page} />
      ))}
      {collapsedCount > 0 && (
        <ActionButton
          variant="plain"
          className="self-start px-0"
          label={t("ask.results.showMore", { groupCount: collapsedCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && page.count > MAX_ROW_COUNT && (
        <AppText variant="caption" tone="content-secondary" className="pt-2">
          {t("ask.results.omittedGroups", { groupCount: page.count - MAX_ROW_COUNT })}
        </AppText>
      )}
    </>
  );
}

export function SizeChart({
  resultId,
  itemCount,
  requestText,
}: ResultHandle & { requestText: string }): ReactNode {
  const session = useNasSession();
  const { canQuery } = useCompanion();
  const {
    data: page,
    error,
    refetch,
  } = useQuery({
    queryKey: getCompanionQueryKey(session, "results", resultId),
    queryFn: ({ signal }) => getSizeResultPage(session, resultId, { limit: MAX_ROW_COUNT }, signal),
    enabled: canQuery,
  });

  if (isExpiryError(error)) return <StaleResultNotice cause="expired" requestText={requestText} />;
  if (page) return <SizeRows page={page} />;
  return (
    <ResultFallback error={error} onRetry={refetch}>
      <RowShapes rowCount={Math.min(itemCount, INITIAL_ROW_COUNT)} />
    </ResultFallback>
  );
}
