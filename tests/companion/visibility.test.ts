import { createFailure } from "@homebay/dev/simulator/index.ts";
import { omit, pick, range } from "es-toolkit";
import { GET_INFO, LIST_SHARES, setUpCompanion } from "./support/fixture.ts";
import { createInspectionCalls, createPlanCalls, getReceivedText } from "./support/modelScripts.ts";
import { readFiles, readSample } from "./support/nasFiles.ts";

const fixture = setUpCompanion();

function editEntry(nasPath, edit) {
  fixture.editResponses(GET_INFO, ({ files }) => {
    const entry = files.find(({ path }) => path === nasPath);
    if (entry) edit(entry.additional);
  });
}

test("invariant 1: no tool tells the model a name that the caller cannot see", async () => {
  const hiddenPaths = [
    "/photo/secret-directory/a.jpg",
    "/photo/open/secret-file.jpg",
    "/documents/secret-share.jpg",
    "/homes/admin/secret-home.jpg",
  ];
  const paths = [...hiddenPaths, "/photo/open/a.jpg", "/photo/open/b.jpg"];
  fixture.writeFiles(Object.fromEntries(paths.map((path) => [path, "same"])));
  fixture.hideFromMember("/photo/secret-directory", "/photo/open/secret-file.jpg");
  fixture.simulator.updateShare("documents", { rights: { 小林: "NA" } });
  const calls = [
    ["search_files", { name_any: [".jpg"] }],
    ["list_directory", { path: "/" }],
    ["list_directory", { path: "/photo" }],
    ["summarize_sizes", { directory: "/photo" }],
    ["find_duplicates", { result_id: "r1", retention_rule: "none" }],
    ["inspect_content", { result_id: "r1", question: "?" }],
    ["draft_plan", { title: "t", rules: [{ result_id: "r1", directory_template: "/photo/x" }] }],
  ];

  const answer = await fixture.runTools(calls, { client: fixture.member });

  expect(answer.summary).toMatchObject({ kind: "plan", count: 2 });
  expect(getReceivedText(fixture.model)).not.toMatch(/secret|\/documents|\/homes|volume1/);
});

test.each([
  ["an ancestor lacks acl.exec", "/photo/a", ({ perm }) => (perm.acl.exec = false)],
  ["an ancestor lacks acl.read", "/photo/a", ({ perm }) => (perm.acl.read = false)],
  ["the share lacks acl.read", "/photo", ({ perm }) => (perm.acl.read = false)],
  ["it lacks acl.read", "/photo/a/b/1.jpg", ({ perm }) => (perm.acl.read = false)],
  ["DSM omits its permissions", "/photo/a/b/1.jpg", (additional) => delete additional.perm],
])("a file is hidden when %s", async (_, nasPath, edit) => {
  fixture.writeFiles(["/photo/a/b/1.jpg", "/video/2.mp4"]);
  editEntry(nasPath, edit);

  expect(await fixture.searchPaths()).toEqual(["/video/2.mp4"]);
});

test("a file needs no acl.exec of its own", async () => {
  fixture.writeFiles(["/photo/1.jpg"]);
  editEntry("/photo/1.jpg", ({ perm }) => (perm.acl.exec = false));

  expect(await fixture.searchPaths()).toEqual(["/photo/1.jpg"]);
});

test("a share with disable_list is hidden", async () => {
  fixture.writeFiles(["/photo/1.jpg", "/video/2.mp4"]);
  fixture.editResponses(LIST_SHARES, ({ shares }) => {
    shares.find(({ name }) => name === "photo").additional.perm.adv_right.disable_list = true;
  });

  expect(await fixture.searchPaths()).toEqual(["/video/2.mp4"]);
});

test("an error from getinfo hides the files", async () => {
  fixture.writeFiles(["/photo/1.jpg"]);
  fixture.overrideResponse(GET_INFO, () => createFailure(401));

  expect(await fixture.searchPaths()).toEqual([]);
});

