import { ClientRequest } from "node:http";
import { createErrorPage } from "@homebay/dev/simulator/http/response.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { waitFor } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { advanceAppClock } from "./appClock.ts";
import { registerCleanup } from "./cleanup.ts";
import { findRequests } from "./simulator.ts";

const SPIN_UP_DURATION_MS = 25_000;

/** Node times requests out with socket timers, which the app clock does not move. */
function bindRequestTimeoutsToAppClock() {
  const spy = jest.spyOn(ClientRequest.prototype, "setTimeout");
  spy.mockImplementation(function (timeoutMs, onTimeout) {
    if (onTimeout) setTimeout(onTimeout, timeoutMs);
    return this;
  });
  registerCleanup(() => spy.mockRestore());
}

async function runDuringSpinUp(simulator, call, runAction) {
  bindRequestTimeoutsToAppClock();
  simulator.overrideResponse(call, (_, runRealHandler) =>
    delay(SPIN_UP_DURATION_MS).then(runRealHandler),
  );
  await runAction();
  await waitFor(() => expect(findRequests(simulator, call.api, call.method)).not.toEqual([]));
  await advanceAppClock(SPIN_UP_DURATION_MS);
}

async function runAfterCertificateChange(simulator, _call, runAction) {
  await simulator.replaceCertificate();
  await runAction();
}

function createResponseFault(response) {
  return (simulator, call, runAction) => {
    simulator.overrideResponse(call, () => response);
    return runAction();
  };
}

/** Each function runs `runAction` so that the DSM call `call` meets the fault. */
export const FAULTS = {
  "a dropped connection": createResponseFault({ dropConnection: true }),
  "a disk spin-up": runDuringSpinUp,
  "an expired session": createResponseFault(createFailure(106)),
  "a refusal": createResponseFault(createFailure(105)),
  "an HTML error page": createResponseFault(createErrorPage(502)),
  "truncated JSON": createResponseFault({ status: 200, body: '{"data":{"tot' }),
  "a certificate change": runAfterCertificateChange,
};
