import type { FileHandle } from "node:fs/promises";

/** Returns fewer than `length` bytes at the end of the file. */
export async function readBytes(file: FileHandle, length: number, position = 0): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}
