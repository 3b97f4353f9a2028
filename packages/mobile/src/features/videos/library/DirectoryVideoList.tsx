import { searchFiles, type SearchResult } from "@homebay/dsm/file-station";
import {
  EXTENSIONS_BY_FILE_TYPE,
  type FileEntry,
  formatBytes,
  getBaseName,
  getParentPath,
} from "@homebay/shared";
import { skipToken, useQuery } from "@tanstack/react-query";
import { memo, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FilmLine from "react-native-remix-icon/src/icons/FilmLine";
import FolderVideoLine from "react-native-remix-icon/src/icons/FolderVideoLine";
import { getFileQueryKey } from "../../../api/fileQueries.ts";
import { DirectoryPicker } from "../../../components/directory-picker/DirectoryPicker.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { MessageStrip } from "../../../components/ui/MessageStrip.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import type { NasSession } from "../../../stores/sessions.ts";
import { openPlayer } from "../openPlayer.ts";
import { getPlaybackOrder } from "../playback/nextVideo.ts";
import { updateVideoSettings, useVideoSettings } from "../videoSettings.ts";
import { VideoList } from "./VideoList.tsx";
import { VideoRow, VideoRowShapes } from "./VideoRow.tsx";

/** The search walks the disks, so it is not repeated at every return to the app. */
const SEARCH_STALE_TIME_MS = 10 * 60_000;

/** Returns the videos below a directory, those of each directory together and in playback order. */
async function findVideos(
  { client }: NasSession,
  directoryPath: string,
  signal: AbortSignal,
): Promise<SearchResult> {
  const query = { directoryPaths: [directoryPath], extensions: EXTENSIONS_BY_FILE_TYPE.video };
  const result = await searchFiles(client, query, { signal });
  return { ...result, entries: await getPlaybackOrder(result.entries) };
}

const FileRow = memo(function FileRow({ file }: { file: FileEntry }): ReactNode {
  const session = useNasSession();
  return (
    <VideoRow
      title={file.name}
      detail={`${formatBytes(file.sizeBytes)} · ${getBaseName(getParentPath(file.path))}`}
      paths={[file.path]}
      revision={file.mtime}
      onPress={() => openPlayer(session, file.path)}
    />
  );
});

function DirectoryBar({ path, onChange }: { path: string; onChange: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pr-2 pl-4">
      <AppText
        variant="data"
        tone="content-secondary"
        numberOfLines={1}
        ellipsizeMode="head"
        className="flex-1"
      >
        {path}
      </AppText>
      <ActionButton variant="plain" label={t("videos.directory.change")} onPress={onChange} />
    </View>
  );
}

/** The videos that File Station finds below a directory. It needs no package. */
export function DirectoryVideoList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const { directoryPath } = useVideoSettings(session);
  const [isPicking, setIsPicking] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: getFileQueryKey(session, "videoSearch", directoryPath),
    queryFn: directoryPath ? ({ signal }) => findVideos(session, directoryPath, signal) : skipToken,
    staleTime: SEARCH_STALE_TIME_MS,
    structuralSharing: false,
  });
  const openPicker = (): void => setIsPicking(true);

  function selectDirectory(path: string): void {
    updateVideoSettings(session, { directoryPath: path });
    setIsPicking(false);
  }

  function renderPlaceholder(): ReactElement {
    if (data)
      return (
        <EmptyPlaceholder
          icon={FilmLine}
          title={t("videos.empty")}
          description={t("videos.directory.emptyHint")}
        />
      );
    if (directoryPath)
      return (
        <QueryFallback error={error} onRetry={refetch}>
          <VideoRowShapes />
        </QueryFallback>
      );
    const action = { label: t("videos.directory.choose"), onPress: openPicker };
    return (
      <EmptyPlaceholder
        icon={FolderVideoLine}
        title={t("videos.directory.title")}
        description={t("videos.directory.hint")}
        action={action}
      />
    );
  }

  return (
    <>
      <VideoList
        data={data?.entries ?? []}
        keyExtractor={(file) => file.path}
        renderItem={({ item }) => <FileRow file={item} />}
        ListHeaderComponent={
          <>
            {header}
            {directoryPath !== null && <DirectoryBar path={directoryPath} onChange={openPicker} />}
            {data && <ErrorStrip error={error} onRetry={refetch} isBanner />}
            {data?.isPossiblyIncomplete && (
              <MessageStrip tone="info" message={t("videos.directory.incomplete")} isBanner />
            )}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        onRefresh={() => (directoryPath ? refetch() : Promise.resolve())}
      />
      {isPicking && (
        <DirectoryPicker
          title={t("videos.directory.title")}
          confirmLabel={t("videos.directory.confirm")}
          initialPath={directoryPath ?? undefined}
          isForWriting={false}
          onSelect={selectDirectory}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
