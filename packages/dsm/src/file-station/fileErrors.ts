import { getErrorCode } from "../errorNumbers.ts";
import { DsmError } from "../errors.ts";

/** For an error number that File Station reports inside a successful response. */
export function createFileError(api: string, errorNumber: number): DsmError {
  return new DsmError(getErrorCode(api, errorNumber), api, errorNumber);
}
