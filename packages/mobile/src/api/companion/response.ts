import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from "@homebay/shared/companion";
import type { z } from "zod";
import { CompanionError, type CompanionFailureCode } from "./errors.ts";

interface CompanionResponse {
  status: number;
  data: unknown;
}

function getFailureCode({ status, data }: CompanionResponse): CompanionFailureCode {
  const body = errorResponseSchema.safeParse(data);
  if (body.success) return body.data.error.code;
  // DSM's reverse proxy can replace these bodies with its own error page.
  if (status === HTTP_STATUS_BY_ERROR_CODE.forbidden) return "forbidden";
  if (status === HTTP_STATUS_BY_ERROR_CODE.not_found) return "not_found";
  return status >= 500 ? "not_running" : "invalid_response";
}

export function parseCompanionResponse<Data>(
  response: CompanionResponse,
  schema: z.ZodType<Data>,
): Data {
  if (response.status >= 400) throw new CompanionError(getFailureCode(response));
  const body = schema.safeParse(response.data);
  if (!body.success) throw new CompanionError("invalid_response");
  return body.data;
}
