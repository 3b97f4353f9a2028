import { createPhotoItems, type PhotoItemOptions } from "../photoItem.ts";
import type { Volume } from "../volume/volume.ts";
import { type AuthenticatedApi, ENTRY_CGI, type MethodHandlers } from "../webapi/api.ts";
import { MomentsLibrary } from "./library.ts";

/** Both libraries are empty by default, or hold the sample photos with `withSamples`. */
export interface MomentsOptions {
  /** Every account gets the same personal library. */
  personalItems?: PhotoItemOptions[];
  sharedItems?: PhotoItemOptions[];
}

function createLibraryApis(namePrefix: string, library: MomentsLibrary): AuthenticatedApi[] {
  const defineApi = (
    shortName: string,
    maxVersion: number,
    methods: MethodHandlers,
  ): AuthenticatedApi => ({
    ...ENTRY_CGI,
    name: `${namePrefix}.${shortName}`,
    versions: [1, maxVersion],
    access: "account",
    packageId: "Moments",
    methods,
  });

  return [
    defineApi("Browse.Timeline", 1, { get: () => library.getTimeline() }),
    defineApi("Browse.Item", 3, {
      list: ({ parameters }) => library.listItems(parameters),
      download: ({ parameters }) => library.downloadOriginal(parameters),
    }),
    defineApi("Thumbnail", 1, { get: ({ parameters }) => library.getThumbnail(parameters) }),
    defineApi("Streaming", 1, { streaming: ({ parameters }) => library.streamVideo(parameters) }),
  ];
}

export function createMomentsApis(
  volume: Volume,
  { personalItems, sharedItems }: MomentsOptions = {},
): AuthenticatedApi[] {
  const personalLibrary = new MomentsLibrary(createPhotoItems(volume, personalItems));
  const sharedLibrary = new MomentsLibrary(createPhotoItems(volume, sharedItems));
  return [
    ...createLibraryApis("SYNO.Photo", personalLibrary),
    ...createLibraryApis("SYNO.PhotoTeam", sharedLibrary),
  ];
}
