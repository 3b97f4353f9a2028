import { getParentPath } from "@homebay/shared";
import { type ContentKind, contentKindSchema } from "@homebay/shared/companion";
import { partition } from "es-toolkit";
import type { ModelConfig } from "../../config.ts";
import { AskError } from "../../errors.ts";
import { getAttributes, saveAttributes } from "../../repositories/fileAttributes.ts";
import type { IndexedFile } from "../../repositories/files.ts";
import type { AskContext } from "../context.ts";
import { loadContentPermission, purgeDisallowedTags } from "../policies.ts";
import { type FileContent, loadContent } from "./loadContent.ts";
import { orderForSampling } from "./sampling.ts";
import { type ContentLabel, sendContent } from "./sendContent.ts";

const LIMITS: Record<ContentKind, { perAsk: number; perCall: number }> = {
  image: { perAsk: 48, perCall: 8 },
  document: { perAsk: 10, perCall: 1 },
  video: { perAsk: 6, perCall: 1 },
};
/** No more content is sent once the provider has refused this many calls. */
const MAX_REFUSAL_COUNT = 3;

export interface InspectionOutcome {
  labels: ContentLabel[];
  unreadablePaths: string[];
  /** No policy allows these. */
  blockedCount: number;
  /** These are allowed, but need a vision model. */
  withoutModelCount: number;
}

interface Job {
  context: AskContext;
  kind: ContentKind;
  outcome: InspectionOutcome;
  refusals: AskError[];
}

/** Moderation refuses ordinary photos too, with HTTP 400 or with a reply in prose. */
function isRefusal(error: unknown): error is AskError {
  return (
    error instanceof AskError &&
    (error.code === "model_request_rejected" || error.code === "model_invalid_response")
  );
}

/** Takes files off `queue` until `count` of them were readable. */
async function loadBatch(job: Job, queue: IndexedFile[], count: number): Promise<FileContent[]> {
  const { context, kind, outcome } = job;
  const batch = [];
  while (batch.length < count && Date.now() < context.workDeadline) {
    const file = queue.shift();
    if (!file) break;
    const content = await loadContent(context, file, kind);
    if (content) batch.push(content);
    else outcome.unreadablePaths.push(file.path);
  }
  return batch;
}

async function saveTags(context: AskContext, labels: ContentLabel[]): Promise<void> {
  const entries = labels.map(({ file, tags }) => ({ file, value: tags.join("\n").toLowerCase() }));
  await saveAttributes(context.index, "tags", entries);
  // A policy can have been disabled while the provider was answering.
  await purgeDisallowedTags(context);
}

async function inspectSample(
  job: Job,
  model: ModelConfig,
  question: string,
  files: IndexedFile[],
): Promise<void> {
  const { context, kind, outcome, refusals } = job;
  const { index, report } = context;
  const { perAsk, perCall } = LIMITS[kind];
  const taggedIds = new Set((await getAttributes(index, "tags", files)).keys());
  const queue = orderForSampling(files, taggedIds);
  const totalCount = Math.min(perAsk, report.sentCounts[kind] + queue.length);

  while (refusals.length < MAX_REFUSAL_COUNT) {
    report.setProgress("inspecting", report.sentCounts[kind], totalCount);
    const batch = await loadBatch(job, queue, Math.min(perCall, perAsk - report.sentCounts[kind]));
    try {
      const labels = await sendContent(context, model, question, batch);
      if (labels.length === 0) return;
      outcome.labels.push(...labels);
      await saveTags(context, labels);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      refusals.push(error);
      outcome.unreadablePaths.push(...batch.map(({ file }) => file.path));
    }
  }
}

/** Puts `question` to the model for a sample of those `files` whose content may be sent. */
export async function inspectContent(
  context: AskContext,
  files: IndexedFile[],
  question: string,
): Promise<InspectionOutcome> {
  const { config, state, report } = context;
  const isAllowed = await loadContentPermission(state);
  const outcome: InspectionOutcome = {
    labels: [],
    unreadablePaths: [],
    blockedCount: 0,
    withoutModelCount: 0,
  };
  const refusals: AskError[] = [];

  for (const kind of contentKindSchema.options) {
    const [allowed, blocked] = partition(
      files.filter((file) => file.type === kind),
      (file) => isAllowed(getParentPath(file.path), kind),
    );
    outcome.blockedCount += blocked.length;
    report.addNotice({ code: "content_blocked", kind, count: blocked.length });
    if (allowed.length === 0) continue;

    const model = kind === "document" ? config.model : config.visionModel;
    if (model) await inspectSample({ context, kind, outcome, refusals }, model, question, allowed);
    else outcome.withoutModelCount += allowed.length;
  }

  // When every call is refused, the cause is more likely the model's name than the content.
  if (refusals[0] && outcome.labels.length === 0) throw refusals[0];
  report.addNotice({ code: "content_unreadable", count: outcome.unreadablePaths.length });
  report.addNotice({ code: "vision_unavailable", count: outcome.withoutModelCount });
  return outcome;
}
