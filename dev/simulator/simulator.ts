import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { ADMIN_ACCOUNT, DEFAULT_ACCOUNTS, findAccount, type SimulatorAccount } from "./accounts.ts";
import { PowerController } from "./core/power.ts";
import { createDsmApis } from "./dsmApis.ts";
import {
  type Certificate,
  generateCertificate,
  loadCachedCertificate,
} from "./http/certificate.ts";
import { Listener } from "./http/listener.ts";
import type { SimulatorRequest } from "./http/request.ts";
import {
  type OverrideHandler,
  type RequestFilter,
  RequestPipeline,
  type WebApplication,
} from "./http/requestPipeline.ts";
import type { SimulatorOptions } from "./options.ts";
import { PhotoStationSessions } from "./photo-station/auth.ts";
import { createPhotoStationApplication } from "./photo-station/index.ts";
import { installSamples } from "./sampleData.ts";
import { DEFAULT_SHARES, type ShareSettings } from "./volume/shares.ts";
import { Volume } from "./volume/volume.ts";
import { createDsmApplication } from "./webapi/dispatcher.ts";
import { SessionStore } from "./webapi/sessions.ts";

const LOOPBACK_ADDRESS = "127.0.0.1";

/** An account, or its name. */
type AccountReference = string | { name: string };

export interface Simulator {
  readonly host: string;
  readonly port: number;
  /** Undefined unless Photo Station is installed. It presents the same certificate. */
  readonly photoStationPort: number | undefined;
  /** The current certificate's fingerprint, in lower-case hexadecimal. */
  readonly certificateSha256: string;
  /** The current certificate with its key, for a server that DSM would front. */
  readonly certificate: Certificate;
  /** The NAS's `/`: a share is at `<rootDirectory>/volume1/<name>`. `close` removes it. */
  readonly rootDirectory: string;
  /** Every request so far, in order of arrival. */
  readonly requests: SimulatorRequest[];
  /** `account` matters only under `/home`. Default: the administrator. */
  getLocalPath: (nasPath: string, account?: AccountReference) => string;
  /** Answers matching requests with `handler`. Returns a function that removes the override. */
  overrideResponse: (filter: RequestFilter, handler: OverrideHandler) => () => void;
  updateShare: (name: string, settings: ShareSettings) => void;
  /** Returns a sid as if `account` had logged in from `clientAddress`. */
  createSession: (account: AccountReference, clientAddress?: string) => string;
  /** Invalidates every DSM sid. Photo Station tokens stay valid. */
  expireSessions: () => void;
  expirePhotoStationSessions: () => void;
  /** Ends open connections, and resolves to the new fingerprint. */
  replaceCertificate: () => Promise<string>;
  /** Refuses connections until `startListening`. Sessions stay valid. */
  stopListening: () => Promise<void>;
  /** Also powers the NAS on after a shutdown, or ends a reboot early. */
  startListening: () => Promise<void>;
  close: () => Promise<void>;
}

function getAccount(accounts: SimulatorAccount[], reference: AccountReference): SimulatorAccount {
  const name = typeof reference === "string" ? reference : reference.name;
  const account = findAccount(accounts, name);
  if (!account) throw new Error(`No account has the name "${name}"`);
  return account;
}

async function removeDirectory(directory: string): Promise<void> {
  // A background task can still be writing there.
  await rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

async function createSimulator(
  rootDirectory: string,
  givenOptions: SimulatorOptions,
): Promise<Simulator> {
  const { accounts = DEFAULT_ACCOUNTS, shares = DEFAULT_SHARES } = givenOptions;
  const volume = new Volume(rootDirectory, shares, accounts);
  const options = givenOptions.withSamples ? installSamples(volume, givenOptions) : givenOptions;
  const { host = LOOPBACK_ADDRESS, useHttps = true, cacheDirectory } = options;
  let certificate = await (cacheDirectory
    ? loadCachedCertificate(cacheDirectory)
    : generateCertificate());

  const sessions = new SessionStore(options.ipBinding ?? "off");
  const photoStationSessions = new PhotoStationSessions(accounts);
  const pipeline = new RequestPipeline();
  const power = new PowerController(() => {
    sessions.clear();
    photoStationSessions.clear();
  });

  function addListener(application: WebApplication, port = 0): Listener {
    const handleRequest = pipeline.createRequestListener(application);
    const listener = new Listener(
      { host, port },
      useHttps ? certificate : undefined,
      handleRequest,
    );
    power.listeners.push(listener);
    return listener;
  }

  const dsmApis = createDsmApis({ accounts, volume, sessions, power }, options);
  const dsmListener = addListener(createDsmApplication(dsmApis, sessions), options.port);
  const photoStationListener = options.packages?.includes("PhotoStation")
    ? addListener(
        createPhotoStationApplication(volume, photoStationSessions, options.photoStation),
        options.photoStation?.port,
      )
    : undefined;

  return {
    host,
    get port(): number {
      return dsmListener.port;
    },
    get photoStationPort(): number | undefined {
      return photoStationListener?.port;
    },
    get certificateSha256(): string {
      return certificate.sha256;
    },
    get certificate(): Certificate {
      return certificate;
    },
    rootDirectory,
    requests: pipeline.requests,
    getLocalPath: (nasPath, account) =>
      volume.resolvePath(nasPath, account ? getAccount(accounts, account) : ADMIN_ACCOUNT)
        .localPath,
    overrideResponse: (filter, handler) => pipeline.addOverride(filter, handler),
    updateShare: (name, settings) => volume.updateShare(name, settings),
    createSession: (account, clientAddress = LOOPBACK_ADDRESS) =>
      sessions.createSession(getAccount(accounts, account), clientAddress),
    expireSessions: () => sessions.clear(),
    expirePhotoStationSessions: () => photoStationSessions.clear(),
    replaceCertificate: async () => {
      certificate = await generateCertificate();
      for (const listener of power.listeners) listener.setCertificate(certificate);
      return certificate.sha256;
    },
    stopListening: () => power.stopListening(),
    startListening: () => power.startListening(),
    close: async () => {
      await power.stopListening();
      await removeDirectory(rootDirectory);
    },
  };
}

/** Starts a simulated DSM 6.2 NAS. A failed start leaves no directory or listener behind. */
export async function startSimulator(options: SimulatorOptions = {}): Promise<Simulator> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), "homebay-simulator-"));
  let simulator: Simulator | undefined;
  try {
    simulator = await createSimulator(rootDirectory, options);
    await simulator.startListening();
    return simulator;
  } catch (error) {
    await simulator?.stopListening();
    await removeDirectory(rootDirectory);
    throw error;
  }
}
