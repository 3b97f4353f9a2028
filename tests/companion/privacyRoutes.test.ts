import { rmSync } from "node:fs";
import { setUpCompanion } from "./support/fixture.ts";
import { createInspectionCalls } from "./support/modelScripts.ts";

const fixture = setUpCompanion();

const createPolicy = (directoryPath) => ({
  directoryPath,
  images: true,
  documents: false,
  videos: false,
});
const putPolicies = (client, revision, ...paths) =>
  client.http.put("/policies", { revision, items: paths.map(createPolicy) });
const getPolicyPaths = async (client) =>
  (await client.get("/policies")).items.map((policy) => policy.directoryPath);

describe("policies", () => {
  test("a member cannot change them", async () => {
    expect((await putPolicies(fixture.member, 0, "/photo")).status).toBe(403);
    expect(await getPolicyPaths(fixture.admin)).toEqual([]);
  });

  test("of two changes to one revision, one gets 409", async () => {
    const responses = await Promise.all(
      ["/photo", "/video"].map((path) => putPolicies(fixture.admin, 0, path)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test.each([[["/"]], [["/photo/missing"]], [["/photo/../video"]], [["/home", "/homes/admin"]]])(
    "the list %j is refused",
    async (paths) => {
      expect((await putPolicies(fixture.admin, 0, ...paths)).status).toBe(400);
    },
  );

  test("a member reads only those of visible directories", async () => {
    await putPolicies(fixture.admin, 0, "/photo", "/home");

    expect(await getPolicyPaths(fixture.member)).toEqual(["/photo"]);
  });

  test("a change keeps a policy that the administrator cannot see", async () => {
    await putPolicies(fixture.admin, 0, "/video");
    fixture.simulator.updateShare("video", { rights: { admin: "NA" } });

    await putPolicies(fixture.admin, 1, "/photo");

    expect(await getPolicyPaths(fixture.member)).toEqual(["/video", "/photo"]);
  });

  test("a policy on a deleted directory does not block changes", async () => {
    fixture.writeFiles(["/photo/old/"]);
    await putPolicies(fixture.admin, 0, "/photo/old");
    rmSync(fixture.simulator.getLocalPath("/photo/old"), { recursive: true });

    expect((await putPolicies(fixture.admin, 1, "/photo/old", "/video")).status).toBe(200);
  });
});

describe("the transfer log", () => {
  beforeEach(async () => {
    fixture.writeFiles(["/documents/a.txt", "/video/b.txt"]);
    const { admin, member } = fixture;
    await admin.setPolicies({ "/documents": { documents: true }, "/video": { documents: true } });
    await fixture.runTools(createInspectionCalls({ directories: ["/documents"] }), {
      client: admin,
    });
    await fixture.runTools(createInspectionCalls({ directories: ["/video"] }), { client: member });
  });

  test("shows a member only their own entries", async () => {
    expect((await fixture.member.get("/transfer-log")).items).toMatchObject([
      { account: "小林", filePath: "/video/b.txt" },
    ]);
  });

  test("shows an administrator all entries, without the paths hidden from them", async () => {
    fixture.simulator.updateShare("video", { rights: { admin: "NA" } });

    expect((await fixture.admin.get("/transfer-log")).items).toMatchObject([
      { account: "小林", filePath: null },
      { account: "admin", filePath: "/documents/a.txt" },
    ]);
  });

  test("continues at the cursor", async () => {
    const { nextCursor } = await fixture.admin.get("/transfer-log?limit=1");

    expect(await fixture.admin.get(`/transfer-log?limit=1&cursor=${nextCursor}`)).toMatchObject({
      items: [{ filePath: "/documents/a.txt" }],
      nextCursor: null,
    });
  });
});
