import path from "node:path";
import { registerCleanup } from "./cleanup.ts";
import { writeNasFiles } from "./nasFiles.ts";
import { startNasRelay } from "./nasRelay.ts";

/** A 20-second HLS rendition. */
export const SAMPLE_HLS_DIRECTORY = path.resolve(__dirname, "../../dev/simulator/samples/hls/film");

/** The content of each file is its own path, which tells a test which file was played. */
export function writeVideoFiles(simulator, nasPaths: string[]) {
  writeNasFiles(simulator, Object.fromEntries(nasPaths.map((nasPath) => [nasPath, nasPath])));
}

/** A NAS whose Video Station has indexed `videos`, for the current test. */
export async function startVideoStation(videos, streamingSupport = {}) {
  const nas = await startNasRelay({ videoStation: { videos, ...streamingSupport } });
  registerCleanup(() => nas.close());
  writeVideoFiles(
    nas.simulator,
    videos.map((video) => video.nasPath),
  );
  return nas;
}
