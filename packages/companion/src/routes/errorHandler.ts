import { DsmError, hasDsmErrorCode } from "@homebay/dsm";
import { isAddressMismatchError } from "@homebay/dsm/address-binding";
import { ConnectionError } from "@homebay/shared";
import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from "@homebay/shared/companion";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { RequestError } from "../errors.ts";

function toErrorBody(error: FastifyError): ErrorResponse["error"] {
  const { message, statusCode = 500 } = error;
  if (error instanceof RequestError) return { code: error.code, message };
  if (isAddressMismatchError(error)) return { code: "session_address_mismatch", message };
  if (hasDsmErrorCode(error, "session_expired")) return { code: "session_expired", message };
  if (hasDsmErrorCode(error, "permission_denied")) return { code: "forbidden", message };
  if (error instanceof DsmError || error instanceof ConnectionError) {
    return { code: "nas_unreachable", message };
  }
  // Fastify's own errors: a body that is too large, is not JSON, or fails its schema.
  if (statusCode < 500) return { code: "invalid_request", message };
  return { code: "internal_error", message: "Unexpected error; see the container's log" };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const body = toErrorBody(error);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[body.code];
  if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
  return reply.code(statusCode).send({ error: body });
}
