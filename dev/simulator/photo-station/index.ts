import type { SimulatorRequest } from "../http/request.ts";
import type { WebApplication } from "../http/requestPipeline.ts";
import { createErrorPage } from "../http/response.ts";
import { createPhotoItems, type PhotoItemOptions } from "../photoItem.ts";
import type { Volume } from "../volume/volume.ts";
import type { AnonymousApi } from "../webapi/api.ts";
import { createDiscoveryApi } from "../webapi/discovery.ts";
import { findApi, getMethodHandler } from "../webapi/dispatcher.ts";
import { ApiError, catchApiError, COMMON_ERROR } from "../webapi/errors.ts";
import { ParameterReader } from "../webapi/parameters.ts";
import type { PhotoStationSessions } from "./auth.ts";
import { PHOTO_STATION_ERROR } from "./errors.ts";
import { PhotoStationLibrary } from "./library.ts";

export interface PhotoStationOptions {
  /** Stands for port 443 of a real NAS. Default: 0, which selects a free port. */
  port?: number;
  /** Default: none, or the sample photos with `withSamples`. */
  items?: PhotoItemOptions[];
}

function defineApi(
  shortName: string,
  invalidParameterCode: number,
  methods: AnonymousApi["methods"],
): AnonymousApi {
  return {
    name: `SYNO.PhotoStation.${shortName}`,
    path: `${shortName.toLowerCase()}.php`,
    versions: [1, 1],
    access: "anonymous",
    invalidParameterCode,
    methods,
  };
}

function createApis(library: PhotoStationLibrary, sessions: PhotoStationSessions): AnonymousApi[] {
  const { thumbnailDenied, downloadDenied } = PHOTO_STATION_ERROR;
  const openLibrary = (request: SimulatorRequest, deniedCode: number): PhotoStationLibrary => {
    if (!sessions.findSessionAccount(request)) throw new ApiError(deniedCode);
    return library;
  };

  const apis = [
    defineApi("Auth", COMMON_ERROR.invalidRequest, {
      login: ({ parameters }) => sessions.createSession(parameters),
      checkauth: ({ request }) => sessions.checkSession(request),
      logout: ({ request }) => sessions.deleteSession(request),
    }),
    defineApi("Photo", PHOTO_STATION_ERROR.invalidListParameter, {
      list: ({ request, parameters }) =>
        library.listItems(parameters, !sessions.findSessionAccount(request)),
    }),
    defineApi("Thumb", PHOTO_STATION_ERROR.invalidThumbnailParameter, {
      get: ({ request, parameters }) =>
        openLibrary(request, thumbnailDenied).getThumbnail(parameters),
    }),
    defineApi("Download", PHOTO_STATION_ERROR.invalidDownloadParameter, {
      getphoto: ({ request, parameters }) =>
        openLibrary(request, downloadDenied).downloadItem(parameters, "photo"),
      getvideo: ({ request, parameters }) =>
        openLibrary(request, downloadDenied).downloadItem(parameters, "video"),
    }),
  ];
  return [createDiscoveryApi("query.php", apis), ...apis];
}

/** Photo Station 6 is a PHP site on its own port. DSM's discovery does not list it. */
export function createPhotoStationApplication(
  volume: Volume,
  sessions: PhotoStationSessions,
  { items }: PhotoStationOptions = {},
): WebApplication {
  const apis = createApis(new PhotoStationLibrary(createPhotoItems(volume, items)), sessions);
  return {
    getAccountName: (request) => sessions.findSessionAccount(request)?.name,
    handleRequest: (request) =>
      catchApiError(() => {
        const api = findApi(apis, "/photo/webapi", request);
        if (!api) return createErrorPage(404);
        const parameters = new ParameterReader(request.parameters, api);
        return getMethodHandler(api, request)({ request, parameters });
      }),
  };
}
