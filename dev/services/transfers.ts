import type { TransferServices } from "@homebay/mobile/src/services/transfers.ts";
import { browserFileDestinations } from "./fileDestinations.ts";
import { browserFileTransport } from "./fileTransport.ts";
import { browserLocalFiles } from "./localFiles.ts";
import { browserPickers } from "./pickers.ts";

export const browserTransferServices: TransferServices = {
  pickers: browserPickers,
  localFiles: browserLocalFiles,
  fileTransport: browserFileTransport,
  fileDestinations: browserFileDestinations,
};
