import { convertFileToPhoto, type Photo } from "@homebay/dsm/photos";
import type { FileEntry } from "@homebay/shared";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { chunk } from "es-toolkit";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CloseLine from "react-native-remix-icon/src/icons/CloseLine";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { IconAction } from "../../../components/ui/IconAction.tsx";
import { StatusTag } from "../../../components/ui/StatusTag.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { PhotoRow } from "../PhotoRow.tsx";
import { COLUMN_COUNT } from "../timeline/timelineModel.ts";
import { openImageViewer } from "../viewer/viewerContent.ts";
import { closeResults } from "./photoResults.ts";

/** File Station files in the photo grid. It needs no photo package. */
export function ResultsGrid({ entries }: { entries: FileEntry[] }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<FileEntry[]>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [entries]);

  function openPhoto({ id }: Photo): void {
    const index = entries.findIndex(({ path }) => path === id);
    openImageViewer(session, entries, index);
  }

  return (
    <>
      <View className="min-h-13 flex-row items-center gap-2 pr-1 pl-4">
        <StatusTag label={t("photos.results.title")} tone="accent-content" />
        <AppText variant="caption" tone="content-secondary" className="flex-1">
          {t("photos.itemCount", { amount: entries.length })}
        </AppText>
        <IconAction
          icon={CloseLine}
          label={t("photos.results.close")}
          onPress={() => closeResults(session)}
        />
      </View>
      <FlashList
        ref={listRef}
        data={chunk(entries, COLUMN_COUNT)}
        renderItem={({ item: rowEntries }) => (
          <PhotoRow
            photos={rowEntries.map((entry) => convertFileToPhoto(session.client, entry))}
            route={session.route}
            onOpen={openPhoto}
          />
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon={ImageLine}
            title={t("photos.empty.title")}
            description={t("photos.results.empty")}
          />
        }
      />
    </>
  );
}
