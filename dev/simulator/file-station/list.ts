import { createSuccess, type Envelope } from "../http/response.ts";
import { listDirectory } from "../volume/directories.ts";
import { FILE_ERROR, getFileErrorCode } from "../volume/fileErrors.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall, MethodHandlers } from "../webapi/api.ts";
import { ApiError } from "../webapi/errors.ts";
import { getPage } from "../webapi/parameters.ts";
import {
  compileNamePattern,
  describeFile,
  describeShareRoot,
  filterAndSortEntries,
} from "./entries.ts";

function listShares(volume: Volume, { account, parameters }: ApiCall): Envelope {
  const additionalKeys = parameters.getStringList("additional", []);
  const { items, offset, total } = getPage(volume.listShareRoots(account), parameters);
  const shares = items.map((root) => describeShareRoot(root, additionalKeys));
  return createSuccess({ offset, shares, total });
}

function listFiles(volume: Volume, { account, parameters }: ApiCall): Envelope {
  const additionalKeys = parameters.getStringList("additional", []);
  const namePattern = compileNamePattern(parameters.getString("pattern", ""));
  const directory = volume.resolvePath(parameters.getString("folder_path"), account);
  directory.assertReadable();
  if (!directory.isDirectory()) throw new ApiError(FILE_ERROR.notFound);

  const entries = filterAndSortEntries(
    listDirectory(directory).filter(({ name }) => namePattern.test(name)),
    parameters,
    ({ name }) => directory.getChild(name),
  );
  const { items, offset, total } = getPage(entries, parameters);
  const files = items.map(({ name }) => describeFile(directory.getChild(name), additionalKeys));
  return createSuccess({ files, offset, total });
}

/** A path that cannot be read gives an entry with a `code`, inside a successful envelope. */
function getFileInfo(volume: Volume, { account, parameters }: ApiCall): Envelope {
  const additionalKeys = parameters.getStringList("additional", []);
  const files = parameters.getStringList("path").map((nasPath) => {
    try {
      const file = volume.resolvePath(nasPath, account);
      file.assertReadable();
      return describeFile(file, additionalKeys);
    } catch (error) {
      return { code: getFileErrorCode(error), path: nasPath };
    }
  });
  return createSuccess({ files });
}

export function createListMethods(volume: Volume): MethodHandlers {
  return {
    list_share: (call) => listShares(volume, call),
    list: (call) => listFiles(volume, call),
    getinfo: (call) => getFileInfo(volume, call),
  };
}