test("invariant 2: counts and sizes leave out hidden files, however many match", async () => {
  fixture.writeFiles(range(1001).map((index) => `/photo/hidden/${index}.jpg`));
  fixture.writeFiles({ "/photo/open/a.jpg": "12345" });
  fixture.hideFromMember("/photo/hidden");
  const calls = [
    ["search_files", {}],
    ["summarize_sizes", { group_by: "type" }],
  ];

  const { toolResults } = await fixture.runTools(calls, { client: fixture.member });

  expect(toolResults).toMatchObject([{ count: 1, has_more: false }, { total_size: "5 B" }]);
});

test("a top-N search passes over larger files that are hidden", async () => {
  fixture.writeFiles(["/photo/hidden/1.jpg", "/photo/hidden/2.jpg", "/photo/a.jpg"]);
  fixture.hideFromMember("/photo/hidden");

  const paths = await fixture.searchPaths({ sort: "largest", limit: 1 }, fixture.member);

  expect(paths).toEqual(["/photo/a.jpg"]);
});

test("invariant 2: a hidden directory answers like a missing one", async () => {
  const calls = [
    ["list_directory", { path: "/photo/a" }],
    ["search_files", { directories: ["/photo/a"] }],
    ["summarize_sizes", { directory: "/photo/a" }],
  ];
  const whenMissing = await fixture.runTools(calls, { client: fixture.member });
  fixture.writeFiles(["/photo/a/1.jpg"]);
  fixture.hideFromMember("/photo/a");

  const whenHidden = await fixture.runTools(calls, { client: fixture.member });

  expect(whenHidden.toolResults).toEqual(whenMissing.toolResults);
});

describe("invariant 2: a plan into a hidden directory", () => {
  beforeEach(() => fixture.writeFiles(["/photo/1.jpg"]));

  function writeHiddenDirectory() {
    fixture.writeFiles(["/photo/a/1.jpg", "/photo/a/directory/1.jpg", "/photo/a/file"]);
    fixture.hideFromMember("/photo/a");
  }

  async function getPreview(rule) {
    const answer = await fixture.runTools(createPlanCalls(rule), { client: fixture.member });
    const plan = await fixture.member.get(`/plans/${answer.resultRef.ids[0]}`);
    return [
      omit(answer.toolResults[1], ["plan_id"]),
      pick(plan, ["steps", "directoriesToCreate", "directoryToCreateCount", "warnings"]),
    ];
  }

  test.each(["a", "a/directory", "a/file"])(
    "is drafted as if %s were missing",
    async (directory) => {
      const whenMissing = await getPreview({ directory_template: directory });
      writeHiddenDirectory();

      expect(await getPreview({ directory_template: directory })).toEqual(whenMissing);
    },
  );

  test("moves nothing", async () => {
    writeHiddenDirectory();
    const originalFiles = readFiles(fixture.simulator);
    const client = fixture.member;
    const { id } = await fixture.draftPlan({ directory_template: "a/new" }, { client });

    const { steps } = await client.runPlan(id);

    expect(steps.items).toMatchObject([{ state: "failed", error: "permission_denied" }]);
    expect(readFiles(fixture.simulator)).toEqual(originalFiles);
  });
});

test("invariant 3: one indexed file has each account's own path", async () => {
  fixture.writeFiles(["/homes/小林/a.jpg"]);

  expect(await fixture.searchPaths({}, fixture.member)).toEqual(["/home/a.jpg"]);
  expect(await fixture.searchPaths({}, fixture.admin)).toEqual(["/homes/小林/a.jpg"]);
});

test.each([
  ["/homes/小林", "content_sent"],
  ["/home", "content_blocked"],
])("invariant 3: the admin's policy on %s gives %s in the member's /home", async (path, code) => {
  fixture.writeFiles({ "/homes/小林/a.jpg": readSample("/homes/小林/团子.jpg") });
  await fixture.admin.setPolicies({ [path]: { images: true } });

  const answer = await fixture.runTools(createInspectionCalls(), { client: fixture.member });

  expect(answer.notices).toEqual([{ code, kind: "image", count: 1 }]);
});

