import { isNativeError } from "node:util/types";
import { ApiError } from "../webapi/errors.ts";

export const FILE_ERROR = {
  invalidParameter: 400,
  unknown: 401,
  notPermitted: 407,
  notFound: 408,
  readOnlyFileSystem: 411,
  nameTooLong: 412,
  alreadyExists: 414,
  noSpace: 416,
  illegalPath: 418,
  unknownTask: 599,
  searchDirectoryInaccessible: 600,
  invalidDestination: 1002,
  copyMoveConflict: 1003,
  typeConflict: 1004,
  createFailed: 1100,
  renameFailed: 1200,
  invalidContentLength: 1800,
  missingFileName: 1802,
} as const;

const CODES_BY_ERRNO: Record<string, number> = {
  EACCES: FILE_ERROR.notPermitted,
  EEXIST: FILE_ERROR.alreadyExists,
  ENAMETOOLONG: FILE_ERROR.nameTooLong,
  ENOENT: FILE_ERROR.notFound,
  ENOSPC: FILE_ERROR.noSpace,
  ENOTDIR: FILE_ERROR.notFound,
  EROFS: FILE_ERROR.readOnlyFileSystem,
};

/** The File Station code for an `ApiError` or an error from `node:fs`. */
export function getFileErrorCode(error: unknown): number {
  if (error instanceof ApiError) return error.code;
  const errno = isNativeError(error) && "code" in error ? String(error.code) : "";
  return CODES_BY_ERRNO[errno] ?? FILE_ERROR.unknown;
}
