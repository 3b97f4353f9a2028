import { HOSTNAME } from "../core/system.ts";
import { createSuccess } from "../http/response.ts";
import { FILE_ERROR } from "../volume/fileErrors.ts";
import type { Volume } from "../volume/volume.ts";
import { type AuthenticatedApi, ENTRY_CGI, type MethodHandlers } from "../webapi/api.ts";
import { createCopyMoveOperation } from "./copyMove.ts";
import { createDeleteOperation } from "./delete.ts";
import { createDirSizeOperation } from "./dirSize.ts";
import { downloadFiles, getThumbnail } from "./download.ts";
import { createListMethods } from "./list.ts";
import { createDirectories, renameFiles } from "./naming.ts";
import { createSearchMethods } from "./search.ts";
import { createTaskMethods } from "./tasks.ts";
import { createUploadMethods } from "./upload.ts";

export interface FileStationOptions {
  /** A pause before each path of a background task and each directory of a search. Default: 0. */
  taskStepDelayMs?: number;
}

function defineApi(
  shortName: string,
  versions: AuthenticatedApi["versions"],
  methods: MethodHandlers,
): AuthenticatedApi {
  return {
    ...ENTRY_CGI,
    name: `SYNO.FileStation.${shortName}`,
    versions,
    access: "account",
    packageId: "FileStation",
    unboundMethods: ["download"],
    invalidParameterCode: FILE_ERROR.invalidParameter,
    methods,
  };
}

export function createFileStationApis(
  volume: Volume,
  { taskStepDelayMs = 0 }: FileStationOptions = {},
): AuthenticatedApi[] {
  const bindTaskMethods = (createOperation: typeof createCopyMoveOperation): MethodHandlers =>
    createTaskMethods(taskStepDelayMs, (call) => createOperation(volume, call));

  return [
    defineApi("Info", [1, 2], {
      get: ({ account }) =>
        createSuccess({ hostname: HOSTNAME, is_manager: account.isAdmin, support_sharing: true }),
    }),
    defineApi("List", [1, 2], createListMethods(volume)),
    defineApi("Search", [1, 2], createSearchMethods(volume, taskStepDelayMs)),
    defineApi("Thumb", [1, 2], { get: (call) => getThumbnail(volume, call) }),
    defineApi("Download", [1, 2], { download: (call) => downloadFiles(volume, call) }),
    defineApi("Upload", [2, 3], createUploadMethods(volume)),
    defineApi("CreateFolder", [1, 2], { create: (call) => createDirectories(volume, call) }),
    defineApi("Rename", [1, 2], { rename: (call) => renameFiles(volume, call) }),
    defineApi("CopyMove", [1, 3], bindTaskMethods(createCopyMoveOperation)),
    defineApi("Delete", [1, 2], bindTaskMethods(createDeleteOperation)),
    defineApi("DirSize", [1, 2], bindTaskMethods(createDirSizeOperation)),
  ];
}
