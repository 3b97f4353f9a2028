import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

/** Commands run here, and all other paths are relative to it, so they also work in a chroot. */
export const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");
export const MODULE_DIRECTORY = "packages/mobile/modules/nas-proxy";
const CACHE_DIRECTORY = ".cache/native";

export type Command = [program: string, ...programArguments: string[]];

const resolvePath = (relativePath: string) => path.join(REPOSITORY_ROOT, relativePath);

export function listSourceFiles(directory: string, extension: string) {
  const names = readdirSync(resolvePath(directory)).filter((name) => name.endsWith(extension));
  return names.map((name) => path.join(directory, name));
}

export function runCommand([program, ...programArguments]: Command) {
  return promisify(execFile)(program, programArguments, { cwd: REPOSITORY_ROOT });
}

/** Returns the output's path. Compiles only when a source or the command has changed. */
export async function compileCached(
  outputName: string,
  sourcePaths: string[],
  createCommand: (outputPath: string) => Command,
) {
  const hash = createHash("sha256").update(createCommand(outputName).join(" "));
  for (const sourcePath of sourcePaths) hash.update(readFileSync(resolvePath(sourcePath)));
  const outputPath = path.join(CACHE_DIRECTORY, `${hash.digest("hex").slice(0, 16)}-${outputName}`);

  if (!existsSync(resolvePath(outputPath))) {
    const partialPath = path.join(CACHE_DIRECTORY, `partial-${process.pid}-${outputName}`);
    mkdirSync(resolvePath(CACHE_DIRECTORY), { recursive: true });
    await runCommand(createCommand(partialPath));
    renameSync(resolvePath(partialPath), resolvePath(outputPath));
  }
  return outputPath;
}
