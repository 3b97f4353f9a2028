import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import {
  findVideoFile,
  getPosterTarget,
  listEpisodes,
  listLibraries,
  listLibraryPage,
} from "@homebay/dsm/video-station";
import { range } from "es-toolkit";
import { startVideoStation, writeVideoFiles } from "../../support/videoLibrary.ts";

const DIRECTORY_CALL = { api: "SYNO.VideoStation.Folder" };

function listFirstPage(client, type) {
  return listLibraryPage(client, { library: { id: 0, type }, sortKey: "title", offset: 0 });
}

describe("listLibraries", () => {
  test("keeps a custom library's title and omits a hidden library", async () => {
    const { client, simulator } = await startVideoStation([]);
    const libraries = [
      { id: 0, type: "movie", title: "Movie", visible: true },
      { id: 0, type: "tv_record", title: "TVRecording", visible: false },
      { id: 3, type: "tvshow", title: "动画片", visible: true },
    ];
    simulator.overrideResponse({ api: "SYNO.VideoStation.Library" }, () =>
      createSuccess({ libraries }),
    );

    expect(await listLibraries(client)).toEqual([
      { id: 0, type: "movie", title: null },
      { id: 3, type: "show", title: "动画片" },
    ]);
  });
});

describe("listLibraryPage", () => {
  test.each([
    ["movie", "movie"],
    ["homeVideo", "home_video"],
  ])("lists a %s with its path and duration", async (type, libraryType) => {
    const { client } = await startVideoStation([
      { nasPath: "/video/a.mkv", libraryType, durationSec: 4_265 },
    ]);

    const { items } = await listFirstPage(client, type);

    expect(items).toMatchObject([
      { title: "a", files: [{ path: "/video/a.mkv", durationSec: 4_265 }] },
    ]);
  });

  test("points at the next page of a large library", async () => {
    const { client } = await startVideoStation(
      range(61).map((index) => ({ nasPath: `/video/${index}.mp4` })),
    );

    expect(await listFirstPage(client, "movie")).toMatchObject({ totalCount: 61, nextOffset: 60 });
  });

  test("reads a null list as empty", async () => {
    const { client, simulator } = await startVideoStation([]);
    simulator.overrideResponse({ api: "SYNO.VideoStation.Movie" }, () =>
      createSuccess({ movies: null, total: 0 }),
    );

    expect(await listFirstPage(client, "movie")).toEqual({
      items: [],
      totalCount: 0,
      nextOffset: null,
    });
  });

  test("offers a poster only for the item that has one", async () => {
    const { client } = await startVideoStation([
      { nasPath: "/video/a.mp4", posterPath: __filename },
      { nasPath: "/video/b.mp4" },
    ]);

    const [first, second] = (await listFirstPage(client, "movie")).items;

    expect((await client.http.get(getPosterTarget(client, first.poster))).status).toBe(200);
    expect(second.poster).toBeNull();
  });
});

describe("listEpisodes", () => {
  test("orders episodes by season and number", async () => {
    const episodes = [
      [2, 1],
      [1, 10],
      [1, 2],
    ];
    const { client } = await startVideoStation(
      episodes.map(([season, episode]) => ({
        nasPath: `/video/剧/S${season}E${episode}.mp4`,
        libraryType: "tvshow",
        season,
        episode,
      })),
    );
    const [show] = (await listFirstPage(client, "show")).items;

    const result = await listEpisodes(client, { libraryId: 0, showId: show.id });

    expect(result.map((episode) => [episode.seasonNumber, episode.episodeNumber])).toEqual([
      [1, 2],
      [1, 10],
      [2, 1],
    ]);
  });
});

describe("findVideoFile", () => {
  test("finds a file on a later page of its directory", async () => {
    const { client } = await startVideoStation(
      range(100, 250).map((index) => ({
        nasPath: `/video/素材 #1, a+b/${index}.mp4`,
        durationSec: index,
      })),
    );

    expect(await findVideoFile(client, "/video/素材 #1, a+b/249.mp4")).toMatchObject({
      durationSec: 249,
    });
  });

  test("finds a file through the /home alias", async () => {
    const { client } = await startVideoStation([{ nasPath: "/homes/admin/a.mp4" }]);

    expect(await findVideoFile(client, "/home/a.mp4")).toMatchObject({
      realPath: "/volume1/homes/admin/a.mp4",
    });
  });

  test("finds a TV recording, whose library is not listed", async () => {
    const { client } = await startVideoStation([
      { nasPath: "/video/a.ts", libraryType: "tv_record" },
    ]);

    expect(await findVideoFile(client, "/video/a.ts")).toMatchObject({ path: "/video/a.ts" });
  });

  test("returns null for a file that is not indexed", async () => {
    const { client, simulator } = await startVideoStation([{ nasPath: "/video/a.mp4" }]);
    writeVideoFiles(simulator, ["/video/b.mp4"]);

    expect(await findVideoFile(client, "/video/b.mp4")).toBeNull();
  });

  test("finds a home video when directory listings are refused", async () => {
    const { client, simulator } = await startVideoStation([
      { nasPath: "/video/a.mp4", libraryType: "home_video" },
    ]);
    simulator.overrideResponse(DIRECTORY_CALL, () => createFailure(101));

    expect(await findVideoFile(client, "/video/a.mp4")).toMatchObject({ path: "/video/a.mp4" });
  });

  test("returns null when the listings have no data or are refused", async () => {
    const { client, simulator } = await startVideoStation([{ nasPath: "/video/a.mp4" }]);
    simulator.overrideResponse(DIRECTORY_CALL, () => createSuccess());
    simulator.overrideResponse({ api: "SYNO.VideoStation2.HomeVideo" }, () => createFailure(105));

    expect(await findVideoFile(client, "/video/a.mp4")).toBeNull();
  });

  test("does not mistake an expired session for a file outside the libraries", async () => {
    const { client, simulator } = await startVideoStation([{ nasPath: "/video/a.mp4" }]);
    simulator.overrideResponse(DIRECTORY_CALL, () => {
      simulator.expireSessions();
      return createFailure(106);
    });

    await expect(findVideoFile(client, "/video/a.mp4")).rejects.toMatchObject({
      code: "session_expired",
    });
  });
});
