import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { postForm, sendRequest, startNas } from "./rawClient.ts";

describe("Video Station", () => {
  const OPEN = ["SYNO.VideoStation2.Streaming", 1, "open"];
  const STREAMING = ["SYNO.VideoStation.Streaming", 1];

  async function startWithMovies() {
    const videos = [
      { nasPath: "/video/a.mp4" },
      { nasPath: "/video/b.mp4", audioTracks: [{ codec: "dts", language: "eng" }] },
    ];
    const nas = await startNas({ videoStation: { videos } });
    for (const { nasPath } of videos) nas.writeFile(nasPath, nasPath);
    const { data } = await nas.callApi("SYNO.VideoStation.Folder", 2, "list", {
      library_id: 0,
      type: "movie",
      id: "/volume1/video",
    });
    return { nas, secondEntry: data.objects[1] };
  }

  async function openStream(nas, fileId, formatParameter) {
    const { data } = await nas.callApi(...OPEN, { file: `{"id":${fileId}}`, ...formatParameter });
    return { id: data.stream_id, format: data.format };
  }

  test("an item id opens a different video without an error", async () => {
    const { nas, secondEntry } = await startWithMovies();

    const stream = await openStream(nas, secondEntry.additional.metadata.id, { raw: "{}" });

    expect((await nas.getContent(...STREAMING, "stream", stream)).text).toBe("/video/a.mp4");
  });

  test("a DTS track cannot be remuxed", async () => {
    const { nas, secondEntry } = await startWithMovies();

    const envelope = await nas.callApi(...OPEN, {
      file: `{"id":${secondEntry.id}}`,
      hls_remux: '{"audio_track":1}',
    });

    expect(envelope.error.code).toBe(1204);
  });

  test("a closed stream gives HTTP 404", async () => {
    const { nas, secondEntry } = await startWithMovies();
    const stream = await openStream(nas, secondEntry.id, { raw: "{}" });

    await nas.callApi(...STREAMING, "close", stream);

    expect((await nas.getContent(...STREAMING, "stream", stream)).status).toBe(404);
  });

  test("a legacy CGI rejects a quoted string", async () => {
    const nas = await startNas();

    const envelope = await nas.callApi("SYNO.VideoStation.Movie", 2, "list", {
      library_id: 0,
      sort_by: '"title"',
    });

    expect(envelope.error.code).toBe(101);
  });

  test("segment URLs are absolute and built from the Host header", async () => {
    const nas = await startNas({ withSamples: true });
    const { data } = await nas.callApi("SYNO.VideoStation.Movie", 2, "list", {
      library_id: 0,
      additional: '["file"]',
    });
    const stream = await openStream(nas, data.movies[0].additional.file[0].id, {
      hls: '{"profile":"hd_medium"}',
    });

    const playlist = await nas.getContent(...STREAMING, "stream", stream, {
      Host: "nas.example:5001",
    });
    const [, segmentPath] = /^https:\/\/nas\.example:5001(.+)$/m.exec(playlist.text);

    expect((await sendRequest(nas.simulator.port, segmentPath)).headers["content-type"]).toBe(
      "video/mp2t",
    );
  });
});

const PHOTO_ITEMS = [
  { nasPath: "/photo/library/a.jpg", capturedAt: "2025-01-28T00:00:00" },
  { nasPath: "/photo/library/b.jpg", capturedAt: "2025-01-28T23:59:59" },
  { nasPath: "/photo/library/c.jpg", capturedAt: "2025-01-29T00:00:00" },
];

describe("Moments", () => {
  test("the timeline counts items by local day", async () => {
    const nas = await startNas({ moments: { sharedItems: PHOTO_ITEMS } });

    const { data } = await nas.callApi("SYNO.PhotoTeam.Browse.Timeline", 1, "get");

    expect(data.list).toEqual([
      { year: 2025, month: 1, day: 29, item_count: 1 },
      { year: 2025, month: 1, day: 28, item_count: 2 },
    ]);
  });

  test("a time range is inclusive, in local time encoded as UTC", async () => {
    const nas = await startNas({ moments: { personalItems: PHOTO_ITEMS } });
    const startSec = Date.UTC(2025, 0, 28) / 1000;

    const { data } = await nas.callApi("SYNO.Photo.Browse.Item", 3, "list", {
      offset: 0,
      limit: 10,
      start_time: startSec,
      end_time: startSec + 86_399,
    });

    expect(data.list.map((item) => item.filename)).toEqual(["b.jpg", "a.jpg"]);
  });
});

describe("Photo Station", () => {
  const LIST_PARAMETERS = { offset: 0, limit: 1, type: "photo,video", sort_direction: "desc" };

  async function startPhotoStation(password = ADMIN_ACCOUNT.password) {
    const { simulator } = await startNas({
      packages: ["PhotoStation"],
      photoStation: { items: PHOTO_ITEMS },
    });
    const headers = {};
    const callApi = (name, method, parameters) =>
      postForm(
        simulator.photoStationPort,
        `/photo/webapi/${name.toLowerCase()}.php`,
        { api: `SYNO.PhotoStation.${name}`, version: 1, method, ...parameters },
        headers,
      );
    const login = await callApi("Auth", "login", { username: ADMIN_ACCOUNT.name, password });
    headers.Cookie = `PHPSESSID=${login.data?.sid}`;
    return { simulator, login, callApi };
  }

  test("a wrong password gives 407", async () => {
    const { login } = await startPhotoStation("wrong");

    expect(login.error.code).toBe(407);
  });

  test("a page has the next offset and ids that encode paths", async () => {
    const { callApi } = await startPhotoStation();

    const { data } = await callApi("Photo", "list", LIST_PARAMETERS);

    expect(data).toMatchObject({ offset: 1, items: [{ id: "photo_6c696272617279_632e6a7067" }] });
  });

  test("an expired token gives a successful, empty list", async () => {
    const { simulator, callApi } = await startPhotoStation();

    simulator.expirePhotoStationSessions();

    expect((await callApi("Photo", "list", LIST_PARAMETERS)).data.items).toEqual([]);
  });
});
