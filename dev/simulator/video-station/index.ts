import type { SimulatorAccount } from "../accounts.ts";
import { createSuccess } from "../http/response.ts";
import type { Volume } from "../volume/volume.ts";
import { type AuthenticatedApi, ENTRY_CGI, type MethodHandlers } from "../webapi/api.ts";
import { type LibraryType, VideoLibrary, type VideoOptions } from "./library.ts";
import {
  getPoster,
  listEpisodes,
  listItems,
  listLibraries,
  listLibraryDirectory,
} from "./listings.ts";
import { listAudioTracks, type StreamingSupport, StreamStore } from "./streaming.ts";

/** `canRemux` and `canTranscode` default to true. */
export interface VideoStationOptions extends Partial<StreamingSupport> {
  /** The indexed videos. Default: none, or the sample videos with `withSamples`. */
  videos?: VideoOptions[];
}

const PACKAGE_ACCESS = {
  access: "account",
  packageId: "VideoStation",
  unboundMethods: ["stream"],
} satisfies Partial<AuthenticatedApi>;

function defineLegacyApi(
  shortName: string,
  cgiName: string,
  maxVersion: number,
  methods: MethodHandlers,
): AuthenticatedApi {
  const name = `SYNO.VideoStation.${shortName}`;
  return {
    ...PACKAGE_ACCESS,
    name,
    path: `VideoStation/${cgiName}`,
    versions: [1, maxVersion],
    methods,
  };
}

function defineApi(
  shortName: string,
  maxVersion: number,
  methods: MethodHandlers,
): AuthenticatedApi {
  const name = `SYNO.VideoStation2.${shortName}`;
  return { ...PACKAGE_ACCESS, ...ENTRY_CGI, name, versions: [1, maxVersion], methods };
}

function describePackage(
  account: SimulatorAccount,
  { canRemux, canTranscode }: StreamingSupport,
): object {
  return {
    is_manager: account.isAdmin,
    privilege: { dtv: false, offline_conversion: false, renderer: true, sharing: false },
    support_fhd_hardware_transcode: canTranscode,
    support_hardware_transcode: canTranscode,
    support_remux: canRemux,
    support_software_transcode: false,
    support_transcode: canTranscode,
    timezone: "Beijing",
    version: "1632",
    version_string: "2.4.10-1632",
  };
}

export function createVideoStationApis(
  volume: Volume,
  { videos = [], canRemux = true, canTranscode = true }: VideoStationOptions = {},
): AuthenticatedApi[] {
  const support = { canRemux, canTranscode };
  const library = new VideoLibrary(volume, videos);
  const streams = new StreamStore(library, support);
  const createListMethods = (type: LibraryType, resultKey: string): MethodHandlers => ({
    list: ({ parameters }) => listItems(library, type, resultKey, parameters),
  });

  return [
    defineLegacyApi("Info", "info.cgi", 1, {
      getinfo: ({ account }) => createSuccess(describePackage(account, support)),
    }),
    defineLegacyApi("Library", "library.cgi", 2, { list: listLibraries }),
    defineLegacyApi("Folder", "folder.cgi", 2, {
      list: ({ parameters }) => listLibraryDirectory(library, parameters),
    }),
    defineLegacyApi("Movie", "movie.cgi", 4, createListMethods("movie", "movies")),
    defineLegacyApi("TVShow", "tvshow.cgi", 3, createListMethods("tvshow", "tvshows")),
    defineLegacyApi("TVShowEpisode", "tvshow_episode.cgi", 4, {
      list: ({ parameters }) => listEpisodes(library, parameters),
    }),
    defineLegacyApi("Poster", "poster.cgi", 3, {
      getimage: ({ parameters }) => getPoster(library, parameters),
    }),
    defineLegacyApi("AudioTrack", "audiotrack.cgi", 1, {
      list: ({ parameters }) => listAudioTracks(library, parameters),
    }),
    defineLegacyApi("Streaming", "vtestreaming.cgi", 3, {
      stream: (call) => streams.readStream(call),
      close: (call) => streams.closeStream(call),
    }),
    defineApi("HomeVideo", 2, createListMethods("home_video", "video")),
    defineApi("Streaming", 2, { open: (call) => streams.openStream(call) }),
  ];
}
