import { uniqBy } from "es-toolkit";
import {
  createErrorPage,
  createSuccess,
  type Envelope,
  type SimulatorResponse,
} from "../http/response.ts";
import { sortByKey } from "../volume/directories.ts";
import { isSameOrDescendant, type NasFile } from "../volume/nasFile.ts";
import { VOLUME_PATH } from "../volume/volume.ts";
import { getPage, type ParameterReader } from "../webapi/parameters.ts";
import { describeFileEntry, describeItem, describeShow } from "./items.ts";
import { LIBRARY_TYPES, type LibraryType, type Video, type VideoLibrary } from "./library.ts";

const BUILT_IN_LIBRARY_ID = 0;
const LIBRARY_TITLES: Record<LibraryType, string> = {
  movie: "Movie",
  tvshow: "TVShow",
  home_video: "HomeVideo",
  tv_record: "TVRecording",
};

export function listLibraries(): Envelope {
  const libraries = LIBRARY_TYPES.map((type) => ({
    id: BUILT_IN_LIBRARY_ID,
    is_public: true,
    title: LIBRARY_TITLES[type],
    type,
    visible: true,
  }));
  return createSuccess({ libraries, offset: 0, total: libraries.length });
}

/** Applies `library_id`, `sort_by` and `sort_direction`. */
function selectVideos(
  library: VideoLibrary,
  type: LibraryType,
  parameters: ParameterReader,
): Video[] {
  const sortKey = parameters.getEnum("sort_by", ["title", "added", "watched"], "title");
  const direction = parameters.getEnum("sort_direction", ["asc", "desc"], "asc");
  if (parameters.getNumber("library_id") !== BUILT_IN_LIBRARY_ID) return [];
  const videos = sortByKey(library.listVideos(type), (video) =>
    sortKey === "title" ? video.title : video.itemId,
  );
  return direction === "asc" ? videos : videos.reverse();
}

/** Lists movies, shows or home videos under `resultKey`, which differs between API families. */
export function listItems(
  library: VideoLibrary,
  type: LibraryType,
  resultKey: string,
  parameters: ParameterReader,
): Envelope {
  const additionalKeys = parameters.getJsonStringList("additional");
  const videos = selectVideos(library, type, parameters);
  const isShowList = type === "tvshow";
  const { items, offset, total } = getPage(
    isShowList ? uniqBy(videos, (video) => video.showId) : videos,
    parameters,
  );
  const describeEntry = isShowList ? describeShow : describeItem;
  return createSuccess({
    [resultKey]: items.map((video) => describeEntry(video, additionalKeys)),
    offset,
    total,
  });
}

/** Unlike the other listings, it has no `offset`. */
export function listEpisodes(library: VideoLibrary, parameters: ParameterReader): Envelope {
  const additionalKeys = parameters.getJsonStringList("additional");
  const showId = parameters.getNumber("tvshow_id");
  const videos = selectVideos(library, "tvshow", parameters).filter(
    (video) => video.showId === showId,
  );
  const { items, total } = getPage(videos, parameters);
  return createSuccess({
    episodes: items.map((video) => describeItem(video, additionalKeys)),
    total,
  });
}

/** The child of the directory at `realPath` that is or contains `file`. */
function getChildOnPath(realPath: string, file: NasFile): NasFile {
  return file.isShareRoot || file.parent.realPath === realPath
    ? file
    : getChildOnPath(realPath, file.parent);
}

/** `id` is a real path, volume included. A directory outside the library is empty. */
export function listLibraryDirectory(library: VideoLibrary, parameters: ParameterReader): Envelope {
  const additionalKeys = parameters.getJsonStringList("additional");
  const realPath = parameters.getString("id", "") || VOLUME_PATH;
  if (!realPath.startsWith("/")) throw parameters.createError("id");
  const videos = selectVideos(
    library,
    parameters.getEnum("type", LIBRARY_TYPES),
    parameters,
  ).filter(({ file }) => isSameOrDescendant(file.parent.realPath, realPath));
  const children = uniqBy(
    videos.map((video) => ({ video, child: getChildOnPath(realPath, video.file) })),
    ({ child }) => child.realPath,
  );

  const { items, offset, total } = getPage(children, parameters);
  const objects = items.map(({ video, child }) => {
    if (child === video.file) return describeFileEntry(video, additionalKeys);
    return {
      file_count: videos.filter(({ file }) => isSameOrDescendant(file.realPath, child.realPath))
        .length,
      id: child.realPath,
      path: child.realPath,
      preview_video: [describeItem(video, additionalKeys)],
      sharepath: child.nasPath,
      title: child.name,
      type: "folder",
    };
  });
  return createSuccess({ objects, offset, total });
}

/** `id` is an item id, not a file id. */
export function getPoster(library: VideoLibrary, parameters: ParameterReader): SimulatorResponse {
  const id = parameters.getNumber("id");
  const type = parameters.getEnum("type", [...LIBRARY_TYPES, "tvshow_episode"]);
  const posterPath = library
    .listVideos(type === "tvshow_episode" ? "tvshow" : type)
    .find((video) => id === (type === "tvshow" ? video.showId : video.itemId))?.posterPath;
  if (!posterPath) return createErrorPage(404);
  return { filePath: posterPath, headers: { "Cache-Control": "max-age=172800" } };
}
