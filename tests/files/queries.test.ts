import { fetchListingPage } from "@homebay/mobile/src/api/fileQueries.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import {
  getResultSetQueryOptions,
  getSearchQueryOptions,
  updateEntrySets,
} from "@homebay/mobile/src/features/files/entrySetQueries.ts";
import { startTestSession } from "./testSession.ts";

jest.mock("@homebay/mobile/src/lib/haptics.ts", () => ({}));

const SEARCH_LIST_CALL = { api: "SYNO.FileStation.Search", method: "list" };
const TRIP_FILES = { "/photo/trip1.txt": "", "/photo/trip2.txt": "" };

function getPaths({ entries }) {
  return entries.map(({ path }) => path);
}

test("a directory lists episodes in their natural order", async () => {
  const { session } = await startTestSession({ "/video/a/第10集": "", "/video/a/第2集": "" });

  const page = await fetchListingPage(session, { path: "/video/a" }, null, session.signal);

  expect(getPaths(page)).toEqual(["/video/a/第2集", "/video/a/第10集"]);
});

test.each([
  ["removed", null, ["/photo/trip2.txt"]],
  ["renamed", "/photo/trip3.txt", ["/photo/trip2.txt", "/photo/trip3.txt"]],
])("a search follows a file that is %s while it runs", async (_label, newPath, expectedPaths) => {
  const { session, simulator } = await startTestSession(TRIP_FILES);
  const restore = simulator.overrideResponse(SEARCH_LIST_CALL, (_request, runRealHandler) => {
    restore();
    updateEntrySets(session, new Map([["/photo/trip1.txt", newPath]]));
    return runRealHandler();
  });

  const results = await queryClient.query(getSearchQueryOptions(session, "/photo", "trip"));

  expect(getPaths(results).sort()).toEqual(expectedPaths);
});

test("a repeated search finds a file at a path that was removed before it started", async () => {
  const { session } = await startTestSession(TRIP_FILES);
  const options = { ...getSearchQueryOptions(session, "/photo", "trip1"), staleTime: 0 };
  await queryClient.query(options);
  updateEntrySets(session, new Map([["/photo/trip1.txt", null]]));

  const results = await queryClient.query(options);

  expect(getPaths(results)).toEqual(["/photo/trip1.txt"]);
});

test("assistant results drop a file that no longer exists", async () => {
  const { session, getEntries } = await startTestSession(TRIP_FILES);
  const [entry] = await getEntries(["/photo/trip1.txt"]);
  const resultSet = { id: "results", entries: [{ ...entry, path: "/photo/missing.txt" }, entry] };

  const results = await queryClient.query(getResultSetQueryOptions(session, resultSet));

  expect(getPaths(results)).toEqual(["/photo/trip1.txt"]);
});
