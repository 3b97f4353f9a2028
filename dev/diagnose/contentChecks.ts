import type { DsmClient } from "@homebay/dsm";
import { getFileDetails, listDirectoryPage, listShares } from "@homebay/dsm/file-station";
import { createMomentsLibrary, hasMomentsLibrary } from "@homebay/dsm/photos";
import {
  findVideoFile,
  getVideoCapabilities,
  listAudioTracks,
  listEpisodes,
  listLibraries,
  listLibraryPage,
  type VideoLibrary,
} from "@homebay/dsm/video-station";
import type { CallLog } from "./callLog.ts";

const SAMPLE_SIZE = 20;

/** Search and DirSize are left out: they start tasks that walk the disks. */
export async function checkFileStation(client: DsmClient, log: CallLog): Promise<void> {
  const [share] = (await log.runCall("listShares", () => listShares(client))) ?? [];
  if (!share) return;
  await log.runCall("listDirectoryPage", () =>
    listDirectoryPage(client, { path: share.path }, null),
  );
  await log.runCall("getFileDetails", () => getFileDetails(client, share.path));
}

async function checkVideoLibrary(
  client: DsmClient,
  log: CallLog,
  library: VideoLibrary,
): Promise<void> {
  const page = await log.runCall(`listLibraryPage ${library.type}`, () =>
    listLibraryPage(client, { library, sortKey: "title", offset: 0, limit: SAMPLE_SIZE }),
  );
  const item = page?.items[0];
  if (!item) return;

  if (library.type === "show") {
    await log.runCall("listEpisodes", () =>
      listEpisodes(client, { libraryId: library.id, showId: item.id }),
    );
    return;
  }
  const [file] = item.files;
  if (!file) return;
  const { id, path } = file;
  await log.runCall("listAudioTracks", () => listAudioTracks(client, id));
  if (path) await log.runCall("findVideoFile", () => findVideoFile(client, path));
}

export async function checkVideoStation(client: DsmClient, log: CallLog): Promise<void> {
  await log.runCall("getVideoCapabilities", () => getVideoCapabilities(client));
  for (const library of (await log.runCall("listLibraries", () => listLibraries(client))) ?? []) {
    await checkVideoLibrary(client, log, library);
  }
}

export async function checkMoments(client: DsmClient, log: CallLog): Promise<void> {
  for (const libraryId of ["personal", "shared"] as const) {
    if (!hasMomentsLibrary(client, libraryId)) continue;
    const library = createMomentsLibrary(client, libraryId);
    await log.runCall(`listDays ${libraryId}`, () => library.listDays());
    await log.runCall(`listPhotos ${libraryId}`, () =>
      library.listPhotos({ newestDay: null, offset: 0 }, SAMPLE_SIZE),
    );
  }
}
