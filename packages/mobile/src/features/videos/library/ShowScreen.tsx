import { type Episode, type LibraryItem, listEpisodes } from "@homebay/dsm/video-station";
import { getBaseName } from "@homebay/shared";
import { useQuery } from "@tanstack/react-query";
import { compact, uniq } from "es-toolkit";
import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FilmLine from "react-native-remix-icon/src/icons/FilmLine";
import PlayFill from "react-native-remix-icon/src/icons/PlayFill";
import { StackScreen } from "../../../components/layout/StackScreen.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { FilterChip } from "../../../components/ui/FilterChip.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { i18n } from "../../../locales/i18n.ts";
import { CastBar } from "../../casting/index.ts";
import { openPlayer } from "../openPlayer.ts";
import { useLatestPosition, usePositions } from "../positionStore.ts";
import { formatItemDuration, getItemPaths } from "./libraryItem.ts";
import { findEpisodeToPlay } from "./nextEpisode.ts";
import { type OpenedShow, useOpenedShow } from "./openShow.ts";
import { useItemOpener } from "./useItemOpener.tsx";
import { VideoArtwork } from "./VideoArtwork.tsx";
import { VideoList } from "./VideoList.tsx";
import { VideoRow, VideoRowShapes } from "./VideoRow.tsx";

/** Video Station numbers an episode 0 when it cannot read the file's name. */
function getEpisodeName(episode: Episode): string {
  if (episode.episodeNumber === 0) return getBaseName(getItemPaths(episode)[0] ?? "");
  return i18n.t("videos.show.episode", { number: episode.episodeNumber });
}

interface ShowSummaryProps {
  show: LibraryItem;
  episodeCount: number;
  episodeToPlay: Episode | undefined;
  onPlay: (episode: Episode) => void;
}

function ShowSummary({ show, episodeCount, episodeToPlay, onPlay }: ShowSummaryProps): ReactNode {
  const { t } = useTranslation();
  const position = useLatestPosition(episodeToPlay ? getItemPaths(episodeToPlay) : []);
  const facts = compact([
    show.year,
    episodeCount > 0 && t("videos.show.episodeTotal", { amount: episodeCount }),
  ]);

  return (
    <View className="flex-row items-start gap-4 p-4">
      <VideoArtwork poster={show.poster} className="aspect-2/3 w-28" />
      <View className="flex-1 gap-1 self-stretch">
        <AppText variant="title" numberOfLines={3}>
          {show.title}
        </AppText>
        <AppText variant="caption" tone="content-secondary" className="grow">
          {facts.join(" · ")}
        </AppText>
        {episodeToPlay && (
          <ActionButton
            icon={PlayFill}
            label={t(position?.positionSec ? "videos.show.resume" : "videos.show.play", {
              name: getEpisodeName(episodeToPlay),
            })}
            onPress={() => onPlay(episodeToPlay)}
          />
        )}
      </View>
    </View>
  );
}

interface SeasonChipsProps {
  seasons: number[];
  activeSeason: number | undefined;
  onSelect: (season: number) => void;
}

function SeasonChips({ seasons, activeSeason, onSelect }: SeasonChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {seasons.map((season) => (
        <FilterChip
          key={season}
          label={
            season > 0 ? t("videos.show.season", { number: season }) : t("videos.show.specials")
          }
          isSelected={season === activeSeason}
          onPress={() => onSelect(season)}
        />
      ))}
    </View>
  );
}

function EpisodeList({ session, libraryId, show }: OpenedShow): ReactNode {
  const { t } = useTranslation();
  const { openItem, fileSheet } = useItemOpener();
  const [selectedSeason, setSelectedSeason] = useState<number>();
  const { data, error, refetch } = useQuery({
    queryKey: [session.serverId, session.account, "videos", "episodes", libraryId, show.id],
    queryFn: ({ signal }) => listEpisodes(session.client, { libraryId, showId: show.id }, signal),
  });
  const episodes = data ?? [];
  const episodeToPlay = findEpisodeToPlay(episodes, usePositions());
  const seasons = uniq(episodes.map((episode) => episode.seasonNumber));
  const activeSeason = selectedSeason ?? episodeToPlay?.seasonNumber;

  return (
    <>
      {data && <ErrorStrip error={error} onRetry={refetch} isBanner />}
      <VideoList
        data={episodes.filter((episode) => episode.seasonNumber === activeSeason)}
        keyExtractor={(episode) => String(episode.id)}
        renderItem={({ item }) => (
          <VideoRow
            title={`${getEpisodeName(item)} ${item.title}`.trim()}
            detail={formatItemDuration(item)}
            paths={getItemPaths(item)}
            poster={item.poster}
            onPress={() => openItem(item)}
          />
        )}
        ListHeaderComponent={
          <>
            <ShowSummary
              show={show}
              episodeCount={episodes.length}
              episodeToPlay={episodeToPlay}
              onPlay={openItem}
            />
            {seasons.length > 1 && (
              <SeasonChips
                seasons={seasons}
                activeSeason={activeSeason}
                onSelect={setSelectedSeason}
              />
            )}
          </>
        }
        ListEmptyComponent={
          data ? (
            <EmptyPlaceholder
              icon={FilmLine}
              title={t("videos.empty")}
              description={t("videos.show.emptyHint")}
            />
          ) : (
            <QueryFallback error={error} onRetry={refetch}>
              <VideoRowShapes />
            </QueryFallback>
          )
        }
        onRefresh={refetch}
      />
      {fileSheet}
    </>
  );
}

export function ShowScreen(): ReactNode {
  const session = useNasSession();
  const opened = useOpenedShow(session);
  if (!opened) return <Redirect href="/media" />;
  return (
    <StackScreen title={opened.show.title}>
      <EpisodeList {...opened} />
      <CastBar onOpen={(path) => openPlayer(session, path)} />
    </StackScreen>
  );
}
