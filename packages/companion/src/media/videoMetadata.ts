import type { FileHandle } from "node:fs/promises";
import { limitAsync } from "es-toolkit/promise";
import { type GeneralTrack, type MediaInfo, mediaInfoFactory } from "mediainfo.js";
import { UnreadableFileError } from "../errors.ts";
import { readBytes } from "./readBytes.ts";

/** A damaged file can make the parser read all of it, or seek in a cycle. */
const MAX_CHUNK_COUNT = 256;

/** Created on first use, because it compiles a WebAssembly module. */
let mediaInfo: MediaInfo | null = null;

async function analyzeVideo(file: FileHandle): Promise<GeneralTrack | undefined> {
  const { size } = await file.stat();
  mediaInfo ??= await mediaInfoFactory();
  let chunkCount = 0;
  try {
    const result = await mediaInfo.analyzeData(size, (length, position) => {
      chunkCount += 1;
      return chunkCount > MAX_CHUNK_COUNT
        ? new Uint8Array()
        : readBytes(file, Buffer.alloc(length), position);
    });
    return result.media?.track.find((track) => track["@type"] === "General");
  } catch (cause) {
    // A trap leaves the module's memory in an unknown state.
    mediaInfo = null;
    throw new UnreadableFileError("MediaInfo failed", { cause });
  }
}

/** One instance analyzes one file at a time. */
export const readVideoMetadata = limitAsync(analyzeVideo, 1);
