import { runParser } from "./parserProcess.ts";

const MAX_IMAGE_EDGE = 512;
/** Bounds the decoder's memory; 8K video is just below it. */
const MAX_INPUT_PIXELS = 34_000_000;
const MAX_PDF_PAGE_COUNT = 10;
/** Without an allowlist, a playlist named `.mp4` could make ffmpeg open other files or URLs. */
const IMAGE_FORMATS = "jpeg_pipe,png_pipe,bmp_pipe,webp_pipe,gif,gif_pipe";
const VIDEO_FORMATS = "mov,matroska,avi,asf,flv,mpeg,mpegts,rm";

const JPEG_FILTERS = [
  `scale='min(iw,${MAX_IMAGE_EDGE})':'min(ih,${MAX_IMAGE_EDGE})':force_original_aspect_ratio=decrease`,
  "sidedata=mode=delete",
  "format=yuvj420p",
].join(",");

/** Each function throws `UnreadableFileError` for input that it cannot convert. */
export interface MediaTools {
  /** Returns a JPEG of at most 512 px without metadata. */
  encodeImage: (image: Uint8Array, signal: AbortSignal) => Promise<Uint8Array>;
  /** Returns one frame in the same form. */
  extractFrame: (
    fileDescriptor: number,
    positionSeconds: number,
    signal: AbortSignal,
  ) => Promise<Uint8Array>;
  extractPdfText: (pdf: Uint8Array, signal: AbortSignal) => Promise<string>;
}

function convertToJpeg(
  inputArguments: string[],
  input: Uint8Array | number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const commandArguments = [
    ...["-nostdin", "-threads", "1", "-max_pixels", String(MAX_INPUT_PIXELS)],
    ...inputArguments,
    ...["-map", "0:v:0", "-frames:v", "1", "-vf", JPEG_FILTERS, "-map_metadata", "-1"],
    ...["-q:v", "5", "-f", "mjpeg", "pipe:1"],
  ];
  return runParser({ command: "ffmpeg", commandArguments, input, signal });
}

/**
 * The image's ffmpeg seeks in a descriptor through the `fd` protocol. Before version 6, ffmpeg
 * has to reopen it, which an unprivileged process can do only for a world-readable file.
 */
async function getDescriptorInputArguments(signal: AbortSignal): Promise<string[]> {
  const protocols = await runParser({
    command: "ffmpeg",
    commandArguments: ["-protocols"],
    input: new Uint8Array(),
    signal,
  });
  return /^\s*fd$/m.test(protocols.toString())
    ? ["-protocol_whitelist", "fd", "-i", "fd:"]
    : ["-protocol_whitelist", "file", "-i", "/dev/stdin"];
}

/** Needs ffmpeg and pdftotext on the PATH. */
export const systemMediaTools: MediaTools = {
  encodeImage(image, signal) {
    const allowlists = ["-format_whitelist", IMAGE_FORMATS, "-protocol_whitelist", "pipe"];
    return convertToJpeg([...allowlists, "-i", "pipe:0"], image, signal);
  },

  async extractFrame(fileDescriptor, positionSeconds, signal) {
    const inputArguments = [
      ...["-format_whitelist", VIDEO_FORMATS, "-ss", positionSeconds.toFixed(2)],
      ...(await getDescriptorInputArguments(signal)),
    ];
    return convertToJpeg(inputArguments, fileDescriptor, signal);
  },

  async extractPdfText(pdf, signal) {
    const commandArguments = ["-l", String(MAX_PDF_PAGE_COUNT), "-enc", "UTF-8", "-", "-"];
    const output = await runParser({ command: "pdftotext", commandArguments, input: pdf, signal });
    return output.toString();
  },
};
