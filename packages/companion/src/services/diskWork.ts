import { clamp } from "es-toolkit";
import type { AskContext } from "./context.ts";
import { waitWithTimeout } from "./timeouts.ts";

const MAX_WAIT_MS = 45_000;

/**
 * Runs work that reads many files and caches what it finds. A large library takes longer than an
 * ask may, so the work that timed out last continues in the background, for later asks.
 */
export class DiskWorkRunner {
  private backgroundWork: { controller: AbortController; completion: Promise<void> } | null = null;

  /** Tells the user when it returns before `work` has ended. */
  async run(
    context: AskContext,
    work: (shouldStop: () => boolean) => Promise<void>,
  ): Promise<void> {
    const { workDeadline, report, signal, logger } = context;
    const waitMs = clamp(workDeadline - Date.now(), 0, MAX_WAIT_MS);
    const controller = new AbortController();
    const completion = work(() => signal.aborted || controller.signal.aborted);
    if (waitMs > 0 && (await waitWithTimeout(completion, waitMs, signal)) !== null) return;

    report.addNotice({ code: "search_incomplete", count: Math.ceil(waitMs / 1000) || 1 });
    this.backgroundWork?.controller.abort();
    this.backgroundWork = {
      controller,
      completion: completion.catch((error: unknown) =>
        logger.warn({ err: error }, "Background disk work failed"),
      ),
    };
  }

  async close(): Promise<void> {
    this.backgroundWork?.controller.abort();
    await this.backgroundWork?.completion;
  }
}
