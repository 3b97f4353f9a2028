/** Accepts the unambiguous mistakes that models make in arguments. Each retry would cost a turn. */
import { attempt, mapValues, omitBy } from "es-toolkit";
import { z } from "zod";

/** As in 2025, 2025-02, 2025/2/1, 20250201, 2025年2月1日 and 2025-02-01T00:00:00. */
const DATE_PATTERN = /^(\d{4})[-/.年]?(\d\d?)?[-/.月]?(\d\d?)?日?(?:[T ]\d\d?:.*)?$/;

function isEmptyArgument(value: unknown): boolean {
  return value === null || value === "";
}

/** Models often send null or "" for an optional argument that they mean to leave out. */
function removeEmptyArguments(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.filter((item) => !isEmptyArgument(item)).map(removeEmptyArguments);
  }
  if (typeof value !== "object" || value === null) return value;
  return mapValues(omitBy(value, isEmptyArgument), removeEmptyArguments);
}

/** For an object or an array, which models also send as JSON text. */
export function normalizeStructure(value: unknown): unknown {
  if (typeof value !== "string" || !/^\s*[[{]/.test(value)) return removeEmptyArguments(value);
  const [, parsedValue] = attempt((): unknown => JSON.parse(value));
  return removeEmptyArguments(parsedValue ?? value);
}

/** Also accepts a single item. */
export function createListSchema<Schema extends z.ZodArray>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => [normalizeStructure(value)].flat(), schema);
}

function toIsoDate(text: string, bound: "first" | "last"): string {
  const defaults = bound === "first" ? { month: 1, day: 1 } : { month: 12, day: 31 };
  const [, year, month = defaults.month, day = defaults.day] = DATE_PATTERN.exec(text) ?? [];
  if (!year) return text;
  const dayCount = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
  return [year, month, Math.min(Number(day), dayCount)]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

/** Gives `YYYY-MM-DD`. A year or a month stands for its first or last day. */
export function createDateSchema(bound: "first" | "last"): z.ZodType<string> {
  return z
    .string()
    .transform((text) => toIsoDate(text, bound))
    .pipe(z.iso.date("Expected YYYY-MM-DD"));
}
