import { setTimeout as delay } from "node:timers/promises";
import { ADMIN_ACCOUNT, MEMBER_ACCOUNT, OTP_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { startNas } from "./rawClient.ts";

const GET_INFO = ["SYNO.DSM.Info", 2, "getinfo"];
const LIST_TASKS = ["SYNO.DownloadStation.Task", 1, "list"];

function sendLogin(nas, { name, password }, parameters = {}) {
  return nas.callApi("SYNO.API.Auth", 6, "login", {
    account: name,
    passwd: password,
    ...parameters,
  });
}

describe("login", () => {
  test("returns a sid that works as a cookie", async () => {
    const nas = await startNas();

    const { data } = await sendLogin(nas, MEMBER_ACCOUNT);
    const user = await nas.callApi(
      "SYNO.Core.NormalUser",
      1,
      "get",
      { _sid: "" },
      { Cookie: `id=${data.sid}` },
    );

    expect(user.data.username).toBe("小林");
  });

  test.each([
    [{}, 403],
    [{ otp_code: "4217" }, 404],
    [{ otp_code: "004217", session: "Invented" }, 402],
  ])("with %j a two-step account gets %i", async (parameters, expectedCode) => {
    const nas = await startNas();

    expect((await sendLogin(nas, OTP_ACCOUNT, parameters)).error.code).toBe(expectedCode);
  });

  test("repeated failures block the correct password too", async () => {
    const nas = await startNas({ autoBlockLimit: 1 });

    await sendLogin(nas, { name: "admin", password: "wrong" });

    expect((await sendLogin(nas, ADMIN_ACCOUNT)).error.code).toBe(407);
  });
});

describe("dispatcher", () => {
  test("discovery omits a package that is not installed", async () => {
    const { apis } = await startNas({ packages: ["Moments"] });

    expect(Object.keys(apis)).toContain("SYNO.Photo.Browse.Item");
    expect(Object.keys(apis)).not.toContain("SYNO.DownloadStation.Task");
  });

  test.each([
    [["SYNO.Core.NormalUser", 2, "get"], 103],
    [["SYNO.DSM.Info", 1, "getinfo"], 104],
    [["SYNO.Storage.CGI.Storage", 1, "load_info"], 105],
    [LIST_TASKS, 160],
    [
      ["SYNO.FileStation.CreateFolder", 2, "create", { folder_path: "/photo", name: "2026年" }],
      400,
    ],
  ])("a member's call %j gives %i", async (call, expectedCode) => {
    const account = { ...MEMBER_ACCOUNT, deniedPackages: ["DownloadStation"] };
    const nas = await startNas({ accounts: [account] }, account);

    expect((await nas.callApi(...call)).error.code).toBe(expectedCode);
  });

  test.each([
    [GET_INFO, 119],
    [LIST_TASKS, 105],
  ])("a stale sid on %j gives %i", async (call, expectedCode) => {
    const nas = await startNas();

    nas.simulator.expireSessions();

    expect((await nas.callApi(...call)).error.code).toBe(expectedCode);
  });

  test.each([
    ["trustForwardedFor", { success: true }],
    ["ignoreForwardedFor", { error: { code: 150 } }],
  ])("IP binding %s answers a forwarded request with %j", async (ipBinding, expected) => {
    const nas = await startNas({ ipBinding });
    const sid = nas.simulator.createSession(ADMIN_ACCOUNT, "192.0.2.7");

    const envelope = await nas.callApi(
      ...GET_INFO,
      { _sid: sid },
      { "X-Forwarded-For": "192.0.2.7" },
    );

    expect(envelope).toMatchObject(expected);
  });
});

test("a reboot refuses connections, and then the old sid", async () => {
  const nas = await startNas({ core: { rebootDurationMs: 500 } });
  const isReachable = () =>
    nas.callApi(...GET_INFO).then(
      () => true,
      () => false,
    );

  await nas.callApi("SYNO.Core.System", 1, "reboot");
  while (await isReachable()) await delay(10);
  while (!(await isReachable())) await delay(10);

  expect((await nas.callApi(...GET_INFO)).error.code).toBe(119);
});

test("the system log pages by start and ignores offset", async () => {
  const logEntries = ["a", "b", "c"].map((message) => ({ level: "info", message }));
  const nas = await startNas({ core: { logEntries } });

  const { data } = await nas.callApi("SYNO.Core.SyslogClient.Log", 1, "list", {
    start: 1,
    offset: 2,
    limit: 1,
  });

  expect(data.items).toMatchObject([{ descr: "b" }]);
});

describe("test controls", () => {
  test("an override applies until it is restored", async () => {
    const nas = await startNas();

    const restoreResponse = nas.simulator.overrideResponse({ method: "getinfo" }, () =>
      createFailure(106),
    );
    const overridden = await nas.callApi(...GET_INFO);
    restoreResponse();

    expect(overridden.error.code).toBe(106);
    expect((await nas.callApi(...GET_INFO)).success).toBe(true);
  });

  test("an override can drop the connection", async () => {
    const nas = await startNas();

    nas.simulator.overrideResponse({}, () => ({ dropConnection: true }));

    await expect(nas.callApi(...GET_INFO)).rejects.toMatchObject({ code: "ECONNRESET" });
  });

  test("replaceCertificate changes the certificate that is presented", async () => {
    const { simulator, getContent } = await startNas();
    const previousSha256 = simulator.certificateSha256;

    await simulator.replaceCertificate();

    expect((await getContent(...GET_INFO)).certificateSha256).toBe(simulator.certificateSha256);
    expect(simulator.certificateSha256).not.toBe(previousSha256);
  });
});
