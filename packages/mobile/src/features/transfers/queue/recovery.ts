import { difference, partition } from "es-toolkit";
import type { StagingArea } from "./stagingArea.ts";
import {
  CAMERA_ID_PREFIX,
  createUpload,
  getResumeState,
  isUpload,
  type Transfer,
  withState,
} from "./transfer.ts";

function resumeTransfer(transfer: Transfer): Transfer {
  const isStopped = transfer.state === "failed" || transfer.state === "cancelled";
  return isStopped ? transfer : withState(transfer, getResumeState(transfer));
}

/**
 * Reconciles the record of an earlier process with the staging area, and returns the transfers to
 * continue. Files without a transfer are deleted, except camera photos, which come back as
 * cancelled uploads to `cameraDirectoryPath`.
 */
export async function recoverTransfers(
  staging: StagingArea,
  storedTransfers: Transfer[],
  cameraDirectoryPath: string,
): Promise<Transfer[]> {
  const stagedIds = await staging.listTransferIds();
  const storedIds = storedTransfers.map(({ id }) => id);
  const [photoIds, orphanIds] = partition(difference(stagedIds, storedIds), (id) =>
    id.startsWith(CAMERA_ID_PREFIX),
  );
  await Promise.allSettled(orphanIds.map((id) => staging.deleteDirectory(id)));

  const photos = photoIds.map((id) => {
    const file = { uri: staging.getUploadUri(id), name: id, sizeBytes: null, mtimeMs: null };
    return withState(createUpload(id, file, "camera", cameraDirectoryPath), "cancelled");
  });

  // A staged file is deleted as soon as its upload is verified, which can precede the next save.
  const stagedIdSet = new Set(stagedIds);
  const isFinished = (transfer: Transfer): boolean =>
    isUpload(transfer) && transfer.sourceUri === null && !stagedIdSet.has(transfer.id);
  return [...storedTransfers.filter((item) => !isFinished(item)).map(resumeTransfer), ...photos];
}
