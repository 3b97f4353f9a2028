import { getFileExtension, getParentPath, splitFileName } from "@homebay/shared";
import { groupBy } from "es-toolkit";
import { type IndexedFile, listFilesInDirectory } from "../repositories/files.ts";
import type { RequestContext } from "./context.ts";

const SUBTITLE_EXTENSIONS = ["srt", "ass", "ssa", "vtt", "smi", "sup", "sub", "idx"];
const METADATA_EXTENSIONS = ["xmp", "aae", "nfo", "vsmeta"];
const LIVE_PHOTO_STILL_EXTENSIONS = ["heic", "jpg", "jpeg"];
const LIVE_PHOTO_VIDEO_EXTENSION = "mov";

type SidecarFinder = (file: IndexedFile) => IndexedFile[];

function getStem(name: string): string {
  return splitFileName(name).stem;
}

function isMedia({ type }: IndexedFile): boolean {
  return type === "image" || type === "video";
}

function isLivePhotoPair(still: IndexedFile, video: IndexedFile): boolean {
  return (
    LIVE_PHOTO_STILL_EXTENSIONS.includes(getFileExtension(still.name)) &&
    getFileExtension(video.name) === LIVE_PHOTO_VIDEO_EXTENSION
  );
}

function belongsTo(file: IndexedFile, candidate: IndexedFile): boolean {
  const extension = getFileExtension(candidate.name);
  return (
    METADATA_EXTENSIONS.includes(extension) ||
    (file.type === "video" && SUBTITLE_EXTENSIONS.includes(extension)) ||
    isLivePhotoPair(file, candidate) ||
    isLivePhotoPair(candidate, file)
  );
}

/**
 * Returns a lookup of the files in one directory that must stay with an image or a video: its
 * subtitles, its metadata files and the other half of a Live Photo. Their names all start with the
 * file's stem.
 */
function createSidecarFinder(directoryFiles: IndexedFile[]): SidecarFinder {
  const ownerKeys = new Set(
    directoryFiles.filter(isMedia).flatMap(({ name }) => [name, getStem(name)]),
  );
  const filesByOwnerKey = new Map<string, IndexedFile[]>();
  for (const file of directoryFiles) {
    // The owner of a.srt or a.jpg.xmp is its stem; a.zh.srt and a.zh.forced.srt have labels too.
    const stem = getStem(file.name);
    const key = [stem, getStem(stem), getStem(getStem(stem))].find((name) => ownerKeys.has(name));
    if (key === undefined) continue;
    const files = filesByOwnerKey.get(key) ?? [];
    files.push(file);
    filesByOwnerKey.set(key, files);
  }

  const findDirectSidecars: SidecarFinder = (file) =>
    [getStem(file.name), file.name]
      .flatMap((key) => filesByOwnerKey.get(key) ?? [])
      .filter((candidate) => isMedia(file) && belongsTo(file, candidate));

  // The other half of a Live Photo brings its own sidecars.
  return (file) => {
    const sidecars = findDirectSidecars(file);
    return [...new Set([...sidecars, ...sidecars.flatMap(findDirectSidecars)])].filter(
      (sidecar) => sidecar.path !== file.path,
    );
  };
}

/** Returns the visible sidecars by the path of their file. */
export async function findSidecars(
  { index, visibility }: RequestContext,
  files: IndexedFile[],
): Promise<Map<string, IndexedFile[]>> {
  const candidates: [string, IndexedFile[]][] = [];
  const filesByDirectory = groupBy(files, (file) => getParentPath(file.path));
  for (const [directoryPath, directoryFiles] of Object.entries(filesByDirectory)) {
    const findCandidates = createSidecarFinder(await listFilesInDirectory(index, directoryPath));
    for (const file of directoryFiles) candidates.push([file.path, findCandidates(file)]);
  }

  const visibleFiles = await visibility.filterFiles(candidates.flatMap(([, sidecars]) => sidecars));
  const visibleFilesByPath = new Map(visibleFiles.map((file) => [file.path, file]));
  return new Map(
    candidates.map(([path, sidecars]) => [
      path,
      sidecars.flatMap((sidecar) => visibleFilesByPath.get(sidecar.path) ?? []),
    ]),
  );
}
