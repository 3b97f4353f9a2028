import { ApiError, COMMON_ERROR } from "./errors.ts";

/** DSM reads `2024年` as the number 2024 and `true.jpg` as a boolean. */
const JSON_PREFIX = /^(-?\d|true|false|null|["[{])/;

function decodeJsonValue(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return JSON_PREFIX.test(text) ? null : text;
  }
}

function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === "string");
}

/** Splits at commas, honouring the escapes `\,` and `\\`. */
function splitList(text: string): string[] {
  const items = text.match(/(?:\\[\\,]|[^,])+/g) ?? [];
  return items.map((item) => item.replace(/\\([\\,])/g, "$1"));
}

export interface ParameterFormat {
  /** With `JSON`, each value is a JSON literal. Otherwise quotes are part of the value. */
  requestFormat?: "JSON";
  /** The API's own code for a missing or mistyped parameter. */
  invalidParameterCode?: number;
}

/** Typed access to request parameters. One that is read without a default is required. */
export class ParameterReader {
  private readonly values: Record<string, string>;
  private readonly format: ParameterFormat;

  constructor(values: Record<string, string>, format: ParameterFormat) {
    this.values = values;
    this.format = format;
  }

  has(name: string): boolean {
    return this.values[name] !== undefined;
  }

  /** Decodes JSON even in an API whose strings are unquoted. */
  getJson(name: string): unknown {
    const text = this.values[name];
    return text === undefined ? undefined : decodeJsonValue(text);
  }

  getString(name: string, defaultValue?: string): string {
    const value = this.getValue(name, defaultValue);
    if (typeof value !== "string") throw this.createError(name);
    return value;
  }

  getEnum<T extends string>(name: string, members: readonly T[], defaultValue?: T): T {
    const value = this.getString(name, defaultValue);
    const member = members.find((candidate) => candidate === value);
    if (member === undefined) throw this.createError(name);
    return member;
  }

  getNumber(name: string, defaultValue?: number): number {
    const value = Number(this.values[name] ?? defaultValue);
    if (Number.isNaN(value)) throw this.createError(name);
    return value;
  }

  getBoolean(name: string, defaultValue?: boolean): boolean {
    const value = String(this.getValue(name, defaultValue)).toLowerCase();
    if (value !== "true" && value !== "false") throw this.createError(name);
    return value === "true";
  }

  /** A JSON array, or a string that is split at commas. */
  getStringList(name: string, defaultValue?: string[]): string[] {
    const value = this.getValue(name, defaultValue);
    if (typeof value === "string") return splitList(value);
    if (!isStringArray(value)) throw this.createError(name);
    return value;
  }

  /** An optional JSON array, also in an API whose strings are unquoted. */
  getJsonStringList(name: string): string[] {
    const value = this.has(name) ? this.getJson(name) : [];
    if (!isStringArray(value)) throw this.createError(name);
    return value;
  }

  createError(name: string): ApiError {
    const { invalidParameterCode, requestFormat } = this.format;
    if (invalidParameterCode) return new ApiError(invalidParameterCode);
    if (!requestFormat) return new ApiError(COMMON_ERROR.invalidRequest);
    const reason = this.has(name) ? "condition" : "required";
    return new ApiError(COMMON_ERROR.invalidParameter, { name, reason });
  }

  private getValue(name: string, defaultValue: unknown): unknown {
    if (!this.has(name)) return defaultValue;
    return this.format.requestFormat ? this.getJson(name) : this.values[name];
  }
}

interface Page<T> {
  items: T[];
  offset: number;
  total: number;
}

/** Applies `offset` and `limit`. A `limit` below 1 selects every item. */
export function getPage<T>(items: readonly T[], parameters: ParameterReader): Page<T> {
  const offset = parameters.getNumber("offset", 0);
  const limit = parameters.getNumber("limit", 0);
  const end = limit > 0 ? offset + limit : undefined;
  return { items: items.slice(offset, end), offset, total: items.length };
}
