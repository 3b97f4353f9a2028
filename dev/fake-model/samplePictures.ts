import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const SAMPLES_DIRECTORY = path.join(__dirname, "../simulator/samples");

export interface SamplePicture {
  /** The photo itself, or the poster of a video. */
  picturePath: string;
  isVideo: boolean;
  /** Of the photo or video. */
  fileSize: number;
}

export function listSamplePictures(): SamplePicture[] {
  const manifestText = readFileSync(path.join(SAMPLES_DIRECTORY, "manifest.json"), "utf8");
  const manifest = JSON.parse(manifestText) as Record<string, { poster?: string }>;
  return Object.entries(manifest).flatMap(([nasPath, { poster }]) => {
    if (!poster && !nasPath.endsWith(".jpg")) return [];
    const localPath = path.join(SAMPLES_DIRECTORY, "shares", nasPath);
    return {
      picturePath: poster ? path.join(SAMPLES_DIRECTORY, "posters", poster) : localPath,
      isVideo: poster !== undefined,
      fileSize: statSync(localPath).size,
    };
  });
}
