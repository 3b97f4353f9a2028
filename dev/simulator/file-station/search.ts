import { randomBytes } from "node:crypto";
import { createSuccess, type Envelope } from "../http/response.ts";
import { toEpochSeconds } from "../nasTime.ts";
import { type DirectoryEntry, sortByKey, walkDirectory } from "../volume/directories.ts";
import { FILE_ERROR } from "../volume/fileErrors.ts";
import type { NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall, MethodHandlers } from "../webapi/api.ts";
import { ApiError } from "../webapi/errors.ts";
import { getPage, type ParameterReader } from "../webapi/parameters.ts";
import {
  compileNamePattern,
  describeFile,
  filterAndSortEntries,
  getUpperCaseExtension,
} from "./entries.ts";
import { BackgroundTask, getTaskKey } from "./tasks.ts";

interface SearchResult extends DirectoryEntry {
  file: NasFile;
}

interface Search {
  task: BackgroundTask;
  results: SearchResult[];
}

function createResultFilter(parameters: ParameterReader): (result: SearchResult) => boolean {
  const namePattern = compileNamePattern(parameters.getString("pattern", ""));
  const extensions = parameters.getStringList("extension", []).map((item) => item.toUpperCase());
  // Without `filetype`, DSM leaves directories out.
  const fileType = parameters.getEnum("filetype", ["all", "dir", "file"], "file");

  return ({ file, name, isDirectory }) =>
    !file.isInRecycleBin &&
    (fileType === "all" || isDirectory === (fileType === "dir")) &&
    (extensions.length === 0 ||
      (!isDirectory && extensions.includes(getUpperCaseExtension(name)))) &&
    namePattern.test(name);
}

function startSearch(
  volume: Volume,
  stepDelayMs: number,
  { account, parameters }: ApiCall,
): Search {
  const hasCriterion = parameters.has("pattern") || parameters.has("extension");
  const isMatch = createResultFilter(parameters);
  const task = new BackgroundTask(stepDelayMs);
  const results: SearchResult[] = [];

  async function visitFile(file: NasFile, isDirectory: boolean): Promise<void> {
    const result = { file, name: file.name, isDirectory };
    if (isMatch(result)) results.push(result);
    if (isDirectory) await task.waitForNextStep();
  }

  void task.run(parameters.getStringList("folder_path"), async (nasPath) => {
    if (!hasCriterion) throw new ApiError(FILE_ERROR.invalidParameter);
    const directory = volume.resolvePath(nasPath, account);
    directory.assertReadable();
    await walkDirectory(directory, visitFile);
  });
  return { task, results };
}

function listResults({ task, results }: Search, parameters: ParameterReader): Envelope {
  if (task.errors.length > 0) throw new ApiError(FILE_ERROR.searchDirectoryInaccessible);
  const additionalKeys = parameters.getStringList("additional", []);
  const resultsByName = sortByKey(
    results.filter(({ file }) => file.exists()),
    ({ name }) => name.toLowerCase(),
  );
  const entries = filterAndSortEntries(resultsByName, parameters, ({ file }) => file);
  const { items, offset, total } = getPage(entries, parameters);
  // Unlike in List, the default `limit` of 0 selects nothing.
  const selectedItems = parameters.getNumber("limit", 0) === 0 ? [] : items;
  const files = selectedItems.map(({ file }) => describeFile(file, additionalKeys));
  return createSuccess({ files, finished: task.isFinished, offset, total });
}

export function createSearchMethods(volume: Volume, stepDelayMs: number): MethodHandlers {
  const searches = new Map<string, Search>();

  return {
    start: (call) => {
      // The leading digits make an unquoted `taskid` match no task.
      const taskId = `${toEpochSeconds(Date.now())}${randomBytes(4).toString("hex").toUpperCase()}`;
      searches.set(getTaskKey(call, taskId), startSearch(volume, stepDelayMs, call));
      return createSuccess({ taskid: taskId });
    },
    list: (call) => {
      const search = searches.get(getTaskKey(call));
      return search ? listResults(search, call.parameters) : createSuccess({ finished: true });
    },
    stop: (call) => {
      searches.get(getTaskKey(call))?.task.stop();
      return createSuccess();
    },
    clean: (call) => {
      searches.delete(getTaskKey(call));
      return createSuccess();
    },
  };
}
