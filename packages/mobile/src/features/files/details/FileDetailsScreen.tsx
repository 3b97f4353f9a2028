import { getFileDetails } from "@homebay/dsm/file-station";
import type { FileEntry } from "@homebay/shared";
import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Download2Line from "react-native-remix-icon/src/icons/Download2Line";
import { getFileQueryKey } from "../../../api/fileQueries.ts";
import { FileEntryIcon } from "../../../components/FileEntryIcon.tsx";
import { BottomBar } from "../../../components/layout/BottomBar.tsx";
import { ScrollContent } from "../../../components/layout/ScrollContent.tsx";
import { StackScreen } from "../../../components/layout/StackScreen.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { openWithOtherApp } from "../../transfers/index.ts";
import { useFilesState } from "../filesStore.ts";
import { useDownloadAction } from "../useDownloadAction.ts";
import { MetadataRows } from "./MetadataRows.tsx";

/** Shows `listedEntry` at once, then what the NAS reports now. */
function EntryDetails({ listedEntry }: { listedEntry: FileEntry }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const downloadEntries = useDownloadAction();
  const { data, error, refetch } = useQuery({
    queryKey: getFileQueryKey(session, "details", listedEntry.path),
    queryFn: ({ signal }) => getFileDetails(session.client, listedEntry.path, signal),
    // "Open with" checks its download against this size.
    gcTime: 0,
  });
  const entry = data ?? listedEntry;

  return (
    <StackScreen title={t("files.details.title")}>
      <ScrollContent>
        <View className="items-center gap-4 px-6 pt-4">
          <FileEntryIcon entry={entry} size="large" />
          <AppText role="heading" variant="heading" selectable className="w-full text-center">
            {entry.name}
          </AppText>
        </View>
        <ErrorStrip isBanner error={error} onRetry={refetch} />
        <MetadataRows entry={entry} ownerName={data?.owner?.user} />
      </ScrollContent>
      <BottomBar>
        {!entry.isDir && (
          <ActionButton
            label={t("files.actions.openWith")}
            variant="outline"
            className="flex-1 px-2"
            requiresConnection
            onPress={() => openWithOtherApp(session, entry)}
          />
        )}
        <ActionButton
          label={t("files.actions.download")}
          icon={Download2Line}
          className="flex-1 px-2"
          requiresConnection
          onPress={() => downloadEntries([entry])}
        />
      </BottomBar>
    </StackScreen>
  );
}

export function FileDetailsScreen(): ReactNode {
  const { detailsEntry } = useFilesState(useNasSession());
  return detailsEntry ? <EntryDetails listedEntry={detailsEntry} /> : <Redirect href="/files" />;
}
