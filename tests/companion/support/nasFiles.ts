import { createHash } from "node:crypto";
import { readdirSync, readFileSync, rmSync, utimesSync } from "node:fs";
import path from "node:path";
import { writeNasFiles } from "../../support/nasFiles.ts";

const SAMPLE_SHARES_DIRECTORY = path.join(__dirname, "../../../dev/simulator/samples/shares");

export function readSample(nasPath) {
  return readFileSync(path.join(SAMPLE_SHARES_DIRECTORY, nasPath));
}

/** Takes contents by path, or a list of paths, each of which becomes its file's content. */
export function writeFiles(simulator, files) {
  const toEntry = (nasPath) => [nasPath, nasPath];
  writeNasFiles(simulator, Array.isArray(files) ? Object.fromEntries(files.map(toEntry)) : files);
}

export function setMtime(simulator, nasPath, isoTime) {
  utimesSync(simulator.getLocalPath(nasPath), new Date(isoTime), new Date(isoTime));
}

function mapFiles(simulator, transformContent) {
  const volumeDirectory = path.join(simulator.rootDirectory, "volume1");
  const localPaths = readdirSync(volumeDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return Object.fromEntries(
    localPaths.map((localPath) => [
      localPath.slice(volumeDirectory.length),
      transformContent(readFileSync(localPath)),
    ]),
  );
}

/** Returns the text of every file on the volume, by path. */
export function readFiles(simulator) {
  return mapFiles(simulator, String);
}

export function hashFiles(simulator) {
  return mapFiles(simulator, (content) => createHash("sha256").update(content).digest("hex"));
}

/** Keeps the shares and the accounts' homes. */
export function removeAllFiles(simulator) {
  const listChildren = (directory) =>
    readdirSync(directory).map((name) => path.join(directory, name));
  const rootDirectories = listChildren(path.join(simulator.rootDirectory, "volume1")).flatMap(
    (share) => (path.basename(share) === "homes" ? listChildren(share) : share),
  );
  for (const entry of rootDirectories.flatMap(listChildren)) rmSync(entry, { recursive: true });
}
