import { inspect } from "node:util";
import { ADMIN_ACCOUNT, MEMBER_ACCOUNT, OTP_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { getAccountName, isAdministrator, logOut } from "@homebay/dsm";
import { signInToSimulator, startSignedInNas } from "../support/dsmClient.ts";
import { findRequests, startTestSimulator } from "../support/simulator.ts";

describe("logIn", () => {
  test("accepts a Chinese account and a password with reserved characters", async () => {
    const { client } = await startSignedInNas({}, MEMBER_ACCOUNT);

    expect(await getAccountName(client)).toBe("小林");
  });

  test("puts no parameter in the URL", async () => {
    const { simulator } = await startSignedInNas({}, MEMBER_ACCOUNT);

    expect(findRequests(simulator, "SYNO.API.Auth")).toMatchObject([{ url: "/webapi/auth.cgi" }]);
  });

  test("keeps the leading zeros of a one-time code", async () => {
    const { client } = await startSignedInNas({}, { ...OTP_ACCOUNT, otpCode: "004217" });

    expect(await getAccountName(client)).toBe(OTP_ACCOUNT.name);
  });

  test.each([
    ["invalid_credentials", { ...ADMIN_ACCOUNT, password: "wrong" }],
    ["otp_required", { ...OTP_ACCOUNT, otpCode: undefined }],
    ["otp_invalid", { ...OTP_ACCOUNT, otpCode: "4217" }],
  ])("rejects with %s", async (code, account) => {
    await expect(startSignedInNas({}, account)).rejects.toMatchObject({ code });
  });

  test("keeps the password out of the error when the transport fails", async () => {
    const simulator = await startTestSimulator();
    simulator.overrideResponse({ method: "login" }, () => ({
      status: 200,
      headers: { "content-length": "99", connection: "close" },
      body: "{",
    }));

    const error = await signInToSimulator(simulator, MEMBER_ACCOUNT).catch((cause) => cause);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain("rice");
  });

  test("sends an unrequested SynoToken back on later calls", async () => {
    const simulator = await startTestSimulator();
    simulator.overrideResponse({ method: "login" }, async (_, runRealHandler) => {
      const response = await runRealHandler();
      return { ...response, data: { ...response.data, synotoken: "csrf.1" } };
    });

    await getAccountName((await signInToSimulator(simulator)).client);

    expect(simulator.requests.at(-1).url).toContain("SynoToken=csrf.1");
  });
});

test("logOut invalidates the sid", async () => {
  const { client } = await startSignedInNas();

  await logOut(client);

  await expect(getAccountName(client)).rejects.toMatchObject({ code: "session_expired" });
});

describe.each([ADMIN_ACCOUNT, MEMBER_ACCOUNT])("isAdministrator for $name", (account) => {
  test("reads File Station's flag", async () => {
    const { client } = await startSignedInNas({}, account);

    expect(await isAdministrator(client)).toBe(account.isAdmin);
  });

  test("works without the File Station privilege", async () => {
    const { client, simulator } = await startSignedInNas({}, account);
    simulator.overrideResponse({ api: "SYNO.FileStation.Info" }, () => createFailure(160));

    expect(await isAdministrator(client)).toBe(account.isAdmin);
  });
});
