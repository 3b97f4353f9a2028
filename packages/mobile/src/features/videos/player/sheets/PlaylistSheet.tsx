import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../../../components/ui/ModalSheet.tsx";
import { QueryFallback } from "../../../../components/ui/QueryFallback.tsx";
import { useNasSession } from "../../../../hooks/useNasSession.ts";
import { playVideo } from "../../openPlayer.ts";
import { ResumeTag } from "../../ResumeTag.tsx";
import { getPlaylistQuery } from "../../videoQueries.ts";

/** A video further down than this is scrolled into view. */
const VISIBLE_ROW_COUNT = 3;

interface PlaylistProps {
  path: string;
  onClose: () => void;
}

function Playlist({ path, onClose }: PlaylistProps): ReactNode {
  const session = useNasSession();
  const renderScrollView = useBottomSheetScrollableCreator();
  const { data: videos, error, refetch } = useQuery(getPlaylistQuery(session, path));
  if (!videos) return <QueryFallback error={error} onRetry={refetch} />;
  const currentIndex = videos.findIndex((video) => video.path === path);

  function selectVideo(selectedPath: string): void {
    if (selectedPath !== path) playVideo(session, selectedPath);
    onClose();
  }

  return (
    <FlashList
      data={videos}
      keyExtractor={(video) => video.path}
      initialScrollIndex={currentIndex < VISIBLE_ROW_COUNT ? undefined : currentIndex - 1}
      renderScrollComponent={renderScrollView}
      renderItem={({ item }) => (
        <ListRow
          label={item.name}
          trailing={item.path !== path && <ResumeTag paths={[item.path]} />}
          isSelected={item.path === path}
          onPress={() => selectVideo(item.path)}
        />
      )}
    />
  );
}

/** The videos of the current directory, in the order of auto-next. */
export function PlaylistSheet(props: PlaylistProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t("videos.player.playlist")} isPicker onClose={props.onClose}>
      <Playlist {...props} />
    </ModalSheet>
  );
}
