import { randomUUID } from "node:crypto";
import { Agent } from "node:https";
import { planWarningCodeSchema } from "@homebay/shared/companion";
import { create } from "axios";
import { waitUntil } from "../../support/waitUntil.ts";

export function createAskRequest(fields = {}) {
  return { id: randomUUID(), text: "请求", timeZone: "Asia/Shanghai", ...fields };
}

/** `http` resolves for any status. The other functions throw unless the request succeeds. */
export function createClient(url, sid) {
  const http = create({
    baseURL: url,
    headers: sid ? { Authorization: `Bearer ${sid}` } : {},
    httpsAgent: new Agent({ rejectUnauthorized: false }),
    proxy: false,
    validateStatus: null,
  });

  async function sendRequest(method, path, data?) {
    const response = await http.request({ method, url: path, data });
    if (response.status >= 300) throw new Error(`${path}: ${JSON.stringify(response.data)}`);
    return response.data;
  }

  async function waitForPlan(planId) {
    await waitUntil(async () => {
      const { items } = await sendRequest("GET", "/plans");
      return items.find((plan) => plan.id === planId).state !== "running";
    });
    return sendRequest("GET", `/plans/${planId}`);
  }

  const startPlan = (planId, activity = "run") =>
    sendRequest("POST", `/plans/${planId}/${activity}`, {
      acknowledgedWarnings: planWarningCodeSchema.options,
    });

  return {
    http,
    get: (path) => sendRequest("GET", path),
    post: (path, data?) => sendRequest("POST", path, data),
    sendAsk: (fields = {}) => sendRequest("POST", "/ask", createAskRequest(fields)),
    startPlan,
    waitForPlan,
    runPlan: (planId) => startPlan(planId, "run").then(() => waitForPlan(planId)),
    undoPlan: (planId) => startPlan(planId, "undo").then(() => waitForPlan(planId)),

    /** Returns the paths on the first page of the answer's card. */
    async getResultPaths({ resultRef }) {
      if (!resultRef) return [];
      const { items } = await sendRequest("GET", `/results/${resultRef.ids[0]}`);
      return items.map((item) => item.path);
    },

    /** `flagsByPath` has the form `{ "/photo": { images: true } }`. */
    async setPolicies(flagsByPath) {
      const { revision } = await sendRequest("GET", "/policies");
      const items = Object.entries(flagsByPath).map(([directoryPath, flags]) => ({
        directoryPath,
        images: false,
        documents: false,
        videos: false,
        ...flags,
      }));
      return sendRequest("PUT", "/policies", { revision, items });
    },
  };
}
