import { rmSync } from "node:fs";
import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import { copyOrMoveEntries, findConflicts } from "@homebay/dsm/file-station";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { listNasDirectory, readNasFile, writeNasFiles } from "../../support/nasFiles.ts";
import { findRequests } from "../../support/simulator.ts";
import { summarizeOutcomes } from "./outcomes.ts";

const api = "SYNO.FileStation.CopyMove";
const destinationPath = "/photo/to";

async function startNasWithFiles(files, simulatorOptions = {}, account = undefined) {
  const nas = await startSignedInNas(simulatorOptions, account);
  writeNasFiles(nas.simulator, { "/photo/to/": "", ...files });
  return nas;
}

async function runOperation(client, operation, paths, options = {}) {
  const request = { operation, paths, destinationPath };
  return summarizeOutcomes(await copyOrMoveEntries(client, request, options));
}

/** Makes DSM forget each task as it ends, after `beforeResponse` has run. */
function discardFinishedTasks(simulator, beforeResponse = () => {}) {
  simulator.overrideResponse({ api, method: "status" }, async (_request, runRealHandler) => {
    const response = await runRealHandler();
    if (!response.data.finished) return response;
    beforeResponse();
    return createFailure(599);
  });
}

test("a copy leaves the directory in both locations", async () => {
  const { simulator, client } = await startNasWithFiles({ "/photo/trip/a": "a" });

  const outcomes = await runOperation(client, "copy", ["/photo/trip"]);

  expect(outcomes).toEqual({ "/photo/trip": "done" });
  expect(readNasFile(simulator, "/photo/trip/a")).toBe("a");
  expect(readNasFile(simulator, "/photo/to/trip/a")).toBe("a");
});

test("a conflicting directory is not merged, and the other path moves", async () => {
  const { simulator, client } = await startNasWithFiles({
    "/photo/trip/a": "new",
    "/photo/to/trip/a": "old",
    "/photo/b": "b",
  });

  const outcomes = await runOperation(client, "move", ["/photo/trip", "/photo/b"]);

  expect(outcomes).toEqual({ "/photo/trip": "failed: already_exists", "/photo/b": "done" });
  expect(readNasFile(simulator, "/photo/to/trip/a")).toBe("old");
  expect(readNasFile(simulator, "/photo/trip/a")).toBe("new");
});

test("the second of two sources with one name is a conflict", async () => {
  const { client } = await startNasWithFiles({ "/photo/1/a": "", "/photo/2/a": "" });

  const conflicts = await findConflicts(client, ["/photo/1/a", "/photo/2/a"], destinationPath);

  expect(conflicts).toEqual(["/photo/2/a"]);
});

test("a directory cannot be moved into itself", async () => {
  const { client } = await startNasWithFiles({});

  const move = runOperation(client, "move", [destinationPath]);

  await expect(move).rejects.toMatchObject({ code: "invalid_parameter" });
});

describe("with a source that the account may not remove", () => {
  const files = { "/photo/locked": "", "/photo/free": "" };
  const shares = [{ name: "photo", readOnlyPaths: { [MEMBER_ACCOUNT.name]: ["/photo/locked"] } }];

  test("a failure inside a successful status is reported for its path", async () => {
    const { simulator, client } = await startNasWithFiles(files, { shares }, MEMBER_ACCOUNT);

    const outcomes = await runOperation(client, "move", Object.keys(files));

    expect(outcomes).toEqual({
      "/photo/locked": "failed: permission_denied",
      "/photo/free": "done",
    });
    expect(listNasDirectory(simulator, destinationPath)).toEqual(["free"]);
  });

  test("a vanished task is resolved for each path", async () => {
    const { simulator, client } = await startNasWithFiles(files, { shares }, MEMBER_ACCOUNT);
    discardFinishedTasks(simulator);

    const outcomes = await runOperation(client, "move", Object.keys(files));

    expect(outcomes).toEqual({ "/photo/locked": "failed: task_missing", "/photo/free": "done" });
  });
});

test("a task that claims success without moving the file has failed", async () => {
  const { simulator, client } = await startNasWithFiles({ "/photo/a": "" });
  simulator.overrideResponse({ api }, () => createSuccess({ taskid: "1", finished: true }));

  const outcomes = await runOperation(client, "move", ["/photo/a"]);

  expect(outcomes).toEqual({ "/photo/a": "failed: unknown" });
});

test("after a vanished task, only the completely copied directory is done", async () => {
  const { simulator, client } = await startNasWithFiles({
    "/photo/complete/a": "a",
    "/photo/partial/a": "a",
    "/photo/partial/b": "b",
  });
  discardFinishedTasks(simulator, () => rmSync(simulator.getLocalPath("/photo/to/partial/b")));

  const outcomes = await runOperation(client, "copy", ["/photo/complete", "/photo/partial"]);

  expect(outcomes).toEqual({ "/photo/complete": "done", "/photo/partial": "failed: task_missing" });
});

test("a copy that ends early reports the truncated file that it leaves", async () => {
  const { simulator, client } = await startNasWithFiles({ "/photo/a.mov": "0123456789" });
  discardFinishedTasks(simulator, () => writeNasFiles(simulator, { "/photo/to/a.mov": "0123" }));
  const request = { operation: "copy", paths: ["/photo/a.mov"], destinationPath };

  const outcomes = await copyOrMoveEntries(client, request);

  expect(outcomes).toMatchObject([{ status: "failed", hasPartialTarget: true }]);
});

test("a start without an answer has an unknown outcome and is not sent again", async () => {
  const { simulator, client } = await startNasWithFiles({ "/photo/a": "" });
  simulator.overrideResponse({ api, method: "start" }, () => ({ dropConnection: true }));

  const outcomes = await runOperation(client, "move", ["/photo/a"]);

  expect(outcomes).toEqual({ "/photo/a": "unknown: connection_lost" });
  expect(findRequests(simulator, api, "start")).toHaveLength(1);
});

test("cancelling reports exactly the files that had moved", async () => {
  const paths = [..."abcdefghijklmnopqrst"].map((name) => `/photo/${name}`);
  const { simulator, client } = await startNasWithFiles(
    Object.fromEntries(paths.map((path) => [path, ""])),
    { fileStation: { taskStepDelayMs: 250 } },
  );
  const controller = new AbortController();

  const outcomes = await runOperation(client, "move", paths, {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0 && controller.abort(),
  });

  const movedPaths = listNasDirectory(simulator, destinationPath).map((name) => `/photo/${name}`);
  expect(paths.filter((path) => outcomes[path] === "done")).toEqual(movedPaths);
  expect(outcomes).toMatchObject({ "/photo/a": "done", "/photo/t": "cancelled" });
});
