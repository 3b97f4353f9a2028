import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import {
  startCopyOrMove,
  startRemoval,
} from "@homebay/mobile/src/features/files/operations/fileOperations.ts";
import { getOperations } from "@homebay/mobile/src/features/files/operations/operationStore.ts";
import { useToastStore } from "@homebay/mobile/src/stores/toast.ts";
import { noop } from "es-toolkit";
import { listNasDirectory, readNasFile, writeNasFiles } from "../support/nasFiles.ts";
import { waitUntil } from "../support/waitUntil.ts";
import { startTestSession } from "./testSession.ts";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("@homebay/mobile/src/lib/haptics.ts", () => ({ playHaptic() {} }));
jest.mock("@homebay/mobile/src/lib/navigation.ts", () => ({}));

const FILES = { "/photo/trip/a.txt": "a" };

async function createRequest({ session, getEntries }, paths) {
  return { session, entries: await getEntries(paths), onStart: noop };
}

async function waitForQuestion({ session }, kind) {
  const findQuestion = () => getOperations(session)[0]?.stage.question;
  await waitUntil(() => findQuestion()?.kind === kind);
  return findQuestion();
}

async function answerQuestion(nas, kind, isConfirmed) {
  (await waitForQuestion(nas, kind)).onAnswer(isConfirmed);
}

function waitUntilFinished({ session }) {
  return waitUntil(() => getOperations(session).length === 0);
}

test("a conflict is skipped after a question, and never overwritten", async () => {
  const nas = await startTestSession({ "/home/a": "new", "/home/b": "new", "/photo/a": "old" });
  const request = await createRequest(nas, ["/home/a", "/home/b"]);
  startCopyOrMove(request, { operation: "copy", destinationPath: "/photo" });

  await answerQuestion(nas, "conflicts", true);
  await waitUntilFinished(nas);

  expect(useToastStore.getState().toast.message).toBe("已复制 1 项，跳过 1 项");
  expect(readNasFile(nas.simulator, "/photo/a")).toBe("old");
  expect(readNasFile(nas.simulator, "/photo/b")).toBe("new");
});

test("a cancelled copy that leaves part of a directory ends in a report", async () => {
  const nas = await startTestSession(FILES, { fileStation: { taskStepDelayMs: 60_000 } });
  const getOperation = () => getOperations(nas.session)[0];
  nas.simulator.overrideResponse({ method: "status" }, (_request, runRealHandler) => {
    writeNasFiles(nas.simulator, { "/video/trip/": "" });
    getOperation().cancel();
    return runRealHandler();
  });
  const request = await createRequest(nas, ["/photo/trip"]);

  startCopyOrMove(request, { operation: "copy", destinationPath: "/video" });
  await waitUntil(() => getOperation().stage.name === "reporting");

  expect(getOperation().stage.result.outcomes).toEqual([
    { path: "/photo/trip", status: "cancelled", hasPartialTarget: true },
  ]);
});

test("files of two shares are recycled into the bin of each", async () => {
  const nas = await startTestSession({ ...FILES, "/video/z.txt": "z" });
  startRemoval(await createRequest(nas, ["/photo/trip/a.txt", "/video/z.txt"]));

  await answerQuestion(nas, "recycle", true);
  await waitUntilFinished(nas);

  expect(readNasFile(nas.simulator, "/photo/#recycle/trip/a.txt")).toBe("a");
  expect(readNasFile(nas.simulator, "/video/#recycle/z.txt")).toBe("z");
});

test("a member who cannot see the bin deletes only after a warning", async () => {
  const shares = [{ name: "photo", isRecycleBinAdminOnly: true }];
  const nas = await startTestSession(FILES, { shares }, MEMBER_ACCOUNT);
  startRemoval(await createRequest(nas, ["/photo/trip/a.txt"]));

  await answerQuestion(nas, "binUnconfirmed", true);
  await waitUntilFinished(nas);

  expect(listNasDirectory(nas.simulator, "/photo/trip")).toEqual([]);
});

test("a bin that is disabled during the question leads to a warning", async () => {
  const nas = await startTestSession(FILES);
  startRemoval(await createRequest(nas, ["/photo/trip/a.txt"]));
  await waitForQuestion(nas, "recycle");
  nas.simulator.updateShare("photo", { hasRecycleBin: false });

  await answerQuestion(nas, "recycle", true);
  await waitForQuestion(nas, "binUnconfirmed");

  expect(readNasFile(nas.simulator, "/photo/trip/a.txt")).toBe("a");
});

test("the end of the session withdraws an open question", async () => {
  const nas = await startTestSession(FILES);
  startRemoval(await createRequest(nas, ["/photo/trip/a.txt"]));
  await waitForQuestion(nas, "recycle");

  nas.session.close();
  await waitUntilFinished(nas);

  expect(readNasFile(nas.simulator, "/photo/trip/a.txt")).toBe("a");
});
