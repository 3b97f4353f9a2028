import { ClientRequest } from "node:http";
import { createErrorPage } from "@homebay/dev/simulator/http/response.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { registerCleanup } from "./cleanup.ts";

export const SPIN_UP_DURATION_MS = 25_000;

/** What the app says after each fault, unless an operation has something more exact to say. */
export const FAULT_MESSAGES = {
  "a dropped connection": /连接中断，请重试/,
  "a disk spin-up": /硬盘可能正在从休眠中唤醒，请重试/,
  "an expired session": /登录已过期，请重新登录/,
  "a refusal": /NAS 未授予此操作的权限/,
  "an HTML error page": /NAS 返回了无法识别的内容，请稍后重试/,
  "truncated JSON": /NAS 返回了无法识别的内容，请稍后重试/,
  "a certificate change": /证书已更改，请核对后重新信任/,
};

/** Node times requests out with socket timers, which the app clock does not move. */
export function bindRequestTimeoutsToAppClock() {
  const spy = jest.spyOn(ClientRequest.prototype, "setTimeout");
  spy.mockImplementation(function (timeoutMs, onTimeout) {
    if (onTimeout) setTimeout(onTimeout, timeoutMs);
    return this;
  });
  registerCleanup(() => spy.mockRestore());
}

function injectSpinUp(simulator, call) {
  bindRequestTimeoutsToAppClock();
  simulator.overrideResponse(call, (_, runRealHandler) => {
    jest.advanceTimersByTime(SPIN_UP_DURATION_MS);
    return runRealHandler();
  });
}

function injectSessionExpiry(simulator, call) {
  simulator.overrideResponse(call, (_, runRealHandler) => {
    simulator.expireSessions();
    simulator.expirePhotoStationSessions();
    return runRealHandler();
  });
}

function createResponseInjector(response) {
  return (simulator, call) => simulator.overrideResponse(call, () => response);
}

const FAULT_INJECTORS = {
  "a dropped connection": createResponseInjector({ dropConnection: true }),
  "a disk spin-up": injectSpinUp,
  "an expired session": injectSessionExpiry,
  "a refusal": createResponseInjector(createFailure(105)),
  "an HTML error page": createResponseInjector(createErrorPage(502)),
  "truncated JSON": createResponseInjector({
    status: 200,
    headers: { "Content-Type": "application/json" },
    body: '{"data":{"tot',
  }),
  "a certificate change": (simulator) => simulator.replaceCertificate(),
};

/** From now on, the DSM call `{ api, method }` meets `fault`. A spin-up needs the app clock. */
export async function injectFault(simulator, call, fault: keyof typeof FAULT_MESSAGES) {
  await FAULT_INJECTORS[fault](simulator, call);
}
