import type { FileHandle } from "node:fs/promises";
import type { FileType } from "@homebay/shared";
import { fileTypeFromBuffer, type FileTypeResult } from "file-type";
import { readBytes } from "./readBytes.ts";

const SIGNATURE_BYTES = 4100;

/** The library throws when the bytes end inside a header. */
export function detectFileType(bytes: Uint8Array): Promise<FileTypeResult | undefined> {
  return fileTypeFromBuffer(bytes).catch(() => undefined);
}

/** Any image format passes as an image: chat apps save PNG data under a `.jpg` name. */
export async function hasMediaSignature(file: FileHandle, type: FileType): Promise<boolean> {
  const detectedType = await detectFileType(await readBytes(file, Buffer.alloc(SIGNATURE_BYTES)));
  return detectedType?.mime.startsWith(`${type}/`) ?? false;
}
