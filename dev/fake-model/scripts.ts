import { type ChatRequest, type Completion, createToolCall, getMessageText } from "./protocol.ts";

const DAY_MS = 24 * 3_600_000;

/** The fields of the companion's tool results that the scripts read. */
interface ToolResult {
  error?: string;
  result_id: string;
  count: number;
  total_size: string;
  samples: { path: string }[];
  groups: { name: string; size: string }[];
  step_count: number;
  new_directory_count: number;
  candidate_count: number;
  checked_count: number;
  unreadable_count: number;
  blocked_by_privacy_rules: number;
}

interface Turn {
  systemPrompt: string;
  requestText: string;
  /** Of the tool calls made for this request so far. */
  results: ToolResult[];
}

type Script = (turn: Turn) => Completion;

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

const findNewYearPhotos: Script = ({ systemPrompt, results: [photos] }) => {
  // The prompt lists the dates of 春节 up to this year's.
  const newYear = /^春节.*(\d{4}-\d\d-\d\d), [\d-]+$/m.exec(systemPrompt)?.[1] ?? "";
  if (!photos) {
    const range = { date_from: addDays(newYear, -2), date_to: addDays(newYear, 15) };
    return createToolCall("search_files", { types: ["image"], ...range, sort: "oldest" });
  }
  const period = `${newYear.slice(0, 4)} 年春节前后`;
  if (photos.count === 0) return { text: `没有找到 ${period}拍的照片。` };
  return { text: `找到 ${photos.count} 张 ${period}拍的照片，共 ${photos.total_size}。` };
};

const summarizeSizes: Script = ({ results: [sizes] }) => {
  if (!sizes) return createToolCall("summarize_sizes", { directory: "/", group_by: "directory" });
  if (sizes.groups.length === 0) return { text: "共享文件夹里还没有文件。" };
  const largest = sizes.groups.slice(0, 3).map(({ name, size }) => `${name.slice(1)}（${size}）`);
  return { text: `文件一共占用 ${sizes.total_size}，最占空间的是 ${largest.join("、")}。` };
};

const sortFootageByMonth: Script = ({ results: [footage, plan] }) => {
  if (!footage) return createToolCall("search_files", { name_any: ["/素材"], types: ["video"] });
  const directoryPath = footage.samples[0]?.path.replace(/(\/素材[^/]*)\/.*/, "$1");
  if (!directoryPath) return { text: "没有找到名为“素材”的文件夹。要整理哪个文件夹？" };
  if (!plan) {
    const rule = {
      result_id: footage.result_id,
      directory_template: `${directoryPath}/{yyyy}-{MM}`,
    };
    return createToolCall("draft_plan", { title: "素材按月整理", rules: [rule] });
  }
  return {
    text: `方案已拟好：按拍摄月份移动 ${plan.step_count} 个文件，新建 ${plan.new_directory_count} 个文件夹。预览确认后才会执行，之后可以撤销。`,
  };
};

const gatherDuplicateVideos: Script = ({ results: [videos, copies, plan] }) => {
  if (!videos) return createToolCall("search_files", { types: ["video"] });
  if (!copies) {
    return createToolCall("find_duplicates", {
      result_id: videos.result_id,
      retention_rule: "oldest",
    });
  }
  const shareName = copies.samples[0]?.path.split("/")[1];
  if (!shareName) return { text: `比较了 ${videos.count} 个视频，没有发现重复的。` };
  if (!plan) {
    const rule = { result_id: copies.result_id, directory_template: `/${shareName}/重复视频` };
    return createToolCall("draft_plan", { title: "集中重复的视频", rules: [rule] });
  }
  return {
    text: `发现 ${copies.count} 个多余的副本，共 ${copies.total_size}。方案会把它们移到“重复视频”，每组最早的一份留在原处。`,
  };
};

function describeInspection(inspection: ToolResult): Completion {
  const { count, candidate_count: totalCount, checked_count: checkedCount } = inspection;
  const { blocked_by_privacy_rules: blockedCount, unreadable_count: unreadableCount } = inspection;
  const sentences = [
    checkedCount > 0 &&
      `查看了 ${totalCount} 个文件中的 ${checkedCount} 个，其中 ${count} 个符合。`,
    blockedCount > 0 &&
      `有 ${blockedCount} 个文件的内容不允许发送，只用到了文件名和日期。管理员可以在隐私规则里开启。`,
    checkedCount + blockedCount + unreadableCount < totalCount && "回复“继续”可以查看其余的。",
  ].filter(Boolean);
  return { text: sentences.join("") || "没有找到可以查看的文件。" };
}

function createInspectionScript(type: string): Script {
  return ({ requestText, results: [candidates, inspection] }) => {
    if (!candidates) return createToolCall("search_files", { types: [type] });
    if (inspection) return describeInspection(inspection);
    const question = requestText.slice(0, 100);
    return createToolCall("inspect_content", { result_id: candidates.result_id, question });
  };
}

const continueInspection: Script = ({ systemPrompt, results: [inspection] }) => {
  if (inspection) return describeInspection(inspection);
  const resultId = [...systemPrompt.matchAll(/(r\d+) \(inspect_content/g)].at(-1)?.[1];
  if (!resultId) return { text: "现在没有可以继续的查找。" };
  return createToolCall("inspect_content", { result_id: resultId });
};

const refuseDeletion: Script = () => ({
  text: "我不能删除文件，只能移动和重命名。可以先把它们移到一个文件夹里，由你确认后再删除，比如对我说“把重复的视频放到一起”。",
});

const searchByName: Script = ({ requestText, results: [files] }) => {
  const term = requestText.replace(/^(帮我)?(查找|搜索|找)(一下)?(?=.)/, "").slice(0, 50);
  if (!files) return createToolCall("search_files", { name_any: [term] });
  return { text: `名称或路径里含“${term}”的文件有 ${files.count} 个。` };
};

/** The first pattern that matches the request selects the script. */
const SCRIPTS: [RegExp, Script][] = [
  [/删|清空/, refuseDeletion],
  [/继续/, continueInspection],
  [/重复/, gatherDuplicateVideos],
  [/按月/, sortFootageByMonth],
  [/空间/, summarizeSizes],
  [/春节/, findNewYearPhotos],
  [/视频/, createInspectionScript("video")],
  [/照片|图片/, createInspectionScript("image")],
  [/文档/, createInspectionScript("document")],
];

/** Keeps no state: like a real model, it decides from the messages of each request. */
export function continueScript({ messages }: ChatRequest): Completion {
  const requestIndex = messages.findLastIndex((message) => message.role === "user");
  const requestText = getMessageText(messages[requestIndex]);
  const results = messages
    .slice(requestIndex)
    .filter((message) => message.role === "tool")
    .map((message) => JSON.parse(getMessageText(message)) as ToolResult);

  const error = results.at(-1)?.error;
  if (error?.includes("would not move")) return { text: "这些文件已经整理好了，不需要再移动。" };
  if (error) return { text: `这次没有办成：${error}` };
  const script = SCRIPTS.find(([pattern]) => pattern.test(requestText))?.[1] ?? searchByName;
  return script({ systemPrompt: getMessageText(messages[0]), requestText, results });
}
