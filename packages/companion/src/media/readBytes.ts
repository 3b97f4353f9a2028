import type { FileHandle } from "node:fs/promises";

/** Returns the filled part of `buffer`, which is shorter at the end of the file. */
export async function readBytes(file: FileHandle, buffer: Buffer, position = 0): Promise<Buffer> {
  const { bytesRead } = await file.read(buffer, 0, buffer.length, position);
  return buffer.subarray(0, bytesRead);
}
