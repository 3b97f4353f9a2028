import { getFileType } from "@homebay/shared";
import { randomUUID } from "expo-crypto";
import { i18n } from "../../locales/i18n.ts";
import type { PickedFile } from "../../services/pickers.ts";
import { getServices } from "../../services/services.ts";
import { type AccountScope, readRecord, writeRecord } from "../../stores/storedRecord.ts";
import { showToast } from "../../stores/toast.ts";
import { addTransfers } from "./accountQueues.ts";
import { TransferError } from "./queue/errors.ts";
import { CAMERA_ID_PREFIX, createUpload, type UploadSource } from "./queue/transfer.ts";
import { getCameraRecord } from "./records.ts";

export interface UploadRequest {
  scope: AccountScope;
  source: UploadSource;
  directoryPath: string;
}

async function takePhoto({ scope, directoryPath }: UploadRequest): Promise<PickedFile[]> {
  await writeRecord(getCameraRecord(scope), { directoryPath, isOpen: true });
  try {
    const photo = await getServices().pickers.takePhoto();
    return photo ? [photo] : [];
  } finally {
    void writeRecord(getCameraRecord(scope), { directoryPath, isOpen: false });
  }
}

async function pickExistingFiles(source: UploadSource): Promise<PickedFile[]> {
  const { pickers } = getServices();
  try {
    return await (source === "gallery" ? pickers.pickMedia() : pickers.pickFiles());
  } catch (error) {
    // iOS copies each file before it returns, and fails them all when one cannot be fetched.
    throw new TransferError("pickerFailed", error);
  }
}

export async function pickUploadFiles(request: UploadRequest): Promise<PickedFile[]> {
  if (request.source === "camera") return takePhoto(request);
  const files = await pickExistingFiles(request.source);
  const hasMedia = files.some(({ name }) => ["image", "video"].includes(getFileType(name)));
  if (hasMedia && !(await getServices().pickers.requestMediaLocation())) {
    showToast(i18n.t("transfers.permission.location"), "warning");
  }
  return files;
}

export function queueUploads(
  { scope, source, directoryPath }: UploadRequest,
  files: PickedFile[],
): Promise<void> {
  const batchId = (source === "camera" ? CAMERA_ID_PREFIX : "") + randomUUID();
  const uploads = files.map((file, index) =>
    createUpload(`${batchId}-${index}`, file, source, directoryPath),
  );
  return addTransfers(scope, uploads);
}

/** Queues the photo that was taken while Android ended the app to free memory for the camera. */
export async function recoverCameraPhoto(scope: AccountScope): Promise<void> {
  const { directoryPath, isOpen } = readRecord(getCameraRecord(scope));
  if (!isOpen) return;
  const photo = await getServices().pickers.recoverPhoto();
  if (photo) await queueUploads({ scope, source: "camera", directoryPath }, [photo]);
  await writeRecord(getCameraRecord(scope), { directoryPath, isOpen: false });
}
