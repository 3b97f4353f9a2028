import { sendPowerRequest } from "@homebay/dsm/manage";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { findRequests } from "../../support/simulator.ts";

const POWER_API = "SYNO.Core.System";
const UNFORCED = { isForced: false };
const BUSY_NAS = { core: { blockingTasks: ["storage:expanding"] } };

test.each(["reboot", "shutdown"])("sends %s once", async (action) => {
  const { client, simulator } = await startSignedInNas();

  expect(await sendPowerRequest(client, action, UNFORCED)).toBe("accepted");
  expect(findRequests(simulator, POWER_API)).toMatchObject([{ method: action }]);
});

test.each([
  ["dropped", { dropConnection: true }],
  ["an error page", { status: 502, body: "<html>Bad Gateway</html>" }],
])("does not repeat a reboot whose reply is %s", async (_, response) => {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse({ api: POWER_API }, () => response);

  expect(await sendPowerRequest(client, "reboot", UNFORCED)).toBe("unconfirmed");
  expect(findRequests(simulator, POWER_API)).toHaveLength(1);
});

test("reports tasks that block a reboot", async () => {
  const { client } = await startSignedInNas(BUSY_NAS);

  await expect(sendPowerRequest(client, "reboot", UNFORCED)).rejects.toMatchObject({
    code: "tasks_running",
  });
});

test("a forced reboot overrides blocking tasks", async () => {
  const { client } = await startSignedInNas(BUSY_NAS);

  expect(await sendPowerRequest(client, "reboot", { isForced: true })).toBe("accepted");
});
