import "../support/mocks/nativeModules.ts";
import { listDownloadTasks } from "@homebay/dsm/download-station";
import {
  canDownloadFile,
  getDirectorySize,
  getFileDetails,
  listDirectory,
  listShares,
  searchFiles,
} from "@homebay/dsm/file-station";
import {
  listDisks,
  listLogPage,
  listPackageUpdates,
  listSmartAttributes,
} from "@homebay/dsm/manage";
import { createMomentsLibrary } from "@homebay/dsm/photos";
import {
  findVideoFile,
  getVideoCapabilities,
  listLibraries,
  listLibraryPage,
} from "@homebay/dsm/video-station";
import { SNAPSHOT_READERS } from "@homebay/mobile/src/api/snapshotReaders.ts";
import { queueDownloads } from "@homebay/mobile/src/features/transfers/queueDownloads.ts";
import { openHlsSource } from "@homebay/mobile/src/features/videos/playback/mediaSource.ts";
import { injectFault } from "../support/faults.ts";
import {
  getOutcome,
  listFaultCases,
  startSignedInApp,
  SUCCESS,
  VIDEO_PATH,
  waitForTransfer,
} from "./fixture.ts";

const MOVIE_QUERY = { library: { id: 0, type: "movie" }, sortKey: "added", offset: 0 } as const;
/** The phone's download task hides the response. */
const DOWNLOAD_FAILED = /连接中断，请重试；若仍失败，请确认此账号有下载权限/;

async function downloadFile({ session, client }) {
  await queueDownloads(session, [await getFileDetails(client, "/photo/a.txt")]);
  return waitForTransfer(session);
}

/** The player hides its responses, so the app makes these calls when a video fails to load. */
async function checkOriginal({ client }) {
  const canDownload = await canDownloadFile(client, VIDEO_PATH);
  await getFileDetails(client, VIDEO_PATH);
  return canDownload ? SUCCESS : "refused";
}

async function openTranscode({ session, client }) {
  const file = await findVideoFile(client, VIDEO_PATH);
  const source = { file, capabilities: await getVideoCapabilities(client) };
  return openHlsSource(session, { source, quality: "720p" }, "loopback");
}

const READS = [
  {
    name: "the status readings",
    call: { api: "SYNO.Core.System.Utilization" },
    run: ({ session }) => SNAPSHOT_READERS.utilization.readPart(session),
  },
  {
    name: "the storage usage",
    call: { api: "SYNO.Storage.CGI.Storage" },
    run: ({ session }) => SNAPSHOT_READERS.storage.readPart(session),
  },
  {
    name: "the last backup",
    call: { api: "SYNO.Backup.Task", method: "status" },
    run: ({ session }) => SNAPSHOT_READERS.backup.readPart(session),
  },
  {
    name: "the shares",
    call: { api: "SYNO.FileStation.List", method: "list_share" },
    run: ({ client }) => listShares(client),
  },
  {
    name: "a directory",
    call: { api: "SYNO.FileStation.List", method: "list" },
    run: ({ client }) => listDirectory(client, { path: "/photo" }),
  },
  {
    name: "a file's details",
    call: { api: "SYNO.FileStation.List", method: "getinfo" },
    run: ({ client }) => getFileDetails(client, "/photo/a.txt"),
  },
  {
    name: "a directory's size",
    call: { api: "SYNO.FileStation.DirSize", method: "start" },
    run: ({ client }) => getDirectorySize(client, "/photo"),
  },
  {
    name: "search results",
    call: { api: "SYNO.FileStation.Search", method: "list" },
    run: ({ client }) => searchFiles(client, { directoryPaths: ["/photo"], text: "a" }),
  },
  {
    name: "a file's content",
    call: { api: "SYNO.FileStation.Download" },
    run: downloadFile,
    exceptions: {
      "a disk spin-up": SUCCESS,
      "a refusal": DOWNLOAD_FAILED,
      "an HTML error page": DOWNLOAD_FAILED,
      "truncated JSON": DOWNLOAD_FAILED,
    },
  },
  {
    name: "the video libraries",
    call: { api: "SYNO.VideoStation.Library" },
    run: ({ client }) => listLibraries(client),
  },
  {
    name: "a video library's items",
    call: { api: "SYNO.VideoStation.Movie" },
    run: ({ client }) => listLibraryPage(client, MOVIE_QUERY),
  },
  {
    name: "an original video",
    call: { api: "SYNO.FileStation.Download" },
    run: checkOriginal,
    exceptions: {
      "a refusal": "refused",
      "an HTML error page": "refused",
      "truncated JSON": "refused",
    },
  },
  {
    name: "a transcode's stream ID",
    call: { api: "SYNO.VideoStation2.Streaming", method: "open" },
    run: openTranscode,
  },
  {
    name: "a transcode's playlist",
    call: { api: "SYNO.VideoStation.Streaming", method: "stream" },
    run: openTranscode,
    exceptions: { "a disk spin-up": SUCCESS },
  },
  {
    name: "the days of the photo timeline",
    call: { api: "SYNO.Photo.Browse.Timeline" },
    run: ({ client }) => createMomentsLibrary(client, "personal").listDays(),
  },
  {
    name: "a page of photos",
    call: { api: "SYNO.Photo.Browse.Item" },
    run: ({ client }) =>
      createMomentsLibrary(client, "personal").listPhotos({ newestDay: null, offset: 0 }, 100),
  },
  {
    name: "the download tasks",
    call: { api: "SYNO.DownloadStation.Task" },
    run: ({ client, session }) => listDownloadTasks(client, session),
  },
  {
    name: "the disks",
    call: { api: "SYNO.Storage.CGI.Storage" },
    run: ({ client }) => listDisks(client),
  },
  {
    name: "S.M.A.R.T. attributes",
    call: { api: "SYNO.Storage.CGI.Smart" },
    run: ({ client }) => listSmartAttributes(client, "/dev/sda"),
  },
  {
    name: "the system log",
    call: { api: "SYNO.Core.SyslogClient.Log" },
    run: ({ client }) => listLogPage(client, null, null),
  },
  {
    name: "package updates",
    call: { api: "SYNO.Core.Package.Server" },
    run: ({ client }) => listPackageUpdates(client),
  },
];

describe.each(READS)("reading $name", ({ call, run, exceptions }) => {
  test.each(listFaultCases(exceptions))("%s ends in %s", async (fault, expectedOutcome) => {
    const app = await startSignedInApp();
    await injectFault(app.simulator, call, fault);

    const outcome = await getOutcome(app.session, run(app));

    expect(outcome).toMatch(expectedOutcome);
  });
});
