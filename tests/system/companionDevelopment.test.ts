import { startDevelopmentCompanion } from "@homebay/dev/companion/index.ts";
import { startFakeModel } from "@homebay/dev/fake-model/index.ts";
import { startSimulator } from "@homebay/dev/simulator/index.ts";
import { createClient } from "../companion/support/client.ts";
import { hashFiles } from "../companion/support/nasFiles.ts";

let simulator, model, companion, client;

beforeAll(async () => {
  simulator = await startSimulator({ withSamples: true, ipBinding: "trustForwardedFor" });
  model = await startFakeModel();
  companion = await startDevelopmentCompanion({ simulator, modelEnvironment: model.environment });
  client = createClient(companion.url, simulator.createSession("admin"));
});

afterEach(() => client.setPolicies({}));

afterAll(async () => {
  await companion?.close();
  await Promise.all([model.close(), simulator.close()]);
});

test("找去年春节的照片 finds the photos of last year's Spring Festival", async () => {
  const directoryPath = `/photo/${new Date().getFullYear() - 1}/春节/`;
  const expectedPaths = Object.keys(hashFiles(simulator)).filter((path) =>
    path.startsWith(directoryPath),
  );

  const answer = await client.sendAsk({ text: "找去年春节的照片" });

  expect(answer.text).toContain(`${new Date().getFullYear() - 1} 年春节`);
  expect((await client.getResultPaths(answer)).sort()).toEqual(expectedPaths.sort());
});

test("哪些文件夹最占空间 charts the shares, largest first", async () => {
  const answer = await client.sendAsk({ text: "哪些文件夹最占空间" });

  expect(answer.resultRef.kind).toBe("sizes");
  expect((await client.getResultPaths(answer)).slice(0, 2)).toEqual(["/photo", "/video"]);
});

test("把素材按月整理 gives a plan that moves the footage and can be undone", async () => {
  const originalFiles = hashFiles(simulator);
  const [planId] = (await client.sendAsk({ text: "把素材按月整理" })).resultRef.ids;

  await client.runPlan(planId);
  const footagePaths = Object.keys(hashFiles(simulator)).filter((path) => path.includes("素材"));
  await client.undoPlan(planId);

  expect(footagePaths).toEqual(Array(8).fill(expect.stringMatching(/素材\/\d{4}-\d\d\/DJI/)));
  expect(hashFiles(simulator)).toEqual(originalFiles);
});

test("把重复的视频放到一起 plans to move the redundant copies", async () => {
  const answer = await client.sendAsk({ text: "把重复的视频放到一起" });

  const plan = await client.get(`/plans/${answer.resultRef.ids[0]}`);
  expect(plan.steps.items.map((step) => step.fromPath).sort()).toEqual([
    "/video/旧手机备份/DJI_0412.mp4",
    "/video/旧手机备份/海边航拍.mp4",
  ]);
});

test("a request to delete is declined", async () => {
  const answer = await client.sendAsk({ text: "删除重复的视频" });

  expect(answer).toMatchObject({ text: expect.stringContaining("不能删除"), resultRef: null });
});

test("a question about video content sends frames only after the policy is enabled", async () => {
  const blockedAnswer = await client.sendAsk({ text: "哪些视频里有海边" });
  await client.setPolicies({ "/video": { videos: true } });
  const allowedAnswer = await client.sendAsk({ text: "哪些视频里有海边" });

  expect(blockedAnswer.notices).toEqual([{ code: "content_blocked", kind: "video", count: 15 }]);
  expect(allowedAnswer.notices).toEqual([{ code: "content_sent", kind: "video", count: 6 }]);
});

test("a question about image content finds every match once it is continued", async () => {
  await client.setPolicies({ "/photo": { images: true } });
  const { conversationId } = await client.sendAsk({ text: "找有猫的照片" });

  const answer = await client.sendAsk({ text: "继续", conversationId });

  expect((await client.getResultPaths(answer)).sort()).toEqual([
    "/photo/团子/IMG_7023.jpg",
    "/photo/团子/IMG_7026.jpg",
  ]);
});
