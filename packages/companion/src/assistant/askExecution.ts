import type { AskErrorCode, AskState } from "@homebay/shared/companion";
import { AskError } from "../errors.ts";
import { getSessionFailure } from "../nas/failures.ts";
import { type AskOutcome, finishAsk, type NewAsk } from "../repositories/asks.ts";
import { discardDraft } from "../repositories/plans.ts";
import { AskReport } from "../services/askReport.ts";
import { type AppContext, type Caller, createRequestContext } from "../services/context.ts";
import { clearExpiredRecords } from "../services/retention.ts";
import { type Answer, answerRequest } from "./answerRequest.ts";

/** The part of the timeout in which tools may start slow work. */
const WORK_TIME_FRACTION = 2 / 3;
const NO_ANSWER: Answer = { text: "", mentionedPaths: [] };

export type StopReason = "cancelled" | "model_timeout" | "interrupted";

/** One pending ask. */
export class AskExecution {
  readonly report = new AskReport();
  readonly ask: NewAsk;
  /** Resolves when the outcome is stored. It never rejects. */
  readonly completion: Promise<void>;
  private readonly app: AppContext;
  private readonly controller = new AbortController();
  private stopReason: StopReason | null = null;

  constructor(app: AppContext, caller: Caller, ask: NewAsk, timeZone: string) {
    this.app = app;
    this.ask = ask;
    const timer = setTimeout(() => this.stop("model_timeout"), app.config.askTimeoutMs);
    this.completion = this.answer(caller, timeZone)
      .then(
        (answer) => this.saveOutcome("done", answer, null),
        (error: unknown) => this.saveFailure(error),
      )
      .catch((error: unknown) => app.logger.error({ err: error }, "Cannot store an ask's outcome"))
      .finally(() => clearTimeout(timer));
  }

  /** Aborts the model calls, DSM calls and parsers in progress. */
  stop(reason: StopReason): void {
    this.stopReason ??= reason;
    this.controller.abort();
  }

  private async answer(caller: Caller, timeZone: string): Promise<Answer> {
    const { app, ask, report } = this;
    const { signal } = this.controller;
    await clearExpiredRecords(app.state);
    const context = {
      ...(await createRequestContext(app, caller, signal)),
      conversationId: ask.conversationId,
      timeZone,
      signal,
      workDeadline: ask.createdAt + app.config.askTimeoutMs * WORK_TIME_FRACTION,
      report,
    };
    return answerRequest(context, ask.requestText);
  }

  private classifyError(error: unknown): AskErrorCode {
    const code = error instanceof AskError ? error.code : getSessionFailure(error);
    this.app.logger.warn({ err: error, askId: this.ask.id }, "Ask failed");
    return code ?? "internal_error";
  }

  private async saveFailure(error: unknown): Promise<void> {
    const { card } = this.report;
    // The user never sees the card, so its draft must not turn up in the history as one to run.
    if (card?.summary.kind === "plan") await discardDraft(this.app.state, card.id);
    this.report.card = null;
    if (this.stopReason === "cancelled") await this.saveOutcome("cancelled", NO_ANSWER, null);
    else await this.saveOutcome("failed", NO_ANSWER, this.stopReason ?? this.classifyError(error));
  }

  private saveOutcome(
    state: AskState,
    { text, mentionedPaths }: Answer,
    errorCode: AskErrorCode | null,
  ): Promise<void> {
    const { card, coverage, resultNotes } = this.report;
    const response: AskOutcome["response"] = {
      text,
      errorCode,
      resultRef: card && { kind: card.summary.kind, ids: [card.id] },
      summary: card?.summary ?? null,
      coverage,
      notices: this.report.listNotices(),
    };
    return finishAsk(this.app.state, this.ask, state, { response, mentionedPaths, resultNotes });
  }
}
