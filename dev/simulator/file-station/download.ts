import path from "node:path";
import { PassThrough } from "node:stream";
import { ZipFile } from "yazl";
import type { SimulatorAccount } from "../accounts.ts";
import { createErrorPage, type SimulatorResponse } from "../http/response.ts";
import { walkDirectory } from "../volume/directories.ts";
import type { NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall } from "../webapi/api.ts";
import { getUpperCaseExtension } from "./entries.ts";

const THUMBNAIL_EXTENSIONS = ["BMP", "GIF", "JPEG", "JPG", "PNG", "TIF", "TIFF"];
/** With its default timestamp field, yazl throws for a modification time before 1970. */
const ZIP_ENTRY_OPTIONS = { forceDosTimestamp: true };

/** Thumb and Download report every unusable path with an HTTP status, not with an error code. */
function findReadableFile(
  volume: Volume,
  nasPath: string,
  account: SimulatorAccount,
): NasFile | undefined {
  try {
    const file = volume.resolvePath(nasPath, account);
    file.assertReadable();
    return file.isShareRoot ? undefined : file;
  } catch {
    return undefined;
  }
}

function getAttachmentHeaders(fileName: string): Record<string, string> {
  return {
    "Content-Disposition": `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    "Content-Type": "application/octet-stream",
  };
}

async function createArchiveStream(sources: NasFile[]): Promise<NodeJS.ReadableStream> {
  const archive = new ZipFile();
  const output = archive.outputStream.pipe(new PassThrough());
  archive.on("error", () => output.destroy());

  for (const source of sources) {
    const addEntry = (file: NasFile, isDirectory: boolean): void => {
      // yazl reads a backslash as a separator and `C:` as a drive.
      const entryPath = path.posix
        .relative(source.parent.nasPath, file.nasPath)
        .replace(/[\\:]/g, "_");
      if (isDirectory) archive.addEmptyDirectory(entryPath, ZIP_ENTRY_OPTIONS);
      else archive.addFile(file.localPath, entryPath, { ...ZIP_ENTRY_OPTIONS, compress: false });
    };
    addEntry(source, source.isDirectory());
    if (source.isDirectory()) await walkDirectory(source, addEntry);
  }
  archive.end();
  return output;
}

export async function downloadFiles(
  volume: Volume,
  { account, parameters }: ApiCall,
): Promise<SimulatorResponse> {
  const mode = parameters.getEnum("mode", ["open", "download"], "open");
  const nasPaths = parameters.getStringList("path");
  const files = nasPaths.flatMap((nasPath) => findReadableFile(volume, nasPath, account) ?? []);
  const [firstFile] = files;
  if (!firstFile || files.length < nasPaths.length)
    return createErrorPage(mode === "open" ? 404 : 502);

  if (files.length > 1 || firstFile.isDirectory()) {
    const headers = getAttachmentHeaders(`${firstFile.name}.zip`);
    return { status: 200, headers, body: await createArchiveStream(files) };
  }
  const headers = mode === "download" ? getAttachmentHeaders(firstFile.name) : {};
  return { filePath: firstFile.localPath, headers };
}

/** Every size is the original image: the simulator has no image decoder. */
export function getThumbnail(volume: Volume, { account, parameters }: ApiCall): SimulatorResponse {
  parameters.getEnum("size", ["small", "medium", "large", "original"], "small");
  const file = findReadableFile(volume, parameters.getString("path"), account);
  if (
    !file ||
    file.isDirectory() ||
    !THUMBNAIL_EXTENSIONS.includes(getUpperCaseExtension(file.name))
  ) {
    return createErrorPage(404);
  }
  return { filePath: file.localPath };
}
