import "../support/mocks/nativeModules.ts";
import { readFileSync } from "node:fs";
import { applyTaskAction } from "@homebay/dsm/download-station";
import { createDirectory, renameEntry } from "@homebay/dsm/file-station";
import { sendPowerRequest } from "@homebay/dsm/manage";
import { addTasks } from "@homebay/mobile/src/features/downloads/add-task/addTasks.ts";
import { pickTorrent } from "@homebay/mobile/src/features/downloads/add-task/torrentFile.ts";
import {
  startCopyOrMove,
  startRemoval,
  startRestore,
} from "@homebay/mobile/src/features/files/operations/fileOperations.ts";
import { getOperations } from "@homebay/mobile/src/features/files/operations/operationStore.ts";
import { queueUploads } from "@homebay/mobile/src/features/transfers/queueUploads.ts";
import { getWriteErrorMessage } from "@homebay/mobile/src/lib/errorMessage.ts";
import { noop } from "es-toolkit";
import { signInAsAdmin } from "../support/appSession.ts";
import { FAULT_MESSAGES, injectFault } from "../support/faults.ts";
import { listFilesRecursively } from "../support/host.ts";
import { listNasDirectory } from "../support/nasFiles.ts";
import { findRequests } from "../support/simulator.ts";
import { waitUntil } from "../support/waitUntil.ts";
import {
  getOutcome,
  listFaultCases,
  startSignedInApp,
  SUCCESS,
  waitForTransfer,
} from "./fixture.ts";

/** After these faults the write may have taken effect, so the app must not advise a retry. */
function mapLostRepliesTo(outcome) {
  return {
    "a dropped connection": outcome,
    "a disk spin-up": outcome,
    "an HTML error page": outcome,
    "truncated JSON": outcome,
  };
}

/** Confirms the operation's one question. Rejects with the reported error, or returns `unknown`. */
async function runFileOperation({ session }, startOperation, path, target = undefined) {
  const getStage = () => getOperations(session)[0]?.stage;
  const waitForStop = () => waitUntil(() => !["preparing", "running"].includes(getStage()?.name));
  startOperation({ session, entries: [{ path, isDir: false }], onStart: noop }, target);
  await waitForStop();
  const question = getStage()?.question;
  question?.onAnswer(true);
  await waitUntil(() => !question || getStage()?.question !== question);
  await waitForStop();

  const { status, error } = getStage().result.outcomes[0];
  if (status === "failed") throw error;
  return status;
}

function takePhoto({ services }) {
  services.pickers.setNextFiles([{ name: "IMG.jpg" }]);
  return services.pickers.takePhoto();
}

async function uploadPhoto({ session, photo }) {
  await queueUploads({ scope: session, source: "camera", directoryPath: "/photo" }, [photo]);
  return waitForTransfer(session);
}

function addLink({ session }) {
  const source = { links: ["https://a.example/1.zip"] };
  return addTasks(session, { source, destinationPath: "/downloads" });
}

async function addTorrent({ session, services }) {
  services.pickers.setNextFiles([{ name: "a.torrent", content: "d4:infod4:name1:aee" }]);
  const source = await pickTorrent();
  await addTasks(session, { source, destinationPath: "/downloads" });
}

