import { hasDsmErrorCode } from "@homebay/dsm";
import { listLibraries, type VideoLibrary } from "@homebay/dsm/video-station";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { FilterChip } from "../../../components/ui/FilterChip.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { useIsOffline } from "../../../hooks/useIsOffline.ts";
import { useNasSession, useSignedInServer } from "../../../hooks/useNasSession.ts";
import { CastBar } from "../../casting/index.ts";
import { openPlayer } from "../openPlayer.ts";
import { updateVideoSettings, useVideoSettings } from "../videoSettings.ts";
import { ContinueWatching } from "./ContinueWatching.tsx";
import { DirectoryVideoList } from "./DirectoryVideoList.tsx";
import { LibraryList } from "./LibraryList.tsx";
import { PosterShapes } from "./PosterCard.tsx";

/** Null stands for the directory tab, which follows the libraries. */
type VideoTab = VideoLibrary | null;

function getTabKey(tab: VideoTab): string {
  return tab ? `${tab.type}-${tab.id}` : "directory";
}

function TabChips({ tabs, activeTab }: { tabs: VideoTab[]; activeTab: VideoTab }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {tabs.map((tab) => (
        <FilterChip
          key={getTabKey(tab)}
          label={
            tab ? (tab.title ?? t(`videos.library.types.${tab.type}`)) : t("videos.directory.tab")
          }
          isSelected={tab === activeTab}
          onPress={() => updateVideoSettings(session, { tabKey: getTabKey(tab) })}
        />
      ))}
    </View>
  );
}

function VideoBrowser(): ReactNode {
  const session = useNasSession();
  const hasPackage = useSignedInServer().packages.video;
  const isOffline = useIsOffline();
  const { tabKey } = useVideoSettings(session);
  const {
    data: libraries,
    error,
    refetch,
  } = useQuery({
    queryKey: [session.serverId, session.account, "videos", "libraries"],
    queryFn: ({ signal }) => listLibraries(session.client, signal),
    enabled: hasPackage,
  });

  if (hasPackage && !libraries && (!error || isOffline)) {
    return (
      <View className="flex-1 overflow-hidden">
        <ContinueWatching />
        <QueryFallback error={error} onRetry={refetch}>
          <PosterShapes />
        </QueryFallback>
      </View>
    );
  }

  const tabs = hasPackage && libraries ? [...libraries, null] : [null];
  const activeTab = tabs[Math.max(0, tabs.map(getTabKey).indexOf(tabKey ?? ""))] ?? null;
  // An account without the Video Station privilege simply has no libraries.
  const isErrorShown = hasPackage && !hasDsmErrorCode(error, "permission_denied");
  const header = (
    <>
      {isErrorShown && <ErrorStrip error={error} onRetry={refetch} isBanner />}
      <ContinueWatching />
      {tabs.length > 1 && <TabChips tabs={tabs} activeTab={activeTab} />}
    </>
  );
  if (!activeTab) return <DirectoryVideoList header={header} />;
  return <LibraryList key={getTabKey(activeTab)} library={activeTab} header={header} />;
}

export function VideosSection(): ReactNode {
  const session = useNasSession();
  return (
    <View className="flex-1">
      <VideoBrowser />
      <CastBar onOpen={(path) => openPlayer(session, path)} />
    </View>
  );
}
