import type { DsmClient, LoginInput } from "@homebay/dsm";
import {
  createMomentsLibrary,
  createPhotoStationLibrary,
  encodePhotoStationToken,
  hasMomentsLibrary,
  isPhotoStationInstalled,
  logInToPhotoStation,
  logOutOfPhotoStation,
  type PhotoLibrary,
} from "@homebay/dsm/photos";
import type { NasProxy } from "@homebay/mobile/modules/nas-proxy/src/types.ts";
import { createRouteConfig, type TrustedOrigin } from "@homebay/mobile/src/api/routeConfig.ts";
import type { AxiosInstance } from "axios";
import { createRouteHttp } from "../nasClient.ts";
import type { CallLog } from "./callLog.ts";
import { assertContentResponse } from "./contentRequest.ts";

const SAMPLE_SIZE = 20;

export interface PhotoStationAccess {
  proxy: NasProxy;
  origin: TrustedOrigin;
  input: LoginInput;
}

async function checkPhotos(
  http: AxiosInstance,
  log: CallLog,
  library: PhotoLibrary,
): Promise<void> {
  const page = await log.runCall(`listPhotos ${library.id}`, () =>
    library.listPhotos({ newestDay: null, offset: 0 }, SAMPLE_SIZE),
  );
  const target = page?.photos.find(({ targets }) => targets.thumbnail)?.targets.thumbnail;
  if (!target) return;
  await log.runCall(`thumbnail ${library.id}`, () => assertContentResponse(http, target));
}

export async function checkMoments(client: DsmClient, log: CallLog): Promise<void> {
  for (const libraryId of ["personal", "shared"] as const) {
    if (!hasMomentsLibrary(client, libraryId)) continue;
    const library = createMomentsLibrary(client, libraryId);
    await log.runCall(`listDays ${libraryId}`, () => library.listDays());
    await checkPhotos(client.http, log, library);
  }
}

/** Sends the password only after `origin` has answered as Photo Station. */
export async function checkPhotoStation(
  { proxy, origin, input }: PhotoStationAccess,
  log: CallLog,
): Promise<void> {
  const config = createRouteConfig(origin);
  const anonymousHttp = createRouteHttp(proxy, config);
  const login = await log.runCall("logInToPhotoStation", async () => {
    const isInstalled = await isPhotoStationInstalled(anonymousHttp);
    if (!isInstalled) throw new Error(`Photo Station does not answer on port ${origin.port}`);
    return logInToPhotoStation(anonymousHttp, input);
  });
  if (!login) return;

  const { cookie, query } = encodePhotoStationToken(login.token);
  const headers = { ...config.headers, Cookie: cookie };
  const http = createRouteHttp(proxy, { ...config, headers, query });
  await checkPhotos(http, log, createPhotoStationLibrary(http, login.account));
  await log.runCall("logOutOfPhotoStation", () => logOutOfPhotoStation(http));
}
