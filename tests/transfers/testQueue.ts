import { randomUUID } from "node:crypto";
import { createTransferConnection } from "@homebay/dev/node-files/connection.ts";
import { getFileEntry } from "@homebay/dsm/file-station";
import { recoverTransfers } from "@homebay/mobile/src/features/transfers/queue/recovery.ts";
import { StagingArea } from "@homebay/mobile/src/features/transfers/queue/stagingArea.ts";
import {
  CAMERA_ID_PREFIX,
  createDownload,
  createUpload,
} from "@homebay/mobile/src/features/transfers/queue/transfer.ts";
import { TransferQueue } from "@homebay/mobile/src/features/transfers/queue/transferQueue.ts";
import { noop } from "es-toolkit";
import { registerCleanup } from "../support/cleanup.ts";
import { startSignedInNas } from "../support/dsmClient.ts";
import { createTestTransferServices } from "../support/services/transfers.ts";
import { waitUntil } from "../support/waitUntil.ts";

export const UPLOAD_CALL = { api: "SYNO.FileStation.Upload" };
export const DOWNLOAD_CALL = { api: "SYNO.FileStation.Download" };

/** The product's queue on a test phone, signed in to a simulator. */
export async function startTestQueue(simulatorOptions = {}, account = undefined) {
  const services = createTestTransferServices();
  const { simulator, client, proxy, login } = await startSignedInNas(simulatorOptions, account);
  const connection = createTransferConnection(proxy, login);
  const staging = new StagingArea(services.localFiles, ["server", "account"]);
  const downloadDirectory = await services.fileDestinations.pickDirectory();

  function createQueue() {
    const queue = new TransferQueue({
      services,
      staging,
      getConnection: () => (phone.isOnline && phone.queue === queue ? connection : undefined),
      getDownloadDirectory: () => downloadDirectory,
      saveTransfers: async (transfers) => {
        if (phone.queue === queue) phone.record = JSON.stringify(transfers);
      },
      onUploaded: noop,
    });
    return queue;
  }

  const phone = {
    ...services,
    simulator,
    queue: createQueue(),
    record: "[]",
    isOnline: true,
    getIds: () => phone.queue.list.getDisplayIds(),
    getTransfers: () => phone.getIds().map((id) => phone.queue.list.get(id)),
    waitUntilIdle: () => waitUntil(() => !phone.queue.isBusy()),

    async upload(files, { source = "files", directoryPath = "/photo" } = {}) {
      services.pickers.setNextFiles(files);
      const idPrefix = source === "camera" ? CAMERA_ID_PREFIX : "";
      const uploads = (await services.pickers.pickFiles()).map((file) =>
        createUpload(idPrefix + randomUUID(), file, source, directoryPath),
      );
      await phone.queue.add(uploads);
      await phone.waitUntilIdle();
    },

    async download(nasPaths, destination = "directory") {
      const entries = await Promise.all(nasPaths.map((nasPath) => getFileEntry(client, nasPath)));
      await phone.queue.add(
        entries.map((entry) => createDownload(randomUUID(), entry, destination)),
      );
      await phone.waitUntilIdle();
    },

    async resolveAllConflicts(choice) {
      phone.queue.resolveConflicts(phone.getIds(), choice);
      await phone.waitUntilIdle();
    },

    async retryAll() {
      await phone.queue.retry(phone.getIds());
      await phone.waitUntilIdle();
    },

    async reconnect() {
      phone.isOnline = true;
      phone.queue.resume();
      await phone.waitUntilIdle();
    },

    /** Starts a new queue from `record`, as the next process does. */
    async restart(record = phone.record) {
      phone.queue = createQueue();
      await phone.queue.insert(await recoverTransfers(staging, JSON.parse(record), "/photo"));
      await phone.reconnect();
    },
  };
  registerCleanup(() => (phone.isOnline = false));
  return phone;
}
