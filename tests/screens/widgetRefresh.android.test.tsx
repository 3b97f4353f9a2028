import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { endSessionForPowerOff } from "@homebay/mobile/src/api/sessionLifecycle.ts";
import { signOut } from "@homebay/mobile/src/api/signOut.ts";
import { signIn } from "@homebay/mobile/src/features/auth/signIn.ts";
import {
  getBackgroundConsentRecord,
  syncWidgets,
} from "@homebay/mobile/src/features/widgets/syncWidgets.ts";
import { writeRecord } from "@homebay/mobile/src/stores/storedRecord.ts";
import { dumpAppStorage, terminateApp } from "../support/app.tsx";
import { findRequests } from "../support/simulator.ts";
import {
  createWidgetPhone,
  runBackgroundTask,
  skipMinutes,
} from "../support/widgets/widgetPhone.ts";

const SESSION_COPY_KEY = "widget-0";
const EIGHT_DAYS_IN_MINUTES = 8 * 24 * 60;

async function createPhoneWithWidget({ hasConsent = true, ...options } = {}) {
  const phone = await createWidgetPhone(options);
  const { id: serverId, account } = phone.server;
  await writeRecord(getBackgroundConsentRecord({ serverId, account }), hasConsent);
  await phone.addWidget(1, { fields: ["storage", "tasks", "online"] });
  phone.simulator.requests.length = 0;
  return phone;
}

function countRefreshes(simulator) {
  return findRequests(simulator, "SYNO.Storage.CGI.Storage").length;
}

function signInAs({ name, password }, server) {
  return signIn(server, { account: name, password, isBiometricUnlockEnabled: false });
}

describe("a background refresh", () => {
  test("uses the session copy after the process ended", async () => {
    const { homeScreen, services } = await createPhoneWithWidget();
    await terminateApp();

    await runBackgroundTask();

    expect(homeScreen.readWidget(1).text).toMatch(
      /更新时在线 2\.4 TB 可用 .* 更新于 [\d-]+ [\d:]+$/,
    );
    expect(services.keystore.promptCount).toBe(0);
  });

  test("uses an unlocked biometric session without a copy", async () => {
    const { homeScreen } = await createPhoneWithWidget({
      hasConsent: false,
      isBiometricUnlockEnabled: true,
    });

    await runBackgroundTask();

    expect(homeScreen.readWidget(1).text).toContain("2.4 TB 可用");
  });

  test("works for a household member", async () => {
    const { homeScreen } = await createPhoneWithWidget({ account: MEMBER_ACCOUNT });

    await runBackgroundTask();

    expect(homeScreen.readWidget(1).text).toMatch(/2\.4 TB 可用 .* 0 项正在下载/);
  });

  test("draws no task title, host or account", async () => {
    const tasks = [{ title: "debian.iso", status: "downloading" }];
    const { homeScreen } = await createPhoneWithWidget({
      label: "127.0.0.1",
      simulatorOptions: { downloadStation: { tasks } },
    });

    await runBackgroundTask();

    const { text, tree } = homeScreen.readWidget(1);
    expect(text).toContain("1 项正在下载");
    expect(JSON.stringify(tree)).not.toMatch(/debian|127\.0\.0\.1|admin/);
  });

  test("does not renew the age of a value that it failed to read", async () => {
    const { homeScreen, simulator } = await createPhoneWithWidget();
    await runBackgroundTask();
    simulator.overrideResponse({ method: "load_info" }, () => createFailure(117));
    skipMinutes(60);

    await runBackgroundTask();

    expect(homeScreen.readWidget(1).text).toMatch(/2\.4 TB 可用 .* 超过 1 小时 打开应用以刷新$/);
  });
});

test("a widget turns stale also when the keystore fails", async () => {
  const { homeScreen, services } = await createPhoneWithWidget();
  await runBackgroundTask();
  skipMinutes(EIGHT_DAYS_IN_MINUTES);
  services.keystore.deleteSecret = () => Promise.reject(new Error("Keystore is unavailable"));

  await expect(syncWidgets()).rejects.toThrow("Keystore is unavailable");

  expect(homeScreen.readWidget(1).text).toContain("上次在线");
});

