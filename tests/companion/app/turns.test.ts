import "../../support/mocks/nativeModules.ts";
import {
  getConversationRecord,
  isUnfinishedTurn,
  setTurnStatus,
} from "@homebay/mobile/src/features/ask/conversation.ts";
import { pollTurn, startTurn } from "@homebay/mobile/src/features/ask/turnLifecycle.ts";
import { readRecord } from "@homebay/mobile/src/stores/storedRecord.ts";
import { rejectRequests, startAppSession } from "./appSession.ts";

const PROMPT = "找合同";

let companion, session;

beforeEach(async () => {
  ({ companion, session } = await startAppSession());
});

function readTurns(scope = session) {
  return readRecord(getConversationRecord(scope));
}

async function pollUntilFinished() {
  while (isUnfinishedTurn(readTurns().at(-1))) await pollTurn(session, readTurns().at(-1));
  return readTurns().at(-1);
}

function completeTurn(replacedTurn = undefined) {
  startTurn(session, PROMPT, replacedTurn);
  return pollUntilFinished();
}

test("a double tap starts one ask", async () => {
  startTurn(session, PROMPT);
  await completeTurn();

  expect(companion.state.asks.size).toBe(1);
});

test("a follow-up belongs to the same conversation", async () => {
  const firstTurn = await completeTurn();

  const { id } = await completeTurn();

  expect(companion.state.asks.get(id).conversationId).toBe(firstTurn.id);
});

test("another account does not see the history", async () => {
  await completeTurn();

  expect(readTurns({ serverId: session.serverId, account: "小林" })).toEqual([]);
});

test("a refused request keeps its cause", async () => {
  rejectRequests(companion, "POST /ask", "busy");

  expect((await completeTurn()).status).toEqual({ state: "rejected", code: "busy" });
});

test("a lost request ends as not found", async () => {
  companion.overrides.set("POST /ask", () => null);

  expect((await completeTurn()).status).toEqual({ state: "rejected", code: "not_found" });
});

test("a withheld answer ends its turn, and a retry starts a new ask", async () => {
  companion.state.answerOverrides = { state: "pending" };
  rejectRequests(companion, "GET /ask/{id}", "expired");

  await completeTurn(await completeTurn());

  expect(companion.state.asks.size).toBe(2);
});

test.each([
  ["lost", null],
  ["malformed", {}],
])("the answer arrives although the response to its request was %s", async (_fault, body) => {
  companion.overrides.set("POST /ask", (runRealHandler) => {
    runRealHandler();
    return body;
  });

  expect((await completeTurn()).status).toMatchObject({ response: { state: "done" } });
});

test("a retry starts no second ask when the first request arrives late", async () => {
  let deliverRequest;
  companion.overrides.set("POST /ask", (runRealHandler) => {
    deliverRequest = runRealHandler;
    return null;
  });
  const rejectedTurn = await completeTurn();
  companion.overrides.clear();
  deliverRequest();

  await completeTurn(rejectedTurn);

  expect(companion.state.asks.size).toBe(1);
});

test("a cancellation that arrives before its request is repeated", async () => {
  companion.state.answerOverrides = { state: "pending" };
  let deliverRequest;
  const delivery = new Promise((resolve) => (deliverRequest = resolve));
  companion.overrides.set("POST /ask", (runRealHandler) => delivery.then(runRealHandler));
  startTurn(session, PROMPT);

  setTurnStatus(session, readTurns()[0].id, { state: "cancelling" });
  await pollTurn(session, readTurns()[0]);
  deliverRequest();
  await pollUntilFinished();

  expect([...companion.state.asks.values()]).toMatchObject([{ state: "cancelled" }]);
});
