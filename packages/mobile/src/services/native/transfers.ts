import type { TransferServices } from "../transfers.ts";
import { nativeFileDestinations } from "./fileDestinations.ts";
import { nativeFileTransport } from "./fileTransport.ts";
import { nativeLocalFiles } from "./localFiles.ts";
import { nativePickers } from "./pickers.ts";

export const nativeTransferServices: TransferServices = {
  pickers: nativePickers,
  localFiles: nativeLocalFiles,
  fileTransport: nativeFileTransport,
  fileDestinations: nativeFileDestinations,
};
