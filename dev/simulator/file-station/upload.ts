import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, rm, utimes } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { Mutex } from "es-toolkit";
import { createSuccess, type Envelope } from "../http/response.ts";
import { moveLocalPath } from "../volume/directories.ts";
import { FILE_ERROR, getFileErrorCode } from "../volume/fileErrors.ts";
import type { NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall, MethodHandlers } from "../webapi/api.ts";
import { ApiError } from "../webapi/errors.ts";
import { ParameterReader } from "../webapi/parameters.ts";

type ConflictMode = "overwrite" | "skip" | "fail";

function getConflictMode(parts: ParameterReader, version: number): ConflictMode {
  if (!parts.has("overwrite")) return "fail";
  if (version >= 3) return parts.getEnum("overwrite", ["overwrite", "skip"]);
  return parts.getBoolean("overwrite") ? "overwrite" : "skip";
}

async function commitUpload(
  temporaryPath: string,
  target: NasFile,
  conflictMode: ConflictMode,
): Promise<Envelope> {
  if (target.exists()) {
    if (conflictMode === "skip") return createSuccess({ blSkip: true, file: target.name });
    if (conflictMode === "fail" || target.isDirectory())
      throw new ApiError(FILE_ERROR.alreadyExists);
  }
  await moveLocalPath(temporaryPath, target.localPath);
  return createSuccess({ blSkip: false, file: target.name });
}

export function createUploadMethods(volume: Volume): MethodHandlers {
  // Keeps two uploads of one name from both passing the conflict check.
  const commitMutex = new Mutex();

  async function uploadFile({ account, request }: ApiCall): Promise<Envelope> {
    // Parts are raw text, although the API declares the JSON request format.
    const parts = new ParameterReader(request.parameters, {
      invalidParameterCode: FILE_ERROR.invalidParameter,
    });
    if (!request.headers["content-length"]) throw new ApiError(FILE_ERROR.invalidContentLength);
    if (!request.file?.fileName) throw new ApiError(FILE_ERROR.missingFileName);
    const conflictMode = getConflictMode(parts, request.version);
    const directory = volume.resolvePath(parts.getString("path"), account);
    const target = directory.getValidatedChild(request.file.fileName);
    target.assertWritable();

    const temporaryPath = path.join(volume.rootDirectory, `.upload-${randomUUID()}`);
    try {
      await pipeline(request.file.stream, createWriteStream(temporaryPath));
      if (parts.has("mtime")) {
        const modifiedAtSec = parts.getNumber("mtime") / 1000;
        await utimes(temporaryPath, modifiedAtSec, modifiedAtSec);
      }
      if (parts.getBoolean("create_parents", false)) {
        await mkdir(directory.localPath, { recursive: true });
      }
      await commitMutex.acquire();
      return await commitUpload(temporaryPath, target, conflictMode).finally(() =>
        commitMutex.release(),
      );
    } catch (error) {
      const code = getFileErrorCode(error);
      // An error that is not the file system's comes from a body that ended early.
      throw new ApiError(code === FILE_ERROR.unknown ? FILE_ERROR.invalidContentLength : code);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  return { upload: uploadFile };
}
