import { type JSONSchema7, jsonSchema, type ToolResultPart, type ToolSet } from "ai";
import { omit } from "es-toolkit";
import { z } from "zod";
import { ToolError } from "../errors.ts";
import type { ToolCall } from "../model/generateReply.ts";
import type { AskContext } from "../services/context.ts";
import { draftPlanTool } from "./tools/draftPlan.ts";
import { findDuplicatesTool } from "./tools/findDuplicates.ts";
import { inspectContentTool } from "./tools/inspectContent.ts";
import { listDirectoryTool } from "./tools/listDirectory.ts";
import { searchFilesTool } from "./tools/searchFiles.ts";
import { summarizeSizesTool } from "./tools/summarizeSizes.ts";
import { MalformedCallError, type Tool, type ToolOutput } from "./tools/tool.ts";

/** None of these changes a file: only the user's request to `/plans/{id}/run` does. */
const TOOLS = new Map<string, Tool>([
  ["list_directory", listDirectoryTool],
  ["search_files", searchFilesTool],
  ["summarize_sizes", summarizeSizesTool],
  ["find_duplicates", findDuplicatesTool],
  ["inspect_content", inspectContentTool],
  ["draft_plan", draftPlanTool],
]);

/** Without `execute`: the SDK would run calls concurrently and show the model any error's text. */
export const TOOL_DECLARATIONS: ToolSet = Object.fromEntries(
  Array.from(TOOLS, ([name, { description, inputSchema }]) => {
    const schema = omit(z.toJSONSchema(inputSchema, { io: "input" }), ["$schema"]);
    return [name, { description, inputSchema: jsonSchema(schema as JSONSchema7) }];
  }),
);

export interface ToolCallOutcome {
  result: ToolResultPart;
  isMalformed: boolean;
}

async function runTool(context: AskContext, { toolName, input }: ToolCall): Promise<ToolOutput> {
  const tool = TOOLS.get(toolName);
  if (!tool) throw new MalformedCallError(`The only tools are ${[...TOOLS.keys()].join(", ")}.`);
  const output = await tool.execute(context, input);
  const notices = context.report.listNotices().map((notice) => notice.code);
  return notices.length > 0 ? { ...output, notices } : output;
}

/** A call that the model can correct gets an error as its result. Other errors end the ask. */
export async function executeToolCall(
  context: AskContext,
  call: ToolCall,
): Promise<ToolCallOutcome> {
  const toResult = (output: ToolOutput): ToolResultPart => ({
    type: "tool-result",
    toolCallId: call.toolCallId,
    toolName: call.toolName,
    output: { type: "text", value: JSON.stringify(output) },
  });
  try {
    return { result: toResult(await runTool(context, call)), isMalformed: false };
  } catch (error) {
    const isMalformed = error instanceof MalformedCallError;
    if (!isMalformed && !(error instanceof ToolError)) throw error;
    return { result: toResult({ error: error.message }), isMalformed };
  }
}
