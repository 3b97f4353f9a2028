export interface TransportRequest {
  url: string;
  fileUri: string;
  /** Rejects the request. */
  signal: AbortSignal;
  onProgress: (bytesDone: number) => void;
}

/** Streams between a file and a URL without passing the bytes through JavaScript. */
export interface FileTransport {
  /** POSTs the file as the whole body, with a Content-Length. Resolves for any HTTP status. */
  uploadFile(request: TransportRequest): Promise<{ status: number; body: string }>;
  /**
   * Rejects unless the status is 2xx. Where a failed download leaves its bytes in `fileUri`, the
   * next call continues them with a range request.
   */
  downloadFile(request: TransportRequest): Promise<void>;
}
