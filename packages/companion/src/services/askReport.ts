import type {
  AskNotice,
  AskProgress,
  ContentKind,
  Coverage,
  ResultSummary,
} from "@homebay/shared/companion";

/** A result or a plan, shown below the answer. */
export interface Card {
  id: string;
  summary: ResultSummary;
}

/** What code, as opposed to the model, has to say about one ask. Tools fill it in as they run. */
export class AskReport {
  progress: AskProgress = { stage: "indexing", completedCount: null, totalCount: null };
  card: Card | null = null;
  coverage: Coverage | null = null;
  /** Files whose content was sent. */
  readonly sentCounts: Record<ContentKind, number> = { image: 0, document: 0, video: 0 };
  /** The paths that the model was told. */
  readonly disclosedPaths = new Set<string>();
  /** A line per result, without names, so that follow-up requests can refer to it. */
  readonly resultNotes: string[] = [];
  private readonly noticesByKey = new Map<string, AskNotice>();

  setProgress(
    stage: AskProgress["stage"],
    completedCount: number | null = null,
    totalCount: number | null = null,
  ): void {
    this.progress = { stage, completedCount, totalCount };
  }

  /** The latest result is shown, unless the ask has drafted a plan. */
  setResultCard(card: Card | null): void {
    if (this.card?.summary.kind !== "plan") this.card = card;
  }

  /** Replaces the notice with the same code and kind. A count of 0 is not worth a notice. */
  addNotice(notice: AskNotice): void {
    if (notice.count === 0) return;
    this.noticesByKey.set("kind" in notice ? `${notice.code}:${notice.kind}` : notice.code, notice);
  }

  listNotices(): AskNotice[] {
    return [...this.noticesByKey.values()];
  }
}
