export const CONNECTION_ERROR_CODES = [
  "certificate_changed",
  "certificate_untrusted",
  "tls_failed",
  "unreachable",
  "timeout",
  "connection_lost",
  "redirected",
  "local_network_denied",
] as const;

/** `timeout` is a connect or handshake timeout, not a slow response. */
export type ConnectionErrorCode = (typeof CONNECTION_ERROR_CODES)[number];

/** A request failed below the application protocol. */
export class ConnectionError extends Error {
  override readonly name = "ConnectionError";
  readonly code: ConnectionErrorCode;
  /** Fingerprint of the rejected certificate, with the two certificate codes. */
  readonly presentedSha256: string | undefined;

  constructor(code: ConnectionErrorCode, presentedSha256?: string) {
    super(`Connection failed: ${code}`);
    this.code = code;
    this.presentedSha256 = presentedSha256;
  }
}

export function isConnectionErrorCode(value: unknown): value is ConnectionErrorCode {
  return CONNECTION_ERROR_CODES.some((code) => code === value);
}
