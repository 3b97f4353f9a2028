import { getFileExtension, splitFileName } from "@homebay/shared";

/** A HEIF file starts with a 4-byte box size, `ftyp` and its 4-byte major brand. */
export const IMAGE_HEADER_BYTES = 12;
const BOX_SIZE_BYTES = 4;
const HEIC_SIGNATURE = /^ftyp(hei[cxms]|hev[cxms]|mif1|msf1)/;

/** Corrects the extension of HEIC bytes that a picker named as a JPEG. */
export function correctImageName(name: string, header: Uint8Array): string {
  const isNamedJpeg = ["jpg", "jpeg"].includes(getFileExtension(name));
  const signature = String.fromCharCode(...header.subarray(BOX_SIZE_BYTES, IMAGE_HEADER_BYTES));
  return isNamedJpeg && HEIC_SIGNATURE.test(signature) ? `${splitFileName(name).stem}.heic` : name;
}
