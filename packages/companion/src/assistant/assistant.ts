import type { AskRequest, AskResponse } from "@homebay/shared/companion";
import { limitAsync } from "es-toolkit/promise";
import { RequestError } from "../errors.ts";
import { isValidTimeZone } from "../media/captureTime.ts";
import { type AskOutcome, findAsk, insertAsk } from "../repositories/asks.ts";
import { type AppContext, type Caller, createRequestContext } from "../services/context.ts";
import { waitWithTimeout } from "../services/timeouts.ts";
import { AskExecution } from "./askExecution.ts";

/** These bound the memory that asks can take. */
const MAX_PENDING_COUNT = 4;
const MAX_PENDING_COUNT_PER_ACCOUNT = 2;

const EMPTY_RESPONSE: AskOutcome["response"] = {
  text: "",
  errorCode: null,
  resultRef: null,
  summary: null,
  coverage: null,
  notices: [],
};

/** Starts, reports and cancels asks. An ask continues when its HTTP request has ended. */
export class Assistant {
  private readonly app: AppContext;
  private readonly executions = new Set<AskExecution>();
  /** One at a time, so that simultaneous requests with one ID start one ask. */
  private readonly startExclusively = limitAsync(this.startAsk.bind(this), 1);

  constructor(app: AppContext) {
    this.app = app;
  }

  async submitAsk(caller: Caller, request: AskRequest): Promise<AskResponse> {
    if (!isValidTimeZone(request.timeZone)) {
      throw new RequestError("invalid_request", `Unknown timeZone ${request.timeZone}`);
    }
    await this.startExclusively(caller, request);
    return this.getAsk(caller, request.id, this.app.config.askResponseWaitMs);
  }

  async getAsk(caller: Caller, id: string, waitMs = 0): Promise<AskResponse> {
    const execution = this.findExecution(caller.account, id);
    if (execution) await waitWithTimeout(execution.completion, waitMs);
    const ask = await findAsk(this.app.state, caller.account, id);
    if (!ask) throw new RequestError("not_found", `No ask with id ${id}`);
    // An execution that ended during this request has just verified what its answer names.
    if (ask.outcome && !execution) await this.assertAnswerVisible(caller, ask.outcome);
    const response: AskResponse = {
      id,
      role: "assistant",
      conversationId: ask.conversationId,
      createdAt: new Date(ask.createdAt).toISOString(),
      state: ask.state,
      progress: null,
      ...(ask.outcome?.response ?? EMPTY_RESPONSE),
    };
    if (ask.state !== "pending") return response;
    // Without an execution, the ask belongs to a process that was killed.
    if (!execution) return { ...response, state: "failed", errorCode: "interrupted" };
    return { ...response, progress: execution.report.progress };
  }

  /** An ask that has already ended keeps its outcome. */
  async cancelAsk(caller: Caller, id: string): Promise<AskResponse> {
    const execution = this.findExecution(caller.account, id);
    execution?.stop("cancelled");
    await execution?.completion;
    return this.getAsk(caller, id);
  }

  async close(): Promise<void> {
    for (const execution of this.executions) execution.stop("interrupted");
    await Promise.all(Array.from(this.executions, (execution) => execution.completion));
  }

  private async assertAnswerVisible(caller: Caller, { mentionedPaths }: AskOutcome): Promise<void> {
    if (mentionedPaths.length === 0) return;
    const { visibility } = await createRequestContext(this.app, caller);
    if (await visibility.hasHiddenPath(mentionedPaths)) {
      throw new RequestError("expired", "The answer names a path that is no longer available");
    }
  }

  private findExecution(account: string, id: string): AskExecution | undefined {
    return [...this.executions].find(({ ask }) => ask.account === account && ask.id === id);
  }

  private async startAsk(caller: Caller, request: AskRequest): Promise<void> {
    const { account } = caller;
    const { id, text, conversationId = id, timeZone } = request;
    if (await findAsk(this.app.state, account, id)) return;

    const ownCount = [...this.executions].filter(({ ask }) => ask.account === account).length;
    if (ownCount >= MAX_PENDING_COUNT_PER_ACCOUNT || this.executions.size >= MAX_PENDING_COUNT) {
      throw new RequestError("busy", "Too many asks are pending");
    }
    const ask = { account, id, conversationId, requestText: text, createdAt: Date.now() };
    await insertAsk(this.app.state, ask);
    const execution = new AskExecution(this.app, caller, ask, timeZone);
    this.executions.add(execution);
    void execution.completion.then(() => this.executions.delete(execution));
  }
}
