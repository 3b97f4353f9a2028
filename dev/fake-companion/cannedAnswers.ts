import { randomUUID } from "node:crypto";
import { getBaseName, getFileType } from "@homebay/shared";
import type { AskRequest, AskResponse, ResultFile, SizeGroup } from "@homebay/shared/companion";
import { sumBy } from "es-toolkit";
import type { FakeCompanionState } from "./state.ts";

const GIB = 2 ** 30;
const FILE_SIZE_BYTES = 3_355_443;
const SIZE_GROUPS: SizeGroup[] = [
  { name: "电影", path: "/video/电影", bytes: 600 * GIB },
  { name: "素材", path: "/video/素材", bytes: 300 * GIB },
  { name: "", path: "/video", bytes: 20 * GIB },
];

type Card = Pick<AskResponse, "text" | "resultRef" | "summary">;

function createResultFile(path: string): ResultFile {
  const name = getBaseName(path);
  const mtime = "2026-02-16T10:00:00.000Z";
  return {
    path,
    name,
    isDir: false,
    sizeBytes: FILE_SIZE_BYTES,
    mtime,
    type: getFileType(name),
    capturedAt: null,
  };
}

function createFileCard(state: FakeCompanionState): Card {
  const id = randomUUID();
  const items = state.resultPaths.map(createResultFile);
  const kind = items.every(({ type }) => type === "image") ? "photos" : "files";
  const totalBytes = items.length * FILE_SIZE_BYTES;
  const summary = { kind, count: items.length, isCountExact: true, totalBytes } as const;
  state.results.set(id, { ...summary, id, items, indexedAt: null, nextCursor: null });
  return { text: "找到了这些文件。", resultRef: { kind, ids: [id] }, summary };
}

function createSizeCard(state: FakeCompanionState): Card {
  const id = randomUUID();
  const totalBytes = sumBy(SIZE_GROUPS, ({ bytes }) => bytes);
  const summary = { kind: "sizes", count: SIZE_GROUPS.length, totalBytes } as const;
  state.results.set(id, {
    ...summary,
    id,
    directoryPath: "/video",
    groupBy: "directory",
    items: SIZE_GROUPS,
    isCountExact: true,
    indexedAt: null,
    nextCursor: null,
  });
  return { text: "最占空间的是电影。", resultRef: { kind: "sizes", ids: [id] }, summary };
}

function createPlanCard(state: FakeCompanionState): Card {
  const { id, title, stepCounts, moveCount, renameCount, totalBytes } = state
    .addPlan()
    .getSummary();
  return {
    text: "方案已拟好，确认后才会执行。",
    resultRef: { kind: "plan", ids: [id] },
    summary: { kind: "plan", title, count: stepCounts.total, moveCount, renameCount, totalBytes },
  };
}

function createCard(state: FakeCompanionState, requestText: string): Card {
  if (requestText.includes("整理")) return createPlanCard(state);
  return requestText.includes("空间") ? createSizeCard(state) : createFileCard(state);
}

export function createAnswer(
  state: FakeCompanionState,
  { id, text, conversationId = id }: AskRequest,
): AskResponse {
  return {
    id,
    conversationId,
    role: "assistant",
    createdAt: new Date().toISOString(),
    state: "done",
    progress: null,
    errorCode: null,
    coverage: null,
    notices: [],
    ...createCard(state, text),
    ...state.answerOverrides,
  };
}
