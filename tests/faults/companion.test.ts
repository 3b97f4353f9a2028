import "../support/mocks/nativeModules.ts";
import { generateCertificate } from "@homebay/dev/simulator/http/certificate.ts";
import { submitAsk } from "@homebay/mobile/src/api/companion/ask.ts";
import { listPlans, sendPlanCommand } from "@homebay/mobile/src/api/companion/plans.ts";
import { replacePolicies } from "@homebay/mobile/src/api/companion/privacy.ts";
import { rejectRequests, startAppSession } from "../companion/app/appSession.ts";
import { installAppClock } from "../support/appClock.ts";
import { bindRequestTimeoutsToAppClock, SPIN_UP_DURATION_MS } from "../support/faults.ts";
import { getOutcome, listFaultCases } from "./fixture.ts";

const PLAN_ID = crypto.randomUUID();

const FAULT_INJECTORS = {
  "a dropped connection": ({ companion }, route) => companion.overrides.set(route, () => null),
  "a disk spin-up"({ companion }, route) {
    bindRequestTimeoutsToAppClock();
    companion.overrides.set(route, (runRealHandler) => {
      jest.advanceTimersByTime(SPIN_UP_DURATION_MS);
      return runRealHandler();
    });
  },
  "an expired session"({ companion, simulator }, route) {
    simulator.expireSessions();
    rejectRequests(companion, route, "session_expired");
  },
  "a refusal": ({ companion }, route) => rejectRequests(companion, route, "forbidden"),
  "an HTML error page": ({ companion }, route) =>
    companion.overrides.set(route, () => new Response("<h1>502</h1>", { status: 502 })),
  "truncated JSON": ({ companion }, route) =>
    companion.overrides.set(route, () => new Response('{"items":[{"id')),
  "a certificate change": async ({ companion }) =>
    companion.listener.setCertificate(await generateCertificate()),
};

const FAULT_CASES = listFaultCases({
  "an HTML error page": /容器没有响应，请在 Docker 套件中确认它正在运行/,
  "truncated JSON": /应答不完整.*请重试/,
  "a certificate change": /容器的证书与已信任的不同，请核对后重新信任/,
});

const WRITES = {
  "POST /ask": (session) => submitAsk(session, { text: "找合同" }),
  "POST /plans/{id}/run": (session) => sendPlanCommand(session, PLAN_ID, { action: "run" }),
  "POST /plans/{id}/undo": (session) => sendPlanCommand(session, PLAN_ID, { action: "undo" }),
  "PUT /policies": (session) => replacePolicies(session, { revision: 0, items: [] }),
};

async function startWithFault(route, fault) {
  installAppClock();
  const app = await startAppSession();
  await FAULT_INJECTORS[fault](app, route);
  return app;
}

test.each(FAULT_CASES)("a read that meets %s ends in %s", async (fault, expectedOutcome) => {
  const { session } = await startWithFault("GET /plans", fault);

  expect(await getOutcome(session, listPlans(session, {}))).toMatch(expectedOutcome);
});

describe.each(Object.entries(WRITES))("%s", (route, sendRequest) => {
  test.each(FAULT_CASES)(
    "%s ends in %s, with no repeated write",
    async (fault, expectedOutcome) => {
      const { companion, session } = await startWithFault(route, fault);

      const outcome = await getOutcome(session, sendRequest(session));

      expect(outcome).toMatch(expectedOutcome);
      const requests = companion.requests.filter((request) => request.route === route);
      expect(requests).toHaveLength(fault === "a certificate change" ? 0 : 1);
    },
  );
});
