import type { FileDestinations } from "./fileDestinations.ts";
import type { FileTransport } from "./fileTransport.ts";
import type { LocalFiles } from "./localFiles.ts";
import type { Pickers } from "./pickers.ts";

export interface TransferServices {
  pickers: Pickers;
  localFiles: LocalFiles;
  fileTransport: FileTransport;
  fileDestinations: FileDestinations;
}
