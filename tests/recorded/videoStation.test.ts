import {
  closeStream,
  findVideoFile,
  getStreamQualities,
  getVideoCapabilities,
  listAudioTracks,
  listEpisodes,
  listLibraries,
  listLibraryPage,
  openStream,
} from "@homebay/dsm/video-station";
import { createRecordedClient } from "./recordedClient.ts";

// No File Station response has been recorded, and the lookup needs only the real path from it.
jest.mock("@homebay/dsm/file-station", () => ({
  getFileDetails: async (_client, path) => ({ realPath: `/volume1${path}` }),
}));

const EPISODE_PATH = "/video/TV_Show/Example.Show/Season 1/Example.Show_S01E01.mkv";
const OPEN_CALL = "SYNO.VideoStation2.Streaming open";
const RECORDING_NAMES = {
  "SYNO.API.Info query": "api-info.query.video-only",
  "SYNO.VideoStation.Info getinfo": "video-info.getinfo",
  "SYNO.VideoStation.Library list": "video-library.list",
  "SYNO.VideoStation.Movie list": "video-movie.list",
  "SYNO.VideoStation.TVShow list": "video-tvshow.list",
  "SYNO.VideoStation.TVShowEpisode list": "video-episode.list",
  "SYNO.VideoStation.AudioTrack list": "video-audiotrack.list",
  "SYNO.VideoStation.Streaming close": "video-streaming.close",
  "SYNO.VideoStation.Folder list": "video-folder.list.files",
  [OPEN_CALL]: "video2-streaming.open.raw",
};

function createClient(replacedNames = {}) {
  const entries = Object.entries({ ...RECORDING_NAMES, ...replacedNames });
  return createRecordedClient(
    Object.fromEntries(entries.map(([call, name]) => [call, `recorded-media/${name}.json`])),
  );
}

async function getEpisodeSource(client) {
  return {
    file: await findVideoFile(client, EPISODE_PATH),
    capabilities: await getVideoCapabilities(client),
  };
}

test("the libraries have distinct keys although the built-in ones share an id", async () => {
  expect(await listLibraries(await createClient())).toEqual([
    { id: 0, type: "movie", title: null },
    { id: 0, type: "show", title: null },
    { id: 0, type: "homeVideo", title: null },
    { id: 1, type: "movie", title: "Custom Movies" },
    { id: 3, type: "show", title: "Custom Shows" },
  ]);
});

test.each([
  ["movie", 84, { title: "Example Movie", year: 1971, poster: { itemId: 974 } }],
  ["show", 8, { title: "Example Show", year: 2004, poster: { itemId: 109 } }],
])("a %s listing parses", async (type, totalCount, expectedItem) => {
  const query = { library: { id: 0, type }, sortKey: "added", offset: 0 };

  expect(await listLibraryPage(await createClient(), query)).toMatchObject({
    totalCount,
    items: [expectedItem],
  });
});

test("an episode has its path and duration", async () => {
  const [episode] = await listEpisodes(await createClient(), { libraryId: 0, showId: 2 });

  expect(episode).toMatchObject({
    seasonNumber: 1,
    episodeNumber: 1,
    files: [{ path: EPISODE_PATH, durationSec: 4_265 }],
  });
});

test("a path resolves to the file id, and its poster to the item id", async () => {
  expect(await findVideoFile(await createClient(), EPISODE_PATH)).toMatchObject({
    id: 22,
    videoCodec: "h264",
    poster: { itemId: 12 },
  });
});

test.each([
  ["root", "/video/Movie/Example.Movie"],
  ["directories", "/video/TV_Show/Example.Show/Season 1"],
])("a directory in the %s listing is not taken for a file", async (listingName, path) => {
  const client = await createClient({
    "SYNO.VideoStation.Folder list": `video-folder.list.${listingName}`,
    // No home video listing has been recorded. This one has no `video` array, so it reads as empty.
    "SYNO.VideoStation2.HomeVideo list": "video-movie.list",
  });

  expect(await findVideoFile(client, path)).toBeNull();
});

test("the recorded NAS offers both qualities", async () => {
  expect(getStreamQualities(await getEpisodeSource(await createClient()))).toEqual([
    "1080p",
    "720p",
  ]);
});

test("audio track ids become numbers", async () => {
  expect(await listAudioTracks(await createClient(), 22)).toEqual([
    { id: 1, codec: "ac3", isDefault: true },
    { id: 2, codec: "dts", isDefault: false },
  ]);
});

test("an opened stream can be closed", async () => {
  const client = await createClient();

  const stream = await openStream(client, await getEpisodeSource(client), "1080p");

  expect(stream.id).toMatch(/^[\da-f]{32}_/);
  await expect(closeStream(client, stream)).resolves.toBeUndefined();
});

test("error 1204 is a codec refusal", async () => {
  const client = await createClient({ [OPEN_CALL]: "video2-streaming.open.error-1204" });

  await expect(openStream(client, await getEpisodeSource(client), "1080p")).rejects.toMatchObject({
    refusal: { reason: "video_codec" },
  });
});
