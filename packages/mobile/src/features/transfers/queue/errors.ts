import { hasDsmErrorCode } from "@homebay/dsm";
import { ConnectionError } from "@homebay/shared";
import { getErrorMessage, UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { transfers } from "../../../locales/zh-CN/transfers.ts";
import type { LocalFiles } from "../../../services/localFiles.ts";
import { type Transfer, withState } from "./transfer.ts";

/** Leaves room for the system and for the queue's own record. */
const RESERVED_BYTES = 50 * 1024 ** 2;

type TransferErrorCode = Exclude<keyof typeof transfers.errors, "queueFull">;

export class TransferError extends UserFacingError {
  readonly code: TransferErrorCode;

  constructor(code: TransferErrorCode, cause?: unknown) {
    super(i18n.t(`transfers.errors.${code}`), { cause });
    this.code = code;
  }
}

export async function assertFreeSpace(localFiles: LocalFiles, neededBytes = 0): Promise<void> {
  if ((await localFiles.getFreeBytes()) < neededBytes + RESERVED_BYTES) {
    throw new TransferError("phoneFull");
  }
}

/** After `already_exists`, the next name check finds the conflict and asks the user. */
export function isRetryable(error: unknown): boolean {
  if (error instanceof TransferError) return error.code === "downloadFailed";
  return (
    error instanceof ConnectionError || hasDsmErrorCode(error, "timeout", "busy", "already_exists")
  );
}

export function withFailure<Item extends Transfer>(transfer: Item, error: unknown): Item {
  return { ...withState(transfer, "failed"), errorMessage: getErrorMessage(error) };
}
