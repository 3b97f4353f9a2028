import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { ResumeTag } from "../ResumeTag.tsx";
import { type Artwork, VideoArtwork } from "./VideoArtwork.tsx";

const PLACEHOLDER_ROW_COUNT = 5;

interface VideoRowProps extends Omit<Artwork, "path"> {
  title: string;
  detail: string;
  paths: string[];
  onPress: () => void;
}

export function VideoRow({ title, detail, paths, onPress, ...artwork }: VideoRowProps): ReactNode {
  return (
    <TouchTarget feedback="highlight" onPress={onPress}>
      <View className="mx-4 flex-row items-center gap-3 border-b border-divider py-2">
        <VideoArtwork {...artwork} path={paths[0]} className="h-[63px] w-28" />
        <View className="flex-1 gap-1">
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <View className="flex-row items-center gap-2">
            <ResumeTag paths={paths} />
            <AppText variant="data" tone="content-secondary" numberOfLines={1} className="shrink">
              {detail}
            </AppText>
          </View>
        </View>
      </View>
    </TouchTarget>
  );
}

export function VideoRowShapes(): ReactNode {
  return range(PLACEHOLDER_ROW_COUNT).map((index) => (
    <View key={index} className="flex-row items-center gap-3 px-4 py-2">
      <View className="h-[63px] w-28 rounded-control bg-inset" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-3/5 rounded-tag bg-inset" />
        <View className="h-3 w-2/5 rounded-tag bg-inset" />
      </View>
    </View>
  ));
}
