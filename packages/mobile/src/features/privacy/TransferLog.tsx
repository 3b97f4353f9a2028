import { formatBytes, getBaseName, getParentPath } from "@homebay/shared";
import type { TransferLogEntry } from "@homebay/shared/companion";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ShieldCheckLine from "react-native-remix-icon/src/icons/ShieldCheckLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getTransferLogPage } from "../../api/companion/privacy.ts";
import { getCompanionQueryKey } from "../../api/companion/queryKeys.ts";
import { AppText } from "../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../components/ui/EmptyPlaceholder.tsx";
import { StatusTag } from "../../components/ui/StatusTag.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { formatDateTime } from "../../lib/format.ts";
import { PagedList, usePagedItems } from "../companion/index.ts";

const KIND_TONES = { image: "accent-content", document: "success", video: "info" } as const;

const TransferLogRow = memo(function TransferLogRow({
  entry,
}: {
  entry: TransferLogEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { filePath, kind, bytes, time, account } = entry;

  return (
    <View accessible className="mx-4 flex-row items-start gap-3 border-b border-divider py-3">
      <StatusTag label={t(`files.types.${kind}`)} tone={KIND_TONES[kind]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <AppText variant="label" className="flex-1">
            {filePath === null ? t("privacy.log.hiddenPath") : getBaseName(filePath)}
          </AppText>
          <AppText variant="data">{formatBytes(bytes)}</AppText>
        </View>
        {filePath !== null && (
          <AppText variant="data" tone="content-secondary">
            {getParentPath(filePath)}
          </AppText>
        )}
        <AppText variant="caption" tone="content-secondary">
          {t("privacy.log.detail", { time: formatDateTime(time), account })}
        </AppText>
      </View>
    </View>
  );
});

export function TransferLog(): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const insets = useSafeAreaInsets();
  const query = usePagedItems({
    queryKey: getCompanionQueryKey(session, "transferLog"),
    fetchPage: (pageQuery, signal) => getTransferLogPage(session, pageQuery, signal),
  });

  return (
    <PagedList
      query={query}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <TransferLogRow entry={item} />}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListEmptyComponent={
        <EmptyPlaceholder
          icon={ShieldCheckLine}
          title={t("privacy.log.emptyTitle")}
          description={t("privacy.log.emptyDescription")}
        />
      }
    />
  );
}
