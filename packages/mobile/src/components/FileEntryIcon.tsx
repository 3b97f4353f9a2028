import { getThumbnailTarget } from "@homebay/dsm/file-station";
import { type FileEntry, type FileType, RECYCLE_BIN_NAME } from "@homebay/shared";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import DeleteBin6Line from "react-native-remix-icon/src/icons/DeleteBin6Line";
import File3Line from "react-native-remix-icon/src/icons/File3Line";
import FileTextLine from "react-native-remix-icon/src/icons/FileTextLine";
import FileZipLine from "react-native-remix-icon/src/icons/FileZipLine";
import FilmLine from "react-native-remix-icon/src/icons/FilmLine";
import Folder3Line from "react-native-remix-icon/src/icons/Folder3Line";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import Music2Line from "react-native-remix-icon/src/icons/Music2Line";
import { useNasSession } from "../hooks/useNasSession.ts";
import { useRemoteImage } from "../hooks/useRemoteImage.ts";
import { TINT_CLASSES, type TintTone } from "../theme/colors.ts";
import { type IconComponent, ThemedIcon } from "./ui/ThemedIcon.tsx";

interface IconStyle {
  icon: IconComponent;
  tone: TintTone;
}

const FILE_STYLES: Record<FileType, IconStyle> = {
  image: { icon: ImageLine, tone: "content-secondary" },
  video: { icon: FilmLine, tone: "info" },
  audio: { icon: Music2Line, tone: "content-secondary" },
  document: { icon: FileTextLine, tone: "success" },
  archive: { icon: FileZipLine, tone: "content-secondary" },
  other: { icon: File3Line, tone: "content-secondary" },
};

const SIZES = {
  row: { className: "size-10 rounded-control", iconSize: 20 },
  large: { className: "size-22 rounded-card", iconSize: 40 },
  tile: { className: "aspect-square w-full rounded-control", iconSize: 20 },
};

function getIconStyle({ isDir, name, type }: FileEntry): IconStyle {
  if (!isDir) return FILE_STYLES[type];
  if (name === RECYCLE_BIN_NAME) return { icon: DeleteBin6Line, tone: "content-secondary" };
  return { icon: Folder3Line, tone: "accent-content" };
}

function Thumbnail({ entry, onLoad }: { entry: FileEntry; onLoad: () => void }): ReactNode {
  const { client, route } = useNasSession();
  const target = getThumbnailTarget(client, entry.path, "small");
  const revision = `${entry.mtime}:${entry.sizeBytes}`;
  const { imageProps, attemptIndex } = useRemoteImage(route, target, revision);
  if (!imageProps) return null;

  return (
    <Image
      key={attemptIndex}
      {...imageProps}
      contentFit="cover"
      autoplay={false}
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
    />
  );
}

interface FileEntryIconProps {
  entry: FileEntry;
  size?: keyof typeof SIZES;
}

/** The icon of the entry's type, replaced by a thumbnail where the NAS has one. */
export function FileEntryIcon({ entry, size = "row" }: FileEntryIconProps): ReactNode {
  // A list reuses this component for other entries, so the state names its path.
  const [loadedPath, setLoadedPath] = useState<string | null>(null);
  const { icon, tone } = getIconStyle(entry);
  const { className, iconSize } = SIZES[size];

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${className} ${TINT_CLASSES[tone]}`}
    >
      {loadedPath !== entry.path && <ThemedIcon icon={icon} color={tone} size={iconSize} />}
      {(entry.type === "image" || entry.type === "video") && (
        <Thumbnail entry={entry} onLoad={() => setLoadedPath(entry.path)} />
      )}
    </View>
  );
}
