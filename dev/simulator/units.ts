export const MEBIBYTE = 1024 ** 2;
export const GIBIBYTE = 1024 ** 3;
export const TEBIBYTE = 1024 ** 4;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
