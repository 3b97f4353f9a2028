import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { Simulator } from "@homebay/dev/simulator/index.ts";

/** Writes files by NAS path. A path that ends in a slash becomes a directory. */
export function writeNasFiles(simulator: Simulator, files: Record<string, string | Uint8Array>) {
  for (const [nasPath, content] of Object.entries(files)) {
    const isDirectory = nasPath.endsWith("/");
    const localPath = simulator.getLocalPath(isDirectory ? nasPath.slice(0, -1) : nasPath);
    mkdirSync(isDirectory ? localPath : path.dirname(localPath), { recursive: true });
    if (!isDirectory) writeFileSync(localPath, content);
  }
}

export function readNasFile(simulator: Simulator, nasPath: string) {
  return readFileSync(simulator.getLocalPath(nasPath), "utf8");
}

export function listNasDirectory(simulator: Simulator, nasPath: string) {
  return readdirSync(simulator.getLocalPath(nasPath)).sort();
}
