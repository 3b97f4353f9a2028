import {
  type FileResultPage,
  fileResultPageSchema,
  MAX_PAGE_SIZE,
  type PageQuery,
  type ResultFile,
  type SizeResultPage,
  sizeResultPageSchema,
} from "@homebay/shared/companion";
import type { NasSession } from "../../stores/sessions.ts";
import { sendCompanionRequest } from "./request.ts";

export function getFileResultPage(
  session: NasSession,
  resultId: string,
  params: PageQuery,
  signal?: AbortSignal,
): Promise<FileResultPage> {
  const request = { url: `/results/${resultId}`, params, signal };
  return sendCompanionRequest(session, request, fileResultPageSchema);
}

export function getSizeResultPage(
  session: NasSession,
  resultId: string,
  params: PageQuery,
  signal?: AbortSignal,
): Promise<SizeResultPage> {
  const request = { url: `/results/${resultId}`, params, signal };
  return sendCompanionRequest(session, request, sizeResultPageSchema);
}

/** Returns every file of the result that is still at its path. */
export async function listResultFiles(
  session: NasSession,
  resultId: string,
): Promise<ResultFile[]> {
  const files: ResultFile[] = [];
  let cursor: string | undefined;
  do {
    const page = await getFileResultPage(session, resultId, { cursor, limit: MAX_PAGE_SIZE });
    files.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return files;
}
