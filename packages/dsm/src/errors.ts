export type DsmErrorCode =
  // Any call
  | "api_missing"
  | "cancelled"
  | "invalid_parameter"
  | "invalid_response"
  | "permission_denied"
  | "session_expired"
  | "timeout"
  | "unknown"
  // Login
  | "account_disabled"
  | "account_locked"
  | "address_blocked"
  | "invalid_credentials"
  | "login_not_permitted"
  | "otp_invalid"
  | "otp_required"
  | "otp_setup_required"
  | "password_expired"
  // File Station
  | "already_exists"
  | "busy"
  | "disk_full"
  | "file_too_large"
  | "illegal_name"
  | "io_error"
  | "name_too_long"
  | "not_found"
  | "protected_path"
  | "quota_exceeded"
  | "read_only"
  | "task_missing"
  | "upload_incomplete"
  // Download Station
  | "destination_missing"
  | "download_task_changed"
  | "download_task_limit"
  | "torrent_rejected"
  // Reboot and shutdown
  | "tasks_running";

export class DsmError extends Error {
  override readonly name = "DsmError";
  readonly code: DsmErrorCode;
  /** DSM's own number. Outside this package it is only displayed, never compared. */
  readonly errorNumber: number | null;

  constructor(code: DsmErrorCode, context: string, errorNumber: number | null = null) {
    super(`${context}: ${code}${errorNumber === null ? "" : ` (DSM error ${errorNumber})`}`);
    this.code = code;
    this.errorNumber = errorNumber;
  }
}

export function hasDsmErrorCode(error: unknown, ...codes: DsmErrorCode[]): boolean {
  return error instanceof DsmError && codes.includes(error.code);
}
