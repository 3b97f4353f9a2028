import { mapValues, pickBy } from "es-toolkit";
import { z } from "zod";
import type { MountOptions } from "./file-index/mounts.ts";
import { isLoopbackHost } from "./nas/loopback.ts";

/** Below the app's 15-second request timeout. */
const ASK_RESPONSE_WAIT_MS = 10_000;
/** Hibernating disks take about 25 seconds to spin up. */
const INDEX_WAIT_MS = 30_000;

const providerSchema = z
  .string()
  .toLowerCase()
  .pipe(
    z.enum([
      "anthropic",
      "deepseek",
      "moonshot",
      "ollama",
      "openai",
      "openai-compatible",
      "qwen",
      "zhipu",
    ]),
  );
type Provider = z.infer<typeof providerSchema>;

const PROVIDERS_WITH_OPTIONAL_KEY: Provider[] = ["ollama", "openai-compatible"];

const urlSchema = z
  .string()
  .pipe(z.url({ protocol: /^https?$/, error: "Expected an HTTP(S) URL" }));
const apiKeySchema = z.string().regex(/^[\x21-\x7e]+$/, "Expected ASCII text without spaces");
const fingerprintSchema = z
  .string()
  .transform((text) => text.replace(/[\s:：]/g, "").toLowerCase())
  .pipe(z.string().regex(/^[0-9a-f]{64}$/, "Expected 64 hexadecimal digits"));

const environmentSchema = z.object({
  NAS_URL: urlSchema,
  NAS_CERT_SHA256: fingerprintSchema.optional(),
  MODEL_PROVIDER: providerSchema,
  MODEL_BASE_URL: urlSchema,
  MODEL_API_KEY: apiKeySchema.optional(),
  MODEL_NAME: z.string(),
  VISION_PROVIDER: providerSchema.default("openai-compatible"),
  VISION_BASE_URL: urlSchema.optional(),
  VISION_API_KEY: apiKeySchema.optional(),
  VISION_NAME: z.string().optional(),
  ASK_TIMEOUT_SECONDS: z.coerce.number().positive().max(3600).default(180),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8790),
  DATA_DIRECTORY: z.string().default("/data"),
  MOUNT_ROOT: z.string().default("/"),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["silent", "error", "warn", "info"]))
    .default("info"),
});
type Environment = z.infer<typeof environmentSchema>;

export interface NasConfig {
  url: string;
  /** Lower-case hex. */
  certSha256: string | undefined;
}

export interface ModelConfig {
  provider: Provider;
  baseUrl: string;
  apiKey: string | undefined;
  name: string;
}

export interface Config extends MountOptions {
  nas: NasConfig;
  model: ModelConfig;
  visionModel: ModelConfig | null;
  askTimeoutMs: number;
  /** How long `POST /ask` waits before it answers 202. */
  askResponseWaitMs: number;
  /** How long an ask waits for the rescan that precedes it. */
  indexWaitMs: number;
  port: number;
  logLevel: Environment["LOG_LEVEL"];
}

/** Its message names the variables at fault, never their values. */
export class ConfigError extends Error {}

function readNasConfig({ NAS_URL, NAS_CERT_SHA256 }: Environment): NasConfig {
  const { origin, protocol, hostname } = new URL(NAS_URL);
  if (protocol === "http:" && (NAS_CERT_SHA256 || !isLoopbackHost(hostname))) {
    throw new ConfigError("NAS_URL: Expected HTTPS, except for a loopback host without a pin");
  }
  return { url: origin, certSha256: NAS_CERT_SHA256 };
}

function readModelConfig(
  environment: Environment,
  prefix: "MODEL" | "VISION",
  baseUrl: string,
  name: string,
): ModelConfig {
  const provider = environment[`${prefix}_PROVIDER`];
  const apiKey = environment[`${prefix}_API_KEY`];
  if (!apiKey && !PROVIDERS_WITH_OPTIONAL_KEY.includes(provider)) {
    throw new ConfigError(`${prefix}_API_KEY: Required for provider ${provider}`);
  }
  // Providers' guides often show the whole endpoint.
  const urlWithoutEndpoint = baseUrl.replace(/\/(chat\/completions|messages)\/?$/, "");
  return { provider, baseUrl: urlWithoutEndpoint, apiKey, name };
}

/** The main model's key is reused only together with its URL. */
function readVisionConfig(environment: Environment, model: ModelConfig): ModelConfig | null {
  const { VISION_NAME, VISION_BASE_URL, VISION_API_KEY } = environment;
  if (!VISION_NAME) {
    if (!VISION_BASE_URL && !VISION_API_KEY) return null;
    throw new ConfigError("VISION_NAME: Required with VISION_BASE_URL or VISION_API_KEY");
  }
  if (VISION_BASE_URL) return readModelConfig(environment, "VISION", VISION_BASE_URL, VISION_NAME);
  return { ...model, name: VISION_NAME, apiKey: VISION_API_KEY ?? model.apiKey };
}

export function loadConfig(variables: Record<string, string | undefined>): Config {
  // DSM's Docker form keeps empty rows, and pasted values often end in a space.
  const trimmedVariables = mapValues(variables, (value) => value?.trim());
  const result = environmentSchema.safeParse(pickBy(trimmedVariables, Boolean), {
    error: (issue) => (issue.input === undefined ? "Required" : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
    throw new ConfigError(lines.join("\n"));
  }

  const environment = result.data;
  const { MODEL_BASE_URL, MODEL_NAME } = environment;
  const model = readModelConfig(environment, "MODEL", MODEL_BASE_URL, MODEL_NAME);
  return {
    nas: readNasConfig(environment),
    model,
    visionModel: readVisionConfig(environment, model),
    askTimeoutMs: environment.ASK_TIMEOUT_SECONDS * 1000,
    askResponseWaitMs: ASK_RESPONSE_WAIT_MS,
    indexWaitMs: INDEX_WAIT_MS,
    port: environment.PORT,
    dataDirectory: environment.DATA_DIRECTORY,
    mountRoot: environment.MOUNT_ROOT,
    logLevel: environment.LOG_LEVEL,
  };
}