describe("the 15-minute limit", () => {
  test("is the interval of the scheduled task", async () => {
    const { scheduledTasks } = await createPhoneWithWidget();

    expect([...scheduledTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  });

  test.each([
    { minutes: 14, expectedCount: 1 },
    { minutes: 15, expectedCount: 2 },
  ])("allows $expectedCount for triggers $minutes minutes apart", async (row) => {
    const { homeScreen, simulator } = await createPhoneWithWidget();
    await runBackgroundTask();
    await terminateApp();
    skipMinutes(row.minutes);

    await homeScreen.runPeriodicUpdate(1);

    expect(countRefreshes(simulator)).toBe(row.expectedCount);
  });

  test("allows one refresh for concurrent triggers", async () => {
    const { simulator } = await createPhoneWithWidget();

    await runBackgroundTask({ triggerCount: 2 });

    expect(countRefreshes(simulator)).toBe(1);
  });
});

describe("no request is sent and no prompt appears", () => {
  async function expectSilentTask({ simulator, services }) {
    await runBackgroundTask();
    expect(simulator.requests).toEqual([]);
    expect(services.keystore.promptCount).toBe(0);
  }

  test("after the last widget was removed", async () => {
    const phone = await createPhoneWithWidget({ isBiometricUnlockEnabled: true });

    await phone.homeScreen.removeWidget(1);

    await expectSilentTask(phone);
    expect(phone.scheduledTasks.size).toBe(0);
  });

  test("with a session that is only in memory", async () => {
    await expectSilentTask(await createPhoneWithWidget({ hasConsent: false }));
  });

  test("with a session that is only behind the biometric gate", async () => {
    const phone = await createPhoneWithWidget({
      hasConsent: false,
      isBiometricUnlockEnabled: true,
    });
    await terminateApp();

    await expectSilentTask(phone);
  });

  test("with sessions past their lifetime", async () => {
    const phone = await createPhoneWithWidget({ isBiometricUnlockEnabled: true });
    skipMinutes(EIGHT_DAYS_IN_MINUTES);

    await expectSilentTask(phone);
  });
});

describe("the session copy", () => {
  test.each([
    ["sign-out", ({ server }) => signOut(server)],
    ["a reboot", ({ server }) => endSessionForPowerOff(server.id, "rebooted")],
    ["expiry on the NAS", ({ simulator }) => simulator.expireSessions()],
    ["the end of its lifetime", () => skipMinutes(EIGHT_DAYS_IN_MINUTES)],
    ["a changed certificate", ({ simulator }) => simulator.replaceCertificate()],
    ["the removal of the last widget", ({ homeScreen }) => homeScreen.removeWidget(1)],
  ])("is deleted after %s", async (_cause, causeDeletion) => {
    const phone = await createPhoneWithWidget();
    expect(phone.services.keystore.secrets.has(SESSION_COPY_KEY)).toBe(true);

    await causeDeletion(phone);
    await terminateApp();
    await runBackgroundTask();

    expect(phone.services.keystore.secrets.has(SESSION_COPY_KEY)).toBe(false);
  });

  test("is deleted when the session ends during its write", async () => {
    const { server, services } = await createPhoneWithWidget();
    const { writeSecret } = services.keystore;
    await signInAs(ADMIN_ACCOUNT, server);
    services.keystore.writeSecret = (...item) => signOut(server).then(() => writeSecret(...item));

    await syncWidgets();

    expect(services.keystore.secrets.has(SESSION_COPY_KEY)).toBe(false);
  });

  test.each([
    { account: ADMIN_ACCOUNT, isCopied: true },
    { account: MEMBER_ACCOUNT, isCopied: false },
  ])("follows only the consenting account: $account.name", async ({ account, isCopied }) => {
    const { server, services } = await createPhoneWithWidget();
    await signOut(server);

    await signInAs(account, server);
    await syncWidgets();

    expect(services.keystore.secrets.has(SESSION_COPY_KEY)).toBe(isCopied);
  });

  test("never reaches app storage", async () => {
    const { services } = await createPhoneWithWidget();
    await runBackgroundTask();

    const { sid } = JSON.parse(services.keystore.secrets.get(SESSION_COPY_KEY)).value;

    expect(await dumpAppStorage()).not.toContain(sid);
  });
});
