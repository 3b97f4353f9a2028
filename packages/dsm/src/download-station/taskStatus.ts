import type { DownloadFailureReason, DownloadTask } from "@homebay/shared";

type TaskStatus = Pick<DownloadTask, "state" | "phase" | "unrecognizedStatus" | "failureReason">;

const DEFAULT_STATUS: TaskStatus = {
  state: "waiting",
  phase: null,
  unrecognizedStatus: null,
  failureReason: null,
};

const STATUSES: Partial<Record<string, Partial<TaskStatus>>> = {
  waiting: { state: "waiting" },
  filehosting_waiting: { state: "waiting" },
  hash_checking: { state: "waiting", phase: "verifying" },
  downloading: { state: "downloading" },
  finishing: { state: "downloading", phase: "finishing" },
  extracting: { state: "downloading", phase: "extracting" },
  paused: { state: "paused" },
  finished: { state: "finished" },
  seeding: { state: "finished", phase: "seeding" },
};

const FAILURE_REASONS: Partial<Record<string, DownloadFailureReason>> = {
  broken_link: "brokenLink",
  file_not_exist: "brokenLink",
  timeout: "sourceTimeout",
  try_it_later: "sourceUnavailable",
  required_premium_account: "sourceRestricted",
  private_video: "sourceRestricted",
  not_supported_type: "sourceUnsupported",
  ftp_encryption_not_supported_type: "sourceUnsupported",
  task_encryption: "sourceUnsupported",
  encryption: "sourceUnsupported",
  destination_not_exist: "destinationMissing",
  destination_denied: "destinationDenied",
  name_too_long: "nameTooLong",
  encrypted_name_too_long: "nameTooLong",
  disk_full: "diskFull",
  exceed_max_destination_size: "diskFull",
  exceed_max_temp_size: "diskFull",
  extract_failed_disk_full: "diskFull",
  quota_reached: "quotaExceeded",
  extract_failed_quota_reached: "quotaExceeded",
  exceed_max_file_system_size: "fileTooLarge",
  extract_failed: "extractionFailed",
  extract_failed_invalid_archive: "extractionFailed",
  extract_failed_wrong_password: "extractionPassword",
  torrent_duplicate: "duplicate",
  missing_python: "pythonMissing",
  unknown: "unknown",
};

/** The cause of a failure is either `errorDetail` or the `status` itself. */
export function parseTaskStatus(status: string, errorDetail = ""): TaskStatus {
  const failureReason =
    status === "error" ? (FAILURE_REASONS[errorDetail] ?? "unknown") : FAILURE_REASONS[status];
  if (failureReason) return { ...DEFAULT_STATUS, state: "error", failureReason };
  return { ...DEFAULT_STATUS, ...(STATUSES[status] ?? { unrecognizedStatus: status }) };
}
