import {
  type FileResultPage,
  fileResultPageSchema,
  MAX_PAGE_SIZE,
  type PageQuery,
  type ResultFile,
  type SizeResultPage,
  sizeResultPageSchema,
} from "@homebay/shared/companion";
import { flatMapAsync, range } from "es-toolkit";
import type { NasSession } from "../../stores/sessions.ts";
import { sendCompanionRequest } from "./request.ts";

/** Each page waits for several DSM calls and for its capture dates. A search has five pages. */
const CONCURRENT_PAGE_COUNT = 5;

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
export function listResultFiles(
  session: NasSession,
  resultId: string,
  fileCount: number,
): Promise<ResultFile[]> {
  const loadFiles = async (firstIndex: number): Promise<ResultFile[]> => {
    const query = { cursor: String(firstIndex), limit: MAX_PAGE_SIZE };
    return (await getFileResultPage(session, resultId, query)).items;
  };
  return flatMapAsync(range(0, fileCount, MAX_PAGE_SIZE), loadFiles, {
    concurrency: CONCURRENT_PAGE_COUNT,
  });
}
