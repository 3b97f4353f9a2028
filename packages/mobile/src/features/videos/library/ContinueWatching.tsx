import { getBaseName, getParentPath, splitFileName } from "@homebay/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import CloseCircleLine from "react-native-remix-icon/src/icons/CloseCircleLine";
import More2Fill from "react-native-remix-icon/src/icons/More2Fill";
import RestartLine from "react-native-remix-icon/src/icons/RestartLine";
import { AppText } from "../../../components/ui/AppText.tsx";
import { IconAction } from "../../../components/ui/IconAction.tsx";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { SegmentMeter } from "../../../components/ui/SegmentMeter.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { getFraction } from "../../../lib/format.ts";
import { formatPlaybackTime } from "../../../lib/formatPlaybackTime.ts";
import { openPlayer } from "../openPlayer.ts";
import type { PlaybackPosition } from "../playback/positions.ts";
import { removePosition, usePositions } from "../positionStore.ts";
import { VideoArtwork } from "./VideoArtwork.tsx";

const MAX_CARD_COUNT = 12;

function ResumeCard({
  position,
  onOpenMenu,
}: {
  position: PlaybackPosition;
  onOpenMenu: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const { path, poster, positionSec, durationSec } = position;
  const name = splitFileName(getBaseName(path)).stem;

  return (
    <View className="w-52">
      <TouchTarget
        className="gap-1.5"
        onPress={() => openPlayer(session, path)}
        onLongPress={onOpenMenu}
      >
        <VideoArtwork poster={poster} path={path} className="aspect-video" />
        <SegmentMeter
          fraction={getFraction(positionSec, durationSec)}
          label={t("videos.player.position")}
        />
        <View className="pr-8">
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText variant="caption" tone="content-secondary" numberOfLines={1}>
            {t("videos.watchedUntil", { time: formatPlaybackTime(positionSec) })} ·{" "}
            {getBaseName(getParentPath(path))}
          </AppText>
        </View>
      </TouchTarget>
      <View className="absolute -right-3 bottom-0">
        <IconAction
          icon={More2Fill}
          color="content-secondary"
          label={t("videos.moreActions", { name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

function ResumeMenu({ path, onClose }: { path: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();

  function clearPosition(): void {
    removePosition(session, path);
    onClose();
  }

  function playFromStart(): void {
    clearPosition();
    openPlayer(session, path);
  }

  return (
    <ModalSheet title={getBaseName(path)} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={RestartLine}
          tone="accent-content"
          label={t("videos.playFromStart")}
          onPress={playFromStart}
        />
        <ListRow
          icon={CloseCircleLine}
          tone="danger"
          label={t("videos.removePosition")}
          onPress={clearPosition}
        />
      </ListGroup>
    </ModalSheet>
  );
}

/** The unfinished videos, most recent first. It needs no request, so it also shows offline. */
export function ContinueWatching(): ReactNode {
  const { t } = useTranslation();
  const [menuPath, setMenuPath] = useState<string | null>(null);
  const positions = usePositions().filter((position) => position.positionSec > 0);
  if (positions.length === 0) return null;

  return (
    <View className="gap-2 pt-2 pb-3">
      <AppText role="heading" variant="heading" className="px-4">
        {t("videos.continueWatching")}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-4"
      >
        {positions.slice(0, MAX_CARD_COUNT).map((position) => (
          <ResumeCard
            key={position.path}
            position={position}
            onOpenMenu={() => setMenuPath(position.path)}
          />
        ))}
      </ScrollView>
      {menuPath !== null && <ResumeMenu path={menuPath} onClose={() => setMenuPath(null)} />}
    </View>
  );
}
