import { spawn } from "node:child_process";
import { once } from "node:events";
import { noop } from "es-toolkit";
import { UnreadableFileError } from "../errors.ts";

/** The user and group "nobody". */
const UNPRIVILEGED_ID = 65_534;
const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_OUTPUT_BYTES = 4 * 1024 * 1024;

export interface ParserRequest {
  command: string;
  commandArguments: string[];
  /** Standard input: bytes or an open file descriptor. A parser is never given a path. */
  input: Uint8Array | number;
  signal: AbortSignal;
  timeoutMs?: number;
}

/** Returns the standard output. The process has no privileges and cannot see the API key. */
export async function runParser(request: ParserRequest): Promise<Buffer> {
  const { command, commandArguments, input, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const isRoot = process.getuid?.() === 0;
  const child = spawn(command, commandArguments, {
    ...(isRoot && { uid: UNPRIVILEGED_ID, gid: UNPRIVILEGED_ID }),
    cwd: "/",
    // Expo's typings, which share a compilation with this file in dev/, require NODE_ENV.
    env: { PATH: process.env.PATH, NODE_ENV: process.env.NODE_ENV },
    stdio: [typeof input === "number" ? input : "pipe", "pipe", "ignore"],
    killSignal: "SIGKILL",
    signal,
  });
  const timer = setTimeout(() => child.kill("SIGKILL"), timeoutMs);
  // A parser that rejects its input closes the pipe early; the exit code reports that.
  child.stdin?.on("error", noop).end(input);

  const chunks: Buffer[] = [];
  let byteCount = 0;
  child.stdout?.on("data", (chunk: Buffer) => {
    byteCount += chunk.length;
    if (byteCount > MAX_OUTPUT_BYTES) child.kill("SIGKILL");
    else chunks.push(chunk);
  });

  await once(child, "close").finally(() => clearTimeout(timer));
  if (child.exitCode !== 0 || byteCount === 0) {
    const status = String(child.exitCode ?? child.signalCode);
    throw new UnreadableFileError(`${command} ended with ${status} after ${byteCount} bytes`);
  }
  return Buffer.concat(chunks);
}
