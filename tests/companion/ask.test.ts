import { createErrorReply, createToolCall } from "@homebay/dev/fake-model/protocol.ts";
import { waitUntil } from "../support/waitUntil.ts";
import { createAskRequest } from "./support/client.ts";
import { advanceClock, setUpCompanion } from "./support/fixture.ts";
import {
  createPlanCalls,
  createResponder,
  getChatRequests,
  getToolResults,
} from "./support/modelScripts.ts";

const fixture = setUpCompanion();

const withholdResponse = () => new Promise(() => {});

async function startPendingAsk() {
  fixture.config.askResponseWaitMs = 0;
  fixture.model.setResponder(withholdResponse);
  const requestCount = fixture.model.requests.length;
  const response = await fixture.admin.http.post("/ask", createAskRequest());
  await waitUntil(() => fixture.model.requests.length > requestCount);
  return response;
}

test("simultaneous requests with one ID get one answer from one model call", async () => {
  fixture.model.setResponder(() => ({ text: "你好" }));
  const request = createAskRequest();

  const answers = await Promise.all([
    fixture.admin.sendAsk(request),
    fixture.admin.sendAsk(request),
  ]);

  expect(answers).toMatchObject(Array(2).fill({ id: request.id, state: "done", text: "你好" }));
  expect(fixture.model.requests).toHaveLength(1);
});

test("a slow ask answers 202 and reports its progress", async () => {
  const { status, data } = await startPendingAsk();

  expect(status).toBe(202);
  expect(await fixture.admin.get(`/ask/${data.id}`)).toMatchObject({
    state: "pending",
    progress: { stage: "thinking" },
  });
  await fixture.admin.post(`/ask/${data.id}/cancel`);
});

test("cancelling ends the ask and discards the plan that it drafted", async () => {
  fixture.writeFiles(["/photo/a.jpg"]);
  const respond = createResponder(createPlanCalls({ directory_template: "new" }));
  fixture.model.setResponder((request) =>
    fixture.model.requests.length < 3 ? respond(request) : withholdResponse(),
  );
  const request = createAskRequest();
  const answer = fixture.admin.sendAsk(request);
  await waitUntil(() => fixture.model.requests.length === 3);

  await fixture.admin.post(`/ask/${request.id}/cancel`);

  expect(await answer).toMatchObject({ state: "cancelled", resultRef: null });
  expect((await fixture.admin.get("/plans")).items).toMatchObject([{ state: "discarded" }]);
});

test("an account's third pending ask is refused as busy", async () => {
  const pendingResponses = [await startPendingAsk(), await startPendingAsk()];

  expect((await fixture.admin.http.post("/ask", createAskRequest())).status).toBe(429);
  for (const { data } of pendingResponses) await fixture.admin.post(`/ask/${data.id}/cancel`);
});

test("a restart fails a pending ask as interrupted", async () => {
  const { data } = await startPendingAsk();

  await fixture.restart();

  expect((await fixture.admin.get(`/ask/${data.id}`)).errorCode).toBe("interrupted");
});

test.each([
  ["a rate limit", "model_rate_limited", createErrorReply(429, "Slow down")],
  ["an empty balance", "model_payment_required", createErrorReply(402, "No balance")],
  ["a wrong model name", "model_request_rejected", createErrorReply(404, "No such model")],
  ["an outage", "model_unreachable", { status: 503, body: "<html>" }],
  ["a web page", "model_invalid_response", { status: 200, body: "<html>" }],
  ["an empty reply", "model_invalid_response", { text: " " }],
  ["arguments that are not JSON", "malformed_tool_call", createToolCall("search_files", '{"a')],
  ["an unknown argument", "malformed_tool_call", createToolCall("search_files", { sql: "1" })],
  ["an unknown tool", "malformed_tool_call", createToolCall("delete_files", {})],
  ["endless tool calls", "tool_loop_limit", createToolCall("list_directory", {})],
])("%s fails the ask with %s", async (_, errorCode, reply) => {
  fixture.model.setResponder(() => reply);

  expect(await fixture.admin.sendAsk()).toMatchObject({ state: "failed", errorCode });
  expect(fixture.model.requests.length).toBeLessThanOrEqual(8);
});

test("a wrong key fails the ask with model_unauthorized", async () => {
  fixture.config.model.apiKey = "sk-wrong";

  expect((await fixture.admin.sendAsk()).errorCode).toBe("model_unauthorized");
});

test("a provider that does not answer fails the ask with model_timeout", async () => {
  fixture.config.askTimeoutMs = 100;
  fixture.model.setResponder(withholdResponse);

  expect((await fixture.admin.sendAsk()).errorCode).toBe("model_timeout");
});

