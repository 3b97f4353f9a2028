import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import path from "node:path";

/** Returns the program's full path, or fails with its name. */
export function findProgram(name: string): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const programPath = directories.map((directory) => path.join(directory, name)).find(existsSync);
  if (!programPath) throw new Error(`Missing prerequisite: ${name} is not on PATH`);
  return programPath;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

export function listFilesRecursively(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
