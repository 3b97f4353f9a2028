import { createSuccess } from "@homebay/dev/simulator/index.ts";
import { listLogPage } from "@homebay/dsm/manage";
import { range } from "es-toolkit";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { findRequests } from "../../support/simulator.ts";

const LOG_API = "SYNO.Core.SyslogClient.Log";

function createInfoEntries(entryCount) {
  return range(entryCount).map((index) => ({ level: "info", message: `Entry ${index}` }));
}

function getMessages(entries) {
  return entries.map(({ message }) => message);
}

test("converts the NAS's local time to an instant", async () => {
  const { client } = await startSignedInNas();

  const { entries } = await listLogPage(client, null, null);

  expect(Math.abs(Date.parse(entries[0].time) - Date.now())).toBeLessThan(60_000);
});

test("accepts both spellings of each level", async () => {
  const levels = ["info", "warn", "warning", "err", "error"];
  const logEntries = levels.map((level) => ({ level, message: level }));
  const { client } = await startSignedInNas({ core: { logEntries } });

  const { entries } = await listLogPage(client, null, null);

  expect(entries.map(({ level }) => level)).toEqual(["info", "warn", "warn", "error", "error"]);
});

test("pages to the end of the log", async () => {
  const logEntries = createInfoEntries(70);
  const { client } = await startSignedInNas({ core: { logEntries } });

  const firstPage = await listLogPage(client, null, null);
  const lastPage = await listLogPage(client, null, firstPage.nextCursor);

  expect(getMessages([...firstPage.entries, ...lastPage.entries])).toEqual(getMessages(logEntries));
  expect(lastPage.nextCursor).toBeNull();
});

test("repeats no entry when the log grows between pages", async () => {
  const logEntries = createInfoEntries(70);
  const { client } = await startSignedInNas({ core: { logEntries } });
  const firstPage = await listLogPage(client, null, null);

  logEntries.unshift({ level: "warn", message: "Newer entry" });
  const lastPage = await listLogPage(client, null, firstPage.nextCursor);

  expect(lastPage.entries[0].message).toBe("Entry 50");
});

test("a level filter finds an error that is 2,000 entries deep", async () => {
  const logEntries = [...createInfoEntries(2_000), { level: "err", message: "Fan stopped." }];
  const { client } = await startSignedInNas({ core: { logEntries } });

  const page = await listLogPage(client, "error", null);

  expect(page).toMatchObject({ entries: [{ message: "Fan stopped." }], nextCursor: null });
});

test("a level filter stops after 10 requests on a NAS that ignores the offset", async () => {
  const { client, simulator } = await startSignedInNas();
  const items = range(500).map(() => ({ level: "info", descr: "Same page" }));
  simulator.overrideResponse({ api: LOG_API }, () => createSuccess({ items }));

  const page = await listLogPage(client, "error", null);

  expect(page).toMatchObject({ entries: [], isFull: false, nextCursor: { offset: 5_000 } });
  expect(findRequests(simulator, LOG_API)).toHaveLength(10);
});
