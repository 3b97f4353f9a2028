import {
  type CompanionErrorCode,
  type ErrorResponse,
  HTTP_STATUS_BY_ERROR_CODE,
} from "@homebay/shared/companion";

/** Throw it from a route or an override to answer with the contract's error response. */
export class FakeCompanionError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(code: CompanionErrorCode, message: string = code) {
    super(message);
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.body = { error: { code, message } };
  }
}
