import { getFileEntry } from "@homebay/dsm/file-station";
import { CastSession } from "@homebay/mobile/src/features/casting/castSession.ts";
import { publishFile } from "@homebay/mobile/src/features/casting/publishFile.ts";

/** Casts `paths` in order. The result's fields follow what the session reports. */
export async function startCast({ nas, receiver, paths, startSec = 0, ...sessionOptions }) {
  const files = await Promise.all(paths.map((path) => getFileEntry(nas.client, path)));
  const cast = { progress: null, reportedProgress: [], hasSeekFailed: false, end: null };
  const session = new CastSession({
    connection: await receiver.connect(),
    publishFile: (file) => publishFile(nas, file),
    async getNextVideo(file) {
      const nextFile = files[files.indexOf(file) + 1];
      return nextFile ? { file: nextFile, startSec: 0 } : null;
    },
    onProgress(file, progress) {
      cast.progress = { path: file.path, ...progress };
      cast.reportedProgress.push(cast.progress);
    },
    onSeekFailure: () => (cast.hasSeekFailed = true),
    onEnd: (end) => (cast.end = end),
    ...sessionOptions,
  });
  session.playVideo({ file: files[0], startSec });
  return Object.assign(cast, { session, files });
}
