export const TASK_ERROR = {
  none: 0,
  uploadFailed: 400,
  destinationDenied: 402,
  destinationMissing: 403,
  unknownTask: 404,
  invalidAction: 405,
  noDefaultDestination: 406,
} as const;
