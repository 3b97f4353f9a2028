import { z } from "zod";

/** DSM sends many numbers as decimal strings. Unlike `z.coerce`, this rejects null and "". */
export const numericSchema = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number),
]);

/** A reading that DSM can omit or blank: null, never 0. */
export const optionalNumericSchema = numericSchema.nullable().catch(null);

/** The last second of the year 9999. */
const MAX_EPOCH_SECONDS = 253_402_300_799;
/** The first second of the year 0. */
const MIN_EPOCH_SECONDS = -62_167_219_200;

/** An absent or corrupt timestamp becomes 0, where `toISOString` would throw or misformat it. */
export const epochSecondsSchema = numericSchema
  .pipe(z.number().min(MIN_EPOCH_SECONDS).max(MAX_EPOCH_SECONDS))
  .catch(0);

/** DSM can send an empty list as null, or omit it. */
export function createListSchema<Element>(element: z.ZodType<Element>): z.ZodType<Element[]> {
  return z
    .array(element)
    .nullish()
    .transform((elements) => elements ?? []);
}

/** For calls whose `data` is absent or not used. */
export const ignoredDataSchema = z.unknown().transform(() => undefined);
