export interface ReceiverMedia {
  /** A token URL on the phone's Wi-Fi address. */
  url: string;
  title: string;
  mimeType: string;
  sizeBytes: number;
}

export interface ReceiverStatus {
  state: "playing" | "paused" | "buffering" | "stopped";
  /** Null when the receiver does not report it. */
  positionSec: number | null;
  durationSec: number | null;
  mediaUrl: string | null;
}

/** The remote control of one receiver. Each method rejects with a `CastError`. */
export interface ReceiverConnection {
  /** Replaces whatever the receiver is playing, and starts from the beginning. */
  load(media: ReceiverMedia): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seek(positionSec: number): Promise<void>;
  stop(): Promise<void>;
  getStatus(): Promise<ReceiverStatus>;
  close(): Promise<void>;
}

export interface Receiver {
  id: string;
  name: string;
  protocol: "dlna" | "googleCast";
  address: string;
  connect(): Promise<ReceiverConnection>;
}

type CastErrorCode = "command_rejected" | "format_rejected" | "start_timeout" | "unreachable";

export class CastError extends Error {
  override readonly name = "CastError";
  readonly code: CastErrorCode;

  constructor(code: CastErrorCode, context: string) {
    super(`${context}: ${code}`);
    this.code = code;
  }
}