test("a sid that expires during an ask fails it with session_expired", async () => {
  fixture.writeFiles(["/photo/a.jpg"]);
  fixture.model.setResponder(() => {
    fixture.simulator.expireSessions();
    return createToolCall("search_files", {});
  });

  expect((await fixture.admin.sendAsk()).errorCode).toBe("session_expired");
});

test("the model can correct a malformed call", async () => {
  fixture.writeFiles(["/photo/a.jpg"]);

  const { toolResults } = await fixture.runTools([
    ["search_files", { date_from: "去年" }],
    ["search_files", { date_from: null, date_to: "" }],
  ]);

  expect(toolResults).toMatchObject([
    { error: expect.stringContaining("date_from") },
    { count: 1 },
  ]);
});

test("parallel calls, also with empty or null arguments, each get their result", async () => {
  const toolCalls = ["{}", "", "null"].map((text) => ({ name: "search_files", arguments: text }));
  const replies = [{ toolCalls }, { text: "好了。" }];
  fixture.model.setResponder(() => replies.shift());

  await fixture.admin.sendAsk();

  expect(getToolResults(fixture.model).map((result) => result.result_id)).toEqual([
    "r1",
    "r2",
    "r3",
  ]);
});

test("reasoning in the text of a reply is not part of the answer", async () => {
  fixture.model.setResponder(() => ({ text: "<think>A greeting.</think>\n\n你好" }));

  expect((await fixture.admin.sendAsk()).text).toBe("你好");
});

test("a follow-up can use the earlier answer and its result", async () => {
  fixture.writeFiles(["/photo/a.jpg", "/photo/b.txt"]);
  const [search, draft] = createPlanCalls({ directory_template: "new" }, { types: ["image"] });
  const { conversationId } = await fixture.runTools([search], { answer: "找到 a.jpg。" });

  const followUp = await fixture.runTools([draft], { conversationId });

  expect(followUp.summary).toMatchObject({ kind: "plan", count: 1 });
  expect(fixture.model.requests.at(-1).body).toMatch(/r1 \(search_files, 1 files\).*找到 a\.jpg。/);
});

test("a result expires after 24 hours", async () => {
  fixture.writeFiles(["/photo/a.jpg"]);
  const { resultRef } = await fixture.runTools([["search_files", {}]]);

  advanceClock(24 * 3_600_000 + 1);

  expect((await fixture.admin.http.get(`/results/${resultRef.ids[0]}`)).status).toBe(410);
});

test.each([{ text: " " }, { text: "长".repeat(2001) }, { id: "1" }, { timeZone: "Mars/Base" }])(
  "an invalid request (%#) gets 400 and does not reach the model",
  async (fields) => {
    const response = await fixture.admin.http.post("/ask", createAskRequest(fields));

    expect(response).toMatchObject({ status: 400, data: { error: { code: "invalid_request" } } });
    expect(fixture.model.requests).toEqual([]);
  },
);

describe("the request to the provider", () => {
  const runOneTool = () => fixture.runTools([["list_directory", {}]]);

  test("declares six tools and nothing that some providers reject", async () => {
    await runOneTool();

    expect(getChatRequests(fixture.model)[0].tools).toHaveLength(6);
    expect(fixture.model.requests[0].body).not.toMatch(
      /anyOf|\$ref|temperature|"tool_choice":"required"/,
    );
  });

  test.each(["deepseek", "moonshot"])(
    "has reasoning_content in each reply for %s",
    async (name) => {
      fixture.config.model.provider = name;
      const { conversationId } = await runOneTool();

      await fixture.runTools([["list_directory", {}]], { conversationId });

      const { messages } = getChatRequests(fixture.model).at(-1);
      const replies = messages.filter(({ role }) => role === "assistant");
      expect(replies.map((reply) => reply.reasoning_content)).toEqual(["", ""]);
    },
  );

  test("turns thinking off for Qwen", async () => {
    fixture.config.model.provider = "qwen";

    await runOneTool();

    expect(getChatRequests(fixture.model)[0].enable_thinking).toBe(false);
  });

  test("uses the Messages API for Anthropic", async () => {
    Object.assign(fixture.config.model, { provider: "anthropic", name: "claude-sonnet-4-5" });

    await fixture.admin.sendAsk();

    expect(fixture.model.requests).toMatchObject([
      {
        url: "/v1/messages",
        headers: { "x-api-key": fixture.config.model.apiKey },
        body: expect.stringContaining('"input_schema"'),
      },
    ]);
  });
});
