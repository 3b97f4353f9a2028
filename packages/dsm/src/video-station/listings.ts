import { sortBy } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import type { DsmParameters } from "../encoding.ts";
import { createListSchema } from "../schemas.ts";
import {
  type Episode,
  type LibraryItem,
  type Poster,
  type RawItem,
  ITEM_FIELDS,
  rawItemSchema,
  toEpisode,
  toLibraryItem,
} from "./item.ts";
import { DSM_LIBRARY_TYPES, type LibraryKey, type LibraryType } from "./libraries.ts";

const LIBRARY_PAGE_SIZE = 60;
const EPISODE_PAGE_SIZE = 1_000;

export type LibrarySortKey = "added" | "title";

export interface LibraryQuery {
  library: LibraryKey;
  sortKey: LibrarySortKey;
  offset: number;
  limit?: number;
}

export interface LibraryPage<Item = LibraryItem> {
  items: Item[];
  totalCount: number;
  /** Null on the last page. */
  nextOffset: number | null;
}

interface Listing {
  api: string;
  version: number;
  resultKey: string;
  additional: string | string[];
}

// A legacy API takes its array as JSON text, which the client would join with commas.
const LEGACY_FORMAT = { version: 2, additional: JSON.stringify(ITEM_FIELDS) };
const JSON_FORMAT = { version: 1, additional: ITEM_FIELDS };

/** The legacy API wherever its response has been recorded from a real NAS. */
const LIBRARY_LISTINGS: Record<LibraryType, Listing> = {
  movie: { ...LEGACY_FORMAT, api: "SYNO.VideoStation.Movie", resultKey: "movies" },
  show: { ...LEGACY_FORMAT, api: "SYNO.VideoStation.TVShow", resultKey: "tvshows" },
  homeVideo: { ...JSON_FORMAT, api: "SYNO.VideoStation2.HomeVideo", resultKey: "video" },
};
const EPISODE_LISTING: Listing = {
  ...LEGACY_FORMAT,
  api: "SYNO.VideoStation.TVShowEpisode",
  resultKey: "episodes",
};

const SORT_PARAMETERS: Record<LibrarySortKey, DsmParameters> = {
  added: { sort_by: "added", sort_direction: "desc" },
  title: { sort_by: "title", sort_direction: "asc" },
};

const pageSchema = z.object({ total: z.number(), items: createListSchema(rawItemSchema) });

async function listRawItems(
  client: DsmClient,
  { api, version, resultKey, additional }: Listing,
  parameters: DsmParameters & { offset: number },
  signal?: AbortSignal,
): Promise<LibraryPage<RawItem>> {
  const schema = z
    .record(z.string(), z.unknown())
    .transform((data): unknown => ({ total: data.total, items: data[resultKey] }))
    .pipe(pageSchema);
  const { total, items } = await client.sendReadRequest(
    { api, version, method: "list", parameters: { ...parameters, additional }, signal },
    schema,
  );
  const nextOffset = parameters.offset + items.length;
  const hasMore = items.length > 0 && nextOffset < total;
  return { items, totalCount: total, nextOffset: hasMore ? nextOffset : null };
}

export async function listLibraryPage(
  client: DsmClient,
  { library, sortKey, offset, limit = LIBRARY_PAGE_SIZE }: LibraryQuery,
  signal?: AbortSignal,
): Promise<LibraryPage> {
  const parameters = { library_id: library.id, offset, limit, ...SORT_PARAMETERS[sortKey] };
  const page = await listRawItems(client, LIBRARY_LISTINGS[library.type], parameters, signal);
  const itemType = DSM_LIBRARY_TYPES[library.type];
  return { ...page, items: page.items.map((item) => toLibraryItem(item, itemType)) };
}

/** Returns every episode of a show, by season and episode number. */
export async function listEpisodes(
  client: DsmClient,
  { libraryId, showId }: { libraryId: number; showId: number },
  signal?: AbortSignal,
): Promise<Episode[]> {
  const parameters = {
    library_id: libraryId,
    tvshow_id: showId,
    limit: EPISODE_PAGE_SIZE,
    ...SORT_PARAMETERS.title,
  };
  const episodes: Episode[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const page: LibraryPage<RawItem> = await listRawItems(
      client,
      EPISODE_LISTING,
      { ...parameters, offset },
      signal,
    );
    episodes.push(...page.items.map(toEpisode));
    offset = page.nextOffset;
  }
  return sortBy(episodes, ["seasonNumber", "episodeNumber"]);
}

export function getPosterTarget(client: DsmClient, { itemId, itemType, revision }: Poster): string {
  return client.getRequestTarget({
    api: "SYNO.VideoStation.Poster",
    version: 2,
    method: "getimage",
    parameters: { id: itemId, type: itemType, poster_mtime: revision },
  });
}
