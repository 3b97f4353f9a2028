import {
  type FileEntry,
  getParentPath,
  isInRecycleBin,
  isWithinDirectory,
  ROOT_PATH,
} from "@homebay/shared";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { navigateToTab } from "../../lib/navigation.ts";
import type { AccountScope } from "../../stores/storedRecord.ts";

export interface ResultSet {
  id: string;
  entries: FileEntry[];
}

/** What the Files tab shows. */
export interface FilesLocation {
  path: string;
  /** Empty unless the directory is searched, or the result set filtered. */
  searchText: string;
  /** The assistant's results, which cover the directory until they are closed. */
  resultSet: ResultSet | null;
  /** The row to show first. */
  scrollIndex: number;
}

interface FilesState {
  location: FilesLocation;
  /** The locations whose rows led to `location`, outermost first. */
  history: FilesLocation[];
  detailsEntry: FileEntry | null;
}

function createLocation(path: string): FilesLocation {
  return { path, searchText: "", resultSet: null, scrollIndex: 0 };
}

type LocationKind = "shares" | "directory" | "recycleBin" | "search" | "results";

export function getLocationKind({ path, searchText, resultSet }: FilesLocation): LocationKind {
  if (resultSet) return "results";
  if (searchText) return "search";
  if (path === ROOT_PATH) return "shares";
  return isInRecycleBin(path) ? "recycleBin" : "directory";
}

const INITIAL_STATE: FilesState = {
  location: createLocation(ROOT_PATH),
  history: [],
  detailsEntry: null,
};

const useFilesStore = create<Partial<Record<string, FilesState>>>(() => ({}));

export function getScopeKey({ serverId, account }: AccountScope): string {
  return `${serverId}/${account}`;
}

export function useFilesState(scope: AccountScope): FilesState {
  return useFilesStore((states) => states[getScopeKey(scope)] ?? INITIAL_STATE);
}

function updateState(
  scope: AccountScope,
  getChanges: (state: FilesState) => Partial<FilesState>,
): void {
  const state = useFilesStore.getState()[getScopeKey(scope)] ?? INITIAL_STATE;
  useFilesStore.setState({ [getScopeKey(scope)]: { ...state, ...getChanges(state) } });
}

/** Shows the directory, scrolled as it was left if it led to the current location. */
export function showDirectory(scope: AccountScope, path: string): void {
  updateState(scope, ({ history }) => {
    const ancestors = history.filter(
      (other) => !other.resultSet && !other.searchText && isWithinDirectory(path, other.path),
    );
    const location = ancestors.find((other) => other.path === path);
    if (!location) return { location: createLocation(path), history: [] };
    return { location, history: history.slice(0, history.indexOf(location)) };
  });
}

/** Opens the directory of a row. `scrollIndex` is the first visible row of the list that is left. */
export function enterDirectory(scope: AccountScope, path: string, scrollIndex: number): void {
  updateState(scope, ({ location, history }) => ({
    location: createLocation(path),
    history: [...history, { ...location, scrollIndex }],
  }));
}

/** Ends a search, closes a result set, or returns to the list that contains the directory. */
export function navigateUp(scope: AccountScope): void {
  updateState(scope, ({ location, history }) => {
    if (location.searchText || location.resultSet) {
      return { location: createLocation(location.path) };
    }
    return {
      location: history.at(-1) ?? createLocation(getParentPath(location.path)),
      history: history.slice(0, -1),
    };
  });
}

/** Changes the search, the order or the type of the rows, which then start at the top. */
export function restartList(scope: AccountScope, changes: { searchText?: string } = {}): void {
  updateState(scope, ({ location }) => ({ location: { ...location, ...changes, scrollIndex: 0 } }));
}

export function setDetailsEntry(scope: AccountScope, detailsEntry: FileEntry): void {
  updateState(scope, () => ({ detailsEntry }));
}

export function openDirectoryInFiles(scope: AccountScope, path: string): void {
  showDirectory(scope, path);
  navigateToTab("/files");
}

export function openResultsInFiles(scope: AccountScope, entries: readonly FileEntry[]): void {
  const resultSet = { id: randomUUID(), entries: [...entries] };
  updateState(scope, ({ location }) => ({
    location: { ...createLocation(location.path), resultSet },
  }));
  navigateToTab("/files");
}
