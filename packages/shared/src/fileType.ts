import { getFileExtension } from "./fileName.ts";
import { FILE_TYPES, type FileType } from "./model.ts";

/** Lower-case extensions. `other` is every extension that no other type lists. */
export const EXTENSIONS_BY_FILE_TYPE: Record<FileType, readonly string[]> = {
  image: "jpg jpeg png gif webp bmp heic heif avif tif tiff dng cr2 cr3 nef arw raf orf rw2".split(
    " ",
  ),
  video: "mp4 m4v mov mkv avi wmv flv webm ts mts m2ts mpg mpeg 3gp rm rmvb vob".split(" "),
  audio: "mp3 m4a aac flac wav ogg opus wma ape aiff dsf amr".split(" "),
  document:
    "pdf doc docx xls xlsx ppt pptx txt md rtf csv odt ods odp wps et dps pages numbers key epub mobi".split(
      " ",
    ),
  archive: "zip rar 7z tar gz tgz bz2 xz zst iso".split(" "),
  other: [],
};

const FILE_TYPE_BY_EXTENSION = new Map(
  FILE_TYPES.flatMap((type) =>
    EXTENSIONS_BY_FILE_TYPE[type].map((extension) => [extension, type] as const),
  ),
);

export function getFileType(name: string): FileType {
  return FILE_TYPE_BY_EXTENSION.get(getFileExtension(name)) ?? "other";
}
