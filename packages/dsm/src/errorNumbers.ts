import type { DsmErrorCode } from "./errors.ts";

type ErrorTable = Partial<Record<number, DsmErrorCode>>;

/** DSM answers 105 both for a missing permission and for a stale sid. */
export const AMBIGUOUS_PERMISSION_ERROR = 105;

/** A `permission_denied` with one of these numbers needs a probe of the session. */
export const SESSION_PROBE_ERRORS = [AMBIGUOUS_PERMISSION_ERROR, 106, 107, 119];

const COMMON_ERRORS: ErrorTable = {
  101: "invalid_parameter",
  102: "api_missing",
  103: "api_missing",
  104: "api_missing",
  [AMBIGUOUS_PERMISSION_ERROR]: "permission_denied",
  106: "session_expired",
  107: "session_expired",
  114: "invalid_parameter",
  119: "session_expired",
  120: "invalid_parameter",
  150: "session_expired",
  160: "permission_denied",
};

const AUTH_ERRORS: ErrorTable = {
  400: "invalid_credentials",
  401: "account_disabled",
  402: "login_not_permitted",
  403: "otp_required",
  404: "otp_invalid",
  405: "login_not_permitted",
  406: "otp_setup_required",
  407: "address_blocked",
  408: "password_expired",
  409: "password_expired",
  410: "password_expired",
  411: "account_locked",
};

const FILE_STATION_ERRORS: ErrorTable = {
  400: "invalid_parameter",
  402: "busy",
  407: "permission_denied",
  408: "not_found",
  411: "read_only",
  412: "name_too_long",
  413: "name_too_long",
  414: "already_exists",
  415: "quota_exceeded",
  416: "disk_full",
  417: "io_error",
  418: "illegal_name",
  419: "illegal_name",
  420: "illegal_name",
  421: "busy",
  599: "task_missing",
  600: "not_found",
  1002: "destination_missing",
  1003: "already_exists",
  1004: "already_exists",
  1006: "illegal_name",
  1007: "file_too_large",
  1800: "upload_incomplete",
  1801: "upload_incomplete",
  1803: "upload_incomplete",
  1804: "file_too_large",
  1805: "already_exists",
};

const DOWNLOAD_STATION_ERRORS: ErrorTable = {
  400: "torrent_rejected",
  401: "download_task_limit",
  402: "permission_denied",
  403: "destination_missing",
  404: "download_task_changed",
  405: "download_task_changed",
  406: "destination_missing",
  407: "destination_missing",
  408: "not_found",
};

const PHOTO_STATION_ERRORS: ErrorTable = {
  406: "login_not_permitted",
  407: "invalid_credentials",
  408: "account_disabled",
  409: "login_not_permitted",
  410: "account_locked",
  417: "permission_denied",
  456: "invalid_parameter",
  457: "permission_denied",
};

/** These packages are undocumented, so their rejection of a sid does not prove it stale. */
const MEDIA_PACKAGE_ERRORS: ErrorTable = Object.fromEntries(
  SESSION_PROBE_ERRORS.map((errorNumber) => [errorNumber, "permission_denied"]),
);

/** Numbers from 400 up mean different things in different APIs. */
const ERRORS_BY_API_PREFIX: [string, ErrorTable][] = [
  ["SYNO.API.Auth", AUTH_ERRORS],
  ["SYNO.FileStation.", FILE_STATION_ERRORS],
  ["SYNO.DownloadStation", DOWNLOAD_STATION_ERRORS],
  ["SYNO.PhotoStation.", PHOTO_STATION_ERRORS],
  ["SYNO.Photo.", MEDIA_PACKAGE_ERRORS],
  ["SYNO.PhotoTeam.", MEDIA_PACKAGE_ERRORS],
  ["SYNO.VideoStation", MEDIA_PACKAGE_ERRORS],
];

export function getErrorCode(api: string, errorNumber: number): DsmErrorCode {
  const apiErrors = ERRORS_BY_API_PREFIX.find(([prefix]) => api.startsWith(prefix))?.[1];
  return apiErrors?.[errorNumber] ?? COMMON_ERRORS[errorNumber] ?? "unknown";
}
