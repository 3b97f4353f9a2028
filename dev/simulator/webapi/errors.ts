import { createFailure, type SimulatorResponse } from "../http/response.ts";

/** Codes that mean the same in every API. */
export const COMMON_ERROR = {
  invalidRequest: 101,
  unknownApi: 102,
  unknownMethod: 103,
  unsupportedVersion: 104,
  permissionDenied: 105,
  internal: 117,
  unknownSession: 119,
  invalidParameter: 120,
  addressMismatch: 150,
  missingPrivilege: 160,
} as const;

/** Thrown by a handler to answer with `success: false`. */
export class ApiError extends Error {
  readonly code: number;
  readonly errors: unknown;

  constructor(code: number, errors?: unknown) {
    super(`DSM error ${code}`);
    this.code = code;
    this.errors = errors;
  }
}

/** Runs `handler`, and turns an `ApiError` into its envelope. */
export async function catchApiError(
  handler: () => SimulatorResponse | Promise<SimulatorResponse>,
): Promise<SimulatorResponse> {
  try {
    return await handler();
  } catch (error) {
    if (error instanceof ApiError) return createFailure(error.code, error.errors);
    throw error;
  }
}
