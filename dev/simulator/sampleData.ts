import { cpSync, readFileSync, utimesSync } from "node:fs";
import path from "node:path";
import { ADMIN_ACCOUNT } from "./accounts.ts";
import { SAMPLE_DOWNLOAD_TASKS } from "./download-station/sampleTasks.ts";
import type { SimulatorOptions } from "./options.ts";
import type { PhotoItemOptions } from "./photoItem.ts";
import type { LibraryType, VideoOptions } from "./video-station/library.ts";
import { isSameOrDescendant } from "./volume/nasFile.ts";
import type { Volume } from "./volume/volume.ts";

const SAMPLES_DIRECTORY = path.join(__dirname, "samples");

/** The other sample videos are outside every library, so they play only as Original. */
const VIDEO_LIBRARY_DIRECTORIES: [LibraryType, string][] = [
  ["movie", "/video/电影"],
  ["tvshow", "/video/电视剧"],
  ["home_video", "/video/家庭录像"],
];

/** A value of `samples/manifest.json`, whose keys are NAS paths. */
interface ManifestEntry {
  modifiedAt: string;
  capturedAt?: string;
  width?: number;
  height?: number;
  durationSec?: number;
  poster?: string;
  hls?: string;
}

interface SampleFile extends Omit<ManifestEntry, "poster" | "hls"> {
  nasPath: string;
  localPath: string;
  posterPath?: string;
  hlsDirectory?: string;
}

function readSampleFiles(): SampleFile[] {
  const manifestText = readFileSync(path.join(SAMPLES_DIRECTORY, "manifest.json"), "utf8");
  const manifest = JSON.parse(manifestText) as Record<string, ManifestEntry>;
  return Object.entries(manifest).map(([nasPath, { poster, hls, ...entry }]) => ({
    ...entry,
    nasPath,
    localPath: path.join(SAMPLES_DIRECTORY, "shares", nasPath),
    posterPath: poster && path.join(SAMPLES_DIRECTORY, "posters", poster),
    hlsDirectory: hls && path.join(SAMPLES_DIRECTORY, "hls", hls),
  }));
}

function selectSamples(samples: SampleFile[], directories: string[]): SampleFile[] {
  return samples.filter(({ nasPath }) =>
    directories.some((directory) => isSameOrDescendant(nasPath, directory)),
  );
}

function selectVideos(samples: SampleFile[]): VideoOptions[] {
  return VIDEO_LIBRARY_DIRECTORIES.flatMap(([libraryType, directory]) =>
    selectSamples(samples, [directory])
      .filter((sample) => sample.durationSec !== undefined)
      .map((sample) => ({ ...sample, libraryType })),
  );
}

function selectPhotoItems(samples: SampleFile[], directories: string[]): PhotoItemOptions[] {
  return selectSamples(samples, directories).flatMap(({ capturedAt, ...sample }) => {
    const type = sample.durationSec === undefined ? "photo" : "video";
    return capturedAt ? { ...sample, capturedAt, type, thumbnailPath: sample.posterPath } : [];
  });
}

/**
 * Copies the sample files into `volume`, and returns `options` with the sample data as each
 * package's default. A share that serves a caller's directory gets no samples.
 */
export function installSamples(volume: Volume, options: SimulatorOptions): SimulatorOptions {
  const temporaryShares = volume.listShares().filter((share) => share.directory === undefined);
  const samples = selectSamples(
    readSampleFiles(),
    temporaryShares.map((share) => `/${share.name}`),
  );
  for (const { nasPath, localPath, modifiedAt } of samples) {
    const targetPath = volume.resolvePath(nasPath, ADMIN_ACCOUNT).localPath;
    const modifiedAtSec = Date.parse(modifiedAt) / 1000;
    cpSync(localPath, targetPath);
    utimesSync(targetPath, modifiedAtSec, modifiedAtSec);
  }

  return {
    ...options,
    downloadStation: { tasks: SAMPLE_DOWNLOAD_TASKS, ...options.downloadStation },
    videoStation: { videos: selectVideos(samples), ...options.videoStation },
    photoStation: { items: selectPhotoItems(samples, ["/photo"]), ...options.photoStation },
    moments: {
      personalItems: selectPhotoItems(samples, ["/photo", "/video/家庭录像"]),
      sharedItems: selectPhotoItems(samples, ["/photo/2025/春节", "/photo/2026/春节"]),
      ...options.moments,
    },
  };
}
