import { getErrorMessage } from "@homebay/mobile/src/lib/errorMessage.ts";
import { getConnectionStatus } from "@homebay/mobile/src/stores/connectionStatus.ts";
import { useSessionStore } from "@homebay/mobile/src/stores/sessions.ts";
import { getTransferQueue } from "@homebay/mobile/src/features/transfers/accountQueues.ts";
import { installAppClock } from "../support/appClock.ts";
import { addTestServer, signInAsAdmin } from "../support/appSession.ts";
import { FAULT_MESSAGES, SPIN_UP_DURATION_MS } from "../support/faults.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { startTestSimulator } from "../support/simulator.ts";
import { SAMPLE_HLS_DIRECTORY } from "../support/videoLibrary.ts";
import { waitUntil } from "../support/waitUntil.ts";

export const VIDEO_PATH = "/video/a.mp4";

export const SUCCESS = "success";
const SIGN_IN_SCREEN = "the Sign In screen";
const CERTIFICATE_SCREEN = "the changed certificate screen";

const DEFAULT_OUTCOMES = {
  ...FAULT_MESSAGES,
  "an expired session": SIGN_IN_SCREEN,
  "a certificate change": CERTIFICATE_SCREEN,
};

/** Pairs each of the seven faults with its expected outcome: `exceptions[fault]`, or the default. */
export function listFaultCases(exceptions) {
  return Object.entries({ ...DEFAULT_OUTCOMES, ...exceptions });
}

/** The app's data layer, signed in to a NAS that has something for each operation to work on. */
export async function startSignedInApp(simulatorOptions = {}) {
  installAppClock();
  const simulator = await startTestSimulator({
    downloadStation: { tasks: [{ title: "a.iso" }] },
    // A task that starts during a spin-up is still running when the app checks its result.
    fileStation: { taskStepDelayMs: SPIN_UP_DURATION_MS },
    videoStation: { videos: [{ nasPath: VIDEO_PATH, hlsDirectory: SAMPLE_HLS_DIRECTORY }] },
    ...simulatorOptions,
  });
  writeNasFiles(simulator, {
    "/photo/a.txt": "a",
    "/photo/target/": "",
    "/photo/#recycle/b.txt": "b",
    [VIDEO_PATH]: "video",
  });
  const { services, server } = await addTestServer(simulator);
  const session = await signInAsAdmin(server);
  simulator.requests.length = 0;
  return { simulator, services, server, session, client: session.client };
}

/**
 * Waits for `operation`, which rejects, or resolves to the message that it reported. Returns the
 * screen that the end of the session leads to, or else the message, or else `SUCCESS`.
 */
export async function getOutcome({ serverId }, operation: Promise<unknown>) {
  const result = await operation.catch(getErrorMessage);
  if (getConnectionStatus(serverId).state === "blocked") return CERTIFICATE_SCREEN;
  if (useSessionStore.getState().endReasons[serverId] === "expired") return SIGN_IN_SCREEN;
  return typeof result === "string" ? result : SUCCESS;
}

/** Returns the error message of the only transfer, its state if it is waiting, or null if done. */
export async function waitForTransfer(session) {
  const queue = getTransferQueue(session);
  await waitUntil(() => !queue.isBusy());
  const { state, errorMessage } = queue.list.get(queue.list.getDisplayIds()[0]);
  return state === "done" ? null : (errorMessage ?? state);
}
