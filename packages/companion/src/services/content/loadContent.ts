import { isUtf8 } from "node:buffer";
import { DsmError } from "@homebay/dsm";
import { fetchFileContent, fetchThumbnail } from "@homebay/dsm/file-station";
import { getFileExtension } from "@homebay/shared";
import type { ContentKind } from "@homebay/shared/companion";
import { UnreadableFileError } from "../../errors.ts";
import { extractOfficeText } from "../../media/officeText.ts";
import { detectFileType, hasMediaSignature } from "../../media/signature.ts";
import { readVideoMetadata } from "../../media/videoMetadata.ts";
import type { IndexedFile } from "../../repositories/files.ts";
import type { AskContext } from "../context.ts";
import { truncateText } from "../truncateText.ts";

const MAX_DOWNLOAD_BYTES = 20 * 1024 * 1024;
const MAX_DOCUMENT_CHARACTERS = 4000;
const FRAME_POSITIONS = [0.2, 0.5, 0.8];
const PLAIN_TEXT_EXTENSIONS = ["txt", "md", "csv"];
const BINARY_DOCUMENT_EXTENSIONS = ["pdf", "docx", "xlsx", "pptx"];

/** What would be sent for one file. */
export interface FileContent {
  file: IndexedFile;
  kind: ContentKind;
  /** JPEG images without metadata, or a text excerpt. */
  parts: (Uint8Array | string)[];
}

/** A document renamed to `.jpg` must not leave under a policy that allows only images. */
async function assertMediaSignature({ mounts }: AskContext, file: IndexedFile): Promise<void> {
  if (!(await mounts.readFile(file.path, (handle) => hasMediaSignature(handle, file.type)))) {
    throw new UnreadableFileError(`The file signature is not of type ${file.type}`);
  }
}

function assertDownloadable({ shares }: AskContext, file: IndexedFile): void {
  if (!shares.findShare(file.path)?.canDownload) {
    throw new UnreadableFileError("Downloads from the share are disabled for the account");
  }
}

async function loadImage(context: AskContext, file: IndexedFile): Promise<Uint8Array[]> {
  const { client, shares, mediaTools, signal } = context;
  await assertMediaSignature(context, file);
  const options = { maxBytes: MAX_DOWNLOAD_BYTES, signal };
  const thumbnail = await fetchThumbnail(client, shares.toNasPath(file.path), "large", options);
  if (!thumbnail) throw new UnreadableFileError("DSM has no thumbnail");
  // DSM can return the original, GPS position included.
  return [await mediaTools.encodeImage(thumbnail, signal)];
}

async function loadVideo(context: AskContext, file: IndexedFile): Promise<Uint8Array[]> {
  const { mounts, mediaTools, signal } = context;
  assertDownloadable(context, file);
  await assertMediaSignature(context, file);
  const durationSeconds = (await mounts.readFile(file.path, readVideoMetadata))?.Duration ?? 0;
  const frames = [];
  for (const position of FRAME_POSITIONS) {
    const frame = await mounts.readFile(file.path, ({ fd }) =>
      mediaTools.extractFrame(fd, position * durationSeconds, signal),
    );
    frames.push(frame);
  }
  return frames;
}

async function extractText(
  { mediaTools, signal }: AskContext,
  bytes: Uint8Array,
  extension: string,
): Promise<string> {
  const detectedExtension = (await detectFileType(bytes))?.ext;
  if (PLAIN_TEXT_EXTENSIONS.includes(extension) && !detectedExtension && isUtf8(bytes)) {
    return new TextDecoder().decode(bytes);
  }
  if (detectedExtension !== extension) {
    throw new UnreadableFileError(`The content does not match the extension ${extension}`);
  }
  return extension === "pdf" ? mediaTools.extractPdfText(bytes, signal) : extractOfficeText(bytes);
}

async function loadDocument(context: AskContext, file: IndexedFile): Promise<string[]> {
  const { client, shares, signal } = context;
  const extension = getFileExtension(file.name);
  if (![...PLAIN_TEXT_EXTENSIONS, ...BINARY_DOCUMENT_EXTENSIONS].includes(extension)) {
    throw new UnreadableFileError(`No text extractor for the extension ${extension}`);
  }
  assertDownloadable(context, file);
  const options = { maxBytes: MAX_DOWNLOAD_BYTES, signal };
  const bytes = await fetchFileContent(client, shares.toNasPath(file.path), options);
  const text = (await extractText(context, bytes, extension)).trim();
  if (text === "") throw new UnreadableFileError("The document has no text");
  return [truncateText(text, MAX_DOCUMENT_CHARACTERS)];
}

const LOADERS = { image: loadImage, video: loadVideo, document: loadDocument };

/** Prepares content without sending it anywhere. Returns null for an unreadable file. */
export async function loadContent(
  context: AskContext,
  file: IndexedFile,
  kind: ContentKind,
): Promise<FileContent | null> {
  try {
    return { file, kind, parts: await LOADERS[kind](context, file) };
  } catch (error) {
    context.signal.throwIfAborted();
    const isRefusedByNas = error instanceof DsmError && error.code !== "session_expired";
    if (!isRefusedByNas && !(error instanceof UnreadableFileError)) throw error;
    context.logger.info({ kind, reason: error.message }, "Skipped an unreadable file");
    return null;
  }
}
