import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { DEFAULT_PACKAGES } from "@homebay/dev/simulator/packages.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { startTestSimulator } from "../support/simulator.ts";

function runDiagnose(
  simulator,
  { account = ADMIN_ACCOUNT, pin = simulator.certificateSha256 } = {},
) {
  const url = `https://${simulator.host}:${simulator.port}`;
  const options = [
    "--url",
    url,
    "--account",
    account.name,
    "--json",
    ...(simulator.photoStationPort ? [`--photo-station-port=${simulator.photoStationPort}`] : []),
    ...(pin ? ["--sha256", pin] : []),
  ];
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", require.resolve("@homebay/dev/diagnose/cli.ts"), ...options],
    {
      env: { ...process.env, NAS_PASSWORD: account.password },
    },
  );
}

test.each([ADMIN_ACCOUNT, MEMBER_ACCOUNT])("every call of $name parses", async (account) => {
  const simulator = await startTestSimulator({
    withSamples: true,
    packages: [...DEFAULT_PACKAGES, "PhotoStation"],
  });

  const { snapshot, calls } = JSON.parse((await runDiagnose(simulator, { account })).stdout);

  expect(snapshot.tempC).toBe(43);
  expect(calls.filter(({ ok }) => !ok)).toEqual([]);
  expect(calls.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      "getThumbnailTarget",
      "getPosterTarget movie",
      "thumbnail photoStation",
    ]),
  );
});

test("search and directory size walk only a directory without subdirectories", async () => {
  const simulator = await startTestSimulator({ shares: [{ name: "photo" }] });
  writeNasFiles(simulator, { "/photo/a.txt": "a", "/photo/2026/b.txt": "b" });

  await runDiagnose(simulator);

  expect(simulator.requests.filter(({ method }) => method === "start")).toMatchObject([
    { api: "SYNO.FileStation.Search", parameters: { folder_path: '["/photo/2026"]' } },
    { api: "SYNO.FileStation.DirSize", parameters: { path: '["/photo/2026"]' } },
  ]);
});

test("failed calls are reported and the rest go on", async () => {
  const simulator = await startTestSimulator();
  simulator.overrideResponse({ api: "SYNO.Core.System.Utilization" }, () => createFailure(1055));
  writeNasFiles(simulator, { "/photo/a.txt": "ab" });
  simulator.overrideResponse({ method: "download" }, () => ({ status: 200, body: "ab" }));

  const { snapshot, calls } = JSON.parse((await runDiagnose(simulator)).stdout);

  expect(calls.filter(({ ok }) => !ok)).toMatchObject([
    { error: expect.stringContaining("1055") },
    { error: expect.stringContaining("expected 206") },
  ]);
  expect(snapshot).toMatchObject({ cpuPct: null, fanMode: "quiet" });
});

test.each([
  ["no pin", null],
  ["a wrong pin", "AB:".repeat(32)],
])("%s prints the fingerprint and sends no request", async (_, pin) => {
  const simulator = await startTestSimulator();

  await expect(runDiagnose(simulator, { pin })).rejects.toThrow(simulator.certificateSha256);
  expect(simulator.requests).toEqual([]);
});
