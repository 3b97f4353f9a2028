import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { findProgram } from "../../support/host.ts";

let report;

beforeAll(async () => {
  ["unshare", "ip", "gmediarender"].forEach(findProgram);
  // A user namespace lets an account other than root create the network namespace.
  const namespaceFlags = process.getuid() === 0 ? ["--net"] : ["--net", "--map-root-user"];
  const scenario = [process.execPath, "--import", "tsx", path.join(__dirname, "scenario.ts")];
  const { stdout } = await promisify(execFile)("unshare", [...namespaceFlags, ...scenario]);
  report = JSON.parse(stdout);
});

test("a multicast search finds gmediarender", () => {
  expect(report.multicastNames).toEqual(["TestRenderer"]);
});

test("a search by IP address finds gmediarender", () => {
  expect(report.unicastNames).toEqual(["TestRenderer"]);
});

test("it plays from the resume position", () => {
  expect(report.resumed).toMatchObject({ state: "playing", positionSec: expect.closeTo(123, -1) });
});

test("it pauses", () => {
  expect(report.paused.state).toBe("paused");
});

test("it seeks backwards", () => {
  expect(report.afterSeek).toMatchObject({ state: "playing", positionSec: expect.closeTo(33, -1) });
});

test("it plays the next video, whose title contains markup characters", () => {
  expect(report.nextProgress).toMatchObject({ path: "/video/猫 & <鼠>.mp4", state: "playing" });
});

test("it stops", () => {
  expect(report.stopped.state).toBe("stopped");
});
