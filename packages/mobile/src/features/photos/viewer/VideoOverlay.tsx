import type { Photo, VideoTarget } from "@homebay/dsm/photos";
import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CloseLine from "react-native-remix-icon/src/icons/CloseLine";
import FilmLine from "react-native-remix-icon/src/icons/FilmLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type RouteHandle, useRouteBaseUrl } from "../../../api/proxyRoutes.ts";
import { AppText } from "../../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { IconAction } from "../../../components/ui/IconAction.tsx";
import { Spinner } from "../../../components/ui/Spinner.tsx";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton.ts";
import { useIsOffline } from "../../../hooks/useIsOffline.ts";
import { getVideoResource } from "../../../lib/videoResource.ts";
import type { PhotoOrigin } from "../photoSource.ts";

/** AVPlayer reports no error for a stream that stalls. */
const LOADING_TIMEOUT_MS = 30_000;
const VIDEO_STYLE = { position: "absolute", width: "100%", height: "100%" } as const;

function SystemPlayer({ uri, onError }: { uri: string; onError: () => void }): ReactNode {
  const player = useVideoPlayer(null, (newPlayer) => {
    // An AirPlay receiver cannot reach the phone's loopback address.
    newPlayer.allowsExternalPlayback = false;
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    player
      .replaceAsync({ uri })
      .then(() => player.play())
      .catch(() => reportError());
  }, [player, uri]);

  useEffect(() => {
    if (status === "error") reportError();
    if (status !== "loading") return;
    const timer = setTimeout(reportError, LOADING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <>
      <VideoView player={player} style={VIDEO_STYLE} nativeControls />
      {status === "loading" && <Spinner size="large" color="content" />}
    </>
  );
}

interface TargetPlayerProps extends VideoTarget {
  origin: PhotoOrigin;
  onError: () => void;
}

/** Plays from a route of its own, which gives the video a file extension and a media type. */
function TargetPlayer({ target, fileName, origin, onError }: TargetPlayerProps): ReactNode {
  const [route, setRoute] = useState<RouteHandle>();
  const baseUrl = useRouteBaseUrl(route);
  const { name, mimeType } = getVideoResource(fileName);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const resources = { [name]: { target, headers: { "Content-Type": mimeType } } };
    const opening = origin.openRoute({ resources }).catch(() => undefined);
    void opening.then((openedRoute) => (openedRoute ? setRoute(openedRoute) : reportError()));
    return () => void opening.then((openedRoute) => openedRoute?.close());
  }, [mimeType, name, origin, target]);

  return baseUrl === undefined ? null : (
    <SystemPlayer uri={`${baseUrl}/${name}`} onError={onError} />
  );
}

interface VideoOverlayProps {
  video: Photo;
  origin: PhotoOrigin;
  onClose: () => void;
}

/** Covers the pager, whose swipe would otherwise take the drag of the player's seek bar. */
export function VideoOverlay({ video, origin, onClose }: VideoOverlayProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [targetIndex, setTargetIndex] = useState(0);
  const videoTarget = video.targets.videos[targetIndex];
  useAndroidBackButton(onClose);

  return (
    <View
      className="absolute inset-0 bg-black"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="min-h-14 flex-row items-center gap-1 pr-4 pl-1">
        <IconAction icon={CloseLine} label={t("photos.viewer.stop")} onPress={onClose} />
        <AppText role="heading" variant="heading" numberOfLines={1} className="flex-1">
          {video.name}
        </AppText>
      </View>
      <View className="flex-1 items-center justify-center">
        {videoTarget ? (
          <TargetPlayer
            key={targetIndex}
            {...videoTarget}
            origin={origin}
            onError={() => setTargetIndex(targetIndex + 1)}
          />
        ) : (
          <EmptyPlaceholder
            icon={FilmLine}
            title={t("photos.viewer.videoFailed")}
            description={t(
              isOffline
                ? "errors.connection.connection_lost"
                : "photos.viewer.videoFailedDescription",
            )}
            action={{ label: t("common.retry"), onPress: () => setTargetIndex(0) }}
          />
        )}
      </View>
    </View>
  );
}
