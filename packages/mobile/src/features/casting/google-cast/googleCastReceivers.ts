import { withTimeout } from "es-toolkit";
import {
  CastContext,
  MediaPlayerIdleReason,
  MediaPlayerState,
  MediaStreamType,
  type RemoteMediaClient,
} from "react-native-google-cast";
import {
  CastError,
  type Receiver,
  type ReceiverConnection,
  type ReceiverStatus,
} from "../receiver.ts";

const CONNECT_TIMEOUT_MS = 20_000;

const STATES: Record<MediaPlayerState, ReceiverStatus["state"]> = {
  [MediaPlayerState.BUFFERING]: "buffering",
  [MediaPlayerState.IDLE]: "stopped",
  [MediaPlayerState.LOADING]: "buffering",
  [MediaPlayerState.PAUSED]: "paused",
  [MediaPlayerState.PLAYING]: "playing",
};

function createErrorMapper(code: CastError["code"]): (error: unknown) => never {
  return (error) => {
    throw new CastError(code, `Google Cast request failed with ${String(error)}`);
  };
}

async function getStatus(client: RemoteMediaClient): Promise<ReceiverStatus> {
  const status = await client.getMediaStatus();
  const durationSec = status?.mediaInfo?.streamDuration ?? null;
  const isFinished = status?.idleReason === MediaPlayerIdleReason.FINISHED;
  return {
    state: STATES[status?.playerState ?? MediaPlayerState.IDLE],
    // `status.streamPosition` is the position at the last state change.
    positionSec: isFinished ? durationSec : await client.getStreamPosition(),
    durationSec,
    mediaUrl: status?.mediaInfo?.contentUrl ?? null,
  };
}

/** `startSession` resolves as soon as the attempt begins; events report how it ends. */
async function startSession(deviceId: string): Promise<RemoteMediaClient> {
  const manager = CastContext.getSessionManager();
  const subscriptions: { remove(): void }[] = [];
  const waitForSession = (): Promise<RemoteMediaClient> =>
    new Promise((resolve, reject) => {
      subscriptions.push(
        manager.onSessionStarted((session) => resolve(session.client)),
        manager.onSessionStartFailed((_, message) => reject(new Error(message))),
      );
      manager.startSession(deviceId).then((isStarting) => {
        if (!isStarting) reject(new Error(`No session can start on device ${deviceId}`));
      }, reject);
    });
  try {
    return await withTimeout(waitForSession, CONNECT_TIMEOUT_MS);
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** The SDK resumes the session of an earlier launch by itself, and then starts no second one. */
async function getMediaClient(deviceId: string): Promise<RemoteMediaClient> {
  const manager = CastContext.getSessionManager();
  const resumedSession = await manager.getCurrentCastSession();
  if (resumedSession) {
    if ((await resumedSession.getCastDevice())?.deviceId === deviceId) return resumedSession.client;
    await manager.endCurrentSession();
  }
  return startSession(deviceId);
}

async function connectToDevice(deviceId: string): Promise<ReceiverConnection> {
  const client = await getMediaClient(deviceId).catch(createErrorMapper("unreachable"));
  const throwRejection = createErrorMapper("command_rejected");
  return {
    load: ({ url, title, mimeType }) =>
      client
        .loadMedia({
          autoplay: true,
          mediaInfo: {
            contentUrl: url,
            contentType: mimeType,
            streamType: MediaStreamType.BUFFERED,
            metadata: { type: "movie", title },
          },
        })
        .catch(createErrorMapper("format_rejected")),
    play: () => client.play().catch(throwRejection),
    pause: () => client.pause().catch(throwRejection),
    seek: (position) => client.seek({ position }).catch(throwRejection),
    stop: () => client.stop().catch(throwRejection),
    getStatus: () => getStatus(client).catch(createErrorMapper("unreachable")),
    close: () => CastContext.getSessionManager().endCurrentSession(),
  };
}

/** Returns the devices that the SDK has found so far, except speakers. */
export async function listGoogleCastReceivers(): Promise<Receiver[]> {
  const devices = await CastContext.getDiscoveryManager().getDevices();
  return devices
    .filter((device) => device.capabilities.includes("VideoOut"))
    .map(({ deviceId, friendlyName, ipAddress }) => ({
      id: deviceId,
      name: friendlyName,
      protocol: "googleCast",
      // Android formats it as `hostname/192.168.1.20`.
      address: ipAddress.replace(/.*\//, ""),
      connect: () => connectToDevice(deviceId),
    }));
}
