import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ForbiddenCallError } from "@homebay/companion/src/nas/allowlist.ts";
import { NasConnector } from "@homebay/companion/src/nas/connector.ts";
import { createErrorReply } from "@homebay/dev/fake-model/protocol.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { getAccountName } from "@homebay/dsm";
import { createClient } from "./support/client.ts";
import { setUpCompanion } from "./support/fixture.ts";
import { readFiles } from "./support/nasFiles.ts";

const PHONE_ADDRESS = "192.0.2.7";

function getPlansAsPhone({ companion, simulator }, forwardedFor) {
  const { http } = createClient(companion.url, simulator.createSession("admin", PHONE_ADDRESS));
  return http.get("/plans", { headers: { "X-Forwarded-For": forwardedFor } });
}

describe("on a NAS that trusts the forwarded address", () => {
  const fixture = setUpCompanion({ simulatorOptions: { ipBinding: "trustForwardedFor" } });

  async function runWithNasClient(certSha256, action) {
    const connector = new NasConnector({ ...fixture.config.nas, certSha256 });
    const credentials = { sid: fixture.simulator.createSession("admin"), synoToken: null };
    return connector
      .createClient(credentials, "127.0.0.1")
      .then(action)
      .finally(() => connector.close());
  }

  test("a sid bound to the phone's address is accepted", async () => {
    expect((await getPlansAsPhone(fixture, PHONE_ADDRESS)).status).toBe(200);
  });

  test("an address that the client put before the proxy's own entry is ignored", async () => {
    expect((await getPlansAsPhone(fixture, `${PHONE_ADDRESS}, 192.0.2.99`)).status).toBe(401);
  });

  test.each([undefined, "unknown", "a;b"])("the sid %s gets 401", async (sid) => {
    expect(await createClient(fixture.companion.url, sid).http.get("/plans")).toMatchObject({
      status: 401,
      data: { error: { code: "session_expired" } },
    });
  });

  test("a NAS that names no account signs nobody in", async () => {
    fixture.editResponses({ api: "SYNO.Core.NormalUser" }, (data) => delete data.username);

    expect((await fixture.admin.http.get("/plans")).data.error.code).toBe("nas_unreachable");
  });

  test("an account without the File Station privilege gets 403", async () => {
    fixture.overrideResponse({ api: "SYNO.FileStation.List" }, () => createFailure(160));

    expect((await fixture.member.http.get("/policies")).status).toBe(403);
  });

  test("health without a sid holds only the version and the state", async () => {
    await fixture.companion.indexer.refresh();

    const health = await createClient(fixture.companion.url, undefined).get("/health");

    expect(health).toEqual({ apiVersion: 1, state: "ready" });
  });

  test("health names the caller's shares that are not mounted", async () => {
    await fixture.companion.indexer.refresh();
    fixture.editResponses({ method: "list_share" }, ({ shares }) => {
      shares.find(({ name }) => name === "video").additional.real_path = "/volume2/video";
    });

    expect((await fixture.member.get("/health")).details).toMatchObject({
      index: { indexedShareCount: 4, shareCount: 4, fileCount: null },
      unmountedShares: ["video"],
      supportsVision: true,
    });
  });

  test("neither the log nor the databases hold the sid or the API key", async () => {
    const { apiKey } = fixture.config.model;
    const sid = fixture.simulator.createSession("admin");
    const client = createClient(fixture.companion.url, sid);
    fixture.model.setResponder(() => createErrorReply(400, `No such model for ${apiKey}`));
    await client.sendAsk();
    fixture.overrideResponse({}, () => ({ dropConnection: true }));
    await client.http.get("/plans");

    const { dataDirectory } = fixture.config;
    const files = readdirSync(dataDirectory).map((name) =>
      readFileSync(path.join(dataDirectory, name)),
    );
    const writtenText = [...fixture.logLines, ...files].join();
    expect(writtenText).toMatch(/No such model.*Request failed/s);
    expect(writtenText).not.toContain(sid);
    expect(writtenText).not.toContain(apiKey);
  });

  test("a certificate that matches the pin is accepted", async () => {
    expect(await runWithNasClient(fixture.simulator.certificateSha256, getAccountName)).toBe(
      "admin",
    );
  });

  test("nothing is sent to a NAS whose certificate does not match the pin", async () => {
    await expect(runWithNasClient("0".repeat(64), getAccountName)).rejects.toMatchObject({
      code: "certificate_changed",
    });
    expect(fixture.simulator.requests).toEqual([]);
  });

  const move = { path: ["/photo/a.jpg"], dest_folder_path: "/video", remove_src: true };
  test.each([
    ["a delete", "SYNO.FileStation.Delete", 2, "start", { path: move.path }],
    ["a blocking delete", "SYNO.FileStation.Delete", 2, "delete", { path: move.path }],
    ["an upload", "SYNO.FileStation.Upload", 2, "upload", {}],
    ["a reboot", "SYNO.Core.System", 1, "reboot", {}],
    ["a copy", "SYNO.FileStation.CopyMove", 3, "start", { ...move, remove_src: false }],
    ["overwrite=true", "SYNO.FileStation.CopyMove", 3, "start", { ...move, overwrite: true }],
    ["overwrite=false", "SYNO.FileStation.CopyMove", 3, "start", { ...move, overwrite: false }],
    [
      "a second api",
      "SYNO.FileStation.CopyMove",
      2,
      "start",
      { ...move, api: "SYNO.FileStation.Delete" },
    ],
  ])("invariant 9: the HTTP client refuses %s", async (_, api, version, method, parameters) => {
    const files = { "/photo/a.jpg": "1", "/video/a.jpg": "2" };
    fixture.writeFiles(files);

    const sendCall = (client) => client.sendWriteRequest({ api, version, method, parameters });

    await expect(runWithNasClient(undefined, sendCall)).rejects.toThrow(ForbiddenCallError);
    expect(readFiles(fixture.simulator)).toEqual(files);
  });
});

describe("on a NAS that ignores the forwarded address", () => {
  const fixture = setUpCompanion({ simulatorOptions: { ipBinding: "ignoreForwardedFor" } });

  test("the request fails with 401 and the sid is not tried again", async () => {
    expect(await getPlansAsPhone(fixture, PHONE_ADDRESS)).toMatchObject({
      status: 401,
      data: { error: { code: "session_address_mismatch" } },
    });
    expect(fixture.simulator.requests.filter(({ parameters }) => parameters._sid)).toHaveLength(1);
  });
});
