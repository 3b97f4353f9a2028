import { pageQuerySchema } from "@homebay/shared/companion";

/** The cursor is an index into `allItems`. */
export function slicePage<Item>(
  allItems: Item[],
  query: unknown,
): { items: Item[]; nextCursor: string | null } {
  const { cursor = "0", limit } = pageQuerySchema.parse(query);
  const endIndex = Number(cursor) + limit;
  return {
    items: allItems.slice(Number(cursor), endIndex),
    nextCursor: endIndex < allItems.length ? String(endIndex) : null,
  };
}
