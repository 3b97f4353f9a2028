import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { startNas } from "./rawClient.ts";

const LIST = ["SYNO.FileStation.List", 2];
const SEARCH = ["SYNO.FileStation.Search", 2];

function getNames(entries) {
  return entries.map((entry) => entry.name);
}

describe("List", () => {
  test("a member sees /home and only the shares with a right", async () => {
    const shares = [{ name: "photo" }, { name: "homes" }, { name: "work", rights: { 小林: "NA" } }];
    const nas = await startNas({ shares }, MEMBER_ACCOUNT);

    const { data } = await nas.callApi(...LIST, "list_share");

    expect(getNames(data.shares)).toEqual(["home", "photo"]);
  });

  test("/home has the real path of the account's directory in homes", async () => {
    const nas = await startNas({}, MEMBER_ACCOUNT);

    const { data } = await nas.callApi(...LIST, "getinfo", {
      path: '["/home"]',
      additional: '["real_path"]',
    });

    expect(data.files[0].additional).toEqual({ real_path: "/volume1/homes/小林" });
  });

  test.each([
    [{}, ["m", "a.jpg", "Z.png"]],
    [{ sort_direction: '"desc"' }, ["Z.png", "a.jpg", "m"]],
    [{ sort_by: '"size"', filetype: '"file"' }, ["Z.png", "a.jpg"]],
    [{ pattern: '"*.JPG,*.png"' }, ["a.jpg", "Z.png"]],
    [{ offset: 1, limit: 1 }, ["a.jpg"]],
  ])("list with %j gives %j", async (parameters, expectedNames) => {
    const nas = await startNas();
    nas.writeFile("/photo/a.jpg", "larger");
    nas.writeFile("/photo/Z.png", "small");
    nas.writeFile("/photo/m/nested.jpg");

    const { data } = await nas.callApi(...LIST, "list", { folder_path: '"/photo"', ...parameters });

    expect(getNames(data.files)).toEqual(expectedNames);
  });

  test("getinfo reports each unusable path inside a success", async () => {
    const nas = await startNas({
      shares: [{ name: "photo", deniedPaths: { admin: ["/photo/denied"] } }],
    });

    const { data } = await nas.callApi(...LIST, "getinfo", {
      path: '["/photo/missing","/PHOTO/denied/a","/photo/../a"]',
    });

    expect(data.files.map((entry) => entry.code)).toEqual([408, 407, 418]);
  });
});

describe("Search", () => {
  async function runSearch() {
    const nas = await startNas();
    nas.writeFile("/photo/2024/春节合影.jpg");
    nas.writeFile("/photo/2024/其他.jpg");
    const { data } = await nas.callApi(...SEARCH, "start", {
      folder_path: '["/photo"]',
      pattern: '"春节"',
    });
    const listResults = async (parameters) =>
      (await nas.callApi(...SEARCH, "list", { taskid: `"${data.taskid}"`, ...parameters })).data;
    while (!(await listResults()).finished);
    return { listResults, taskId: data.taskid };
  }

  test("finds a substring in a subdirectory", async () => {
    const { listResults } = await runSearch();

    expect(getNames((await listResults({ limit: -1 })).files)).toEqual(["春节合影.jpg"]);
  });

  test("the default limit selects no entries", async () => {
    const { listResults } = await runSearch();

    expect(await listResults()).toMatchObject({ files: [], total: 1 });
  });

  test("an unquoted task id looks finished and has no total", async () => {
    const { listResults, taskId } = await runSearch();

    expect(await listResults({ taskid: taskId })).toEqual({ finished: true });
  });
});
