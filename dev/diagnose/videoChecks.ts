import type { DsmClient } from "@homebay/dsm";
import {
  findVideoFile,
  getPosterTarget,
  getVideoCapabilities,
  listAudioTracks,
  listEpisodes,
  listLibraries,
  listLibraryPage,
  type VideoLibrary,
} from "@homebay/dsm/video-station";
import type { CallLog } from "./callLog.ts";
import { assertContentResponse } from "./contentRequest.ts";

const SAMPLE_SIZE = 20;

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

  const { poster } = item;
  if (poster) {
    await log.runCall(`getPosterTarget ${library.type}`, () =>
      assertContentResponse(client.http, getPosterTarget(client, poster)),
    );
  }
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
