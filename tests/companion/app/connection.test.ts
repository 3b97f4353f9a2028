import "../../support/mocks/nativeModules.ts";
import { startFakeCompanion } from "@homebay/dev/fake-companion/index.ts";
import { generateCertificate } from "@homebay/dev/simulator/http/certificate.ts";
import { getCompanionHealth } from "@homebay/mobile/src/api/companion/health.ts";
import { getPolicies } from "@homebay/mobile/src/api/companion/privacy.ts";
import { getConnectionStatus } from "@homebay/mobile/src/stores/connectionStatus.ts";
import { updateServer } from "@homebay/mobile/src/stores/servers.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { registerCleanup } from "../../support/cleanup.ts";
import { rejectRequests, startAppSession } from "./appSession.ts";

let simulator, companion, session;

beforeEach(async () => {
  ({ simulator, companion, session } = await startAppSession());
});

test("a changed address receives no sid unless it answers as a companion", async () => {
  await getCompanionHealth(session);
  const otherService = await startFakeCompanion(simulator.certificate);
  registerCleanup(() => otherService.listener.stop());
  rejectRequests(otherService, "GET /health", "not_found");

  await updateServer(session.serverId, { companionUrl: otherService.url });

  await expect(getPolicies(session)).rejects.toThrow("此地址不是助手容器");
  expect(otherService.requests).toMatchObject([{ route: "GET /health", authorization: undefined }]);
});

test("a container that changed its API version asks for an update", async () => {
  await getCompanionHealth(session);

  companion.state.health.apiVersion += 1;

  await expect(getCompanionHealth(session)).rejects.toThrow("容器与应用的版本不匹配");
});

test("a certificate other than that of the NAS is reported and receives no request", async () => {
  const certificate = await generateCertificate();
  companion.listener.setCertificate(certificate);

  await expect(getPolicies(session)).rejects.toMatchObject({ presentedSha256: certificate.sha256 });

  expect(companion.requests).toEqual([]);
});

test("an unreachable companion leaves the NAS online", async () => {
  await companion.listener.stop();

  await expect(getPolicies(session)).rejects.toThrow("容器地址没有应答");

  expect(getConnectionStatus(session.serverId).state).toBe("online");
});

test("the NAS is offline once it fails to answer too", async () => {
  await Promise.all([companion.listener.stop(), simulator.stopListening()]);

  await expect(getPolicies(session)).rejects.toMatchObject({ code: "unreachable" });

  expect(getConnectionStatus(session.serverId).state).toBe("offline");
});

test.each(["session_address_mismatch", "session_expired"])(
  "%s from the companion alone keeps the session",
  async (code) => {
    rejectRequests(companion, "GET /policies", code);

    await expect(getPolicies(session)).rejects.toThrow("信任的代理服务器");

    expect(findSession(session.serverId)).toBe(session);
  },
);

test("a sid that the NAS rejects too ends the session", async () => {
  rejectRequests(companion, "GET /policies", "session_expired");
  simulator.expireSessions();

  await expect(getPolicies(session)).rejects.toMatchObject({ name: "DsmError" });

  expect(findSession(session.serverId)).toBeUndefined();
});
