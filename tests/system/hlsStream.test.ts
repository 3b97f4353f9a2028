import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { findVideoFile, getVideoCapabilities } from "@homebay/dsm/video-station";
import { openHlsSource } from "@homebay/mobile/src/features/videos/playback/mediaSource.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { findProgram } from "../support/host.ts";
import { startNasRelay } from "../support/nasRelay.ts";

const EPISODE_PATH = "/video/电视剧/山海之间/第2集.mp4";

async function countDecodedFrames(input) {
  const flags =
    "-v error -count_frames -select_streams v -show_entries stream=nb_read_frames -of json";
  const { stdout } = await promisify(execFile)(
    findProgram("ffprobe"),
    [...flags.split(" "), input],
    {
      env: { PATH: process.env.PATH },
    },
  );
  return Number(JSON.parse(stdout).streams[0].nb_read_frames);
}

test.each(["1080p", "720p"])(
  "ffprobe decodes every frame of the rewritten %s stream",
  async (quality) => {
    const nas = await startNasRelay({ withSamples: true });
    registerCleanup(() => nas.close());
    const file = await findVideoFile(nas.client, EPISODE_PATH);
    const source = { file, capabilities: await getVideoCapabilities(nas.client) };
    const expectedFrameCount = await countDecodedFrames(nas.simulator.getLocalPath(EPISODE_PATH));

    const { uri } = await openHlsSource(nas, { source, quality }, "loopback");

    expect(expectedFrameCount).toBeGreaterThan(0);
    expect(await countDecodedFrames(uri)).toBe(expectedFrameCount);
  },
);
