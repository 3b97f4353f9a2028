import "../../support/mocks/nativeModules.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import { findDownloadWarnings } from "@homebay/mobile/src/features/plans/downloadWarnings.ts";
import { trackPlan } from "@homebay/mobile/src/features/plans/planQueries.ts";
import { environmentManager, timeoutManager } from "@tanstack/react-query";
import { waitUntil } from "../../support/waitUntil.ts";
import { startAppSession } from "./appSession.ts";

const POLL_INTERVAL_MS = 10;

// Without a `window`, react-query assumes a server and does not poll.
environmentManager.setIsServer(() => false);
timeoutManager.setTimeoutProvider({
  setTimeout,
  clearTimeout,
  setInterval: (callback) => setInterval(callback, POLL_INTERVAL_MS),
  clearInterval,
});

test("the end of a run refreshes Files without a screen, also after a failed poll", async () => {
  const { companion, session } = await startAppSession();
  const listingKey = [session.serverId, session.account, "files", "/video"];
  queryClient.setQueryData(listingKey, []);
  const plan = companion.state.addPlan({ blockedStepIndex: 1 });
  plan.run();
  companion.overrides.set("GET /plans/{id}", () => ({}));
  trackPlan(session, plan.getSummary());
  await waitUntil(() => companion.requests.some(({ id }) => id === plan.id));
  expect(queryClient.getQueryState(listingKey).isInvalidated).toBe(false);

  companion.overrides.clear();
  plan.advanceTo(null);

  await waitUntil(() => queryClient.getQueryState(listingKey).isInvalidated);
});

test("a failed check of the download tasks is itself a warning", async () => {
  const { simulator, companion, session } = await startAppSession();
  simulator.overrideResponse({ api: "SYNO.DownloadStation.Task" }, () => createFailure(100));

  const warnings = await findDownloadWarnings(session, companion.state.addPlan().id);

  expect(warnings).toEqual([expect.stringMatching(/^未能检查下载任务/)]);
});
