import type { SimulatorAccount } from "../accounts.ts";
import { createSuccess, type Envelope } from "../http/response.ts";
import type { PackageId } from "../packages.ts";
import type { Volume } from "../volume/volume.ts";
import { type AuthenticatedApi, ENTRY_CGI, type MethodHandlers } from "../webapi/api.ts";
import { ApiError, COMMON_ERROR } from "../webapi/errors.ts";
import type { ParameterReader } from "../webapi/parameters.ts";
import { listCatalogPackages, listInstalledPackages } from "./packageCenter.ts";
import type { PowerController } from "./power.ts";
import { describeHomeService, describeShares } from "./shares.ts";
import { describeDiskHealth } from "./smart.ts";
import {
  DEFAULT_DISKS,
  describeStorage,
  type DiskOptions,
  type FileSystemType,
} from "./storage.ts";
import { describeNetwork, describeSystem, describeUtilization } from "./system.ts";
import { createLogMethods, type LogEntryOptions } from "./systemLog.ts";

export interface CoreOptions {
  /** On `ext4`, shares report no size. Default: `btrfs`. */
  fileSystemType?: FileSystemType;
  disks?: DiskOptions[];
  /** The system log, newest first. Default: 240 entries of all levels. */
  logEntries?: LogEntryOptions[];
  /** Without it, the package catalog answers 117. Default: true. */
  hasInternetAccess?: boolean;
  /** How long a reboot refuses connections. Default: 20 seconds. */
  rebootDurationMs?: number;
  /** Keys of tasks that make `reboot` and `shutdown` answer 117 unless `force` is true. */
  blockingTasks?: string[];
}

const DEFAULT_REBOOT_DURATION_MS = 20_000;

function defineAdminApi(
  name: string,
  versions: AuthenticatedApi["versions"],
  methods: MethodHandlers,
): AuthenticatedApi {
  return { ...ENTRY_CGI, name, versions, access: "admin", methods };
}

function describeAccount({ name, otpCode }: SimulatorAccount): object {
  return {
    OTP_enable: Boolean(otpCode),
    OTP_enforced: false,
    email: "",
    fullname: "",
    username: name,
  };
}

function createPowerMethods(power: PowerController, options: CoreOptions): MethodHandlers {
  const { rebootDurationMs = DEFAULT_REBOOT_DURATION_MS, blockingTasks = [] } = options;
  const runAction = (parameters: ParameterReader, action: () => void): Envelope => {
    if (blockingTasks.length > 0 && !parameters.getBoolean("force", false)) {
      throw new ApiError(COMMON_ERROR.internal, { runningTasks: blockingTasks });
    }
    action();
    return createSuccess();
  };
  return {
    reboot: ({ parameters }) => runAction(parameters, () => power.reboot(rebootDurationMs)),
    shutdown: ({ parameters }) => runAction(parameters, () => power.shutDown()),
  };
}

export function createCoreApis(
  volume: Volume,
  power: PowerController,
  packageIds: PackageId[],
  options: CoreOptions = {},
): AuthenticatedApi[] {
  const { fileSystemType = "btrfs", disks = DEFAULT_DISKS, hasInternetAccess = true } = options;

  return [
    {
      ...ENTRY_CGI,
      name: "SYNO.DSM.Info",
      versions: [2, 2],
      access: "account",
      methods: { getinfo: () => createSuccess(describeSystem(power.bootedAtMs)) },
    },
    {
      ...ENTRY_CGI,
      name: "SYNO.Core.NormalUser",
      versions: [1, 2],
      methodVersions: { get: [1, 1] },
      access: "account",
      methods: { get: ({ account }) => createSuccess(describeAccount(account)) },
    },
    defineAdminApi("SYNO.DSM.Network", [2, 2], { list: () => createSuccess(describeNetwork()) }),
    defineAdminApi("SYNO.Core.System.Utilization", [1, 1], {
      get: () => createSuccess(describeUtilization()),
    }),
    defineAdminApi("SYNO.Core.Hardware.FanSpeed", [1, 1], {
      get: () => createSuccess({ cool_fan: "yes", dual_fan_speed: "quietfan", fan_type: 11 }),
    }),
    defineAdminApi("SYNO.Storage.CGI.Storage", [1, 1], {
      load_info: () => createSuccess(describeStorage(disks, fileSystemType)),
    }),
    defineAdminApi("SYNO.Core.Share", [1, 1], {
      list: ({ parameters }) =>
        createSuccess(
          describeShares(volume, parameters.getStringList("additional", []), fileSystemType),
        ),
    }),
    defineAdminApi("SYNO.Core.User.Home", [1, 1], {
      get: () => createSuccess(describeHomeService(volume)),
    }),
    defineAdminApi("SYNO.Storage.CGI.Smart", [1, 1], {
      get_health_info: ({ parameters }) =>
        createSuccess(describeDiskHealth(disks, parameters.getString("device"))),
    }),
    defineAdminApi("SYNO.Core.SyslogClient.Log", [1, 1], createLogMethods(options.logEntries)),
    defineAdminApi("SYNO.Core.Package", [1, 2], {
      list: ({ parameters }) => listInstalledPackages(packageIds, parameters),
    }),
    defineAdminApi("SYNO.Core.Package.Server", [1, 2], {
      list: () => listCatalogPackages(hasInternetAccess),
    }),
    {
      ...defineAdminApi("SYNO.Core.System", [1, 3], createPowerMethods(power, options)),
      methodVersions: { reboot: [1, 1], shutdown: [1, 1] },
    },
  ];
}
