import type { AskErrorCode, CompanionErrorCode, StepErrorCode } from "@homebay/shared/companion";

class CodedError<Code extends string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string = code) {
    super(message);
    this.code = code;
  }
}

/** Becomes an HTTP error response. */
export class RequestError extends CodedError<CompanionErrorCode> {}

/** Ends an ask as failed. */
export class AskError extends CodedError<AskErrorCode> {}

/** Fails a plan step, or skips it during an undo. */
export class StepError extends CodedError<StepErrorCode> {}

/** Refuses a tool call. The message goes to the model, so it names only what the caller may see. */
export class ToolError extends Error {}

/** One file cannot be read or parsed. Work on other files continues. */
export class UnreadableFileError extends Error {}

export function isSystemError(error: unknown): error is { code: string } {
  return typeof error === "object" && error !== null && "syscall" in error && "code" in error;
}

/** For `Promise.catch`: turns an `UnreadableFileError` into null. */
export function ignoreUnreadableFile(error: unknown): null {
  if (error instanceof UnreadableFileError) return null;
  throw error;
}
