import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

export function createTestPickers(cacheDirectory: string) {
  let nextFiles = [];

  function createPickedFile({ name, content = name, mtimeMs = null }) {
    const uri = path.join(cacheDirectory, randomUUID());
    mkdirSync(cacheDirectory, { recursive: true });
    writeFileSync(uri, content);
    return { uri, name, sizeBytes: Buffer.byteLength(content), mtimeMs };
  }

  const pickFiles = async () => nextFiles.splice(0).map(createPickedFile);
  const pickFile = async () => (await pickFiles())[0] ?? null;

  const pickers = {
    /** "camera", "gallery" or "location". */
    deniedPermission: null,
    /** Sets what the next picker returns, as `{ name, content, mtimeMs }`. Later ones are dismissed. */
    setNextFiles(files) {
      nextFiles = [...files];
    },
    requestPermission: async (source) => pickers.deniedPermission !== source,
    requestMediaLocation: async () => pickers.deniedPermission !== "location",
    takePhoto: pickFile,
    recoverPhoto: pickFile,
    pickMedia: pickFiles,
    pickFiles,
    pickFile,
  };
  return pickers;
}