describe("after access is revoked", () => {
  beforeEach(() => fixture.writeFiles(["/photo/secret/a.jpg", "/photo/b.jpg"]));

  test("a result omits the file", async () => {
    const answer = await fixture.runTools([["search_files", {}]], { client: fixture.member });

    fixture.hideFromMember("/photo/secret");

    expect(await fixture.member.getResultPaths(answer)).toEqual(["/photo/b.jpg"]);
  });

  test("a plan no longer shows the directory", async () => {
    const { id } = await fixture.draftPlan(
      { directory_template: "new" },
      { client: fixture.member },
    );

    fixture.hideFromMember("/photo/secret");

    const plan = await fixture.member.get(`/plans/${id}`);
    expect(plan.steps.items.map((step) => step.fromPath)).toEqual(["/photo/b.jpg", null]);
    expect(JSON.stringify(plan)).not.toContain("secret");
  });

  test("a plan's title no longer names the directory", async () => {
    const draft = { title: "整理 secret", rules: [{ result_id: "r1", directory_template: "new" }] };
    await fixture.runTools(
      [
        ["search_files", {}],
        ["draft_plan", draft],
      ],
      { client: fixture.member },
    );

    fixture.hideFromMember("/photo/secret");

    expect((await fixture.member.get("/plans")).items).toMatchObject([{ title: "整理方案" }]);
  });

  test("an answer that names the directory has expired", async () => {
    const options = { client: fixture.member, answer: "照片在 secret 里。" };
    const { id } = await fixture.runTools([["search_files", {}]], options);

    fixture.hideFromMember("/photo/secret");

    expect((await fixture.member.http.get(`/ask/${id}`)).status).toBe(410);
  });

  test("a run moves nothing into a directory that is now write-only", async () => {
    const { id } = await fixture.draftPlan({ directory_template: "/photo/secret" });

    editEntry("/photo/secret", ({ perm }) => perm && (perm.acl.read = false));

    const { steps } = await fixture.admin.runPlan(id);
    expect(steps.items).toMatchObject([{ state: "failed", error: "permission_denied" }]);
  });

  test("an earlier answer that names the directory is not sent again", async () => {
    const client = fixture.member;
    const answer = "照片在 secret 里。";
    const { conversationId } = await fixture.runTools([["search_files", {}]], { client, answer });
    fixture.hideFromMember("/photo/secret");
    fixture.model.requests.length = 0;

    await fixture.runTools([], { client, conversationId });

    expect(getReceivedText(fixture.model)).not.toContain("secret");
  });
});

describe("another account", () => {
  beforeEach(() => fixture.writeFiles(["/photo/a.jpg"]));

  test("gets 404 for an ask and its result, even as an administrator", async () => {
    const answer = await fixture.runTools([["search_files", {}]], { client: fixture.member });

    expect((await fixture.admin.http.get(`/ask/${answer.id}`)).status).toBe(404);
    expect((await fixture.admin.http.get(`/results/${answer.resultRef.ids[0]}`)).status).toBe(404);
  });

  test("can neither see nor control a plan", async () => {
    const { id } = await fixture.draftPlan(
      { directory_template: "new" },
      { client: fixture.member },
    );
    const { http } = fixture.admin;

    const responses = await Promise.all([
      http.get(`/plans/${id}`),
      ...["run", "undo", "cancel", "discard", "overlaps"].map((command) =>
        http.post(`/plans/${id}/${command}`, { paths: [] }),
      ),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(404));
    expect((await fixture.admin.get("/plans")).items).toEqual([]);
  });

  test("cannot reach a result through its conversation ID", async () => {
    const { conversationId } = await fixture.runTools([["search_files", {}]]);

    const { toolResults } = await fixture.runTools([["find_duplicates", { result_id: "r1" }]], {
      client: fixture.member,
      conversationId,
    });

    expect(toolResults[0].error).toContain("does not refer to a list of files");
  });
});
