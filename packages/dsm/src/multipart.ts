interface MultipartForm {
  /** Random text for the boundary, such as a UUID. */
  boundaryToken: string;
  /** Sent in their order and before the file, as DSM requires. */
  fields: Record<string, string | number>;
  /** `name` is sent as raw UTF-8, so it must contain no quote, backslash or line break. */
  file: { fieldName: string; name: string; contentType: string };
}

/** The request body is `bodyPrefix` as UTF-8, the file's bytes, and `bodySuffix`. */
export interface MultipartEnvelope {
  contentType: string;
  bodyPrefix: string;
  bodySuffix: string;
}

export function createMultipartEnvelope({
  boundaryToken,
  fields,
  file,
}: MultipartForm): MultipartEnvelope {
  const boundary = `homebay-${boundaryToken}`;
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`,
  );
  const fileHeaders = `${partStart}"${file.fieldName}"; filename="${file.name}"\r\nContent-Type: ${file.contentType}\r\n\r\n`;
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    bodyPrefix: fieldParts.join("") + fileHeaders,
    bodySuffix: `\r\n--${boundary}--\r\n`,
  };
}
