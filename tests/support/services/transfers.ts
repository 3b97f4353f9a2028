import { randomUUID } from "node:crypto";
import { existsSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { nodeFileTransport } from "@homebay/dev/node-files/fileTransport.ts";
import { createNodeLocalFiles } from "@homebay/dev/node-files/localFiles.ts";
import { registerCleanup } from "../cleanup.ts";
import { createTestFileDestinations } from "./fileDestinations.ts";
import { createTestPickers } from "./pickers.ts";

function listFilesRecursively(directory: string) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function createTestTransferServices() {
  const rootDirectory = path.join(tmpdir(), `homebay-phone-${randomUUID()}`);
  registerCleanup(() => rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 }));
  const localFiles = createNodeLocalFiles(rootDirectory);

  return {
    localFiles: {
      ...localFiles,
      /** The paths of all files in the app's storage and cache. */
      listAppFiles: () =>
        [localFiles.getStorageUri(), localFiles.getCacheUri()].flatMap(listFilesRecursively),
    },
    fileTransport: { ...nodeFileTransport },
    pickers: createTestPickers(localFiles.getCacheUri("picked")),
    fileDestinations: createTestFileDestinations(path.join(rootDirectory, "downloads")),
  };
}
