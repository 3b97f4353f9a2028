import { z } from "zod";
import { getErrorCode } from "./errorNumbers.ts";
import { DsmError } from "./errors.ts";

export interface DsmCall {
  api: string;
  method: string;
}

const failureSchema = z.object({ code: z.number(), errors: z.unknown().optional() });
const envelopeSchema = z.discriminatedUnion("success", [
  z.object({ success: z.literal(true), data: z.unknown().optional() }),
  z.object({ success: z.literal(false), error: failureSchema }),
]);
const innerErrorsSchema = z.array(z.object({ code: z.number() }));
const runningTasksSchema = z.object({ runningTasks: z.array(z.unknown()) });

export function formatCallName({ api, method }: DsmCall): string {
  return `${api} ${method}`;
}

function createFailureError(call: DsmCall, failure: z.infer<typeof failureSchema>): DsmError {
  if (runningTasksSchema.safeParse(failure.errors).success) {
    return new DsmError("tasks_running", formatCallName(call), failure.code);
  }
  // A file operation wraps its cause in a general number, such as 418 inside 1100.
  const errorNumber = innerErrorsSchema.safeParse(failure.errors).data?.[0]?.code ?? failure.code;
  return new DsmError(getErrorCode(call.api, errorNumber), formatCallName(call), errorNumber);
}

function parseJson(call: DsmCall, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new DsmError("invalid_response", `${formatCallName(call)} returned no valid JSON`);
  }
}

export function parseWithSchema<Data>(
  call: DsmCall,
  value: unknown,
  schema: z.ZodType<Data>,
): Data {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join(".") ?? "";
  throw new DsmError("invalid_response", `${formatCallName(call)} field "${fieldPath}"`);
}

/** Returns the response's `data` parsed by `schema`, or throws the failure as a `DsmError`. */
export function parseResponse<Data>(call: DsmCall, text: string, schema: z.ZodType<Data>): Data {
  const envelope = parseWithSchema(call, parseJson(call, text), envelopeSchema);
  if (!envelope.success) throw createFailureError(call, envelope.error);
  return parseWithSchema(call, envelope.data, schema);
}
