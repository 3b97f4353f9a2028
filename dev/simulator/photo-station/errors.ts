/** Photo Station's own codes. The login codes mean something else in DSM. */
export const PHOTO_STATION_ERROR = {
  noPrivilege: 406,
  wrongCredentials: 407,
  tooManyAttempts: 410,
  invalidListParameter: 456,
  invalidThumbnailParameter: 501,
  thumbnailDenied: 502,
  thumbnailMissing: 504,
  invalidDownloadParameter: 506,
  downloadDenied: 507,
} as const;
