import { existsSync, mkdirSync, renameSync } from "node:fs";
import path from "node:path";
import { zip } from "es-toolkit";
import { createSuccess, type Envelope } from "../http/response.ts";
import { FILE_ERROR, getFileErrorCode } from "../volume/fileErrors.ts";
import type { NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall } from "../webapi/api.ts";
import { ApiError } from "../webapi/errors.ts";
import type { ParameterReader } from "../webapi/parameters.ts";
import { describeFile } from "./entries.ts";

function getPathNamePairs(parameters: ParameterReader, pathParameter: string): [string, string][] {
  const nasPaths = parameters.getStringList(pathParameter);
  const names = parameters.getStringList("name");
  if (nasPaths.length !== names.length) throw parameters.createError("name");
  return zip(nasPaths, names);
}

export function createDirectories(volume: Volume, { account, parameters }: ApiCall): Envelope {
  const additionalKeys = parameters.getStringList("additional", []);
  const recursive = parameters.getBoolean("force_parent", false);
  const directories = getPathNamePairs(parameters, "folder_path").map(([parentPath, name]) => {
    try {
      const directory = volume.resolvePath(parentPath, account).getValidatedChild(name);
      directory.assertWritable();
      mkdirSync(directory.localPath, { recursive });
      return describeFile(directory, additionalKeys);
    } catch (error) {
      const innerError = { code: getFileErrorCode(error), path: `${parentPath}/${name}` };
      throw new ApiError(FILE_ERROR.createFailed, [innerError]);
    }
  });
  return createSuccess({ folders: directories });
}

function renameFile(source: NasFile, name: string, additionalKeys: string[]): object {
  const target = source.parent.getValidatedChild(name);
  source.assertReadable();
  source.assertRemovable();
  const targetLocalPath = path.join(path.dirname(source.localPath), name);
  if (existsSync(targetLocalPath)) throw new ApiError(FILE_ERROR.alreadyExists);
  renameSync(source.localPath, targetLocalPath);
  // A renamed share root is no longer a shared folder.
  if (source.isShareRoot) return { isdir: true, name, path: `/${name}` };
  return describeFile(target, additionalKeys);
}

export function renameFiles(volume: Volume, { account, parameters }: ApiCall): Envelope {
  const additionalKeys = parameters.getStringList("additional", []);
  const files = getPathNamePairs(parameters, "path").map(([nasPath, name]) => {
    try {
      return renameFile(volume.resolvePath(nasPath, account), name, additionalKeys);
    } catch (error) {
      const innerError = { code: getFileErrorCode(error), path: nasPath };
      throw new ApiError(FILE_ERROR.renameFailed, [innerError]);
    }
  });
  return createSuccess({ files });
}
