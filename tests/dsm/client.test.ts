import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import { getAccountName, logOut } from "@homebay/dsm";
import { listDownloadTasks } from "@homebay/dsm/download-station";
import { createMomentsLibrary } from "@homebay/dsm/photos";
import { getVideoCapabilities } from "@homebay/dsm/video-station";
import { startSignedInNas } from "../support/dsmClient.ts";
import { findRequests } from "../support/simulator.ts";

const USER_API = { api: "SYNO.Core.NormalUser" };
const DROPPED_CONNECTION = { dropConnection: true };

describe("error 105", () => {
  test("on one call is a refusal", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse(USER_API, () => createFailure(105));

    await expect(getAccountName(client)).rejects.toMatchObject({ code: "permission_denied" });
  });

  test("on every call is an expired session", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse({}, () => createFailure(105));

    await expect(getAccountName(client)).rejects.toMatchObject({ code: "session_expired" });
  });

  test("on concurrent calls causes one probe", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse(USER_API, () => createFailure(105));
    simulator.overrideResponse({ api: "SYNO.DSM.Info" }, async (_, runRealHandler) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      return runRealHandler();
    });

    await Promise.allSettled([
      getAccountName(client),
      getAccountName(client),
      getAccountName(client),
    ]);

    expect(findRequests(simulator, "SYNO.DSM.Info")).toHaveLength(1);
  });

  test("decides nothing when the probe fails on the network", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse(USER_API, () => createFailure(105));
    simulator.overrideResponse({ api: "SYNO.DSM.Info" }, () => DROPPED_CONNECTION);

    await expect(getAccountName(client)).rejects.toMatchObject({ code: "connection_lost" });
  });
});

describe.each([
  ["SYNO.PhotoTeam.Browse.Timeline", (client) => createMomentsLibrary(client, "shared").listDays()],
  ["SYNO.VideoStation.Info", (client) => getVideoCapabilities(client)],
])("error 119 from %s", (api, sendCall) => {
  test("is a refusal while DSM accepts the sid", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse({ api }, () => createFailure(119));

    await expect(sendCall(client)).rejects.toMatchObject({ code: "permission_denied" });
  });

  test("is an expired session when DSM rejects the sid too", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse({}, () => createFailure(119));

    await expect(sendCall(client)).rejects.toMatchObject({ code: "session_expired" });
  });
});

describe("a dropped connection", () => {
  test("repeats a read", async () => {
    const { client, simulator } = await startSignedInNas();
    const restoreResponse = simulator.overrideResponse(USER_API, () => {
      restoreResponse();
      return DROPPED_CONNECTION;
    });

    expect(await getAccountName(client)).toBe("admin");
  });

  test("never repeats a write", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse({ method: "logout" }, () => DROPPED_CONNECTION);

    await expect(logOut(client)).rejects.toMatchObject({ code: "connection_lost" });
    expect(findRequests(simulator, "SYNO.API.Auth", "logout")).toHaveLength(1);
  });
});

test.each([
  ["an HTML error page", { status: 502, body: "<html>Bad Gateway</html>" }],
  ["truncated JSON", { status: 200, body: '{"success":true,"data":{"user' }],
  ["a missing required field", createSuccess({})],
])("%s is an invalid response", async (_, response) => {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse(USER_API, () => response);

  await expect(getAccountName(client)).rejects.toMatchObject({ code: "invalid_response" });
});

test("an unlisted error number is kept for display", async () => {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse(USER_API, () => createFailure(3333));

  await expect(getAccountName(client)).rejects.toMatchObject({
    code: "unknown",
    errorNumber: 3333,
  });
});

test("an aborted signal cancels a call in flight", async () => {
  const { client, simulator } = await startSignedInNas();
  const controller = new AbortController();
  simulator.overrideResponse(USER_API, () => new Promise(() => controller.abort()));

  await expect(getAccountName(client, controller.signal)).rejects.toMatchObject({
    code: "cancelled",
  });
});

test("a NAS that does not listen is unreachable", async () => {
  const { client, simulator } = await startSignedInNas();
  await simulator.stopListening();

  await expect(getAccountName(client)).rejects.toMatchObject({ code: "unreachable" });
});

test("a call to an API that the NAS does not list fails locally", async () => {
  const { client } = await startSignedInNas({ packages: [] });

  await expect(
    listDownloadTasks(client, { account: "admin", isAdmin: true }),
  ).rejects.toMatchObject({ code: "api_missing" });
});
