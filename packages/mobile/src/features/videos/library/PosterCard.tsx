import type { LibraryItem } from "@homebay/dsm/video-station";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useLatestPosition } from "../positionStore.ts";
import { ResumeTag } from "../ResumeTag.tsx";
import { formatItemDuration, getItemPaths } from "./libraryItem.ts";
import { VideoArtwork } from "./VideoArtwork.tsx";

export const POSTER_COLUMN_COUNT = 3;

export function PosterCard({
  item,
  onPress,
}: {
  item: LibraryItem;
  onPress: () => void;
}): ReactNode {
  const paths = getItemPaths(item);
  const position = useLatestPosition(paths);

  return (
    <TouchTarget className="gap-1 px-1.5 pb-4" onPress={onPress}>
      <VideoArtwork poster={item.poster} className="mb-1 aspect-2/3" />
      <AppText variant="label" numberOfLines={2}>
        {item.title}
      </AppText>
      <View className="flex-row">
        {position?.positionSec || position?.isWatched ? (
          <ResumeTag paths={paths} />
        ) : (
          <AppText variant="data" tone="content-secondary">
            {item.year ?? formatItemDuration(item)}
          </AppText>
        )}
      </View>
    </TouchTarget>
  );
}

export function PosterShapes(): ReactNode {
  return (
    <View className="flex-row flex-wrap px-2.5 pt-3">
      {range(2 * POSTER_COLUMN_COUNT).map((index) => (
        <View key={index} className="w-1/3 gap-3 px-1.5 pb-6">
          <View className="aspect-2/3 rounded-control bg-inset" />
          <View className="h-3.5 w-4/5 rounded-tag bg-inset" />
        </View>
      ))}
    </View>
  );
}
