import type { DsmClient } from "@homebay/dsm";
import type { RouteConfig } from "../../../api/routeConfig.ts";
import type { TransportRequest } from "../../../services/fileTransport.ts";
import type { TransferServices } from "../../../services/transfers.ts";
import type { StagingArea } from "./stagingArea.ts";

type RouteOptions = Pick<RouteConfig, "headers" | "bodyPrefix" | "bodySuffix" | "resources">;

export interface TransferRoute {
  getBaseUrl: () => Promise<string>;
  close: () => Promise<void>;
}

/** The part of a session that transfers use. */
export interface TransferConnection {
  client: DsmClient;
  openRoute: (options: Partial<RouteOptions>) => Promise<TransferRoute>;
}

export type FileServices = Omit<TransferServices, "pickers">;
export type AttemptOptions = Pick<TransportRequest, "signal" | "onProgress">;

export interface DownloadDirectory {
  uri: string;
  /** Null for the app's directory in iOS Files. */
  name: string | null;
}

/** Everything that the queue takes from the app. Nothing in this directory imports React Native. */
export interface QueueContext {
  services: FileServices;
  staging: StagingArea;
  /** Returns nothing while transfers must wait, such as offline or signed out. */
  getConnection: () => TransferConnection | undefined;
  getDownloadDirectory: () => DownloadDirectory | null;
}
