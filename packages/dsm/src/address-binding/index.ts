import { DsmError } from "../errors.ts";

const ADDRESS_MISMATCH_ERROR = 150;

/** True for a `session_expired` error whose cause is a sid that is bound to another address. */
export function isAddressMismatchError(error: unknown): boolean {
  return error instanceof DsmError && error.errorNumber === ADDRESS_MISMATCH_ERROR;
}
