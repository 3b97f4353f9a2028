import { DsmClient } from "@homebay/dsm";
import {
  createMomentsLibrary,
  createPhotoStationLibrary,
  logInToPhotoStation,
} from "@homebay/dsm/photos";
import { createRecordedHttp } from "./recordedClient.ts";

const FIRST_CURSOR = { newestDay: null, offset: 0 };
const LOGIN_INPUT = { account: "example", password: "password" };
const LOGIN_RECORDING = "recorded-media/photostation-auth.login.json";

/** No recorded catalog comes from a NAS with Moments. */
function listMomentsPhotos() {
  const api = { path: "entry.cgi", minVersion: 1, maxVersion: 3, requestFormat: "JSON" };
  const client = new DsmClient({
    http: createRecordedHttp({
      "SYNO.Photo.Browse.Item list": "recorded-media/moments-item.list.json",
    }),
    getApiCatalog: () => ({ "SYNO.Photo.Browse.Item": api, "SYNO.Photo.Thumbnail": api }),
  });
  return createMomentsLibrary(client, "personal").listPhotos(FIRST_CURSOR, 60);
}

function createPhotoStationHttp(listRecording: string) {
  return createRecordedHttp({
    "SYNO.PhotoStation.Auth checkauth": LOGIN_RECORDING,
    "SYNO.PhotoStation.Photo list": `recorded-media/${listRecording}`,
  });
}

describe("Moments", () => {
  test("an item has its name, size and capture time", async () => {
    const { photos } = await listMomentsPhotos();

    expect(photos).toMatchObject([
      { name: "IMG_2123.HEIC", sizeBytes: 1907437, day: "2021-01-10", time: "21:19" },
      { name: "IMG_7882.JPG", day: "2021-01-09", resolution: { width: 4000, height: 6000 } },
      { name: "IMG_7876.JPG", day: "2021-01-09", isVideo: false },
    ]);
  });

  test("an item whose `preview` status is broken still has both thumbnails", async () => {
    const { targets } = (await listMomentsPhotos()).photos[0];

    const query = 'id=9431&cache_key="9431_1610339138"&type="unit"';
    expect(decodeURIComponent(targets.thumbnail)).toContain(`${query}&size="sm"`);
    expect(decodeURIComponent(targets.preview)).toContain(`${query}&size="xl"`);
  });
});

describe("Photo Station", () => {
  test("a login returns the token and the account", async () => {
    const http = createRecordedHttp({ "SYNO.PhotoStation.Auth login": LOGIN_RECORDING });

    const login = await logInToPhotoStation(http, LOGIN_INPUT);

    expect(login).toEqual({ token: "example00000000000000000si", account: "example" });
  });

  test("error 407 means wrong credentials, not a blocked address as in DSM", async () => {
    const http = createRecordedHttp({
      "SYNO.PhotoStation.Auth login": "recorded-media/photostation-auth.login.error-407.json",
    });

    await expect(logInToPhotoStation(http, LOGIN_INPUT)).rejects.toMatchObject({
      code: "invalid_credentials",
    });
  });

  test("a page has its photos, the total and the next offset", async () => {
    const http = createPhotoStationHttp("photostation-photo.list.json");

    const page = await createPhotoStationLibrary(http, "example").listPhotos(FIRST_CURSOR, 4);

    expect(page).toMatchObject({ totalCount: 20216, nextCursor: { offset: 4 } });
    expect(page.photos[0]).toMatchObject({
      name: "IMG-20190210-21053208.jpg",
      day: "2019-02-10",
      time: "21:05",
      targets: { thumbnail: expect.stringMatching(/size=small$/) },
    });
  });

  test("a thumbnail target has the modification time from `thumb_size`", async () => {
    // Only the `getinfo` recording has `additional`. Its items have the shape of listed ones.
    const http = createPhotoStationHttp("photostation-photo.getinfo.json");
    http.interceptors.response.use((response) => {
      const { data } = JSON.parse(response.data);
      const listing = JSON.stringify({ success: true, data: { items: data, total: data.length } });
      return Array.isArray(data) ? { ...response, data: listing } : response;
    });

    const page = await createPhotoStationLibrary(http, "example").listPhotos(FIRST_CURSOR, 4);

    expect(page.photos[0].targets.preview).toMatch(/size=large&mtime=\d+$/);
  });
});
