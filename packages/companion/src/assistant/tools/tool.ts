import type { AskProgress } from "@homebay/shared/companion";
import { z } from "zod";
import type { AskContext } from "../../services/context.ts";
import { normalizeStructure } from "./toolArguments.ts";

export type ToolOutput = Record<string, unknown>;

export interface Tool {
  description: string;
  /** Uses no unions, because some providers reject `anyOf`. */
  inputSchema: z.ZodType;
  /** Throws `MalformedCallError` for input that does not match the schema. */
  execute: (context: AskContext, input: unknown) => Promise<ToolOutput>;
}

interface ToolDefinition<Input> {
  description: string;
  inputSchema: z.ZodType<Input>;
  stage: AskProgress["stage"];
  execute: (context: AskContext, input: Input) => Promise<ToolOutput>;
}

export class MalformedCallError extends Error {}

export function defineTool<Input>(definition: ToolDefinition<Input>): Tool {
  const { description, inputSchema, stage } = definition;
  return {
    description,
    inputSchema,
    async execute(context, input) {
      const result = inputSchema.safeParse(normalizeStructure(input ?? {}));
      if (!result.success) throw new MalformedCallError(z.prettifyError(result.error));
      context.report.setProgress(stage);
      return definition.execute(context, result.data);
    },
  };
}