const WRITES = [
  {
    name: "a sign-in",
    call: { api: "SYNO.API.Auth", method: "login" },
    run: ({ server }) => signInAsAdmin(server),
    exceptions: { "an expired session": SUCCESS },
  },
  {
    name: "a new directory",
    call: { api: "SYNO.FileStation.CreateFolder" },
    run: ({ client }) => createDirectory(client, "/photo", "new").catch(getWriteErrorMessage),
    exceptions: mapLostRepliesTo(/更改可能已经生效/),
  },
  {
    name: "a rename",
    call: { api: "SYNO.FileStation.Rename" },
    run: ({ client }) => renameEntry(client, "/photo/a.txt", "c.txt").catch(getWriteErrorMessage),
    exceptions: mapLostRepliesTo(/更改可能已经生效/),
  },
  ...["move", "copy"].map((operation) => ({
    name: `a ${operation}`,
    call: { api: "SYNO.FileStation.CopyMove", method: "start" },
    run: (app) =>
      runFileOperation(app, startCopyOrMove, "/photo/a.txt", {
        operation,
        destinationPath: "/photo/target",
      }),
    exceptions: mapLostRepliesTo("unknown"),
  })),
  {
    name: "a move to the recycle bin",
    call: { api: "SYNO.FileStation.Delete", method: "start" },
    run: (app) => runFileOperation(app, startRemoval, "/photo/a.txt"),
    exceptions: mapLostRepliesTo("unknown"),
  },
  {
    name: "a restore from the recycle bin",
    call: { api: "SYNO.FileStation.CopyMove", method: "start" },
    run: (app) => runFileOperation(app, startRestore, "/photo/#recycle/b.txt"),
    exceptions: mapLostRepliesTo("unknown"),
  },
  {
    name: "a deletion from the recycle bin",
    call: { api: "SYNO.FileStation.Delete", method: "start" },
    run: (app) => runFileOperation(app, startRemoval, "/photo/#recycle/b.txt"),
    exceptions: mapLostRepliesTo("unknown"),
  },
  {
    name: "an upload",
    call: { api: "SYNO.FileStation.Upload" },
    run: uploadPhoto,
    exceptions: {
      "a disk spin-up": SUCCESS,
      "an HTML error page": FAULT_MESSAGES["a dropped connection"],
    },
    // It is sent again only after a lookup has shown that the NAS does not have the file.
    requestCounts: { "a dropped connection": 3, "an HTML error page": 3 },
  },
  ...Object.entries({ link: addLink, torrent: addTorrent }).map(([kind, run]) => ({
    name: `a download task from a ${kind}`,
    call: { method: "create" },
    run,
    exceptions: mapLostRepliesTo(/任务可能已经添加/),
    // The second request goes to the package's older API.
    requestCounts: { "a refusal": 2 },
  })),
  ...["pause", "resume", "delete"].map((method) => ({
    name: `a download task's ${method}`,
    call: { api: "SYNO.DownloadStation.Task", method },
    run: ({ client }) => applyTaskAction(client, method, ["dbid_1"]),
  })),
  ...["reboot", "shutdown"].map((method) => ({
    name: `a ${method}`,
    call: { api: "SYNO.Core.System", method },
    run: ({ client }) => sendPowerRequest(client, method, { isForced: false }),
    exceptions: mapLostRepliesTo("unconfirmed"),
  })),
];

/** The content of every file on the NAS and in the app's storage. */
function readAllFiles({ simulator, services }) {
  const paths = [
    ...listFilesRecursively(simulator.rootDirectory),
    ...services.localFiles.listAppFiles(),
  ];
  return paths.map((path) => readFileSync(path, "utf8"));
}

describe.each(WRITES)("$name", ({ call, run, exceptions, requestCounts }) => {
  const expectedRequestCounts = { "a certificate change": 0, ...requestCounts };

  test.each(listFaultCases(exceptions))(
    "%s ends in %s, with no repeated write or lost file",
    async (fault, expectedOutcome) => {
      const app = await startSignedInApp();
      const photo = await takePhoto(app);
      const originalContents = readAllFiles(app);
      await injectFault(app.simulator, call, fault);

      const outcome = await getOutcome(app.session, run({ ...app, photo }));

      expect(outcome).toMatch(expectedOutcome);
      const requests = findRequests(app.simulator, call.api, call.method);
      expect(requests).toHaveLength(expectedRequestCounts[fault] ?? 1);
      expect(readAllFiles(app)).toEqual(expect.arrayContaining(originalContents));
    },
  );
});

test("an upload that was stored before its connection dropped asks before it is sent again", async () => {
  const app = await startSignedInApp();
  const api = "SYNO.FileStation.Upload";
  app.simulator.overrideResponse({ api }, async (_, runRealHandler) => {
    await runRealHandler();
    return { dropConnection: true };
  });

  const outcome = await getOutcome(
    app.session,
    uploadPhoto({ ...app, photo: await takePhoto(app) }),
  );

  expect(outcome).toBe("conflict");
  expect(findRequests(app.simulator, api)).toHaveLength(1);
  expect(listNasDirectory(app.simulator, "/photo")).toContain("IMG.jpg");
});
