export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** For a list in memory. The cursor is an offset. */
export function slicePage<Item>(items: Item[], { cursor, limit }: PageRequest): Page<Item> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

/** For a query that asked for `limit + 1` rows. The cursor is the key of the additional row. */
export function toPage<Row>(rows: Row[], limit: number, getKey: (row: Row) => number): Page<Row> {
  const nextRow = rows[limit];
  return { items: rows.slice(0, limit), nextCursor: nextRow ? String(getKey(nextRow)) : null };
}

/** For a list that runs from the newest sequence number down. */
export function getMaxSequence({ cursor }: PageRequest): number {
  return Number(cursor ?? Number.MAX_SAFE_INTEGER);
}
