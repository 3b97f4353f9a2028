import { labelContent } from "@homebay/dev/fake-model/contentLabels.ts";
import { createToolCall } from "@homebay/dev/fake-model/protocol.ts";

/** A model that makes `calls`, given as `[name, arguments]`, one per turn and then answers. */
export function createResponder(
  calls,
  { answer = "好了。", respondToContent = labelContent } = {},
) {
  return (request) => {
    if (!request.tools) return respondToContent(request);
    const call = calls[request.messages.filter(({ role }) => role === "tool").length];
    return call ? createToolCall(...call) : { text: answer };
  };
}

/** The calls that apply `rule` to the files that `search` finds. */
export function createPlanCalls(rule, search = {}) {
  return [
    ["search_files", search],
    ["draft_plan", { title: "整理", rules: [{ result_id: "r1", ...rule }] }],
  ];
}

export function createInspectionCalls(search = {}, question = "有海边吗？") {
  return [
    ["search_files", search],
    ["inspect_content", { result_id: "r1", question }],
  ];
}

export function getChatRequests(model) {
  return model.requests.map((request) => JSON.parse(request.body));
}

/** The tool results in the model's latest conversation request. */
export function getToolResults(model) {
  return getChatRequests(model)
    .findLast((request) => request.tools)
    .messages.filter(({ role }) => role === "tool")
    .map(({ content }) => JSON.parse(content));
}

/** Every image that the provider received, in any request. */
export function getReceivedImages(model) {
  return model.requests
    .flatMap(({ body }) => [...body.matchAll(/base64,([\w+/=]+)/g)])
    .map(([, base64]) => Buffer.from(base64, "base64"));
}

/** Every byte that the provider received, URLs and headers included. */
export function getReceivedText(model) {
  return model.requests
    .map(({ url, headers, body }) => url + JSON.stringify(headers) + body)
    .join();
}
